import { applyUnsafeClosure, type UnsafeClosure } from '@safety/core/cases/person-status';
import type { Case } from '@safety/core/cases/records';
import type { PersonView } from '@safety/core/cases/views';
import {
  EMERGENCY_OUTCOMES,
  isHiddenKind,
  isSafeOutcome,
  listOpenCauses,
  type Cause,
} from '@safety/core/emergencies/causes';
import { listSubjectUserIds, type EmergencySubject } from '@safety/core/emergencies/subjects';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../../database/connection';
import { matchSubjectUsers, matchTravellers } from '../../emergencies/conditions';
import type { GetPerson } from './names';

const UNSAFE_OUTCOMES = EMERGENCY_OUTCOMES.filter((outcome) => !isSafeOutcome(outcome));

/**
 * Nobody learns of their own hidden alarm, and someone under duress learns of no hidden or new one.
 * A traveller learns nothing of the journey's emergency, which duress keeps open after their check-in.
 */
function canLearnOfCause(
  { userId, frozenView }: Viewer,
  { subjectId, subjectType, travellerIds }: EmergencySubject,
  { kind, receivedAt }: Cause,
): boolean {
  const isTraveller = travellerIds.includes(userId);
  if (subjectType === 'journey' && isTraveller) return false;
  if (isHiddenKind(kind)) return subjectId !== userId && !isTraveller && !frozenView;
  return subjectId === userId || !frozenView || receivedAt < frozenView.frozenAt;
}

async function listAlarmedIds({ db }: Connection, viewer: Viewer, userIds: string[]): Promise<string[]> {
  const emergencies = await db
    .selectFrom('emergencies')
    .select(['subjectId', 'subjectType', 'travellerIds', 'causes'])
    .where('orgId', '=', viewer.orgId)
    .where(
      sql<boolean>`(subject_id = ANY(${userIds}) OR ${matchTravellers(userIds)}) AND closed_at IS NULL AND NOT drill`,
    )
    .execute();
  return emergencies
    .filter((emergency) =>
      listOpenCauses(emergency).some((cause) => canLearnOfCause(viewer, emergency, cause)),
    )
    .flatMap(listSubjectUserIds);
}

/** Oldest first. Leaves out what closed during the viewer's duress, and what began after the case was closed. */
async function listUnsafeClosures(
  { db }: Connection,
  { orgId, frozenView }: Viewer,
  { people, links, closure }: Case,
): Promise<(UnsafeClosure & { userIds: string[] })[]> {
  const emergencies = await db
    .selectFrom('emergencies')
    .select(['id', 'subjectId', 'subjectType', 'travellerIds', 'outcome', 'openedAt', 'closedAt'])
    .where('orgId', '=', orgId)
    .where(sql<boolean>`${matchSubjectUsers(people.map(({ id }) => id))} AND NOT drill`)
    .where('outcome', 'in', UNSAFE_OUTCOMES)
    .orderBy('closedAt')
    .execute();

  return emergencies.flatMap(({ id, outcome, openedAt, closedAt, ...subject }) => {
    if (!outcome || !closedAt || (frozenView && closedAt >= frozenView.frozenAt)) return [];
    const isLinked = links.some((link) => link.id === id);
    if (!isLinked && closure && openedAt > closure.at) return [];
    // A journey's outcome does not say which traveller it befell.
    const setsStatus = isLinked && subject.subjectType === 'user';
    return { userIds: listSubjectUserIds(subject), outcome, closedAt, isLinked: setsStatus };
  });
}

/** Nobody is shown as safe while they have an open emergency, or after one has ended with them not safe. */
export async function presentPeople(
  connection: Connection,
  viewer: Viewer,
  record: Case,
  getPerson: GetPerson,
): Promise<PersonView[]> {
  const closures = await listUnsafeClosures(connection, viewer, record);
  const people = record.people.map((person) =>
    closures.filter(({ userIds }) => userIds.includes(person.id)).reduce(applyUnsafeClosure, person),
  );
  const safeIds = people.filter(({ status }) => status === 'safe').map(({ id }) => id);
  const alarmedIds = await listAlarmedIds(connection, viewer, safeIds);
  return people.map(({ id, name, status, statusAt }) => ({
    id,
    name: name ?? getPerson(id).name,
    status: alarmedIds.includes(id) ? 'alarm_open' : (status ?? 'unknown'),
    statusAt,
  }));
}
