import { predictRosterMembers } from '@safety/client/musters/selectors';
import { buildBoard, listBoardMembers, type Board } from '@safety/core/musters/board';
import type { TeamRequest } from '@safety/core/musters/records';
import { useMemo } from 'react';
import { useOutboxEntries, useRecords } from '../app/hooks';
import { useResponses } from './use-responses';

export function useBoard(request: TeamRequest): Board {
  const { id } = request;
  const users = useRecords('user');
  const rosters = useRecords('roster');
  const visitors = useRecords('visitor');
  const responses = useResponses();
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
