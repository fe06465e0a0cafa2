import { DAY_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { holdOrgLock, listLockWaiters } from '../support/database';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';

const signIn = (scenario, email, password = TEST_PASSWORD) =>
  scenario.request('POST', '/auth/sign-in', { email, password });

test('sign-in ignores the letter case and outer spaces of the email', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { status, body } = await signIn(scenario, `  ${worker.email.toUpperCase()} `);
  expect(status).toBe(200);
  expect(body.user).toMatchObject({ id: worker.id, role: 'worker' });
});

test('an unknown account, a wrong password and a deactivated account get the same answer', async () => {
  const { scenario, admin, worker, manager } = await startStandardScenario();
  await admin.patch(`/users/${manager.id}`, { active: false });
  const { status, body } = await signIn(scenario, 'nobody@example.org');
  expect(status).toBe(401);
  expect(await signIn(scenario, worker.email, 'wrong password')).toMatchObject({ status, body });
  expect(await signIn(scenario, manager.email)).toMatchObject({ status, body });
});

test('an account without an organization is told so only after the right password', async () => {
  const { scenario, worker } = await startStandardScenario();
  await scenario.querySql('UPDATE credentials SET org_id = NULL, user_id = NULL WHERE user_id = $1', [
    worker.id,
  ]);
  expect((await signIn(scenario, worker.email, 'wrong password')).body.code).toBe('invalid_credentials');
  expect((await signIn(scenario, worker.email)).body.code).toBe('no_organization');
});

test('passwords are stored as Argon2id hashes', async () => {
  const { scenario, worker } = await startStandardScenario();
  const [row] = await scenario.querySql('SELECT password_hash FROM credentials WHERE user_id = $1', [
    worker.id,
  ]);
  expect(row.password_hash).toMatch(/^\$argon2id\$/);
});

test('sign-out refuses the token and closes its socket on another server process', async () => {
  const { scenario, worker } = await startStandardScenario();
  const live = await worker.withServer(await scenario.startServer()).openLive();
  await worker.post('/auth/sign-out');
  expect((await worker.request('PUT', `/sos/${randomUUID()}`, {})).status).toBe(401);
  await expect.poll(() => live.closeCode).toBe(4401);
});

test('a renewed token outlives the original', async () => {
  const { scenario, worker } = await startStandardScenario();
  await scenario.advance(20 * DAY_MS);
  const { token } = await worker.get('/auth/session');
  await scenario.advance(20 * DAY_MS);
  expect((await worker.request('GET', '/sync')).body.code).toBe('session_expired');
  expect((await worker.request('GET', '/sync', undefined, { authorization: `Bearer ${token}` })).status).toBe(
    200,
  );
});

test('an expired session can raise and follow an SOS, but not report', async () => {
  const { scenario, org, worker, responder } = await startStandardScenario();
  await scenario.advance(59 * DAY_MS);
  const sos = await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.expectAlerts([responder, 'sos']);
  expect((await worker.get('/me/safety')).changes).toEqual([{ type: 'sos', id: sos.id, record: sos }]);
  expect((await worker.request('PUT', `/incidents/${randomUUID()}`, org.buildReport())).status).toBe(401);
});

test('the grace period ends 30 days after the token expired', async () => {
  const { scenario, worker } = await startStandardScenario();
  await scenario.advance(60 * DAY_MS);
  expect((await worker.request('PUT', `/sos/${randomUUID()}`, {})).status).toBe(401);
});

test('a sign-in whose password is replaced while it is being checked gets no session', async () => {
  const { scenario, org, admin, worker } = await startStandardScenario();
  const releaseLock = await holdOrgLock(scenario.databaseUrl, org.id);
  const reset = admin.patch(`/users/${worker.id}`, { password: 'a brand new password' });
  await expect.poll(() => listLockWaiters(scenario.databaseUrl)).toHaveLength(1);
  const response = signIn(scenario, worker.email);
  await expect.poll(() => scenario.querySql('SELECT FROM sign_in_attempts')).toHaveLength(1);
  await releaseLock();
  await reset;
  expect((await response).status).toBe(401);
});
