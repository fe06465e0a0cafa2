import { DAY_MS, MINUTE_MS } from '@safety/core/time';
import type { Zone } from 'luxon';

/** A reading of a zone's clocks, in milliseconds as if it were UTC. Every day of it has 24 hours. */
export type WallTime = number;

function getOffsetMs(zone: Zone, time: number): number {
  return zone.offset(time) * MINUTE_MS;
}

export function parseWallTime(localDateTime: string): WallTime {
  return Date.parse(`${localDateTime}Z`);
}

export function toWallTime(zone: Zone, time: number): WallTime {
  return time + getOffsetMs(zone, time);
}

/**
 * The first instant at which the clocks of `zone` read `wallTime` or later: the first occurrence of a repeated
 * time, and the end of the gap for a skipped one. Luxon resolves the former by the season in which it runs,
 * and the latter to after the gap.
 */
export function resolveWallTime(zone: Zone, wallTime: WallTime): number {
  const byOffsetBefore = wallTime - getOffsetMs(zone, wallTime - DAY_MS);
  const byOffsetAfter = wallTime - getOffsetMs(zone, wallTime + DAY_MS);
  if (byOffsetBefore === byOffsetAfter) return byOffsetBefore;

  const latestTime = Math.max(byOffsetBefore, byOffsetAfter);
  let time = Math.min(byOffsetBefore, byOffsetAfter);
  while (time < latestTime && toWallTime(zone, time) < wallTime) time += MINUTE_MS;
  return time;
}
