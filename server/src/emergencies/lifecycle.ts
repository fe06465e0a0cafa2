import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import { ACKNOWLEDGEMENT_REMINDER_MS } from '@safety/core/emergencies/ladder';
import type { Emergency, EmergencyOutcome, Person } from '@safety/core/emergencies/records';
import { addToTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../engine/writes/transaction';
import { advanceLadder, raiseEmergencyAlert } from './escalation';
import { getPositionFields, readLastKnownStates } from './positions';
import { addTimelineEntry, createTimelineEntry } from './timeline';

export type NewEmergency = Pick<Emergency, 'kind' | 'refId' | 'subjectId' | 'openedAt'> &
  Partial<Pick<Emergency, 'task' | 'position' | 'batteryLevel' | 'requesterId' | 'drill'>>;

/**
 * Opens an emergency and raises every step that is due, counting from `openedAt`.
 * If `position` is omitted, not null, it costs a query for the subject's last known one.
 */
export async function openEmergency(tx: Transaction, fields: NewEmergency): Promise<Emergency> {
  const { kind, refId, subjectId, openedAt, task = null, requesterId = null, drill = false } = fields;
  const lastKnownStates =
    fields.position === undefined ? await readLastKnownStates(tx, [subjectId]) : undefined;
  const { position = null, batteryLevel = null } = lastKnownStates?.get(subjectId) ?? fields;
  const subject = await tx.require('user', subjectId);
  const emergency: Emergency = {
    id: randomUUID(),
    orgId: tx.orgId,
    kind,
    refId,
    state: 'open',
    drill,
    subjectId,
    subjectName: subject.displayName,
    subjectPhone: kind === 'duress' ? null : subject.phone,
    requesterId,
    task,
    trail: [],
    batteryLevel,
    openedAt,
    ladderStartedAt: openedAt,
    recipients: [],
    acknowledgement: null,
    closedAt: null,
    closedBy: null,
    outcome: null,
    supersededById: null,
    timeline: [createTimelineEntry(tx, { event: 'opened', at: openedAt })],
    omittedEntryCount: 0,
    deadlineAt: tx.timestamp,
    ...getPositionFields(position),
  };
  return advanceLadder(tx, tx.insert('emergency', emergency));
}

/** Adds a manager who acts on an emergency before the ladder has reached them. */
function includeRecipient(tx: Transaction, emergency: Emergency, person: Person): Emergency {
  if (emergency.recipients.some(({ userId }) => userId === person.userId)) return emergency;
  const recipient = {
    ...person,
    group: 'teamManagers' as const,
    alertId: null,
    alertedAt: tx.timestamp,
    reachedAt: tx.timestamp,
  };
  return { ...emergency, recipients: [...emergency.recipients, recipient] };
}

export function markRecipientReached(
  tx: Transaction,
  emergency: Emergency,
  userId: string,
  at: string,
): void {
  const reached = emergency.recipients.find((recipient) => recipient.userId === userId);
  if (!reached || reached.reachedAt || emergency.state === 'closed') return;
  tx.update('emergency', {
    ...addTimelineEntry(tx, emergency, { event: 'reached', people: [reached], at }),
    recipients: emergency.recipients.map((recipient) =>
      recipient === reached ? { ...reached, reachedAt: at } : recipient,
    ),
  });
}

export async function acknowledgeEmergency(
  tx: Transaction,
  emergency: Emergency,
  person: Person,
  at: string,
): Promise<void> {
  if (!needsAcknowledgement(emergency)) return;
  tx.update('emergency', {
    ...addTimelineEntry(tx, includeRecipient(tx, emergency, person), {
      event: 'acknowledged',
      people: [person],
      at,
    }),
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
  for (const alert of ownAlerts) tx.update('alert', { ...alert, ackAt: alert.ackAt ?? at });
}

export function closeEmergency(
  tx: Transaction,
  emergency: Emergency,
  { by, at, outcome, note }: { by: Person; at: string; outcome: EmergencyOutcome; note?: string },
): void {
  if (emergency.state === 'closed') return;
  for (const { userId } of emergency.recipients) {
    raiseEmergencyAlert(tx, emergency, userId, 'all_clear', { outcome, closedByName: by.name });
  }
  tx.update('emergency', {
    ...addTimelineEntry(tx, emergency, { event: 'closed', people: [by], at, ...(note && { note }) }),
    ...getClosedFields(by, at),
    outcome,
  });
}

export function getClosedFields(
  closedBy: Person,
  closedAt: string,
): Pick<Emergency, 'state' | 'closedBy' | 'closedAt' | 'deadlineAt'> {
  return { state: 'closed', closedBy, closedAt, deadlineAt: null };
}
