import { CASE_ALERT_KINDS } from '@safety/core/cases/alert-kinds';
import { sql } from 'kysely';
import type { Condition } from '../database/visibility';

/**
 * The rows of `receipts` that would show that a case exists: its writes, and reading its alerts.
 * The audit log leaves them out for every kind of case, so that no gap marks a confidential one.
 */
export function matchCaseReceipts(orgId: string): Condition {
  return sql`(receipts.record_type = 'caseSignal' OR (receipts.record_type = 'alert' AND (
    SELECT kind = ANY(${CASE_ALERT_KINDS}) FROM alerts WHERE org_id = ${orgId} AND id = receipts.record_id
  ) IS TRUE))`;
}
