import { selectManagedTeams, selectTeamMembers } from '@safety/client/musters/selectors';
import type { Team, User } from '@safety/core/accounts/records';
import { useMemo } from 'react';
import { useRecords, useUser } from '../app/hooks';

export function useManagedTeams(): Team[] {
  const teams = useRecords('team');
  const { id } = useUser();
  return useMemo(() => selectManagedTeams(teams, id), [teams, id]);
}

export function useTeamMembers(teamId: string): User[] {
  const users = useRecords('user');
  return useMemo(() => selectTeamMembers(users, teamId), [users, teamId]);
}
