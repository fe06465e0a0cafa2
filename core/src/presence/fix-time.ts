import type { Fix } from '../geography/position';
import { MINUTE_MS } from '../time';

const CLOCK_TOLERANCE_MS = MINUTE_MS;

/**
 * Dates a fix on the server's clock. A fix ahead of the device's clock is taken to carry satellite time.
 * Returns null if it is ahead of the server's clock too, because it would supersede every true fix.
 */
export function convertFixToServerTime(fix: Fix, deviceTime: number, serverTime: number): Fix | null {
  const ageMs = [deviceTime - fix.time, serverTime - fix.time].find((age) => age >= -CLOCK_TOLERANCE_MS);
  return ageMs === undefined ? null : { ...fix, time: serverTime - Math.max(0, ageMs) };
}
