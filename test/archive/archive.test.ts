import { HOUR_MS, MINUTE_MS } from '@safety/core/time';
import { ROLL_CALL_ARCHIVE_DELAY_MS } from '@safety/server/archive/archive-records';
import { expect, test } from 'vitest';
import { startTimer } from '../emergencies/support';
import { startMusterScenario } from '../musters/muster-scenario';
import { startStandardScenario } from '../support/scenario';
import { finishTimer, startArchivedMusterScenario } from './archive-scenario';

const listIds = (records) => records.map(({ id }) => id);

test("a manager's sync keeps only a member's latest check-in, and the member's keeps both", async () => {
  const { scenario, manager, worker } = await startStandardScenario();
  const earlier = await finishTimer(scenario, worker);
  const latest = await finishTimer(scenario, worker);
  const replica = await manager.sync();

  await scenario.advance(HOUR_MS);

  expect(listIds((await manager.sync(replica)).list('safetyTimer'))).toEqual([latest.id]);
  expect(listIds((await manager.sync()).list('safetyTimer'))).toEqual([latest.id]);
  expect(listIds((await worker.sync()).list('safetyTimer')).sort()).toEqual([earlier.id, latest.id].sort());
});

test('a timer that raised an alarm stays in sync after a later check-in', async () => {
  const { scenario, manager, worker } = await startStandardScenario();
  const { path, timer } = await startTimer(worker);
  await scenario.advance(10 * MINUTE_MS);
  await worker.patch(path, { action: 'check_in' });
  await finishTimer(scenario, worker);

  await scenario.advance(HOUR_MS);

  expect(listIds((await manager.sync()).list('safetyTimer'))).toContain(timer.id);
  await scenario.expectAlertKindsAmong('timer_missed', 'all_clear');
});

test('an open roll call keeps its roster and its answers in sync', async () => {
  const { scenario, manager, worker, sendAnswer, readGroupNames } = await startMusterScenario();
  await sendAnswer(worker, 'ok');
  await finishTimer(scenario, worker);

  await scenario.advance(2 * ROLL_CALL_ARCHIVE_DELAY_MS);

  expect((await manager.sync()).list('roster')).toHaveLength(1);
  expect(await readGroupNames()).toMatchObject({ safe: ['Wes Worker'], noResponse: ['Ana Colleague'] });
});

test('a closed roll call leaves sync after a day, and can still be read', async () => {
  const { manager, worker, path } = await startArchivedMusterScenario();

  const replica = await manager.sync();

  expect([...replica.list('roster'), ...replica.list('response')]).toEqual([]);
  expect(await manager.get(`${path}/responses`)).toMatchObject({
    rosters: [{ members: { length: 2 } }],
    responses: [{ userId: worker.id, answer: 'ok' }],
  });
});

test("a call for help returns an archived answer to the manager's sync", async () => {
  const { scenario, manager, responder, worker, sendAnswer } = await startArchivedMusterScenario();

  await sendAnswer(worker, 'help');

  expect((await manager.sync()).list('response')).toMatchObject([{ userId: worker.id, answer: 'help' }]);
  await scenario.expectAlerts([manager, 'help'], [responder, 'help']);
});
