import type { AttemptResult } from '@safety/core/channels/endpoints';
import { addToTimestamp, DAY_MS } from '@safety/core/time';
import { keyBy } from 'es-toolkit';
import { prepareStatement, type Connection } from '../../database/connection';
import type { Delivery } from './queue';

/** A target's lost messages are counted and shown until it has gone this long without one. */
export const LOSS_REPORT_DURATION_MS = DAY_MS;

// Rows are locked in target_id order, which rules out deadlocks between processes.
const SAVE_RESULTS = prepareStatement(`
  INSERT INTO delivery_results (org_id, channel, target_id, at, error)
  SELECT $1, $2, * FROM json_to_recordset($3) AS input("targetId" uuid, at timestamptz, error text) ORDER BY 3
  ON CONFLICT (org_id, channel, target_id) DO UPDATE SET at = excluded.at, error = excluded.error`);

const COUNT_LOSS = prepareStatement(`
  UPDATE delivery_results
  SET last_lost_at = $4, lost_count = CASE WHEN last_lost_at > $5 THEN lost_count + 1 ELSE 1 END
  WHERE org_id = $1 AND channel = $2 AND target_id = $3`);

type Target = Pick<Delivery, 'orgId' | 'channel' | 'targetId'>;

/** `results` are oldest first, so a target keeps its latest. */
export async function saveAttemptResults(
  connection: Connection,
  { orgId, channel }: Omit<Target, 'targetId'>,
  results: (AttemptResult & Pick<Target, 'targetId'>)[],
): Promise<void> {
  const latestResults = Object.values(keyBy(results, ({ targetId }) => targetId));
  if (latestResults.length > 0)
    await connection.execute(SAVE_RESULTS, [orgId, channel, JSON.stringify(latestResults)]);
}

/** `isLost` means that the attempt failed and no other will follow. */
export async function saveAttemptResult(
  connection: Connection,
  target: Target,
  result: AttemptResult,
  isLost: boolean,
): Promise<void> {
  await saveAttemptResults(connection, target, [{ targetId: target.targetId, ...result }]);
  if (isLost) await recordLoss(connection, target, result.at);
}

export async function recordLoss(
  connection: Connection,
  { orgId, channel, targetId }: Target,
  at: string,
): Promise<void> {
  const reportStart = addToTimestamp(at, -LOSS_REPORT_DURATION_MS);
  await connection.execute(COUNT_LOSS, [orgId, channel, targetId, at, reportStart]);
}
