import { sql, type Generated } from 'kysely';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import type { Settings } from '../../settings';
import { createKeyFile, deriveKey, getKeyDirectory, readKeyFiles } from './key-files';
import { defineSecretKind, Secrets } from './secrets';

declare module '../../database/tables' {
  interface Tables {
    secretsKey: { isSingleton: Generated<boolean>; keyId: string };
    unsealedSecrets: { id: string; purpose: string; ownerId: string; value: unknown };
  }
}

async function readCurrentKeyId({ db }: Connection): Promise<string | null> {
  return (await db.selectFrom('secretsKey').select('keyId').executeTakeFirst())?.keyId ?? null;
}

async function loadSecrets(
  { DATA_DIR, SECRETS_KEY }: Settings,
  log: Logger,
  currentKeyId: string | null,
): Promise<Secrets> {
  const keys = await readKeyFiles(getKeyDirectory(DATA_DIR), (err) =>
    log.warn({ err }, 'Cannot read a secrets key'),
  );
  if (SECRETS_KEY) keys.push(deriveKey(SECRETS_KEY));
  return new Secrets(new Map(keys.map(({ id, key }) => [id, key])), currentKeyId);
}

/** Seals what an earlier release stored in plain text, which migration 0017 has set aside. */
async function sealMigratedSecrets({ db }: Connection, secrets: Secrets): Promise<void> {
  const rows = await db.selectFrom('unsealedSecrets').selectAll().execute();
  if (rows.length === 0) return;
  const sealedById = Object.fromEntries(
    rows.map(({ id, purpose, ownerId, value }) => [
      id,
      secrets.seal(defineSecretKind(purpose, z.unknown()), ownerId, value),
    ]),
  );
  await sql`SELECT store_sealed_secrets(${JSON.stringify(sealedById)})`.execute(db);
}

/** The table lock makes processes that start together agree on one key. */
async function adoptKey(connection: Connection, settings: Settings, log: Logger): Promise<Secrets> {
  await connection.executeScript('BEGIN; LOCK TABLE secrets_key IN EXCLUSIVE MODE');
  let keyId = await readCurrentKeyId(connection);
  if (keyId === null) {
    const { SECRETS_KEY, DATA_DIR } = settings;
    keyId = (SECRETS_KEY ? deriveKey(SECRETS_KEY) : await createKeyFile(getKeyDirectory(DATA_DIR))).id;
    await connection.db.insertInto('secretsKey').values({ keyId }).execute();
  }
  const secrets = await loadSecrets(settings, log, keyId);
  await sealMigratedSecrets(connection, secrets);
  await connection.executeScript('COMMIT');
  return secrets;
}

/** Gives the database a key only if it has none and `canCreateKey`. A missing key is never replaced. */
export async function openSecrets(
  database: Database,
  settings: Settings,
  log: Logger,
  canCreateKey: boolean,
): Promise<Secrets> {
  const secrets = await database.runInSystemScope(async (connection) => {
    const keyId = await readCurrentKeyId(connection);
    return keyId === null && canCreateKey
      ? adoptKey(connection, settings, log)
      : loadSecrets(settings, log, keyId);
  });
  if (canCreateKey && !secrets.canSeal)
    log.error(
      { keyId: secrets.currentKeyId, directory: getKeyDirectory(settings.DATA_DIR) },
      'The secrets key is missing. Restore its file or SECRETS_KEY and restart, or run `npm run admin -- replace-secrets-key`',
    );
  return secrets;
}

/** The next server to start gives the database a new key. Values under an earlier key open while its file is kept. */
export async function retireCurrentKey(database: Database): Promise<void> {
  await database.runInSystemScope(({ db }) => db.deleteFrom('secretsKey').execute());
}
