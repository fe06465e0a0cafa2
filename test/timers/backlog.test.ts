import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { createTimer } from '@safety/core/timers/machine';
import { buildUser } from '@safety/server/accounts/users';
import { RECORDS_PER_JOB } from '@safety/server/engine/deadlines/deadline-scheduler';
import { scheduleTimer } from '@safety/server/timers/save-timer';
import { range, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startTimer } from '../emergencies/support';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';

const BACKLOG_SIZE = RECORDS_PER_JOB.max + 1;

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
    tx.insert('user', user);
    const timer = createTimer(randomUUID(), user, { task: 'Inspect the pump', minutes: 5 }, tx.timestamp);
    tx.insert('safetyTimer', scheduleTimer(timer, tx.now));
  }
}

test('a backlog raises one alert per timer on the manager’s socket', async () => {
  const { scenario, org, team, manager } = await startStandardScenario();
  await scenario.engine.writer.runTask(org.id, 'bulk', { run: (tx) => seedTimers(tx, team.id) });
  const live = await manager.openLive();

  await scenario.advance(7 * MINUTE_MS);
  await expect.poll(() => uniq(live.list('safetyTimer').map(({ state }) => state))).toEqual(['missed']);

  expect(uniq(live.list('alert').map(({ refId }) => refId))).toHaveLength(BACKLOG_SIZE);
  await scenario.expectAlerts(...range(BACKLOG_SIZE).map(() => [manager, 'timer_missed']));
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
