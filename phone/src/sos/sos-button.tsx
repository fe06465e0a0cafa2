import { isOpenRealSos } from '@safety/client/sos/sos-status';
import { COUNTDOWN_SECONDS } from '@safety/core/sos/countdown-machine';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSession } from '../app/hooks';
import { useOpenRoute } from '../app/navigation';
import { useTranslate } from '../ui/locale';
import { Text } from '../ui/text';
import { PRESSED_STYLE } from '../ui/theme';
import { faceStyles, GuardFrame } from './guard-frame';
import { messages } from './messages';
import { getSosTrigger } from './service';
import { useLatestSos } from './use-latest-sos';

const FRAME_SIZE = 256;

export function SosButton(): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const openRoute = useOpenRoute();
  const hint = t(isOpenRealSos(useLatestSos()) ? messages.openButtonHint : messages.buttonHint, {
    seconds: COUNTDOWN_SECONDS,
  });

  function startCountdown(): void {
    getSosTrigger(session).press();
    openRoute({ screen: 'Sos' });
  }

  return (
    <GuardFrame style={styles.frame}>
      <Pressable
        role="button"
        aria-label={t(messages.sos)}
        accessibilityHint={hint}
        onPress={startCountdown}
        style={({ pressed }) => [faceStyles.face, pressed && PRESSED_STYLE]}
      >
        <Text variant="readout" style={faceStyles.figure}>
          SOS
        </Text>
        <Text variant="smallStrong" isCentered style={faceStyles.text}>
          {hint}
        </Text>
      </Pressable>
    </GuardFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: FRAME_SIZE, minHeight: FRAME_SIZE },
});
