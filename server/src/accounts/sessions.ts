import { randomUUID } from 'node:crypto';
import { NO_PUSH_REGISTRATION } from '@safety/core/accounts/records';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';

export async function createSession(
  tx: Transaction,
  userId: string,
  deviceName: string | null,
): Promise<string> {
  const session = {
    orgId: tx.orgId,
    id: randomUUID(),
    userId,
    deviceName,
    createdAt: tx.timestamp,
    renewedAt: tx.timestamp,
  };
  await tx.writeSql(({ db }) => db.insertInto('sessions').values(session).execute());
  return session.id;
}

/** Revokes all of a user's sessions, or those that `filter` selects, and the push token that goes with them. */
export async function revokeSessions(
  tx: Transaction,
  userId: string,
  filter: { only?: string; except?: string } = {},
): Promise<void> {
  const revoked = await tx.writeSql(({ db }) => {
    let query = db.deleteFrom('sessions').where('orgId', '=', tx.orgId).where('userId', '=', userId);
    if (filter.only) query = query.where('id', '=', filter.only);
    if (filter.except) query = query.where('id', '<>', filter.except);
    return query.returning('id').execute();
  });
  tx.markAccessChanged([userId]);
  const user = await tx.get('user', userId);
  if (user && revoked.some(({ id }) => id === user.pushSessionId))
    tx.update('user', { ...user, ...NO_PUSH_REGISTRATION });
}

