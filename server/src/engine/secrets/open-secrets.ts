import type { Generated } from 'kysely';
import type { Logger } from 'pino';
import type { Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import type { Settings } from '../../settings';
import { createKeyFile, deriveKey, getKeyDirectory, readKeyFiles } from './key-files';
import { Secrets } from './secrets';

declare module '../../database/tables' {
  interface Tables {
    secretsKey: { isSingleton: Generated<boolean>; keyId: string };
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
  await connection.executeScript('COMMIT');
  return secrets;
}

/** Gives the database a key only if it has none and `canCreateKey`. A missing key is never replaced. */
export function openSecrets(
  database: Database,
  settings: Settings,
  log: Logger,
  canCreateKey: boolean,
): Promise<Secrets> {
  return database.runInSystemScope(async (connection) => {
    const keyId = await readCurrentKeyId(connection);
    return keyId === null && canCreateKey
      ? adoptKey(connection, settings, log)
      : loadSecrets(settings, log, keyId);
  });
}
