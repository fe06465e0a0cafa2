import { z } from 'zod';
import {
  accuracySchema,
  latitudeSchema,
  longitudeSchema,
  type Fix,
  type Position,
} from '../geography/position';
import { addToTimestamp, DAY_MS, SECOND_MS } from '../time';

/** A malformed field is dropped instead of refused, because an SOS without a position still matters. */
export const positionReportSchema = z.object({
  lat: latitudeSchema.optional().catch(undefined),
  lng: longitudeSchema.optional().catch(undefined),
  accuracyM: accuracySchema.optional().catch(undefined),
  stale: z.boolean().optional().catch(true),
  fixAgeMs: z
    .number()
    .min(0)
    .max(365 * DAY_MS)
    .optional()
    .catch(undefined),
  batteryLevel: z.number().min(0).max(1).optional().catch(undefined),
});
export type PositionReport = z.infer<typeof positionReportSchema>;

export function getReportedPosition(report: PositionReport, issuedAt: string): Position | null {
  const { lat, lng, accuracyM = null, stale = false, fixAgeMs = 0 } = report;
  if (lat === undefined || lng === undefined) return null;
  const position = { lat, lng, accuracyM, stale, at: addToTimestamp(issuedAt, -fixAgeMs) };
  return stale && report.fixAgeMs === undefined ? { ...position, isUndated: true } : position;
}

export const MAX_FRESH_FIX_AGE_MS = 30 * SECOND_MS;

/** `deviceTime` is on the clock that dated `fix`. */
export function createPositionReport(
  fix: Fix | null,
  batteryLevel: number | undefined,
  deviceTime: number,
): PositionReport {
  if (!fix) return { batteryLevel };
  const { lat, lng, accuracyM, time } = fix;
  const fixAgeMs = Math.max(0, deviceTime - time);
  return {
    lat,
    lng,
    accuracyM: accuracyM ?? undefined,
    fixAgeMs,
    stale: fixAgeMs > MAX_FRESH_FIX_AGE_MS,
    batteryLevel,
  };
}
