import Lock from 'lucide-react-native/icons/lock';
import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFeatureContext } from '../shell/hooks';
import { SosButton } from '../sos/sos-button';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { useTranslate } from '../ui/locale';
import { Screen } from '../ui/screen';
import { IsScreenLockedContext } from '../ui/screen-lock';
import { unlockApp, useLockStatus } from './lock-state';
import { messages } from './messages';

/** A hidden screen stays mounted, so that what was typed into it survives. */
export function LockGate({ isHidden, children }: PropsWithChildren<{ isHidden: boolean }>): ReactNode {
  const isLocked = useLockStatus() === 'locked' && isHidden;
  return (
    <>
      <View style={isHidden ? styles.hidden : styles.shown}>
        <IsScreenLockedContext value={isLocked}>{children}</IsScreenLockedContext>
      </View>
      {isLocked && <LockedScreen />}
    </>
  );
}

/** Renders nothing unless the app is locked. */
export function UnlockButton(style: Pick<ComponentProps<typeof Button>, 'size' | 'variant'>): ReactNode {
  const t = useTranslate();
  const context = useFeatureContext();
  const unlock = (): void => void unlockApp(context).catch(context.device.reportError);
  return useLockStatus() === 'locked' && <Button {...style} label={t(messages.unlock)} onPress={unlock} />;
}

function LockedScreen(): ReactNode {
  const t = useTranslate();
  return (
    <Screen footer={<UnlockButton size="large" />}>
      <SosButton />
      <Banner
        isSilent
        tone="neutral"
        icon={Lock}
        title={t(messages.locked)}
        message={t(messages.lockedHint)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
