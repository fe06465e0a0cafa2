import { listOpenCauses } from '@safety/core/emergencies/causes';
import { getCauseProgress } from '@safety/core/emergencies/sources';
import type { Translate } from '@safety/core/i18n';
import {
  getResponseId,
  hasOpenHelpCall,
  isOpenRollCall,
  type TeamRequest,
  type TeamResponse,
} from '@safety/core/musters/records';
import { CACHE_WINDOW_MS } from '@safety/core/record-definition';
import { textMessages } from '@safety/core/texts/messages';
import { toTimestamp } from '@safety/core/time';
import { sql } from 'kysely';
import { getChannelSettings } from '../channels/channel-settings';
import { getReplyCode, type TextCommand } from '../channels/text-commands';
import { findOpenEmergencies } from '../emergencies/open-emergencies';
import { hasVisibleAlarm } from '../emergencies/visible-alarm';
import type { Engine } from '../engine/engine';
import type { ReadTransaction } from '../engine/writes/transaction';
import { createAnswerWithPinHandler } from './answers';
import { messages } from './messages';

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
