import { randomUUID } from 'node:crypto';
import { selectTeamMembers } from '@safety/client/people/selectors';
import { musterCommands } from '@safety/core/musters/commands';
import { canUndoMark } from '@safety/core/musters/marks';
import { getResponseId, isOpenRollCall } from '@safety/core/musters/records';
import { placeCommands } from '@safety/core/places/commands';
import { sortBy } from 'es-toolkit';
import { buildGeofence } from '../places/fixtures';

import { queueWrite } from './queue-write';

const isManager = (person, { manager }) => person === manager;
const listPoints = ({ phone }) => sortBy(phone.view.list('assemblyPoint'), ['name']);
const findOpenRequest = ({ phone }) =>
  sortBy(phone.view.list('request'), ['createdAt']).findLast(isOpenRollCall);

/** The other people on the board of the newest open request, each with their response. */
function listBoardEntries(person) {
  const { view } = person.phone;
  const request = findOpenRequest(person);
  const members = view.list('roster').find(({ requestId }) => requestId === request?.id)?.members ?? [];
  return sortBy(members, ['name'])
    .filter(({ userId }) => userId !== person.id)
    .map(({ userId }) => ({
      request,
      userId,
      response: view.get('response', getResponseId(request.id, userId)),
    }));
}

const findUnanswered = (person) => listBoardEntries(person).find(({ response }) => !response);
const findMarked = (person) =>
  listBoardEntries(person).find(({ request, response }) => response && canUndoMark(request, response));

export const MUSTER_ACTIONS = {
  replaceAssemblyPoint: {
    weight: 1,
    isPossible: (person, { admin }) => person === admin,
    async run({ person, world }) {
      for (const { id } of listPoints(person)) await person.delete(`/assembly-points/${id}`);
      const name = `Gate ${world.scenario.clock.getTime()}`;
      await person.put(`/assembly-points/${randomUUID()}`, { name, lat: 1, lng: 2 });
    },
  },
  startMuster: {
    weight: 1,
    isPossible: isManager,
    run(step) {
      const assemblyPointIds = listPoints(step.person).map(({ id }) => id);
      const body = { teamId: step.world.team.id, kind: 'muster', message: 'Fire', assemblyPointIds };
      return queueWrite(step, musterCommands.sendRequest, { id: randomUUID() }, body);
    },
  },
  markSafe: {
    weight: 2,
    isPossible: findUnanswered,
    run(step) {
      const { request, userId } = findUnanswered(step.person);
      // It is refused if it meets a call for help that the manager had not seen.
      const intent = { subjectId: userId, allowedRefusal: 'conflict' };
      return queueWrite(
        step,
        musterCommands.answerRequest,
        { id: request.id, userId },
        { answer: 'ok' },
        intent,
      );
    },
  },
  undoMark: {
    weight: 1,
    isPossible: (person, world) => isManager(person, world) && findMarked(person),
    run(step) {
      const { request, userId } = findMarked(step.person);
      return queueWrite(step, musterCommands.undoMark, { id: request.id, userId });
    },
  },
  closeRequest: {
    weight: 1,
    isPossible: (person, world) => isManager(person, world) && findOpenRequest(person),
    run: (step) =>
      queueWrite(
        step,
        musterCommands.updateRequest,
        { id: findOpenRequest(step.person).id },
        { action: 'close' },
      ),
  },
  drawGeofence: {
    weight: 1,
    isPossible: isManager,
    run(step) {
      const members = selectTeamMembers(step.person.phone.view.list('user'), step.world.team.id);
      return queueWrite(step, placeCommands.saveGeofence, { id: randomUUID() }, buildGeofence(members));
    },
  },
};

export function* checkRequestTimes({ world, after }) {
  for (const { person, command, params, body, issuedAt } of after.writes) {
    if (command !== musterCommands.updateRequest || body.action !== 'close') continue;
    const { closedAt, expiresAt } = person.phone.view.get('request', params.id);
    if (closedAt !== issuedAt && closedAt !== expiresAt) yield 'a closing is not dated at its press';
  }
  for (const { name, phone } of world.people) {
    const hasOpenRequest = phone.view.list('request').some(({ closedAt }) => !closedAt);
    if (phone.isOnline && phone.notifications.has('request') && !hasOpenRequest)
      yield `${name}'s phone asks for an answer with no request open`;
  }
}
