import { buildBoard, listBoardMembers, type Board } from '@safety/core/musters/board';
import type { TeamRequest } from '@safety/core/musters/records';
import { useMemo } from 'react';
import { useRecords, useThrottledRecords } from '../react/record-hooks';
import { useOutboxEntries } from '../react/session-hooks';
import { predictRosterMembers } from './selectors';

export function useBoard(request: TeamRequest): Board {
  const { id } = request;
  const users = useRecords('user');
  const rosters = useRecords('roster');
  const visitors = useRecords('visitor');
  const responses = useThrottledRecords('response');
  const firstWrite = useOutboxEntries().find(({ recordId }) => recordId === id);

  const members = useMemo(() => {
    const ownRosters = rosters.filter(({ requestId }) => requestId === id);
    if (ownRosters.length > 0 || !firstWrite) return listBoardMembers(ownRosters);
    return listBoardMembers([{ members: predictRosterMembers(firstWrite, users) }]);
  }, [id, rosters, firstWrite, users]);
  return useMemo(
    () => buildBoard(request, members, responses, visitors),
    [request, members, responses, visitors],
  );
}
