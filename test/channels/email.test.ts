import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';

async function startEmailScenario() {
  const { url, emails } = await startSmtpReceiver();
  return { ...(await startStandardScenario({ environment: { SMTP_URL: url } })), emails };
}

test('an emergency and its all-clear are emailed to whoever was alerted', async () => {
  const { scenario, worker, responder, emails } = await startEmailScenario();
  const sos = await worker.put(`/sos/${randomUUID()}`, { lat: -1.2864, lng: 36.8172 });
  await scenario.settle();
  await worker.patch(`/sos/${sos.id}`, { action: 'resolve' });
  await scenario.settle();
  expect(emails).toEqual([
    {
      recipients: [responder.email],
      source: expect.stringMatching(/Subject: SOS from Wes Worker.*-1\.28640,36\.81720/s),
    },
    { recipients: [responder.email], source: expect.stringContaining('Subject: All clear for Wes Worker') },
  ]);
  await scenario.expectAlerts([responder, 'sos'], [responder, 'all_clear']);
});

test('a line break in a name cannot add a header', async () => {
  const { scenario, admin, worker, responder, emails } = await startEmailScenario();
  await admin.patch(`/users/${worker.id}`, { displayName: 'Wes\r\nX-Injected: yes' });
  await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.settle();
  expect(emails[0].source.split('\r\n\r\n')[0]).not.toMatch(/^X-Injected/m);
  await scenario.expectAlerts([responder, 'sos']);
});

test('"Send a test" emails the admin', async () => {
  const { admin, emails } = await startEmailScenario();
  expect((await admin.post('/channels/test', { channel: 'email' })).error).toBeNull();
  expect(emails).toMatchObject([{ recipients: [admin.email] }]);
});
