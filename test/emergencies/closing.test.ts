import { HOUR_MS, MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { NAIROBI, raiseSos, startMissedTimerScenario, startSosScenario, startTimer } from './support';

const CLOSURE = { action: 'close', outcome: 'confirmed_by_phone' };

test('closing a missed repeating timer lets the watch go on', async () => {
  const { scenario, manager, emergencyPath } = await startMissedTimerScenario();
  await manager.patch(emergencyPath, CLOSURE);
  await scenario.advance(7 * MINUTE_MS);
  await scenario.expectAlerts([manager, 'timer_missed']);
});

test('an on-time check-in that arrives after the close is kept', async () => {
  const { worker, manager, path, emergencyPath } = await startMissedTimerScenario();
  await manager.patch(emergencyPath, CLOSURE);
  const timer = await worker.patch(
    path,
    { action: 'check_in', intervalNumber: 1 },
    formatQueuedHeader(3 * MINUTE_MS),
  );
  expect(timer).toMatchObject({ state: 'running', intervalNumber: 2 });
});

test('the worker is told when the closer ends their timer', async () => {
  const { scenario, worker, manager, emergencyPath } = await startMissedTimerScenario();
  await manager.patch(emergencyPath, { ...CLOSURE, endsTimer: true });
  await scenario.advance(HOUR_MS);
  await scenario.expectAlerts([worker, 'timer_ended']);
});

test.each(['injured', 'died', 'handed_over'])('the outcome %s is no all-clear', async (outcome) => {
  const { scenario, manager, responder, emergencyPath } = await startSosScenario();
  await scenario.advance(2 * MINUTE_MS);
  await responder.patch(emergencyPath, { action: 'close', outcome });
  await scenario.expectAlerts([manager, 'sos'], [manager, 'emergency_closed']);
  const { wording } = (await manager.sync()).list('alert').find(({ kind }) => kind === 'emergency_closed');
  expect(JSON.stringify(wording)).not.toMatch(/clear|safe/i);
});

test('a demoted responder loses the emergency and its position', async () => {
  const { scenario, manager, responder, admin, emergencyPath } = await startSosScenario();
  await admin.patch(`/users/${responder.id}`, { role: 'worker' });
  await scenario.settle();
  await scenario.expectAlerts([manager, 'sos']);
  expect(JSON.stringify((await responder.sync()).pages)).not.toContain(String(NAIROBI.lng));
  expect((await responder.request('PATCH', emergencyPath, CLOSURE)).status).toBe(403);
});

test('a graver outcome that arrives after an all-clear corrects it', async () => {
  const { scenario, worker, manager, responder, path, emergencyPath } = await startSosScenario();
  await scenario.advance(2 * MINUTE_MS);
  await worker.patch(path, { action: 'resolve' });
  await scenario.expectAlertCounts({ sos: 1, all_clear: 2 });
  await responder.patch(emergencyPath, { action: 'close', outcome: 'died' }, formatQueuedHeader(MINUTE_MS));
  await scenario.expectAlerts([manager, 'emergency_closed']);
  expect((await manager.sync()).get('welfareFlag', worker.id)).toMatchObject({ outcome: 'died' });
});

test('an injury outranks the safe end of a later cause', async () => {
  const { scenario, worker, manager, emergencyPath } = await startMissedTimerScenario();
  const { path } = await raiseSos(worker);
  await manager.patch(emergencyPath, { action: 'close', outcome: 'injured', causeCount: 1 });
  await worker.patch(path, { action: 'resolve' });
  await scenario.expectAlertCounts({ sos: 2, emergency_closed: 2 });
  expect(await manager.get(emergencyPath)).toMatchObject({
    outcome: 'injured',
    closedBy: { userId: manager.id },
  });
});

test('the reminder tells the holder to acknowledge again', async () => {
  const { scenario, responder, emergencyPath } = await startSosScenario();
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await scenario.advance(15 * MINUTE_MS);
  const [{ id }] = await scenario.expectAlerts([responder, 'emergency_reminder']);
  expect((await responder.sync()).get('alert', id).wording.text).toMatch(/acknowledge again/i);
});

test('the outcome died ends a timer that is still running', async () => {
  const { scenario, worker, responder, emergencyPath } = await startSosScenario();
  await startTimer(worker, { repeats: true });
  await responder.patch(emergencyPath, { action: 'close', outcome: 'died' });
  await scenario.advance(HOUR_MS);
  await scenario.expectAlerts([worker, 'timer_ended']);
});
