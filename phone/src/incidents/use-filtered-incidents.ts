import { createFeedSelector, INCIDENT_FILTERS } from '@safety/client/incidents/selectors';
import type { Incident } from '@safety/core/incidents/records';
import { MINUTE_MS } from '@safety/core/time';
import { useMemo, useState } from 'react';
import { useLocalValue, useRecords, useServerTime } from '../app/hooks';

/** The verified incidents that match the shared filters, newest first. */
export function useFilteredIncidents(): Incident[] {
  const [selectFeed] = useState(createFeedSelector);
  const incidents = useRecords('incident');
  const [filters] = useLocalValue(INCIDENT_FILTERS);
  const now = useServerTime(MINUTE_MS);
  return useMemo(() => selectFeed(incidents, filters, now), [selectFeed, incidents, filters, now]);
}
