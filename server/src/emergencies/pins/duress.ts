import type { Emergency, Person } from '@safety/core/emergencies/records';
import { pick } from 'es-toolkit';
import type { Transaction } from '../../engine/writes/transaction';
import { alertRecipients, resumeLadder } from '../escalation';
import { getClosedFields, openEmergency } from '../lifecycle';
import { addTimelineEntry } from '../timeline';

export interface DuressSignal {
  subject: Person;
  at: string;
  /** The record on which the PIN was entered. */
  refId: string;
  task?: string;
  /** The emergency that the safe PIN would have closed. */
  endedEmergency?: Emergency;
}

async function openDuressEmergency(
  tx: Transaction,
  { subject, at, refId, task, endedEmergency }: DuressSignal,
): Promise<Emergency> {
  const subjectId = subject.userId;
  const [existing] = await tx.find('emergency', (query) =>
    query.where('subjectId', '=', subjectId).where('kind', '=', 'duress').where('state', '!=', 'closed'),
  );
  if (existing)
    return resumeLadder(tx, addTimelineEntry(tx, existing, { event: 'duress', people: [subject], at }));

  const lastKnown = endedEmergency?.position && pick(endedEmergency, ['position', 'batteryLevel']);
  return openEmergency(tx, {
    kind: 'duress',
    refId,
    subjectId,
    openedAt: at,
    task: task ?? null,
    ...lastKnown,
  });
}

/**
 * `endedEmergency` closes as it would for the safe PIN, so everything derived from it for its subject is
 * identical. Its recipients move to a duress emergency instead of getting the all-clear.
 */
export async function raiseDuress(tx: Transaction, signal: DuressSignal): Promise<void> {
  const { subject, at, endedEmergency } = signal;
  const duress = await openDuressEmergency(tx, signal);
  if (!endedEmergency || endedEmergency.state === 'closed') return;
  tx.update('emergency', alertRecipients(tx, duress, endedEmergency.recipients));
  tx.update('emergency', {
    ...addTimelineEntry(tx, endedEmergency, { event: 'duress', people: [subject], at }),
    ...getClosedFields(subject, at),
    supersededById: duress.id,
  });
}
