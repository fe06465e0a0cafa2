import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { raiseSos, startSosScenario } from '../emergencies/support';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';
import { runAdminCommand, TEST_SESSION_KEY } from '../support/server-process';

async function changeSessionKey(scenario) {
  await scenario.stopServers();
  scenario.environment = { SESSION_KEY: 'another key that only the tests use' };
  await scenario.startServer();
}

const runRestoreStep = ({ databaseUrl: DATABASE_URL, dataDirectory: DATA_DIR }) =>
  runAdminCommand(['after-restore'], { DATABASE_URL, DATA_DIR, SESSION_KEY: TEST_SESSION_KEY });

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
