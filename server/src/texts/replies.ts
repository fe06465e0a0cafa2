import { createFormatter } from '@safety/core/formatting';
import { getTranslator, type Language, type Translate } from '@safety/core/i18n';
import type { Problem } from '@safety/core/problem';
import { isDialable } from '@safety/core/texts/conversations';
import type { ReplyClass } from '@safety/core/texts/records';
import { MINUTE_MS } from '@safety/core/time';
import { isChannelSetUp } from '../channels/personal-channel';
import type { DirectTextComposer, SmsPayload } from '../channels/sms';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import { isLostNumber } from '../lost-phones/lost-numbers';
import { countTextsInLastHour, REPLIES_PER_HOUR } from './limits';
import { messages } from './messages';

const REPLY_KIND = 'text_reply';

interface QueuedReply extends SmsPayload {
  replyClass: ReplyClass;
  writtenAt: string;
  language: Language;
}

export interface Reply {
  text: string;
  replyClass: ReplyClass;
}

export function formatRefusal({ userMessage, message }: Problem, t: Translate): string {
  return t(messages.refused, { reason: userMessage ? t(userMessage) : message });
}

/** Answers the stored text `textId`, unless its sender has had their share of such replies. */
export async function sendReply(tx: Transaction, textId: string, { text, replyClass }: Reply): Promise<void> {
  const inbound = await tx.require('text', textId);
  const { userId, number } = inbound;
  if (!userId || !isDialable(number) || !(await isChannelSetUp(tx, 'sms'))) return;
  if ((await countTextsInLastHour(tx, { userId, replyClass })) >= REPLIES_PER_HOUR[replyClass]) return;

  const { phone, language, isNumberLost } = await tx.require('user', userId);
  if (isNumberLost && number === phone) return;
  tx.update('text', { ...inbound, replyClass });
  const payload: QueuedReply = { to: number, text, replyClass, writtenAt: tx.timestamp, language };
  // The result at a borrowed phone says nothing about reaching the member.
  const targetId = number === phone ? userId : tx.orgId;
  // The confirmations of a muster's answers must not overtake its remaining requests.
  const urgency = replyClass === 'result' ? 'normal' : 'high';
  tx.enqueueDelivery({ channel: 'sms', urgency, targetId, kind: REPLY_KIND, payload });
}

async function hasLaterResult(
  { database }: Engine,
  orgId: string,
  { to, writtenAt }: QueuedReply,
): Promise<boolean> {
  const laterText = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('texts')
      .select('id')
      .where('orgId', '=', orgId)
      .where('number', '=', to)
      .where('at', '>', writtenAt)
      .where('replyClass', 'in', ['result', 'vital'])
      .executeTakeFirst(),
  );
  return laterText !== undefined;
}

/** A reply is worded once. After a gateway outage it needs its age to be true, and a later command may have outdated it. */
export function createReplyComposer(engine: Engine): DirectTextComposer<QueuedReply> {
  return {
    kind: REPLY_KIND,
    async compose(orgId, reply) {
      const { to, text, replyClass, writtenAt, language } = reply;
      // The phone can be marked as lost while the reply waits for its gateway.
      if (await engine.database.runInOrgScope(orgId, (connection) => isLostNumber(connection, orgId, to)))
        return null;
      const now = engine.clock.getTime();
      if (now - Date.parse(writtenAt) < MINUTE_MS) return { payload: { to, text } };
      if (replyClass !== 'vital' && (await hasLaterResult(engine, orgId, reply))) return null;
      const age = createFormatter(language).formatAge(writtenAt, now);
      return { payload: { to, text: getTranslator(language)(messages.delayed, { age, text }) } };
    },
  };
}
