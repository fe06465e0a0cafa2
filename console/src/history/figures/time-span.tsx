import { NativeSelect } from '@mantine/core';
import { useSession } from '@safety/client/react/session-hooks';
import { addPeriods, getPeriod, type Interval } from '@safety/core/history/periods';
import { addToTimestamp, toTimestamp } from '@safety/core/time';
import type { ReactNode } from 'react';
import { DateRangeFilter } from '../../lists/filters/filter-controls';
import { useDateRange } from '../../lists/filters/use-filters';
import { useSearchParam } from '../../ui/use-search-param';

/** Whole UTC days, ending today at the latest. */
export interface FiguresSpan {
  since?: string;
  until: string;
}

const DEFAULT_PRESET = '12m';
const CUSTOM_PRESET = 'custom';
const PRESETS: { value: string; label: string; length?: { count: number; interval: Interval } }[] = [
  { value: '30d', label: 'Last 30 days', length: { count: 30, interval: 'day' } },
  { value: '90d', label: 'Last 90 days', length: { count: 90, interval: 'day' } },
  { value: DEFAULT_PRESET, label: 'Last 12 months', length: { count: 12, interval: 'month' } },
  { value: '5y', label: 'Last 5 years', length: { count: 60, interval: 'month' } },
  { value: 'all', label: 'All time' },
  { value: CUSTOM_PRESET, label: 'Choose dates' },
];

const PERIOD_FORMATS: Record<Interval, Intl.DateTimeFormat> = {
  day: new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' }),
  month: new Intl.DateTimeFormat('en-GB', { month: 'short', year: 'numeric', timeZone: 'UTC' }),
};

export function formatPeriod(period: string, interval: Interval): string {
  return PERIOD_FORMATS[interval].format(new Date(period));
}

export function formatSpan({ since, until }: FiguresSpan): string {
  const lastDay = formatPeriod(addToTimestamp(until, -1), 'day');
  return since ? `${formatPeriod(since, 'day')} to ${lastDay}` : `Up to ${lastDay}`;
}

/** The span that `PeriodFilter` selects. */
export function useFiguresSpan(): FiguresSpan {
  const now = toTimestamp(useSession().getServerTime());
  const [preset] = useSearchParam('period', DEFAULT_PRESET);
  const { from, to } = useDateRange();
  const getEndOfDay = (date: string): string => addPeriods(getPeriod(date, 'day'), 1, 'day');
  if (preset === CUSTOM_PRESET)
    return { since: from && getPeriod(from, 'day'), until: getEndOfDay(to && to < now ? to : now) };
  const length = PRESETS.find(({ value }) => value === preset)?.length;
  return {
    since: length && addPeriods(getPeriod(now, length.interval), 1 - length.count, length.interval),
    until: getEndOfDay(now),
  };
}

export function PeriodFilter(): ReactNode {
  const [preset, setPreset] = useSearchParam('period', DEFAULT_PRESET);
  return (
    <>
      <NativeSelect
        label="Period"
        data={PRESETS.map(({ value, label }) => ({ value, label }))}
        value={preset}
        onChange={({ currentTarget }) => setPreset(currentTarget.value)}
      />
      {preset === CUSTOM_PRESET && <DateRangeFilter />}
    </>
  );
}
