import { IS_TRACKING_REFUSED } from '@safety/client/presence/background-tracker';
import { MOVING_REPORT_INTERVAL_MS } from '@safety/client/presence/presence-reporter';
import { sosCommands } from '@safety/core/sos/commands';
import { HOUR_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { buildPosition, createGeofence, INSIDE, OUTSIDE } from '../places/fixtures';
import { START_TIME, startStandardScenario } from '../support/scenario';
import { startLocatingPhone } from './locating-phone';
import { readLocation, readPresence } from './read-presence';

const DISTANT = { ...INSIDE, lat: INSIDE.lat + 1 };

async function startWorkerPhone(position = INSIDE) {
  const context = await startStandardScenario();
  return { ...context, phone: await startLocatingPhone(context.scenario, context.worker, position) };
}

const startTimer = (phone) =>
  phone.enqueue(timerCommands.startTimer, { id: randomUUID() }, { task: 'Survey', minutes: 60 });

describe('position reports', () => {
  test('opening the app without a fix reports the status, and the position once there is one', async () => {
    const { worker, phone } = await startWorkerPhone(null);
    expect(await readPresence(worker)).toMatchObject({ lastLocation: null, batteryLevel: 0.5 });

    for (const listener of phone.fixListeners) listener({ ...INSIDE, time: START_TIME });

    await expect.poll(() => readLocation(worker)).toMatchObject(INSIDE);
    expect(phone.fixListeners.size).toBe(0);
  });

  test.for([
    ['follows the user while the app is open', true, DISTANT],
    ['stays as it was while the app is in the background', false, INSIDE],
  ])('without a timer or geofence, the position %s', async ([, isForeground, expected]) => {
    const { scenario, worker, phone } = await startWorkerPhone();
    phone.service.setForeground(true);
    phone.service.setForeground(isForeground);
    phone.position = DISTANT;

    await scenario.advance(MOVING_REPORT_INTERVAL_MS);
    await phone.waitUntilSynced();

    await expect.poll(() => readLocation(worker)).toMatchObject(expected);
  });

  test('a safety action sends the position', async () => {
    const { worker, phone } = await startWorkerPhone();
    phone.position = OUTSIDE;

    await startTimer(phone);

    await expect.poll(() => readLocation(worker)).toMatchObject(OUTSIDE);
  });

  test('a phone clock 3 hours ahead does not misdate the position', async () => {
    const { worker, phone } = await startWorkerPhone(null);
    phone.wallClockErrorMs = 3 * HOUR_MS;
    await phone.session.refresh();

    phone.position = INSIDE;
    await phone.service.resume();

    expect(await readLocation(worker)).toEqual({ ...INSIDE, at: toTimestamp(START_TIME) });
  });

  test('a stationary hour costs four reports', async () => {
    const { scenario, phone } = await startWorkerPhone();
    phone.requests.length = 0;

    for (const minute of range(60)) {
      scenario.clock.advance(MINUTE_MS);
      await phone.moveTo(buildPosition(-300 + (minute % 20)));
      await phone.session.refresh();
    }

    await expect.poll(() => phone.listLocationRequests().length).toBe(4);
  });

  test('a move is sent at the end of the interval', async () => {
    const { scenario, worker, phone } = await startWorkerPhone();

    await phone.moveTo(OUTSIDE);
    expect(await readLocation(worker)).toMatchObject(INSIDE);
    await scenario.advance(MOVING_REPORT_INTERVAL_MS);

    await expect.poll(() => readLocation(worker)).toMatchObject(OUTSIDE);
  });

  test('only the newest offline fix is sent after a relaunch, with its own time', async () => {
    const { scenario, worker, phone } = await startWorkerPhone();
    phone.cutNetwork();
    await phone.moveTo(buildPosition(2000));
    await phone.moveTo(OUTSIDE);
    await phone.kill();
    await scenario.advance(HOUR_MS);

    phone.position = null;
    phone.requests.length = 0;
    phone.restoreNetwork();
    await phone.relaunch();

    expect(phone.listLocationRequests()).toHaveLength(1);
    expect(await readLocation(worker)).toEqual({ ...OUTSIDE, at: toTimestamp(START_TIME) });
  });

  test('going off duty discards an unsent fix', async () => {
    const { phone } = await startWorkerPhone();
    await phone.moveTo(OUTSIDE);
    phone.requests.length = 0;

    await phone.setOffDuty(true);
    await phone.service.resume();

    expect(phone.listLocationRequests()).toEqual([]);
  });

  test('returning to duty shares the position again', async () => {
    const { scenario, worker, phone } = await startWorkerPhone();
    await phone.setOffDuty(true);
    await phone.waitUntilSynced();
    await scenario.settle();

    await phone.setOffDuty(false);

    await expect.poll(() => readLocation(worker)).toMatchObject(INSIDE);
  });
});

describe('background tracking', () => {
  test('runs for a geofence until the user goes off duty, even offline', async () => {
    const { worker, manager, phone } = await startWorkerPhone();
    expect(phone.trackingPlan).toBeNull();

    await createGeofence(manager, [worker]);
    await expect
      .poll(() => phone.trackingPlan)
      .toMatchObject({ reason: 'geofence', wakeRegions: [{ lng: expect.closeTo(30) }] });

    phone.cutNetwork();
    await phone.setOffDuty(true);
    await expect.poll(() => phone.trackingPlan).toBeNull();
  });

  test('runs for an unsent timer and SOS, even off duty', async () => {
    const { phone } = await startWorkerPhone();
    phone.cutNetwork();
    await phone.setOffDuty(true);

    await startTimer(phone);
    await expect.poll(() => phone.trackingPlan?.reason).toBe('timerUnsent');
    await phone.enqueue(sosCommands.raiseSos, { id: randomUUID() }, {});
    await expect.poll(() => phone.trackingPlan?.reason).toBe('emergencyUnsent');
  });

  test('a refused start is retried when the app resumes', async () => {
    const { phone } = await startWorkerPhone();
    phone.refusesTracking = true;
    await startTimer(phone);
    await expect.poll(() => phone.session.localValues.get(IS_TRACKING_REFUSED)).toBe(true);

    phone.refusesTracking = false;
    await phone.service.resume();

    expect(phone.trackingPlan).toMatchObject({ reason: 'timer' });
  });
});
