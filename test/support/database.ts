import { LOCK_ORG } from '@safety/server/engine/writes/commit-batch';
import { noop, once } from 'es-toolkit';
import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createScratchDatabase } from '../../dev/scratch-database';

const DELETE_ALL_ROWS_SQL = `
  DO $$ DECLARE name text; BEGIN
    FOR name IN SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename NOT LIKE 'kysely%' LOOP
      IF name = 'receipts' THEN ALTER TABLE receipts DISABLE TRIGGER append_only; END IF;
      EXECUTE format('DELETE FROM %I', name);
      IF name = 'receipts' THEN ALTER TABLE receipts ENABLE TRIGGER append_only; END IF;
    END LOOP;
  END $$`;

const buildOwnerConfig = (connectionString) => ({ connectionString, options: '-c safety.scope=system' });

/** Holds a pool for this worker's database, because connecting takes longer than most queries. */
const poolsByUrl = new Map();

/** Runs SQL as the database's owner, in the system scope. */
export async function querySql(databaseUrl, text, values = undefined) {
  if (poolsByUrl.has(databaseUrl)) return (await poolsByUrl.get(databaseUrl).query(text, values)).rows;
  const client = new pg.Client(buildOwnerConfig(databaseUrl));
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** An empty database, or a copy of an idle one, that is dropped at the end of the run. Returns its URL. */
export async function createTestDatabase(templateUrl = undefined) {
  await poolsByUrl.get(templateUrl)?.end();
  poolsByUrl.delete(templateUrl);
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

/** This worker's database with every row deleted, which is much faster than creating one. */
export async function resetWorkerDatabase() {
  const databaseUrl = await getWorkerDatabase();
  if (!poolsByUrl.has(databaseUrl)) {
    const pool = new pg.Pool({ ...buildOwnerConfig(databaseUrl), allowExitOnIdle: true });
    // An idle connection reports an error when the run drops its database.
    poolsByUrl.set(databaseUrl, pool.on('error', noop));
  }
  await querySql(databaseUrl, DELETE_ALL_ROWS_SQL);
  return databaseUrl;
}
