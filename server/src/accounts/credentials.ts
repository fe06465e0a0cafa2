import { hash, verify } from '@node-rs/argon2';
import { Problem } from '@safety/core/problem';
import { once } from 'es-toolkit';
import { randomUUID } from 'node:crypto';
import type { Connection } from '../database/connection';
import type { Database } from '../database/database';
import type { Tables } from '../database/tables';
import type { Transaction } from '../engine/writes/transaction';

export type Credentials = Tables['credentials'];

/** Argon2id, the library's default algorithm, at 19 MiB and 2 passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, { memoryCost: 19_456, timeCost: 2 });
}

const getDecoyHash = once(() => hashPassword(randomUUID()));

/** Takes the same time whether or not `passwordHash` exists, so timing does not reveal accounts. */
export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  const decoyHash = await getDecoyHash();
  return verify(passwordHash ?? decoyHash, password);
}

export function findCredentials(database: Database, email: string): Promise<Credentials | undefined> {
  return database.runInSystemScope(({ db }) =>
    db.selectFrom('credentials').selectAll().where('email', '=', email).executeTakeFirst(),
  );
}

export async function selectPasswordHash(
  { db }: Connection,
  orgId: string,
  userId: string,
): Promise<string | null> {
  const credentials = await db
    .selectFrom('credentials')
    .select('passwordHash')
    .where('orgId', '=', orgId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return credentials?.passwordHash ?? null;
}

export function readPasswordHash(database: Database, orgId: string, userId: string): Promise<string | null> {
  return database.runInOrgScope(orgId, (connection) => selectPasswordHash(connection, orgId, userId));
}

/**
 * Points `email` at user `id`, keeping their password. Refuses an email that is in use,
 * so it must be a command's first write.
 */
export function claimEmail(tx: Transaction, id: string, email: string): Promise<void> {
  const { orgId } = tx;
  return tx.writeSql(async ({ db }) => {
    await db.deleteFrom('credentials').where('email', '=', email).where('orgId', 'is', null).execute();
    const claim = await db
      .insertInto('credentials')
      .values({ email })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (!claim.numInsertedOrUpdatedRows)
      throw new Problem('conflict', 'Another account already uses this email address.');

    const previous = await db
      .deleteFrom('credentials')
      .where('orgId', '=', orgId)
      .where('userId', '=', id)
      .returning('passwordHash')
      .executeTakeFirst();
    await db
      .updateTable('credentials')
      .set({ orgId, userId: id, ...previous })
      .where('email', '=', email)
      .execute();
  });
}

export async function deleteCredentials(tx: Transaction, userId: string): Promise<void> {
  await tx.writeSql(({ db }) =>
    db.deleteFrom('credentials').where('orgId', '=', tx.orgId).where('userId', '=', userId).execute(),
  );
}

export async function setPasswordHash(tx: Transaction, userId: string, passwordHash: string): Promise<void> {
  await tx.writeSql(({ db }) =>
    db
      .updateTable('credentials')
      .set({ passwordHash })
      .where('orgId', '=', tx.orgId)
      .where('userId', '=', userId)
      .execute(),
  );
}
