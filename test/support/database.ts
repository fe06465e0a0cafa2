import { once } from 'es-toolkit';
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

/** Runs SQL as the database's owner, in the system scope. */
export async function querySql(databaseUrl, text, values = undefined) {
  const client = new pg.Client({ connectionString: databaseUrl, options: '-c safety.scope=system' });
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** An empty database that is dropped at the end of the run. Returns its URL. */
export function createTestDatabase() {
  return createScratchDatabase(process.env.TEST_DATABASE_PREFIX + randomBytes(4).toString('hex'));
}

const getWorkerDatabase = once(createTestDatabase);

/** This worker's database with every row deleted, which is much faster than creating one. */
export async function resetWorkerDatabase() {
  const databaseUrl = await getWorkerDatabase();
  await querySql(databaseUrl, DELETE_ALL_ROWS_SQL);
  return databaseUrl;
}
