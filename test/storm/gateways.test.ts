import { randomUUID } from 'node:crypto';
import { MUSTER_TEXT_DELAY_MS } from '@safety/core/musters/alert-kinds';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { VERBATIM_KIND } from '@safety/server/channels/message-composer';
import { SEND_SLOTS_PER_URGENCY } from '@safety/server/engine/deliveries/channel-worker';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { RESPONDER_NUMBER, startSmsScenario, WORKER_NUMBER } from '../channels/sms-scenario';
import { raiseSos } from '../emergencies/support';

function enqueueTexts({ scenario, org, worker }, count, fields = {}) {
  const delivery = { channel: 'sms', kind: VERBATIM_KIND, urgency: 'high', targetId: worker.id, ...fields };
  return scenario.engine.writer.runTask(org.id, 'routine', {
    run: (tx) =>
      range(count).forEach((index) =>
        tx.enqueueDelivery({ ...delivery, payload: { to: WORKER_NUMBER, text: `Backlog ${index}` } }),
      ),
  });
}

/** Its gateway takes 10 texts in each second of the scenario's clock, and answers the rest with 429. */
async function startLimitedGatewayScenario(refusalHeaders = {}) {
  const context = await startSmsScenario();
  const accepted = [];
  context.gateway.respond = (response, { body }) => {
    const now = context.scenario.clock.getTime();
    if (accepted.filter(({ time }) => time > now - SECOND_MS).length >= 10)
      return response.writeHead(429, refusalHeaders).end();
    accepted.push({ time: now, ...JSON.parse(body) });
    return response.end();
  };
  return { ...context, accepted };
}

async function advanceInSteps(scenario, stepCount, stepMs) {
  for (let step = 0; step < stepCount; step += 1) await scenario.advance(stepMs);
}

test('a gateway that takes 10 texts a second gets them all, and refuses only part of the first burst', async () => {
  const context = await startLimitedGatewayScenario();
  await enqueueTexts(context, 80);
  await advanceInSteps(context.scenario, 10, SECOND_MS);
  expect(context.accepted).toHaveLength(80);
  expect(context.gateway.requests.length).toBeLessThan(80 + 2 * SEND_SLOTS_PER_URGENCY);
});

test('an SOS is the next text that a throttled gateway gets', async () => {
  const context = await startLimitedGatewayScenario();
  const { scenario, worker, responder, accepted } = context;
  await enqueueTexts(context, 80);
  await scenario.settle();
  await raiseSos(worker);
  await scenario.advance(SECOND_MS);
  expect(accepted[10].to).toBe(RESPONDER_NUMBER);
  await scenario.expectAlerts([responder, 'sos']);
});

test("the words of someone in an emergency overtake a muster's texts", async () => {
  const context = await startLimitedGatewayScenario();
  const { scenario, org, team, worker, manager, accepted, receiveText } = context;
  await Promise.all(
    range(10, 40).map((index) =>
      org.addUser(`Guard ${index}`, 'worker', { teamIds: [team.id], phone: `+2547000001${index}` }),
    ),
  );
  await raiseSos(worker);
  await manager.put(`/requests/${randomUUID()}`, { teamId: team.id, kind: 'muster', message: 'Fire alarm' });
  await scenario.advance(MUSTER_TEXT_DELAY_MS);
  const acceptedCount = accepted.length;

  await receiveText(WORKER_NUMBER, 'Trapped in the store room');
  await scenario.advance(SECOND_MS);

  expect(accepted[acceptedCount]).toMatchObject({
    to: RESPONDER_NUMBER,
    text: expect.stringContaining('Trapped'),
  });
  await scenario.expectAlertKindsAmong('sos', 'request');
});

test('nothing is sent until Retry-After has passed', async () => {
  const context = await startLimitedGatewayScenario({ 'retry-after': '20' });
  await enqueueTexts(context, 11);
  await context.scenario.advance(19 * SECOND_MS);
  expect(context.accepted).toHaveLength(10);
  await context.scenario.advance(SECOND_MS);
  expect(context.accepted).toHaveLength(11);
});

test('a gateway that answers every text with 429 shows as failing', async () => {
  const context = await startSmsScenario();
  context.gateway.respond = (response) => response.writeHead(429).end();
  await enqueueTexts(context, 3);
  await context.scenario.settle();
  expect((await context.admin.get('/channels')).sms.lastAttempt.error).toBe('The answer was HTTP 429');
});

test("one organization's hanging gateway takes none of another's slots", async () => {
  const context = await startSmsScenario();
  const { scenario, worker, responder, gateway, listSentTexts } = context;
  gateway.respond = (response, { body }) => body.includes('Backlog') || response.end();
  const other = await scenario.createStandardOrg('Other');
  await other.admin.put('/channels/sms', {
    method: 'POST',
    url: gateway.url,
    body: '{"to":"{to}","text":"{text}"}',
  });
  await enqueueTexts({ scenario, ...other }, 100, { isCritical: true });
  await expect.poll(listSentTexts).toHaveLength(SEND_SLOTS_PER_URGENCY);

  await raiseSos(worker);

  await expect.poll(() => listSentTexts().at(-1).to).toBe(RESPONDER_NUMBER);
  await scenario.expectAlerts([responder, 'sos']);
});

/** An SOS whose text has failed for 25 minutes. The gateway then works again. */
async function startGatewayOutageScenario() {
  const context = await startSmsScenario();
  const { scenario, worker, gateway } = context;
  gateway.respond = (response) => response.writeHead(502).end();
  const { path } = await raiseSos(worker);
  await advanceInSteps(scenario, 5, 5 * MINUTE_MS);
  await scenario.expectAlertCounts({ sos: 3 });
  Object.assign(gateway, { requests: [], respond: (response) => response.end() });
  return { ...context, path };
}

test('the text of an unanswered SOS goes out within a minute of a long outage', async () => {
  const { scenario, listSentTexts } = await startGatewayOutageScenario();
  await scenario.advance(MINUTE_MS);
  expect(listSentTexts()).toMatchObject([{ to: RESPONDER_NUMBER, text: expect.stringContaining('SOS') }]);
});

test('the text of an SOS that was closed during an outage is dropped', async () => {
  const { scenario, responder, path, listSentTexts } = await startGatewayOutageScenario();
  await responder.patch(path, { action: 'resolve' });
  await scenario.advance(MINUTE_MS);
  expect(listSentTexts()).toEqual([]);
  await scenario.expectAlertCounts({ all_clear: 2 });
});

test('Readiness lists the text of an SOS that was closed before it could be sent', async () => {
  const { scenario, admin, responder, path } = await startGatewayOutageScenario();
  await responder.patch(path, { action: 'resolve' });
  await scenario.advance(MINUTE_MS);
  expect((await admin.get('/readiness')).gaps.map(({ description }) => description)).toContain(
    '1 SMS message to Ray Responder could not be delivered',
  );
  await scenario.expectAlertCounts({ all_clear: 2 });
});

test('Readiness lists the texts that were given up', async () => {
  const context = await startSmsScenario();
  context.gateway.respond = (response) => response.writeHead(502).end();
  await enqueueTexts(context, 2);
  await advanceInSteps(context.scenario, 3, 5 * MINUTE_MS);
  expect((await context.admin.get('/readiness')).gaps.map(({ description }) => description)).toContain(
    '2 SMS messages to Wes Worker could not be delivered',
  );
});
