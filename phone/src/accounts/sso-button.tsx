import { emailSchema } from '@safety/core/accounts/commands';
import { Problem } from '@safety/core/problem';
import Building from 'lucide-react-native/icons/building';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useRuntime } from '../shell/hooks';
import { messages as ssoMessages } from '../sso/messages';
import { signInWithSso } from '../sso/sign-in';
import { useSsoAvailability } from '../sso/use-sso-availability';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { messages } from './messages';
import { describeSignInFailure, type SignInFailure } from './sign-in-failure';

interface SsoButtonProps {
  /** Null while the address is being typed. */
  serverUrl: string | null;
  email: string;
  /** Called with null when an attempt starts. */
  onFailure: (failure: SignInFailure | null) => void;
  onSignedIn: (serverUrl: string) => void;
}

function describeFailure(error: unknown): SignInFailure {
  return error instanceof Problem && error.userMessage
    ? { title: ssoMessages.notSignedIn, hint: error.userMessage }
    : describeSignInFailure(error, false);
}

/** Shows nothing on a server where no organization has company sign-in. */
export function SsoButton({ serverUrl, email, onFailure, onSignedIn }: SsoButtonProps): ReactNode {
  const runtime = useRuntime();
  const t = useTranslate();
  const [isBusy, setIsBusy] = useState(false);
  const isAvailable = useSsoAvailability(serverUrl);
  if (!isAvailable || serverUrl === null) return null;

  const signIn = async (): Promise<void> => {
    if (!emailSchema.safeParse(email).success) {
      onFailure({ title: messages.emailInvalid, hint: ssoMessages.emailHint });
      return;
    }
    Keyboard.dismiss();
    onFailure(null);
    setIsBusy(true);
    try {
      if (await signInWithSso(runtime, { serverUrl, email })) onSignedIn(serverUrl);
    } catch (error) {
      onFailure(describeFailure(error));
    }
    setIsBusy(false);
  };

  return (
    <Button
      label={t(ssoMessages.signIn)}
      variant="outline"
      icon={Building}
      isBusy={isBusy}
      onPress={() => void signIn()}
    />
  );
}
