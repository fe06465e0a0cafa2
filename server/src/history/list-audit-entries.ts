import type { AuditQuery, PageRequest, ResultPage } from '@safety/core/history/endpoints';
import type { AuditEntry } from '@safety/core/history/reports';
import type { RecordType } from '@safety/core/records';
import { DIRECTORY_ACTOR } from '@safety/core/scim/task-labels';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import type { Condition } from '../database/visibility';
import { createPage, matchAll, matchTimeSpan } from './query-parts';
import { buildReceiptCondition } from './receipt-condition';

/** The action on one of these is its content, such as `help` or `exit`, which an admin may not read. */
const PERSONAL_RECORD_TYPES: RecordType[] = ['safetyTimer', 'response', 'geofenceEvent'];

/** The rows of `receipts` that match `query` and that `viewer` may read. */
function buildAuditFilter(viewer: Viewer, query: AuditQuery): Condition {
  return matchAll([
    buildReceiptCondition(viewer),
    matchTimeSpan('receipts.receivedAt', query),
    query.userId && sql`receipts.user_id = ${query.userId}`,
    query.command && sql`receipts.command = ${query.command}`,
    query.recordId && sql`receipts.record_id = ${query.recordId}`,
    query.outcome === 'accepted' && sql`receipts.outcome = 'accepted'`,
    query.outcome === 'refused' && sql`receipts.outcome <> 'accepted'`,
  ]);
}

/** The cursor names a receipt instead of holding its sort key, because that includes `seq`. */
function matchOlderReceipts(orgId: string, cursor: string): Condition {
  const [userId, idempotencyKey] = cursor.split('.');
  const sortKey = sql`received_at, seq, issued_at, idempotency_key, user_id`;
  return sql`(${sortKey}) < (SELECT ${sortKey} FROM receipts
    WHERE org_id = ${orgId} AND user_id = ${userId} AND idempotency_key = ${idempotencyKey})`;
}

export async function listAuditEntries(
  { db }: Connection,
  viewer: Viewer,
  query: AuditQuery,
  { limit, cursor }: PageRequest,
): Promise<ResultPage<AuditEntry>> {
  const { rows } = await sql<AuditEntry>`
    SELECT user_id || '.' || idempotency_key AS id, user_id,
      CASE WHEN user_id = ${DIRECTORY_ACTOR.userId} THEN ${DIRECTORY_ACTOR.name}
        ELSE (SELECT display_name FROM users WHERE org_id = receipts.org_id AND id = receipts.user_id)
      END AS user_name,
      command, CASE WHEN record_type <> ALL(${PERSONAL_RECORD_TYPES}) THEN action END AS action,
      coalesce(
        (SELECT name FROM audit_part_names AS names
          WHERE (names.org_id, names.record_id, names.part_id) = (receipts.org_id, receipts.record_id, receipts.part_id)),
        (SELECT name FROM deleted_teams
          WHERE record_type = 'team' AND org_id = receipts.org_id AND id = receipts.record_id)
      ) AS part_name,
      record_type, record_id, outcome, issued_at, received_at
    FROM receipts
    WHERE ${matchAll([buildAuditFilter(viewer, query), cursor && matchOlderReceipts(viewer.orgId, cursor)])}
    ORDER BY received_at DESC, seq DESC, issued_at DESC, idempotency_key DESC, user_id DESC
    LIMIT ${limit + 1}`.execute(db);
  return createPage(rows, limit);
}
