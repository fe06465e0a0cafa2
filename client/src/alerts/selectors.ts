import { findAlertDefinition } from '@safety/core/alert-kinds';
import type { Alert } from '@safety/core/alerts/records';
import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import { alarmAlertKinds } from '@safety/core/emergencies/alert-kinds';
import type { Emergency } from '@safety/core/emergencies/records';
import { EMERGENCY_SOURCE_TYPES } from '@safety/core/emergency-sources';
import type { RecordType } from '@safety/core/records';
import { orderBy } from 'es-toolkit';
import type { View } from '../view';

/** An alarm is never unread: its emergency stands for it while that is open. */
export function isUnreadAlert({ ackAt, emergencyId, kind, wording }: Alert): boolean {
  const urgency = (findAlertDefinition(kind) ?? wording)?.urgency;
  return ackAt === null && (emergencyId === null || urgency !== 'emergency');
}

/** Leaves out each all-clear about someone who has had a new cause for alarm since. */
export function listCurrentAlerts(view: View): Alert[] {
  const alarmedUserIds = new Set([
    ...view.list('emergency').flatMap(({ closedAt, subjectId }) => (closedAt ? [] : subjectId)),
    ...view.list('duressWarning').map(({ id }) => id),
    ...EMERGENCY_SOURCE_TYPES.flatMap((type) =>
      view.list(type).flatMap(({ progress, userId }) => (progress?.isOpen ? userId : [])),
    ),
  ]);
  const isOutdated = ({ kind, emergencyId }: Alert): boolean =>
    kind === 'all_clear' && alarmedUserIds.has(view.get('emergency', emergencyId ?? '')?.subjectId ?? '');
  return view.list('alert').filter((alert) => !isOutdated(alert));
}

/** The record types that `listCurrentAlerts` reads. */
export const ALERT_INPUT_TYPES: RecordType[] = [
  'alert',
  'emergency',
  'duressWarning',
  ...EMERGENCY_SOURCE_TYPES,
];

/** The alerts that are not about an open emergency, latest event first. */
export function listOtherAlerts(view: View): Alert[] {
  const otherAlerts = listCurrentAlerts(view).filter(
    ({ emergencyId }) => view.get('emergency', emergencyId ?? '')?.closedAt !== null,
  );
  return orderBy(otherAlerts, ['occurredAt', ({ kind }) => Number(kind in alarmAlertKinds)], ['desc', 'asc']);
}

/** Whether an alarm still asks its recipient to take the emergency. */
export function isAlarmPending(alert: Alert, emergency: Emergency): boolean {
  if (alert.kind === 'emergency_reminder')
    return emergency.state === 'acknowledged' && needsAcknowledgement(emergency);
  const hasCauseEnded = emergency.causes.some(({ id, endedAt }) => id === alert.details.causeId && endedAt);
  return emergency.state === 'open' && !hasCauseEnded;
}
