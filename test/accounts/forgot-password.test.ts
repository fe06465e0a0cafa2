import { RESET_LINK_MINUTES } from '@safety/core/accounts/endpoints';
import { MINUTE_MS } from '@safety/core/time';
import { RESET_INTERVAL_MS } from '@safety/server/administration/forgot-password';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';
import { enroll, generateCode, trySignIn } from './second-factor-steps';

const NEW_PASSWORD = 'a brand new password';

async function startResetScenario() {
  const smtp = await startSmtpReceiver();
  const context = await startStandardScenario({
    environment: { SMTP_URL: smtp.url, PUBLIC_URL: 'https://safety.example' },
  });
  const { scenario } = context;
  async function requestReset({ email }) {
    const { status } = await scenario.request('POST', '/auth/forgot-password', { email });
    await scenario.engine.writer.waitUntilIdle();
    await scenario.settle();
    return status;
  }
  function redeemLastLink() {
    const text = smtp.emails.at(-1).source.replaceAll('=\r\n', '');
    const [, token] = /https:\/\/safety\.example\/console\/set-password#([\w-]+)/.exec(text);
    return scenario.request('POST', '/auth/set-password', { token, newPassword: NEW_PASSWORD });
  }
  return { ...context, smtp, requestReset, redeemLastLink };
}

test('the emailed link sets a new password, and the second factor is still asked for', async () => {
  const { scenario, worker, requestReset, redeemLastLink } = await startResetScenario();
  const { uri } = await enroll(scenario, worker);

  await requestReset(worker);
  await redeemLastLink();

  expect(await trySignIn(scenario, worker, { password: NEW_PASSWORD })).toBe('code_required');
  expect(
    await trySignIn(scenario, worker, { password: NEW_PASSWORD, code: generateCode(scenario, uri) }),
  ).toBe('signed in');
});

test('the link expires', async () => {
  const { scenario, worker, requestReset, redeemLastLink } = await startResetScenario();
  await requestReset(worker);
  await scenario.advance(RESET_LINK_MINUTES * MINUTE_MS);
  expect((await redeemLastLink()).status).toBe(404);
});

test('an unknown address, a deactivated person and one whose phone is lost get the usual answer and no email', async () => {
  const { scenario, admin, worker, manager, smtp, requestReset } = await startResetScenario();
  await admin.patch(`/users/${manager.id}`, { active: false });
  await scenario.querySql('UPDATE users SET phone_lost_at = now() WHERE id = $1', [worker.id]);

  const statuses = await Promise.all([{ email: 'nobody@example.org' }, manager, worker].map(requestReset));

  expect([statuses, smtp.emails]).toEqual([[204, 204, 204], []]);
});

test('an account is sent one email in each interval, and stays signed in', async () => {
  const { scenario, worker, smtp, requestReset } = await startResetScenario();
  await Promise.all([worker, worker, worker].map(requestReset));
  expect(smtp.emails).toHaveLength(1);

  await scenario.advance(RESET_INTERVAL_MS);
  await requestReset(worker);

  expect(smtp.emails).toHaveLength(2);
  expect((await worker.request('GET', '/auth/session')).status).toBe(200);
});

test('without PUBLIC_URL no link is built from the Host header', async () => {
  const smtp = await startSmtpReceiver();
  const { scenario, worker } = await startStandardScenario({ environment: { SMTP_URL: smtp.url } });
  const { status, body } = await scenario.request('POST', '/auth/forgot-password', { email: worker.email });
  expect([status, body.detail]).toEqual([409, expect.stringContaining('Ask an admin')]);
});
