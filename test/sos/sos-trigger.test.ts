import { getAlarmStatus } from '@safety/client/emergencies/alarm-status';
import { MAX_QUEUED_REPORT_COUNT, REPORT_INTERVAL_MS } from '@safety/client/emergencies/position-reporter';
import { getSosStatus } from '@safety/client/sos/sos-status';
import { SosTrigger } from '@safety/client/sos/sos-trigger';
import { sosCommands } from '@safety/core/sos/commands';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listEmergencies, NAIROBI, startTimer } from '../emergencies/support';
import { startHeadlessPhone } from '../support/headless-phone';
import { START_TIME, startStandardScenario } from '../support/scenario';

class FakeSensors {
  listeners = new Set();
  lastKnownFix = null;

  getLastKnownFix = async () => this.lastKnownFix;
  getBatteryLevel = async () => 0.5;

  watchFixes(listener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}

async function startTriggerScenario() {
  const context = await startStandardScenario();
  const { scenario, worker } = context;
  const phone = await startHeadlessPhone(scenario, worker);
  const sensors = new FakeSensors();
  const trigger = new SosTrigger(phone.session, sensors);
  trigger.start();
  return {
    ...context,
    phone,
    sensors,
    trigger,
    getSos: () => phone.view.list('sos')[0],
    deliverFix: (point) =>
      trigger.positionReporter.handleFixes([{ ...point, accuracyM: 10, time: scenario.clock.getTime() }]),
    async relaunch() {
      trigger.countdown.stop();
      await phone.launch();
      new SosTrigger(phone.session, sensors).start();
    },
  };
}

test('cancelling at 2.9 seconds sends no SOS and stops looking for a position', async () => {
  const { scenario, trigger, sensors, getSos } = await startTriggerScenario();
  trigger.press();
  await scenario.advance(2900);
  trigger.cancel();
  await scenario.advance(MINUTE_MS);
  expect(getSos()).toBeUndefined();
  expect(sensors.listeners.size).toBe(0);
});

test('five taps in a row send one SOS', async () => {
  const { scenario, phone, trigger, responder } = await startTriggerScenario();
  for (let tapCount = 0; tapCount < 5; tapCount += 1) {
    trigger.press();
    await scenario.advance(SECOND_MS);
  }
  await scenario.advance(3 * SECOND_MS);
  await phone.waitUntilSynced();
  await scenario.expectAlerts([responder, 'sos']);
});

test('an SOS queued just before the app is killed is sent on the next run, with its true status', async () => {
  const { scenario, phone, trigger, responder, relaunch, getSos } = await startTriggerScenario();
  phone.cutNetwork();
  trigger.press();
  trigger.sendNow();
  await relaunch();
  expect(getAlarmStatus(getSos().progress)).toBe('unsent');
  await phone.goOnline();
  await expect.poll(() => getAlarmStatus(getSos().progress)).toBe('notified');
  await scenario.expectAlerts([responder, 'sos']);
});

test('an SOS whose countdown was killed is sent on the next run', async () => {
  const { scenario, phone, trigger, responder, relaunch } = await startTriggerScenario();
  trigger.press();
  await relaunch();
  await phone.waitUntilSynced();
  await scenario.expectAlerts([responder, 'sos']);
});

test('an SOS without location that is resolved offline arrives, and before its resolve', async () => {
  const { scenario, phone, trigger, responder, getSos } = await startTriggerScenario();
  phone.cutNetwork();
  trigger.press();
  trigger.sendNow();
  await phone.enqueue(sosCommands.updateSos, { id: getSos().id }, { action: 'resolve' });
  expect(getSosStatus(getSos())).toBe('resolving');
  await phone.goOnline();
  await expect.poll(() => getSosStatus(getSos())).toBe('resolved');
  await scenario.expectAlerts([responder, 'sos'], [responder, 'all_clear']);
});

test('an SOS goes with the last known position marked stale, and the first live fix follows at once', async () => {
  const { scenario, phone, trigger, sensors, deliverFix, getSos } = await startTriggerScenario();
  sensors.lastKnownFix = { lat: 1, lng: 36, accuracyM: 10, time: START_TIME - 10 * MINUTE_MS };
  trigger.press();
  await scenario.advance(3 * SECOND_MS);
  await phone.waitUntilSynced();
  expect(getSos()).toMatchObject({ lat: 1, stale: true });
  await deliverFix(NAIROBI);
  await phone.waitUntilSynced();
  expect(getSos()).toMatchObject({ ...NAIROBI, stale: false });
  await scenario.expectAlertCounts({ sos: 1 });
});

test('a long time offline queues few positions, and keeps the time of the SOS and the latest fix', async () => {
  const { scenario, phone, trigger, deliverFix, getSos } = await startTriggerScenario();
  phone.cutNetwork();
  trigger.press();
  trigger.sendNow();
  for (const lat of range(20)) {
    scenario.clock.advance(REPORT_INTERVAL_MS);
    await deliverFix({ lat, lng: 36 });
  }
  expect(phone.listEntries('pending')).toHaveLength(1 + MAX_QUEUED_REPORT_COUNT);
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect(getSos()).toMatchObject({ lat: 19, createdAt: '2030-03-04T08:00:00.000Z' });
  await scenario.expectAlertCounts({ sos: 3 });
});

test('a missed timer makes the phone report its position and battery', async () => {
  const { scenario, phone, worker, manager, sensors, deliverFix } = await startTriggerScenario();
  await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  await phone.waitUntilSynced();
  await expect.poll(() => sensors.listeners.size).toBe(1);
  await deliverFix(NAIROBI);
  await phone.waitUntilSynced();
  expect(await listEmergencies(manager)).toMatchObject([{ position: NAIROBI, batteryLevel: 0.5 }]);
  await scenario.expectAlertCounts({ timer_missed: 1 });
});

test('the newest fix follows as soon as a queued SOS has arrived', async () => {
  const { scenario, phone, trigger, responder, deliverFix } = await startTriggerScenario();
  phone.cutNetwork();
  trigger.press();
  await deliverFix({ lat: 1, lng: 36 });
  trigger.sendNow();
  scenario.clock.advance(SECOND_MS);
  await deliverFix(NAIROBI);
  await phone.goOnline();
  await expect.poll(() => listEmergencies(responder)).toMatchObject([{ position: NAIROBI }]);
  await scenario.expectAlerts([responder, 'sos']);
});
