import { MINUTE_MS, SECOND_MS, toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';
import { START_TIME, startStandardScenario } from '../support/scenario';
import {
  DURESS_PIN,
  enterPin,
  findOpenEmergency,
  NAIROBI,
  raiseSos,
  setPins,
  startSosScenario,
  startTimer,
} from './support';

const GOMA = { lat: -1.6792, lng: 29.2228 };
const reportLocation = (actor, fields) => actor.put('/me/location', { accuracyM: 10, ...fields });

test('an SOS without a fix shows the position that the server had', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await reportLocation(worker, GOMA);
  await scenario.advance(9 * SECOND_MS);
  await raiseSos(worker, {});
  await scenario.expectAlerts([responder, 'sos']);
  expect((await findOpenEmergency(responder)).position).toMatchObject({
    ...GOMA,
    at: toTimestamp(START_TIME),
  });
});

test('a battery level without a fix reaches the emergency, with its time', async () => {
  const { scenario, worker, responder, path } = await startSosScenario();
  await scenario.advance(SECOND_MS);
  await worker.put(path, { batteryLevel: 0.1 });
  expect(await findOpenEmergency(responder)).toMatchObject({
    batteryLevel: 0.1,
    batteryAt: toTimestamp(START_TIME + SECOND_MS),
  });
});

async function enterDuressPinOffDuty() {
  const context = await startStandardScenario();
  const { scenario, worker } = context;
  await Promise.all([setPins(worker), worker.patch('/me', { offDuty: true })]);
  await enterPin(worker, DURESS_PIN, { position: GOMA });
  await scenario.expectAlertCounts({ duress: 2 });
  return context;
}

test('the position sent with a duress PIN reaches responders, even off duty', async () => {
  const { responder } = await enterDuressPinOffDuty();
  expect((await findOpenEmergency(responder)).position).toMatchObject(GOMA);
});

test('a later routine position moves a duress emergency', async () => {
  const { scenario, worker, responder } = await enterDuressPinOffDuty();
  await scenario.advance(SECOND_MS);
  await reportLocation(worker, NAIROBI);
  expect((await findOpenEmergency(responder)).position).toMatchObject(NAIROBI);
});

test.each([
  ['going off duty', ({ worker }) => worker.patch('/me', { offDuty: true })],
  ['being deactivated', ({ worker, admin }) => admin.patch(`/users/${worker.id}`, { active: false })],
])('%s keeps the position under a running timer', async (_name, changeUser) => {
  const context = await startStandardScenario();
  const { scenario, worker, manager } = context;
  await reportLocation(worker, GOMA);
  await startTimer(worker);
  await changeUser(context);
  await scenario.advance(7 * MINUTE_MS);
  await scenario.expectAlerts([manager, 'timer_missed']);
  expect((await findOpenEmergency(manager)).position).toMatchObject(GOMA);
});
