import { describeConnectionError } from '@safety/server/database/open-database';
import { addDefaultUser, loadEnvironmentFile } from '@safety/server/settings';
import { StartupError } from '@safety/server/startup-error';
import pg from 'pg';

/** Only databases with this prefix are ever created or dropped. */
const NAME_PREFIX = 'workforce_safety_';
const INVALID_CATALOG_NAME = '3D000';

function getServerUrl(databaseName?: string): string {
  loadEnvironmentFile();
  const url = new URL(addDefaultUser(process.env.DATABASE_URL || 'postgres://localhost/postgres'));
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export async function executeStatement<Row extends pg.QueryResultRow>(
  url: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return (await client.query<Row>(statement, values).finally(() => client.end())).rows;
}

async function executeOnServer(statement: string): Promise<{ name: string }[]> {
  try {
    return await executeStatement<{ name: string }>(getServerUrl(), statement).catch((error: unknown) => {
      // DATABASE_URL only names the server here, so its own database need not exist.
      if (error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME)
        return executeStatement<{ name: string }>(getServerUrl('postgres'), statement);
      throw error;
    });
  } catch (error) {
    throw new StartupError(
      `Cannot create a database on PostgreSQL (${describeConnectionError(error)}). ` +
        'Start PostgreSQL and put a role that has CREATEDB in .env: DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/postgres',
    );
  }
}

export function getScratchDatabaseUrl(name: string): string {
  return getServerUrl(NAME_PREFIX + name);
}

/** Creates the database `workforce_safety_<name>`, optionally as a copy of another one, and returns its URL. */
export async function createScratchDatabase(name: string, templateName?: string): Promise<string> {
  const template = templateName
    ? pg.escapeIdentifier(NAME_PREFIX + templateName)
    : "template0 ENCODING 'UTF8'";
  await executeOnServer(`CREATE DATABASE ${pg.escapeIdentifier(NAME_PREFIX + name)} TEMPLATE ${template}`);
  return getScratchDatabaseUrl(name);
}

export async function listScratchDatabases(): Promise<string[]> {
  const rows = await executeOnServer(
    `SELECT datname AS name FROM pg_database WHERE starts_with(datname, '${NAME_PREFIX}')`,
  );
  return rows.map(({ name }) => name.slice(NAME_PREFIX.length));
}

export async function dropScratchDatabase(name: string): Promise<void> {
  await executeOnServer(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(NAME_PREFIX + name)} WITH (FORCE)`);
}
