import { sortBy } from 'es-toolkit';
import type { Position } from '../geography/position';
import type { MapAnnotations } from '../maps/annotations';
import { toTimestamp } from '../time';
import { awaitsApproval } from './access';
import type { JourneyPosition } from './endpoints';
import { getNextWaypoint } from './progress';
import { isUnderWay, type Journey } from './records';
import { hasPosition } from './route';

/** For a traveller, whose record has no `emergency`, only a missed waypoint counts. */
export function hasOpenAlarm({ alarm, emergency }: Journey): boolean {
  return emergency?.isOpen === true || alarm?.isOpen === true;
}

function getBoardRank(journey: Journey): number {
  return [hasOpenAlarm(journey), isUnderWay(journey), awaitsApproval(journey), true].indexOf(true);
}

/** Those in an alarm, those on the road, those to approve, and then other plans. Each by its next waypoint. */
export function listMovements(journeys: readonly Journey[], now: number): Journey[] {
  const isUpcoming = ({ state, waypoints }: Journey): boolean =>
    state === 'planned' && waypoints.some(({ dueAt }) => dueAt > toTimestamp(now));
  return sortBy(
    journeys.filter((journey) => hasOpenAlarm(journey) || isUnderWay(journey) || isUpcoming(journey)),
    [getBoardRank, (journey) => getNextWaypoint(journey).dueAt],
  );
}

/** The routes of `journeys`, and a marker for each that has reported a position. A marker has its journey's id. */
export function annotateJourneys(
  journeys: readonly Journey[],
  positions: readonly JourneyPosition[],
): Required<Pick<MapAnnotations, 'routes' | 'people'>> {
  return {
    routes: journeys.map(({ waypoints }) => waypoints.filter(hasPosition)),
    people: journeys.flatMap(({ id, title }) =>
      positions
        .filter(({ journeyId }) => journeyId === id)
        .map(({ position }) => ({ ...position, id, name: title })),
    ),
  };
}

/** The route of one journey, its trail, and a marker at the trail's end. */
export function annotateJourney({ id, waypoints }: Journey, trail: Position[]): MapAnnotations {
  return {
    routes: [waypoints.filter(hasPosition)],
    trail,
    people: trail.slice(-1).map((position) => ({ ...position, id, name: '' })),
  };
}
