import { DAY_MS } from '../time';
import type { Incident } from './records';

export const CURRENT_DURATION_MS = DAY_MS;
/** A field report that is older than this when it is verified is never current. */
export const MAX_CURRENT_REPORT_AGE_MS = 7 * DAY_MS;

/** Whether the people who are near the incident at `now` need to hear of it. */
export function isCurrent({ source, occurredAt, decidedAt, inForceUntil }: Incident, now: number): boolean {
  if (inForceUntil !== null) return Date.parse(inForceUntil) > now;
  if (source) return now - Date.parse(occurredAt) <= CURRENT_DURATION_MS;
  return (
    decidedAt !== null &&
    Date.parse(decidedAt) - Date.parse(occurredAt) <= MAX_CURRENT_REPORT_AGE_MS &&
    now - Date.parse(decidedAt) <= CURRENT_DURATION_MS
  );
}

/** False for an incident that has no end time, however old it is. */
export function hasEnded({ inForceUntil }: Incident, timestamp: string): boolean {
  return inForceUntil !== null && inForceUntil <= timestamp;
}

/** Whether managers and webhooks hear of it: a field report always, an imported incident while it is current. */
export function canRaiseAlerts(incident: Incident, now: number): boolean {
  return incident.source === null || isCurrent(incident, now);
}
