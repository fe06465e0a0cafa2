import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { startSmsScenario } from '../channels/sms-scenario';
import { raiseSos, registerPushToken } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';
import { missTimers } from './support';

/** The team has no manager, so each timer alerts the responder at once. */
async function missTimersOneByOne(context, count) {
  const team = await context.org.addTeam('Drivers', { responders: [context.responder] });
  for (let index = 0; index < count; index += 1) await missTimers({ ...context, team }, 1);
  await context.scenario.expectAlertCounts({ escalation: count });
}

test('a responder gets 10 pushes a minute, and the rest as one', async () => {
  const context = await startStandardScenario();
  const { scenario, responder } = context;
  await registerPushToken(responder);
  await missTimersOneByOne(context, 13);
  expect(scenario.pushes.splice(0)).toHaveLength(10);

  await scenario.advance(MINUTE_MS);

  // The other push is the repeat of all 13.
  expect(scenario.pushes.map(({ hints }) => hints.count).sort()).toEqual([13, 3]);
});

test('a responder gets 3 texts a minute, and the rest as one', async () => {
  const context = await startSmsScenario();
  await missTimersOneByOne(context, 6);
  expect(context.listSentTexts()).toHaveLength(3);

  await context.scenario.advance(MINUTE_MS);

  expect(context.listSentTexts().slice(3)).toMatchObject([{ text: expect.stringContaining('2 more') }]);
});

test('a responder gets 1 email a minute, from however many servers', async () => {
  const { url, emails } = await startSmtpReceiver();
  const context = await startStandardScenario({ environment: { SMTP_URL: url } });
  await context.scenario.startServer();
  await missTimersOneByOne(context, 3);
  expect(emails).toHaveLength(1);

  await context.scenario.advance(MINUTE_MS);

  expect(emails).toHaveLength(2);
});

test('an SOS is texted at once to a responder who has had their 3 texts', async () => {
  const context = await startSmsScenario();
  const { scenario, worker, responder, listSentTexts } = context;
  await missTimersOneByOne(context, 4);

  await raiseSos(worker);
  await scenario.settle();

  expect(listSentTexts().slice(3)).toMatchObject([{ text: expect.stringContaining('SOS from Wes Worker') }]);
  await scenario.expectAlerts([responder, 'sos']);
});
