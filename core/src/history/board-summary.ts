import { z } from 'zod';
import { timestampSchema } from '../fields';
import { durationStatisticsSchema, emergencyStatisticsSchema } from './figures';
import { addPeriods, type TimeSpan } from './periods';

const MONTHS_PER_QUARTER = 3;

export const boardPeriodSchema = z
  .string()
  .regex(/^2\d{3}-(0[1-9]|1[0-2]|Q[1-4])$/, 'Expected a month such as 2030-03, or a quarter such as 2030-Q1');

export type BoardPeriodUnit = 'month' | 'quarter';

/** The UTC month or quarter that contains `timestamp`: "2030-03" or "2030-Q1". */
export function getBoardPeriod(timestamp: string, unit: BoardPeriodUnit): string {
  if (unit === 'month') return timestamp.slice(0, 7);
  return `${timestamp.slice(0, 4)}-Q${Math.ceil(Number(timestamp.slice(5, 7)) / MONTHS_PER_QUARTER)}`;
}

export function getBoardPeriodUnit(period: string): BoardPeriodUnit {
  return period.includes('Q') ? 'quarter' : 'month';
}

export function getBoardPeriodSpan(period: string): Required<TimeSpan> {
  const monthCount = getBoardPeriodUnit(period) === 'quarter' ? MONTHS_PER_QUARTER : 1;
  const index = Number(period.slice(5).replace('Q', '')) - 1;
  const since = addPeriods(`${period.slice(0, 4)}-01-01T00:00:00.000Z`, index * monthCount, 'month');
  return { since, until: addPeriods(since, monthCount, 'month') };
}

export function getPreviousBoardPeriod(period: string): string {
  return getBoardPeriod(
    addPeriods(getBoardPeriodSpan(period).since, -1, 'month'),
    getBoardPeriodUnit(period),
  );
}

/** Counts of verified incidents, except `injuredCount`, which counts people. */
const impactCountsSchema = z.object({
  incidentCount: z.number(),
  affectedCount: z.number(),
  injuredCount: z.number(),
  nearMissCount: z.number(),
  /** Field reports whose impact nobody has stated. */
  unstatedCount: z.number(),
});
export type ImpactCounts = z.infer<typeof impactCountsSchema>;

const periodSummarySchema = z.object({
  period: boardPeriodSchema,
  incidents: z.object({
    total: impactCountsSchema,
    byCountry: z.record(z.string(), impactCountsSchema),
    bySeverity: z.record(z.string(), impactCountsSchema),
  }),
  emergencies: emergencyStatisticsSchema,
  emergencyDrills: emergencyStatisticsSchema,
  musterDrills: durationStatisticsSchema,
  /** At the end of the period, or now if it has not ended. */
  overdueActionCount: z.number(),
});
export type PeriodSummary = z.infer<typeof periodSummarySchema>;

export const boardSummarySchema = z.object({
  current: periodSummarySchema,
  previous: periodSummarySchema,
  readAt: timestampSchema,
});
export type BoardSummary = z.infer<typeof boardSummarySchema>;
