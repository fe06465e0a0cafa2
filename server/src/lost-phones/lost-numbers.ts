import { isSamePhoneNumber } from '@safety/core/accounts/phone-numbers';
import type { User } from '@safety/core/accounts/records';
import { compact } from 'es-toolkit';
import { selectUsersByNumber } from '../accounts/phone-numbers';
import type { Connection } from '../database/connection';
import { observeRecords } from '../engine/writes/handlers';
import type { ReadTransaction } from '../engine/writes/transaction';

export async function isLostNumber(connection: Connection, orgId: string, number: string): Promise<boolean> {
  return (await selectUsersByNumber(connection, orgId, number)).some(({ isNumberLost }) => isNumberLost);
}

async function listMarkedNumbers(tx: ReadTransaction): Promise<string[]> {
  const owners = await tx.find('user', (query) =>
    query.where('phoneLostAt', 'is not', null).where('departure', 'is', null),
  );
  return compact(owners.map(({ phone }) => phone));
}

const isMarked = (user: User | undefined): boolean => Boolean(user?.phoneLostAt);

/**
 * Keeps `User.isNumberLost` true for everyone who has a marked user's number. When the marked user gets another
 * number or leaves, the others keep it, because the old number is still on the lost phone.
 */
export const followLostNumbers = observeRecords('user', async (tx, changes) => {
  const affectedIds = new Set<string>();
  for (const { id, previous, current } of changes) {
    const hasNewNumber = current?.phone !== (previous?.phone ?? null);
    if (hasNewNumber) affectedIds.add(id);
    const number = current?.phone;
    if (!number || isMarked(current) === isMarked(previous)) continue;
    const users = await tx.readSql((connection) => selectUsersByNumber(connection, tx.orgId, number));
    for (const user of users) affectedIds.add(user.id);
  }
  if (affectedIds.size === 0) return;

  const markedNumbers = await listMarkedNumbers(tx);
  for (const user of await tx.getMany('user', [...affectedIds])) {
    const { phone } = user;
    const isNumberLost = phone !== null && markedNumbers.some((number) => isSamePhoneNumber(number, phone));
    if (isNumberLost !== user.isNumberLost) tx.update('user', { ...user, isNumberLost });
  }
});
