import { invariant, minBy } from 'es-toolkit';
import { MINUTE_MS } from '../time';
import { getTimerSchedule, type TimerSchedule } from '../timers/schedule';
import { isUnderWay, type Journey, type Waypoint } from './records';

type Route = Pick<Journey, 'waypoints'>;

/** -1 before the departure. A waypoint before this one may have been skipped. */
export function getLastReachedIndex({ waypoints }: Route): number {
  return waypoints.map(({ checkedInAt }) => checkedInAt !== null).lastIndexOf(true);
}

/** The start before the departure, and the destination once it is reached. */
export function getNextIndex(route: Route): number {
  return Math.min(getLastReachedIndex(route) + 1, route.waypoints.length - 1);
}

export function getNextWaypoint(route: Route): Waypoint {
  const waypoint = route.waypoints[getNextIndex(route)];
  invariant(waypoint, 'A journey must have waypoints');
  return waypoint;
}

export function isOnLastLeg(route: Route): boolean {
  return getNextIndex(route) === route.waypoints.length - 1;
}

/** The leg to the next waypoint has the reminder and the grace period of a timer of its length. */
export function getJourneySchedule(route: Route): TimerSchedule {
  const { dueAt } = getNextWaypoint(route);
  const startedAt = route.waypoints[getLastReachedIndex(route)]?.checkedInAt ?? dueAt;
  return getTimerSchedule({
    dueAt,
    minutes: (Date.parse(dueAt) - Date.parse(startedAt)) / MINUTE_MS,
    extensions: 0,
    shortening: null,
  });
}

/** How long ago the next waypoint was due, rounded up; 0 if it is not due yet. */
export function getLatenessMinutes(route: Route, now: number): number {
  return Math.max(0, Math.ceil((now - Date.parse(getNextWaypoint(route).dueAt)) / MINUTE_MS));
}

/** When the travellers last checked in or reported a delay, themselves or through staff. */
export function getLastReportAt({ log }: Pick<Journey, 'log'>): string | undefined {
  return log
    .filter(({ action }) => action !== 'approve' && action !== 'resume')
    .map(({ at }) => at)
    .sort()
    .at(-1);
}

export function listTravellerNames({ userNames, visitorNames }: Journey): string[] {
  return [...userNames, ...visitorNames];
}

export function selectOwnJourneys(journeys: readonly Journey[], userId: string): Journey[] {
  return journeys.filter(({ userIds }) => userIds.includes(userId));
}

/** The user's journey under way, or the one that is due first if there are several. */
export function findCurrentJourney(journeys: readonly Journey[], userId: string): Journey | undefined {
  return minBy(
    selectOwnJourneys(journeys, userId).filter(isUnderWay),
    (journey) => getJourneySchedule(journey).dueTime,
  );
}
