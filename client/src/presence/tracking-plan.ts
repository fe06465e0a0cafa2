import { getBoundingCircle, getDistanceM, type Circle } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { hasOpenHelpCall } from '@safety/core/musters/records';
import { HYSTERESIS_M } from '@safety/core/places/geofence-rule';
import { sortBy } from 'es-toolkit';
import { listActiveGeofences } from '../places/selectors';
import type { Session } from '../session';
import { isCountingDown } from '../sos/countdown';

/** Leaving a circle this much wider than a geofence is also far enough out to count as an exit. */
const WAKE_REGION_MARGIN_M = 2 * HYSTERESIS_M;

/** Those that end in `Unsent` have not reached the server, so nobody knows of them. */
export type TrackingReason = 'emergency' | 'emergencyUnsent' | 'timer' | 'timerUnsent' | 'geofence';

export function isEmergencyReason(reason: TrackingReason | null): boolean {
  return reason === 'emergency' || reason === 'emergencyUnsent';
}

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
  const alarms = [
    ...(timer && timer.state !== 'running' ? [timer] : []),
    ...view.list('sos').filter(({ userId, state }) => userId === ownId && state !== 'resolved'),
    ...view.list('response').filter((response) => response.userId === ownId && hasOpenHelpCall(response)),
  ];
  if (alarms.length > 0)
    return alarms.some(({ progress }) => progress?.isOpen) ? 'emergency' : 'emergencyUnsent';
  // Tracking must start while the app is still on screen, and the user may lock the phone at once.
  if (isCountingDown(session)) return 'emergencyUnsent';
  if (timer) return timer.alertAt ? 'timer' : 'timerUnsent';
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
