import { isHolder, isOfferedTo, type Acknowledgement } from '@safety/core/emergencies/acknowledgement';
import type { Person } from '@safety/core/emergencies/causes';
import type { Emergency } from '@safety/core/emergencies/records';
import { emergencyRefusals } from '@safety/core/emergencies/refusals';
import { compareNames } from '@safety/core/names';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { raiseAlert } from '../alerts/raise-alert';
import type { Engine } from '../engine/engine';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { getAlarmDetails, raiseHandoverAnswer } from './alerts';
import { applyCoercedAction } from './coerced-actions';
import { isFrozen } from './duress';
import { includeRecipient, isShownOnCause, type Act } from './handling';
import { assertHolder } from './hold';
import { requireHeldEmergency } from './read-details';
import { Routing } from './routing';
import { addTimelineEntry, type NewEntry } from './timeline';

function listCandidateIds(routing: Routing, emergency: Emergency): string[] {
  return [...routing.listEligibleIds(emergency)].filter(
    (userId) => userId !== emergency.subjectId && !routing.isUnderDuress(userId),
  );
}

async function listCandidates(
  tx: ReadTransaction,
  emergency: Emergency,
  holderId: string,
): Promise<Person[]> {
  const routing = await Routing.load(tx, [emergency], emergency.causes);
  const users = await tx.getMany('user', listCandidateIds(routing, emergency));
  return users
    .filter(({ id }) => id !== holderId)
    .map(({ id, displayName }) => ({ userId: id, name: displayName }));
}

/** It runs as a job, so that the list comes from the same `Routing` as the check of a hand-over. */
export async function readHandoverCandidates(
  engine: Engine,
  viewer: Viewer,
  id: string,
): Promise<{ items: Person[] }> {
  const { shown } = await requireHeldEmergency(engine, viewer, id);
  const candidates = await engine.writer.runTask(viewer.orgId, 'routine', {
    run: (tx) => listCandidates(tx, shown, viewer.userId),
  });
  return { items: candidates.sort((first, second) => compareNames(first.name, second.name)) };
}

function setHandover(emergency: Emergency, handover: Acknowledgement['handover']): Emergency {
  const { acknowledgement } = emergency;
  return { ...emergency, acknowledgement: acknowledgement && { ...acknowledgement, handover } };
}

/** Asks someone to take over. `acknowledgeEmergency` completes it. */
export async function offerHandover(
  tx: Transaction,
  emergency: Emergency,
  act: Act & { userId: string },
): Promise<void> {
  const { by, at, userId } = act;
  const isCoerced = await isFrozen(tx, by.userId);
  if (!isCoerced) assertHolder(emergency, act);
  const person = (await listCandidates(tx, emergency, by.userId)).find(
    (candidate) => candidate.userId === userId,
  );
  if (!person) throw new Problem('conflict', emergencyRefusals.cannotTakeOver);
  const handover = { ...person, at: tx.timestamp };
  if (isCoerced) return applyCoercedAction(tx, emergency, act, (copy) => setHandover(copy, handover));
  if (isOfferedTo(emergency, userId)) return;

  const included = includeRecipient(tx, emergency, person, (cause) =>
    isShownOnCause(emergency, cause, by.userId),
  );
  const recorded = addTimelineEntry(tx, included, { event: 'handover_offered', people: [by, person], at });
  // Advancing it gives the new recipient any duress warning.
  tx.update('emergency', { ...setHandover(recorded, handover), deadlineAt: tx.timestamp });
  raiseAlert(tx, {
    recipientId: userId,
    kind: 'handover',
    refId: emergency.refId,
    emergencyId: emergency.id,
    details: getAlarmDetails(emergency),
  });
}

/** The holder is told, unless it was their own choice. */
function dropHandover(tx: Transaction, emergency: Emergency, act?: Act): Emergency {
  const { acknowledgement } = emergency;
  if (!acknowledgement?.handover) return emergency;
  if (act?.by.userId !== acknowledgement.userId)
    raiseHandoverAnswer(tx, emergency, acknowledgement.userId, false);
  const entry = {
    event: 'handover_withdrawn',
    people: [acknowledgement.handover],
    at: act?.at,
  } satisfies NewEntry;
  return setHandover(addTimelineEntry(tx, emergency, entry), undefined);
}

/** From anyone but the two people concerned it changes nothing, so a late or repeated one is harmless. */
export async function withdrawHandover(tx: Transaction, emergency: Emergency, act: Act): Promise<void> {
  const { userId } = act.by;
  if (await isFrozen(tx, userId))
    return applyCoercedAction(tx, emergency, act, (copy) => setHandover(copy, undefined));
  if (isHolder(emergency, userId) || isOfferedTo(emergency, userId))
    tx.update('emergency', dropHandover(tx, emergency, act));
}

/** The holder must not go on waiting for someone who can no longer take over. */
export function dropImpossibleHandover(tx: Transaction, routing: Routing, emergency: Emergency): Emergency {
  const userId = emergency.acknowledgement?.handover?.userId;
  return userId && !listCandidateIds(routing, emergency).includes(userId)
    ? dropHandover(tx, emergency)
    : emergency;
}
