import { createFeedQuery, INCIDENT_FILTERS } from '@safety/client/incidents/selectors';
import { useThrottledSelection } from '@safety/client/react/record-hooks';
import { useLocalValue } from '@safety/client/react/session-hooks';
import { useServerTime } from '@safety/client/react/use-server-time';
import type { Incident } from '@safety/core/incidents/records';
import { MINUTE_MS } from '@safety/core/time';
import { useMemo } from 'react';
import { useSearchLabels } from './use-categories';

/** The verified incidents that match the shared filters, newest first. */
export function useFilteredIncidents(renderIntervalMs?: number): readonly Incident[] {
  const [filters] = useLocalValue(INCIDENT_FILTERS);
  const now = useServerTime(MINUTE_MS);
  const labels = useSearchLabels();
  const query = useMemo(() => createFeedQuery(filters, now, labels), [filters, now, labels]);
  return useThrottledSelection((view) => view.select(query), renderIntervalMs);
}
