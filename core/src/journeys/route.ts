import { orderBy } from 'es-toolkit';
import { createCorridorTest } from '../geography/corridor';
import type { Point } from '../geography/position';
import { hasEnded } from '../incidents/alerting';
import type { Incident } from '../incidents/records';
import { DAY_MS, toTimestamp } from '../time';
import type { WaypointInput } from './plan';
import { getLastReachedIndex } from './progress';
import type { Journey } from './records';

export const RECENT_INCIDENT_DAYS = 30;

type Stop = Pick<WaypointInput, 'lat' | 'lng'>;

export function hasPosition<Waypoint extends Stop>(waypoint: Waypoint): waypoint is Waypoint & Point {
  return typeof waypoint.lat === 'number' && typeof waypoint.lng === 'number';
}

/** From the last reached waypoint that has a position, since the travellers may be anywhere after it. */
export function listPointsAhead(journey: Pick<Journey, 'waypoints'>): Point[] {
  const reachedCount = getLastReachedIndex(journey) + 1;
  return [
    ...journey.waypoints.slice(0, reachedCount).filter(hasPosition).slice(-1),
    ...journey.waypoints.slice(reachedCount).filter(hasPosition),
  ];
}

/** The recent verified incidents along `points`: the most severe first, and then the newest. */
export function listRouteIncidents(points: Point[], incidents: readonly Incident[], now: number): Incident[] {
  const since = toTimestamp(now - RECENT_INCIDENT_DAYS * DAY_MS);
  const isRecent = (incident: Incident): boolean =>
    incident.inForceUntil ? !hasEnded(incident, toTimestamp(now)) : incident.occurredAt >= since;
  return orderBy(
    incidents
      .filter((incident) => incident.status === 'verified' && isRecent(incident))
      .filter(createCorridorTest(points)),
    ['severity', 'occurredAt'],
    ['desc', 'desc'],
  );
}
