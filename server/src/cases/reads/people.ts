import type { AffectedPerson } from '@safety/core/cases/records';
import type { PersonView } from '@safety/core/cases/views';
import { isHiddenKind, listOpenCauses, type Cause } from '@safety/core/emergencies/causes';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../../database/connection';
import type { GetPerson } from './names';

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

/** Nobody is shown as safe while they have an open emergency. */
export async function presentPeople(
  connection: Connection,
  viewer: Viewer,
  people: AffectedPerson[],
  getPerson: GetPerson,
): Promise<PersonView[]> {
  const safeIds = people.filter(({ status }) => status === 'safe').map(({ id }) => id);
  const alarmedIds = await listAlarmedIds(connection, viewer, safeIds);
  return people.map(({ id, name, status, statusAt }) => ({
    id,
    name: name ?? getPerson(id).name,
    status: alarmedIds.includes(id) ? 'alarm_open' : (status ?? 'unknown'),
    statusAt,
  }));
}
