import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { startSmsScenario } from '../channels/sms-scenario';
import { listEmergencies, raiseSos, registerPushToken } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';
import { startSmtpReceiver } from '../support/smtp-receiver';
import { missTimers, startGroupScenario } from './support';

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

test('a call for help is texted at once to a responder who has had their 3 texts', async () => {
  const context = await startSmsScenario();
  const { scenario, team, worker, manager, responder, listSentTexts } = context;
  await missTimersOneByOne(context, 3);
  const path = `/requests/${randomUUID()}`;
  await manager.put(path, { teamId: team.id, kind: 'muster', message: 'Fire alarm' });

  await worker.put(`${path}/responses/${worker.id}`, { answer: 'help' });
  await scenario.settle();

  expect(listSentTexts().slice(3)).toMatchObject([{ text: expect.stringContaining('Wes Worker') }]);
  await scenario.expectAlerts([worker, 'request'], [manager, 'help'], [responder, 'help']);
});

test('a grouped text describes an unanswered emergency before an acknowledged one', async () => {
  const context = await startSmsScenario();
  const { scenario, org, responder, listSentTexts } = context;
  await missTimersOneByOne(context, 4);
  for (const { id } of await listEmergencies(responder))
    await responder.patch(`/emergencies/${id}`, { action: 'acknowledge' });
  await scenario.advance(MINUTE_MS / 2);
  await missTimers({ ...context, team: await org.addTeam('Guards', { responders: [responder] }) }, 1);

  await scenario.advance(MINUTE_MS / 2);

  expect(listSentTexts().slice(3)).toMatchObject([{ text: expect.stringMatching(/ACK \d/) }]);
  await scenario.expectAlertCounts({ escalation: 1 });
});

test('an all-clear that waits for its turn is dropped when a graver outcome replaces it', async () => {
  const context = await startSmsScenario();
  const { scenario, org, worker, listSentTexts } = context;
  const colleague = await org.addUser('Rita Responder', 'responder');
  await missTimersOneByOne(context, 3);
  const { emergencyPath } = await raiseSos(worker);
  await scenario.settle();

  await colleague.patch(emergencyPath, { action: 'close', outcome: 'safe' });
  await colleague.patch(emergencyPath, { action: 'close', outcome: 'died' });
  await scenario.advance(MINUTE_MS);

  expect(listSentTexts().slice(4)).toMatchObject([{ text: expect.stringContaining('Died') }]);
  await scenario.expectAlertCounts({ sos: 2, all_clear: 1, emergency_closed: 1 });
});

test('a repeat counts an SOS and missed timers separately', async () => {
  const { scenario, responder } = await startGroupScenario();
  await registerPushToken(responder);

  await scenario.advance(MINUTE_MS);

  const text =
    'Emergency: a colleague needs help. Open the app now.\nA colleague missed a check-in. Open the app now. (22)';
  expect(scenario.pushes).toMatchObject([{ kind: 'sos', hints: { count: 1, text } }]);
});
