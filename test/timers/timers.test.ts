import { MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { listEmergencies, NAIROBI, startTimer } from '../emergencies/support';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';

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
  const { timer } = await startTimer(worker, {}, formatQueuedHeader(18 * MINUTE_MS));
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

test("a missed timer's emergency starts from the last known position and battery", async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  await worker.put('/me/location', { ...NAIROBI, accuracyM: 20, batteryLevel: 0.03 });
  await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS);
  await scenario.expectAlertCounts({ timer_missed: 1 });
  expect(await listEmergencies(manager)).toMatchObject([
    { position: { ...NAIROBI, stale: true, at: '2030-03-04T08:00:00.000Z' }, batteryLevel: 0.03 },
  ]);
});

test('a check-in on a repeating timer starts the next interval, which can be missed', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const { path } = await startTimer(worker, { repeats: true });
  await scenario.advance(4 * MINUTE_MS);
  expect(await worker.patch(path, { action: 'check_in' })).toMatchObject({
    state: 'running',
    dueAt: '2030-03-04T08:09:00.000Z',
  });
  await scenario.advance(7 * MINUTE_MS - 1);
  await scenario.expectAlerts();
  await scenario.advance(1);
  await scenario.expectAlerts([manager, 'timer_missed']);
});

test('finishing ends a repeating timer', async () => {
  const { worker } = await startStandardScenario();
  const { path } = await startTimer(worker, { repeats: true });
  expect(await worker.patch(path, { action: 'finish' })).toMatchObject({
    state: 'checked_in',
    deadlineAt: null,
  });
});

test('a queued check-in whose next interval is also missed sends no all-clear', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const { path } = await startTimer(worker, { repeats: true });
  await scenario.advance(12 * MINUTE_MS);
  expect((await worker.patch(path, { action: 'check_in' }, formatQueuedHeader(8 * MINUTE_MS))).state).toBe(
    'missed',
  );
  await scenario.expectAlerts([manager, 'timer_missed']);
});

test('after the fourth extension, one write starts a new interval with no gap', async () => {
  const { worker } = await startStandardScenario();
  const { path } = await startTimer(worker);
  for (let count = 0; count < 4; count += 1) await worker.patch(path, { action: 'extend' });
  expect(await worker.patch(path, { action: 'check_in', nextMinutes: 120 })).toMatchObject({
    state: 'running',
    extensions: 0,
    alertAt: '2030-03-04T10:02:00.000Z',
  });
});
