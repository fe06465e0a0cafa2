import { MINUTE_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { holdOrgLock } from '../support/database';
import { startHttpReceiver } from '../support/http-receiver';
import { startStandardScenario } from '../support/scenario';

test('/health fails while HTTP answers but deadlines are stalled', async () => {
  const { scenario, org, worker, manager } = await startStandardScenario();
  const readStatus = async () => (await scenario.request('GET', '/health')).status;
  await worker.put(`/timers/${randomUUID()}`, { task: 'Survey', minutes: 5 });
  expect(await readStatus()).toBe(200);

  const releaseLock = await holdOrgLock(scenario.databaseUrl, org.id);
  scenario.clock.advance(8 * MINUTE_MS);
  await scenario.engine.deadlines.loop.runNow();
  const stalledStatus = await readStatus();
  await releaseLock();
  await scenario.settle();

  expect([stalledStatus, await readStatus()]).toEqual([503, 200]);
  await scenario.expectAlerts([manager, 'timer_missed']);
});

test("one organization's stalled deadlines do not delay another's", async () => {
  const { scenario, org, worker, manager } = await startStandardScenario();
  const other = await scenario.createStandardOrg('Other');
  for (const actor of [worker, other.worker])
    await actor.put(`/timers/${randomUUID()}`, { task: 'Survey', minutes: 5 });
  const live = await other.manager.openLive();

  const releaseLock = await holdOrgLock(scenario.databaseUrl, org.id);
  scenario.clock.advance(7 * MINUTE_MS);
  await expect.poll(() => live.list('alert')).toHaveLength(1);
  await releaseLock();

  await scenario.settle();
  await scenario.expectAlerts([manager, 'timer_missed'], [other.manager, 'timer_missed']);
});

test('the outside heartbeat stops while deadlines are stalled', async () => {
  const monitor = await startHttpReceiver();
  const { scenario, org, worker, manager } = await startStandardScenario({
    environment: { HEARTBEAT_URL: monitor.url },
  });
  await worker.put(`/timers/${randomUUID()}`, { task: 'Survey', minutes: 5 });
  expect(monitor.requests).toHaveLength(1);

  const releaseLock = await holdOrgLock(scenario.databaseUrl, org.id);
  scenario.clock.advance(8 * MINUTE_MS);
  await expect.poll(() => scenario.logEntries.map(({ msg }) => msg)).toContain('Heartbeat withheld');
  await releaseLock();
  expect(monitor.requests).toHaveLength(1);

  await scenario.advance(MINUTE_MS);
  expect(monitor.requests).toHaveLength(2);
  await scenario.expectAlerts([manager, 'timer_missed']);
});
