import { mapValues, sortBy } from 'es-toolkit';
import type { User } from '../accounts/records';
import { getBoundingCircle, getDistanceM, isInsideRing } from '../geography/geometry';
import type { Point } from '../geography/position';
import type { Incident } from '../incidents/records';
import type { LastLocation, Presence } from '../presence/presence';
import { HOUR_MS } from '../time';

/** An older position cannot show that someone is away from an incident. */
export const RECENT_POSITION_MS = HOUR_MS;

export const PROXIMITIES = ['near', 'unknown', 'clear'] as const;
export type Proximity = (typeof PROXIMITIES)[number];

export type IncidentExtent = Pick<Incident, 'lat' | 'lng' | 'area'>;
type RadiusOwner = Pick<User, 'nearbyRadiusKm'>;

export interface PersonProximity {
  user: User;
  /** Null if the person shares no position. */
  position: { distanceKm: number; at: string } | null;
}

/** Returns a function that gives a point's distance from the incident, which is 0 anywhere in its area. */
export function createDistanceMeasurer(incident: IncidentExtent): (point: Point) => number {
  const parts = (incident.area ?? []).map((ring) => ({ ring, circle: getBoundingCircle(ring) }));
  return function measureDistanceKm(point) {
    const isInside = parts.some(
      ({ ring, circle }) => getDistanceM(circle, point) <= circle.radiusM && isInsideRing(point, ring),
    );
    return isInside ? 0 : getDistanceM(incident, point) / 1000;
  };
}

/** How close `member` must be to an incident for `manager` to be told. */
export function getManagerRadiusKm(manager: RadiusOwner, member: RadiusOwner): number {
  return Math.max(manager.nearbyRadiusKm, member.nearbyRadiusKm);
}

/** `marginKm` is how far outside the radius `location` is. Only a recent, sufficiently accurate one is clear. */
export function getProximity(location: LastLocation, marginKm: number, now: number): Proximity {
  if (marginKm <= 0) return 'near';
  const isRecent = now - Date.parse(location.at) <= RECENT_POSITION_MS;
  return isRecent && marginKm * 1000 > (location.accuracyM ?? 0) ? 'clear' : 'unknown';
}

/** Groups a manager's people, nearest first. */
export function groupByProximity(
  incident: IncidentExtent,
  manager: RadiusOwner,
  people: readonly { user: User; presence: Presence | undefined }[],
  now: number,
): Record<Proximity, PersonProximity[]> {
  const measureDistanceKm = createDistanceMeasurer(incident);
  const groups: Record<Proximity, PersonProximity[]> = { near: [], unknown: [], clear: [] };
  for (const { user, presence } of people) {
    const location = user.offDuty ? null : presence?.lastLocation;
    if (!location) {
      groups.unknown.push({ user, position: null });
      continue;
    }
    const distanceKm = measureDistanceKm(location);
    const proximity = getProximity(location, distanceKm - getManagerRadiusKm(manager, user), now);
    groups[proximity].push({ user, position: { distanceKm, at: location.at } });
  }
  return mapValues(groups, (group) =>
    sortBy(group, [({ position }) => position?.distanceKm ?? Infinity, ({ user }) => user.displayName]),
  );
}

/** For when no positions are loaded: those whom the manager's alert lists are near, and nobody is clear. */
export function groupByAlert(
  users: readonly User[],
  listedPeople: readonly { userId: string; distanceKm: number; positionAt: string }[],
): Record<Proximity, PersonProximity[]> {
  const near = listedPeople.flatMap(({ userId, distanceKm, positionAt: at }) =>
    users.filter(({ id }) => id === userId).map((user) => ({ user, position: { distanceKm, at } })),
  );
  const unknown = users
    .filter(({ id }) => !listedPeople.some(({ userId }) => userId === id))
    .map((user) => ({ user, position: null }));
  return { near, unknown, clear: [] };
}
