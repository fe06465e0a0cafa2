import { randomUUID } from 'node:crypto';
import { sosCommands } from '@safety/core/sos/commands';
import { describe, expect, test } from 'vitest';
import { raiseSos, registerPushToken, startSosScenario, startTimer } from '../emergencies/support';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';
import { runAdminCommand, TEST_SESSION_KEY } from '../support/server-process';

const NEW_PASSWORD = 'a brand new password';

async function changeSessionKey(scenario) {
  await scenario.stopServers();
  scenario.environment = { SESSION_KEY: 'another key that only the tests use' };
  await scenario.startServer();
}

const runRestoreStep = ({ databaseUrl: DATABASE_URL, dataDirectory: DATA_DIR }) =>
  runAdminCommand(['after-restore'], { DATABASE_URL, DATA_DIR, SESSION_KEY: TEST_SESSION_KEY });

async function redeemPasswordLink(scenario, admin, user) {
  const token = new URL((await admin.post(`/users/${user.id}/password-link`)).url).hash.slice(1);
  await scenario.request('POST', '/auth/set-password', { token, newPassword: NEW_PASSWORD });
}

const setPasswordAsAdmin = (_scenario, admin, user) =>
  admin.patch(`/users/${user.id}`, { password: NEW_PASSWORD });

describe.each([
  ['a password link', redeemPasswordLink],
  ['a password that an admin sets', setPasswordAsAdmin],
])('after %s', (_name, replacePassword) => {
  test('an SOS that a phone queued before it arrives', async () => {
    const { scenario, admin, worker, responder } = await startStandardScenario();
    const phone = await startHeadlessPhone(scenario, worker);
    phone.cutNetwork();
    await phone.enqueue(sosCommands.raiseSos, { id: randomUUID() }, {});
    await replacePassword(scenario, admin, worker);
    await phone.goOnline();
    await expect.poll(() => phone.listEntries('pending')).toEqual([]);
    await scenario.expectAlerts([responder, 'sos']);
  });
});

test('after a new password, an old session still checks in and reports its position', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const { path } = await startTimer(worker);
  await redeemPasswordLink(scenario, admin, worker);
  const responses = [
    await worker.request('PUT', '/me/location', { lat: -1.29, lng: 36.82 }),
    await worker.request('PATCH', path, { action: 'check_in' }),
  ];
  expect(responses.map(({ status }) => status)).toEqual([204, 200]);
});

test('after a new password, an old session loses its pushes and cannot register again', async () => {
  const { scenario, admin, responder } = await startStandardScenario();
  await registerPushToken(responder);
  await redeemPasswordLink(scenario, admin, responder);
  expect((await responder.request('PATCH', '/me', { pushId: 'another-token' })).status).toBe(401);
  expect((await admin.get(`/users/${responder.id}/devices`)).items).toMatchObject([
    { isRestricted: true, receivesPush: false },
  ]);
});

test('signing in again ends the restricted session', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  await worker.post('/auth/sign-out');
  const phone = await startHeadlessPhone(scenario, worker);
  await redeemPasswordLink(scenario, admin, worker);
  await phone.session.sync();
  await expect.poll(() => phone.session.state.getState().isExpired).toBe(true);

  await phone.client.signIn(scenario.url, { email: worker.email, password: NEW_PASSWORD });

  await expect
    .poll(async () => (await admin.get(`/users/${worker.id}/devices`)).items)
    .toMatchObject([{ isRestricted: false }]);
});

describe.each([
  ['a change of SESSION_KEY', changeSessionKey],
  ['the restore step', runRestoreStep],
])('after %s', (_name, interrupt) => {
  test('an old session can raise an SOS, but cannot sync', async () => {
    const { scenario, worker, responder } = await startStandardScenario();
    await interrupt(scenario);
    await raiseSos(worker);
    await scenario.expectAlerts([responder, 'sos']);
    expect((await responder.request('GET', '/sync')).status).toBe(401);
  });
});

test("a token with a session's id and another signature cannot raise an SOS", async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await changeSessionKey(scenario);
  worker.token = worker.token.split('.').with(2, responder.token.split('.')[2]).join('.');
  expect((await worker.request('PUT', `/sos/${randomUUID()}`, {})).status).toBe(401);
});

/** Leaves the database as a backup from before the sign-in would. */
async function loseSessionAndSos() {
  const context = await startSosScenario();
  const { scenario, worker } = context;
  const phone = await startHeadlessPhone(scenario, worker);
  await scenario.stopServers();
  await scenario.querySql(
    "TRUNCATE sessions, sos, emergencies, alerts CASCADE; DELETE FROM changes WHERE record_type IN ('sos', 'emergency', 'alert')",
  );
  await scenario.startServer();
  await phone.session?.refresh();
  await expect.poll(() => phone.client.state.getState().status).toBe('signedOut');
  return { ...context, phone };
}

test('a phone that was signed out with an SOS open says so, after a relaunch too', async () => {
  const { phone } = await loseSessionAndSos();
  await phone.launch();
  expect(phone.client.state.getState()).toMatchObject({ hasOpenAlarm: true });
});

test('the next sign-in sends that SOS again', async () => {
  const { scenario, phone, worker, responder } = await loseSessionAndSos();
  await phone.signIn(worker);
  await phone.waitUntilSynced();
  await scenario.expectAlerts([responder, 'sos']);
});
