import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { createDatabaseClock } from '@safety/server/clock';
import { OUTAGE_GRACE_MS } from '@safety/server/engine/write-monitor';
import { expect, test } from 'vitest';
import { registerPushToken, startTimer } from '../emergencies/support';
import { startDatabaseProxy } from '../faults/tcp-proxy';
import { formatQueuedHeader } from '../support/queued-header';
import { START_TIME, startStandardScenario } from '../support/scenario';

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

test('a timer that was missed while the server was suspended alerts only after the grace', async () => {
  const { scenario, worker, manager } = await startStandardScenario();
  await startTimer(worker);
  await scenario.advance(6 * MINUTE_MS);

  scenario.clock.advancePaused(OUTAGE_MS);
  await scenario.settle();

  await scenario.expectAlerts();
  await scenario.advance(OUTAGE_GRACE_MS);
  await scenario.expectAlerts([manager, 'timer_missed']);
});

test.each([
  [SECOND_MS, 0],
  [OUTAGE_MS, 1],
])("%i ms between two readings of the database's clock count as %i pauses", (gapMs, expected) => {
  const clock = createDatabaseClock();
  clock.synchronize(START_TIME);
  clock.synchronize(START_TIME + gapMs);
  expect(clock.getPauseCount()).toBe(expected);
});

test('a reminder that an outage delayed does not repeat "due"', async () => {
  const sentKinds = [];
  const pushSender = { send: () => Promise.reject(new Error('The push service is down')) };
  const { scenario, worker } = await startStandardScenario({ pushSender });
  await registerPushToken(worker);
  await startTimer(worker);
  await scenario.advance(4 * MINUTE_MS);

  pushSender.send = async (_pushId, { kind }) => sentKinds.push(kind);
  await restartAfter(scenario, OUTAGE_MS);
  await scenario.advance(OUTAGE_GRACE_MS);

  expect(sentKinds).toEqual(['timer_due']);
});
