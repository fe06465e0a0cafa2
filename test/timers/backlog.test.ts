import { MINUTE_MS } from '@safety/core/time';
import { createTimer } from '@safety/core/timers/machine';
import { buildUser } from '@safety/server/accounts/users';
import { RECORDS_PER_JOB } from '@safety/server/engine/deadlines/deadline-scheduler';
import { raiseTimerAlerts } from '@safety/server/timers/missed-timers';
import { saveTimer } from '@safety/server/timers/save-timer';
import { range, uniq } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DURESS_PIN, setPins, startTimer } from '../emergencies/support';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';

const BACKLOG_SIZE = RECORDS_PER_JOB + 1;

function seedTimers(tx, teamId) {
  for (const index of range(BACKLOG_SIZE)) {
    const names = { email: `worker${index}@relief.example`, displayName: `Worker ${index}` };
    const user = buildUser({
      id: randomUUID(),
      orgId: tx.orgId,
      role: 'worker',
      teamIds: [teamId],
      ...names,
    });
    tx.save('user', user);
    saveTimer(tx, createTimer(randomUUID(), user, { task: 'Inspect the pump', minutes: 5 }, tx.timestamp));
  }
}

test('a backlog raises one alert per timer before it updates any timer', async () => {
  const { scenario, org, team, manager } = await startStandardScenario();
  await scenario.engine.writer.runTask(org.id, 'bulk', { run: (tx) => seedTimers(tx, team.id) });
  const live = await manager.openLive();
  live.pages = [];

  await scenario.advance(7 * MINUTE_MS);
  await expect.poll(() => uniq(live.list('safetyTimer').map(({ state }) => state))).toEqual(['missed']);

  const types = live.pages.flatMap(({ changes }) => changes.map(({ type }) => type));
  expect(types.lastIndexOf('alert')).toBeLessThan(types.indexOf('safetyTimer'));
  expect(await scenario.takeAlerts()).toHaveLength(BACKLOG_SIZE);
});

test('a timer that expires again at the time of an earlier alarm raises a new one', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  const { path } = await startTimer(worker, { repeats: true });
  await scenario.advance(7 * MINUTE_MS);
  await worker.patch(path, { action: 'extend' });
  await scenario.expectAlerts([manager, 'timer_missed'], [manager, 'all_clear']);

  await worker.patch(path, { action: 'check_in' }, formatQueuedHeader(7 * MINUTE_MS));
  await scenario.expectAlerts([manager, 'timer_missed']);
});

describe('between the alert and the update of its timer', () => {
  /** Leaves the timer as a process would that died after the first pass over a backlog. */
  async function raiseAlertOnly({ scenario, org, worker, manager }) {
    const { path, timer } = await startTimer(worker);
    await scenario.engine.deadlines.loop.stop();
    await scenario.advance(7 * MINUTE_MS);
    await scenario.engine.writer.runTask(org.id, 'deadline', {
      run: (tx) => raiseTimerAlerts(tx, [timer.id]),
    });
    const [{ emergencyId }] = await scenario.expectAlerts([manager, 'timer_missed']);
    const readTimer = async () => (await worker.sync()).get('safetyTimer', timer.id);
    return { path, emergencyId, readTimer };
  }

  test('another process marks the timer as missed without a second alert', async () => {
    const context = await startStandardScenario();
    const { emergencyId, readTimer } = await raiseAlertOnly(context);
    await context.scenario.startServer();
    expect(await readTimer()).toMatchObject({ state: 'missed', progress: { emergencyId } });
  });

  test.each(['check_in', 'extend', 'cancel'])('%s sends the all-clear', async (action) => {
    const context = await startStandardScenario();
    const { path } = await raiseAlertOnly(context);
    await context.worker.patch(path, { action });
    await context.scenario.expectAlerts([context.manager, 'all_clear']);
  });

  test('the duress PIN moves the manager to a duress emergency', async () => {
    const context = await startStandardScenario();
    const { scenario, worker, manager, responder } = context;
    await setPins(worker);
    const { path } = await raiseAlertOnly(context);
    await worker.patch(path, { action: 'check_in', pin: DURESS_PIN });
    await scenario.expectAlerts([manager, 'duress'], [responder, 'duress']);
  });

  test('closing the emergency ends the timer instead of raising it again', async () => {
    const context = await startStandardScenario();
    const { emergencyId, readTimer } = await raiseAlertOnly(context);
    await context.manager.patch(`/emergencies/${emergencyId}`, { action: 'close', outcome: 'safe' });
    await context.scenario.expectAlerts([context.manager, 'all_clear']);
    await context.scenario.startServer();
    expect(await readTimer()).toMatchObject({ state: 'cancelled' });
  });
});
