import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { OUTAGE_GRACE_MS } from '@safety/server/engine/write-monitor';
import { expect, test } from 'vitest';
import { startTimer } from '../emergencies/support';
import { startDatabaseProxy } from '../faults/tcp-proxy';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';

const OUTAGE_MS = 90 * SECOND_MS;

/** The worker's timer is missed while the running server cannot reach its database. */
async function startDatabaseOutageScenario() {
  const context = await startStandardScenario();
  const { scenario, worker } = context;
  const proxy = await startDatabaseProxy(scenario.databaseUrl);
  await scenario.stopServers();
  scenario.environment = { DATABASE_URL: proxy.databaseUrl };
  await scenario.startServer();
  const { path } = await startTimer(worker);
  await scenario.advance(6 * MINUTE_MS);

  const endOutage = proxy.startOutage();
  await scenario.advance(OUTAGE_MS);
  endOutage();
  await scenario.advance(5 * SECOND_MS);
  expect(scenario.takeLoggedErrors()).not.toEqual([]);
  return { ...context, path };
}

async function restartAfter(scenario, durationMs) {
  await scenario.stopServers();
  scenario.clock.advance(durationMs);
  await scenario.startServer();
}

test('a check-in that a database outage refused raises no alarm when it is retried', async () => {
  const { scenario, worker, path } = await startDatabaseOutageScenario();
  await worker.patch(path, { action: 'check_in' }, formatQueuedHeader(OUTAGE_MS));
  await scenario.advance(OUTAGE_GRACE_MS);
  await scenario.expectAlerts();
});

test('a timer that was really missed during an outage alerts after the grace', async () => {
  const { scenario, manager } = await startDatabaseOutageScenario();
  await scenario.advance(OUTAGE_GRACE_MS - 5 * SECOND_MS);
  await scenario.expectAlerts([manager, 'timer_missed']);
});

test('a server that keeps crashing grants the grace only once', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  await startTimer(worker);
  await restartAfter(scenario, 8 * MINUTE_MS);
  await scenario.expectAlerts();
  await restartAfter(scenario, MINUTE_MS);
  await scenario.expectAlerts([manager, 'timer_missed']);
});

test('a server that starts beside a working one delays no timer', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  await startTimer(worker);
  await scenario.advance(7 * MINUTE_MS - SECOND_MS);
  await scenario.startServer();
  await scenario.servers.shift().stop();
  await scenario.advance(SECOND_MS);
  await scenario.expectAlerts([manager, 'timer_missed']);
});
