import type { Incident } from '@safety/core/incidents/records';
import { DAY_MS } from '@safety/core/time';

/** False for an imported incident that is over 24 hours old and no longer in force. */
export function isAlertable({ source, occurredAt, inForceUntil }: Incident, now: number): boolean {
  const isInForce = inForceUntil !== null && Date.parse(inForceUntil) > now;
  return !source || isInForce || now - Date.parse(occurredAt) <= DAY_MS;
}
