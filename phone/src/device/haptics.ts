import * as Haptics from 'expo-haptics';
import { Vibration } from 'react-native';
import type { Device } from './device';

/** Alternating pauses and pulses on Android. iOS reads every number as a pause before a fixed pulse. */
export const ALARM_VIBRATION_MS = [0, 600, 300, 600, 300, 600];

export async function playHaptics(pattern: Parameters<Device['vibrate']>[0]): Promise<void> {
  switch (pattern) {
    case 'tick':
      return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy);
    case 'success':
      return Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    case 'alarm':
      Vibration.vibrate(ALARM_VIBRATION_MS);
  }
}
