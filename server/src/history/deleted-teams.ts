import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';

/** `viewer` as the manager also of the deleted teams that they managed, whose muster reports they keep. */
export async function includeDeletedTeams({ db }: Connection, viewer: Viewer): Promise<Viewer> {
  const deletedTeams = await db
    .selectFrom('deletedTeams')
    .select('id')
    .where('orgId', '=', viewer.orgId)
    .where(sql<boolean>`${viewer.userId} = ANY(manager_ids)`)
    // A team can be created again under the same id.
    .where('id', 'not in', db.selectFrom('teams').select('id').where('orgId', '=', viewer.orgId))
    .execute();
  return { ...viewer, managedTeamIds: [...viewer.managedTeamIds, ...deletedTeams.map(({ id }) => id)] };
}
