import type { Viewer } from '@safety/core/viewer';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/**
 * The rows of `emergencies` that are not about `viewer`. All of their own are left out, not only duress:
 * the outcome of a superseded emergency, or its absence, would show which PIN was entered.
 */
export function buildOthersEmergencyCondition(viewer: Pick<Viewer, 'orgId' | 'userId'>): RawBuilder<SqlBool> {
  return sql`(emergencies.org_id = ${viewer.orgId} AND emergencies.subject_id <> ${viewer.userId})`;
}

/**
 * The rows of `emergencies` that `viewer` may read: those that alerted them, and those of the people whom
 * they manage. It does not grant the position columns.
 */
export function buildEmergencyCondition(
  viewer: Pick<Viewer, 'orgId' | 'userId' | 'managedTeamIds'>,
): RawBuilder<SqlBool> {
  return sql`(${buildOthersEmergencyCondition(viewer)} AND (
    emergencies.recipients @> ${JSON.stringify([{ userId: viewer.userId }])}::jsonb
    OR emergencies.subject_id IN (
      SELECT user_id FROM team_members WHERE org_id = ${viewer.orgId} AND team_id = ANY (${viewer.managedTeamIds}))))`;
}
