import type { Alert } from '@safety/core/alerts/records';
import { formatAlertText, formatAlertTitle } from '@safety/core/alerts/wording';
import type { ChannelSettings } from '@safety/core/channels/records';
import { getTranslator } from '@safety/core/i18n';
import { getResponseId } from '@safety/core/musters/records';
import { MINUTE_MS } from '@safety/core/time';
import { createHmac } from 'node:crypto';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import { getChannelSettings } from './channel-settings';
import { messages } from './messages';
import type { SmsPayload } from './sms';

export const MUSTER_TEXT_DELAY_MS = 2 * MINUTE_MS;
export const REPLY_CODE_LENGTH = 6;

/** Proves that a reply comes from someone who received our text, since a sender's number can be forged. */
export function getReplyCode({ replyCodeKey }: ChannelSettings, requestId: string, userId: string): string {
  const digest = createHmac('sha256', replyCodeKey)
    .update(requestId + userId)
    .digest();
  return String(digest.readUInt32BE() % 10 ** REPLY_CODE_LENGTH).padStart(REPLY_CODE_LENGTH, '0');
}

export async function isAwaitingAnswer(
  { database, store }: Engine,
  orgId: string,
  requestId: string,
  userId: string,
): Promise<boolean> {
  const [[request], responses] = await database.runInOrgScope(orgId, (connection) =>
    Promise.all([
      store.load(connection, orgId, 'request', [requestId]),
      store.load(connection, orgId, 'response', [getResponseId(requestId, userId)]),
    ]),
  );
  return request?.closedAt === null && responses.length === 0;
}

export async function enqueueMusterTexts(tx: Transaction, alerts: Alert[]): Promise<void> {
  const settings = await getChannelSettings(tx);
  if (!settings?.smsGateway) return;
  const musterAlerts = alerts.filter(
    ({ kind, details }) => kind === 'request' && details.requestKind === 'muster',
  );
  await tx.getMany(
    'user',
    musterAlerts.map(({ recipientId }) => recipientId),
  );
  for (const alert of musterAlerts) {
    const user = await tx.get('user', alert.recipientId);
    if (!user?.phone) continue;
    const t = getTranslator(user.language);
    const instructions = settings.inboundSmsSecretHash
      ? t(messages.replyInstructions, { code: getReplyCode(settings, alert.refId, user.id) })
      : t(messages.appInstructions);
    const text = [formatAlertTitle(alert, t), formatAlertText(alert, t), instructions].join('\n');
    const payload: SmsPayload = { to: user.phone, text, requestId: alert.refId };
    tx.enqueueDelivery({
      channel: 'sms',
      urgency: 'high',
      targetId: user.id,
      payload,
      delayMs: MUSTER_TEXT_DELAY_MS,
    });
  }
}
