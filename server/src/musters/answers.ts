import { getEmergencyProgress } from '@safety/core/emergencies/records';
import { addAnswer, wouldHideHelpCall } from '@safety/core/musters/answers';
import { musterCommands } from '@safety/core/musters/commands';
import {
  getResponseId,
  hasOpenHelpCall,
  type TeamRequest,
  type TeamResponse,
} from '@safety/core/musters/records';
import { Problem } from '@safety/core/problem';
import { managesAnyTeam } from '@safety/core/viewer';
import { closeEmergency, openEmergency } from '../emergencies/lifecycle';
import { preloadRouting } from '../emergencies/routing';
import { toPerson } from '../emergencies/timeline';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';
import { getRosterTeamIds, loadMemberships } from './rosters';
import { assertAssemblyPointIsListed } from './update-request';

/** Beyond this, a response accepts only the answers that open or close an emergency. */
export const MAX_HISTORY_LENGTH = 50;

async function openHelpCall(tx: Transaction, request: TeamRequest, response: TeamResponse): Promise<void> {
  const emergency = await openEmergency(tx, {
    kind: 'help',
    refId: request.id,
    subjectId: response.userId,
    openedAt: response.at,
    requesterId: request.createdBy,
    task: request.message,
    drill: request.drill,
  });
  tx.save('response', { ...response, progress: getEmergencyProgress(emergency), helpState: emergency.state });
}

export const answerRequest = handleCommand(musterCommands.answerRequest, {
  preload(tx, inputs) {
    const keys = inputs.map(({ params }) => ({ requestId: params.id, userId: params.userId }));
    const requestIds = keys.map(({ requestId }) => requestId);
    const markedIds = inputs.flatMap(({ viewer, params }) =>
      params.userId === viewer.userId ? [] : [params.userId],
    );
    const callerIds = inputs.flatMap(({ params, body }) => (body.answer === 'help' ? [params.userId] : []));
    return Promise.all([
      loadMemberships(tx, keys),
      tx.getMany('request', requestIds),
      tx.getMany('user', markedIds),
      callerIds.length > 0 && preloadRouting(tx, callerIds),
    ]);
  },

  async run(tx, { viewer, params: { id: requestId, userId }, body: input, issuedAt }) {
    const request = await tx.require('request', requestId);
    const rosterTeamIds = await getRosterTeamIds(tx, { requestId, userId });
    const isOwn = userId === viewer.userId;
    if (isOwn && rosterTeamIds.length === 0)
      throw new Problem('forbidden', 'This request was not sent to you.');
    if (!isOwn && !managesAnyTeam(viewer, rosterTeamIds))
      throw new Problem(
        'forbidden',
        'You can answer only for people on the roster of a team that you manage.',
      );
    // A call for help is never refused over its assembly point; an unlisted one is dropped.
    if (input.answer === 'ok') assertAssemblyPointIsListed(request, input.assemblyPointId);

    const subject = isOwn ? { ...viewer, id: userId } : await tx.require('user', userId);
    const author = toPerson(viewer);
    const current = await tx.get('response', getResponseId(requestId, userId));
    const submission = { request, subject, rosterTeamIds, author, input, issuedAt };
    const { answer, isEffective, response } = addAnswer(current, submission);
    if (wouldHideHelpCall(answer, response))
      throw new Problem(
        'conflict',
        `${subject.displayName} has asked for help. Give a reason to mark them safe.`,
      );

    const opensHelpCall = isEffective && answer.answer === 'help' && !hasOpenHelpCall(response);
    const closesHelpCall = response.answer === 'ok' && hasOpenHelpCall(response);
    if (response.history.length > MAX_HISTORY_LENGTH && !opensHelpCall && !closesHelpCall)
      throw new Problem('conflict', `A request takes ${MAX_HISTORY_LENGTH} answers from one person at most.`);

    tx.save('response', response);
    if (opensHelpCall) await openHelpCall(tx, request, response);
    if (closesHelpCall && response.progress) {
      const emergency = await tx.require('emergency', response.progress.emergencyId);
      closeEmergency(tx, emergency, { by: author, at: issuedAt, outcome: request.drill ? 'drill' : 'safe' });
    }
  },
});

export const followEmergency = observeRecords('emergency', async (tx, changes) => {
  const emergencies = changes.flatMap(({ current }) => (current?.kind === 'help' ? [current] : []));
  const responseIds = emergencies.map(({ refId, subjectId }) => getResponseId(refId, subjectId));
  await tx.getMany('response', responseIds);
  for (const emergency of emergencies) {
    const response = await tx.get('response', getResponseId(emergency.refId, emergency.subjectId));
    if (response?.progress?.emergencyId !== emergency.id) continue;
    tx.save('response', {
      ...response,
      progress: getEmergencyProgress(emergency),
      helpState: emergency.state,
    });
  }
});
