import type { Emergency } from '@safety/core/emergencies/records';
import { listSubjectIds, type EmergencySubject } from '@safety/core/emergencies/subjects';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { ComposeContext } from '../channels/message-composer';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import type { ReadTransaction } from '../engine/writes/transaction';
import { matchTravellers } from './conditions';

const FIND_OPEN_EMERGENCIES = prepareStatement<Emergency>(`
  SELECT ${getSelectList('emergency')} FROM unnest(${formatOpaqueArray('$2')}) AS subject(id),
    LATERAL (SELECT * FROM emergencies WHERE subject_id = subject.id AND org_id = $1 AND closed_at IS NULL OFFSET 0) AS emergencies`);

/** At most a real one and a drill for each subject. */
export function findOpenEmergencies(tx: ReadTransaction, subjectIds: string[]): Promise<Emergency[]> {
  return tx.findPrepared('emergency', FIND_OPEN_EMERGENCIES, [uniq(subjectIds)]);
}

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
