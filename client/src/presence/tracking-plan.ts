import { getBoundingCircle, getDistanceM, type Circle } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { hasOpenHelpCall } from '@safety/core/musters/records';
import { HYSTERESIS_M } from '@safety/core/places/geofence-rule';
import { sortBy } from 'es-toolkit';
import { listActiveGeofences } from '../places/selectors';
import type { Session } from '../session';

/** Leaving a circle this much wider than a geofence is also far enough out to count as an exit. */
const WAKE_REGION_MARGIN_M = 2 * HYSTERESIS_M;

export type TrackingReason = 'emergency' | 'timer' | 'geofence';

export interface TrackingPlan {
  reason: TrackingReason;
  /** Nearest first. */
  wakeRegions: Circle[];
}

/** Why the phone needs its position in the background, or null if it does not. Queued writes count. */
export function getTrackingReason(session: Session): TrackingReason | null {
  const { view } = session;
  const { id: ownId } = session.getUser();
  const timer = view.list('safetyTimer').find(({ userId, endedAt }) => userId === ownId && !endedAt);
  const hasEmergency =
    (timer !== undefined && timer.state !== 'running') ||
    view.list('sos').some(({ userId, state }) => userId === ownId && state !== 'resolved') ||
    view.list('response').some((response) => response.userId === ownId && hasOpenHelpCall(response));
  if (hasEmergency) return 'emergency';
  if (timer) return 'timer';
  return listActiveGeofences(session).length > 0 ? 'geofence' : null;
}

export function planTracking(session: Session, origin: Point | null): TrackingPlan | null {
  const reason = getTrackingReason(session);
  if (!reason) return null;
  const regions = listActiveGeofences(session)
    .map(({ polygon }) => getBoundingCircle(polygon))
    .map((circle) => ({ ...circle, radiusM: circle.radiusM + WAKE_REGION_MARGIN_M }));
  const getDistanceToEdgeM = (region: Circle): number =>
    origin ? Math.abs(getDistanceM(origin, region) - region.radiusM) : 0;
  return { reason, wakeRegions: sortBy(regions, [getDistanceToEdgeM]) };
}
