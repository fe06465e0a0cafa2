import { sealPin } from '@safety/core/emergencies/pins/cryptography';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { startSmsScenario, WORKER_NUMBER } from '../channels/sms-scenario';
import {
  DURESS_PIN,
  raiseSos,
  registerPushToken,
  SAFE_PIN,
  setPins,
  startTimer,
} from '../emergencies/support';
import { PROFILE, PROFILE_PATH } from '../handling/support';
import { startStandardScenario } from '../support/scenario';
import { TEST_SECRETS_KEY } from '../support/server-process';
import { listGapKinds, loseSecretsKey, restartWith } from './support';

test('an SOS still reaches the app and the push of a responder', async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await Promise.all([setPins(worker), registerPushToken(responder)]);
  await loseSecretsKey(scenario);

  await raiseSos(worker);
  await scenario.settle();

  await scenario.expectAlerts([responder, 'sos']);
  expect(scenario.pushes).toMatchObject([{ pushId: `token-${responder.id}`, kind: 'sos' }]);
});

test('neither PIN ends a timer, typed or sealed, so the timer alarms', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const pinSet = await setPins(worker);
  const { path, timer } = await startTimer(worker);
  await loseSecretsKey(scenario);

  for (const proof of [SAFE_PIN, DURESS_PIN].flatMap((pin) => [
    { pin },
    { sealedPin: sealPin(pinSet, timer.id, pin) },
  ])) {
    const { status, body } = await worker.request('PATCH', path, { action: 'cancel', ...proof });
    expect([status, body.detail]).toEqual([400, expect.stringContaining('cannot check your PIN')]);
  }
  await scenario.advance(7 * MINUTE_MS);

  await scenario.expectAlerts([manager, 'timer_missed']);
});

test("a person's PINs are marked as unreadable for as long as the key is missing", async () => {
  const { scenario, worker } = await startStandardScenario();
  async function readFlag() {
    await scenario.settle();
    return (await worker.sync()).list('pinSet')[0].isUnreadable;
  }
  await setPins(worker);
  expect(await readFlag()).toBe(false);

  await loseSecretsKey(scenario);
  expect(await readFlag()).toBe(true);

  await restartWith(scenario, { SECRETS_KEY: TEST_SECRETS_KEY });
  expect(await readFlag()).toBe(false);
});

test('an admin can reset their own PINs only while those are unreadable', async () => {
  const { scenario, admin } = await startStandardScenario();
  const resetOwnPins = async () => (await admin.request('DELETE', `/users/${admin.id}/pins`)).status;
  await setPins(admin);
  expect(await resetOwnPins()).toBe(403);

  await loseSecretsKey(scenario);

  expect(await resetOwnPins()).toBe(204);
});

test('a person checks in again once an admin has reset their PINs', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  await setPins(worker);
  const { path } = await startTimer(worker);
  await loseSecretsKey(scenario);

  await admin.delete(`/users/${worker.id}/pins`);

  expect((await worker.patch(path, { action: 'cancel' })).endedAt).not.toBeNull();
  expect(await listGapKinds(admin, 'unreadable')).toEqual([]);
});

test('Readiness lists the gateway and the PINs, and no longer counts a text as reaching a responder', async () => {
  const { scenario, admin, worker, responder } = await startSmsScenario();
  const isResponderUnreachable = async () =>
    (await admin.get('/readiness')).gaps.some(
      ({ kind, id }) => kind === 'unreachable_person' && id === responder.id,
    );
  await setPins(worker);
  expect(await isResponderUnreachable()).toBe(false);

  await loseSecretsKey(scenario);

  expect(await listGapKinds(admin, 'unreadable')).toEqual(['unreadable_sms_gateway', 'unreadable_pins']);
  expect(await isResponderUnreachable()).toBe(true);
});

test('Readiness says that emergency profiles must be entered again, without saying whose', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  await worker.put(PROFILE_PATH, PROFILE);

  await loseSecretsKey(scenario);

  const gaps = (await admin.get('/readiness')).gaps.filter(
    ({ kind }) => kind === 'unreadable_emergency_profiles',
  );
  expect(gaps).toHaveLength(1);
  expect(JSON.stringify(gaps)).not.toContain(worker.name);
});

test('a texted SOS still arrives', async () => {
  const { scenario, responder, receiveText } = await startSmsScenario();
  await loseSecretsKey(scenario);

  await receiveText(WORKER_NUMBER, 'SOS');
  await scenario.settle();

  const alerts = await scenario.takeAlerts();
  expect(alerts).toContainEqual(expect.objectContaining({ kind: 'sos', recipientId: responder.id }));
});
