import { isUnreadAlert } from '@safety/client/alerts/selectors';
import { URGENCY_BY_KIND } from '@safety/core/alerts/push';
import { ALERT_KINDS, type Alert, type AlertKind } from '@safety/core/alerts/records';
import { formatAlertText, formatAlertTitle } from '@safety/core/alerts/wording';
import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { groupBy } from 'es-toolkit';
import type { FeatureContext, FeatureService } from '../app/feature';
import { messages } from './messages';

/** Keeps a first sync from announcing a month of history. An unanswered emergency repeats well within it. */
const MAX_ANNOUNCED_AGE_MS = 15 * MINUTE_MS;

const getNotificationId = (kind: AlertKind): string => `alert-${kind}`;
const getRepetitionKey = ({ id, notifiedAt }: Alert): string => id + notifiedAt;

/** Announces alerts that arrive over the socket, one notification per kind, whether or not push is set up. */
export function startAlertNotifier({ session, device, t }: FeatureContext): FeatureService {
  const { view } = session;
  const shownKinds = new Set<AlertKind>();
  let alerts = view.list('alert');
  let emergencies = view.list('emergency');

  function needsAttention(alert: Alert): boolean {
    if (isUnreadAlert(alert)) return true;
    if (alert.ackAt !== null || alert.emergencyId === null) return false;
    // The emergency can be on a later sync page than its alert.
    const emergency = view.get('emergency', alert.emergencyId);
    return !emergency || needsAcknowledgement(emergency);
  }

  function showNotification(alert: Alert, otherCount: number): void {
    const { kind, refId } = alert;
    const urgency = URGENCY_BY_KIND[kind];
    const body = otherCount > 0 ? t(messages.moreAlerts, { count: otherCount }) : formatAlertText(alert, t);
    shownKinds.add(kind);
    if (urgency === 'emergency') device.vibrate('alarm');
    device.notifications
      .schedule({
        id: getNotificationId(kind),
        title: formatAlertTitle(alert, t),
        body,
        urgency,
        payload: { kind, refId },
        delayMs: 0,
      })
      .catch(device.reportError);
  }

  function dismissNotification(kind: AlertKind): void {
    if (shownKinds.delete(kind))
      device.notifications.cancel(getNotificationId(kind)).catch(device.reportError);
  }

  const unsubscribe = view.subscribe(() => {
    if (alerts === view.list('alert') && emergencies === view.list('emergency')) return;
    const knownKeys = new Set(alerts.map(getRepetitionKey));
    alerts = view.list('alert');
    emergencies = view.list('emergency');
    const cutoff = toTimestamp(session.getServerTime() - MAX_ANNOUNCED_AGE_MS);
    const alertsByKind: Partial<Record<AlertKind, Alert[]>> = groupBy(
      alerts.filter(needsAttention),
      ({ kind }) => kind,
    );
    for (const kind of ALERT_KINDS) {
      const kindAlerts = alertsByKind[kind] ?? [];
      const [first, ...others] = kindAlerts.filter(
        (alert) => alert.notifiedAt >= cutoff && !knownKeys.has(getRepetitionKey(alert)),
      );
      if (first) showNotification(first, others.length);
      else if (kindAlerts.length === 0) dismissNotification(kind);
    }
  });

  return {
    stop() {
      unsubscribe();
      ALERT_KINDS.forEach(dismissNotification);
    },
  };
}
