import { isHolder, isOfferedTo, needsAcknowledgement } from '@safety/core/emergencies/acknowledgement';
import { isHiddenKind, listOpenCauses, type Cause, type Person } from '@safety/core/emergencies/causes';
import { ACKNOWLEDGEMENT_REMINDER_MS } from '@safety/core/emergencies/ladder';
import { findCurrentRecipient, type Emergency } from '@safety/core/emergencies/records';
import { listSubjectUserIds } from '@safety/core/emergencies/subjects';
import { addToTimestamp } from '@safety/core/time';
import { difference, union } from 'es-toolkit';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { matchEmergencyAlerts, raiseHandoverAnswer } from './alerts';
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

export function findUnseenCause(emergency: Emergency, act: Act): Cause | undefined {
  return difference(listOpenCauses(emergency), listSeenCauses(emergency, act)).at(0);
}

/** Adds someone whom the ladder has not reached. Only the causes that `isShownOn` accepts name them. */
export function includeRecipient(
  tx: ReadTransaction,
  emergency: Emergency,
  person: Person,
  isShownOn: (cause: Cause) => boolean = () => true,
): Emergency {
  if (findCurrentRecipient(emergency, person.userId)) return emergency;
  const included = addRecipients(emergency, [
    { ...person, group: 'teamManagers', stepIndex: null, alertedAt: tx.timestamp, removedAt: null },
  ]);
  return updateOpenCauses(
    included,
    (cause) => isShownOn(cause) && { alertedUserIds: union(cause.alertedUserIds, [person.userId]) },
  );
}

/** Under a hidden cause, the subject's own causes show only what the people on their own ladders do. */
export function isShownOnCause(emergency: Emergency, { alertedUserIds }: Cause, userId: string): boolean {
  return !isHiddenKind(emergency.kind) || alertedUserIds.includes(userId);
}

/** An acknowledgement that was queued before the request does not answer it. */
function acceptsHandover(emergency: Emergency, { by, at }: Act): boolean {
  return isOfferedTo(emergency, by.userId) && at >= (emergency.acknowledgement?.handover?.at ?? '');
}

function takesEmergency(emergency: Emergency, act: Act): boolean {
  return needsAcknowledgement(emergency) || acceptsHandover(emergency, act);
}

function markAcknowledged(emergency: Emergency, act: Act): Emergency {
  const { by, at } = act;
  if (!takesEmergency(emergency, act)) return emergency;
  const handover = isHolder(emergency, by.userId) && emergency.acknowledgement?.handover;
  const acknowledged: Emergency = {
    ...emergency,
    state: 'acknowledged',
    acknowledgement: { ...by, at, remindedAt: null, ...(handover && { handover }) },
    lastHolder: by,
  };
  return updateOpenCauses(acknowledged, (cause) => ({
    acknowledgedBy: isShownOnCause(emergency, cause, by.userId) ? by : cause.acknowledgedBy,
  }));
}

/** A deadline that is due stays: an earlier write of this job may have set it to send a duress warning. */
export function postponeDeadline(tx: ReadTransaction, { deadlineAt }: Emergency, laterAt: string): string {
  return deadlineAt && deadlineAt <= tx.timestamp ? deadlineAt : laterAt;
}

export async function acknowledgeOwnAlerts(
  tx: Transaction,
  emergency: Emergency,
  { by, at }: Act,
): Promise<void> {
  const ownAlerts = await tx.find('alert', (query) =>
    query.where(matchEmergencyAlerts(emergency)).where('recipientId', '=', by.userId),
  );
  for (const alert of ownAlerts) tx.update('alert', { ...alert, ackAt: alert.ackAt ?? at });
}

/** It also accepts a hand-over, so that every way of acknowledging does. */
export async function acknowledgeEmergency(tx: Transaction, emergency: Emergency, act: Act): Promise<void> {
  const { by, at } = act;
  if (await isFrozen(tx, by.userId))
    return applyCoercedAction(tx, emergency, act, (copy) => markAcknowledged(copy, act));
  if (!takesEmergency(emergency, act)) return;

  const unseenCause = findUnseenCause(emergency, act);
  const relievedHolder = !unseenCause && acceptsHandover(emergency, act) && emergency.acknowledgement;
  const recorded = addTimelineEntry(tx, includeRecipient(tx, emergency, by), {
    event: relievedHolder ? 'handover_accepted' : 'acknowledged',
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
    deadlineAt: postponeDeadline(tx, emergency, addToTimestamp(at, ACKNOWLEDGEMENT_REMINDER_MS)),
  });
  if (relievedHolder) raiseHandoverAnswer(tx, emergency, relievedHolder.userId, true);
  await acknowledgeOwnAlerts(tx, emergency, act);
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
