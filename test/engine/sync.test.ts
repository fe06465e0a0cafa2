import { DAY_MS } from '@safety/core/time';
import { uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addVerifiedIncident } from '../incidents/fixtures';
import { startStandardScenario } from '../support/scenario';

test('a second pull returns nothing', async () => {
  const { worker } = await startStandardScenario();
  const { cursor } = await worker.sync();
  expect(await worker.get(`/sync?cursor=${cursor}`)).toMatchObject({
    changes: [],
    more: false,
    reset: false,
  });
});

test('only those who could see a deleted report learn its id', async () => {
  const { org, worker, manager, responder } = await startStandardScenario();
  const { id } = await worker.put(`/incidents/${randomUUID()}`, org.buildReport());
  const [managerReplica, responderReplica] = await Promise.all([manager.sync(), responder.sync()]);
  await worker.delete(`/incidents/${id}`);
  expect((await manager.sync(managerReplica)).pages.at(-1).changes).toEqual([
    { type: 'incident', id, record: null },
  ]);
  expect((await responder.sync(responderReplica)).pages.at(-1).changes).toEqual([]);
});

test("moving a person to another team moves their timer to that team's manager", async () => {
  const { org, admin, worker, manager } = await startStandardScenario();
  const newManager = await org.addUser('Noor Manager', 'manager');
  const newTeam = await org.addTeam('New team', { managers: [newManager] });
  const timer = await worker.put(`/timers/${randomUUID()}`, { task: 'Survey', minutes: 60 });
  const [oldLive, newLive] = await Promise.all([manager.openLive(), newManager.openLive()]);
  await admin.patch(`/users/${worker.id}`, { teamIds: [newTeam.id] });
  await expect.poll(() => newLive.get('safetyTimer', timer.id)).toBeDefined();
  await expect.poll(() => oldLive.get('safetyTimer', timer.id)).toBeUndefined();
});

test('a demotion resets an open socket', async () => {
  const { org, admin, worker, manager } = await startStandardScenario();
  await worker.put(`/incidents/${randomUUID()}`, org.buildReport());
  const live = await manager.openLive();
  await admin.patch(`/users/${manager.id}`, { role: 'worker' });
  await expect.poll(() => live.pages.at(-1).reset).toBe(true);
  expect(live.list('incident')).toEqual([]);
});

test('a first sync starts with open emergencies', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await worker.put(`/sos/${randomUUID()}`, {});
  await responder.patch('/me', { nearbyRadiusKm: 5 });
  await scenario.expectAlerts([responder, 'sos']);
  expect((await responder.get('/sync?limit=1')).changes).toMatchObject([{ type: 'emergency' }]);
});

test('each page of a first sync names the stage of its last record', async () => {
  const context = await startStandardScenario();
  const { org, worker, manager } = context;
  await addVerifiedIncident(context);
  await manager.put(`/incidents/${randomUUID()}`, org.buildReport());
  await worker.put(`/timers/${randomUUID()}`, { task: 'Survey', minutes: 30 });

  const { pages } = await manager.sync(undefined, 1);
  const lines = pages.flatMap(({ stage, changes }) => changes.map(({ type }) => `${stage}: ${type}`));
  expect(uniq(lines).sort()).toEqual([
    'essentials: category',
    'essentials: org',
    'essentials: team',
    'essentials: user',
    'incidents: incident',
    'people: safetyTimer',
    'people: user',
    'reports: incident',
  ]);
});

test('an SOS raised during a first sync is in its next page', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const { cursor } = await responder.get('/sync?limit=3');
  await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.expectAlerts([responder, 'sos']);
  const { changes } = await responder.get(`/sync?limit=3&cursor=${cursor}`);
  expect(changes.map(({ type }) => type).sort()).toEqual(['alert', 'emergency', 'sos']);
});

test('a cursor from history that a restore replaced gets a reset', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { cursor } = await worker.sync();
  await scenario.querySql("UPDATE batches SET mark = 'restored'");
  expect((await worker.get(`/sync?cursor=${cursor}`)).reset).toBe(true);
});

test('a cursor older than the purged log gets a reset', async () => {
  const { scenario, org, worker } = await startStandardScenario();
  const { cursor } = await worker.sync();
  await worker.patch('/me', { nearbyRadiusKm: 5 });
  await scenario.advance(31 * DAY_MS);
  const newSession = await org.createActor(worker.user);
  expect((await newSession.get(`/sync?cursor=${cursor}`)).reset).toBe(true);
});

test('a malformed cursor gets a reset', async () => {
  const { worker } = await startStandardScenario();
  expect((await worker.get('/sync?cursor=nonsense')).reset).toBe(true);
});

test('an incident whose cache window has passed is not synced', async () => {
  const { scenario, org, worker, manager } = await startStandardScenario();
  const { id } = await worker.put(
    `/incidents/${randomUUID()}`,
    org.buildReport({ occurredAt: '2030-01-01T00:00:00Z' }),
  );
  const replica = await manager.sync();
  expect(replica.get('incident', id)).toBeDefined();
  const verification = { status: 'verified', decidedAt: '2030-01-02T00:00:00.000Z' };
  await scenario.engine.writer.runTask(org.id, 'routine', {
    run: async (tx) => tx.update('incident', { ...(await tx.require('incident', id)), ...verification }),
  });
  expect((await manager.sync(replica)).get('incident', id)).toBeUndefined();
});
