import { randomUUID } from 'node:crypto';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { startStandardScenario } from '../support/scenario';

export const NAIROBI = { name: 'Nairobi', lat: -1.2864, lng: 36.8172 };
export const NAIVASHA = { name: 'Naivasha', lat: -0.7172, lng: 36.431 };
export const NAKURU = { name: 'Nakuru', lat: -0.3031, lng: 36.08 };
/** On the second leg, 90 km from the start. */
export const GILGIL = { lat: -0.4989, lng: 36.3176 };
/** From the departure until the alarm for the first waypoint. */
export const UNTIL_ALARM_MS = 62 * MINUTE_MS;

/** Leaves at `startTime`, and takes an hour for each of its two legs. */
export function buildPlan(startTime, userIds, fields = {}) {
  const waypoints = [NAIROBI, NAIVASHA, NAKURU].map((place, index) => ({
    ...place,
    dueAt: toTimestamp(startTime + index * 60 * MINUTE_MS),
  }));
  return { title: 'Clinic run', userIds, vehicle: 'KDA 123X', waypoints, ...fields };
}

export async function planJourney(scenario, planner, travellers, fields = {}) {
  const path = `/journeys/${randomUUID()}`;
  const userIds = travellers.map(({ id }) => id);
  const plan = buildPlan(scenario.clock.getTime(), userIds, fields);
  return { path, plan, journey: await planner.put(path, plan) };
}

/** The standard organization, in which the worker has planned a journey with a teammate. */
export async function startPlannedScenario(fields = {}) {
  const context = await startStandardScenario();
  const { scenario, org, team, worker } = context;
  const teammate = await org.addUser('Tom Teammate', 'worker', { teamIds: [team.id] });
  return { ...context, teammate, ...(await planJourney(scenario, worker, [worker, teammate], fields)) };
}

export async function startDepartedScenario(fields = {}) {
  const context = await startPlannedScenario(fields);
  const journey = await context.worker.patch(context.path, { action: 'depart' });
  await context.scenario.expectAlerts([context.teammate, 'journey_started']);
  return { ...context, journey };
}

/** Moves the clock to the first alarm, which alerts the manager, and resolves to the emergency's path. */
export async function missWaypoint({ scenario, manager }) {
  await scenario.advance(UNTIL_ALARM_MS);
  const [{ emergencyId }] = await scenario.expectAlerts([manager, 'journey_overdue']);
  return `/emergencies/${emergencyId}`;
}

export async function readJourney(actor, { id }) {
  return (await actor.sync()).get('journey', id);
}

export function reportPosition(actor, { lat, lng }) {
  return actor.put('/me/location', { lat, lng, accuracyM: 10 });
}

export async function verifyIncident({ org, manager, responder }, point) {
  const path = `/incidents/${randomUUID()}`;
  await responder.put(path, org.buildReport({ title: 'Roadblock', ...point }));
  await manager.patch(path, { status: 'verified' });
  return path;
}
