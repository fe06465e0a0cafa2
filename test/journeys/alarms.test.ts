import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { expect, test } from 'vitest';
import { listEmergencies, raiseSos, registerPushToken } from '../emergencies/support';
import { formatQueuedHeader } from '../support/queued-header';
import { startStandardScenario } from '../support/scenario';
import {
  buildPlan,
  missWaypoint,
  planJourney,
  readJourney,
  startDepartedScenario,
  startPlannedScenario,
  UNTIL_ALARM_MS,
} from './support';

test('a journey that never leaves alarms nobody', async () => {
  const { scenario, worker, journey } = await startPlannedScenario();
  await scenario.advance(5 * HOUR_MS);
  expect(await readJourney(worker, journey)).toMatchObject({ state: 'planned', alertAt: null });
});

test('every traveller is reminded before a waypoint and when it is due', async () => {
  const { scenario, worker, teammate } = await startDepartedScenario();
  await Promise.all([worker, teammate].map(registerPushToken));
  await scenario.advance(55 * MINUTE_MS);
  await scenario.advance(5 * MINUTE_MS);
  for (const { id } of [worker, teammate]) {
    const kinds = scenario.pushes.filter(({ pushId }) => pushId === `token-${id}`).map(({ kind }) => kind);
    expect(kinds).toEqual(['journey_reminder', 'journey_due']);
  }
});

test("a missed waypoint opens one emergency, which climbs the timer's ladder", async () => {
  const { scenario, worker, teammate, manager, responder, journey } = await startDepartedScenario();
  await scenario.advance(UNTIL_ALARM_MS - 1);
  await scenario.expectAlerts();
  await scenario.advance(1);
  await scenario.expectAlerts([manager, 'journey_overdue']);
  expect(await listEmergencies(manager)).toMatchObject([
    {
      kind: 'journey',
      subjectType: 'journey',
      subjectId: journey.id,
      travellerIds: [worker.id, teammate.id],
      task: 'KDA 123X · Nairobi – Naivasha – Nakuru',
    },
  ]);
  await scenario.advance(10 * MINUTE_MS);
  await scenario.expectAlerts([responder, 'journey_overdue']);
});

test('a manager who travels is not alerted about the journey, and cannot take or read its emergency', async () => {
  const { scenario, worker, manager, responder } = await startStandardScenario();
  const { path } = await planJourney(scenario, worker, [worker, manager]);
  await worker.patch(path, { action: 'depart' });
  expect((await worker.get(`${path}/cover`)).items[0].people).toMatchObject([{ userId: responder.id }]);
  await scenario.advance(UNTIL_ALARM_MS);
  const alerts = await scenario.expectAlerts([manager, 'journey_started'], [responder, 'journey_overdue']);

  const emergencyPath = `/emergencies/${alerts.at(-1).emergencyId}`;
  expect((await manager.request('PATCH', emergencyPath, { action: 'acknowledge' })).status).toBe(404);
  expect((await manager.request('GET', emergencyPath)).status).toBe(404);
});

test("a late check-in by any traveller sends the all-clear in that traveller's name", async () => {
  const context = await startDepartedScenario();
  const { scenario, teammate, manager, path } = context;
  const emergencyPath = await missWaypoint(context);
  expect(await teammate.patch(path, { action: 'check_in' })).toMatchObject({
    state: 'under_way',
    alarm: null,
  });
  await scenario.expectAlerts([manager, 'all_clear']);
  expect(await manager.get(emergencyPath)).toMatchObject({
    outcome: 'safe',
    closedBy: { userId: teammate.id },
  });
});

test('a delay that is too short leaves the alarm open', async () => {
  const context = await startDepartedScenario();
  await missWaypoint(context);
  await context.scenario.advance(5 * MINUTE_MS);
  const journey = await context.worker.patch(context.path, { action: 'delay', minutes: 3 });
  expect(journey).toMatchObject({ state: 'overdue', alarm: { isOpen: true } });
});

test('a queued repeat of an earlier check-in does not end the alarm for the next waypoint', async () => {
  const context = await startDepartedScenario();
  const { scenario, worker, teammate, path } = context;
  await worker.patch(path, { action: 'check_in', waypointIndex: 1 });
  await scenario.advance(HOUR_MS);
  await missWaypoint(context);
  const journey = await teammate.patch(
    path,
    { action: 'check_in', waypointIndex: 1 },
    formatQueuedHeader(2 * HOUR_MS),
  );
  expect(journey).toMatchObject({ state: 'overdue', endedAt: null });
});

test('a journey whose alarm staff close stays watched, and is due again in an hour', async () => {
  const context = await startDepartedScenario();
  const { manager, worker, journey } = context;
  await manager.patch(await missWaypoint(context), { action: 'close', outcome: 'confirmed_by_phone' });
  expect(await readJourney(worker, journey)).toMatchObject({
    state: 'under_way',
    alarm: { isOpen: false, closedByName: manager.name },
  });
  await missWaypoint(context);
});

test('when staff end a journey with its alarm, every traveller is told', async () => {
  const context = await startDepartedScenario();
  const { scenario, manager, worker, teammate } = context;
  await manager.patch(await missWaypoint(context), { action: 'close', outcome: 'assisted', endsTimer: true });
  await scenario.expectAlerts([worker, 'journey_ended'], [teammate, 'journey_ended']);
});

test("a traveller's SOS is an emergency of its own, which leads to the journey and outlasts its check-in", async () => {
  const context = await startDepartedScenario();
  const { scenario, worker, teammate, manager, responder, path, journey } = context;
  await missWaypoint(context);
  const { emergencyPath } = await raiseSos(worker);
  await teammate.patch(path, { action: 'check_in' });
  await scenario.expectAlerts([responder, 'sos'], [manager, 'all_clear']);
  expect(await responder.get(emergencyPath)).toMatchObject({ state: 'open', subjectId: worker.id });
  expect((await responder.get(`${emergencyPath}/journeys`)).items).toMatchObject([
    { id: journey.id, pinSets: [] },
  ]);
});

test('a journey planned, made and finished offline alarms nobody', async () => {
  const { scenario, worker } = await startStandardScenario();
  const id = randomUUID();
  const toWrite = (command, body, hoursAgo) => ({
    command,
    params: { id },
    body,
    idempotencyKey: randomUUID(),
    queuedForMs: hoursAgo * HOUR_MS,
  });
  await worker.post('/writes', {
    writes: [
      toWrite('journeys.plan', buildPlan(scenario.clock.getTime() - 5 * HOUR_MS, [worker.id]), 5),
      toWrite('journeys.update', { action: 'depart' }, 5),
      toWrite('journeys.update', { action: 'check_in', waypointIndex: 1 }, 4),
      toWrite('journeys.update', { action: 'finish' }, 3),
    ],
  });
  expect(await readJourney(worker, { id })).toMatchObject({ state: 'finished' });
});

test('a departure that arrives after its first waypoint raises the alarm at once', async () => {
  const { scenario, worker, teammate, manager, path } = await startPlannedScenario();
  await scenario.advance(65 * MINUTE_MS);
  await worker.patch(path, { action: 'depart' }, formatQueuedHeader(65 * MINUTE_MS));
  await scenario.expectAlerts([teammate, 'journey_started'], [manager, 'journey_overdue']);
});

test("after an outage, a missed waypoint waits for the phones' retries", async () => {
  const { scenario, manager } = await startDepartedScenario();
  await scenario.stopServers();
  await scenario.advance(UNTIL_ALARM_MS + MINUTE_MS);
  await scenario.startServer();
  await scenario.expectAlerts();
  await scenario.advance(15 * SECOND_MS);
  await scenario.expectAlerts([manager, 'journey_overdue']);
});
