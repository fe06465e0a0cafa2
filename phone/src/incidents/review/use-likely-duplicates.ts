import { useRecords } from '@safety/client/react/record-hooks';
import { findLikelyDuplicates, type LikelyDuplicate } from '@safety/core/incidents/duplicates';
import type { Incident } from '@safety/core/incidents/records';
import { useMemo } from 'react';

export function useLikelyDuplicates(report: Incident): LikelyDuplicate[] {
  const incidents = useRecords('incident');
  return useMemo(() => findLikelyDuplicates(report, incidents), [report, incidents]);
}
