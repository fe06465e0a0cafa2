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
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../../database/connection';
import type { GetPerson } from './names';

const UNSAFE_OUTCOMES = EMERGENCY_OUTCOMES.filter((outcome) => !isSafeOutcome(outcome));

/** Nobody learns of their own hidden alarm, and someone under duress learns of no hidden or new one. */
function canLearnOfCause(
  { userId, frozenView }: Viewer,
  subjectId: string,
  { kind, receivedAt }: Cause,
): boolean {
  if (isHiddenKind(kind)) return subjectId !== userId && !frozenView;
  return subjectId === userId || !frozenView || receivedAt < frozenView.frozenAt;
}

async function listAlarmedIds({ db }: Connection, viewer: Viewer, userIds: string[]): Promise<string[]> {
  const emergencies = await db
    .selectFrom('emergencies')
    .select(['subjectId', 'causes'])
    .where('orgId', '=', viewer.orgId)
    .where(sql<boolean>`subject_id = ANY(${userIds}) AND state <> 'closed' AND NOT drill`)
    .execute();
  return emergencies
    .filter((emergency) =>
      listOpenCauses(emergency).some((cause) => canLearnOfCause(viewer, emergency.subjectId, cause)),
    )
    .map(({ subjectId }) => subjectId);
}

/** Oldest first. Leaves out what closed during the viewer's duress, and what began after the case was closed. */
async function listUnsafeClosures(
  { db }: Connection,
  { orgId, frozenView }: Viewer,
  { people, links, closure }: Case,
): Promise<(UnsafeClosure & { subjectId: string })[]> {
  const emergencies = await db
    .selectFrom('emergencies')
    .select(['id', 'subjectId', 'outcome', 'openedAt', 'closedAt'])
    .where('orgId', '=', orgId)
    .where(sql<boolean>`subject_id = ANY(${people.map(({ id }) => id)}) AND NOT drill`)
    .where('outcome', 'in', UNSAFE_OUTCOMES)
    .orderBy('closedAt')
    .execute();

  return emergencies.flatMap(({ id, subjectId, outcome, openedAt, closedAt }) => {
    if (!outcome || !closedAt || (frozenView && closedAt >= frozenView.frozenAt)) return [];
    const isLinked = links.some((link) => link.id === id);
    if (!isLinked && closure && openedAt > closure.at) return [];
    return { subjectId, outcome, closedAt, isLinked };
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
    closures.filter(({ subjectId }) => subjectId === person.id).reduce(applyUnsafeClosure, person),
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
