import type { User } from '@safety/core/accounts/records';
import { uniq } from 'es-toolkit';
import type { Transaction } from '../engine/writes/transaction';

export async function loadActiveManagers(tx: Transaction, memberIds: string[]): Promise<User[]> {
  const members = await tx.getMany('user', memberIds);
  const teams = await tx.getMany('team', uniq(members.flatMap(({ teamIds }) => teamIds)));
  const managers = await tx.getMany('user', uniq(teams.flatMap(({ managerIds }) => managerIds)));
  return managers.filter(({ active }) => active);
}
