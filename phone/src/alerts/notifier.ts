import { startAnnouncingAlerts } from '@safety/client/alerts/announcer';
import type { FeatureContext, FeatureService } from '../shell/feature';

/**
 * Announces alerts that arrive over the socket, since a push may be late, fail or not be set up.
 * A notification's id is its kind, like a push's collapse id, so the system keeps only one of the two.
 */
export function startAlertNotifier({ session, device, t }: FeatureContext): FeatureService {
  const stop = startAnnouncingAlerts(session, t, {
    showNotification({ kind, refId }, { lockScreenText, urgency }) {
      if (urgency === 'emergency') device.vibrate('alarm');
      device.notifications
        .schedule({
          id: kind,
          title: lockScreenText,
          body: '',
          urgency,
          payload: { kind, refId },
          delayMs: 0,
        })
        .catch(device.reportError);
    },
    dismissNotification(kind) {
      device.notifications.cancel(kind).catch(device.reportError);
    },
  });
  return { stop };
}
