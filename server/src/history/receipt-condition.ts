import { lostPhoneCommands } from '@safety/core/lost-phones/commands';
import type { Viewer } from '@safety/core/viewer';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { matchCaseReceipts } from '../cases/receipts';
import { matchOthersEmergencies } from '../emergencies/conditions';
import { matchReporterReceipts } from '../incidents/reporter-receipts';

/**
 * The rows of `receipts` that the admin `viewer` may read, never one about a case.
 * Of other people's receipts it leaves out:
 * - those on the admin's own emergencies, their alerts and their lost phone, which would reveal a duress alarm;
 * - those that could name the author of a report sent with `hideReporter`.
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
      WHERE org_id = ${orgId} AND NOT ${matchOthersEmergencies(userId)})
    SELECT id FROM own
    UNION ALL
    SELECT alerts.id FROM own JOIN alerts ON alerts.ref_id = own.ref_id AND alerts.emergency_id = own.id)`;
  const marksOwnPhone = sql`(receipts.record_id = ${userId} AND receipts.command = ${lostPhoneCommands.markLost.name})`;
  return sql`(receipts.org_id = ${orgId} AND NOT ${matchCaseReceipts(orgId)}
    AND (receipts.user_id = ${userId}
      OR NOT (${concernsOwnEmergency} OR ${marksOwnPhone} OR ${matchReporterReceipts(orgId)})))`;
}
