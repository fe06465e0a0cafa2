import { DAY_MS, MINUTE_MS } from '@safety/core/time';
import { OUTAGE_GRACE_MS } from '@safety/server/engine/write-monitor';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startScenario, startStandardScenario } from '../support/scenario';
import { raiseSos, registerPushToken, startSosScenario, startTimer } from './support';

test('an unanswered SOS widens to managers at 2 minutes and admins at 5', async () => {
  const { scenario, manager, admin } = await startSosScenario();
  await scenario.advance(2 * MINUTE_MS - 1);
  await scenario.expectAlerts();
  await scenario.advance(1);
  await scenario.expectAlerts([manager, 'sos']);
  await scenario.advance(3 * MINUTE_MS - 1);
  await scenario.expectAlerts();
  await scenario.advance(1);
  await scenario.expectAlerts([admin, 'sos']);
});

test('an unanswered SOS is pushed again every minute as the same alert, even after 20 days', async () => {
  const { scenario } = await startSosScenario();
  await scenario.advance(20 * DAY_MS);
  await scenario.expectAlertCounts({ sos: 2 });
  scenario.pushes.length = 0;
  await scenario.advance(MINUTE_MS);
  await scenario.advance(MINUTE_MS);
  expect(scenario.pushes.map(({ kind }) => kind)).toEqual(['sos', 'sos']);
});

test("responders are alerted at due + 2 minutes if the lone worker is the team's only manager", async () => {
  const { scenario, team, manager, responder, admin } = await startStandardScenario();
  await admin.patch(`/users/${manager.id}`, { teamIds: [team.id] });
  await startTimer(manager);
  await scenario.advance(7 * MINUTE_MS);
  await scenario.expectAlerts([responder, 'escalation']);
});

test('an acknowledged and forgotten emergency gets a reminder, and then escalates again', async () => {
  const { scenario, worker, manager, responder, sos, alert } = await startSosScenario();
  await responder.patch(`/alerts/${alert.id}`, { action: 'acknowledge' });
  await scenario.advance(15 * MINUTE_MS - 1);
  await scenario.expectAlerts();
  await scenario.advance(1);
  await scenario.expectAlerts([responder, 'emergency_reminder']);
  await scenario.advance(10 * MINUTE_MS);
  await scenario.expectAlerts([manager, 'sos']);
  expect((await worker.sync()).get('sos', sos.id)).toMatchObject({ state: 'active', ackBy: null });
});

test('answering the reminder holds the escalation for another 15 minutes', async () => {
  const { scenario, responder, emergencyPath } = await startSosScenario();
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await scenario.advance(15 * MINUTE_MS);
  const [reminder] = await scenario.expectAlerts([responder, 'emergency_reminder']);
  await responder.patch(`/alerts/${reminder.id}`, { action: 'acknowledge' });
  await scenario.advance(15 * MINUTE_MS);
  await scenario.expectAlerts([responder, 'emergency_reminder']);
});

test('"Escalate now" alerts the next step even if a newcomer has joined the first', async () => {
  const { scenario, org, manager, responder, emergencyPath } = await startSosScenario();
  const newcomer = await org.addUser('Nia Newcomer', 'responder');
  await responder.patch(emergencyPath, { action: 'escalate' });
  await scenario.expectAlerts([newcomer, 'sos'], [manager, 'sos']);
});

test('deactivating the acknowledger resumes the escalation at once', async () => {
  const { scenario, manager, responder, admin, emergencyPath } = await startSosScenario();
  await responder.patch(emergencyPath, { action: 'acknowledge' });
  await admin.patch(`/users/${responder.id}`, { active: false });
  await scenario.expectAlerts([manager, 'sos']);
});

test('a manager who steps in before being alerted gets the all-clear', async () => {
  const { scenario, worker, manager, responder, path } = await startSosScenario();
  await manager.patch(path, { action: 'acknowledge' });
  await worker.patch(path, { action: 'resolve' });
  await scenario.expectAlerts([manager, 'all_clear'], [responder, 'all_clear']);
});

test('an SOS with nobody to alert stays open and reaches the first responder who is added', async () => {
  const scenario = await startScenario();
  const org = await scenario.createOrg();
  const { sos } = await raiseSos(org.admin, {});
  expect(sos.progress).toMatchObject({ isOpen: true, alertedUserIds: [] });
  const responder = await org.addUser('Ray Responder', 'responder');
  await scenario.advance(MINUTE_MS);
  await scenario.expectAlerts([responder, 'sos']);
});

test('the ladder continues after a restart, and two servers raise each step once', async () => {
  const { scenario, manager, admin } = await startSosScenario();
  await scenario.stopServers();
  await scenario.startServer();
  await scenario.startServer();
  await scenario.advance(2 * MINUTE_MS);
  await scenario.expectAlerts([manager, 'sos']);
  await scenario.advance(3 * MINUTE_MS);
  await scenario.expectAlerts([admin, 'sos']);
});

test('after an outage every overdue timer is raised, with one push per recipient', async () => {
  const timerCount = 25;
  const { scenario, org, team, manager, responder } = await startStandardScenario();
  await Promise.all([manager, responder].map(registerPushToken));
  await Promise.all(
    range(timerCount).map(async (index) =>
      startTimer(await org.addUser(`Worker ${index}`, 'worker', { teamIds: [team.id] })),
    ),
  );
  await scenario.stopServers();
  scenario.clock.advance(18 * MINUTE_MS);
  await scenario.startServer();
  await scenario.advance(OUTAGE_GRACE_MS);
  expect(await scenario.takeAlerts()).toHaveLength(2 * timerCount);
  expect(scenario.pushes.map(({ kind, hints }) => [kind, hints.count]).sort()).toEqual([
    ['escalation', timerCount],
    ['timer_missed', timerCount],
  ]);
});
