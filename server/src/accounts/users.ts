import {
  DEFAULT_NEARBY_RADIUS_KM,
  NO_LOST_PHONE,
  NO_PUSH_REGISTRATION,
  type User,
} from '@safety/core/accounts/records';
import { createFieldProblem, Problem } from '@safety/core/problem';
import { isEqual } from 'es-toolkit';
import type { Transaction } from '../engine/writes/transaction';
import { claimEmail, deleteCredentials } from './credentials';
import { restrictSessions, revokeSessions } from './sessions';

export type NewUser = Pick<User, 'id' | 'orgId' | 'email' | 'displayName' | 'role'> & Partial<User>;

export function buildUser(fields: NewUser): User {
  return {
    teamIds: [],
    phone: null,
    active: true,
    departure: null,
    language: 'en',
    nearbyRadiusKm: DEFAULT_NEARBY_RADIUS_KM,
    offDuty: false,
    oversees: [],
    ...NO_LOST_PHONE,
    ...NO_PUSH_REGISTRATION,
    ...fields,
  };
}

const isActiveAdmin = (user: User | undefined): boolean => user?.role === 'admin' && user.active;

async function assertAnotherAdminExists(tx: Transaction, userId: string): Promise<void> {
  const admins = await tx.find('user', (query) =>
    query.where('role', '=', 'admin').where('active', '=', true),
  );
  if (admins.every(({ id }) => id === userId))
    throw new Problem('conflict', 'This is the last admin. Make someone else an admin first.');
}

/** Creates or updates a user. It can refuse, so it must be a command's first write. */
export async function saveUser(tx: Transaction, user: User): Promise<void> {
  const [previous, teams] = await Promise.all([tx.get('user', user.id), tx.getMany('team', user.teamIds)]);
  if (previous?.departure) {
    throw new Problem(
      'conflict',
      'This person has been removed from the organization. Add them again as a new person.',
    );
  }
  if (teams.length < user.teamIds.length)
    throw createFieldProblem('teamIds', 'One of these teams does not exist');
  if (!user.email && !user.phone)
    throw createFieldProblem('email', 'Enter an email address or a phone number');
  if (!user.email && user.role === 'admin')
    throw createFieldProblem('email', 'An admin needs an email address to sign in');
  if (isActiveAdmin(previous) && !isActiveAdmin(user)) await assertAnotherAdminExists(tx, user.id);

  if (user.email && previous?.email !== user.email) await claimEmail(tx, user.id, user.email);
  tx.upsert('user', user);
  if (!previous) return;
  if (
    previous.role !== user.role ||
    previous.language !== user.language ||
    !isEqual(previous.teamIds, user.teamIds)
  )
    tx.markAccessChanged([user.id]);
  const hasLostEmail = previous.email !== null && user.email === null;
  if (hasLostEmail) await deleteCredentials(tx, user.id);
  // An inactive user's sessions are refused but kept until reactivation, so that their phone can still be marked as lost.
  if (hasLostEmail || (user.active && !previous.active)) await revokeSessions(tx, user.id);
  else if (previous.active && !user.active) await restrictSessions(tx, user.id);
}
