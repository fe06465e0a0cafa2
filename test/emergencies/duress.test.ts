import { randomUUID } from 'node:crypto';
import { isPlausiblePin, sealPin } from '@safety/core/emergencies/pins/cryptography';
import { MINUTE_MS } from '@safety/core/time';
import { isNull, omitBy, range, without } from 'es-toolkit';
import { expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';
import {
  DURESS_PIN,
  enterPin,
  findOpenEmergency,
  listEmergencies,
  NAIROBI,
  raiseSos,
  registerPushToken,
  SAFE_PIN,
  setPins,
  startMissedTimerScenario,
  startTimer,
} from './support';

async function startPinScenario() {
  const context = await startStandardScenario();
  return { ...context, pinSet: await setPins(context.worker) };
}

async function resolveSosUnderDuress() {
  const context = await startPinScenario();
  const { scenario, worker, manager, responder } = context;
  const raised = await raiseSos(worker);
  await scenario.expectAlerts([responder, 'sos']);
  await worker.patch(raised.path, { action: 'resolve', pin: DURESS_PIN });
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
  return { ...context, ...raised };
}

test('what the phone stores leaves at least 500 candidates for each PIN', async () => {
  const { pinSet } = await startPinScenario();
  const pins = range(10_000).map((number) => String(number).padStart(4, '0'));
  expect(Object.keys(omitBy(pinSet, isNull)).sort()).toEqual([
    'checksums',
    'id',
    'isUnreadable',
    'orgId',
    'publicKey',
  ]);
  expect(pins.filter((pin) => isPlausiblePin(pinSet, pin)).length).toBeGreaterThanOrEqual(1000);
});

test('the phone catches most PINs with one wrong digit', async () => {
  const { pinSet } = await startPinScenario();
  const typos = without(
    range(40).map((number) => [...SAFE_PIN].with(number % 4, Math.floor(number / 4)).join('')),
    SAFE_PIN,
  );
  expect(typos.filter((pin) => !isPlausiblePin(pinSet, pin)).length / typos.length).toBeGreaterThan(0.85);
});

test('two seals of one PIN differ', async () => {
  const { pinSet } = await startPinScenario();
  expect(sealPin(pinSet, pinSet.id, SAFE_PIN)).not.toBe(sealPin(pinSet, pinSet.id, SAFE_PIN));
});

test('a missing, wrong, corrupt or replayed PIN ends neither an SOS nor a missed timer', async () => {
  const { scenario, worker, manager, responder, pinSet } = await startPinScenario();
  const timer = await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  const sos = await raiseSos(worker);
  await scenario.expectAlertCounts({ timer_missed: 1, sos: 2 });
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
  await scenario.expectAlerts([manager, 'wrong_pins'], [responder, 'wrong_pins']);
});

test('extending a timer that is on time takes a PIN', async () => {
  const { worker } = await startPinScenario();
  const { path } = await startTimer(worker);
  expect((await worker.request('PATCH', path, { action: 'extend' })).status).toBe(400);
  expect((await worker.patch(path, { action: 'extend', pin: SAFE_PIN })).extensions).toBe(1);
});

test('an on-time extension from before the PINs were set is kept when it arrives late', async () => {
  const { scenario, worker, manager, path } = await startMissedTimerScenario();
  await setPins(worker);
  const timer = await worker.patch(path, { action: 'extend' }, formatQueuedHeader(3 * MINUTE_MS));
  expect(timer.state).toBe('running');
  await scenario.expectAlerts([manager, 'all_clear']);
});

test('the duress PIN on a missed timer alerts responders and the managers who were already alerted', async () => {
  const { scenario, worker, manager, responder } = await startPinScenario();
  const { path } = await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  await scenario.expectAlerts([manager, 'timer_missed']);
  expect((await worker.patch(path, { action: 'check_in', pin: DURESS_PIN })).state).toBe('checked_in');
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
});

test('resolving an SOS under duress leaves its emergency open, without the phone number', async () => {
  const { manager, emergencyPath } = await resolveSosUnderDuress();
  expect(await manager.get(emergencyPath)).toMatchObject({
    kind: 'duress',
    state: 'open',
    subjectPhone: null,
    position: NAIROBI,
  });
});

test('everyone who can see a person under duress is warned', async () => {
  const { worker, manager, responder, admin } = await resolveSosUnderDuress();
  for (const actor of [manager, responder, admin])
    expect((await actor.sync()).get('duressWarning', worker.id), actor.name).toBeDefined();
});

async function missTimerUnderDuress() {
  const context = await startPinScenario();
  const { scenario, worker, manager, responder } = context;
  const { path } = await startTimer(worker, { repeats: true });
  await worker.patch(path, { action: 'check_in', pin: DURESS_PIN });
  const [{ emergencyId }] = await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
  await responder.patch(`/emergencies/${emergencyId}`, { action: 'acknowledge' });
  await scenario.advance(7 * MINUTE_MS);
  await scenario.expectAlerts([manager, 'timer_missed'], [responder, 'escalation']);
  return { ...context, path };
}

test('the alert for a timer missed under duress says not to call', async () => {
  const { manager } = await missTimerUnderDuress();
  const { wording } = (await manager.sync()).list('alert').find(({ kind }) => kind === 'timer_missed');
  expect(wording.title + wording.text).toMatch(/do not call/i);
});

test('a later safe PIN sends no all-clear', async () => {
  const { scenario, worker, manager, path } = await missTimerUnderDuress();
  await worker.patch(path, { action: 'check_in', pin: SAFE_PIN });
  await scenario.expectAlerts();
  expect(await findOpenEmergency(manager)).toMatchObject({ kind: 'duress' });
});

test('a duress PIN that only unlocked a screen raises the alarm', async () => {
  const { scenario, worker, manager, responder } = await startPinScenario();
  await enterPin(worker, DURESS_PIN);
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
});

test("an admin's own duress PIN changes nothing that they see on Channels", async () => {
  const { scenario, admin, responder } = await startStandardScenario();
  await Promise.all([registerPushToken(responder), setPins(admin)]);
  const channels = await admin.get('/channels');
  await enterPin(admin, DURESS_PIN);
  await scenario.advance(MINUTE_MS);
  await scenario.expectAlerts([responder, 'duress']);
  expect(await admin.get('/channels')).toEqual(channels);
});

test('a second duress PIN opens no second emergency', async () => {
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
  const { scenario, worker, manager, responder } = await startPinScenario();
  await worker.put('/me/pins', { pin: DURESS_PIN, newPins: null });
  expect((await worker.sync()).list('pinSet')).toEqual([]);
  await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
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

test('ending the duress cause lifts the warning, although a later cause stays open', async () => {
  const { scenario, worker, manager, responder, emergencyPath } = await resolveSosUnderDuress();
  await raiseSos(worker);
  await scenario.expectAlertCounts({ sos: 2 });
  await responder.patch(emergencyPath, { action: 'close', outcome: 'assisted', causeCount: 2 });
  expect((await manager.sync()).list('duressWarning')).toEqual([]);
});
