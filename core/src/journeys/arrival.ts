import { getDistanceM } from '../geography/geometry';
import type { Fix } from '../geography/position';
import { getLastReachedIndex, getNextWaypoint } from './progress';
import type { Journey } from './records';
import { hasPosition } from './route';

/** Wide, because a town's position is its center and the road may pass at its edge. */
export const ARRIVAL_RADIUS_M = 2000;

/** Not while `fix` is still nearer to the waypoint that they have left. */
export function isNearNextWaypoint(journey: Journey, fix: Fix): boolean {
  const next = getNextWaypoint(journey);
  const last = journey.waypoints[getLastReachedIndex(journey)];
  if (!hasPosition(next) || (fix.accuracyM ?? 0) > ARRIVAL_RADIUS_M) return false;
  const lastDistanceM = last && hasPosition(last) ? getDistanceM(fix, last) : Infinity;
  return getDistanceM(fix, next) <= Math.min(ARRIVAL_RADIUS_M, lastDistanceM);
}
