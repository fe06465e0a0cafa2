import { URGENCIES, type Urgency } from '@safety/core/alert-definition';
import { SECOND_MS } from '@safety/core/time';
import { withTimeout } from 'es-toolkit';
import * as Expo from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { LocalNotification, Notifications } from './device';
import { ALARM_VIBRATION_MS } from './haptics';

const ALARM_SOUND = 'alarm.wav';
/** iOS does not answer while offline. A token that arrives later goes to `subscribeToPushToken`. */
const PUSH_TOKEN_TIMEOUT_MS = 20 * SECOND_MS;

const payloadSchema = z.object({
  kind: z.string(),
  refId: z.string(),
});

/** Android's channel ids are the urgencies, so a push sender can pass `hints.urgency` through. */
const CHANNELS: Record<Urgency, Omit<Expo.NotificationChannelInput, 'name'>> = {
  emergency: {
    importance: Expo.AndroidImportance.MAX,
    sound: ALARM_SOUND,
    // The alarm stream stays audible while the ringer is silenced.
    audioAttributes: { usage: Expo.AndroidAudioUsage.ALARM },
    bypassDnd: true,
    enableVibrate: true,
    vibrationPattern: ALARM_VIBRATION_MS,
  },
  high: { importance: Expo.AndroidImportance.HIGH, enableVibrate: true },
  normal: { importance: Expo.AndroidImportance.DEFAULT },
};

function buildRequest({
  id,
  title,
  body,
  urgency,
  payload,
  delayMs,
}: LocalNotification): Expo.NotificationRequestInput {
  const immediateTrigger = Platform.OS === 'android' ? { channelId: urgency } : null;
  const delayedTrigger = {
    type: Expo.SchedulableTriggerInputTypes.TIME_INTERVAL,
    seconds: Math.ceil(delayMs / SECOND_MS),
    channelId: urgency,
  } as const;
  return {
    identifier: id,
    content: {
      title,
      body,
      data: { ...payload },
      sound: urgency === 'emergency' ? ALARM_SOUND : true,
      interruptionLevel: urgency === 'normal' ? 'active' : 'timeSensitive',
    },
    trigger: delayMs > 0 ? delayedTrigger : immediateTrigger,
  };
}

async function isEmergencyChannelMuted(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    const { granted, ios } = await Expo.getPermissionsAsync();
    return granted && ios?.allowsSound === false;
  }
  const channel = await Expo.getNotificationChannelAsync('emergency' satisfies Urgency);
  return channel !== null && (channel.importance < Expo.AndroidImportance.DEFAULT || channel.sound === null);
}

export function createNotifications(reportError: (error: unknown) => void): Notifications {
  // Without a handler, nothing is shown while the app is in the foreground.
  Expo.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    async configureChannels(names) {
      if (Platform.OS !== 'android') return;
      for (const urgency of URGENCIES)
        await Expo.setNotificationChannelAsync(urgency, { ...CHANNELS[urgency], name: names[urgency] });
    },
    isEmergencyChannelMuted,
    async getPushToken() {
      try {
        const token = await withTimeout(Expo.getDevicePushTokenAsync, PUSH_TOKEN_TIMEOUT_MS);
        return String(token.data);
      } catch (error) {
        reportError(error);
        return null;
      }
    },
    subscribeToPushToken(listener) {
      const subscription = Expo.addPushTokenListener((token) => listener(String(token.data)));
      return () => subscription.remove();
    },
    async schedule(notification) {
      await Expo.scheduleNotificationAsync(buildRequest(notification));
    },
    async cancel(id) {
      await Promise.all([Expo.cancelScheduledNotificationAsync(id), Expo.dismissNotificationAsync(id)]);
    },
    subscribeToTaps(listener) {
      function handleResponse(response: Expo.NotificationResponse | null): void {
        const payload = payloadSchema.safeParse(response?.notification.request.content.data);
        if (!payload.success) return;
        Expo.clearLastNotificationResponse();
        listener(payload.data);
      }
      const subscription = Expo.addNotificationResponseReceivedListener(handleResponse);
      handleResponse(Expo.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
