import type { User } from '@safety/core/accounts/records';
import type { Session } from '../session';

/** The members of the teams that the user manages. An admin's cache holds other people too. */
export function listManagedMembers(session: Session): User[] {
  const { id: managerId } = session.getUser();
  const managedTeams = session.view.list('team').filter(({ managerIds }) => managerIds.includes(managerId));
  const teamIds = new Set(managedTeams.map(({ id }) => id));
  return session.view.list('user').filter((user) => user.teamIds.some((teamId) => teamIds.has(teamId)));
}
