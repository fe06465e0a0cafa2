import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

const METRICS_TOKEN = 'a-token-for-the-metrics-test';

test('metrics do not exist without METRICS_TOKEN', async () => {
  const { scenario } = await startStandardScenario();
  expect((await scenario.request('GET', '/metrics')).status).toBe(404);
});

test("metrics refuse an admin's session token", async () => {
  const { admin } = await startStandardScenario({ environment: { METRICS_TOKEN } });
  expect((await admin.request('GET', '/metrics')).status).toBe(401);
});

test('metrics report deadline lateness, delivery backlog and sockets', async () => {
  const { scenario, worker } = await startStandardScenario({ environment: { METRICS_TOKEN } });
  await worker.openLive();
  await worker.put(`/timers/${randomUUID()}`, { task: 'Survey', minutes: 10 });
  await scenario.advance(6 * MINUTE_MS);
  const { body } = await scenario.request('GET', '/metrics', undefined, {
    authorization: `Bearer ${METRICS_TOKEN}`,
  });
  expect(body.toString().split('\n')).toEqual(
    expect.arrayContaining([
      'safety_deadline_lateness_seconds_sum 60',
      'safety_delivery_backlog{channel="push"} 0',
      'safety_sockets 1',
    ]),
  );
});
