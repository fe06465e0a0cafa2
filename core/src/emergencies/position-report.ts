import { z } from 'zod';
import { accuracySchema, latitudeSchema, longitudeSchema, type Position } from '../geography/position';
import { addToTimestamp, DAY_MS } from '../time';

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
  return { lat, lng, accuracyM, stale, at: addToTimestamp(issuedAt, -fixAgeMs) };
}
