import { readMigrationScripts } from '@safety/server/database/migrations';
import { openDatabase } from '@safety/server/database/open-database';
import { LOCK_ORG } from '@safety/server/engine/writes/commit-batch';
import { createLogger } from '@safety/server/log';
import { noop, once } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createScratchDatabase } from '../../dev/scratch-database';

const DELETE_ALL_ROWS_SQL = `
  DO $$ DECLARE name text; BEGIN
    FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename !~ '^(kysely|secrets_key$)' LOOP
      IF name = 'receipts' THEN ALTER TABLE receipts DISABLE TRIGGER append_only; END IF;
      EXECUTE format('DELETE FROM %I', name);
      IF name = 'receipts' THEN ALTER TABLE receipts ENABLE TRIGGER append_only; END IF;
    END LOOP;
  END $$`;

const buildOwnerConfig = (connectionString) => ({ connectionString, options: '-c safety.scope=system' });

/** The open connections to this worker's database: a new one takes far longer to warm up than most tests run. */
let workerConnections;

/** Runs SQL as the database's owner, in the system scope. */
export async function querySql(databaseUrl, text, values = undefined) {
  if (workerConnections?.databaseUrl === databaseUrl)
    return (await workerConnections.ownerPool.query(text, values)).rows;
  const client = new pg.Client(buildOwnerConfig(databaseUrl));
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** An empty database, or a copy of an idle one, that is dropped at the end of the run. Returns its URL. */
export async function createTestDatabase(templateUrl = undefined) {
  if (templateUrl && workerConnections?.databaseUrl === templateUrl) {
    await Promise.all([workerConnections.ownerPool.end(), workerConnections.sharedDatabase.close()]);
    workerConnections = undefined;
  }
  return createScratchDatabase(
    process.env.TEST_DATABASE_PREFIX + randomBytes(4).toString('hex'),
    templateUrl?.match(/test_\w+/)[0],
  );
}

/** Holds the lock that `lockSql` takes until the returned function is called. */
export async function holdLock(databaseUrl, lockSql, values = undefined) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('BEGIN');
  await client.query(lockSql, values);
  return () => client.end();
}

/** Blocks the organization's writes, as a frozen process would. */
export function holdOrgLock(databaseUrl, orgId) {
  return holdLock(databaseUrl, LOCK_ORG.text, [orgId]);
}

export function listLockWaiters(databaseUrl, waitEvent = 'advisory') {
  return querySql(
    databaseUrl,
    'SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = $1',
    [waitEvent],
  );
}

const getWorkerDatabase = once(async () => {
  const databaseUrl = await createTestDatabase();
  const [{ name }] = await querySql(databaseUrl, 'SELECT current_database() AS name');
  // No test crashes PostgreSQL, so none needs to wait for the disk.
  await querySql(databaseUrl, `ALTER DATABASE ${name} SET synchronous_commit = off`);
  return databaseUrl;
});

async function connectToWorkerDatabase() {
  const databaseUrl = await getWorkerDatabase();
  const sharedDatabase = await openDatabase(
    databaseUrl,
    createLogger('silent'),
    await readMigrationScripts(),
  );
  // An idle connection reports an error when the run drops its database.
  const ownerPool = new pg.Pool(buildOwnerConfig(databaseUrl)).on('error', noop);
  return { databaseUrl, sharedDatabase, ownerPool };
}

/** The server's open pools, if `databaseUrl` is this worker's database. */
export function findSharedDatabase(databaseUrl) {
  return workerConnections?.databaseUrl === databaseUrl ? workerConnections.sharedDatabase : undefined;
}

/** This worker's database with every row deleted, which is much faster than creating one. */
export async function resetWorkerDatabase() {
  workerConnections ??= await connectToWorkerDatabase();
  await workerConnections.ownerPool.query(DELETE_ALL_ROWS_SQL);
  return workerConnections.databaseUrl;
}
