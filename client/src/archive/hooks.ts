import { archiveEndpoints, type RollCallRecords } from '@safety/core/archive/endpoints';
import { historyEndpoints } from '@safety/core/history/endpoints';
import type { MusterSummary } from '@safety/core/history/reports';
import type { TeamRequest } from '@safety/core/musters/records';
import { addToTimestamp } from '@safety/core/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRecords } from '../react/record-hooks';
import { usePendingWrites } from '../react/session-hooks';
import { useEndpoint } from '../react/use-endpoint';

/** Whether the rosters and answers of `request` have left sync. One that is still in the outbox has none yet. */
export function useIsArchived({ id, kind, closedAt }: TeamRequest): boolean {
  const hasRoster = useRecords('roster').some(({ requestId }) => requestId === id);
  const hasPendingWrite = usePendingWrites(id).length > 0;
  return kind !== 'notice' && closedAt !== null && !hasRoster && !hasPendingWrite;
}

/** Null while sync holds the board. */
export function useArchivedRecords(request: TeamRequest): UseQueryResult<RollCallRecords> | null {
  const enabled = useIsArchived(request);
  const query = useEndpoint(archiveEndpoints.getRollCallRecords, { params: { id: request.id } }, { enabled });
  return enabled ? query : null;
}

/** For a list, which should not fetch every answer. Undefined until the server has answered. */
export function useArchivedSummary({ id, createdAt }: TeamRequest): MusterSummary | undefined {
  const query = { since: createdAt, until: addToTimestamp(createdAt, 1) };
  return useEndpoint(historyEndpoints.listMusters, { query }).data?.items.find((item) => item.id === id);
}
