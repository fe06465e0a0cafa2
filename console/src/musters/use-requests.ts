import { buildBoard, listBoardMembers, type Board } from '@safety/core/musters/board';
import type { TeamRequest } from '@safety/core/musters/records';
import { orderBy } from 'es-toolkit';
import { useDeferredValue, useMemo } from 'react';
import { useRecords } from '../app/use-records';
import { useManagedTeams } from '../team/use-team';

/** The requests to the teams that the user manages: open ones first, then newest first. */
export function useManagedRequests(): TeamRequest[] {
  const requests = useRecords('request');
  const teams = useManagedTeams();
  return useMemo(() => {
    const managedRequests = requests.filter(({ teamIds }) => teams.some(({ id }) => teamIds.includes(id)));
    return orderBy(managedRequests, [({ closedAt }) => closedAt === null, 'createdAt'], ['desc']);
  }, [requests, teams]);
}

export function useBoard(request: TeamRequest): Board {
  const rosters = useRecords('roster');
  const visitors = useRecords('visitor');
  // Answers arrive in floods. Deferring them keeps clicks and typing ahead of the regrouping.
  const responses = useDeferredValue(useRecords('response'));
  const members = useMemo(
    () => listBoardMembers(rosters.filter(({ requestId }) => requestId === request.id)),
    [rosters, request.id],
  );
  return useMemo(
    () => buildBoard(request, members, responses, visitors),
    [request, members, responses, visitors],
  );
}
