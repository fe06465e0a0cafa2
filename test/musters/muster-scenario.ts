import { selectOpenRequests, selectOwnNotices } from '@safety/client/musters/selectors';
import { buildBoard, listBoardMembers } from '@safety/core/musters/board';
import { mapValues } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { startStandardScenario } from '../support/scenario';

/** Ana and Wes have been asked to muster at the north gate. */
export async function startMusterScenario(requestFields = {}) {
  const context = await startStandardScenario();
  const { scenario, org, team, manager, worker } = context;
  const colleague = await org.addUser('Ana Colleague', 'worker', { teamIds: [team.id] });
  const point = await manager.put(`/assembly-points/${randomUUID()}`, {
    name: 'North gate',
    lat: -1.28,
    lng: 36.82,
  });
  const path = `/requests/${randomUUID()}`;
  const body = {
    teamId: team.id,
    kind: 'muster',
    message: 'Fire alarm',
    assemblyPointIds: [point.id],
    ...requestFields,
  };
  const request = await manager.put(path, body);
  const alerts = await scenario.expectAlerts([worker, 'request'], [colleague, 'request']);

  const getResponsePath = (member) => `${path}/responses/${member.id}`;
  const sendAnswer = (member, answer, headers = {}) =>
    member.put(getResponsePath(member), { answer }, headers);
  const readGroupNames = async () => listGroupNames(await readBoard(manager, request.id));
  return {
    ...context,
    colleague,
    point,
    path,
    body,
    request,
    alerts,
    getResponsePath,
    sendAnswer,
    readGroupNames,
  };
}

/** The board as `manager`'s client would build it from a fresh sync. */
export async function readBoard(manager, requestId) {
  const replica = await manager.sync();
  const members = listBoardMembers(replica.list('roster').filter((roster) => roster.requestId === requestId));
  return buildBoard(
    replica.get('request', requestId),
    members,
    replica.list('response'),
    replica.list('visitor'),
  );
}

export function listGroupNames(board) {
  return mapValues(board.groups, (entries) => entries.map(({ member }) => member.name));
}

async function readRequestRecords(actor) {
  const replica = await actor.sync();
  const records = {
    requests: replica.list('request'),
    responses: replica.list('response'),
    alerts: replica.list('alert'),
  };
  return { user: replica.get('user', actor.id), records };
}

export async function listOpenRequestIds(actor) {
  const { user, records } = await readRequestRecords(actor);
  return selectOpenRequests(user, records).map(({ request }) => request.id);
}

/** The notices on the Safety tab of `actor` after a fresh sync. */
export async function listOwnNotices(actor, now) {
  const { user, records } = await readRequestRecords(actor);
  return selectOwnNotices(user, records, now);
}
