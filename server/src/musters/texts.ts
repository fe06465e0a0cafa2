import type { Alert } from '@safety/core/alerts/records';
import { listOpenCauses } from '@safety/core/emergencies/causes';
import { getCauseProgress } from '@safety/core/emergencies/sources';
import type { Translate } from '@safety/core/i18n';
import {
  getResponseId,
  hasOpenHelpCall,
  type TeamRequest,
  type TeamResponse,
} from '@safety/core/musters/records';
import { CACHE_WINDOW_MS } from '@safety/core/record-definition';
import { textMessages } from '@safety/core/texts/messages';
import { toTimestamp } from '@safety/core/time';
import { sql } from 'kysely';
import { composeAlertMessage } from '../alerts/alert-composer';
import { getChannelSettings } from '../channels/channel-settings';
import type { MessageComposer } from '../channels/message-composer';
import { enqueueMessages, isChannelSetUp } from '../channels/personal-channel';
import { getReplyCode, type TextCommand } from '../channels/text-commands';
import { findOpenEmergencies } from '../emergencies/positions';
import { hasVisibleAlarm } from '../emergencies/visible-alarm';
import type { Engine } from '../engine/engine';
import { observeRecords } from '../engine/writes/handlers';
import type { ReadTransaction } from '../engine/writes/transaction';
import { createAnswerWithPinHandler } from './answers';
import { messages } from './messages';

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
    // Colleagues can share a phone, so a code comes with its person's name.
    const formatInstructions = ({ refId }: Alert): string =>
      settings?.inboundSmsSecretHash
        ? `${recipient.displayName}: ${t(messages.replyInstructions, { code: getReplyCode(settings, refId, recipient.id) })}`
        : t(messages.appInstructions);

    const items = alerts
      .filter(awaitsAnswer)
      .map((alert) => ({ alert, formatExtraLines: () => [formatInstructions(alert)] }));
    // Each request has its own reply code, so none may be left out.
    return composeAlertMessage(context, items, items.length);
  },
};

/** Someone who is signed in nowhere has no app to answer in, so they are texted every request at once. */
export const textRequestsAtOnce = observeRecords('alert', async (tx, changes) => {
  const alerts = changes.flatMap(({ previous, current }) =>
    current?.kind === 'request' && current.notifiedAt !== previous?.notifiedAt ? [current] : [],
  );
  if (alerts.length === 0 || !(await isChannelSetUp(tx, 'sms'))) return;
  const sessions = await tx.readSql(({ db }) =>
    db
      .selectFrom('sessions')
      .select('userId')
      .where('orgId', '=', tx.orgId)
      .where(sql<boolean>`user_id = ANY(${alerts.map(({ recipientId }) => recipientId)})`)
      .execute(),
  );
  const signedInIds = new Set(sessions.map(({ userId }) => userId));
  await enqueueMessages(
    tx,
    alerts
      .filter(({ recipientId }) => !signedInIds.has(recipientId))
      .map(({ id, kind, recipientId }) => ({ channel: 'sms', urgency: 'normal', id, kind, recipientId })),
  );
});

/** The recent requests that asked the user, newest first. */
export function listOwnRequests(tx: ReadTransaction, userId: string): Promise<TeamRequest[]> {
  return tx.find('request', (query) =>
    query
      .where(sql<boolean>`id IN (SELECT request_id FROM roster_memberships WHERE user_id = ${userId})`)
      .where('createdAt', '>', toTimestamp(tx.now - CACHE_WINDOW_MS))
      .orderBy('createdAt', 'desc'),
  );
}

async function findUnansweredRequest(
  tx: ReadTransaction,
  requests: TeamRequest[],
  userId: string,
): Promise<TeamRequest | undefined> {
  const openRequests = requests.filter(({ closedAt }) => !closedAt);
  const responses = await tx.getMany(
    'response',
    openRequests.map(({ id }) => getResponseId(id, userId)),
  );
  return openRequests.find(({ id }) => !responses.some(({ requestId }) => requestId === id));
}

export async function formatAnswerReply(
  tx: ReadTransaction,
  { userId, answer, late, progress }: TeamResponse,
  t: Translate,
): Promise<string> {
  if (answer === 'ok' && (await hasVisibleAlarm(tx, userId)))
    return `${t(textMessages.answerReceived)} ${t(textMessages.alarmStaysOpen)}`;
  if (answer === 'ok') return t(late ? messages.receivedLate : messages.countedSafe);
  return t(progress?.alertedUserIds.length === 0 ? messages.nobodyAlerted : messages.helpRequested);
}

export function createAnswerTextCommand(engine: Engine): TextCommand {
  const answerHandler = createAnswerWithPinHandler(engine);
  return async (tx, { command: { verb: answer, code, pin }, sender, t }) => {
    const settings = await getChannelSettings(tx);
    if ((answer !== 'ok' && answer !== 'help') || !settings) return null;
    const { userId } = sender;
    const requests = await listOwnRequests(tx, userId);
    const getCode = ({ id }: TeamRequest): string => getReplyCode(settings, id, userId);
    const request = requests.find((candidate) => getCode(candidate) === code);
    if (!request) {
      const unanswered = await findUnansweredRequest(tx, requests, userId);
      if (!unanswered) return code ? { reply: t(messages.unknownCode), isApplied: false } : null;
      // The reply goes to the member's own number, so a forger does not learn the code.
      const instructions = t(messages.replyInstructions, { code: getCode(unanswered) });
      return {
        reply: `${t(messages.codeNeeded, { name: unanswered.createdByName })} ${instructions}`,
        isApplied: false,
      };
    }

    const recordId = getResponseId(request.id, userId);
    const current = await tx.get('response', recordId);
    if (answer === 'ok' && current && hasOpenHelpCall(current))
      return { reply: t(messages.helpCallStaysOpen), isApplied: false };
    const params = { id: request.id, userId };
    await answerHandler.run(tx, {
      viewer: sender,
      params,
      body: { answer },
      prepared: { pin },
      recordId,
      issuedAt: tx.timestamp,
    });
    return { reply: await formatAnswerReply(tx, await readAnswer(tx, recordId), t), isApplied: true };
  };
}

/** The observers that copy a new call for help's progress to its answer run only after the text is handled. */
async function readAnswer(tx: ReadTransaction, responseId: string): Promise<TeamResponse> {
  const response = await tx.require('response', responseId);
  if (response.answer === 'ok') return response;
  const [progress = null] = (await findOpenEmergencies(tx, [response.userId])).flatMap((emergency) =>
    listOpenCauses(emergency)
      .filter(({ kind, refId }) => kind === 'help' && refId === response.requestId)
      .map((cause) => getCauseProgress(emergency, cause)),
  );
  return { ...response, progress };
}
