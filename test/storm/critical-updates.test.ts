import { expect, test } from 'vitest';
import { raiseSos } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { missTimers } from './support';

async function startOpenSosScenario() {
  const context = await startStandardScenario();
  const { scenario, worker, responder } = context;
  const { path } = await raiseSos(worker);
  await scenario.expectAlerts([responder, 'sos']);
  return { ...context, path, sendPosition: (lat) => worker.put(path, { lat, lng: 2 }) };
}

test("an SOS's new position rewrites no row of its recipients", async () => {
  const { scenario, sendPosition } = await startOpenSosScenario();
  const listRowVersions = () => scenario.querySql('SELECT xmin FROM changes ORDER BY topic, seq');
  const earlierVersions = await listRowVersions();
  await sendPosition(5);
  expect(await listRowVersions()).toEqual(earlierVersions);
});

test('each new position reaches a recipient who syncs', async () => {
  const { responder, sendPosition } = await startOpenSosScenario();
  const replica = await responder.sync();
  for (const lat of [5, 6]) {
    await sendPosition(lat);
    await responder.sync(replica, 1);
    expect([...replica.list('sos'), replica.list('emergency')[0].position]).toMatchObject([{ lat }, { lat }]);
  }
});

test('a new position reaches a socket on another server', async () => {
  const { scenario, worker, responder, path } = await startOpenSosScenario();
  const live = await responder.openLive();
  await worker.withServer(await scenario.startServer()).put(path, { lat: 5, lng: 2 });
  await expect.poll(() => live.list('emergency')).toMatchObject([{ position: { lat: 5 } }]);
});

test('a new position overtakes the missed timers before it', async () => {
  const context = await startOpenSosScenario();
  const { scenario, org, responder, sendPosition } = context;
  const { cursor } = await responder.sync();
  await missTimers({ ...context, team: await org.addTeam('Drivers', { responders: [responder] }) }, 20);
  await sendPosition(5);
  const { changes } = await responder.get(`/sync?limit=20&cursor=${cursor}`);
  expect(changes.find(({ type }) => type === 'sos').record.lat).toBe(5);
  await scenario.expectAlertCounts({ escalation: 20 });
});

test('someone who was not alerted learns nothing of a new position', async () => {
  const { admin, sendPosition } = await startOpenSosScenario();
  const { cursor } = await admin.sync();
  await sendPosition(5);
  expect((await admin.get(`/sync?cursor=${cursor}`)).changes).toEqual([]);
});

test('a closed emergency leaves no critical update behind', async () => {
  const { scenario, responder, path, sendPosition } = await startOpenSosScenario();
  await sendPosition(5);
  await responder.patch(path, { action: 'resolve' });
  expect(await scenario.querySql('SELECT FROM critical_updates')).toEqual([]);
});
