import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { VERBATIM_KIND } from '@safety/server/channels/message-composer';
import { buildGatewayRequest } from '@safety/server/channels/sms';
import { SEND_SLOTS_PER_URGENCY } from '@safety/server/engine/deliveries/channel-worker';
import { expect, test } from 'vitest';
import { findOpenEmergency } from '../emergencies/support';
import { RESPONDER_NUMBER, startSmsScenario, WORKER_NUMBER } from './sms-scenario';

const HOSTILE_TEXT = '"}&to=1\n{to} $&';

test('an emergency is texted at once, with name, position and a number to call', async () => {
  const { scenario, worker, responder, listSentTexts } = await startSmsScenario();
  await worker.put(`/sos/${randomUUID()}`, { lat: -1.2864, lng: 36.8172 });
  await scenario.settle();
  expect(listSentTexts()).toEqual([
    {
      to: RESPONDER_NUMBER,
      text: expect.stringMatching(/Wes Worker.*-1\.28640,36\.81720.*Call \+254700000001/s),
    },
  ]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('the repeats of an unanswered emergency are not texted', async () => {
  const { scenario, worker, responder, listSentTexts } = await startSmsScenario();
  await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.advance(MINUTE_MS);
  expect(listSentTexts()).toHaveLength(1);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a muster is texted after 2 minutes, only to those who have not answered', async () => {
  const { scenario, org, team, worker, manager, listSentTexts } = await startSmsScenario();
  const promptWorker = await org.addUser('Pia Prompt', 'worker', {
    teamIds: [team.id],
    phone: '+254700000002',
  });
  const { id } = await manager.put(`/requests/${randomUUID()}`, {
    teamId: team.id,
    kind: 'muster',
    message: 'Fire in the store',
  });
  await promptWorker.put(`/requests/${id}/responses/${promptWorker.id}`, { answer: 'ok' });
  await scenario.advance(2 * MINUTE_MS - 1);
  expect(listSentTexts()).toEqual([]);
  await scenario.advance(1);
  expect(listSentTexts()).toEqual([
    { to: WORKER_NUMBER, text: expect.stringMatching(/Fire in the store.*Reply OK \d{6}/s) },
  ]);
  await scenario.expectAlerts([worker, 'request'], [promptWorker, 'request']);
});

test('an emergency overtakes a backlog that hangs at the gateway', async () => {
  const { scenario, org, worker, responder, gateway, listSentTexts } = await startSmsScenario();
  gateway.respond = (response, { body }) => body.includes('backlog') || response.end();
  const backlogText = {
    channel: 'sms',
    kind: VERBATIM_KIND,
    urgency: 'high',
    targetId: worker.id,
    payload: { to: WORKER_NUMBER, text: 'backlog' },
  };
  await scenario.engine.writer.runTask(org.id, 'routine', {
    run: (tx) =>
      Array(5000)
        .fill(backlogText)
        .forEach((text) => tx.enqueueDelivery(text)),
  });
  await expect.poll(listSentTexts).toHaveLength(SEND_SLOTS_PER_URGENCY);
  await worker.put(`/sos/${randomUUID()}`, {});
  await expect.poll(() => listSentTexts()[SEND_SLOTS_PER_URGENCY]?.to).toBe(RESPONDER_NUMBER);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a hanging gateway does not delay push', async () => {
  const { scenario, worker, responder, gateway } = await startSmsScenario();
  gateway.respond = () => undefined;
  await responder.patch('/me', { pushId: 'responder-phone' });
  await worker.put(`/sos/${randomUUID()}`, {});
  await expect.poll(() => scenario.pushes).toHaveLength(1);
  await scenario.expectAlerts([responder, 'sos']);
});

test("each attempt shows in the emergency's timeline", async () => {
  const { scenario, worker, responder, gateway } = await startSmsScenario();
  gateway.respond = (response) => response.writeHead(gateway.requests.length === 1 ? 500 : 200).end();
  await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.advance(2000);
  const { timeline } = await responder.get(`/emergencies/${(await findOpenEmergency(responder)).id}`);
  expect(timeline.flatMap(({ delivery }) => delivery ?? [])).toEqual([
    { channel: 'sms', attemptNumber: 1, result: 'retrying' },
    { channel: 'sms', attemptNumber: 2, result: 'sent' },
  ]);
  await scenario.expectAlerts([responder, 'sos']);
});

test("the gateway's secrets are never shown again or logged", async () => {
  const { scenario, admin, gateway, inboundPath } = await startSmsScenario();
  gateway.respond = (response) => response.writeHead(403).end('Bad key gateway-secret');
  expect(
    (await admin.post('/channels/test', { channel: 'sms', kind: VERBATIM_KIND, to: WORKER_NUMBER })).error,
  ).toBe('The answer was HTTP 403');
  const everythingShown = JSON.stringify([
    await admin.get('/channels'),
    (await admin.sync()).pages,
    scenario.logEntries,
  ]);
  expect(everythingShown).not.toContain('gateway-secret');
  expect(everythingShown).not.toContain(inboundPath.split('/').at(-1));
});

test('text stays text in a JSON body', () => {
  const gateway = {
    method: 'POST',
    url: 'https://sms.example',
    headers: [],
    bodyFormat: 'json',
    body: '{"to":"{to}","text":"{text}"}',
  };
  expect(JSON.parse(buildGatewayRequest(gateway, { to: '+1 (555) 0100', text: HOSTILE_TEXT }).body)).toEqual({
    to: '+15550100',
    text: HOSTILE_TEXT,
  });
});

test('text stays text in a query', () => {
  const gateway = { method: 'GET', url: 'https://sms.example/?to={to}&text={text}', headers: [] };
  const { searchParams } = new URL(buildGatewayRequest(gateway, { to: '+15550100', text: HOSTILE_TEXT }).url);
  expect([...searchParams]).toEqual([
    ['to', '+15550100'],
    ['text', HOSTILE_TEXT],
  ]);
});

test('a replaced gateway starts without a result', async () => {
  const { admin, gateway } = await startSmsScenario();
  await admin.post('/channels/test', { channel: 'sms', kind: VERBATIM_KIND, to: WORKER_NUMBER });
  await admin.put('/channels/sms', { method: 'GET', url: `${gateway.url}/other?to={to}&text={text}` });
  expect((await admin.get('/channels')).sms.lastAttempt).toBeNull();
});
