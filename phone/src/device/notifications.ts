import { SECOND_MS } from '@safety/core/time';
import { attempt, withTimeout } from 'es-toolkit';
import * as Expo from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { z } from 'zod';
import { clock } from './clock';
import type { BackgroundTasks, LocalNotification, Notifications, Ringing } from './device';
import { configureChannels, isEmergencyChannelMuted, SOUNDS } from './notification-channels';
import { systemServices } from './system-services';

const PUSH_TASK = 'push';
/** iOS does not answer while offline. A token that arrives later goes to `subscribeToPushToken`. */
const PUSH_TOKEN_TIMEOUT_MS = 20 * SECOND_MS;

const payloadSchema = z.object({
  kind: z.string(),
  refId: z.string(),
});

/** Call it at module scope. */
export function definePushTask(tasks: BackgroundTasks, reportError: (error: unknown) => void): void {
  defineTask<Expo.NotificationTaskPayload>(PUSH_TASK, async ({ data: event }) => {
    if (!('data' in event)) return;
    const [, payload] = attempt(() => payloadSchema.parse(JSON.parse(event.data.dataString ?? '')));
    if (payload) await tasks.handlePush(payload);
  });
  Expo.registerTaskAsync(PUSH_TASK).catch(reportError);
}

/** Android 8 and later take the sound from the channel instead. */
function chooseSound({ id, urgency }: LocalNotification, { ids, isSilent }: Ringing): string | true {
  // iOS vibrates only for a notification that has a sound.
  if (isSilent) return SOUNDS.silence;
  if (ids.includes(id)) return SOUNDS.ring;
  return urgency === 'emergency' ? SOUNDS.alarm : true;
}

function buildRequest(notification: LocalNotification, ringing: Ringing): Expo.NotificationRequestInput {
  const { id, title, body, urgency, payload, delayMs } = notification;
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
      sound: chooseSound(notification, ringing),
      interruptionLevel: urgency === 'normal' ? 'active' : 'timeSensitive',
    },
    trigger: delayMs > 0 ? delayedTrigger : immediateTrigger,
  };
}

export function createNotifications(reportError: (error: unknown) => void): Notifications {
  let ringing: Ringing = { ids: [], isSilent: false, openLabel: '' };
  const scheduledById = new Map<string, { notification: LocalNotification; dueTime: number }>();

  // Without a handler, nothing is shown while the app is in the foreground.
  Expo.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // On Android, false would stop the vibration too.
        shouldPlaySound: Platform.OS === 'android' || !ringing.isSilent,
        shouldSetBadge: false,
      }),
  });

  async function schedule(notification: LocalNotification): Promise<void> {
    const dueTime = clock.getMonotonicTime() + notification.delayMs;
    scheduledById.set(notification.id, { notification, dueTime });
    await Expo.scheduleNotificationAsync(buildRequest(notification, ringing));
  }

  /** iOS fixes a notification's sound when it is scheduled. */
  async function rescheduleNotifications(): Promise<void> {
    for (const { notification, dueTime } of scheduledById.values()) {
      const delayMs = dueTime - clock.getMonotonicTime();
      if (delayMs > 0) await schedule({ ...notification, delayMs });
    }
  }

  return {
    configureChannels,
    isEmergencyChannelMuted,
    async configureRinging(nextRinging) {
      ringing = nextRinging;
      if (Platform.OS === 'ios') await rescheduleNotifications();
      else await systemServices.configureRinging(ringing.ids, ringing.isSilent, ringing.openLabel);
    },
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
    schedule,
    async listShownIds() {
      return (await Expo.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    },
    async cancel(id) {
      scheduledById.delete(id);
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
