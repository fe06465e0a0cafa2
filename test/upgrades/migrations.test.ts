import { createHash } from 'node:crypto';
import { readMigrationScripts } from '@safety/server/database/migrations';
import { openDatabase } from '@safety/server/database/open-database';
import { createLogger } from '@safety/server/log';
import { mapValues, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createTestDatabase, querySql } from '../support/database';
import { createRelease1Database } from './release-1';

/** SHA-256 by name. Add a migration here when it is released, and never change an entry. */
const RELEASED_CHECKSUMS = {
  '0001-initial': 'c8e6b648fe4419e1229523af1adab5d272cc87539ad6de9d3c445f6ae20e2a81',
};

const openWithScripts = async (databaseUrl, scripts) =>
  (await openDatabase(databaseUrl, createLogger('silent'), scripts)).close();

/** Every column of every table, with the table's rows. */
const dumpDatabase = (databaseUrl) =>
  querySql(
    databaseUrl,
    `SELECT table_name, array_agg(column_name::text ORDER BY ordinal_position) AS columns,
       query_to_xml(format('SELECT whole::text FROM %I AS whole', table_name), true, false, '')::text AS rows
     FROM information_schema.columns WHERE table_schema = 'public' GROUP BY table_name ORDER BY table_name`,
  );

test('no released migration has changed', async () => {
  const checksums = mapValues(await readMigrationScripts(), (script) =>
    createHash('sha256').update(script).digest('hex'),
  );

  expect(checksums).toMatchObject(RELEASED_CHECKSUMS);
});

test('each migration has a number of its own', async () => {
  const numbers = Object.keys(await readMigrationScripts()).map((name) => /^(\d{4})-[a-z-]+$/.exec(name)[1]);

  expect(uniq(numbers)).toEqual(numbers);
});

test('a failed migration changes nothing, and undoes the ones before it', async () => {
  const databaseUrl = await createRelease1Database();
  const dump = await dumpDatabase(databaseUrl);
  const scripts = { ...(await readMigrationScripts()), '9999-broken': 'DELETE FROM pois; SELECT 1 / 0' };

  await expect(openWithScripts(databaseUrl, scripts)).rejects.toThrow(
    'Migration 9999-broken failed (division by zero). The database is unchanged.',
  );

  expect(await dumpDatabase(databaseUrl)).toEqual(dump);
});

test('a server refuses a database that is newer than itself', async () => {
  const databaseUrl = await createTestDatabase();
  const scripts = await readMigrationScripts();
  await openWithScripts(databaseUrl, { ...scripts, '9999-future': 'SELECT' });

  await expect(openWithScripts(databaseUrl, scripts)).rejects.toThrow(/newer than this server.*9999-future/);
});
