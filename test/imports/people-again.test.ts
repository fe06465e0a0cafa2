import { expect, test } from 'vitest';
import { createCsv, importFile, listNoteTexts, startImportScenario } from './support';

const ZOE = { name: 'Zoë Okoth', email: 'zoe@example.org', phone: '', role: 'worker', team: 'North' };
const DRIVER = { ...ZOE, name: 'Ali Noor', email: '', phone: '+254 711 000111' };

async function startAfterImport(rows) {
  const { org, admin } = await startImportScenario();
  const importRows = (nextRows, options = undefined) =>
    importFile(admin, 'people', createCsv(nextRows), options);
  const report = await importRows(rows);
  const listRecords = async (type) => (await admin.sync()).list(type);
  const findUser = async ({ name }) =>
    (await listRecords('user')).find(({ displayName }) => displayName === name);
  return { org, admin, report, importRows, listRecords, findUser };
}

test('colleagues who have only a shared phone are added once each', async () => {
  const rows = [DRIVER, { ...DRIVER, name: 'Omar Said' }];
  const { importRows, findUser } = await startAfterImport(rows);
  expect(await findUser(DRIVER)).toMatchObject({ email: null, phone: '+254711000111' });
  expect(await importRows(rows)).toMatchObject({ created: 0, unchanged: 2 });
});

test('a person with only a phone gains the email address that the file adds', async () => {
  const { importRows, findUser } = await startAfterImport([DRIVER]);
  expect(await importRows([{ ...DRIVER, email: 'ali@example.org' }])).toMatchObject({
    created: 0,
    updated: 1,
  });
  expect(await findUser(DRIVER)).toMatchObject({ email: 'ali@example.org' });
});

test('a national number is read once the organization has a country', async () => {
  const rows = [{ ...DRIVER, phone: '0711 000111' }];
  const { admin, report, importRows, findUser } = await startAfterImport(rows);
  expect(report.rejected).toMatchObject([{ reason: expect.stringContaining('set the country') }]);
  await admin.patch('/org', { phoneCountry: 'KE' });
  await importRows(rows);
  expect(await findUser(DRIVER)).toMatchObject({ phone: '+254711000111' });
});

test.each([
  ['removed', ''],
  ['erased', '/personal-data'],
])('%s people do not come back', async (_departure, pathSuffix) => {
  const { admin, importRows, findUser } = await startAfterImport([ZOE, DRIVER]);
  for (const person of [ZOE, DRIVER])
    await admin.delete(`/users/${(await findUser(person)).id}${pathSuffix}`);
  const rejection = { reason: expect.stringContaining('brings nobody back') };
  expect(await importRows([ZOE, DRIVER])).toMatchObject({ created: 0, rejected: [rejection, rejection] });
});

test('an unchanged row undoes nothing that was changed here', async () => {
  const { admin, importRows, findUser } = await startAfterImport([ZOE]);
  const changes = { role: 'responder', displayName: 'Zoë Mwangi', email: 'zoe.m@example.org', teamIds: [] };
  await admin.patch(`/users/${(await findUser(ZOE)).id}`, changes);
  expect(await importRows([ZOE])).toMatchObject({ created: 0, updated: 0, unchanged: 1 });
});

test('a changed row changes only the fields that were edited in the file', async () => {
  const { admin, importRows, findUser } = await startAfterImport([ZOE]);
  await admin.patch(`/users/${(await findUser(ZOE)).id}`, { role: 'responder' });
  await importRows([{ ...ZOE, phone: '+254711000222' }]);
  expect(await findUser(ZOE)).toMatchObject({ role: 'responder', phone: '+254711000222' });
});

test('a role that is lowered in the file is lowered here', async () => {
  const { importRows, findUser } = await startAfterImport([{ ...ZOE, role: 'responder' }]);
  await importRows([ZOE]);
  expect(await findUser(ZOE)).toMatchObject({ role: 'worker' });
});

test("a person's first import does not lower their role", async () => {
  const { org, importRows } = await startAfterImport([ZOE]);
  const { email } = await org.addUser('Rita Auma', 'responder');
  const report = await importRows([{ email, role: 'worker' }]);
  expect(report.unchanged).toBe(1);
  expect(listNoteTexts(report)).toContainEqual(expect.stringContaining('is not lowered'));
});

test('a new person joins a renamed team under its old name', async () => {
  const { admin, importRows, listRecords, findUser } = await startAfterImport([ZOE]);
  const [team] = await listRecords('team');
  await admin.put(`/teams/${team.id}`, { ...team, name: 'Northern region' });
  await importRows([ZOE, DRIVER]);
  expect(await listRecords('team')).toHaveLength(1);
  expect(await findUser(DRIVER)).toMatchObject({ teamIds: [team.id] });
});

test("making a team's imported manager its manager is offered, and done on request", async () => {
  const rows = [{ ...ZOE, role: 'manager' }];
  const { report, importRows, listRecords, findUser } = await startAfterImport(rows);
  expect(report.offers).toEqual(['assignManagers']);
  expect(await listRecords('team')).toMatchObject([{ managerIds: [] }]);
  await importRows(rows, { assignManagers: true });
  expect(await listRecords('team')).toMatchObject([{ managerIds: [(await findUser(ZOE)).id] }]);
});
