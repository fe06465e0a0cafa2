import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useFeatureContext, useRuntime } from '../shell/hooks';
import { Button } from '../ui/button';
import { requestConfirmation } from '../ui/confirmation';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';

export function SignOutButton(): ReactNode {
  const { client, device, features } = useRuntime();
  const context = useFeatureContext();
  const t = useTranslate();

  async function confirmSignOut(): Promise<void> {
    const warnings = features.flatMap(({ getSignOutWarnings }) => getSignOutWarnings?.(context) ?? []);
    const isConfirmed = await requestConfirmation({
      title: t(messages.signOutTitle),
      warnings,
      message: t(messages.revokedHint),
      confirmLabel: t(warnings.length > 0 ? messages.signOutAnyway : messages.signOut),
      tone: 'danger',
    });
    if (isConfirmed) await client.signOut();
  }

  return (
    <Button
      variant="outline"
      tone="danger"
      icon={LogOut}
      label={t(messages.signOut)}
      onPress={() => void confirmSignOut().catch(device.reportError)}
    />
  );
}
