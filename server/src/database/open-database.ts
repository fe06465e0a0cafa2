import { SECOND_MS } from '@safety/core/time';
import pg from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../startup-error';
import { Connection } from './connection';
import { Database } from './database';
import { migrateDatabase, type MigrationScripts } from './migrations';
import { prepareRestrictedRole, SYSTEM_SCOPE } from './row-security';

export function describeConnectionError(error: unknown): string {
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}

/** Connects to `url` and migrates it to the latest schema. */
export async function openDatabase(url: string, log: Logger, scripts: MigrationScripts): Promise<Database> {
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
    await migrateDatabase(connection, scripts);
    return new Database(url, await prepareRestrictedRole(client), log);
  } finally {
    client.release();
    await pool.end();
  }
}
