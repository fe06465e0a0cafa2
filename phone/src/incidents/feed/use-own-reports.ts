import { createOwnReportsQuery } from '@safety/client/incidents/selectors';
import { useThrottledSelection, useUser } from '@safety/client/react/record-hooks';
import type { Incident } from '@safety/core/incidents/records';
import { useMemo } from 'react';

export function useOwnReports(): readonly Incident[] {
  const userId = useUser().id;
  const query = useMemo(() => createOwnReportsQuery(userId), [userId]);
  return useThrottledSelection((view) => view.select(query));
}
