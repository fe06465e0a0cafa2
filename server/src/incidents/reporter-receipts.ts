import { incidentCommands } from '@safety/core/incidents/commands';
import { sql } from 'kysely';
import type { Condition } from '../database/visibility';

const { reportIncident, addPhoto, deleteIncident, redactVersion } = incidentCommands;
const REPORTER_COMMANDS = [reportIncident, addPhoto, deleteIncident, redactVersion].map(({ name }) => name);

/** The rows of `receipts` that could name a hidden reporter. A report that no longer exists counts as hidden. */
export function matchReporterReceipts(orgId: string): Condition {
  const matchesRecord = sql`org_id = ${orgId} AND id = receipts.record_id`;
  const isNamedRedactor = sql`receipts.command = ${redactVersion.name} AND jsonb_path_exists(
    versions, '$[*].redaction.author.userId ? (@ == $userId)', jsonb_build_object('userId', receipts.user_id))`;
  // The reporter must match too, because anyone can reuse the id of a deleted report.
  const isNamedByReport = sql`coalesce(
    (SELECT true FROM incidents
      WHERE ${matchesRecord} AND (reporter_id = receipts.user_id AND NOT hide_reporter OR ${isNamedRedactor})),
    (SELECT true FROM deleted_named_reports WHERE ${matchesRecord} AND reporter_id = receipts.user_id),
    false)`;
  // Its time would pair the acknowledgement with the rejection.
  const acknowledgesRejection = sql`receipts.record_type = 'alert'
    AND (SELECT kind = 'report_rejected' FROM alerts WHERE ${matchesRecord}) IS TRUE`;
  return sql`(receipts.command = ANY(${REPORTER_COMMANDS}) AND NOT ${isNamedByReport} OR ${acknowledgesRejection})`;
}
