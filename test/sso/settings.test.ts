import { expect, test } from 'vitest';
import { loseSecretsKey } from '../secrets/support';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { runAdminCommand } from '../support/server-process';
import { TEST_PASSWORD } from '../support/test-org';
import { CLIENT } from './provider';
import { requireSso, signInWithSso, startSsoScenario } from './support';

const signInWithPassword = (scenario, { email }, password = TEST_PASSWORD) =>
  scenario.request('POST', '/auth/sign-in', { email, password });

test('the client secret is in no answer and no table', async () => {
  const { scenario, admin } = await startSsoScenario();
  const stored = [await admin.get('/org/sso'), await scenario.querySql('SELECT * FROM sso_settings')];
  expect(JSON.stringify(stored)).toContain(CLIENT.clientId);
  expect(JSON.stringify(stored)).not.toContain(CLIENT.clientSecret);
});

test('the stored secret is never sent for another client', async () => {
  const { admin, settings } = await startSsoScenario();
  const { body } = await admin.request('PUT', '/org/sso', {
    ...settings,
    clientId: 'other',
    clientSecret: undefined,
  });
  expect(body.errors).toMatchObject([{ path: 'clientSecret' }]);
});

test('an issuer on a private address is refused without a request', async () => {
  const { admin } = await startStandardScenario();
  const receiver = await startHttpReceiver();
  const { body } = await admin.request('PUT', '/org/sso', {
    issuer: receiver.url,
    ...CLIENT,
    emailDomains: ['example.org'],
  });
  expect(body.detail).toContain('ALLOWED_PRIVATE_RANGES');
  expect(receiver.requests).toEqual([]);
});

test("a discovery document's own address is refused as an issuer", async () => {
  const { admin, settings } = await startSsoScenario();
  const issuer = `${settings.issuer}/.well-known/openid-configuration`;
  const { body } = await admin.request('PUT', '/org/sso', { ...settings, issuer });
  expect(body.errors).toEqual([{ path: 'issuer', message: expect.stringContaining('issuer alone') }]);
});

test('an issuer that serves no discovery document is refused', async () => {
  const { admin } = await startStandardScenario({ environment: ALLOW_LOOPBACK });
  const receiver = await startHttpReceiver();
  receiver.respond = (response) => response.writeHead(500).end();
  const { body } = await admin.request('PUT', '/org/sso', {
    issuer: receiver.url,
    ...CLIENT,
    emailDomains: ['example.org'],
  });
  expect(body.errors).toEqual([{ path: 'issuer', message: expect.stringContaining('HTTP 500') }]);
});

test('an admin can require only a client through which they have signed in', async () => {
  const { scenario, admin, settings, worker } = await startSsoScenario();
  const save = async (changes) =>
    (await admin.request('PUT', '/org/sso', { ...settings, ...changes })).status;
  await signInWithSso(scenario, worker.email);
  expect(await save({ required: true })).toBe(409);
  await signInWithSso(scenario, admin.email);
  expect(await save({ required: true })).toBe(200);
  expect(await save({ clientId: 'untried' })).toBe(409);
});

test('once required, passwords work only outside its domains', async () => {
  const fixture = await startSsoScenario();
  const { scenario, org, worker } = fixture;
  const contractor = await org.addUser('Con Tractor', 'worker', { email: 'con@contractor.example' });
  await requireSso(fixture);
  expect((await signInWithPassword(scenario, worker)).body.code).toBe('sso_required');
  expect((await signInWithPassword(scenario, worker, 'a wrong password')).body.code).toBe(
    'invalid_credentials',
  );
  expect((await signInWithPassword(scenario, contractor)).status).toBe(200);
});

test('an admin can allow passwords while the provider is down', async () => {
  const fixture = await startSsoScenario();
  const { scenario, admin, provider, settings, worker } = fixture;
  await requireSso(fixture);
  provider.stop();
  await admin.put('/org/sso', { ...settings, clientSecret: undefined, required: false });
  expect((await signInWithPassword(scenario, worker)).status).toBe(200);
});

test("the operator's command lets an admin back in with a new password", async () => {
  const fixture = await startSsoScenario();
  const { scenario, org, admin } = fixture;
  await requireSso(fixture);
  const { stdout } = await runAdminCommand(
    ['allow-passwords', '--org', org.name, '--admin-email', admin.email],
    {
      DATABASE_URL: scenario.databaseUrl,
    },
  );
  // The command's clock is the database's, and the scenario's is years ahead.
  await scenario.querySql("UPDATE password_links SET expires_at = '2031-01-01'");
  const newPassword = 'a ladder behind the depot';
  await scenario.request('POST', '/auth/set-password', { token: stdout.trim().split('#')[1], newPassword });
  expect((await signInWithPassword(scenario, admin, newPassword)).status).toBe(200);
});

test('Readiness lists a client secret whose key is lost', async () => {
  const { scenario, admin } = await startSsoScenario();
  await loseSecretsKey(scenario);
  expect((await admin.get('/readiness')).gaps.map(({ kind }) => kind)).toContain('unreadable_sso_secret');
});

test('erasure deletes the link to the company account', async () => {
  const { scenario, admin, worker } = await startSsoScenario();
  await signInWithSso(scenario, worker.email);
  expect((await worker.get('/me/data')).companyAccounts).toHaveLength(1);
  await admin.delete(`/users/${worker.id}/personal-data`);
  expect(await scenario.querySql('SELECT FROM sso_identities')).toEqual([]);
});
