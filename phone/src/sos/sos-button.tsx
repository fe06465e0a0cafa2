import { useSession } from '@safety/client/react/session-hooks';
import { isOpenRealSos } from '@safety/client/sos/sos-status';
import { COUNTDOWN_SECONDS } from '@safety/core/sos/countdown-machine';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useOpenRoute } from '../shell/navigation';
import { useHeightClass } from '../ui/height-class';
import { useTranslate } from '../ui/locale';
import { Text } from '../ui/text';
import { PRESSED_STYLE } from '../ui/theme';
import { faceStyles, GuardFrame } from './guard-frame';
import { messages } from './messages';
import { getSosTrigger } from './service';
import { useLatestSos } from './use-latest-sos';

/** Its accessible name is its visible text, so that voice control and a screen reader match the screen. */
export function SosButton(): ReactNode {
  const t = useTranslate();
  const session = useSession();
  const openRoute = useOpenRoute();
  const heightClass = useHeightClass();
  const hint = t(isOpenRealSos(useLatestSos()) ? messages.openButtonHint : messages.buttonHint, {
    seconds: COUNTDOWN_SECONDS,
  });

  function startCountdown(): void {
    getSosTrigger(session).press();
    openRoute({ screen: 'Sos' });
  }

  return (
    <GuardFrame style={frameStyles[heightClass]}>
      <Pressable
        role="button"
        onPress={startCountdown}
        style={({ pressed }) => [faceStyles.face, pressed && PRESSED_STYLE]}
      >
        <Text variant="readout" maxFontSizeMultiplier={1} style={[faceStyles.text, labelStyles[heightClass]]}>
          SOS
        </Text>
        <Text variant="smallStrong" maxFontSizeMultiplier={1.3} isCentered style={faceStyles.text}>
          {hint}
        </Text>
      </Pressable>
    </GuardFrame>
  );
}

const frameStyles = StyleSheet.create({ compact: { minHeight: 140 }, regular: { minHeight: 232 } });

const labelStyles = StyleSheet.create({
  compact: { fontSize: 48, lineHeight: 52 },
  regular: { fontSize: 72, lineHeight: 84 },
});
