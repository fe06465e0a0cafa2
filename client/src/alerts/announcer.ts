import { messages } from '@safety/core/alerts/messages';
import type { Alert, AlertWording } from '@safety/core/alerts/records';
import { formatAlert, formatLockScreenText } from '@safety/core/alerts/wording';
import { REPEAT_INTERVAL_MS } from '@safety/core/emergencies/ladder';
import type { Translate } from '@safety/core/i18n';
import { MINUTE_MS, toTimestamp, type CancelTimeout } from '@safety/core/time';
import { groupBy, orderBy } from 'es-toolkit';
import type { Session } from '../session';
import { isUnreadAlert, listPendingAlerts } from './selectors';

/** Keeps a first sync from announcing a month of history. */
const MAX_ANNOUNCED_AGE_MS = 15 * MINUTE_MS;

export interface NotificationPresenter {
  /** Replaces the notification of the same kind of alert, if there is one. */
  showNotification(alert: Alert, wording: AlertWording): void;
  dismissNotification(kind: string): void;
}

const isRepeated = (pendingAlert: Alert): boolean => !isUnreadAlert(pendingAlert);
const getRepetitionKey = ({ id, notifiedAt }: Alert): string => id + notifiedAt;

/** Announces alerts as they sync, one notification per kind, until the returned function is called. */
export function startAnnouncingAlerts(
  session: Session,
  t: Translate,
  presenter: NotificationPresenter,
): () => void {
  const { view } = session;
  let pendingAlerts = listPendingAlerts(view);
  // A notification outlives the process, so the newest cached alert of each kind may still be shown.
  const shownAlertsByKind = new Map<string, Alert>(
    orderBy(pendingAlerts, ['notifiedAt'], ['asc']).map((alert) => [alert.kind, alert]),
  );
  let cancelRepeat: CancelTimeout | null = null;

  function showNotification(alert: Alert, otherAlerts: Alert[]): void {
    const wording = formatAlert(alert, t);
    const text =
      otherAlerts.length > 0 ? t(messages.moreAlerts, { count: otherAlerts.length }) : wording.text;
    shownAlertsByKind.set(alert.kind, alert);
    presenter.showNotification(alert, {
      ...wording,
      text,
      lockScreenText: formatLockScreenText([alert, ...otherAlerts], t),
    });
  }

  function dismissNotification(kind: string): void {
    if (shownAlertsByKind.delete(kind)) presenter.dismissNotification(kind);
  }

  function updateNotifications(isDue: (alert: Alert) => boolean): void {
    const alertsByKind = groupBy(pendingAlerts, ({ kind }) => kind);
    for (const [kind, shown] of shownAlertsByKind) {
      // An alarm's notification stands for all of its kind, until the next repeat rewords it.
      if (!alertsByKind[kind]?.some((alert) => alert.id === shown.id || isRepeated(alert)))
        dismissNotification(kind);
    }
    for (const kindAlerts of Object.values(alertsByKind)) {
      const [first, ...others] = orderBy(kindAlerts.filter(isDue), ['occurredAt'], ['desc']);
      if (first) showNotification(first, others);
    }
    scheduleRepeat();
  }

  function scheduleRepeat(): void {
    if (pendingAlerts.some(isRepeated))
      cancelRepeat ??= session.ports.clock.setTimeout(repeatAlarms, REPEAT_INTERVAL_MS);
  }

  /** Offline, this device cannot know that the emergency is still unanswered. */
  function repeatAlarms(): void {
    cancelRepeat = null;
    const isOnline = session.state.getState().connection === 'online';
    updateNotifications((alert) => isOnline && isRepeated(alert));
  }

  const unsubscribe = view.subscribe(() => {
    if (pendingAlerts === listPendingAlerts(view)) return;
    const knownKeys = new Set(pendingAlerts.map(getRepetitionKey));
    pendingAlerts = listPendingAlerts(view);
    const cutoff = toTimestamp(session.getServerTime() - MAX_ANNOUNCED_AGE_MS);
    updateNotifications((alert) => alert.notifiedAt >= cutoff && !knownKeys.has(getRepetitionKey(alert)));
  });
  scheduleRepeat();

  return () => {
    unsubscribe();
    cancelRepeat?.();
    for (const kind of shownAlertsByKind.keys()) dismissNotification(kind);
  };
}
