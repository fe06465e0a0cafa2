import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useRuntime } from '../shell/hooks';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { commonMessages } from '../ui/messages';
import { Screen } from '../ui/screen';
import { LoadingState } from '../ui/states';
import { DarkThemeScope } from '../ui/theme-provider';
import { BrandHeader } from './brand-header';
import { messages } from './messages';
import { SignInForm } from './sign-in-form';

/** Dark in both color schemes, like the splash screen that it follows. */
export function StartingScreen(): ReactNode {
  return (
    <DarkThemeScope>
      <Screen layout="fill">
        <LoadingState />
      </Screen>
    </DarkThemeScope>
  );
}

/** Offers sign-in as well as a retry, since the secure store may be unreadable for good. */
export function LockedScreen(): ReactNode {
  const { client, device } = useRuntime();
  const t = useTranslate();
  return (
    <>
      <BrandHeader />
      <Screen>
        <Banner tone="caution" icon={Lock} title={t(messages.locked)} message={t(messages.lockedHint)}>
          <Button
            variant="outline"
            label={t(commonMessages.retry)}
            onPress={() => void client.start().catch(device.reportError)}
          />
        </Banner>
        <SignInForm serverUrl={device.serverUrl} />
      </Screen>
    </>
  );
}
