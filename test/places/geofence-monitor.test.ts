import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';
import { startLocatingPhone } from '../presence/locating-phone';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { buildPosition, createGeofence, INSIDE, OUTSIDE } from './fixtures';

async function startWatchedPhone(position = INSIDE) {
  const context = await startStandardScenario();
  const geofence = await createGeofence(context.manager, [context.worker]);
  return {
    ...context,
    geofence,
    phone: await startLocatingPhone(context.scenario, context.worker, position),
  };
}

test('a geofence drawn around someone shows them inside, without an event', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const phone = await startLocatingPhone(scenario, worker, INSIDE);

  await createGeofence(manager, [worker]);

  await expect.poll(() => phone.listContainments()).toMatchObject([{ isInside: true }]);
  await phone.waitUntilSynced();
  await scenario.expectAlerts();
});

test('ten launches without moving raise no event', async () => {
  const { scenario, phone } = await startWatchedPhone();

  for (let launchCount = 0; launchCount < 10; launchCount += 1) await phone.relaunch();

  await phone.waitUntilSynced();
  await scenario.expectAlerts();
});

test('an exit while the app was not running is reported at the next launch', async () => {
  const { scenario, manager, phone } = await startWatchedPhone();
  await phone.kill();

  phone.position = OUTSIDE;
  await phone.relaunch();

  await phone.waitUntilSynced();
  await scenario.expectAlerts([manager, 'geofence']);
});

test('events queued offline survive a relaunch', async () => {
  const { scenario, manager, phone } = await startWatchedPhone();
  phone.cutNetwork();

  await phone.moveTo(OUTSIDE);
  await phone.moveTo(INSIDE);
  await phone.relaunch();
  await phone.goOnline();

  await phone.waitUntilSynced();
  const alerts = await scenario.expectAlerts([manager, 'geofence'], [manager, 'geofence']);
  expect(alerts.map(({ details }) => details.geofenceEventKind).sort()).toEqual(['enter', 'exit']);
});

test.each([
  ['before', () => undefined],
  ['after', (enqueue) => enqueue()],
])('a crash %s the event reaches the outbox gives exactly one alert', async (_timing, runUntilCrash) => {
  const { scenario, manager, phone } = await startWatchedPhone();
  const { outbox } = phone.session;
  const enqueue = outbox.enqueue.bind(outbox);
  outbox.enqueue = async (command, input) => {
    await runUntilCrash(() => enqueue(command, input));
    throw new Error('Process killed');
  };

  await expect(phone.moveTo(OUTSIDE)).rejects.toThrow('Process killed');
  await phone.relaunch();

  await phone.waitUntilSynced();
  await scenario.expectAlerts([manager, 'geofence']);
});

test('an exit is reported even if the store is broken', async () => {
  const { scenario, manager, phone } = await startWatchedPhone();
  phone.isStoreBroken = true;

  await phone.moveTo(OUTSIDE);
  await phone.session.outbox.flush();

  await scenario.expectAlerts([manager, 'geofence']);
});

test('a background launch on a locked phone neither signs out nor loses the exit', async () => {
  const { scenario, manager, phone } = await startWatchedPhone();
  phone.isVaultLocked = true;
  await phone.launch();
  phone.position = OUTSIDE;
  expect(phone.client.state.getState().status).toBe('locked');

  phone.isVaultLocked = false;
  await phone.client.start();
  await phone.startService();

  await phone.waitUntilSynced();
  await scenario.expectAlerts([manager, 'geofence']);
});

test('a coarse last known position does not cause an enter event for someone already inside', async () => {
  const { scenario, phone } = await startWatchedPhone(buildPosition(400, 2000));

  await phone.moveTo(INSIDE);

  await phone.waitUntilSynced();
  await scenario.expectAlerts();
});

test('an event queued for a deleted geofence is not refused', async () => {
  const { manager, phone, geofence } = await startWatchedPhone();
  phone.cutNetwork();
  await phone.moveTo(OUTSIDE);
  expect(phone.listEntries('pending')).toHaveLength(1);

  await manager.delete(`/geofences/${geofence.id}`);
  await phone.goOnline();

  await phone.waitUntilSynced();
  expect(phone.listEntries('refused')).toEqual([]);
});

test('a fix dated next year does not hide a true exit', async () => {
  const { scenario, manager, phone } = await startWatchedPhone();

  await phone.service.handleFixes([{ ...INSIDE, time: scenario.clock.getTime() + 365 * DAY_MS }]);
  await phone.moveTo(OUTSIDE);

  await phone.waitUntilSynced();
  await scenario.expectAlerts([manager, 'geofence']);
});

test('leaving while off duty raises no event, even after returning to duty', async () => {
  const { scenario, phone } = await startWatchedPhone();
  phone.cutNetwork();

  await phone.setOffDuty(true);
  await phone.moveTo(OUTSIDE);
  await phone.setOffDuty(false);
  await phone.goOnline();

  await expect.poll(() => phone.listContainments()).toMatchObject([{ isInside: false }]);
  await phone.waitUntilSynced();
  await scenario.expectAlerts();
});

test('fixes that the system delivers together give events dated at each fix', async () => {
  const { scenario, manager, phone } = await startWatchedPhone();
  const [exitTime, enterTime] = [START_TIME + MINUTE_MS, START_TIME + 20 * MINUTE_MS];
  await scenario.advance(HOUR_MS);

  await phone.service.handleFixes([
    { ...OUTSIDE, time: exitTime },
    { ...INSIDE, time: enterTime },
  ]);

  await phone.waitUntilSynced();
  const alertTimes = (await manager.sync()).list('alert').map(({ occurredAt }) => occurredAt);
  expect(alertTimes.sort()).toEqual([toTimestamp(exitTime), toTimestamp(enterTime)]);
  await scenario.expectAlerts([manager, 'geofence'], [manager, 'geofence']);
});
