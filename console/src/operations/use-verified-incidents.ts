import { createFeedQuery } from '@safety/client/incidents/selectors';
import { useRecordQuery } from '@safety/client/react/record-hooks';
import { DEFAULT_FILTERS } from '@safety/core/incidents/filters';
import type { Incident } from '@safety/core/incidents/records';
import { MINUTE_MS } from '@safety/core/time';
import { useMemo } from 'react';

/** Those of the last 30 days. */
export function useVerifiedIncidents(now: number): readonly Incident[] {
  const minuteStart = now - (now % MINUTE_MS);
  return useRecordQuery(
    useMemo(() => createFeedQuery({ ...DEFAULT_FILTERS, timeRange: '30d' }, minuteStart), [minuteStart]),
  );
}
