import { addAnswer, wouldHideHelpCall, type AnswerInput } from '@safety/core/musters/answers';
import { musterCommands } from '@safety/core/musters/commands';
import { getResponseId, hasOpenHelpCall, type TeamRequest } from '@safety/core/musters/records';
import { musterRefusals } from '@safety/core/musters/refusals';
import { managesRoster } from '@safety/core/musters/requests';
import { createFieldProblem, Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { saveFrozenCopy } from '../emergencies/coerced-actions';
import { isFrozen } from '../emergencies/duress';
import { readPinEntry, requirePin, type PinEntry } from '../emergencies/pins/verification';
import { toPerson } from '../emergencies/timeline';
import type { Engine } from '../engine/engine';
import {
  handleCommand,
  type CommandCall,
  type CommandHandler,
  type CommandInput,
} from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { assertAssemblyPointIsListed } from './assembly-points';
import { endHelpCall, openHelpCall } from './help-calls';
import { requireRequest } from './load-request';
import { getMembership, loadMemberships } from './rosters';

/** Beyond this, a response accepts only the answers that open or end a call for help. */
export const MAX_HISTORY_LENGTH = 50;

interface AnswerParams {
  id: string;
  userId: string;
}

function preloadAnswers(
  tx: Transaction,
  inputs: CommandInput<AnswerParams, AnswerInput>[],
): Promise<unknown> {
  const keys = inputs.map(({ params }) => ({ requestId: params.id, userId: params.userId }));
  const requestIds = keys.map(({ requestId }) => requestId);
  const markedIds = inputs.flatMap(({ viewer, params }) =>
    params.userId === viewer.userId ? [] : [params.userId],
  );

  return Promise.all([
    loadMemberships(tx, keys),
    tx.getMany('request', requestIds),
    tx.getMany('user', markedIds),
  ]);
}

function assertCanAnswer(
  viewer: Viewer,
  request: TeamRequest,
  userId: string,
  rosterTeamIds: string[],
): void {
  if (userId === viewer.userId) {
    if (rosterTeamIds.length === 0) throw new Problem('forbidden', musterRefusals.notAsked);
  } else if (!managesRoster(viewer, request, rosterTeamIds)) {
    throw new Problem('forbidden', musterRefusals.notOnRoster);
  }
}

function assertAnswerFitsKind({ kind }: TeamRequest, { answer }: AnswerInput, isOwn: boolean): void {
  const fitsKind = kind === 'notice' ? answer === 'read' && isOwn : answer !== 'read';
  if (!fitsKind) throw createFieldProblem('answer', musterRefusals.wrongAnswer);
}

async function recordAnswer(
  tx: Transaction,
  {
    viewer,
    params,
    body: input,
    prepared: pinEntry = {},
    recordId,
    issuedAt,
  }: CommandCall<AnswerParams, AnswerInput, PinEntry | undefined>,
): Promise<void> {
  const { userId } = params;
  const request = await requireRequest(tx, params.id);
  const requestId = request.id;
  const responseId = requestId === params.id ? recordId : getResponseId(requestId, userId);
  const pinOccasion = { at: issuedAt, refId: requestId };
  // First, so that the duress PIN raises its alarm whatever else is wrong with the answer.
  if (pinEntry.pin !== undefined) await requirePin(tx, viewer, pinEntry, pinOccasion);
  const { rosterTeamIds, locatedAt } = await getMembership(tx, { requestId, userId });
  const isOwn = userId === viewer.userId;
  assertCanAnswer(viewer, request, userId, rosterTeamIds);
  assertAnswerFitsKind(request, input, isOwn);
  // A call for help is never refused over its assembly point; an unlisted one is dropped.
  if (input.answer === 'ok') assertAssemblyPointIsListed(request, input.assemblyPointId);

  const subject = isOwn ? { id: userId, ...viewer } : await tx.require('user', userId);
  const author = toPerson(viewer);
  const current = await tx.get('response', responseId);
  if (current?.answer === 'read') return;
  const submission = { responseId, request, subject, rosterTeamIds, locatedAt, author, input, issuedAt };
  const { answer, opensHelpCall, response } = addAnswer(current, submission);
  if (wouldHideHelpCall(answer, response)) throw new Problem('conflict', musterRefusals.reasonRequired);

  const endsHelpCall = response.answer === 'ok' && hasOpenHelpCall(response);
  if (response.history.length > MAX_HISTORY_LENGTH && !opensHelpCall && !endsHelpCall)
    throw new Problem('conflict', musterRefusals.tooManyAnswers);
  if (endsHelpCall && pinEntry.pin === undefined) await requirePin(tx, viewer, pinEntry, pinOccasion);

  if (endsHelpCall && !isOwn && (await isFrozen(tx, viewer.userId)))
    await saveFrozenCopy(tx, viewer.userId, 'response', response);
  else tx.upsert('response', response);
  if (opensHelpCall) await openHelpCall(tx, request, userId, response.at);
  if (endsHelpCall) await endHelpCall(tx, request, response, { by: author, at: issuedAt });
}

export const answerRequest = handleCommand(musterCommands.answerRequest, {
  preload: preloadAnswers,
  run: recordAnswer,
});

export function createAnswerWithPinHandler(engine: Engine): CommandHandler {
  return handleCommand(musterCommands.answerWithPin, {
    prepare: (input) => readPinEntry(engine, input),
    run: recordAnswer,
  });
}
