import { SECOND_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

test("an alert is pushed to its recipient's token with kind and refId", async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  await responder.patch('/me', { pushId: 'responder-phone' });
  const sos = await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.settle();
  expect(scenario.pushes).toMatchObject([{ pushId: 'responder-phone', kind: 'sos', refId: sos.id }]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a failing push is retried 3 times, and its alert stays visible', async () => {
  let attemptCount = 0;
  const pushSender = { send: () => Promise.reject(new Error(`Attempt ${(attemptCount += 1)} failed`)) };
  const { scenario, worker, responder } = await startStandardScenario({ pushSender });
  await responder.patch('/me', { pushId: 'responder-phone' });
  const sos = await worker.put(`/sos/${randomUUID()}`, {});
  await responder.patch(`/sos/${sos.id}`, { action: 'acknowledge' });
  for (let step = 0; step < 6; step += 1) await scenario.advance(30 * SECOND_MS);
  expect(attemptCount).toBe(4);
  expect((await responder.sync()).list('alert')).toMatchObject([{ kind: 'sos' }]);
  await scenario.expectAlerts([responder, 'sos']);
});
