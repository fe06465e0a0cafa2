import { randomUUID } from 'node:crypto';
import { isHiddenKind, listOpenCauses, type Cause } from '@safety/core/emergencies/causes';
import { listNamedUserIds, type Policy } from '@safety/core/emergencies/ladder';
import type { Emergency } from '@safety/core/emergencies/records';
import type { EmergencySubject } from '@safety/core/emergencies/subjects';
import { union, uniq } from 'es-toolkit';
import { enqueueMessages } from '../channels/personal-channel';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import { advanceEmergency } from './advance-emergency';
import { raiseAlarm } from './alerts';
import { appendCause } from './cause-limit';
import { describeEmergency } from './describe-emergency';
import { restartLadders } from './escalation';
import { readFellowTravellers } from './fellow-travellers';
import { findOpenEmergencies } from './open-emergencies';
import { addLastKnownState, addPhoneState, readLastKnownStates, type PhoneState } from './positions';
import { Routing } from './routing';
import { addTimelineEntry } from './timeline';

export interface NewCause
  extends
    Pick<Cause, 'kind' | 'refId' | 'openedAt'>,
    Partial<Pick<Cause, 'id' | 'task' | 'requesterId' | 'isFromLostPhone'>> {
  subjectId: string;
  /** Left out if the subject is a user. */
  subject?: { type: 'journey' | 'tracker'; name: string; travellerIds: string[] };
  drill?: boolean;
  /** What the subject's phone sent with it. */
  phoneState?: PhoneState;
}

function getSubject({ subjectId, subject }: NewCause): EmergencySubject {
  return { subjectId, subjectType: subject?.type ?? 'user', travellerIds: subject?.travellerIds ?? [] };
}

export function createEmergency(tx: ReadTransaction, newCause: NewCause): Emergency {
  const { id = randomUUID(), kind, refId, subject, openedAt, drill = false } = newCause;
  return {
    id,
    orgId: tx.orgId,
    kind,
    refId,
    task: null,
    causes: [],
    state: 'open',
    drill,
    ...getSubject(newCause),
    subjectName: subject?.name ?? '',
    subjectPhone: null,
    isSubjectPhoneLost: false,
    position: null,
    locality: null,
    trail: [],
    wasPositionShared: false,
    batteryLevel: null,
    batteryAt: null,
    openedAt,
    recipients: [],
    canEscalate: false,
    acknowledgement: null,
    lastHolder: null,
    doneStepIds: [],
    closedAt: null,
    closedBy: null,
    outcome: null,
    endsTimer: null,
    supersededById: null,
    timeline: [],
    revision: 0,
    repeatAt: null,
    deadlineAt: tx.timestamp,
  };
}

function createCause(
  tx: ReadTransaction,
  emergency: Emergency,
  { id = randomUUID(), kind, refId, openedAt, task = null, requesterId = null, isFromLostPhone }: NewCause,
  policy: Policy,
): Cause {
  // What the subject will see of it must not depend on a hidden cause.
  const visibleCauses = listOpenCauses(emergency).filter((cause) => !isHiddenKind(cause.kind));
  return {
    id,
    kind,
    refId,
    task,
    requesterId,
    ...(isFromLostPhone && { isFromLostPhone }),
    openedAt,
    receivedAt: tx.timestamp,
    endedAt: null,
    endedBy: null,
    episodeId: visibleCauses[0]?.episodeId ?? (emergency.causes.length > 0 ? randomUUID() : emergency.id),
    policy,
    ladderStartedAt: openedAt,
    stepIndex: -1,
    alertedUserIds: uniq(
      (listOpenCauses(emergency).length > 0 ? visibleCauses : emergency.causes).flatMap(
        ({ alertedUserIds }) => alertedUserIds,
      ),
    ),
    hasReachedDevice: false,
    acknowledgedBy: null,
  };
}

/** A new cause drops the acknowledgement, and sounds for everyone who is already alerted. */
function addCause(tx: Transaction, routing: Routing, emergency: Emergency, newCause: NewCause): Emergency {
  const cause = createCause(tx, emergency, newCause, routing.resolvePolicy(emergency, newCause.kind));
  // The other causes keep their acknowledgement after a hidden one, since the subject's phone shows it.
  const reopened: Emergency = isHiddenKind(cause.kind)
    ? { ...emergency, state: 'open', acknowledgement: null }
    : restartLadders(tx, routing, emergency, (steps, { acknowledgedBy, stepIndex }) =>
        acknowledgedBy ? (steps.findLast(({ index }) => index <= stepIndex) ?? steps[0]) : undefined,
      );
  const updated = describeEmergency({ ...reopened, causes: appendCause(reopened.causes, cause) }, routing);

  const isAlreadySounding =
    isHiddenKind(cause.kind) && emergency.kind === cause.kind && !emergency.acknowledgement;
  for (const recipient of isAlreadySounding ? [] : routing.listAlertableRecipients(emergency))
    raiseAlarm(tx, updated, cause, recipient);
  const event = emergency.causes.length > 0 ? 'cause_opened' : 'opened';
  return addTimelineEntry(tx, updated, { event, causeKind: cause.kind, at: cause.openedAt });
}

/**
 * The only way to raise an alarm, for one subject or for thousands. Each cause joins its subject's open
 * emergency or opens one, and every step that is due is alerted, counting from `openedAt`.
 * Returns the emergencies' ids in order.
 */
export async function openCauses(tx: Transaction, newCauses: NewCause[]): Promise<string[]> {
  if (newCauses.length === 0) return [];
  const subjectIds = newCauses.map(({ subjectId }) => subjectId);
  const requests = newCauses.map(({ requesterId = null }) => ({ requesterId }));
  // Whoever travels with a person under duress is with their captor, and must not be alerted.
  const fellowTravellers = await readFellowTravellers(
    tx,
    newCauses.filter(({ kind }) => isHiddenKind(kind)).map(({ subjectId }) => subjectId),
  );
  const addFellowTravellers = <Subject extends EmergencySubject>(subject: Subject): Subject => {
    const userIds = fellowTravellers.get(subject.subjectId);
    return userIds ? { ...subject, travellerIds: union(subject.travellerIds, userIds) } : subject;
  };
  const subjects = newCauses.map(getSubject).map(addFellowTravellers);
  const [openEmergencies, lastKnownStates, initialRouting] = await Promise.all([
    findOpenEmergencies(tx, subjectIds),
    readLastKnownStates(tx, subjectIds),
    Routing.load(tx, subjects, requests),
  ]);
  const earlierRequests = openEmergencies
    .flatMap(({ causes }) => causes)
    .filter(({ requesterId, policy }) => requesterId !== null || listNamedUserIds(policy).length > 0);
  const routing =
    earlierRequests.length > 0 || openEmergencies.some(({ travellerIds }) => travellerIds.length > 0)
      ? await Routing.load(tx, [...subjects, ...openEmergencies], [...requests, ...earlierRequests])
      : initialRouting;

  // A drill never joins a real emergency.
  const getKey = ({ subjectId, drill = false }: Pick<NewCause, 'subjectId' | 'drill'>): string =>
    subjectId + String(drill);
  const idsByKey = new Map(openEmergencies.map((emergency) => [getKey(emergency), emergency.id]));
  return tx.stageEach(newCauses, async (newCause) => {
    const openId = idsByKey.get(getKey(newCause));
    const emergency = openId
      ? await tx.require('emergency', openId)
      : tx.insert('emergency', createEmergency(tx, newCause));
    idsByKey.set(getKey(newCause), emergency.id);

    const located = addLastKnownState(
      tx,
      addPhoneState(tx, addFellowTravellers(emergency), newCause.phoneState),
      lastKnownStates.get(newCause.subjectId),
    );
    await enqueueMessages(tx, await advanceEmergency(tx, routing, addCause(tx, routing, located, newCause)));
    return emergency.id;
  });
}
