import { PASSWORD_LINK_LIFETIME_MS } from '@safety/core/administration/endpoints';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';

async function startScenarioWithNewcomer() {
  const { url, emails } = await startSmtpReceiver();
  const context = await startStandardScenario({ environment: { SMTP_URL: url } });
  const fields = { email: 'nia@example.org', displayName: 'Nia New', role: 'worker', teamIds: [] };
  const newcomer = await context.admin.put(`/users/${randomUUID()}`, fields);
  return { ...context, newcomer, emails };
}

test('only people without a password are emailed a link', async () => {
  const { scenario, admin, newcomer, emails } = await startScenarioWithNewcomer();
  expect(await admin.post('/invitations')).toEqual({ count: 1 });
  await scenario.settle();
  expect(emails).toMatchObject([{ recipients: [newcomer.email] }]);
  const [, token] = /#([\w-]{43})/.exec(emails[0].source.replaceAll('=\r\n', ''));
  expect((await scenario.request('POST', '/auth/password-link', { token })).body.email).toBe(newcomer.email);
});

test('a person is invited again only once their link has expired', async () => {
  const { scenario, admin } = await startScenarioWithNewcomer();
  await admin.post('/invitations');
  expect(await admin.post('/invitations')).toEqual({ count: 0 });
  await scenario.advance(PASSWORD_LINK_LIFETIME_MS);
  expect(await admin.post('/invitations')).toEqual({ count: 1 });
});

test('a deactivated person is not invited', async () => {
  const { admin, newcomer } = await startScenarioWithNewcomer();
  await admin.patch(`/users/${newcomer.id}`, { active: false });
  expect(await admin.post('/invitations')).toEqual({ count: 0 });
});

test('a server without email refuses, and names the setting', async () => {
  const { admin } = await startStandardScenario();
  const { status, body } = await admin.request('POST', '/invitations');
  expect([status, body.detail]).toEqual([409, expect.stringContaining('SMTP_URL')]);
});
