import type { AttemptResult } from '@safety/core/channels/endpoints';
import { addToTimestamp, DAY_MS } from '@safety/core/time';
import { prepareStatement, type Connection } from '../../database/connection';
import type { Delivery } from './queue';

/** A target's lost messages are counted and shown until it has gone this long without one. */
export const LOSS_REPORT_DURATION_MS = DAY_MS;

const SAVE_RESULT = prepareStatement(`
  INSERT INTO delivery_results (org_id, channel, target_id, at, error) VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT (org_id, channel, target_id) DO UPDATE SET at = excluded.at, error = excluded.error`);

const COUNT_LOSS = prepareStatement(`
  UPDATE delivery_results
  SET last_lost_at = $4, lost_count = CASE WHEN last_lost_at > $5 THEN lost_count + 1 ELSE 1 END
  WHERE org_id = $1 AND channel = $2 AND target_id = $3`);

type Target = Pick<Delivery, 'orgId' | 'channel' | 'targetId'>;

/** `isLost` means that the attempt failed and no other will follow. */
export async function saveAttemptResult(
  connection: Connection,
  target: Target,
  { at, error }: AttemptResult,
  isLost = false,
): Promise<void> {
  await connection.execute(SAVE_RESULT, [target.orgId, target.channel, target.targetId, at, error]);
  if (isLost) await recordLoss(connection, target, at);
}

export async function recordLoss(
  connection: Connection,
  { orgId, channel, targetId }: Target,
  at: string,
): Promise<void> {
  const reportStart = addToTimestamp(at, -LOSS_REPORT_DURATION_MS);
  await connection.execute(COUNT_LOSS, [orgId, channel, targetId, at, reportStart]);
}
