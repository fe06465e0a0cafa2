import type { AlertKind } from '@safety/core/alert-kinds';
import { CASE_ALERT_KINDS } from '@safety/core/cases/alert-kinds';
import { toTimestamp } from '@safety/core/time';
import { prepareStatement, type PreparedStatement } from '../database/connection';
import type { Engine } from '../engine/engine';

const ROWS_PER_STATEMENT = 10_000;

/** The audit log hides who acknowledged one of these, and needs the alert to know its kind. */
const KEPT_ALERT_KINDS: AlertKind[] = [...CASE_ALERT_KINDS, 'report_rejected'];

const LIST_CUTOFFS = prepareStatement<{ orgId: string; cutoff: string }>(`
  SELECT org_id AS "orgId", $1::timestamptz - history_retention_days * interval '24 hours' AS cutoff
  FROM orgs WHERE history_retention_days IS NOT NULL`);

// SKIP LOCKED and the row limit keep the purge from ever blocking a writer for long.
const preparePurge = (table: string, condition: string): PreparedStatement<object> =>
  prepareStatement(`
    DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM ${table} AS old WHERE org_id = $1 AND ${condition} LIMIT ${ROWS_PER_STATEMENT} FOR UPDATE SKIP LOCKED
    )) RETURNING 1`);

const PURGES = [
  preparePurge('geofence_events', 'at < $2'),
  preparePurge(
    'alerts',
    `notified_at < $2 AND kind <> ALL ('{${KEPT_ALERT_KINDS.join()}}') AND NOT EXISTS (
      SELECT FROM emergencies WHERE org_id = $1 AND id = old.emergency_id AND closed_at IS NULL)
    AND NOT EXISTS (SELECT FROM changes WHERE record_id = old.id AND NOT removed AND expires_at = 'infinity')`,
  ),
];

/**
 * Deletes the alerts and geofence events that are older than their organization's `historyRetentionDays`.
 * That is never shorter than the cache window, so they have left sync and need no entry in the change log.
 * A standing alert never leaves sync, so it is kept.
 */
export async function purgeHistory({ database, clock }: Engine): Promise<void> {
  const cutoffs = await database.runInSystemScope((connection) =>
    connection.execute(LIST_CUTOFFS, [toTimestamp(clock.getTime())]),
  );
  for (const { orgId, cutoff } of cutoffs) {
    await database.runInOrgScope(orgId, async (connection) => {
      for (const statement of PURGES) {
        let deletedRows;
        do deletedRows = await connection.execute(statement, [orgId, cutoff]);
        while (deletedRows.length === ROWS_PER_STATEMENT);
      }
    });
  }
}
