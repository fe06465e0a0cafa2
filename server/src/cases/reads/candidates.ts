import type { Candidate } from '@safety/core/cases/endpoints';
import { MAX_CANDIDATE_COUNT } from '@safety/core/cases/limits';
import { buildSearchPatterns } from '@safety/core/search';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../../database/connection';
import { readAsMember } from '../access';

/** A case can concern anyone, so its members find names beyond their own teams. They get no contact details. */
export async function listCandidates(
  connection: Connection,
  viewer: Viewer,
  caseId: string,
  text: string,
): Promise<Candidate[]> {
  await readAsMember(connection, viewer, caseId);
  const { rows } = await sql<Candidate>`
    SELECT id AS user_id, display_name AS name,
      ARRAY(SELECT name FROM teams WHERE org_id = users.org_id AND id = ANY(users.team_ids) ORDER BY name) AS team_names
    FROM users
    WHERE org_id = ${viewer.orgId} AND active AND display_name ~* ALL(${buildSearchPatterns(text)}::text[])
    ORDER BY display_name, id LIMIT ${MAX_CANDIDATE_COUNT}`.execute(connection.db);
  return rows;
}
