import type { Emergency } from '@safety/core/emergencies/records';
import { listSubjectIds, type EmergencySubject } from '@safety/core/emergencies/subjects';
import { sql } from 'kysely';
import type { ComposeContext } from '../channels/message-composer';
import { matchTravellers } from './fellow-travellers';

/** The real ones of `subjects`, of their journeys and of their fellow travellers. Any of them forbids an all-clear. */
export function readOpenEmergencies(
  { connection, orgId }: ComposeContext,
  subjects: EmergencySubject[],
): Promise<(EmergencySubject & Pick<Emergency, 'id' | 'kind'>)[]> {
  const ids = subjects.flatMap(listSubjectIds);
  return connection.db
    .selectFrom('emergencies')
    .select(['id', 'subjectId', 'subjectType', 'travellerIds', 'kind'])
    .where('orgId', '=', orgId)
    .where(sql<boolean>`(subject_id = ANY(${ids}) OR ${matchTravellers(ids)})`)
    .where('closedAt', 'is', null)
    .where('drill', '=', false)
    .execute();
}
