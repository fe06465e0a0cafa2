import { z } from 'zod';
import { timestampInputSchema } from '../fields';
import { addToTimestamp, DAY_MS, toTimestamp } from '../time';

export const timeSpanSchema = z.object({
  since: timestampInputSchema.optional().describe('Inclusive lower bound'),
  until: timestampInputSchema.optional().describe('Exclusive upper bound'),
});
export type TimeSpan = z.output<typeof timeSpanSchema>;

/** The length of a chart's periods. A period is identified by the timestamp of its start, in UTC. */
export type Interval = 'day' | 'month';

const MAX_DAILY_SPAN_MS = 93 * DAY_MS;
const SEARCH_BOUNDARY_AGES_MS = [30, 120, 365, 2 * 365, 4 * 365].map((days) => days * DAY_MS);

export function chooseInterval({ since, until }: TimeSpan): Interval {
  return since && until && Date.parse(until) - Date.parse(since) <= MAX_DAILY_SPAN_MS ? 'day' : 'month';
}

export function getPeriod(timestamp: string, interval: Interval): string {
  const date = interval === 'day' ? timestamp.slice(0, 10) : `${timestamp.slice(0, 7)}-01`;
  return `${date}T00:00:00.000Z`;
}

export function addPeriods(period: string, count: number, interval: Interval): string {
  if (interval === 'day') return addToTimestamp(period, count * DAY_MS);
  const date = new Date(period);
  return toTimestamp(date.setUTCMonth(date.getUTCMonth() + count));
}

/** Every period that overlaps the span. */
export function listPeriods({ since, until }: Required<TimeSpan>, interval: Interval): string[] {
  const periods: string[] = [];
  for (let period = getPeriod(since, interval); period < until; period = addPeriods(period, 1, interval))
    periods.push(period);
  return periods;
}

/** Partitions `span` into its whole months, null if it has none, and the parts before and after them. */
export function splitAtMonths(span: TimeSpan): { wholeMonths: TimeSpan | null; remainders: TimeSpan[] } {
  const since = span.since && addPeriods(getPeriod(addToTimestamp(span.since, -1), 'month'), 1, 'month');
  const until = span.until && getPeriod(span.until, 'month');
  if (since && until && since >= until) return { wholeMonths: null, remainders: [span] };
  const remainders = [
    { since: span.since, until: since },
    { since: until, until: span.until },
  ];
  return {
    wholeMonths: { since, until },
    remainders: remainders.filter((part) => part.since !== part.until),
  };
}

/** Partitions `span` into ever longer parts, newest first, so that a search shows recent matches early. */
export function splitForSearch({ since, until }: TimeSpan, now: number): TimeSpan[] {
  // Rounded to a day, so that repeating a search gives the same parts and can use their cached results.
  const endTime = Math.min(now - (now % DAY_MS), until ? Date.parse(until) : now);
  const boundaries = SEARCH_BOUNDARY_AGES_MS.map((ageMs) => endTime - ageMs)
    .filter((time) => time > (since ? Date.parse(since) : 0))
    .map(toTimestamp);
  return [until, ...boundaries].map((end, index) => ({ since: boundaries[index] ?? since, until: end }));
}
