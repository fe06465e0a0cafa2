import { createHmac } from 'node:crypto';
import type { User } from '@safety/core/accounts/records';
import type { Alert } from '@safety/core/alerts/records';
import type { ChannelSettings } from '@safety/core/channels/records';
import { getResponseId } from '@safety/core/musters/records';
import type { Viewer } from '@safety/core/viewer';
import { NIL } from 'uuid';
import { composeAlertMessage } from '../alerts/alert-composer';
import { getChannelSettings } from '../channels/channel-settings';
import type { TextCommand } from '../channels/inbound-texts';
import type { MessageComposer } from '../channels/message-composer';
import { messages } from './messages';
import type { Engine } from '../engine/engine';
import { answerRequest } from './answers';

const REPLY_CODE_LENGTH = 6;
const REPLY_PATTERN = new RegExp(`\\bok\\W*(\\d{${REPLY_CODE_LENGTH}})\\b`, 'i');

/** Proves that a reply comes from someone who received our text, since a sender's number can be forged. */
function getReplyCode({ replyCodeKey }: ChannelSettings, requestId: string, userId: string): string {
  const digest = createHmac('sha256', replyCodeKey)
    .update(requestId + userId)
    .digest();
  return String(digest.readUInt32BE() % 10 ** REPLY_CODE_LENGTH).padStart(REPLY_CODE_LENGTH, '0');
}

/** Asks only about the requests that are still open and that the recipient has not answered. */
export const requestComposer: MessageComposer = {
  kinds: ['request'],
  async compose(context, alertIds) {
    const { orgId, recipient, t, loadRecords } = context;
    const alerts = await loadRecords('alert', alertIds);
    const [requests, responses, [settings]] = await Promise.all([
      loadRecords(
        'request',
        alerts.map(({ refId }) => refId),
      ),
      loadRecords(
        'response',
        alerts.map(({ refId }) => getResponseId(refId, recipient.id)),
      ),
      loadRecords('channelSettings', [orgId]),
    ]);
    const awaitsAnswer = ({ refId }: Alert): boolean =>
      requests.some(({ id, closedAt }) => id === refId && !closedAt) &&
      !responses.some(({ requestId }) => requestId === refId);
    const formatInstructions = ({ refId }: Alert): string =>
      settings?.inboundSmsSecretHash
        ? t(messages.replyInstructions, { code: getReplyCode(settings, refId, recipient.id) })
        : t(messages.appInstructions);

    const items = alerts
      .filter(awaitsAnswer)
      .map((alert) => ({ alert, formatExtraLines: () => [formatInstructions(alert)] }));
    // Each request has its own reply code, so none may be left out.
    return composeAlertMessage(context, items, items.length);
  },
};

function answerMuster(engine: Engine, user: User, replyCode: string): Promise<void> {
  return engine.writer.runTask(user.orgId, 'safety', {
    audit: { userId: user.id, command: 'sms.answerMuster', recordType: 'user', recordId: user.id },
    async run(tx) {
      const settings = await getChannelSettings(tx);
      const openRequests = await tx.find('request', (query) => query.where('closedAt', 'is', null));
      const request =
        settings && openRequests.find(({ id }) => getReplyCode(settings, id, user.id) === replyCode);
      if (!request) return;
      const recordId = getResponseId(request.id, user.id);
      // A text never replaces an answer, because that could close a call for help.
      if (await tx.get('response', recordId)) return;

      const viewer: Viewer = { ...user, userId: user.id, sessionId: NIL, managedTeamIds: [] };
      const params = { id: request.id, userId: user.id };
      await answerRequest.run(tx, {
        viewer,
        params,
        body: { answer: 'ok' },
        prepared: undefined,
        recordId,
        issuedAt: tx.timestamp,
      });
    },
  });
}

export function createAnswerTextCommand(engine: Engine): TextCommand {
  return async ({ text }, senders) => {
    const replyCode = REPLY_PATTERN.exec(text)?.[1];
    if (!replyCode) return false;
    for (const sender of senders) await answerMuster(engine, sender, replyCode);
    return true;
  };
}
