import { getLatenessMinutes, getNextIndex, getNextWaypoint } from './progress';
import type { Journey } from './records';
import { MAX_DELAY_MINUTES, type JourneyUpdate } from './transitions';

export const DELAY_CHOICES_MINUTES = [15, 30, 60, 120, 240];
/** A departure that is less late than this keeps its times. */
const MIN_LATE_DEPARTURE_MINUTES = 5;

/** A late departure moves every waypoint, so that each leg keeps its duration. */
export function createDeparture(journey: Journey, now: number): JourneyUpdate {
  const minutes = Math.min(getLatenessMinutes(journey, now), MAX_DELAY_MINUTES);
  return minutes < MIN_LATE_DEPARTURE_MINUTES ? { action: 'depart' } : { action: 'depart', minutes };
}

/** It names its waypoint, so that two travellers' check-ins count once. */
export function createCheckIn(journey: Journey): JourneyUpdate {
  return { action: 'check_in', waypointIndex: getNextIndex(journey) };
}

/** Once the waypoint is due, `minutes` counts from `now`. */
export function createDelay(
  journey: Journey,
  minutes: number,
  now: number,
): JourneyUpdate & { minutes: number } {
  return {
    action: 'delay',
    minutes: Math.min(minutes + getLatenessMinutes(journey, now), MAX_DELAY_MINUTES),
    waypointIndex: getNextIndex(journey),
    fromDueAt: getNextWaypoint(journey).dueAt,
  };
}
