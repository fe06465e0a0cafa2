import { toTimestamp } from '@safety/core/time';
import { prepareStatement, type Connection } from '../../database/connection';
import type { Delivery } from './queue';

/** With `$4` as the time and `$5` as the limit: when the oldest message that fills the quota leaves the window. */
const formatAvailableAt = (sentAt: string): string => `coalesce((${sentAt})[$5] + interval '1 minute', $4)`;

const TAKE_QUOTA = prepareStatement<object>(`
  INSERT INTO message_quotas AS quota (org_id, channel, target_id, sent_at, available_at)
  VALUES ($1, $2, $3, ARRAY[$4::timestamptz], ${formatAvailableAt('ARRAY[$4::timestamptz]')})
  ON CONFLICT (target_id, org_id, channel) DO UPDATE
  SET sent_at = (excluded.sent_at || quota.sent_at)[:$5],
    available_at = ${formatAvailableAt('excluded.sent_at || quota.sent_at')}
  WHERE quota.available_at <= greatest($4, quota.sent_at[1])
  RETURNING 1`);

const READ_QUOTA = prepareStatement<{ availableAt: string }>(
  'SELECT available_at AS "availableAt" FROM message_quotas WHERE org_id = $1 AND channel = $2 AND target_id = $3',
);

/** Counts one message to the delivery's target, across processes. If none is left, returns when one will be. */
export async function takeMessageQuota(
  connection: Connection,
  { orgId, channel, targetId }: Delivery,
  messagesPerMinute: number,
  now: number,
): Promise<{ availableAt: string } | undefined> {
  const key = [orgId, channel, targetId];
  const takenRows = await connection.execute(TAKE_QUOTA, [...key, toTimestamp(now), messagesPerMinute]);
  if (takenRows.length > 0) return undefined;
  const [quota] = await connection.execute(READ_QUOTA, key);
  return quota;
}
