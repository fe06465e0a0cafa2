import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import type { NotificationChannel } from './device';
import { ALARM_VIBRATION_MS } from './haptics';

export const SOUNDS = { alarm: 'alarm.wav', ring: 'ring.wav', silence: 'silence.wav' };

/** Android's channel ids are the urgencies, so a push sender can pass `hints.urgency` through. */
const CHANNELS: Record<NotificationChannel, Omit<Expo.NotificationChannelInput, 'name'>> = {
  emergency: {
    importance: Expo.AndroidImportance.MAX,
    sound: SOUNDS.alarm,
    // The alarm stream stays audible while the ringer is silenced.
    audioAttributes: { usage: Expo.AndroidAudioUsage.ALARM },
    // Android ignores this until the user has granted Do Not Disturb access.
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_MS,
  },
  high: { importance: Expo.AndroidImportance.HIGH, enableVibrate: true },
  normal: { importance: Expo.AndroidImportance.DEFAULT },
  silent: { importance: Expo.AndroidImportance.DEFAULT, sound: null, bypassDnd: true, enableVibrate: true },
};

export async function configureChannels(names: Record<NotificationChannel, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const id of Object.keys(CHANNELS) as NotificationChannel[])
    await Expo.setNotificationChannelAsync(id, { ...CHANNELS[id], name: names[id] });
}

export async function isEmergencyChannelMuted(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    const { granted, ios } = await Expo.getPermissionsAsync();
    return granted && ios?.allowsSound === false;
  }
  const channel = await Expo.getNotificationChannelAsync('emergency' satisfies NotificationChannel);
  return channel !== null && (channel.importance < Expo.AndroidImportance.DEFAULT || channel.sound === null);
}
