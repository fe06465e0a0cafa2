import { PRESENCE_SUBSCRIPTION_TTL_MS } from '@safety/core/presence/endpoints';
import { DAY_MS, MINUTE_MS, SECOND_MS, toTimestamp } from '@safety/core/time';
import { CONTACT_WRITE_INTERVAL_MS } from '@safety/server/presence/contacts';
import { POSITION_PURGE_INTERVAL_MS } from '@safety/server/presence/erase-positions';
import { PRESENCE_SIGNAL_INTERVAL_MS } from '@safety/server/presence/signals';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { readLocation, readPresence } from './read-presence';

const GOMA = { lat: -1.6792, lng: 29.2228, accuracyM: 8 };
const BUKAVU = { lat: -2.5083, lng: 28.8608, accuracyM: 12 };

const listStoredPositions = (scenario) => scenario.querySql('SELECT lat FROM presence WHERE lat IS NOT NULL');
const listSignalledItems = (live, subject) =>
  live.signals.flatMap(({ items }) => items).filter(({ userId }) => userId === subject.id);

/** Sends the due signals, then a change. A socket that has the change has every signal sent before it. */
async function flushSignals(scenario, admin, live) {
  await scenario.advance(PRESENCE_SIGNAL_INTERVAL_MS);
  const org = await admin.patch('/org', { name: `Renamed at ${scenario.clock.getTime()}` });
  await expect.poll(() => live.get('org', org.id).name).toBe(org.name);
}

describe('reporting', () => {
  test('a position is dated by Queued-For-Ms plus the age of the fix', async () => {
    const { worker, manager } = await startStandardScenario();

    const response = await worker.request(
      'PUT',
      '/me/location',
      { ...GOMA, fixAgeMs: 5000 },
      formatQueuedHeader(60_000),
    );

    expect(response.status).toBe(204);
    expect(await readLocation(manager, worker)).toEqual({ ...GOMA, at: toTimestamp(START_TIME - 65_000) });
  });

  test('an older fix that arrives later does not replace a newer one', async () => {
    const { worker } = await startStandardScenario();

    await worker.put('/me/location', GOMA);
    await worker.put('/me/location', BUKAVU, formatQueuedHeader(60_000));

    expect(await readLocation(worker, worker)).toMatchObject(GOMA);
  });

  test('a true fix replaces one dated next year', async () => {
    const { scenario, worker } = await startStandardScenario();

    await worker.put(
      '/me/location',
      { ...BUKAVU, fixAgeMs: -365 * DAY_MS },
      formatQueuedHeader(-365 * DAY_MS),
    );
    await scenario.advance(SECOND_MS);
    await worker.put('/me/location', GOMA);

    expect(await readLocation(worker, worker)).toMatchObject(GOMA);
  });

  test('the newest fix wins among concurrent reports to two processes', async () => {
    const { scenario, org, team, manager } = await startStandardScenario();
    await scenario.startServer();
    const workers = await Promise.all(
      range(8).map((index) => org.addUser(`Worker ${index}`, 'worker', { teamIds: [team.id] })),
    );

    await Promise.all(
      [3, 7, 0, 5, 1, 6, 2, 4].flatMap((age) =>
        workers.map((worker, index) =>
          worker
            .withServer(scenario.servers[(age + index) % 2])
            .put('/me/location', { lat: age, lng: 0, accuracyM: 5, fixAgeMs: age }),
        ),
      ),
    );

    const { items } = await manager.get('/presence');
    expect(items.map(({ lastLocation }) => lastLocation.lat)).toEqual(workers.map(() => 0));
  });

  test('a device status keeps the position and the fields that it omits', async () => {
    const { worker } = await startStandardScenario();

    await worker.put('/me/location', { ...GOMA, batteryLevel: 0.8, hasNotifications: true });
    await worker.put('/me/device-status', { batteryLevel: 0.1, hasBackgroundLocation: false });

    expect(await readPresence(worker, worker)).toMatchObject({
      lastLocation: GOMA,
      batteryLevel: 0.1,
      hasBackgroundLocation: false,
      hasNotifications: true,
    });
  });

  test('a latitude out of range is refused', async () => {
    const { worker } = await startStandardScenario();

    const { status, body } = await worker.request('PUT', '/me/location', { ...GOMA, lat: 91 });

    expect([status, body.errors[0].path]).toEqual([400, 'lat']);
  });

  test('a recently expired session can still report', async () => {
    const { scenario, worker } = await startStandardScenario();
    const { expiryTime } = await scenario.engine.tokens.verify(worker.token);
    await scenario.advance(expiryTime - START_TIME + DAY_MS);

    await worker.put('/me/location', GOMA);

    expect(await listStoredPositions(scenario)).toEqual([{ lat: GOMA.lat }]);
  });

  test('an open socket keeps lastContactAt current', async () => {
    const { scenario, worker, manager } = await startStandardScenario();
    const readLastContact = async () => (await readPresence(manager, worker))?.lastContactAt;
    await worker.openLive();
    await expect.poll(readLastContact).toBe(toTimestamp(START_TIME));

    await scenario.advance(CONTACT_WRITE_INTERVAL_MS);

    await expect.poll(readLastContact).toBe(toTimestamp(START_TIME + CONTACT_WRITE_INTERVAL_MS));
  });
});

describe('visibility', () => {
  test('admins, responders, teammates and other managers see nothing', async () => {
    const { scenario, org, team, worker, responder, admin } = await startStandardScenario();
    const teammate = await org.addUser('Tia Teammate', 'worker', { teamIds: [team.id] });
    const otherManager = await org.addUser('Omar Other', 'manager');
    await org.addTeam('Other team', { managers: [otherManager] });
    const { manager: foreignManager } = await scenario.createStandardOrg('Other Org');

    await worker.put('/me/location', GOMA);

    for (const viewer of [admin, responder, teammate, otherManager, foreignManager])
      expect(await viewer.get('/presence')).toEqual({ items: [] });
  });

  test('a manager loses sight of someone who leaves their team', async () => {
    const { worker, manager, admin } = await startStandardScenario();
    await worker.put('/me/location', GOMA);

    await admin.patch(`/users/${worker.id}`, { teamIds: [] });

    expect(await readPresence(manager, worker)).toBeUndefined();
  });
});

describe('erasure', () => {
  test('going off duty erases the stored position', async () => {
    const { scenario, worker } = await startStandardScenario();
    await worker.put('/me/location', GOMA);

    await worker.patch('/me', { offDuty: true });
    await scenario.settle();

    expect(await listStoredPositions(scenario)).toEqual([]);
  });

  test('a position reported while off duty is not stored', async () => {
    const { scenario, worker } = await startStandardScenario();
    await worker.patch('/me', { offDuty: true });
    await scenario.settle();

    await worker.put('/me/location', GOMA);

    expect(await listStoredPositions(scenario)).toEqual([]);
  });

  test('deactivation erases the stored position', async () => {
    const { scenario, worker, admin } = await startStandardScenario();
    await worker.put('/me/location', GOMA);

    await admin.patch(`/users/${worker.id}`, { active: false });
    await scenario.settle();

    expect(await listStoredPositions(scenario)).toEqual([]);
  });

  test('only positions older than positionRetentionDays are purged', async () => {
    const { scenario, worker, manager, admin } = await startStandardScenario();
    await admin.patch('/org', { positionRetentionDays: 2 });
    await worker.put('/me/location', { ...GOMA, fixAgeMs: 2 * DAY_MS });
    await manager.put('/me/location', { ...BUKAVU, fixAgeMs: DAY_MS });

    await scenario.advance(POSITION_PURGE_INTERVAL_MS);

    expect(await listStoredPositions(scenario)).toEqual([{ lat: BUKAVU.lat }]);
  });
});

describe('signals', () => {
  async function subscribeToPresence(viewer) {
    const live = await viewer.openLive();
    await viewer.get('/presence');
    return live;
  }

  test('a burst of reports to another process reaches the manager as one item', async () => {
    const { scenario, worker, manager, admin } = await startStandardScenario();
    const remoteWorker = worker.withServer(await scenario.startServer());
    const live = await subscribeToPresence(manager);

    await remoteWorker.put('/me/location', BUKAVU);
    await remoteWorker.put('/me/location', GOMA);
    await flushSignals(scenario, admin, live);

    expect(listSignalledItems(live, worker)).toEqual([await readPresence(manager, worker)]);
  });

  test('a subscribed admin gets no signal about a worker', async () => {
    const { scenario, worker, admin } = await startStandardScenario();
    const live = await subscribeToPresence(admin);

    await worker.put('/me/location', GOMA);
    await flushSignals(scenario, admin, live);

    expect(listSignalledItems(live, worker)).toEqual([]);
  });

  test('signals stop once the subscription has expired', async () => {
    const { scenario, worker, manager, admin } = await startStandardScenario();
    const live = await subscribeToPresence(manager);
    await scenario.advance(PRESENCE_SUBSCRIPTION_TTL_MS + MINUTE_MS);

    await worker.put('/me/location', GOMA);
    await flushSignals(scenario, admin, live);

    expect(listSignalledItems(live, worker)).toEqual([]);
  });

  test('going off duty removes the position from a subscribed manager', async () => {
    const { scenario, worker, manager, admin } = await startStandardScenario();
    await worker.put('/me/location', GOMA);
    await scenario.advance(PRESENCE_SIGNAL_INTERVAL_MS);
    const live = await subscribeToPresence(manager);

    await worker.patch('/me', { offDuty: true });
    await flushSignals(scenario, admin, live);

    expect(listSignalledItems(live, worker)).toMatchObject([{ lastLocation: null }]);
  });
});
