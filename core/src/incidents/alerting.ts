import { DAY_MS } from '../time';
import type { Incident } from './records';

/** An imported incident alerts only if it occurred in the last 24 hours or is still in force. */
export function canRaiseAlerts({ source, occurredAt, inForceUntil }: Incident, now: number): boolean {
  const isRecent = now - Date.parse(occurredAt) <= DAY_MS;
  const isInForce = inForceUntil !== null && Date.parse(inForceUntil) > now;
  return source === null || isRecent || isInForce;
}
