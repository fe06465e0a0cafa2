import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';
import {
  DEVICE_NAME,
  FIRST_POSITION,
  SECOND_POSITION,
  startScenarioWithHistory,
  TIMER_TASK,
} from './personal-history';

/** Searches every table in the catalog, so that a table added later is covered too. */
async function findTablesContaining(scenario, values) {
  const tables = await scenario.querySql("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const searches = tables.map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS name FROM "${tablename}" AS entry WHERE entry::text ILIKE ANY($1)`,
  );
  const rows = await scenario.querySql(searches.join(' UNION '), [values.map((value) => `%${value}%`)]);
  return rows.map(({ name }) => name).sort();
}

test("no table holds an erased worker's name, contact details or positions", async () => {
  const { scenario, admin, worker } = await startScenarioWithHistory();
  const personalValues = [
    worker.name,
    worker.email,
    worker.user.phone,
    'push-token-of-wes',
    DEVICE_NAME,
    TIMER_TASK,
    ...[FIRST_POSITION, SECOND_POSITION].flatMap(({ lat, lng }) => [lat, lng]),
  ];
  expect(await findTablesContaining(scenario, personalValues)).toEqual(
    expect.arrayContaining([
      'alerts',
      'emergencies',
      'geofence_events',
      'incidents',
      'presence',
      'responses',
      'rosters',
      'safety_timers',
      'sos',
    ]),
  );
  await admin.delete(`/users/${worker.id}/personal-data`);
  expect(await findTablesContaining(scenario, personalValues)).toEqual([]);
});

test('no table holds the name of an erased manager or responder', async () => {
  const { scenario, admin, manager, responder } = await startScenarioWithHistory();
  const names = [manager.name, responder.name];
  expect(await findTablesContaining(scenario, names)).toEqual(
    expect.arrayContaining(['alerts', 'emergencies', 'requests', 'responses', 'safety_timers', 'sos']),
  );
  for (const { id } of [manager, responder]) await admin.delete(`/users/${id}/personal-data`);
  expect(await findTablesContaining(scenario, names)).toEqual([]);
});

test('erasing a responder keeps the data of the person whom they helped', async () => {
  const { admin, worker, responder } = await startScenarioWithHistory();
  const { emergencies } = await worker.get('/me/data');
  await admin.delete(`/users/${responder.id}/personal-data`);
  expect((await worker.get('/me/data')).emergencies).toEqual(expect.arrayContaining(emergencies));
});

test("erasure reaches the copies on a manager's device", async () => {
  const { admin, worker, manager } = await startScenarioWithHistory();
  const replica = await manager.sync();
  const serializeReplica = () => JSON.stringify([...replica.records.values()]);
  expect(serializeReplica()).toContain('positionAt');
  await admin.delete(`/users/${worker.id}/personal-data`);
  await manager.sync(replica);
  expect(serializeReplica()).not.toMatch(/Wes Worker|positionAt/);
});

test('erasure only adds to the audit log', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  await worker.patch('/me', { nearbyRadiusKm: 5 });
  const readReceipts = () => scenario.querySql('SELECT * FROM receipts ORDER BY seq');
  const earlierReceipts = await readReceipts();
  await admin.delete(`/users/${worker.id}/personal-data`);
  expect(await readReceipts()).toMatchObject([
    ...earlierReceipts,
    { command: 'users.requestErasure' },
    { command: 'users.erase' },
  ]);
});

test('erasure deletes the network addresses from which the person signed in', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  await scenario.request('POST', '/auth/sign-in', { email: worker.email, password: TEST_PASSWORD });
  expect(await findTablesContaining(scenario, ['127.0.0.1'])).toEqual(['sign_in_attempts']);
  await admin.delete(`/users/${worker.id}/personal-data`);
  expect(await findTablesContaining(scenario, ['127.0.0.1'])).toEqual([]);
});

test('erasing a removed person spares the account that has their email now', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const otherOrg = await scenario.createOrg('Other');
  const account = {
    email: worker.email,
    password: TEST_PASSWORD,
    displayName: 'Wes',
    role: 'worker',
    teamIds: [],
  };
  await admin.delete(`/users/${worker.id}`);
  await otherOrg.admin.put(`/users/${randomUUID()}`, account);
  await admin.delete(`/users/${worker.id}/personal-data`);
  expect((await scenario.request('POST', '/auth/sign-in', account)).status).toBe(200);
});
