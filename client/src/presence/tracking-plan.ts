import { getBoundingCircle, getDistanceM, type Circle } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { ARRIVAL_RADIUS_M } from '@safety/core/journeys/arrival';
import { findCurrentJourney, getNextWaypoint } from '@safety/core/journeys/progress';
import { hasPosition } from '@safety/core/journeys/route';
import { hasOpenHelpCall } from '@safety/core/musters/records';
import { HYSTERESIS_M } from '@safety/core/places/geofence-rule';
import { sortBy } from 'es-toolkit';
import { listActiveGeofences } from '../places/selectors';
import { createFilterQuery } from '../record-query';
import type { Session } from '../session';
import { isCountingDown } from '../sos/countdown';

/** Leaving a circle this much wider than a geofence is also far enough out to count as an exit. */
const WAKE_REGION_MARGIN_M = 2 * HYSTERESIS_M;

/** Those that end in `Unsent` have not reached the server, so nobody knows of them. */
export type TrackingReason =
  'emergency' | 'emergencyUnsent' | 'timer' | 'timerUnsent' | 'journey' | 'journeyUnsent' | 'geofence';

export function isEmergencyReason(reason: TrackingReason | null): boolean {
  return reason === 'emergency' || reason === 'emergencyUnsent';
}

export interface TrackingPlan {
  reason: TrackingReason;
  /** Nearest first. */
  wakeRegions: Circle[];
}

const HELP_CALLS_QUERY = createFilterQuery('response', hasOpenHelpCall);

/** Why the phone needs its position in the background, or null if it does not. Queued writes count. */
export function getTrackingReason(session: Session): TrackingReason | null {
  const { view } = session;
  const { id: ownId } = session.getUser();
  const timer = view.list('safetyTimer').find(({ userId, endedAt }) => userId === ownId && !endedAt);
  const journey = findCurrentJourney(view.list('journey'), ownId);
  const alarms = [
    ...(journey?.state === 'overdue' ? [{ progress: journey.alarm }] : []),
    ...(timer && timer.state !== 'running' ? [timer] : []),
    ...view.list('sos').filter(({ userId, state }) => userId === ownId && state !== 'resolved'),
    ...view.select(HELP_CALLS_QUERY).filter(({ userId }) => userId === ownId),
  ];
  if (alarms.length > 0)
    return alarms.some(({ progress }) => progress?.isOpen) ? 'emergency' : 'emergencyUnsent';
  // Tracking must start while the app is still on screen, and the user may lock the phone at once.
  if (isCountingDown(session)) return 'emergencyUnsent';
  if (timer) return timer.alertAt ? 'timer' : 'timerUnsent';
  if (journey) return journey.alertAt ? 'journey' : 'journeyUnsent';
  return listActiveGeofences(session).length > 0 ? 'geofence' : null;
}

function listArrivalRegions(session: Session): Circle[] {
  const journey = findCurrentJourney(session.view.list('journey'), session.getUser().id);
  const waypoint = journey && getNextWaypoint(journey);
  return waypoint && hasPosition(waypoint)
    ? [{ lat: waypoint.lat, lng: waypoint.lng, radiusM: ARRIVAL_RADIUS_M }]
    : [];
}

export function planTracking(session: Session, origin: Point | null): TrackingPlan | null {
  const reason = getTrackingReason(session);
  if (!reason) return null;
  const regions = listActiveGeofences(session)
    .map(({ polygon }) => getBoundingCircle(polygon))
    .map((circle) => ({ ...circle, radiusM: circle.radiusM + WAKE_REGION_MARGIN_M }));
  const getDistanceToEdgeM = (region: Circle): number =>
    origin ? Math.abs(getDistanceM(origin, region) - region.radiusM) : 0;
  return { reason, wakeRegions: sortBy([...regions, ...listArrivalRegions(session)], [getDistanceToEdgeM]) };
}
