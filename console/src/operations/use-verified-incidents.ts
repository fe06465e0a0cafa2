import { createFeedQuery } from '@safety/client/incidents/selectors';
import { useRecordQuery } from '@safety/client/react/record-hooks';
import { DEFAULT_FILTERS, type TimeRange } from '@safety/core/incidents/filters';
import type { Incident } from '@safety/core/incidents/records';
import { MINUTE_MS } from '@safety/core/time';
import { useMemo } from 'react';

export function useVerifiedIncidents(timeRange: TimeRange, now: number): readonly Incident[] {
  const minuteStart = now - (now % MINUTE_MS);
  return useRecordQuery(
    useMemo(() => createFeedQuery({ ...DEFAULT_FILTERS, timeRange }, minuteStart), [timeRange, minuteStart]),
  );
}
