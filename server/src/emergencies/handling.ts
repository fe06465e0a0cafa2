import { needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import { isHiddenKind, listOpenCauses, type Cause, type Person } from '@safety/core/emergencies/causes';
import { ACKNOWLEDGEMENT_REMINDER_MS } from '@safety/core/emergencies/ladder';
import { findCurrentRecipient, type Emergency } from '@safety/core/emergencies/records';
import { listSubjectUserIds } from '@safety/core/emergencies/subjects';
import { addToTimestamp } from '@safety/core/time';
import { difference, union } from 'es-toolkit';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { matchEmergencyAlerts } from './alerts';
import { MAX_CAUSE_COUNT } from './cause-limit';
import { applyCoercedAction } from './coerced-actions';
import { isFrozen } from './duress';
import { endCauses, markCausesEnded, markClosed, type Ending } from './end-causes';
import { addRecipients, updateOpenCauses } from './escalation';
import { addTimelineEntry } from './timeline';

export interface Act {
  by: Person;
  at: string;
  /** How many causes they had seen. */
  causeCount?: number;
}

/** An action that was queued offline must not cover a cause that its author never saw. */
function listSeenCauses({ causes }: Emergency, { at, causeCount }: Act): Cause[] {
  // A full list keeps its length when a cause is added, so a count then says nothing.
  return causes.filter(({ receivedAt }, index) =>
    causeCount === undefined || causes.length >= MAX_CAUSE_COUNT
      ? index === 0 || receivedAt <= at
      : index < causeCount,
  );
}

/** Adds someone who acts on an emergency before its ladder has reached them. */
function includeRecipient(tx: ReadTransaction, emergency: Emergency, person: Person): Emergency {
  if (findCurrentRecipient(emergency, person.userId)) return emergency;
  const included = addRecipients(emergency, [
    { ...person, group: 'teamManagers', stepIndex: null, alertedAt: tx.timestamp, removedAt: null },
  ]);
  return updateOpenCauses(included, ({ alertedUserIds }) => ({
    alertedUserIds: union(alertedUserIds, [person.userId]),
  }));
}

/** Under a hidden cause, the subject's own causes show only what the people on their own ladders do. */
export function isShownOnCause(emergency: Emergency, { alertedUserIds }: Cause, userId: string): boolean {
  return !isHiddenKind(emergency.kind) || alertedUserIds.includes(userId);
}

function markAcknowledged(emergency: Emergency, { by, at }: Act): Emergency {
  if (!needsAcknowledgement(emergency)) return emergency;
  const acknowledged: Emergency = {
    ...emergency,
    state: 'acknowledged',
    acknowledgement: { ...by, at, remindedAt: null },
  };
  return updateOpenCauses(acknowledged, (cause) => ({
    acknowledgedBy: isShownOnCause(emergency, cause, by.userId) ? by : cause.acknowledgedBy,
  }));
}

export async function acknowledgeEmergency(tx: Transaction, emergency: Emergency, act: Act): Promise<void> {
  const { by, at } = act;
  if (await isFrozen(tx, by.userId))
    return applyCoercedAction(tx, emergency, act, (copy) => markAcknowledged(copy, act));
  if (!needsAcknowledgement(emergency)) return;

  const unseenCause = difference(listOpenCauses(emergency), listSeenCauses(emergency, act)).at(0);
  const recorded = addTimelineEntry(tx, includeRecipient(tx, emergency, by), {
    event: 'acknowledged',
    people: [by],
    at,
    causeKind: unseenCause?.kind,
  });
  if (unseenCause) {
    tx.update('emergency', recorded);
    return;
  }

  tx.update('emergency', {
    ...markAcknowledged(recorded, act),
    repeatAt: null,
    deadlineAt: addToTimestamp(at, ACKNOWLEDGEMENT_REMINDER_MS),
  });
  const ownAlerts = await tx.find('alert', (query) =>
    query.where(matchEmergencyAlerts(emergency)).where('recipientId', '=', by.userId),
  );
  for (const alert of ownAlerts) tx.update('alert', { ...alert, ackAt: alert.ackAt ?? at });
}

async function endUnlessCoerced(
  tx: Transaction,
  emergency: Emergency,
  causeIds: string[],
  ending: Ending,
): Promise<void> {
  const { userId } = ending.by;
  if (listSubjectUserIds(emergency).includes(userId) || !(await isFrozen(tx, userId)))
    return endCauses(tx, emergency, causeIds, ending);
  await applyCoercedAction(tx, emergency, ending, (copy) => {
    const ended = markCausesEnded(copy, causeIds, ending);
    return copy.closedAt || listOpenCauses(ended).length > 0 ? ended : markClosed(ended, ending);
  });
}

/** For the subject, or for staff who act on one source. Check the PIN first. */
export function endCause(
  tx: Transaction,
  emergency: Emergency,
  causeId: string,
  ending: Ending,
): Promise<void> {
  return endUnlessCoerced(tx, emergency, [causeId], ending);
}

/** Ends every cause that the closer has seen. Check the PIN first. */
export function closeAsStaff(tx: Transaction, emergency: Emergency, closure: Act & Ending): Promise<void> {
  return endUnlessCoerced(
    tx,
    emergency,
    listSeenCauses(emergency, closure).map(({ id }) => id),
    closure,
  );
}
