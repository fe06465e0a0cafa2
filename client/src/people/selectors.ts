import { supervisesTeam } from '@safety/core/accounts/oversight';
import type { Team, User } from '@safety/core/accounts/records';
import { compareNames } from '@safety/core/names';

/** The teams that the user manages or oversees, in name order. */
export function selectManagedTeams(teams: readonly Team[], userId: string): Team[] {
  return teams
    .filter((team) => supervisesTeam(userId, team))
    .sort((first, second) => compareNames(first.name, second.name));
}

/** The team's active members, in name order. */
export function selectTeamMembers(users: readonly User[], teamId: string): User[] {
  return users
    .filter(({ active, teamIds }) => active && teamIds.includes(teamId))
    .sort((first, second) => compareNames(first.displayName, second.displayName));
}

/** The members of the teams that `managerId` manages. An admin's cache holds other people too. */
export function selectManagedMembers(
  users: readonly User[],
  teams: readonly Team[],
  managerId: string,
): User[] {
  const teamIds = new Set(selectManagedTeams(teams, managerId).map(({ id }) => id));
  return users.filter((user) => user.teamIds.some((teamId) => teamIds.has(teamId)));
}
