import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DURESS_PIN, enterPin, setPins } from '../emergencies/support';
import { readCsvExport } from '../exports/read-export';
import { readBoard, startMusterScenario } from './muster-scenario';

test('the board counts who is safe, in total and per assembly point', async () => {
  const { manager, worker, point, request, getResponsePath } = await startMusterScenario();
  await worker.put(getResponsePath(worker), { answer: 'ok', assemblyPointId: point.id });
  expect(await readBoard(manager, request.id)).toMatchObject({
    accountedCount: 1,
    totalCount: 2,
    pointCounts: [{ point: { name: 'North gate' }, memberCount: 1 }],
  });
});

test('sending a request again alerts nobody twice', async () => {
  const { scenario, manager, path, body } = await startMusterScenario();
  await manager.put(path, body);
  await scenario.expectAlerts();
});

test("only a team's own managers can send it a request", async () => {
  const { org, worker, admin, body } = await startMusterScenario();
  for (const actor of [worker, admin, await org.addUser('Otto Other', 'manager')])
    expect((await actor.request('PUT', `/requests/${randomUUID()}`, body)).status).toBe(403);
});

test('a request with an unknown assembly point is refused', async () => {
  const { manager, body } = await startMusterScenario();
  const { status } = await manager.request('PUT', `/requests/${randomUUID()}`, {
    ...body,
    assemblyPointIds: [randomUUID()],
  });
  expect(status).toBe(400);
});

test("a worker receives neither the roster nor a colleague's answer", async () => {
  const { manager, worker, colleague, path, request, sendAnswer } = await startMusterScenario();
  const live = await worker.openLive();
  const initialPageCount = live.pages.length;
  await sendAnswer(colleague, 'ok');
  await manager.patch(path, { action: 'close' });
  await expect.poll(() => live.get('request', request.id).closedAt).not.toBeNull();
  expect(live.pages).toHaveLength(initialPageCount + 1);
  expect([...live.list('roster'), ...live.list('response')]).toEqual([]);
});

test('someone who leaves the team keeps the request and is still counted', async () => {
  const { admin, worker, request, sendAnswer, readGroupNames } = await startMusterScenario();
  await admin.patch(`/users/${worker.id}`, { teamIds: [] });
  expect((await worker.sync()).get('request', request.id)).toEqual(request);
  await sendAnswer(worker, 'ok');
  expect((await readGroupNames()).safe).toEqual(['Wes Worker']);
});

test('someone who joins the team is not asked', async () => {
  const { org, team, manager, request, getResponsePath } = await startMusterScenario();
  const newcomer = await org.addUser('Nia New', 'worker', { teamIds: [team.id] });
  expect((await newcomer.request('PUT', getResponsePath(newcomer), { answer: 'ok' })).status).toBe(403);
  expect((await readBoard(manager, request.id)).totalCount).toBe(2);
});

test('a deactivated member is left off the roster', async () => {
  const { scenario, admin, manager, worker, colleague, body } = await startMusterScenario();
  await admin.patch(`/users/${colleague.id}`, { active: false });
  await manager.put(`/requests/${randomUUID()}`, body);
  await scenario.expectAlerts([worker, 'request']);
});

test('a muster keeps an assembly point that is deleted', async () => {
  const { manager, worker, point, getResponsePath } = await startMusterScenario();
  await manager.delete(`/assembly-points/${point.id}`);
  const response = await worker.put(getResponsePath(worker), { answer: 'ok', assemblyPointId: point.id });
  expect(response.assemblyPointId).toBe(point.id);
});

test('a reminder pushes once to each member who has not answered', async () => {
  const { scenario, manager, worker, colleague, path, sendAnswer } = await startMusterScenario();
  for (const member of [worker, colleague]) await member.patch('/me', { pushId: member.name });
  await sendAnswer(colleague, 'ok');
  await scenario.advance(MINUTE_MS);
  await manager.patch(path, { action: 'remind' });
  await scenario.advance(MINUTE_MS - 1);
  await manager.patch(path, { action: 'remind' });
  await scenario.settle();
  expect(scenario.pushes).toMatchObject([{ pushId: 'Wes Worker', kind: 'request' }]);
});

test('visitors are counted apart from the headcount', async () => {
  const { manager, point, path, request } = await startMusterScenario();
  await manager.put(`${path}/visitors/${randomUUID()}`, { name: 'Val Visitor', assemblyPointId: point.id });
  expect(await readBoard(manager, request.id)).toMatchObject({
    accountedCount: 0,
    totalCount: 2,
    visitors: [{ name: 'Val Visitor' }],
    pointCounts: [{ memberCount: 0, visitorCount: 1 }],
  });
});

test('a visitor added by mistake can be removed', async () => {
  const { manager, path, request } = await startMusterScenario();
  const visitorPath = `${path}/visitors/${randomUUID()}`;
  await manager.put(visitorPath, { name: 'Val Visitor' });
  await manager.delete(visitorPath);
  expect((await readBoard(manager, request.id)).visitors).toEqual([]);
});

test('a visitor added after closing is listed as late', async () => {
  const { manager, path, request } = await startMusterScenario();
  await manager.patch(path, { action: 'close' });
  await manager.put(`${path}/visitors/${randomUUID()}`, { name: 'Val Visitor' });
  expect(await readBoard(manager, request.id)).toMatchObject({
    visitors: [],
    lateVisitors: [{ name: 'Val Visitor' }],
  });
});

test('no record keeps the former name of a renamed member or manager', async () => {
  const { admin, manager, worker, getResponsePath } = await startMusterScenario();
  await manager.put(getResponsePath(worker), { answer: 'ok' });
  for (const { id } of [manager, worker]) await admin.patch(`/users/${id}`, { displayName: 'Former user' });
  const replica = await manager.sync();
  expect(JSON.stringify([...replica.records.values()])).not.toMatch(/Mia Manager|Wes Worker/);
});

test('an edit of an assembly point reaches a running muster, but not a closed one', async () => {
  const { manager, point, path, request } = await startMusterScenario();
  await manager.patch(`/assembly-points/${point.id}`, { name: 'Main gate' });
  await manager.patch(path, { action: 'close' });
  await manager.patch(`/assembly-points/${point.id}`, { name: 'Old gate' });
  expect((await readBoard(manager, request.id)).pointCounts).toMatchObject([
    { point: { name: 'Main gate' } },
  ]);
});

test("a deleted team's muster report stays with its managers, and with nobody else", async () => {
  const { admin, manager, worker, team, path, request, sendAnswer } = await startMusterScenario();
  await sendAnswer(worker, 'ok');
  await manager.put(`${path}/visitors/${randomUUID()}`, { name: 'Val' });
  await manager.patch(path, { action: 'close' });
  await admin.delete(`/teams/${team.id}`);
  expect(await manager.get(`/history/musters/${request.id}`)).toMatchObject({
    summary: { teamNames: ['Field team'], accountedCount: 1, totalCount: 2 },
    visitors: [{ name: 'Val' }],
  });
  expect((await admin.request('GET', `/history/musters/${request.id}`)).status).toBe(404);
});

test('deleting a team closes its open check-in', async () => {
  const { admin, manager, team } = await startMusterScenario({ kind: 'checkin' });
  await admin.delete(`/teams/${team.id}`);
  expect((await manager.get('/history/musters')).items).toMatchObject([{ closedAt: expect.any(String) }]);
});

test('the report and the export do not count someone under duress as safe', async () => {
  const { scenario, manager, worker, sendAnswer } = await startMusterScenario();
  await sendAnswer(worker, 'ok');
  await setPins(worker);
  await enterPin(worker, DURESS_PIN);
  await scenario.expectAlertCounts({ duress: 2 });
  expect((await manager.get('/history/musters')).items).toMatchObject([{ accountedCount: 0 }]);
  expect((await readCsvExport(manager, 'musters'))[0]).toMatchObject({
    Person: 'Wes Worker',
    Status: 'Needs help',
    Emergency: expect.stringContaining('Duress'),
  });
});
