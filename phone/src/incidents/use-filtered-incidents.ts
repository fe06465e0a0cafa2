import { createFeedQuery, INCIDENT_FILTERS } from '@safety/client/incidents/selectors';
import type { Incident } from '@safety/core/incidents/records';
import { MINUTE_MS } from '@safety/core/time';
import { useMemo } from 'react';
import { useRecordsWhileFocused } from '../app/focus-hooks';
import { useLocalValue, useServerTime } from '../app/hooks';

/** The verified incidents that match the shared filters, newest first. */
export function useFilteredIncidents(renderIntervalMs?: number): readonly Incident[] {
  const [filters] = useLocalValue(INCIDENT_FILTERS);
  const now = useServerTime(MINUTE_MS);
  const query = useMemo(() => createFeedQuery(filters, now), [filters, now]);
  return useRecordsWhileFocused((view) => view.select(query), renderIntervalMs);
}
