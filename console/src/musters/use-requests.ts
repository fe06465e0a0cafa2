import { useRecords } from '@safety/client/react/record-hooks';
import { useManagedTeams } from '@safety/client/team/hooks';
import type { TeamRequest } from '@safety/core/musters/records';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';

/** The requests to the teams that the user manages: open ones first, then newest first. */
export function useManagedRequests(): TeamRequest[] {
  const requests = useRecords('request');
  const teams = useManagedTeams();
  return useMemo(() => {
    const managedRequests = requests.filter(({ teamIds }) => teams.some(({ id }) => teamIds.includes(id)));
    return orderBy(managedRequests, [({ closedAt }) => closedAt === null, 'createdAt'], ['desc']);
  }, [requests, teams]);
}
