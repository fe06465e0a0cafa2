import { MINUTE_MS } from '@safety/core/time';
import { LOCK_ORG } from '@safety/server/engine/writes/commit-batch';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

async function holdOrgLock(scenario, org) {
  const client = new pg.Client(scenario.databaseUrl);
  await client.connect();
  await client.query('BEGIN');
  await client.query(LOCK_ORG.text, [org.id]);
  return () => client.end();
}

test('/health fails while HTTP answers but deadlines are stalled', async () => {
  const { scenario, org, worker, manager } = await startStandardScenario();
  const readStatus = async () => (await scenario.request('GET', '/health')).status;
  await worker.put(`/timers/${randomUUID()}`, { task: 'Survey', minutes: 5 });
  expect(await readStatus()).toBe(200);

  const releaseLock = await holdOrgLock(scenario, org);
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

  const releaseLock = await holdOrgLock(scenario, org);
  scenario.clock.advance(7 * MINUTE_MS);
  await expect.poll(() => live.list('alert')).toHaveLength(1);
  await releaseLock();

  await scenario.settle();
  await scenario.expectAlerts([manager, 'timer_missed'], [other.manager, 'timer_missed']);
});
