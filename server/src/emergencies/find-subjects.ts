import { MAX_FOUND_SUBJECT_COUNT, type FoundSubject } from '@safety/core/emergencies/endpoints';
import { buildSearchPatterns } from '@safety/core/search';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';

/** The people whom `emergencies.open` accepts from the viewer. A responder has no user records to choose from. */
export function findSubjects({ db }: Connection, viewer: Viewer, search: string): Promise<FoundSubject[]> {
  return db
    .selectFrom('users')
    .select(['id as userId', 'displayName as name', 'teamIds'])
    .where('orgId', '=', viewer.orgId)
    .where('id', '<>', viewer.userId)
    .where('departure', 'is', null)
    .where(sql<boolean>`display_name ~* ALL(${buildSearchPatterns(search)})`)
    .$if(viewer.role === 'manager', (query) =>
      query.where(sql<boolean>`team_ids && ${viewer.managedTeamIds}`),
    )
    .orderBy('displayName')
    .limit(MAX_FOUND_SUBJECT_COUNT)
    .execute();
}
