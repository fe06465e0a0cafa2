import { parseSettings } from '@safety/server/settings';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { getEmail, OUTSIDER } from '../../dev/demo/accounts';
import { seedDemoData } from '../../dev/demo/seed';
import { createTestDatabase, querySql } from '../support/database';

let databaseUrl;

beforeAll(async () => {
  databaseUrl = await createTestDatabase();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'safety-demo-'));
  await seedDemoData(
    parseSettings({ DATABASE_URL: databaseUrl, SESSION_KEY: 'k'.repeat(32), DATA_DIR: dataDirectory }),
  );
  return () => rm(dataDirectory, { recursive: true });
}, 180_000);

async function selectColumn(query) {
  return (await querySql(databaseUrl, `${query} ORDER BY 1`)).flatMap(Object.values);
}

test('the demo has incidents in the country of each team', async () => {
  expect(await selectColumn('SELECT DISTINCT country_code FROM incidents')).toEqual([
    'BD',
    'CD',
    'CO',
    'JO',
    'KE',
  ]);
});

test('the demo has reports that await review', async () => {
  expect(await selectColumn("SELECT title FROM incidents WHERE status = 'submitted'")).toHaveLength(3);
});

test('every past emergency of the demo is closed with an outcome', async () => {
  expect(await selectColumn('SELECT outcome FROM emergencies')).toEqual([
    'assisted',
    'confirmed_by_phone',
    'drill',
    'false_alarm',
  ]);
});

test('the demo has a journey under way', async () => {
  expect(
    await selectColumn('SELECT title FROM journeys WHERE departed_at IS NOT NULL AND ended_at IS NULL'),
  ).toHaveLength(1);
});

test('the demo has incidents of every impact, for the board summary', async () => {
  expect(await selectColumn('SELECT DISTINCT impact FROM incidents')).toEqual([
    'affected',
    'near_miss',
    'none',
  ]);
});

test('the demo has one account without an organization', async () => {
  expect(await selectColumn('SELECT email FROM credentials WHERE org_id IS NULL')).toEqual([
    getEmail(OUTSIDER),
  ]);
});
