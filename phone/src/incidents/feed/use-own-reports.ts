import { selectOwnReports } from '@safety/client/incidents/selectors';
import type { Incident } from '@safety/core/incidents/records';
import { useMemo } from 'react';
import { useRecords, useUser } from '../../app/hooks';

export function useOwnReports(): Incident[] {
  const incidents = useRecords('incident');
  const userId = useUser().id;
  return useMemo(() => selectOwnReports(incidents, userId), [incidents, userId]);
}
