import type { RecordType } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { TableOf, Tables } from './tables';

export type Condition = RawBuilder<SqlBool>;

/**
 * By record type, the rows of its table that a viewer may read. This is the record's `getTopics`
 * in SQL, and a test compares the two. A type without a rule cannot be queried for a viewer.
 */
export type VisibilityRules = Partial<Record<RecordType, (viewer: Viewer) => Condition>>;

export type VisibleQuery<Type extends RecordType> = SelectQueryBuilder<Tables, TableOf<Type>, object>;

/** For a table with `user_id`: the rows of the people who are now in any of `teamIds`. */
export function matchMemberRows(orgId: string, teamIds: string[]): Condition {
  return sql`user_id IN (SELECT user_id FROM team_members WHERE org_id = ${orgId} AND team_id = ANY(${teamIds}))`;
}

/** For a table with `user_id`: the person and the managers of their teams. An old row's `team_ids` may be outdated. */
export function matchPersonalRows({ orgId, userId, managedTeamIds }: Viewer): Condition {
  return sql`(user_id = ${userId} OR ${matchMemberRows(orgId, managedTeamIds)})`;
}
