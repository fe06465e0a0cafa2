import { incidentCommands } from '@safety/core/incidents/commands';
import type { Viewer } from '@safety/core/viewer';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

const { reportIncident, addPhoto, deleteIncident } = incidentCommands;
const REPORTER_COMMANDS = [reportIncident, addPhoto, deleteIncident].map(({ name }) => name);

/**
 * The rows of `receipts` that the admin `viewer` may read. Of other people's receipts it leaves out:
 * - those on the admin's own emergencies and their alerts, which would reveal a duress alarm;
 * - those of a reporter, unless the report is known to have been sent without `hideReporter`.
 *
 * Never send `seq` to a client: a gap in it marks a hidden row.
 */
export function buildReceiptCondition({
  orgId,
  userId,
}: Pick<Viewer, 'orgId' | 'userId'>): RawBuilder<SqlBool> {
  const concernsOwnEmergency = sql`receipts.record_id IN (
    WITH own AS (
      SELECT id, coalesce((cause ->> 'refId')::uuid, ref_id) AS ref_id
      FROM emergencies LEFT JOIN jsonb_array_elements(causes) AS cause ON true
      WHERE org_id = ${orgId} AND subject_id = ${userId})
    SELECT id FROM own
    UNION ALL
    SELECT alerts.id FROM own JOIN alerts ON alerts.ref_id = own.ref_id AND alerts.emergency_id = own.id)`;
  // The reporter must match too, because anyone can reuse the id of a deleted report.
  const matchesReport = sql`org_id = ${orgId} AND id = receipts.record_id AND reporter_id = receipts.user_id`;
  const mayNameHiddenReporter = sql`receipts.command = ANY(${REPORTER_COMMANDS})
    AND coalesce(
      (SELECT hide_reporter FROM incidents WHERE ${matchesReport}),
      (SELECT false FROM deleted_named_reports WHERE ${matchesReport}),
      true)`;
  return sql`(receipts.org_id = ${orgId}
    AND (receipts.user_id = ${userId} OR NOT (${concernsOwnEmergency} OR (${mayNameHiddenReporter}))))`;
}
