import type { Translate } from '@safety/core/i18n';
import type { Problem } from '@safety/core/problem';
import type { ReplyClass } from '@safety/core/texts/records';
import { VERBATIM_KIND } from '../channels/message-composer';
import { isChannelSetUp } from '../channels/personal-channel';
import type { SmsPayload } from '../channels/sms';
import type { Transaction } from '../engine/writes/transaction';
import { countTextsInLastHour, REPLIES_PER_HOUR } from './limits';
import { messages } from './messages';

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
  if (!userId || !(await isChannelSetUp(tx, 'sms'))) return;
  if ((await countTextsInLastHour(tx, { userId, replyClass })) >= REPLIES_PER_HOUR[replyClass]) return;

  const { phone, language, phoneLostAt } = await tx.require('user', userId);
  if (phoneLostAt && number === phone) return;
  tx.update('text', { ...inbound, replyClass });
  const payload: SmsPayload = { to: number, text, origin: { writtenAt: tx.timestamp, language } };
  // The result at a borrowed phone says nothing about reaching the member.
  const targetId = number === phone ? userId : tx.orgId;
  // The confirmations of a muster's answers must not overtake its remaining requests.
  const urgency = replyClass === 'result' ? 'normal' : 'high';
  tx.enqueueDelivery({ channel: 'sms', urgency, targetId, kind: VERBATIM_KIND, payload });
}
