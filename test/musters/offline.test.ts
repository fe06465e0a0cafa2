import { isUnreadAlert } from '@safety/client/alerts/selectors';
import { predictRosterMembers } from '@safety/client/musters/selectors';
import { musterCommands } from '@safety/core/musters/commands';
import { MAX_WRITES_PER_REQUEST } from '@safety/core/protocol/writes';
import { HOUR_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { formatQueuedHeader } from '../support/queued-header';
import { START_TIME } from '../support/scenario';
import { listGroupNames, listOpenRequestIds, readBoard, startMusterScenario } from './muster-scenario';

test('a mark made offline is refused once it meets a call for help that the manager had not seen', async () => {
  const { scenario, manager, responder, worker, request, sendAnswer } = await startMusterScenario();
  const phone = await startHeadlessPhone(scenario, manager);
  phone.cutNetwork();
  await sendAnswer(worker, 'help');
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
  await scenario.advance(MINUTE_MS);
  await phone.enqueue(musterCommands.answerRequest, { id: request.id, userId: worker.id }, { answer: 'ok' });
  expect(phone.view.list('response')).toMatchObject([{ answer: 'ok' }]);

  await phone.goOnline();
  await phone.waitUntilSynced();
  expect(phone.listEntries('refused')).toMatchObject([{ problem: { code: 'conflict' } }]);
  await expect.poll(() => phone.view.list('response')).toMatchObject([{ answer: 'help' }]);
});

test('a muster started offline has a roster before the server has seen it', async () => {
  const { scenario, manager, body } = await startMusterScenario();
  const phone = await startHeadlessPhone(scenario, manager);
  phone.cutNetwork();
  const entry = await phone.enqueue(musterCommands.sendRequest, { id: randomUUID() }, body);
  const names = predictRosterMembers(entry, phone.view.list('user')).map(({ name }) => name);
  expect(names.sort()).toEqual(['Ana Colleague', 'Wes Worker']);
});

test('a muster can arrive before the write that creates its assembly point', async () => {
  const point = { id: randomUUID(), name: 'Car park', lat: 1, lng: 2 };
  const { request } = await startMusterScenario({
    assemblyPointIds: [point.id],
    unsentAssemblyPoints: [point],
  });
  expect(request.assemblyPoints).toEqual([point]);
});

test('an answered check-in leaves the open requests', async () => {
  const { worker, request, sendAnswer } = await startMusterScenario({ kind: 'checkin' });
  expect(await listOpenRequestIds(worker)).toEqual([request.id]);
  await sendAnswer(worker, 'ok');
  expect(await listOpenRequestIds(worker)).toEqual([]);
});

test('a request is not among the open requests of someone who joined the team later', async () => {
  const { org, team } = await startMusterScenario();
  expect(await listOpenRequestIds(await org.addUser('Nia New', 'worker', { teamIds: [team.id] }))).toEqual(
    [],
  );
});

test('a call for help that corrects a slow "I\'m OK" alerts, although it is dated earlier', async () => {
  const { scenario, manager, responder, worker, request, sendAnswer } = await startMusterScenario();
  await sendAnswer(worker, 'ok');
  const body = { answer: 'help', followsOwnAnswer: true };
  await worker.put(`/requests/${request.id}/responses/${worker.id}`, body, formatQueuedHeader(5000));
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
});

/** A manager's phone that is offline, and has started a muster and marked the worker safe at its point. */
async function startOfflineMuster() {
  const context = await startMusterScenario();
  const { scenario, manager, worker, point, body } = context;
  const phone = await startHeadlessPhone(scenario, manager);
  const id = randomUUID();
  phone.cutNetwork();
  await phone.enqueue(musterCommands.sendRequest, { id }, body);
  await phone.enqueue(
    musterCommands.answerRequest,
    { id, userId: worker.id },
    { answer: 'ok', assemblyPointId: point.id },
  );

  async function reconnectPhone() {
    await phone.goOnline();
    await phone.waitUntilSynced();
    await scenario.settle();
    await scenario.expectAlerts([worker, 'request'], [context.colleague, 'request']);
    expect(phone.listEntries('refused')).toEqual([]);
  }
  return { ...context, phone, id, reconnectPhone };
}

test('a muster started offline keeps an assembly point that was deleted meanwhile', async () => {
  const { admin, manager, point, phone, id, reconnectPhone } = await startOfflineMuster();
  await phone.enqueue(
    musterCommands.addVisitor,
    { id, visitorId: randomUUID() },
    { name: 'Val', assemblyPointId: point.id },
  );
  await admin.delete(`/assembly-points/${point.id}`);
  await reconnectPhone();
  expect((await readBoard(manager, id)).pointCounts).toMatchObject([
    { point: { name: 'North gate' }, memberCount: 1, visitorCount: 1 },
  ]);
});

test('a muster started offline keeps a member who left the team meanwhile', async () => {
  const { scenario, admin, manager, worker, id, reconnectPhone } = await startOfflineMuster();
  await scenario.advance(MINUTE_MS);
  await admin.patch(`/users/${worker.id}`, { teamIds: [] });
  await reconnectPhone();
  expect(listGroupNames(await readBoard(manager, id)).safe).toEqual(['Wes Worker']);
  expect(await listOpenRequestIds(worker)).toContain(id);
});

/** The offline muster's team is deleted before the phone reconnects. */
async function deliverMusterOfDeletedTeam() {
  const context = await startOfflineMuster();
  const { scenario, admin, manager, team, path, reconnectPhone } = context;
  await manager.patch(path, { action: 'close' });
  await scenario.advance(MINUTE_MS);
  await admin.delete(`/teams/${team.id}`);
  await reconnectPhone();
  return context;
}

test('a muster started offline keeps its board although its team was deleted meanwhile', async () => {
  const { manager, id } = await deliverMusterOfDeletedTeam();
  expect(listGroupNames(await readBoard(manager, id))).toMatchObject({
    safe: ['Wes Worker'],
    noResponse: ['Ana Colleague'],
  });
});

test("a deleted team's people are asked, and the sender can close their muster", async () => {
  const { manager, colleague, id } = await deliverMusterOfDeletedTeam();
  expect(await listOpenRequestIds(colleague)).toEqual([id]);
  await manager.patch(`/requests/${id}`, { action: 'close' });
  expect(await listOpenRequestIds(colleague)).toEqual([]);
});

test('a muster started after its team was deleted is refused', async () => {
  const { manager, body } = await deliverMusterOfDeletedTeam();
  expect((await manager.request('PUT', `/requests/${randomUUID()}`, body)).status).toBe(403);
});

test('a mark made and undone offline leaves the person unaccounted for', async () => {
  const { manager, worker, phone, id, reconnectPhone } = await startOfflineMuster();
  await phone.enqueue(musterCommands.undoMark, { id, userId: worker.id });
  expect(phone.view.list('response')).toEqual([]);
  await reconnectPhone();
  expect((await readBoard(manager, id)).accountedCount).toBe(0);
});

/** A five-minute muster that reaches the server two hours after it closed. */
async function deliverClosedMuster() {
  const context = await startOfflineMuster();
  const { scenario, colleague, phone, id, reconnectPhone } = context;
  await scenario.advance(5 * MINUTE_MS);
  await phone.enqueue(musterCommands.updateRequest, { id }, { action: 'close' });
  await scenario.advance(2 * HOUR_MS);
  await colleague.patch('/me', { pushId: 'token' });
  await reconnectPhone();
  return context;
}

test('a muster closed offline is recorded with its real duration', async () => {
  const { manager, id } = await deliverClosedMuster();
  expect((await manager.sync()).get('request', id)).toMatchObject({
    createdAt: toTimestamp(START_TIME),
    closedAt: toTimestamp(START_TIME + 5 * MINUTE_MS),
  });
});

test('a muster that is over when it arrives calls nobody to action', async () => {
  const { scenario, colleague, id } = await deliverClosedMuster();
  const alert = (await colleague.sync()).list('alert').find(({ refId }) => refId === id);
  expect(alert).toMatchObject({
    occurredAt: toTimestamp(START_TIME),
    wording: { title: 'Muster ended', text: 'The message was: “Fire alarm”' },
  });
  expect(isUnreadAlert(alert)).toBe(false);
  expect(scenario.pushes).toEqual([]);
});

test('a muster whose closing travels in a later request calls nobody to action', async () => {
  const { scenario, colleague, phone, id, reconnectPhone } = await startOfflineMuster();
  for (let count = 0; count < MAX_WRITES_PER_REQUEST; count += 1)
    await phone.enqueue(musterCommands.addVisitor, { id, visitorId: randomUUID() }, { name: 'Val' });
  await phone.enqueue(musterCommands.updateRequest, { id }, { action: 'close' });
  await colleague.patch('/me', { pushId: 'token' });
  const openIds = new Set();
  phone.interceptRequest = async (request, forward) => {
    const response = await forward(request);
    await scenario.settle();
    for (const openId of await listOpenRequestIds(colleague)) openIds.add(openId);
    return response;
  };

  await reconnectPhone();
  expect(scenario.pushes).toEqual([]);
  expect(openIds).not.toContain(id);
});

test('a visitor removed offline stays removed although the muster was closed meanwhile', async () => {
  const { scenario, manager, path, request } = await startMusterScenario();
  const visitorPath = `${path}/visitors/${randomUUID()}`;
  await manager.put(visitorPath, { name: 'Val' });
  await scenario.advance(2 * MINUTE_MS);
  await manager.patch(path, { action: 'close' });
  await manager.delete(visitorPath, formatQueuedHeader(MINUTE_MS));
  expect((await readBoard(manager, request.id)).visitors).toEqual([]);
});

test('a queued check-in goes out although its incident no longer exists', async () => {
  const { scenario, manager, worker } = await startMusterScenario();
  const body = { message: 'Are you safe?', userIds: [worker.id] };
  await manager.put(
    `/incidents/${randomUUID()}/check-ins/${randomUUID()}`,
    body,
    formatQueuedHeader(MINUTE_MS),
  );
  await scenario.expectAlerts([worker, 'request']);
});
