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
  const openEmergencies = connection.db
    .selectFrom('emergencies')
    .select(['id', 'subjectId', 'subjectType', 'travellerIds', 'kind'])
    .where('orgId', '=', orgId)
    .where('closedAt', 'is', null)
    .where('drill', '=', false);
  // Each half of a union has its own index, where an OR would read every open emergency.
  return openEmergencies
    .where(sql<boolean>`subject_id = ANY(${ids})`)
    .union(openEmergencies.where(matchTravellers(ids)))
    .execute();
}
