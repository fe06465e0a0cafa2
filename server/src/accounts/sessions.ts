import { randomUUID } from 'node:crypto';
import type { TextSigner } from '@safety/core/accounts/endpoints';
import type { Database } from '../database/database';
import type { SessionKey } from '../engine/auth/tokens';
import type { Transaction } from '../engine/writes/transaction';
import { removePushRegistrations } from './push-registration';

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

export function readTextSigner(
  database: Database,
  { orgId, sessionId }: SessionKey,
): Promise<TextSigner | undefined> {
  return database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('sessions')
      .select(['id as sessionId', 'textSigningKey as key'])
      .where('orgId', '=', orgId)
      .where('id', '=', sessionId)
      .executeTakeFirst(),
  );
}

/** Revokes all of a user's sessions, or those that `filter` selects, and the push tokens that go with them. */
export async function revokeSessions(
  tx: Transaction,
  userId: string,
  filter: { only?: string; except?: string } = {},
): Promise<void> {
  const revoked = await tx.writeSql(({ db }) => {
    let query = db.deleteFrom('sessions').where('orgId', '=', tx.orgId).where('userId', '=', userId);
    // A lost phone's session is already useless, except to send an SOS and to learn that it must wipe itself.
    query = filter.only ? query.where('id', '=', filter.only) : query.where('isLost', '=', false);
    if (filter.except) query = query.where('id', '<>', filter.except);
    return query.returning('id').execute();
  });
  tx.markAccessChanged([userId]);
  await removePushRegistrations(tx, userId, ({ sessionId }) => revoked.some(({ id }) => id === sessionId));
}
