import { sosCommands } from '@safety/core/sos/commands';
import { MINUTE_MS } from '@safety/core/time';
import { timerCommands } from '@safety/core/timers/commands';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { planJourney } from '../journeys/support';
import { createTestDatabase } from '../support/database';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';

const TIMER = { task: 'Inspect the pump', minutes: 30 };

/** Copies the database, and returns a function that restarts the server on the copy. */
async function createBackup(scenario) {
  await scenario.stopServers();
  const backupUrl = await createTestDatabase(scenario.databaseUrl);
  await scenario.startServer();
  return async () => {
    await scenario.stopServers();
    scenario.databaseUrl = backupUrl;
    await scenario.startServer();
  };
}

async function startPhoneAfterBackup() {
  const context = await startStandardScenario();
  const phone = await startHeadlessPhone(context.scenario, context.worker);
  return { ...context, phone, id: randomUUID(), restoreBackup: await createBackup(context.scenario) };
}

test('an open SOS that a restore lost is raised again', async () => {
  const { scenario, responder, phone, id, restoreBackup } = await startPhoneAfterBackup();
  await phone.enqueue(sosCommands.raiseSos, { id }, { lat: 1, lng: 2 });
  await phone.waitUntilSynced();
  await restoreBackup();
  await phone.waitUntilSynced();
  expect((await responder.sync()).list('sos')).toMatchObject([{ id, state: 'active', lat: 1, lng: 2 }]);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a timer that a restore lost keeps its due time, and replaces the one that the backup revives', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await startHeadlessPhone(scenario, worker);
  const earlierTimer = await worker.put(`/timers/${randomUUID()}`, TIMER);
  const restoreBackup = await createBackup(scenario);
  await worker.patch(`/timers/${earlierTimer.id}`, { action: 'check_in' });
  await scenario.advance(10 * MINUTE_MS);
  const { id } = await worker.put(`/timers/${randomUUID()}`, TIMER);
  const { dueAt } = await worker.patch(`/timers/${id}`, { action: 'extend' });
  await scenario.advance(10 * MINUTE_MS);
  await phone.waitUntilSynced();

  await restoreBackup();
  await phone.waitUntilSynced();
  const runningTimers = (await worker.sync()).list('safetyTimer').filter(({ state }) => state === 'running');
  expect(runningTimers).toMatchObject([{ id, dueAt }]);
});

test('a check-in made during the outage applies to the timer that is sent again', async () => {
  const { worker, phone, id, restoreBackup } = await startPhoneAfterBackup();
  await phone.enqueue(timerCommands.startTimer, { id }, TIMER);
  await phone.waitUntilSynced();
  phone.cutNetwork();
  await phone.enqueue(timerCommands.updateTimer, { id }, { action: 'check_in' });
  await restoreBackup();
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect((await worker.sync()).get('safetyTimer', id).state).toBe('checked_in');
  expect(phone.listEntries('refused')).toEqual([]);
});

test('a journey that a restore lost is watched again, from its last waypoint', async () => {
  const { scenario, worker, phone, restoreBackup } = await startPhoneAfterBackup();
  const { path } = await planJourney(scenario, worker, [worker]);
  await worker.patch(path, { action: 'depart' });
  await worker.patch(path, { action: 'check_in' });
  const { id, alertAt } = await worker.patch(path, { action: 'delay', minutes: 20 });
  await phone.waitUntilSynced();

  await restoreBackup();
  await phone.waitUntilSynced();

  expect((await worker.sync()).get('journey', id)).toMatchObject({ state: 'under_way', alertAt });
});

test('a journey whose departure a restore lost is watched again', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await startHeadlessPhone(scenario, worker);
  const { path } = await planJourney(scenario, worker, [worker]);
  const restoreBackup = await createBackup(scenario);
  const { id, alertAt } = await worker.patch(path, { action: 'depart' });
  await phone.waitUntilSynced();

  await restoreBackup();
  await phone.waitUntilSynced();

  expect((await worker.sync()).get('journey', id)).toMatchObject({ state: 'under_way', alertAt });
});

test('a journey is watched again after a restore that also lost the session', async () => {
  const { scenario, worker } = await startStandardScenario();
  const restoreBackup = await createBackup(scenario);
  const phone = await startHeadlessPhone(scenario, worker);
  const { path } = await planJourney(scenario, worker, [worker]);
  const { id, alertAt } = await worker.patch(path, { action: 'depart' });
  await phone.waitUntilSynced();

  await restoreBackup();
  await phone.launch();
  await expect.poll(() => phone.client.state.getState()).toMatchObject({ hasOpenAlarm: true });
  await phone.signIn(worker);
  await phone.waitUntilSynced();

  expect((await worker.sync()).get('journey', id)).toMatchObject({ state: 'under_way', alertAt });
});
