import { selectReviewQueue } from '@safety/client/incidents/selectors';
import type { Incident } from '@safety/core/incidents/records';
import { useMemo } from 'react';
import { useRecords } from '../../app/hooks';

export function useReviewQueue(): Incident[] {
  const incidents = useRecords('incident');
  return useMemo(() => selectReviewQueue(incidents), [incidents]);
}
