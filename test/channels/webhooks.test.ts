import { WEBHOOK_EVENTS } from '@safety/core/channels/records';
import { HOUR_MS, MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';
import { expect, test } from 'vitest';
import { createFrozenClock, MovableClock } from '../../dev/movable-clock';
import { ALLOW_LOOPBACK, startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';

async function startWebhookScenario(events = WEBHOOK_EVENTS) {
  // The verifier compares the signed timestamp with the real time.
  const clock = new MovableClock(createFrozenClock(Date.now()));
  const context = await startStandardScenario({ environment: ALLOW_LOOPBACK, clock });
  const receiver = await startHttpReceiver();
  const webhookId = randomUUID();
  const { secret } = await context.admin.put(`/channels/webhooks/${webhookId}`, {
    name: 'Alarm centre',
    url: receiver.url,
    events,
  });
  async function takeVerifiedEvents() {
    await context.scenario.settle();
    return receiver.requests.splice(0).map(({ body, headers }) => new Webhook(secret).verify(body, headers));
  }
  return { ...context, receiver, webhookId, takeVerifiedEvents };
}

test("an emergency's opening, acknowledgement and closing are signed and sent", async () => {
  const { scenario, worker, responder, takeVerifiedEvents } = await startWebhookScenario();
  const sos = await worker.put(`/sos/${randomUUID()}`, { lat: 1, lng: 2 });
  expect(await takeVerifiedEvents()).toMatchObject([
    { type: 'emergency.opened', data: { refId: sos.id, position: { lat: 1 } } },
  ]);
  await responder.patch(`/sos/${sos.id}`, { action: 'acknowledge' });
  expect(await takeVerifiedEvents()).toMatchObject([{ type: 'emergency.acknowledged' }]);
  await responder.patch(`/sos/${sos.id}`, { action: 'resolve' });
  expect(await takeVerifiedEvents()).toMatchObject([{ type: 'emergency.closed', data: { position: null } }]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a graver outcome replaces a safe one that awaits its retry', async () => {
  const { scenario, worker, responder, receiver, takeVerifiedEvents } = await startWebhookScenario([
    'emergency.closed',
  ]);
  const { progress } = await worker.put(`/sos/${randomUUID()}`, { lat: 1, lng: 2 });
  const path = `/emergencies/${progress.emergencyId}`;
  receiver.respond = (response) => response.writeHead(502).end();
  await responder.patch(path, { action: 'close', outcome: 'safe' });
  await takeVerifiedEvents();
  receiver.respond = (response) => response.end();

  await responder.patch(path, { action: 'close', outcome: 'died' });
  await scenario.advance(MINUTE_MS);

  expect(await takeVerifiedEvents()).toMatchObject([{ data: { outcome: 'died' } }]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a webhook gets only the events that it subscribes to', async () => {
  const { scenario, team, worker, manager, takeVerifiedEvents } = await startWebhookScenario([
    'muster.closed',
  ]);
  const { id } = await manager.put(`/requests/${randomUUID()}`, {
    teamId: team.id,
    kind: 'muster',
    message: 'Fire',
  });
  await manager.patch(`/requests/${id}`, { action: 'close' });
  expect(await takeVerifiedEvents()).toMatchObject([{ type: 'muster.closed', data: { id } }]);
  await scenario.expectAlerts([worker, 'request']);
});

test('a verified incident is sent without its reporter', async () => {
  const { org, worker, manager, takeVerifiedEvents } = await startWebhookScenario();
  const { id } = await worker.put(`/incidents/${randomUUID()}`, org.buildReport());
  await manager.patch(`/incidents/${id}`, { status: 'verified' });
  const events = await takeVerifiedEvents();
  expect(events).toMatchObject([{ type: 'incident.verified', data: { id } }]);
  expect(JSON.stringify(events)).not.toMatch(new RegExp(`${worker.id}|${worker.name}`));
});

test('a retry keeps the webhook-id, so that a receiver can deduplicate', async () => {
  const { scenario, worker, responder, receiver } = await startWebhookScenario();
  receiver.respond = (response) => response.writeHead(503).end();
  await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.advance(2000);
  const ids = receiver.requests.map(({ headers }) => headers['webhook-id']);
  expect(ids).toEqual([ids[0], ids[0]]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a redirect is not followed', async () => {
  const { admin, receiver, webhookId } = await startWebhookScenario();
  const redirectTarget = await startHttpReceiver();
  receiver.respond = (response) => response.writeHead(307, { location: redirectTarget.url }).end();
  expect((await admin.post('/channels/test', { channel: 'webhook', webhookId })).error).toContain('redirect');
  expect(redirectTarget.requests).toEqual([]);
});

test("a percent sign in the address's password is sent as typed", async () => {
  const { admin, receiver, webhookId } = await startWebhookScenario();
  const url = receiver.url.replace('//', '//centre:100%sure@');
  await admin.put(`/channels/webhooks/${webhookId}`, { name: 'Alarm centre', url, events: WEBHOOK_EVENTS });
  await admin.post('/channels/test', { channel: 'webhook', webhookId });
  expect(receiver.requests).toMatchObject([
    { headers: { authorization: `Basic ${btoa('centre:100%sure')}` } },
  ]);
});

test('an event reaches a receiver that was down for most of a day', async () => {
  const { scenario, org, manager, worker, receiver } = await startWebhookScenario(['incident.verified']);
  receiver.respond = (response) => response.writeHead(502).end();
  const { id } = await worker.put(`/incidents/${randomUUID()}`, org.buildReport());
  await manager.patch(`/incidents/${id}`, { status: 'verified' });
  for (let step = 0; step < 5; step += 1) await scenario.advance(4 * HOUR_MS);

  Object.assign(receiver, { requests: [], respond: (response) => response.end() });
  await scenario.advance(HOUR_MS);

  expect(receiver.requests.map(({ body }) => JSON.parse(body).data.id)).toEqual([id]);
});

test('a retry does not announce an emergency that has closed since', async () => {
  const { scenario, worker, responder, receiver, takeVerifiedEvents } = await startWebhookScenario();
  receiver.respond = (response) => response.writeHead(502).end();
  const sos = await worker.put(`/sos/${randomUUID()}`, {});
  await takeVerifiedEvents();

  receiver.respond = (response) => response.end();
  await responder.patch(`/sos/${sos.id}`, { action: 'resolve' });
  await scenario.advance(2000);

  expect(await takeVerifiedEvents()).toMatchObject([{ type: 'emergency.closed' }]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a retried closing is no all-clear once the person has a new emergency', async () => {
  const { scenario, worker, responder, receiver, takeVerifiedEvents } = await startWebhookScenario([
    'emergency.closed',
  ]);
  receiver.respond = (response) => response.writeHead(502).end();
  const first = await worker.put(`/sos/${randomUUID()}`, {});
  await responder.patch(`/sos/${first.id}`, { action: 'resolve' });
  await takeVerifiedEvents();

  receiver.respond = (response) => response.end();
  const second = await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.advance(2000);

  expect(await takeVerifiedEvents()).toMatchObject([
    {
      text: 'Closed: SOS from Wes Worker · Continues in another emergency',
      data: { refId: first.id, outcome: null, supersededById: second.progress.emergencyId },
    },
  ]);
  await scenario.expectAlertCounts({ sos: 2 });
});
