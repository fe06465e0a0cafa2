import { Webhook } from 'standardwebhooks';
import { test } from 'vitest';
import { registerPushToken } from '../emergencies/support';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';
import { clickButton, fillFields, pickOption, submitDialog } from './support/actions';
import { expect, expectAccessible } from './support/expect';
import { openConsole } from './support/open-console';

async function openChannelPanel(name, environment = ALLOW_LOOPBACK) {
  const context = await startStandardScenario({ environment });
  const page = await openConsole(context.scenario, context.admin, { path: '/channels' });
  return { ...context, page, panel: page.getByRole('region', { name }) };
}

test("a test push goes to the chosen person's phone", async () => {
  const { scenario, responder, page, panel } = await openChannelPanel('Push');
  await responder.patch('/me', { pushId: 'responder-phone' });
  await clickButton(panel, 'Send a test');
  await pickOption(page, 'To the phone of', 'Ray Responder');
  await submitDialog(page, 'Send');
  expect(scenario.pushes).toMatchObject([{ pushId: 'responder-phone', kind: 'test' }]);
});

test('a channel reads as working only after a message has gone through it', async () => {
  const smtpReceiver = await startSmtpReceiver();
  const { panel } = await openChannelPanel('Email', { SMTP_URL: smtpReceiver.url });
  await expect(panel).toContainText('Untested');
  await clickButton(panel, 'Send a test');
  await expect(panel).toContainText('Working');
});

test("a test SMS follows the gateway's template, and the gateway's refusal is shown", async () => {
  const gateway = await startHttpReceiver();
  gateway.respond = (response) => response.writeHead(402).end();
  const { page, panel } = await openChannelPanel('SMS out');
  await clickButton(panel, 'Set up');
  await clickButton(page, 'Add header');
  await fillFields(page, { Address: gateway.url, 'Header 1 name': 'X-Key', 'Header 1 value': 'gateway-key' });
  await page.getByLabel('Content type').selectOption('form');
  await expectAccessible(page);
  await submitDialog(page, 'Save');

  await clickButton(panel, 'Send a test');
  await fillFields(page, { 'Phone number': '+254700000009' });
  await clickButton(page, 'Send');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('402');
  await expect(panel).toContainText('Failing');
  expect(gateway.requests).toMatchObject([
    { headers: { 'x-key': 'gateway-key' }, body: expect.stringContaining('to=%2B254700000009&text=') },
  ]);
});

test('a text to the address that the console shows raises an SOS', async () => {
  const { scenario, worker, responder, page, panel } = await openChannelPanel('SMS in');
  await registerPushToken(responder);
  await clickButton(panel, 'Set up');
  const { pathname } = new URL(await page.getByLabel('Secret address').inputValue());
  await scenario.request('POST', pathname, { from: worker.user.phone, text: 'SOS' });
  await scenario.expectAlerts([responder, 'sos']);
});

test('a test webhook is signed with the secret that the console shows', async () => {
  const receiver = await startHttpReceiver();
  const { scenario, page, panel } = await openChannelPanel('Webhooks');
  await clickButton(panel, 'Add webhook');
  await fillFields(page, { Name: 'Alarm centre', Address: receiver.url });
  await submitDialog(page, 'Save');
  const secret = await page.getByLabel('Signing secret').inputValue();
  await submitDialog(page, 'Done');
  await clickButton(panel, 'Send a test');
  await expect(panel).toContainText('Working');
  const [{ body, headers }] = receiver.requests;
  const sendTime = new Date(scenario.clock.getTime());
  expect(headers['webhook-signature']).toBe(new Webhook(secret).sign(headers['webhook-id'], sendTime, body));
  await expectAccessible(page);
});
