import { SECOND_MS } from '@safety/core/time';
import { mapValues } from 'es-toolkit';
import { Migrator, type Migration } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup-error';
import { Connection } from './connection';
import { Database } from './database';
import { MIGRATIONS } from './migrations';
import {
  ENFORCE_ROW_SECURITY_SQL,
  prepareRestrictedRole,
  RECORD_FOREIGN_TABLES_SQL,
  SYSTEM_SCOPE,
} from './row-security';

const INSUFFICIENT_PRIVILEGE = '42501';

export function describeConnectionError(error: unknown): string {
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}

async function migrate(connection: Connection): Promise<void> {
  const migrations = mapValues(MIGRATIONS, (scripts): Migration => {
    const script = [RECORD_FOREIGN_TABLES_SQL, ...scripts, ENFORCE_ROW_SECURITY_SQL].join(';\n');
    return { up: () => connection.executeScript(script) };
  });
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db: connection.db.withoutPlugins(), provider }).migrateToLatest();
  if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
    throw new StartupError(
      `Cannot create tables (${error.message}). Make the role in DATABASE_URL the owner of its database.`,
    );
  }
  if (error) throw new Error('Database migration failed', { cause: error });
}

/** Connects to `url` and migrates it to the latest schema. */
export async function openDatabase(url: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, max: 1, connectionTimeoutMillis: 10 * SECOND_MS });
  const client = await pool.connect().catch((error: unknown) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL (${describeConnectionError(error)}). Check that it is running and that DATABASE_URL is right.`,
    );
  });
  try {
    // Held until this connection closes; it serializes processes that start together.
    await client.query("SELECT pg_advisory_lock(hashtext('workforce-safety-migrations'))");
    const connection = new Connection(client);
    await connection.enterScope(SYSTEM_SCOPE);
    await migrate(connection);
    return new Database(url, await prepareRestrictedRole(client), log);
  } finally {
    client.release();
    await pool.end();
  }
}
