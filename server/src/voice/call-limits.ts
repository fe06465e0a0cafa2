import { toTimestamp } from '@safety/core/time';
import { CALL_INTERVAL_MS, MAX_CALLS_PER_EMERGENCY } from '@safety/core/channels/voice-settings';
import { countBy } from 'es-toolkit';
import { sql } from 'kysely';
import { prepareStatement, type Connection } from '../database/connection';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';
import type { VoiceCall } from './tables';

export type NewCall = Pick<VoiceCall, 'id' | 'recipientId' | 'emergencyIds' | 'attemptNumber' | 'isDiscreet'>;

const COUNT_DAILY_CALLS = prepareStatement<{ count: number }>('SELECT count_daily_calls($1, $2) AS count');

export async function countDailyCalls(connection: Connection, orgId: string, now: number): Promise<number> {
  const [row] = await connection.execute(COUNT_DAILY_CALLS, [orgId, toTimestamp(now)]);
  return row?.count ?? 0;
}

/** Those of `emergencyIds` that the recipient may still be called about. An earlier attempt at `call` does not count. */
export async function filterCallableIds(
  { db }: Connection,
  call: Pick<VoiceCall, 'id' | 'recipientId'>,
  emergencyIds: string[],
): Promise<string[]> {
  const earlierCalls = await db
    .selectFrom('voiceCalls')
    .select('emergencyIds')
    .where('recipientId', '=', call.recipientId)
    .where('id', '<>', call.id)
    .where('isRejected', '=', false)
    .where(sql<boolean>`emergency_ids && ${emergencyIds}`)
    .execute();
  const callCounts = countBy(
    earlierCalls.flatMap((earlierCall) => earlierCall.emergencyIds),
    (id) => id,
  );
  return emergencyIds.filter((id) => (callCounts[id] ?? 0) < MAX_CALLS_PER_EMERGENCY);
}

/** How long until the recipient may be called about an emergency again. A test call delays nothing. */
export async function readCallDelayMs(
  tx: ReadTransaction,
  call: Pick<VoiceCall, 'id' | 'recipientId'>,
): Promise<number> {
  const latestCall = await tx.readSql(({ db }) =>
    db
      .selectFrom('voiceCalls')
      .select('placedAt')
      .where('recipientId', '=', call.recipientId)
      // An earlier attempt at `call` counts once a callback has shown that the service placed it after all.
      .where(sql<boolean>`(id <> ${call.id} OR has_ended OR announced <> '[]')`)
      .where('isRejected', '=', false)
      .where(sql<boolean>`emergency_ids <> '{}'`)
      .orderBy('placedAt', 'desc')
      .limit(1)
      .executeTakeFirst(),
  );
  return latestCall ? Math.max(0, Date.parse(latestCall.placedAt) + CALL_INTERVAL_MS - tx.now) : 0;
}

/** Stores the call, unless the daily limit is reached. The organization's lock keeps the limit across processes. */
export function reserveCall(tx: Transaction, call: NewCall, dailyCallLimit: number): Promise<boolean> {
  return tx.writeSql(async (connection) => {
    await connection.db.deleteFrom('voiceCalls').where('id', '=', call.id).execute();
    if ((await countDailyCalls(connection, tx.orgId, tx.now)) >= dailyCallLimit) return false;
    await connection.db
      .insertInto('voiceCalls')
      .values({ orgId: tx.orgId, placedAt: tx.timestamp, ...call })
      .execute();
    return true;
  });
}
