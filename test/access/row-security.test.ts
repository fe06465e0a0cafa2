import { randomBytes } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, querySql, resetWorkerDatabase } from '../support/database';
import { startScenario } from '../support/scenario';
import { listTables } from './catalog';
import { startPopulatedScenario } from './fixture';

const TABLES_WITHOUT_ORG = [
  'kysely_migration',
  'kysely_migration_lock',
  'secrets_key',
  'sign_in_attempts',
  'unsealed_secrets',
  'write_availability',
];

/** A new database, owned by a new role with no privilege but that. Returns the role's URL for it. */
async function createPlainOwnerDatabase() {
  const adminUrl = await createTestDatabase();
  const url = new URL(adminUrl);
  const name = url.pathname.slice(1);
  const password = randomBytes(16).toString('hex');
  await querySql(
    adminUrl,
    `CREATE ROLE ${name} LOGIN PASSWORD '${password}'; ALTER DATABASE ${name} OWNER TO ${name}`,
  );
  onTestFinished(() => querySql(adminUrl, `REASSIGN OWNED BY ${name} TO CURRENT_USER; DROP ROLE ${name}`));
  url.searchParams.set('user', name);
  url.searchParams.set('password', password);
  return url.href;
}

const [{ rolsuper: isSuperuser }] = await querySql(
  await resetWorkerDatabase(),
  'SELECT rolsuper FROM pg_roles WHERE rolname = current_user',
);

/** A plain role cannot create a superuser, so under one the server runs as that role only. */
const LOGIN_ROLES = isSuperuser
  ? [
      ['a superuser', resetWorkerDatabase],
      ['a plain database owner', createPlainOwnerDatabase],
    ]
  : [['a plain database owner', resetWorkerDatabase]];

/** Runs `text` on one of the server's own connections. Returns its row count, or its error's message. */
function tryStatement({ scenario }, scope, text) {
  return scenario.engine.database.runInOrgScope(scope, (connection) =>
    connection.execute({ text }).then(
      (rows) => rows.length,
      ({ message }) => message,
    ),
  );
}

async function expectTableUnreachable(fixture, scope, { name, hasOrgId }) {
  const rows = hasOrgId ? `${name} WHERE org_id = '${fixture.org.id}'` : name;
  // PostgreSQL checks the policy before any constraint, so the other columns can stay null.
  const newRow = `json_populate_record(NULL::${name}, '{"org_id": "${fixture.org.id}"}')`;
  const expectedResults = [
    [`SELECT FROM ${rows}`, 0],
    [`SELECT FROM ${rows} FOR UPDATE`, 0],
    [`DELETE FROM ${rows} RETURNING 1`, name === 'receipts' ? expect.stringContaining('append-only') : 0],
    [
      `INSERT INTO ${name} OVERRIDING SYSTEM VALUE SELECT * FROM ${newRow}`,
      expect.stringContaining('row-level security policy'),
    ],
  ];
  for (const [text, expected] of expectedResults)
    expect.soft(await tryStatement(fixture, scope, text), `${text} in scope "${scope}"`).toEqual(expected);
}

describe.each(LOGIN_ROLES)('a server that logs in as %s', (_description, createDatabase) => {
  test('forces row-level security on every table', async () => {
    const scenario = await startScenario({ databaseUrl: await createDatabase() });
    expect((await listTables(scenario)).filter(({ isForced }) => !isForced)).toEqual([]);
  });

  test("reaches an organization's rows in that organization's scope only", async () => {
    const fixture = await startPopulatedScenario({ databaseUrl: await createDatabase() });
    for (const table of await listTables(fixture.scenario)) {
      await expectTableUnreachable(fixture, '', table);
      await expectTableUnreachable(fixture, fixture.foreign.org.id, table);
    }
    expect(await tryStatement(fixture, fixture.org.id, 'SELECT FROM sos')).toBe(2);
  });
});

test('only the tables that belong to no organization lack org_id', async () => {
  const tables = await listTables(await startScenario());
  expect(tables.filter(({ hasOrgId }) => !hasOrgId).map(({ name }) => name)).toEqual(TABLES_WITHOUT_ORG);
});

test('every foreign key starts with org_id on both sides', async () => {
  const foreignKeys = await (
    await startScenario()
  ).querySql("SELECT pg_get_constraintdef(oid) AS definition FROM pg_constraint WHERE contype = 'f'");
  expect(foreignKeys).not.toEqual([]);
  for (const { definition } of foreignKeys)
    expect.soft(definition).toMatch(/^FOREIGN KEY \(org_id\b.*REFERENCES \w+\(org_id\b/);
});
