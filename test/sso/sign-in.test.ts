import { randomUUID } from 'node:crypto';
import { createCodeVerifier } from '@safety/core/sso/pkce';
import { ATTEMPT_LIFETIME_MS } from '@safety/server/sso/attempts';
import { PROVIDER_TIMEOUT_MS } from '@safety/server/sso/provider';
import { expect, test } from 'vitest';
import { Actor } from '../support/actor';
import { startSmtpReceiver } from '../support/smtp-receiver';
import {
  authorize,
  requestFinish,
  requestStart,
  requireSso,
  signInWithSso,
  startSsoScenario,
} from './support';

const NO_ACCOUNT = { status: 401, detail: 'Your organization has not set up this account.' };
const EXPIRED = { status: 401, detail: expect.stringContaining('Start again') };

test('a sign-in gives a working session, and tells the person of the new link once', async () => {
  const { url, emails } = await startSmtpReceiver();
  const { scenario, worker } = await startSsoScenario({ SMTP_URL: url });
  await signInWithSso(scenario, worker.email);
  const { body } = await signInWithSso(scenario, worker.email);

  const session = await new Actor(body.user, body.token, () => scenario.url).get('/auth/session');
  expect(session.user.id).toBe(worker.id);
  await scenario.settle();
  expect(emails.map(({ recipients }) => recipients)).toEqual([[worker.email]]);
});

test("only an active account of the provider's own organization, in its domains, is opened", async () => {
  const { scenario, org, admin, provider, worker, manager } = await startSsoScenario();
  const other = await scenario.createStandardOrg('Other Aid');
  await other.admin.patch(`/users/${other.worker.id}`, { email: 'outsider@relief-works.example' });
  const contractor = await org.addUser('Con Tractor', 'worker', { email: 'con@contractor.example' });
  await admin.patch(`/users/${worker.id}`, { active: false });
  provider.claimsByLogin.unverified = { email: manager.email, email_verified: false };

  const logins = [
    'nobody@relief-works.example',
    'outsider@relief-works.example',
    contractor.email,
    worker.email,
    'unverified',
  ];
  for (const login of logins)
    expect
      .soft((await signInWithSso(scenario, manager.email, { login })).body, login)
      .toMatchObject(NO_ACCOUNT);
});

test("a first sign-in to a manager's account is announced to those whom it can see", async () => {
  const { scenario, manager, worker } = await startSsoScenario();
  await signInWithSso(scenario, manager.email);
  expect((await worker.sync()).list('accessNotice')).toContainEqual(
    expect.objectContaining({
      accountChange: 'companyAccount',
      readers: [expect.objectContaining({ id: manager.id })],
    }),
  );
});

test("a colleague's company account is refused for the address that was typed", async () => {
  const { scenario, worker, manager } = await startSsoScenario();
  const { body } = await signInWithSso(scenario, worker.email, { login: manager.email });
  expect(body).toMatchObject({ status: 401, detail: expect.stringContaining('another email address') });
});

test('starting does not reveal whether an account exists', async () => {
  const { scenario } = await startSsoScenario();
  expect((await requestStart(scenario, 'nobody@relief-works.example')).status).toBe(200);
});

test("claiming a domain does not send another organization's people to the provider", async () => {
  const { scenario, admin, settings } = await startSsoScenario();
  const other = await scenario.createStandardOrg('Other Aid');
  await admin.put('/org/sso', { ...settings, emailDomains: ['other-aid.example'] });
  expect((await requestStart(scenario, other.worker.email)).status).toBe(404);
});

test("a linked subject keeps its account when its address changes to a colleague's", async () => {
  const { scenario, provider, worker, manager } = await startSsoScenario();
  await signInWithSso(scenario, worker.email);
  provider.claimsByLogin[worker.email] = { email: manager.email };
  expect((await signInWithSso(scenario, worker.email)).body.user.id).toBe(worker.id);
});

test('a second subject with the same address is refused until an admin unlinks the first', async () => {
  const { scenario, admin, provider, worker } = await startSsoScenario();
  await signInWithSso(scenario, worker.email);
  provider.claimsByLogin.successor = { email: worker.email };
  const signIn = () => signInWithSso(scenario, worker.email, { login: 'successor' });

  expect((await signIn()).body.detail).toContain('linked to another company account');
  await admin.delete(`/users/${worker.id}/sso-identity`);
  expect((await signIn()).status).toBe(200);
});

test('an answer works once, and only with its own code verifier', async () => {
  const { scenario, worker } = await startSsoScenario();
  const body = await authorize(scenario, worker.email);
  expect((await requestFinish(scenario, { ...body, codeVerifier: createCodeVerifier() })).body).toMatchObject(
    EXPIRED,
  );
  expect((await requestFinish(scenario, body)).status).toBe(200);
  expect((await requestFinish(scenario, body)).body).toMatchObject(EXPIRED);
});

test('an attempt expires', async () => {
  const { scenario, worker } = await startSsoScenario();
  const body = await authorize(scenario, worker.email);
  await scenario.advance(ATTEMPT_LIFETIME_MS);
  expect((await requestFinish(scenario, body)).body).toMatchObject(EXPIRED);
});

test("an answer is not relayed from another organization's callback", async () => {
  const { scenario, worker } = await startSsoScenario();
  const { authorizationResponse } = await authorize(scenario, worker.email);
  const response = await fetch(`${scenario.url}/auth/sso/callback/${randomUUID()}?${authorizationResponse}`, {
    redirect: 'manual',
  });
  expect(response.headers.get('location')).toBe('/console/company-sign-in');
});

test('an ID token is refused unless the published keys verify it', async () => {
  const { scenario, provider, worker } = await startSsoScenario();
  provider.intercept = (request, response) =>
    request.url === '/jwks' && response.setHeader('content-type', 'application/json').end('{"keys": []}');
  expect((await signInWithSso(scenario, worker.email)).status).toBe(503);
});

test('a person whose phone is marked lost is refused, with no hint of the mark', async () => {
  const { scenario, admin, worker } = await startSsoScenario();
  const denial = await signInWithSso(scenario, worker.email, { deny: 'true' });
  await admin.post(`/users/${worker.id}/lost-phone`);
  expect((await signInWithSso(scenario, worker.email)).body).toEqual({ ...denial.body, status: 401 });
});

test("a wrong client secret is explained by the provider's error, and logged", async () => {
  const { scenario, admin, settings, worker } = await startSsoScenario();
  await admin.put('/org/sso', { ...settings, clientSecret: 'outdated' });
  const { body } = await signInWithSso(scenario, worker.email);
  expect(body).toMatchObject({ status: 503, detail: expect.stringContaining('invalid_client') });
  expect(scenario.logEntries).toContainEqual(expect.objectContaining({ msg: 'Company sign-in failed' }));
});

test('a provider that hangs ends the sign-in after the timeout', async () => {
  const { scenario, provider, worker } = await startSsoScenario();
  const body = await authorize(scenario, worker.email);
  const tokenRequest = new Promise((resolve) => {
    provider.intercept = ({ url }) => url === '/token' && (resolve(), true);
  });
  const response = requestFinish(scenario, body);
  await tokenRequest;
  await scenario.advance(PROVIDER_TIMEOUT_MS);
  expect((await response).body).toMatchObject({
    status: 503,
    detail: expect.stringContaining('within 15 s'),
  });
});

test('with the required provider down, a session renews and raises an SOS', async () => {
  const fixture = await startSsoScenario();
  const { scenario, provider, worker, responder } = fixture;
  await requireSso(fixture);
  const { body } = await signInWithSso(scenario, worker.email);
  provider.stop();

  expect((await requestStart(scenario, worker.email)).status).toBe(503);
  const { token } = await new Actor(body.user, body.token, () => scenario.url).get('/auth/session');
  await new Actor(body.user, token, () => scenario.url).put(`/sos/${randomUUID()}`, {});
  await scenario.expectAlerts([responder, 'sos']);
});
