import { MINUTE_MS } from '@safety/core/time';
import { MAX_SOCKETS_PER_USER } from '@safety/server/engine/live/live-hub';
import { MAX_BUFFERED_BYTES } from '@safety/server/engine/live/socket-writer';
import { SMALL_BODY_BYTES } from '@safety/server/http/admission';
import { BODY_BUDGET_BYTES, MIN_UPLOAD_PROGRESS } from '@safety/server/http/upload-slots';
import { MAX_JSON_BODY_BYTES, MAX_SOCKET_MESSAGE_BYTES } from '@safety/server/http/app';
import { MAX_JSON_VALUES } from '@safety/server/http/json-bodies';
import { HELLO_TIMEOUT_MS } from '@safety/server/http/sync-routes';
import { range } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as startHttpRequest } from 'node:http';
import { expect, test } from 'vitest';
import WebSocket from 'ws';
import { startStandardScenario } from '../support/scenario';
import { openSocket, readCloseCode } from '../support/socket';

const LOW_RATE_LIMIT = { environment: { REQUESTS_PER_MINUTE: '10' } };

async function exhaustRateLimit({ org, worker }) {
  const sendReport = () => worker.request('PUT', `/incidents/${randomUUID()}`, org.buildReport());
  await Promise.all(range(10).map(sendReport));
  return sendReport;
}

test('an oversized body is refused with the limit', async () => {
  const { org, worker } = await startStandardScenario();
  const { status, body } = await worker.request(
    'PUT',
    `/incidents/${randomUUID()}`,
    org.buildReport({ notes: 'x'.repeat(MAX_JSON_BODY_BYTES) }),
  );
  expect([status, body.detail]).toEqual([413, expect.stringContaining(String(MAX_JSON_BODY_BYTES))]);
});

test('a public route takes only a small body', async () => {
  const { scenario } = await startStandardScenario();
  expect(
    (await scenario.request('POST', '/auth/sign-in', { email: 'x'.repeat(SMALL_BODY_BYTES) })).status,
  ).toBe(413);
});

test('deeply nested JSON is refused as invalid', async () => {
  const { worker } = await startStandardScenario();
  const body = Buffer.from(`{"task":${'['.repeat(15_000)}${']'.repeat(15_000)},"minutes":5}`);
  expect(
    (await worker.request('PUT', `/timers/${randomUUID()}`, body, { 'content-type': 'application/json' }))
      .status,
  ).toBe(400);
});

test('a body with a huge list of invalid items is refused before it is validated', async () => {
  const { org, worker } = await startStandardScenario();
  const report = org.buildReport({ parties: Array(400_000).fill(0) });
  const { status, body } = await worker.request('PUT', `/incidents/${randomUUID()}`, report);
  expect([status, body.detail]).toEqual([413, expect.stringContaining(`${MAX_JSON_VALUES} values`)]);
});

test('requests past the rate limit are refused for the rest of the minute', async () => {
  const context = await startStandardScenario(LOW_RATE_LIMIT);
  const sendReport = await exhaustRateLimit(context);
  expect((await sendReport()).status).toBe(429);
  await context.scenario.advance(MINUTE_MS);
  expect((await sendReport()).status).toBe(200);
});

test('the rate limit never applies to an SOS', async () => {
  const context = await startStandardScenario(LOW_RATE_LIMIT);
  await exhaustRateLimit(context);
  const path = `/sos/${randomUUID()}`;
  await Promise.all(range(30).map(() => context.worker.put(path, {})));
  await context.scenario.expectAlerts([context.responder, 'sos']);
});

/** One more than the user may have. */
function startUnfinishedUploads(scenario, worker) {
  const headers = {
    authorization: `Bearer ${worker.token}`,
    'content-type': 'application/json',
    'content-length': MAX_JSON_BODY_BYTES,
  };
  return range(BODY_BUDGET_BYTES.perUser / MAX_JSON_BODY_BYTES + 1).map(() => {
    const request = startHttpRequest(`${scenario.url}/incidents/${randomUUID()}`, { method: 'PUT', headers });
    request.on('error', () => undefined).flushHeaders();
    return request;
  });
}

test("a user's unfinished large bodies are capped, and their SOS still passes", async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const requests = startUnfinishedUploads(scenario, worker);
  const [refusal] = await Promise.any(requests.map((request) => once(request, 'response')));
  await worker.put(`/sos/${randomUUID()}`, {});
  for (const request of requests) request.destroy();
  expect(refusal.statusCode).toBe(429);
  await scenario.expectAlerts([responder, 'sos']);
});

test('an upload that drips loses its slot', async () => {
  const { scenario, worker } = await startStandardScenario();
  const requests = startUnfinishedUploads(scenario, worker);
  await Promise.any(requests.map((request) => once(request, 'response')));
  for (const request of requests) request.write(' ');

  await scenario.advance(MIN_UPLOAD_PROGRESS.intervalMs);

  await expect.poll(() => requests.filter(({ destroyed, res }) => !destroyed && !res)).toHaveLength(0);
});

test.each([
  ['an oversized message', 'x'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1), 1009],
  ['a message that is not JSON', 'hello', 4400],
  ['a forged token', JSON.stringify({ token: 'forged' }), 4401],
])('a socket that sends %s is closed', async (_description, message, expectedCode) => {
  const { scenario } = await startStandardScenario();
  expect(await readCloseCode(scenario, message)).toBe(expectedCode);
});

test('a socket that never sends its token is closed', async () => {
  const { scenario } = await startStandardScenario();
  const socket = await openSocket(scenario);
  await scenario.advance(HELLO_TIMEOUT_MS);
  await expect.poll(() => socket.readyState).toBe(WebSocket.CLOSED);
});

test("a user's socket past the limit is refused", async () => {
  const { scenario, worker } = await startStandardScenario();
  await Promise.all(range(MAX_SOCKETS_PER_USER).map(() => worker.openLive()));
  expect(await readCloseCode(scenario, JSON.stringify({ token: worker.token }))).toBe(4429);
});

test('a socket that does not read is dropped', async () => {
  const { scenario, org, worker } = await startStandardScenario();
  const { socket } = await worker.openLive();
  socket.pause();
  const item = 'x'.repeat(MAX_BUFFERED_BYTES / 2);
  for (let count = 0; count < 10; count += 1)
    scenario.engine.hub.sendSignal(org.id, 'filler', [{ topics: ['everyone'], item }]);
  await expect.poll(() => scenario.engine.hub.socketCount).toBe(0);
  socket.terminate();
});
