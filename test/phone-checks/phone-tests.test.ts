import { PHONE_TEST_DELAY_MS, PHONE_TEST_TIMEOUT_MS } from '@safety/core/phone-checks/endpoints';
import { toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';
import { raiseSos } from '../emergencies/support';
import { START_TIME, startStandardScenario } from '../support/scenario';

async function startTest() {
  const context = await startStandardScenario();
  await context.responder.patch('/me', { pushId: 'first-phone', pushPlatform: 'android' });
  await context.responder.post('/me/phone-tests');
  return context;
}

async function receiveTestId(scenario) {
  await scenario.advance(PHONE_TEST_DELAY_MS);
  return scenario.pushes.at(-1).refId;
}

const listPhones = async (admin, { id }) =>
  (await admin.get('/phone-checks')).items.filter(({ userId }) => userId === id);

const readSosChannels = async (actor) => (await actor.get('/me/cover')).sos[0].people[0].channels;

const listPhoneGaps = async (admin) =>
  (await admin.get('/readiness')).gaps
    .filter(({ kind }) => kind === 'phone_may_not_ring')
    .map(({ description }) => description);

test('a test pushes at emergency urgency, once the user has had time to lock the phone', async () => {
  const { scenario } = await startTest();
  await scenario.advance(PHONE_TEST_DELAY_MS - 1);
  expect(scenario.pushes).toEqual([]);

  await scenario.advance(1);
  expect(scenario.pushes).toMatchObject([{ kind: 'phone_test', hints: { urgency: 'emergency' } }]);
});

test("a test does not ring the user's other phone", async () => {
  const { scenario, org, responder } = await startTest();
  await (await org.createActor(responder.user)).patch('/me', { pushId: 'second-phone' });
  await scenario.advance(PHONE_TEST_DELAY_MS);
  expect(scenario.pushes).toMatchObject([{ pushId: 'first-phone' }]);
});

test('a double tap starts one test', async () => {
  const { scenario, responder } = await startTest();
  await responder.post('/me/phone-tests');
  await scenario.advance(PHONE_TEST_DELAY_MS);
  expect(scenario.pushes).toHaveLength(1);
});

test('an admin sees when a responder last passed', async () => {
  const { scenario, responder, admin } = await startTest();
  await responder.post(`/me/phone-tests/${await receiveTestId(scenario)}/pass`);
  expect(await listPhones(admin, responder)).toMatchObject([{ testPassedAt: toTimestamp(START_TIME) }]);
});

test('a pass ends when its phone is signed out', async () => {
  const { scenario, responder, admin } = await startTest();
  await responder.post(`/me/phone-tests/${await receiveTestId(scenario)}/pass`);

  const { signOutToken } = await responder.get('/auth/session');
  await scenario.request('POST', '/auth/revoke', { signOutToken });

  expect(await listPhones(admin, responder)).toMatchObject([{ deviceId: null, testPassedAt: null }]);
});

test("one phone cannot pass with another phone's push", async () => {
  const { scenario, org, responder } = await startTest();
  const otherPhone = await org.createActor(responder.user);
  const response = await otherPhone.request('POST', `/me/phone-tests/${await receiveTestId(scenario)}/pass`);
  expect(response.status).toBe(409);
});

test('a push that is noticed too late does not pass', async () => {
  const { scenario, responder } = await startTest();
  const testId = await receiveTestId(scenario);
  await scenario.advance(PHONE_TEST_TIMEOUT_MS);
  const { body } = await responder.request('POST', `/me/phone-tests/${testId}/pass`);
  expect(body.detail).toBe('This test has expired. Start a new one.');
});

test.each([
  ['a push sender', { pushSender: null }, 'This server does not send pushes.'],
  ['a push token', {}, 'This phone is not registered for pushes yet.'],
])('without %s, a test is refused with the reason', async (_name, options, expected) => {
  const { responder } = await startStandardScenario(options);
  expect((await responder.request('POST', '/me/phone-tests')).body.detail).toBe(expected);
});

test('a failed test is a gap in readiness until a test passes', async () => {
  const { scenario, responder, admin } = await startTest();
  await responder.post('/me/phone-tests/fail');
  expect(await listPhoneGaps(admin)).toEqual(['Ray Responder’s phone may not ring: its last test failed']);

  await responder.post(`/me/phone-tests/${await receiveTestId(scenario)}/pass`);
  expect(await listPhoneGaps(admin)).toEqual([]);
});

test('a push to a phone that failed its test does not count as cover', async () => {
  const { worker, responder } = await startTest();
  await responder.post('/me/phone-tests/fail');
  expect(await readSosChannels(worker)).not.toContain('push');
});

test("a failed test leaves the cover that the user's other phone gives", async () => {
  const { org, worker, responder } = await startTest();
  await (await org.createActor(responder.user)).patch('/me', { pushId: 'second-phone' });
  await responder.post('/me/phone-tests/fail');
  expect(await readSosChannels(worker)).toContain('push');
});

test('a phone that failed its test is still sent an SOS', async () => {
  const { scenario, worker, responder } = await startTest();
  await responder.post('/me/phone-tests/fail');
  await raiseSos(worker);
  await scenario.settle();
  expect(scenario.pushes).toMatchObject([{ pushId: 'first-phone', kind: 'sos' }]);
  await scenario.expectAlertKindsAmong('sos');
});

test('only a setting that can silence an emergency, on the phone of someone who is alerted, is a gap', async () => {
  const { worker, manager, responder, admin } = await startStandardScenario();
  await worker.put('/me/phone-check', { problems: ['doNotDisturb'], geofenceKeys: [] });
  await manager.put('/me/phone-check', { problems: ['exactAlarms'], geofenceKeys: [] });
  await responder.put('/me/phone-check', { problems: ['doNotDisturb'], geofenceKeys: [] });

  expect(await listPhoneGaps(admin)).toEqual([
    'Ray Responder’s phone may not ring: Do Not Disturb can silence it',
  ]);
});
