import type { Viewer } from '@safety/core/viewer';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

type Manager = Pick<Viewer, 'orgId' | 'managedTeamIds'>;

/** The rows of `requests` that asked a team that `viewer` manages. Their `visitors` are visible with them. */
export function buildRequestCondition({ orgId, managedTeamIds }: Manager): RawBuilder<SqlBool> {
  return sql`(requests.org_id = ${orgId} AND requests.team_ids && ${managedTeamIds}::uuid[])`;
}

/** The rows of `rosters` that `viewer` may read. A request can also have rosters of other managers' teams. */
export function buildRosterCondition({ orgId, managedTeamIds }: Manager): RawBuilder<SqlBool> {
  return sql`(rosters.org_id = ${orgId} AND rosters.team_id = ANY(${managedTeamIds}::uuid[]))`;
}

/** The rows of `responses` from the people on those rosters. */
export function buildResponseCondition({ orgId, managedTeamIds }: Manager): RawBuilder<SqlBool> {
  return sql`(responses.org_id = ${orgId} AND responses.roster_team_ids && ${managedTeamIds}::uuid[])`;
}
