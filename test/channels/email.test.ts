import { randomUUID } from 'node:crypto';
import { enqueueEmail } from '@safety/server/channels/email';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';

async function startEmailScenario() {
  const { url, ...receiver } = await startSmtpReceiver();
  return { ...(await startStandardScenario({ environment: { SMTP_URL: url } })), ...receiver };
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

async function enqueueBacklog({ scenario, org, worker }, count) {
  await scenario.engine.writer.runTask(org.id, 'routine', {
    run(tx) {
      for (let index = 0; index < count; index += 1)
        enqueueEmail(tx, { user: worker, subject: 'Invitation', text: 'Join' });
    },
  });
}

test('a backlog shares three SMTP connections', async () => {
  const context = await startEmailScenario();
  await enqueueBacklog(context, 9);
  await context.scenario.settle();
  expect(context.emails).toHaveLength(9);
  expect(context.connectionIds.size).toBe(3);
});

test('an SOS is emailed ahead of a backlog', async () => {
  const context = await startEmailScenario();
  const { scenario, worker, responder, emails } = context;
  await enqueueBacklog(context, 3000);
  await worker.put(`/sos/${randomUUID()}`, {});
  const findSosIndex = () => emails.findIndex(({ source }) => source.includes('SOS from'));
  await expect.poll(findSosIndex).not.toBe(-1);
  expect(findSosIndex()).toBeLessThan(2000);
  await scenario.expectAlerts([responder, 'sos']);
});
