import { createOwnReportsQuery } from '@safety/client/incidents/selectors';
import type { Incident } from '@safety/core/incidents/records';
import { useMemo } from 'react';
import { useRecordsWhileFocused } from '../../app/focus-hooks';
import { useUser } from '../../app/hooks';

export function useOwnReports(): readonly Incident[] {
  const userId = useUser().id;
  const query = useMemo(() => createOwnReportsQuery(userId), [userId]);
  return useRecordsWhileFocused((view) => view.select(query));
}
