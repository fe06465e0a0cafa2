import type { Viewer } from '@safety/core/viewer';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/**
 * The rows of `receipts` that the admin `viewer` may read: all but what others did about the admin's own
 * emergencies and the alerts for them, which would reveal a duress alarm.
 * Never send `seq` to a client: a gap in it marks a hidden row.
 */
export function buildReceiptCondition({
  orgId,
  userId,
}: Pick<Viewer, 'orgId' | 'userId'>): RawBuilder<SqlBool> {
  return sql`(receipts.org_id = ${orgId} AND (receipts.user_id = ${userId} OR receipts.record_id NOT IN (
    WITH own AS (SELECT id, ref_id FROM emergencies WHERE org_id = ${orgId} AND subject_id = ${userId})
    SELECT id FROM own
    UNION ALL
    SELECT alerts.id FROM own JOIN alerts ON alerts.ref_id = own.ref_id AND alerts.emergency_id = own.id)))`;
}
