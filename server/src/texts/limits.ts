import type { ReplyClass, TextMessage } from '@safety/core/texts/records';
import { HOUR_MS, toTimestamp } from '@safety/core/time';
import type { ReadTransaction } from '../engine/writes/transaction';

/** A longer sender or text is cut short instead of refused, since the text may call for help. */
export const MAX_SENDER_LENGTH = 64;
export const MAX_INBOUND_TEXT_LENGTH = 4000;

/** Per sender. These bound the bill; a text beyond them still has its effect. */
export const REPLIES_PER_HOUR: Record<ReplyClass, number> = { notice: 5, result: 30, vital: 10 };
/** Per sender and emergency. Later texts show on the emergency, and sound for nobody. */
export const FORWARDS_PER_HOUR = 10;
/** From staff to one number. */
export const OUTGOING_TEXTS_PER_HOUR = 30;
/** Later texts join the thread's alert without sounding it again. */
export const SOUNDINGS_PER_THREAD = 5;
/** While this many calls for help from unknown numbers are alerting, a further one waits at the top of the inbox. */
export const MAX_ALERTING_UNKNOWN_THREADS = 5;

export async function countTextsInLastHour(
  tx: ReadTransaction,
  filter: Partial<Pick<TextMessage, 'userId' | 'number' | 'kind' | 'replyClass' | 'emergencyId'>>,
): Promise<number> {
  const { count } = await tx.readSql(({ db }) =>
    db
      .selectFrom('texts')
      .select((builder) => builder.fn.countAll<number>().as('count'))
      .where('orgId', '=', tx.orgId)
      .where('at', '>', toTimestamp(tx.now - HOUR_MS))
      .where((where) => where.and(filter))
      .executeTakeFirstOrThrow(),
  );
  return count;
}
