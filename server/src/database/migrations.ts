import { readdir, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { difference, mapValues } from 'es-toolkit';
import { Migrator, sql, type Migration } from 'kysely';
import pg from 'pg';
import { SERVER_DIRECTORY } from '../server-directory';
import { StartupError } from '../startup-error';
import type { Connection } from './connection';
import { ENFORCE_ROW_SECURITY_SQL, RECORD_FOREIGN_TABLES_SQL } from './row-security';

const MIGRATIONS_DIRECTORY = join(SERVER_DIRECTORY, 'migrations');
const INSUFFICIENT_PRIVILEGE = '42501';

/** SQL scripts by migration name. They run in name order, in the system scope. */
export type MigrationScripts = Record<string, string>;

export async function readMigrationScripts(): Promise<MigrationScripts> {
  const scripts: MigrationScripts = {};
  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (fileName.endsWith('.sql'))
      scripts[basename(fileName, '.sql')] = await readFile(join(MIGRATIONS_DIRECTORY, fileName), 'utf8');
  }
  return scripts;
}

async function listAppliedMigrations({ db }: Connection): Promise<string[]> {
  const table = await sql`SELECT WHERE to_regclass('kysely_migration') IS NOT NULL`.execute(db);
  if (table.rows.length === 0) return [];
  const { rows } = await sql<{ name: string }>`SELECT name FROM kysely_migration ORDER BY name`.execute(db);
  return rows.map(({ name }) => name);
}

/** Applies every pending script in one transaction, so a failure changes nothing. */
export async function migrateDatabase(connection: Connection, scripts: MigrationScripts): Promise<void> {
  const unknownNames = difference(await listAppliedMigrations(connection), Object.keys(scripts));
  if (unknownNames.length > 0) {
    throw new StartupError(
      `The database is newer than this server, which does not know the migration ${unknownNames.join(', ')}. Run the newer release, or restore a backup from before the upgrade.`,
    );
  }

  const migrations = mapValues(scripts, (script): Migration => ({
    // A deferred check that is still pending would make the next ALTER TABLE fail.
    up: () =>
      connection.executeScript(
        [RECORD_FOREIGN_TABLES_SQL, 'SET CONSTRAINTS ALL IMMEDIATE', script, ENFORCE_ROW_SECURITY_SQL].join(
          ';\n',
        ),
      ),
  }));
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error, results = [] } = await new Migrator({
    db: connection.db.withoutPlugins(),
    provider,
  }).migrateToLatest();
  if (!error) return;
  if (!(error instanceof pg.DatabaseError)) throw new Error('Database migration failed', { cause: error });
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    throw new StartupError(
      `Cannot create tables (${error.message}). Make the role in DATABASE_URL the owner of its database.`,
    );
  }
  const failedName = results.find(({ status }) => status === 'Error')?.migrationName ?? 'setup';
  throw new StartupError(`Migration ${failedName} failed (${error.message}). The database is unchanged.`);
}
