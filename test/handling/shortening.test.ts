import { addToTimestamp, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { expect, test } from 'vitest';
import { setPins, startMissedTimerScenario, startTimer } from '../emergencies/support';
import { startStandardScenario } from '../support/scenario';

const SHORTENING = { action: 'shorten', minutes: 10, task: 'Climb the mast' };

async function startShift() {
  const context = await startStandardScenario();
  return {
    ...context,
    ...(await startTimer(context.worker, { task: 'Shift', minutes: 120, repeats: true })),
  };
}

test('a shortened interval raises its alarm at the earlier time, and names the task', async () => {
  const { scenario, worker, manager, path } = await startShift();
  await worker.patch(path, SHORTENING);

  await scenario.advance(12 * MINUTE_MS);

  const [alert] = await scenario.expectAlerts([manager, 'timer_missed']);
  expect(alert.details.subject).toBe('Climb the mast · Shift');
});

test('the interval after a shortened one has the usual length', async () => {
  const { scenario, worker, path } = await startShift();
  await worker.patch(path, SHORTENING);

  expect(await worker.patch(path, { action: 'check_in' })).toMatchObject({
    dueAt: toTimestamp(scenario.clock.getTime() + 120 * MINUTE_MS),
    shortening: null,
  });
});

test('a shortening never moves the deadline later', async () => {
  const { worker, path, timer } = await startShift();
  expect((await worker.patch(path, { action: 'shorten', minutes: 480 })).dueAt).toBe(timer.dueAt);
});

test.each([
  ['that brings nothing forward', { minutes: 60, task: 'Gone home' }],
  ['without a task', { minutes: 5 }],
])('a second shortening %s keeps the risky task', async (_name, fields) => {
  const { worker, path } = await startShift();
  await worker.patch(path, SHORTENING);
  expect((await worker.patch(path, { action: 'shorten', ...fields })).shortening.task).toBe(SHORTENING.task);
});

test('a shortening is no check-in', async () => {
  const { worker, path } = await startShift();
  expect(await worker.patch(path, SHORTENING)).toMatchObject({ lastCheckInAt: null, intervalNumber: 1 });
});

test('an interval shortened to 5 minutes is reminded 1 minute before it is due', async () => {
  const { worker, path } = await startShift();
  const { dueAt, deadlineAt } = await worker.patch(path, { action: 'shorten', minutes: 5 });
  expect(deadlineAt).toBe(addToTimestamp(dueAt, -MINUTE_MS));
});

test('a shortening takes no PIN, and so leaves an open alarm open', async () => {
  const { worker, manager, path, emergencyPath } = await startMissedTimerScenario();
  await setPins(worker);
  await worker.patch(path, SHORTENING);
  expect((await manager.get(emergencyPath)).state).toBe('open');
});

test('a shorter START by text shortens the current interval', async () => {
  const { scenario, admin, worker, timer } = await startShift();
  const { path } = await admin.post('/channels/inbound-sms');

  await scenario.request('POST', path, { from: worker.user.phone, text: 'START 20 river crossing' });

  expect((await worker.sync()).list('safetyTimer')).toMatchObject([
    { id: timer.id, minutes: 120, shortening: { minutes: 20, task: 'river crossing' } },
  ]);
});
