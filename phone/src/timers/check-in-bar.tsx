import type { SafetyTimer } from '@safety/core/timers/records';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Footer } from '../ui/screen';
import { Text } from '../ui/text';
import { SPACING } from '../ui/theme';
import { useLatestTimer } from './hooks';
import { CheckInButton } from './timer-actions';
import { useCountdown } from './timer-readout';

/** Keeps an open timer's countdown and "I’m safe" in view, whatever else the screen shows. */
export function CheckInBar(): ReactNode {
  const timer = useLatestTimer();
  if (timer?.endedAt !== null) return null;
  return (
    <Footer>
      <View style={styles.bar}>
        <Countdown timer={timer} />
        <View style={styles.button}>
          <CheckInButton timer={timer} size="regular" />
        </View>
      </View>
    </Footer>
  );
}

function Countdown({ timer }: { timer: SafetyTimer }): ReactNode {
  const { caption, value, tone } = useCountdown(timer);
  return (
    <View accessible>
      <Text variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
        {caption}
      </Text>
      <Text variant="readout" color={tone} maxFontSizeMultiplier={1} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  button: { flex: 1 },
  value: { fontSize: 26, lineHeight: 32 },
});
