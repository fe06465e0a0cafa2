import { z } from 'zod';
import { timestampSchema } from '../fields';

/** Largest first. */
const breakdownSchema = z.array(z.object({ value: z.string(), count: z.number() }));
export type Breakdown = z.infer<typeof breakdownSchema>;

export const incidentFiguresSchema = z.object({
  count: z.number(),
  /** Oldest first, without empty periods. */
  periods: z.array(z.object({ period: timestampSchema, count: z.number() })),
  countries: breakdownSchema,
  categories: breakdownSchema,
  /** An incident counts once for each of its parties. */
  parties: breakdownSchema,
});
export type IncidentFigures = z.infer<typeof incidentFiguresSchema>;

export const durationStatisticsSchema = z.object({
  count: z.number(),
  /** How many have a duration: emergencies that were acknowledged, or musters that accounted for everyone. */
  timedCount: z.number(),
  medianMs: z.number().nullable(),
  percentile90Ms: z.number().nullable(),
});
export type DurationStatistics = z.infer<typeof durationStatisticsSchema>;

export const emergencyStatisticsSchema = durationStatisticsSchema.extend({
  /** Excludes open and superseded emergencies. */
  outcomeCount: z.number(),
  falseAlarmCount: z.number(),
});
export type EmergencyStatistics = z.infer<typeof emergencyStatisticsSchema>;

export interface TimeSeries<Statistics> {
  total: Statistics;
  /** Oldest first, without empty periods. */
  periods: { period: string; statistics: Statistics }[];
}

export type ResponseFigures<Statistics> = Record<'real' | 'drills', TimeSeries<Statistics>>;

export function createResponseFiguresSchema<Statistics>(
  statistics: z.ZodType<Statistics>,
): z.ZodType<ResponseFigures<Statistics>> {
  const series = z.object({
    total: statistics,
    periods: z.array(z.object({ period: timestampSchema, statistics })),
  });
  return z.object({ real: series, drills: series });
}
