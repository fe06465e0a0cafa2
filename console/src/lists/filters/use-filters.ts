import type { TimeSpan } from '@safety/core/history/periods';
import { toTimestamp } from '@safety/core/time';
import { pick } from 'es-toolkit';
import { useSearchParams } from 'react-router';
import { z } from 'zod';

/** An endpoint's query parameters. The server validates them. */
export type Filters = TimeSpan & Record<string, string | undefined>;

export const DATE_LIMITS = { min: '1901-01-01', max: '2998-12-31' };

/** A date input reports years such as 0020 while one is being typed. */
const dateSchema = z.iso.date().refine((date) => date >= DATE_LIMITS.min && date <= DATE_LIMITS.max);

/** The URL's `from` and `to`, both inclusive, as `YYYY-MM-DD`. */
export function useDateRange(): { from?: string; to?: string } {
  const [searchParams] = useSearchParams();
  const readDate = (name: string): string | undefined => dateSchema.safeParse(searchParams.get(name)).data;
  return { from: readDate('from'), to: readDate('to') };
}

function getLocalMidnight(date: string, dayOffset: number): string {
  const midnight = new Date(`${date}T00:00`);
  return toTimestamp(midnight.setDate(midnight.getDate() + dayOffset));
}

/** The URL's parameters in `names`, with its date range in the browser's time zone. */
export function useFilters(names: string[]): Filters {
  const [searchParams] = useSearchParams();
  const { from, to } = useDateRange();
  return {
    ...pick(Object.fromEntries(searchParams), names),
    ...(from && { since: getLocalMidnight(from, 0) }),
    ...(to && { until: getLocalMidnight(to, 1) }),
  };
}
