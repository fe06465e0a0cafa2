import { isKnownPin, sealPin } from '@safety/core/emergencies/pins/cryptography';
import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { DURESS_PIN, listEmergencies, NAIROBI, raiseSos, SAFE_PIN, setPins, startTimer } from './support';

async function startPinScenario() {
  const context = await startStandardScenario();
  return { ...context, pinSet: await setPins(context.worker) };
}

async function resolveSosUnderDuress() {
  const context = await startPinScenario();
  const { scenario, worker, responder } = context;
  const raised = await raiseSos(worker);
  await scenario.takeAlerts();
  await worker.patch(raised.path, { action: 'resolve', pin: DURESS_PIN });
  const [alert] = await scenario.expectAlerts([responder, 'duress']);
  return { ...context, ...raised, duressPath: `/emergencies/${alert.emergencyId}` };
}

test('the phone can tell a mistyped PIN, but not which of the two is the duress PIN', async () => {
  const { pinSet } = await startPinScenario();
  expect([SAFE_PIN, DURESS_PIN, '0000'].map((pin) => isKnownPin(pinSet, pin))).toEqual([true, true, false]);
  expect(pinSet).toMatchObject({ secret: null, verifiers: [...pinSet.verifiers].sort() });
  expect(sealPin(pinSet, pinSet.id, SAFE_PIN)).not.toBe(sealPin(pinSet, pinSet.id, SAFE_PIN));
});

test('a missing, wrong, corrupt or replayed PIN ends neither an SOS nor a missed timer', async () => {
  const { scenario, worker, pinSet } = await startPinScenario();
  const timer = await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  const sos = await raiseSos(worker);
  await scenario.takeAlerts();
  const endings = [
    [sos.path, 'resolve'],
    ...['check_in', 'cancel', 'finish', 'extend'].map((action) => [timer.path, action]),
  ];
  const proofs = [
    {},
    { pin: '0000' },
    { sealedPin: 'not hex' },
    { sealedPin: sealPin(pinSet, randomUUID(), SAFE_PIN) },
  ];
  for (const [path, action] of endings) {
    for (const proof of proofs)
      expect((await worker.request('PATCH', path, { action, ...proof })).status).toBe(400);
  }
});

test('extending a timer that is on time takes no PIN', async () => {
  const { worker } = await startPinScenario();
  const { path } = await startTimer(worker);
  expect((await worker.patch(path, { action: 'extend' })).extensions).toBe(1);
});

test('the duress PIN on a missed timer alerts responders and the managers who were already alerted', async () => {
  const { scenario, worker, manager, responder } = await startPinScenario();
  const { path } = await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  await scenario.takeAlerts();
  expect((await worker.patch(path, { action: 'check_in', pin: DURESS_PIN })).state).toBe('checked_in');
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
});

test('a duress emergency has the last position, but no phone number and no live trail', async () => {
  const { scenario, worker, responder, path, duressPath } = await resolveSosUnderDuress();
  await scenario.advance(MINUTE_MS);
  await worker.put(path, { lat: 5, lng: 5 });
  expect(await responder.get(duressPath)).toMatchObject({
    state: 'open',
    subjectPhone: null,
    position: NAIROBI,
    trail: [],
  });
});

test('neither the safe PIN nor closing the original SOS ends a duress emergency', async () => {
  const { worker, responder, path, emergencyPath, duressPath } = await resolveSosUnderDuress();
  await worker.patch(path, { action: 'resolve', pin: SAFE_PIN });
  await responder.patch(emergencyPath, { action: 'close', outcome: 'safe' });
  expect((await responder.get(duressPath)).state).toBe('open');
});

test('a second duress PIN escalates the open duress emergency instead of opening another', async () => {
  const { scenario, worker, manager, responder } = await startPinScenario();
  const { path } = await startTimer(worker, { repeats: true });
  await worker.patch(path, { action: 'check_in', pin: DURESS_PIN });
  await worker.patch(path, { action: 'check_in', pin: DURESS_PIN });
  await scenario.expectAlerts([responder, 'duress'], [manager, 'duress']);
  expect(await listEmergencies(responder)).toHaveLength(1);
});

test('changing or removing PINs takes a current PIN', async () => {
  const { worker } = await startPinScenario();
  for (const body of [{ newPins: null }, { pin: '0000', newPins: { safePin: '1111', duressPin: '2222' } }]) {
    expect((await worker.request('PUT', '/me/pins', body)).status).toBe(400);
  }
});

test('removing PINs with the duress PIN succeeds and raises the alarm', async () => {
  const { scenario, worker, responder } = await startPinScenario();
  await worker.put('/me/pins', { pin: DURESS_PIN, newPins: null });
  expect((await worker.sync()).list('pinSet')).toEqual([]);
  await scenario.expectAlerts([responder, 'duress']);
});

test("an admin can reset another person's PINs but not their own", async () => {
  const { worker, admin } = await startPinScenario();
  await admin.delete(`/users/${worker.id}/pins`);
  expect((await worker.sync()).list('pinSet')).toEqual([]);
  expect((await admin.request('DELETE', `/users/${admin.id}/pins`)).status).toBe(403);
});

test('logs and receipts hold neither a PIN nor a sign of duress', async () => {
  const { scenario } = await resolveSosUnderDuress();
  const text = JSON.stringify([scenario.logEntries, await scenario.querySql('SELECT * FROM receipts')]);
  expect(text).not.toMatch(new RegExp(`"${SAFE_PIN}\\\\?"|"${DURESS_PIN}\\\\?"|duress`));
});
