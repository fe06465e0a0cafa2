import { startAnnouncingAlerts } from '@safety/client/alerts/announcer';
import { URGENCY_BY_KIND } from '@safety/core/alerts/push';
import type { AlertKind } from '@safety/core/alerts/records';
import type { FeatureContext, FeatureService } from '../app/feature';

const getNotificationId = (kind: AlertKind): string => `alert-${kind}`;

/** Announces alerts that arrive over the socket, whether or not push is set up. */
export function startAlertNotifier({ session, device, t }: FeatureContext): FeatureService {
  const stop = startAnnouncingAlerts(session, t, {
    showNotification({ kind, refId }, content) {
      const urgency = URGENCY_BY_KIND[kind];
      if (urgency === 'emergency') device.vibrate('alarm');
      device.notifications
        .schedule({ ...content, id: getNotificationId(kind), urgency, payload: { kind, refId }, delayMs: 0 })
        .catch(device.reportError);
    },
    dismissNotification(kind) {
      device.notifications.cancel(getNotificationId(kind)).catch(device.reportError);
    },
  });
  return { stop };
}
