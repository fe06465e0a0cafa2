import { messages } from '@safety/core/alerts/messages';
import { ALERT_KINDS, type Alert, type AlertKind } from '@safety/core/alerts/records';
import { formatAlertText, formatAlertTitle, formatLockScreenText } from '@safety/core/alerts/wording';
import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import type { Translate } from '@safety/core/i18n';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { groupBy } from 'es-toolkit';
import type { Session } from '../session';
import { isUnreadAlert } from './selectors';

/** Keeps a first sync from announcing a month of history. An unanswered emergency repeats well within it. */
const MAX_ANNOUNCED_AGE_MS = 15 * MINUTE_MS;

export interface NotificationPresenter {
  /** Replaces the notification of the same kind of alert, if there is one. */
  showNotification(alert: Alert, content: { title: string; body: string; lockScreenText: string }): void;
  dismissNotification(kind: AlertKind): void;
}

const getRepetitionKey = ({ id, notifiedAt }: Alert): string => id + notifiedAt;

/** Announces alerts as they sync, one notification per kind, until the returned function is called. */
export function startAnnouncingAlerts(
  session: Session,
  t: Translate,
  presenter: NotificationPresenter,
): () => void {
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

  function showNotification(alert: Alert, otherAlerts: Alert[]): void {
    const otherCount = otherAlerts.length;
    const drill = [alert, ...otherAlerts].every(({ details }) => details.drill);
    const lockScreenText = formatLockScreenText(alert.kind, { count: otherCount + 1, drill }, t);
    const body = otherCount > 0 ? t(messages.moreAlerts, { count: otherCount }) : formatAlertText(alert, t);
    shownKinds.add(alert.kind);
    presenter.showNotification(alert, { title: formatAlertTitle(alert, t), body, lockScreenText });
  }

  function dismissNotification(kind: AlertKind): void {
    if (shownKinds.delete(kind)) presenter.dismissNotification(kind);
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
      if (first) showNotification(first, others);
      else if (kindAlerts.length === 0) dismissNotification(kind);
    }
  });

  return () => {
    unsubscribe();
    ALERT_KINDS.forEach(dismissNotification);
  };
}
