import type { Team, User } from '@safety/core/accounts/records';
import { selectManagedTeams } from '../musters/selectors';

/** The members of the teams that `managerId` manages. An admin's cache holds other people too. */
export function selectManagedMembers(
  users: readonly User[],
  teams: readonly Team[],
  managerId: string,
): User[] {
  const teamIds = new Set(selectManagedTeams(teams, managerId).map(({ id }) => id));
  return users.filter((user) => user.teamIds.some((teamId) => teamIds.has(teamId)));
}
