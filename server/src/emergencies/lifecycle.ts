import { ACKNOWLEDGEMENT_REMINDER_MS } from '@safety/core/emergencies/ladder';
import type { Emergency, EmergencyOutcome, Person } from '@safety/core/emergencies/records';
import type { Position } from '@safety/core/geography/position';
import { addToTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../engine/writes/transaction';
import { advanceLadder, raiseEmergencyAlert } from './escalation';
import { addTimelineEntry } from './timeline';

export type NewEmergency = Pick<Emergency, 'kind' | 'refId' | 'subjectId' | 'openedAt'> &
  Partial<Pick<Emergency, 'task' | 'position' | 'requesterId' | 'drill'>>;

/** Opens an emergency and raises every step that is due, counting from `openedAt`. */
export async function openEmergency(tx: Transaction, input: NewEmergency): Promise<Emergency> {
  const subject = await tx.require('user', input.subjectId);
  const emergency: Emergency = {
    id: randomUUID(),
    orgId: tx.orgId,
    state: 'open',
    drill: false,
    subjectName: subject.displayName,
    subjectPhone: subject.phone,
    requesterId: null,
    task: null,
    position: null,
    ladderStartedAt: input.openedAt,
    recipients: [],
    acknowledgement: null,
    closedAt: null,
    outcome: null,
    timeline: [],
    deadlineAt: null,
    ...input,
  };
  return advanceLadder(tx, addTimelineEntry(tx, emergency, 'opened', [], input.openedAt));
}

/** Adds a manager who acts on an emergency before the ladder has reached them. */
function includeRecipient(tx: Transaction, emergency: Emergency, person: Person): Emergency {
  if (emergency.recipients.some(({ userId }) => userId === person.userId)) return emergency;
  const recipient = { ...person, group: 'teamManagers' as const, alertId: null, alertedAt: tx.timestamp };
  return { ...emergency, recipients: [...emergency.recipients, recipient] };
}

/** The first acknowledgement holds until its reminder; after that, anyone's acknowledgement renews it. */
export async function acknowledgeEmergency(
  tx: Transaction,
  emergency: Emergency,
  person: Person,
  at: string,
): Promise<void> {
  if (emergency.state === 'closed' || emergency.acknowledgement?.remindedAt === null) return;
  tx.save('emergency', {
    ...addTimelineEntry(tx, includeRecipient(tx, emergency, person), 'acknowledged', [person], at),
    state: 'acknowledged',
    acknowledgement: { ...person, at, remindedAt: null },
    deadlineAt: addToTimestamp(at, ACKNOWLEDGEMENT_REMINDER_MS),
  });
  const ownAlerts = await tx.find('alert', (query) =>
    query
      .where('refId', '=', emergency.refId)
      .where('emergencyId', '=', emergency.id)
      .where('recipientId', '=', person.userId),
  );
  for (const alert of ownAlerts) tx.save('alert', { ...alert, ackAt: alert.ackAt ?? at });
}

export function closeEmergency(
  tx: Transaction,
  emergency: Emergency,
  closure: { by: Person; at: string; outcome: EmergencyOutcome },
): void {
  if (emergency.state === 'closed') return;
  for (const { userId } of emergency.recipients) raiseEmergencyAlert(tx, emergency, userId, 'all_clear');
  tx.save('emergency', {
    ...addTimelineEntry(tx, emergency, 'closed', [closure.by], closure.at),
    state: 'closed',
    closedAt: closure.at,
    outcome: closure.outcome,
    deadlineAt: null,
  });
}

/** The newest fix wins, whatever the order of arrival. */
export function updateEmergencyPosition(tx: Transaction, emergency: Emergency, position: Position): void {
  if (emergency.state === 'closed' || (emergency.position && emergency.position.at > position.at)) return;
  tx.save('emergency', { ...emergency, position });
}
