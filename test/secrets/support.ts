import { createTemporaryDirectory } from '../support/server-process';

export async function restartWith(scenario, environment) {
  await scenario.stopServers();
  scenario.environment = { ...scenario.environment, ...environment };
  await scenario.startServer();
}

/** Restarts the server without the database's key. The error that it logs about that is marked as expected. */
export async function loseSecretsKey(scenario) {
  await restartWith(scenario, { SECRETS_KEY: '', DATA_DIR: await createTemporaryDirectory() });
  return scenario.takeLoggedErrors();
}

/** Every row of every table, as a dump would show them. */
export async function dumpRows(scenario) {
  const tables = await scenario.querySql(
    `SELECT query_to_xml(format('SELECT whole::text FROM %I AS whole', tablename), true, false, '')::text AS rows
     FROM pg_tables WHERE schemaname = 'public'`,
  );
  return tables.map(({ rows }) => rows).join();
}

export async function listGapKinds(admin, prefix) {
  const { gaps } = await admin.get('/readiness');
  return gaps.map(({ kind }) => kind).filter((kind) => kind.startsWith(prefix));
}
