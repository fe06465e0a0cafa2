import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { DURESS_PIN, SAFE_PIN } from '../emergencies/support';
import { createTestDatabase } from '../support/database';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';

const POSITION = { lat: -1.2911117, lng: 36.8222227, accuracyM: 5 };
const PUSH_TOKEN = 'push-token-of-ray';
const NEW_PASSWORD = 'a brand new password';
const WRITTEN_TABLES = ['credentials', 'emergencies', 'pin_sets', 'presence', 'sessions', 'users'];

/** Sends a request with each kind of secret, and returns the statuses. */
async function sendSecrets({ scenario, worker, responder }) {
  const responses = [
    await scenario.request('POST', '/auth/sign-in', { email: worker.email, password: TEST_PASSWORD }),
    await responder.request('PATCH', '/me', { pushId: PUSH_TOKEN }),
    await worker.request('PUT', '/me/location', POSITION),
    await worker.request('PUT', `/sos/${randomUUID()}`, POSITION),
    await worker.request('PUT', '/me/pins', { newPins: { safePin: SAFE_PIN, duressPin: DURESS_PIN } }),
    await worker.request('PUT', '/me/password', {
      currentPassword: TEST_PASSWORD,
      newPassword: NEW_PASSWORD,
    }),
  ];
  await scenario.settle();
  return responses.map(({ status }) => status);
}

function listLoggedSecrets({ scenario, worker, responder }) {
  // An id or a process id could contain a PIN's four digits by chance.
  const log = JSON.stringify(scenario.logEntries, (key, value) =>
    ['id', 'pid', 'time', 'hostname'].includes(key) ? undefined : value,
  );
  const secrets = [
    worker.token,
    responder.token,
    PUSH_TOKEN,
    TEST_PASSWORD,
    NEW_PASSWORD,
    '$argon2',
    'privateKey',
  ];
  return [
    ...[...secrets, POSITION.lat, POSITION.lng].filter((secret) => log.includes(secret)),
    ...[SAFE_PIN, DURESS_PIN].filter((pin) => new RegExp(`\\b${pin}\\b`).test(log)),
  ];
}

test('no secret reaches the log when requests succeed and a push fails', async () => {
  const pushSender = { send: (pushId) => Promise.reject(new Error(`Cannot reach ${pushId}`)) };
  const context = await startStandardScenario({ pushSender });
  expect(await sendSecrets(context)).toEqual([200, 200, 204, 200, 200, 204]);
  expect(listLoggedSecrets(context)).toEqual([]);
  await context.scenario.expectAlerts([context.responder, 'sos']);
});

test.each([
  ['detail', () => 'false'],
  ['message', (table) => `${table}::text::integer = 0`],
])("no secret reaches the log when a database error's %s quotes the row", async (_part, buildCheck) => {
  const context = await startStandardScenario({ databaseUrl: await createTestDatabase() });
  for (const table of WRITTEN_TABLES)
    await context.scenario.querySql(`ALTER TABLE ${table} ADD CHECK (${buildCheck(table)}) NOT VALID`);
  expect(await sendSecrets(context)).toEqual([500, 500, 500, 500, 500, 500]);
  expect(context.scenario.takeLoggedErrors()).toHaveLength(6);
  expect(listLoggedSecrets(context)).toEqual([]);
});

test('no secret reaches the log when a body is not valid JSON', async () => {
  const context = await startStandardScenario();
  const body = Buffer.from(`{"password": ${TEST_PASSWORD}}`);
  const { status } = await context.scenario.request('POST', '/auth/sign-in', body, {
    'content-type': 'application/json',
  });
  expect([status, listLoggedSecrets(context)]).toEqual([400, []]);
});
