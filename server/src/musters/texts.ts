import { getAlertDetails, type Alert } from '@safety/core/alerts/records';
import { listOpenCauses } from '@safety/core/emergencies/causes';
import { getCauseProgress } from '@safety/core/emergencies/sources';
import type { Translate } from '@safety/core/i18n';
import { MUSTER_TEXT_DELAY_MS } from '@safety/core/musters/alert-kinds';
import {
  getResponseId,
  hasOpenHelpCall,
  isOpenRollCall,
  type TeamRequest,
  type TeamResponse,
} from '@safety/core/musters/records';
import { isInForce, isPressing } from '@safety/core/musters/requests';
import { CACHE_WINDOW_MS } from '@safety/core/record-definition';
import { textMessages } from '@safety/core/texts/messages';
import { toTimestamp } from '@safety/core/time';
import { partition, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { composeAlertMessage } from '../alerts/alert-composer';
import { getChannelSettings } from '../channels/channel-settings';
import type { MessageComposer } from '../channels/message-composer';
import { enqueueMessages, isChannelSetUp } from '../channels/personal-channel';
import { getReplyCode, type TextCommand } from '../channels/text-commands';
import { formatOpaqueArray, formatUnquotedArray, prepareStatement } from '../database/connection';
import { findOpenEmergencies } from '../emergencies/open-emergencies';
import { hasVisibleAlarm } from '../emergencies/visible-alarm';
import type { Engine } from '../engine/engine';
import { observeRecords } from '../engine/writes/handlers';
import type { ReadTransaction } from '../engine/writes/transaction';
import { createAnswerWithPinHandler } from './answers';
import { messages } from './messages';

const LIST_SIGNED_IN_IDS = prepareStatement<{ id: string }>(`
  SELECT id FROM unnest(${formatOpaqueArray('$2')}) AS candidate(id)
  WHERE (SELECT true FROM sessions
    WHERE user_id = candidate.id AND org_id IS NOT DISTINCT FROM $1::uuid AND NOT is_lost AND NOT is_restricted LIMIT 1)`);

function isPressingAlert(alert: Alert): boolean {
  const details = getAlertDetails(alert, 'request');
  return (
    details !== undefined && isPressing({ kind: details.requestKind, urgent: details.isUrgent === true })
  );
}

/** Asks only about the requests that are still open and that the recipient has not answered. */
export const requestComposer: MessageComposer = {
  kinds: ['request'],
  async compose(context, alertIds) {
    const { orgId, channel, recipient, t, loadRecords } = context;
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
      channel === 'push' ? [] : loadRecords('channelSettings', [orgId]),
    ]);
    const awaitsAnswer = ({ refId }: Alert): boolean =>
      requests.some((request) => request.id === refId && isInForce(request, context.now)) &&
      !responses.some(({ requestId }) => requestId === refId);

    function formatInstructions(alert: Alert): string[] {
      const isNotice = getAlertDetails(alert, 'request')?.requestKind === 'notice';
      if (!settings?.inboundSmsSecretHash) return isNotice ? [] : [t(messages.appInstructions)];
      const code = getReplyCode(settings, alert.refId, recipient.id);
      // Colleagues can share a phone, so a code comes with its person's name.
      return [
        `${recipient.displayName}: ${t(isNotice ? messages.readInstructions : messages.replyInstructions, { code })}`,
      ];
    }

    // A push sounds like its first alert.
    const items = sortBy(alerts.filter(awaitsAnswer), [(alert) => Number(!isPressingAlert(alert))]).map(
      (alert) => ({
        alert,
        formatExtraLines: () => formatInstructions(alert),
      }),
    );
    // Each request has its own reply code, so none may be left out.
    return composeAlertMessage(context, items, items.length);
  },
};

/** A push token belongs to a session, so only the users without one cost a query. */
async function findSignedInIds(tx: ReadTransaction, userIds: string[]): Promise<Set<string>> {
  const [withToken, withoutToken] = partition(
    await tx.getMany('user', userIds),
    ({ pushId }) => pushId !== null,
  );
  const values = [tx.orgId, formatUnquotedArray(withoutToken.map(({ id }) => id))];
  const withSession =
    withoutToken.length > 0
      ? await tx.readSql((connection) => connection.execute(LIST_SIGNED_IN_IDS, values))
      : [];
  return new Set([...withToken, ...withSession].map(({ id }) => id));
}

/**
 * Someone who is signed in nowhere has no app to answer in, so they are texted every request at once. The others
 * are texted only if they leave a pressing one unanswered. Texts to thousands take minutes, so they go last.
 */
export const textRequests = observeRecords('alert', async (tx, changes) => {
  const alerts = changes.flatMap(({ previous, current }) =>
    current?.kind === 'request' && current.notifiedAt !== previous?.notifiedAt ? [current] : [],
  );
  if (alerts.length === 0 || !(await isChannelSetUp(tx, 'sms'))) return;
  const signedInIds = await findSignedInIds(
    tx,
    alerts.map(({ recipientId }) => recipientId),
  );
  await enqueueMessages(
    tx,
    alerts
      .filter((alert) => !signedInIds.has(alert.recipientId) || isPressingAlert(alert))
      .map(({ id, kind, recipientId }) => {
        const delayMs = signedInIds.has(recipientId) ? MUSTER_TEXT_DELAY_MS : 0;
        return { channel: 'sms', urgency: 'normal', id, kind, recipientId, delayMs };
      }),
  );
});

/** The recent requests that asked the user and the notices in force that they have, newest first. */
function listOwnRequests(tx: ReadTransaction, userId: string): Promise<TeamRequest[]> {
  return tx.find('request', (query) =>
    query
      .where(
        sql<boolean>`(created_at > ${toTimestamp(tx.now - CACHE_WINDOW_MS)} OR kind = 'notice' AND closed_at IS NULL)
        AND (SELECT true FROM roster_memberships WHERE request_id = requests.id AND user_id = ${userId} LIMIT 1)`,
      )
      .orderBy('createdAt', 'desc'),
  );
}

/** The newest open check-in or muster that asked the user. */
export async function findOpenRollCall(
  tx: ReadTransaction,
  userId: string,
): Promise<TeamRequest | undefined> {
  return (await listOwnRequests(tx, userId)).find(isOpenRollCall);
}

async function findUnansweredRequest(
  tx: ReadTransaction,
  requests: TeamRequest[],
  userId: string,
): Promise<TeamRequest | undefined> {
  const openRequests = requests.filter(isOpenRollCall);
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
  if (answer === 'read') return t(messages.markedRead);
  if (answer === 'ok' && (await hasVisibleAlarm(tx, userId)))
    return `${t(textMessages.answerReceived)} ${t(textMessages.alarmStaysOpen)}`;
  if (answer === 'ok') return t(late ? messages.receivedLate : messages.countedSafe);
  return t(progress?.alertedUserIds.length === 0 ? messages.nobodyAlerted : messages.helpRequested);
}

export function createAnswerTextCommand(engine: Engine): TextCommand {
  const answerHandler = createAnswerWithPinHandler(engine);
  return async (tx, { command: { verb, code, pin }, sender, t }) => {
    const settings = await getChannelSettings(tx);
    if ((verb !== 'ok' && verb !== 'help') || !settings) return null;
    const { userId } = sender;
    const requests = await listOwnRequests(tx, userId);
    const getCode = ({ id }: TeamRequest): string => getReplyCode(settings, id, userId);
    // HELP with a notice's code is not applied, and so goes to a person like any other call for help.
    const request = requests.find(
      (candidate) => getCode(candidate) === code && (verb === 'ok' || candidate.kind !== 'notice'),
    );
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

    const answer = request.kind === 'notice' ? 'read' : verb;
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
  if (response.answer !== 'help') return response;
  const [progress = null] = (await findOpenEmergencies(tx, [response.userId])).flatMap((emergency) =>
    listOpenCauses(emergency)
      .filter(({ kind, refId }) => kind === 'help' && refId === response.requestId)
      .map((cause) => getCauseProgress(emergency, cause)),
  );
  return { ...response, progress };
}
