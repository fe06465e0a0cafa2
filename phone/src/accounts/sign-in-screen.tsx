import type { SignOutCause } from '@safety/client/client';
import type { ReactNode } from 'react';
import { useDevice } from '../shell/hooks';
import { Banner } from '../ui/banner';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { Stack } from '../ui/stack';
import { Text } from '../ui/text';
import { BrandHeader } from './brand-header';
import { InterruptedAlarmBanner } from './interrupted-alarm-banner';
import { messages } from './messages';
import { SignInForm } from './sign-in-form';

export function SignInScreen({ wasRevoked, hasOpenAlarm, emergencyNumber }: SignOutCause): ReactNode {
  const { serverUrl } = useDevice();
  const t = useTranslate();
  return (
    <>
      <BrandHeader />
      <Screen>
        {hasOpenAlarm && <InterruptedAlarmBanner emergencyNumber={emergencyNumber} />}
        {wasRevoked && (
          <Banner tone="caution" title={t(messages.revoked)} message={t(messages.revokedHint)} />
        )}
        <Stack gap="xs">
          <Text role="heading" variant="title">
            {t(messages.signIn)}
          </Text>
          <Text color="secondary">{t(messages.signInHint)}</Text>
        </Stack>
        <SignInForm serverUrl={serverUrl} />
        <Text variant="small" color="secondary" isCentered>
          {t(messages.accountHelp)}
        </Text>
      </Screen>
    </>
  );
}
