import { getNotificationStyle, type Urgency } from '@safety/core/alert-definition';
import { findAlertDefinition } from '@safety/core/alert-kinds';
import type { Alert } from '@safety/core/alerts/records';
import { isOfferedTo, needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import { alarmAlertKinds } from '@safety/core/emergencies/alert-kinds';
import { isSafeOutcome } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import { listSubjectIds } from '@safety/core/emergencies/subjects';
import { EMERGENCY_SOURCE_TYPES } from '@safety/core/emergency-sources';
import type { RecordType } from '@safety/core/records';
import { orderBy } from 'es-toolkit';
import type { View } from '../view';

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

/** Leaves out each all-clear that a new cause for alarm or a graver outcome has outdated. */
export function listCurrentAlerts(view: View): Alert[] {
  const alarmedUserIds = new Set([
    ...view.list('emergency').flatMap((emergency) => (emergency.closedAt ? [] : listSubjectIds(emergency))),
    ...view.list('duressWarning').map(({ id }) => id),
    ...EMERGENCY_SOURCE_TYPES.flatMap((type) =>
      view.list(type).flatMap(({ progress, userId }) => (progress?.isOpen ? userId : [])),
    ),
  ]);
  function isOutdated({ kind, emergencyId }: Alert): boolean {
    const emergency = kind === 'all_clear' ? view.get('emergency', emergencyId ?? '') : undefined;
    return (
      emergency !== undefined &&
      (listSubjectIds(emergency).some((id) => alarmedUserIds.has(id)) || !isSafeOutcome(emergency.outcome))
    );
  }
  return view.list('alert').filter((alert) => !isOutdated(alert));
}

/** The record types that `listCurrentAlerts` reads. */
export const ALERT_INPUT_TYPES: RecordType[] = [
  'alert',
  'emergency',
  'duressWarning',
  ...EMERGENCY_SOURCE_TYPES,
];

/** The alerts that are not about an open emergency: serious unread ones first, then the latest event first. */
export function listOtherAlerts(view: View): Alert[] {
  const otherAlerts = listCurrentAlerts(view).filter(
    ({ emergencyId }) => view.get('emergency', emergencyId ?? '')?.closedAt !== null,
  );
  return orderBy(
    otherAlerts,
    [isSeriousAndUnread, 'occurredAt', ({ kind }) => Number(kind in alarmAlertKinds)],
    ['desc', 'desc', 'asc'],
  );
}

/** Whether an alarm still asks its recipient to take the emergency. */
export function isAlarmPending(alert: Alert, emergency: Emergency): boolean {
  if (alert.kind === 'emergency_reminder')
    return emergency.state === 'acknowledged' && needsAcknowledgement(emergency);
  if (alert.kind === 'handover') return isOfferedTo(emergency, alert.recipientId);
  const hasCauseEnded = emergency.causes.some(({ id, endedAt }) => id === alert.details.causeId && endedAt);
  return emergency.state === 'open' && !hasCauseEnded;
}
