import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';
import {
  missWaypoint,
  planJourney,
  readJourney,
  startDepartedScenario,
  startPlannedScenario,
} from './support';

async function startApprovalScenario() {
  const context = await startStandardScenario();
  const { scenario, admin, team, worker, manager } = context;
  await admin.patch(`/teams/${team.id}`, { requiresJourneyApproval: true });
  const planned = await planJourney(scenario, worker, [worker]);
  await scenario.expectAlerts([manager, 'journey_approval']);
  return { ...context, ...planned };
}

test('a manager checks an overdue journey in after a radio call, under their own name', async () => {
  const context = await startDepartedScenario();
  const { manager, path } = context;
  const emergencyPath = await missWaypoint(context);
  const journey = await manager.patch(path, { action: 'check_in' });
  expect(journey.log.at(-1)).toMatchObject({
    action: 'check_in',
    waypointIndex: 1,
    by: { name: manager.name },
  });
  expect(await manager.get(emergencyPath)).toMatchObject({
    state: 'closed',
    closedBy: { userId: manager.id },
  });
});

/** The responder is on duty for the first half hour of the journey, and then the relief. */
async function startRotaScenario() {
  const context = await startDepartedScenario();
  const { org, admin, team, responder } = context;
  const relief = await org.addUser('Rita Relief', 'responder');
  const [scheduleId, policyId] = [randomUUID(), randomUUID()];
  await admin.put(`/schedules/${scheduleId}`, {
    name: 'Duty',
    timeZone: 'UTC',
    startsAtLocal: '2030-03-04T07:30',
    shiftLength: 1,
    shiftUnit: 'hour',
    userIds: [responder.id, relief.id],
  });
  const steps = [{ scheduleIds: [scheduleId], timeoutMinutes: 5 }];
  await admin.put(`/escalation-policies/${policyId}`, { name: 'Duty first', steps });
  await admin.patch(`/teams/${team.id}`, { policyIds: { timer: policyId } });
  await context.scenario.expectAlertKindsAmong('duty_started');
  return { ...context, relief };
}

test("a journey's cover names whoever is on duty at its alarm time", async () => {
  const { worker, relief, path, journey } = await startRotaScenario();
  const { items } = await worker.get(`${path}/cover?at=${journey.alertAt}`);
  expect(items[0].people).toMatchObject([{ userId: relief.id }]);
});

test('the journey passes from one person on duty to the next', async () => {
  const { scenario, responder, relief, path, journey } = await startRotaScenario();
  await responder.patch(path, { action: 'delay', minutes: 10 });
  expect(await readJourney(relief, journey)).toBeUndefined();

  await scenario.advance(31 * MINUTE_MS);
  await scenario.expectAlertKindsAmong('duty_started', 'duty_ended');
  await relief.patch(path, { action: 'check_in' });
  expect(await readJourney(responder, journey)).toBeUndefined();
});

test('an approval reaches the travellers, and a change to the plan asks for another', async () => {
  const { scenario, worker, manager, path, plan } = await startApprovalScenario();
  expect((await worker.request('PATCH', path, { action: 'approve' })).status).toBe(403);
  await manager.patch(path, { action: 'approve' });
  await scenario.expectAlerts([worker, 'journey_approved']);

  expect(await worker.put(path, plan)).toMatchObject({ approvedBy: { userId: manager.id } });
  expect(await worker.put(path, { ...plan, vehicle: 'Motorbike' })).toMatchObject({ approvedBy: null });
  await scenario.expectAlerts([manager, 'journey_approval']);
  expect((await manager.request('PATCH', path, { action: 'approve', revision: 1 })).status).toBe(409);
});

test('a journey that leaves unapproved is watched, and the manager is told', async () => {
  const context = await startApprovalScenario();
  const { scenario, worker, manager, path } = context;
  await worker.patch(path, { action: 'depart' });
  await scenario.expectAlerts([manager, 'journey_unapproved']);
  const unread = (await manager.sync()).list('alert').filter(({ ackAt }) => !ackAt);
  expect(unread).toMatchObject([{ kind: 'journey_unapproved' }]);
  await missWaypoint(context);
});

test('travellers who left offline are watched although the manager had cancelled the plan', async () => {
  const context = await startApprovalScenario();
  const { scenario, worker, manager, path } = context;
  await manager.patch(path, { action: 'cancel' });
  await worker.patch(path, { action: 'depart' }, formatQueuedHeader(MINUTE_MS));
  await scenario.expectAlerts([worker, 'journey_ended'], [manager, 'journey_unapproved']);
  await missWaypoint(context);
});

test('a plan cannot change after the departure, but can be sent again', async () => {
  const { worker, path, plan } = await startDepartedScenario();
  await worker.patch(path, { action: 'delay', minutes: 20 });
  expect(await worker.put(path, plan)).toMatchObject({ state: 'under_way', revision: 1 });
  expect((await worker.request('PUT', path, { ...plan, title: 'Elsewhere' })).status).toBe(409);
});

test('a queued plan is kept without a tracker that has been deleted since', async () => {
  const { worker, plan } = await startPlannedScenario();
  const body = { ...plan, trackerIds: [randomUUID()] };
  expect((await worker.request('PUT', `/journeys/${randomUUID()}`, body)).body.errors).toMatchObject([
    { path: 'trackerIds' },
  ]);
  expect(await worker.put(`/journeys/${randomUUID()}`, body, formatQueuedHeader(HOUR_MS))).toMatchObject({
    trackerIds: [],
  });
});

test('a journey and its alarm follow a traveller to another team', async () => {
  const context = await startDepartedScenario();
  const { scenario, org, admin, teammate, journey } = context;
  await missWaypoint(context);
  const otherManager = await org.addUser('Olu Other', 'manager');
  const otherTeam = await org.addTeam('Other team', { managers: [otherManager] });
  await admin.patch(`/users/${teammate.id}`, { teamIds: [otherTeam.id] });
  await scenario.expectAlerts([otherManager, 'journey_overdue']);
  expect(await readJourney(otherManager, journey)).toMatchObject({ state: 'overdue' });
});

test('a traveller cannot be removed while the journey is under way', async () => {
  const { admin, teammate } = await startDepartedScenario();
  expect((await admin.request('DELETE', `/users/${teammate.id}`)).status).toBe(409);
});

test('a manager who calls off an overdue journey sends no all-clear', async () => {
  const context = await startDepartedScenario();
  const { scenario, worker, teammate, manager, path } = context;
  const emergencyPath = await missWaypoint(context);
  await manager.patch(path, { action: 'cancel' });
  await scenario.expectAlerts([worker, 'journey_ended'], [teammate, 'journey_ended']);
  expect((await manager.get(emergencyPath)).state).toBe('open');
});
