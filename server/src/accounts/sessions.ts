import { randomUUID } from 'node:crypto';
import type { TextSigner } from '@safety/core/accounts/endpoints';
import { sql } from 'kysely';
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

/** For sessions that stay stored but get no more alerts: removes their push tokens and phone checks. */
export async function detachSessions(tx: Transaction, userId: string, sessionIds: string[]): Promise<void> {
  tx.markAccessChanged([userId]);
  await removePushRegistrations(tx, userId, ({ sessionId }) => sessionIds.includes(sessionId));
  // Otherwise managers would still be told that the phone rings, and holds their geofences.
  await tx.writeSql(({ db }) =>
    db
      .deleteFrom('phoneChecks')
      .where('orgId', '=', tx.orgId)
      .where(sql<boolean>`session_id = ANY(${sessionIds})`)
      .execute(),
  );
}

/**
 * Limits a user's sessions to their own alarms, timers and position. Revoking them would stop
 * a phone's queued SOS, which the server cannot know of.
 */
export async function restrictSessions(
  tx: Transaction,
  userId: string,
  filter: { except?: string } = {},
): Promise<void> {
  const sessions = await tx.writeSql(({ db }) => {
    let query = db
      .updateTable('sessions')
      .set({ isRestricted: true })
      // A lost phone that is still tracked must show its holder no change.
      .where((where) => where.and({ orgId: tx.orgId, userId, isLost: false }));
    if (filter.except) query = query.where('id', '<>', filter.except);
    return query.returning('id').execute();
  });
  await detachSessions(
    tx,
    userId,
    sessions.map(({ id }) => id),
  );
}

/** Revokes all of a user's sessions, or the one that `filter` selects, and the push tokens that go with them. */
export async function revokeSessions(
  tx: Transaction,
  userId: string,
  filter: { only?: string } = {},
): Promise<void> {
  const revoked = await tx.writeSql(({ db }) => {
    let query = db.deleteFrom('sessions').where('orgId', '=', tx.orgId).where('userId', '=', userId);
    // A lost phone's session is already useless, except to send an SOS and to learn that it must wipe itself.
    query = filter.only ? query.where('id', '=', filter.only) : query.where('isLost', '=', false);
    return query.returning('id').execute();
  });
  tx.markAccessChanged([userId]);
  await removePushRegistrations(tx, userId, ({ sessionId }) => revoked.some(({ id }) => id === sessionId));
}
