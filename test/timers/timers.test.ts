import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

async function startTimer(actor, headers = {}) {
  const path = `/timers/${randomUUID()}`;
  return { path, timer: await actor.put(path, { task: 'Inspect the pump', minutes: 5 }, headers) };
}

test('a missed timer alerts the manager at 7 minutes and the responder at 17', async () => {
  const { scenario, worker, manager, responder } = await startStandardScenario();
  const { timer } = await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS - 1);
  await scenario.expectAlerts();
  await scenario.advance(1);
  await scenario.expectAlerts([manager, 'timer_missed']);
  await scenario.advance(10 * MINUTE_MS - 1);
  await scenario.expectAlerts();
  await scenario.advance(1);
  await scenario.expectAlerts([responder, 'escalation']);
  expect((await worker.sync()).get('safetyTimer', timer.id).state).toBe('escalated');
});

test('a check-in after the alert sends the all-clear', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const { path } = await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  expect((await worker.patch(path, { action: 'check_in' })).state).toBe('checked_in');
  await scenario.expectAlerts([manager, 'timer_missed'], [manager, 'all_clear']);
});

test('a timer that arrives after its deadline has alerted by the time it answers', async () => {
  const { scenario, worker, manager, responder } = await startStandardScenario();
  const { timer } = await startTimer(worker, { 'queued-for-ms': String(18 * MINUTE_MS) });
  expect(timer.state).toBe('escalated');
  await scenario.expectAlerts([manager, 'timer_missed'], [responder, 'escalation']);
});

test('a late extension that puts the timer back on time sends the all-clear', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const { path } = await startTimer(worker);
  await scenario.advance(8 * MINUTE_MS);
  expect(await worker.patch(path, { action: 'extend' })).toMatchObject({
    state: 'running',
    dueAt: '2030-03-04T08:20:00.000Z',
  });
  await scenario.expectAlerts([manager, 'timer_missed'], [manager, 'all_clear']);
});

test('a fifth extension is refused', async () => {
  const { worker } = await startStandardScenario();
  const { path } = await startTimer(worker);
  for (let count = 0; count < 4; count += 1) await worker.patch(path, { action: 'extend' });
  expect((await worker.request('PATCH', path, { action: 'extend' })).status).toBe(409);
});

test("a manager cannot check in on a worker's timer", async () => {
  const { worker, manager } = await startStandardScenario();
  const { path } = await startTimer(worker);
  expect((await manager.request('PATCH', path, { action: 'check_in' })).status).toBe(403);
});
