import { PASSWORD_LINK_LIFETIME_MS } from '@safety/core/administration/endpoints';
import { MAX_FAILURES } from '@safety/server/accounts/sign-in-throttle';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';
import { TEST_PASSWORD } from '../support/test-org';

const newPassword = 'a brand new password';

async function startScenarioWithLink(options) {
  const context = await startStandardScenario(options);
  const link = await context.admin.post(`/users/${context.worker.id}/password-link`);
  const token = new URL(link.url).hash.slice(1);
  const redeemLink = async (password = newPassword) =>
    (await context.scenario.request('POST', '/auth/set-password', { token, newPassword: password })).status;
  return { ...context, link, token, redeemLink };
}

async function getSignInStatus(scenario, { email }, password) {
  return (await scenario.request('POST', '/auth/sign-in', { email, password })).status;
}

test('a link sets the password', async () => {
  const { scenario, worker, redeemLink } = await startScenarioWithLink();
  await redeemLink();
  expect(await getSignInStatus(scenario, worker, newPassword)).toBe(200);
});

test('devices are signed out when a link is used, not when it is created', async () => {
  const { worker, redeemLink } = await startScenarioWithLink();
  expect((await worker.request('GET', '/sync')).status).toBe(200);
  await redeemLink();
  expect((await worker.request('GET', '/sync')).status).toBe(401);
});

test('of two concurrent uses of a link, one succeeds', async () => {
  const { redeemLink } = await startScenarioWithLink();
  expect((await Promise.all([redeemLink(), redeemLink()])).sort()).toEqual([204, 404]);
});

test('a password that is too short does not use up the link', async () => {
  const { redeemLink } = await startScenarioWithLink();
  expect([await redeemLink('short'), await redeemLink()]).toEqual([400, 204]);
});

test.each([
  ['its expiry', ({ scenario }) => scenario.advance(PASSWORD_LINK_LIFETIME_MS)],
  ['a newer link', ({ admin, worker }) => admin.post(`/users/${worker.id}/password-link`)],
  ['a new email', ({ admin, worker }) => admin.patch(`/users/${worker.id}`, { email: 'other@example.org' })],
  [
    'a new password',
    ({ worker }) => worker.put('/me/password', { currentPassword: TEST_PASSWORD, newPassword }),
  ],
  ['deactivation', ({ admin, worker }) => admin.patch(`/users/${worker.id}`, { active: false })],
])('a link is void after %s', async (_name, voidLink) => {
  const context = await startScenarioWithLink();
  await voidLink(context);
  expect(await context.redeemLink()).toBe(404);
});

test('reactivation does not revive a link', async () => {
  const { admin, worker, redeemLink } = await startScenarioWithLink();
  await admin.patch(`/users/${worker.id}`, { active: false });
  await admin.patch(`/users/${worker.id}`, { active: true });
  expect(await redeemLink()).toBe(404);
});

test("the database does not hold a link's token", async () => {
  const { scenario, token } = await startScenarioWithLink();
  const rows = await scenario.querySql('SELECT * FROM password_links');
  expect(rows).toHaveLength(1);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('a link starts with PUBLIC_URL and carries its token in the fragment', async () => {
  const { link } = await startScenarioWithLink({
    environment: { PUBLIC_URL: 'https://safety.example.org/' },
  });
  expect(link.url).toMatch(/^https:\/\/safety\.example\.org\/console\/set-password#[\w-]{43}$/);
});

test('a link is emailed to its owner, and not shown, if the server has SMTP_URL', async () => {
  const { url, emails } = await startSmtpReceiver();
  const { scenario, worker, admin } = await startStandardScenario({ environment: { SMTP_URL: url } });
  expect(await admin.post(`/users/${worker.id}/password-link`)).toMatchObject({
    url: null,
    isEmailQueued: true,
  });
  await scenario.settle();
  expect(emails).toMatchObject([{ recipients: [worker.email] }]);
  expect(emails[0].source.replaceAll('=\r\n', '')).toMatch(/\/console\/set-password#[\w-]{43}/);
});

test('only an admin of the same organization can create a link', async () => {
  const { scenario, manager, worker } = await startStandardScenario();
  const otherOrg = await scenario.createOrg('Other');
  const path = `/users/${worker.id}/password-link`;
  expect((await manager.request('POST', path)).status).toBe(403);
  expect((await otherOrg.admin.request('POST', path)).status).toBe(404);
});

test("changing one's own password signs out only the other devices", async () => {
  const { scenario, org, worker } = await startStandardScenario();
  const otherDevice = await org.createActor(worker.user);
  await worker.put('/me/password', { currentPassword: TEST_PASSWORD, newPassword });
  expect((await worker.request('GET', '/sync')).status).toBe(200);
  expect((await otherDevice.request('GET', '/sync')).status).toBe(401);
  expect(await getSignInStatus(scenario, worker, newPassword)).toBe(200);
});

test('wrong current passwords are refused, and then throttled', async () => {
  const { worker } = await startStandardScenario();
  const guessPassword = () =>
    worker.request('PUT', '/me/password', { currentPassword: 'wrong', newPassword });
  for (let count = 0; count < MAX_FAILURES.perAccountAndAddress; count += 1)
    expect((await guessPassword()).status).toBe(400);
  expect((await guessPassword()).status).toBe(429);
});

test('a link is refused if the request names a malformed host', async () => {
  const { admin, worker } = await startStandardScenario();
  const headers = { 'x-forwarded-host': '[' };
  expect((await admin.request('POST', `/users/${worker.id}/password-link`, undefined, headers)).status).toBe(
    400,
  );
});
