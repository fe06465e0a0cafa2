import { useUser } from '@safety/client/react/record-hooks';
import { useSession, useSessionState } from '@safety/client/react/session-hooks';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { Notice } from '../shell/notices';
import type { ScreenProps } from '../shell/routes';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';
import { messages } from './messages';
import { SignInForm } from './sign-in-form';

/** A notice instead of the sign-in screen, because SOS must stay usable. */
export function ExpiredSessionNotice(): ReactNode {
  const t = useTranslate();
  const isExpired = useSessionState((state) => state.isExpired);
  if (!isExpired) return null;
  return (
    <Notice
      tone="caution"
      icon={KeyRound}
      title={t(messages.expired)}
      message={t(messages.expiredHint)}
      route={{ screen: 'SignInAgain' }}
    />
  );
}

export function SignInAgainScreen({ navigation }: ScreenProps<'SignInAgain'>): ReactNode {
  const { api } = useSession();
  const email = useUser().email ?? '';
  const t = useTranslate();

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <Text>{t(messages.signInAgainHint, { email })}</Text>
      <SignInForm serverUrl={api.serverUrl} email={email} onSignedIn={closeScreen} />
    </Screen>
  );
}
