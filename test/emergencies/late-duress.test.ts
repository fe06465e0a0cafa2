import { randomUUID } from 'node:crypto';
import { sealPin } from '@safety/core/emergencies/pins/cryptography';
import { timerCommands } from '@safety/core/timers/commands';
import { expect, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';
import { DURESS_PIN, findOpenEmergency, setPins, startTimer } from './support';

/** The worker has checked in with the duress PIN, offline. */
async function queueDuressCheckIn() {
  const context = await startStandardScenario();
  const { scenario, worker } = context;
  const pinSet = await setPins(worker);
  const {
    timer: { id },
  } = await startTimer(worker);
  const phone = await startHeadlessPhone(scenario, worker);
  phone.cutNetwork();
  await phone.enqueue(
    timerCommands.updateTimer,
    { id },
    { action: 'check_in', sealedPin: sealPin(pinSet, id, DURESS_PIN) },
  );
  return { ...context, phone };
}

test('a queued duress PIN raises the alarm although the PINs were reset meanwhile', async () => {
  const { scenario, worker, admin, phone } = await queueDuressCheckIn();
  await admin.delete(`/users/${worker.id}/pins`);
  await phone.goOnline();
  await scenario.expectAlertCounts({ duress: 2 });
});

test('a queued duress PIN raises the alarm once, although the phone signed out and in again', async () => {
  const { scenario, worker, responder, phone } = await queueDuressCheckIn();
  await phone.client.signOut();
  phone.restoreNetwork();
  await phone.client.handleNetworkChange();
  await scenario.expectAlertCounts({ duress: 2 });
  await phone.signIn(worker);
  await phone.waitUntilSynced();
  expect((await findOpenEmergency(responder)).causes).toHaveLength(1);
});

test.each([
  ['timers', { action: 'check_in' }],
  ['sos', { action: 'resolve' }],
  ['emergencies', { action: 'close', outcome: 'safe' }],
])('a duress PIN raises the alarm although its record in /%s does not exist', async (collection, body) => {
  const { scenario, worker } = await startStandardScenario();
  await setPins(worker);
  expect(
    (await worker.request('PATCH', `/${collection}/${randomUUID()}`, { ...body, pin: DURESS_PIN })).status,
  ).toBe(404);
  await scenario.expectAlertCounts({ duress: 2 });
});
