import { getNotificationStyle, type Urgency } from '@safety/core/alert-definition';
import { findAlertDefinition } from '@safety/core/alert-kinds';
import type { Alert } from '@safety/core/alerts/records';
import { isOfferedTo, needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import { alarmAlertKinds } from '@safety/core/emergencies/alert-kinds';
import { hasCauseEnded, isSafeOutcome } from '@safety/core/emergencies/causes';
import { listSubjectIds } from '@safety/core/emergencies/subjects';
import { EMERGENCY_SOURCE_TYPES } from '@safety/core/emergency-sources';
import { listPersonAlarms } from '@safety/core/musters/alarms';
import type { RecordType } from '@safety/core/records';
import { once, orderBy } from 'es-toolkit';
import type { View } from '../view';
import { createViewSelector } from '../view-selector';

function getUrgency({ kind, details, wording }: Alert): Urgency | undefined {
  const definition = findAlertDefinition(kind);
  return (definition ? getNotificationStyle(definition, details) : wording)?.urgency;
}

/** An alarm is never unread: its emergency stands for it while that is open. */
export function isUnreadAlert(alert: Alert): boolean {
  const { ackAt, emergencyId, kind, details } = alert;
  if (ackAt !== null || findAlertDefinition(kind)?.hasEnded?.(details)) return false;
  return emergencyId === null || getUrgency(alert) !== 'emergency';
}

/** An all-clear is excluded, because it must stay below any later alarm about the same person. */
function isSeriousAndUnread(alert: Alert): boolean {
  return isUnreadAlert(alert) && getUrgency(alert) !== 'normal' && alert.kind !== 'all_clear';
}

/** The record types that the selectors below read. */
const INPUT_TYPES: RecordType[] = [
  'alert',
  'emergency',
  'duressWarning',
  'welfareFlag',
  'journey',
  'request',
  ...EMERGENCY_SOURCE_TYPES,
];

/** All callers share one result for each view, until a record of `INPUT_TYPES` changes. */
function memoizeByView(select: (view: View) => Alert[]): (view: View) => Alert[] {
  const selectorsByView = new WeakMap<View, () => Alert[]>();
  return (view) => {
    const selector = selectorsByView.get(view) ?? createViewSelector(view, INPUT_TYPES, select);
    selectorsByView.set(view, selector);
    return selector();
  };
}

/** The people whom a muster's board shows in an open emergency, and every subject that is linked to one. */
function getAlarmedSubjectIds(view: View): Set<string> {
  const emergencies = view.list('emergency');
  const alarms = listPersonAlarms({
    emergencies,
    duressWarnings: view.list('duressWarning'),
    welfareFlags: view.list('welfareFlag'),
    sos: view.list('sos'),
    timers: view.list('safetyTimer'),
    journeys: view.list('journey'),
    requests: view.list('request'),
    responses: view.list('response'),
  });
  return new Set([
    ...alarms.filter(({ outcome }) => outcome === null).map(({ userId }) => userId),
    ...emergencies.filter(({ closedAt }) => !closedAt).flatMap(listSubjectIds),
  ]);
}

/** Leaves out each all-clear that a new cause for alarm or a graver outcome has outdated. */
export const listCurrentAlerts = memoizeByView((view) => {
  // Computed on demand, since most changes find no all-clear in the cache.
  const getAlarmedIds = once(() => getAlarmedSubjectIds(view));
  function isOutdated({ kind, emergencyId }: Alert): boolean {
    const emergency = kind === 'all_clear' ? view.get('emergency', emergencyId ?? '') : undefined;
    return (
      emergency !== undefined &&
      (listSubjectIds(emergency).some((id) => getAlarmedIds().has(id)) || !isSafeOutcome(emergency.outcome))
    );
  }
  return view.list('alert').filter((alert) => !isOutdated(alert));
});

/** The alerts that are not about an open emergency: serious unread ones first, then the latest event first. */
export const listOtherAlerts = memoizeByView((view) => {
  const otherAlerts = listCurrentAlerts(view).filter(
    ({ emergencyId }) => view.get('emergency', emergencyId ?? '')?.closedAt !== null,
  );
  return orderBy(
    otherAlerts,
    [isSeriousAndUnread, 'occurredAt', ({ kind }) => Number(kind in alarmAlertKinds)],
    ['desc', 'desc', 'asc'],
  );
});

function isAlarmPending(alert: Alert, view: View): boolean {
  if (alert.ackAt !== null || alert.emergencyId === null) return false;
  const emergency = view.get('emergency', alert.emergencyId);
  if (!emergency) return false;
  if (alert.kind === 'emergency_reminder')
    return emergency.state === 'acknowledged' && needsAcknowledgement(emergency);
  if (alert.kind === 'handover') return isOfferedTo(emergency, alert.recipientId);
  return emergency.state === 'open' && !hasCauseEnded(emergency, alert.details.causeId);
}

/** The alerts that are unread, or that still ask the user to take an emergency. */
export const listPendingAlerts = memoizeByView((view) =>
  listCurrentAlerts(view).filter((alert) => isUnreadAlert(alert) || isAlarmPending(alert, view)),
);
