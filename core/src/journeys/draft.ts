import { getDistanceM } from '../geography/geometry';
import type { Point } from '../geography/position';
import { addToTimestamp, MINUTE_MS, toTimestamp } from '../time';
import type { WaypointInput } from './plan';
import { hasPosition } from './route';

/** Over the straight line, so it allows for bends and poor roads. It only suggests a time. */
const SUGGESTED_SPEED_KM_PER_HOUR = 35;
const UNKNOWN_LEG_MINUTES = 60;
const ROUNDING_MINUTES = 15;

export type Stop = Omit<WaypointInput, 'dueAt'>;

/** "S1.2864 E36.8172". Signed numbers would change their order inside an Arabic sentence. */
export function formatDefaultStopName({ lat, lng }: Point): string {
  return `${lat < 0 ? 'S' : 'N'}${Math.abs(lat).toFixed(4)} ${lng < 0 ? 'W' : 'E'}${Math.abs(lng).toFixed(4)}`;
}

function suggestLegMinutes(from: Stop, to: Stop): number {
  if (!hasPosition(from) || !hasPosition(to)) return UNKNOWN_LEG_MINUTES;
  const minutes = (getDistanceM(from, to) / 1000 / SUGGESTED_SPEED_KM_PER_HOUR) * 60;
  return Math.max(1, Math.ceil(minutes / ROUNDING_MINUTES)) * ROUNDING_MINUTES;
}

/** The start is due `now`, and any other waypoint at a suggested time. */
export function appendWaypoint(waypoints: WaypointInput[], stop: Stop, now: number): WaypointInput[] {
  const last = waypoints.at(-1);
  const dueAt = last
    ? addToTimestamp(last.dueAt, suggestLegMinutes(last, stop) * MINUTE_MS)
    : toTimestamp(now);
  return [...waypoints, { ...stop, dueAt }];
}

/** The waypoints after it move with it. */
export function setWaypointTime(
  waypoints: WaypointInput[],
  changedIndex: number,
  dueAt: string,
): WaypointInput[] {
  const shiftMs = Date.parse(dueAt) - Date.parse(waypoints[changedIndex]?.dueAt ?? dueAt);
  return waypoints.map((waypoint, index) =>
    index < changedIndex ? waypoint : { ...waypoint, dueAt: addToTimestamp(waypoint.dueAt, shiftMs) },
  );
}
