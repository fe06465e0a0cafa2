import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { createCsv, importFile, listNoteTexts, startImportScenario } from './support';

const DIRECTORY_FILES = {
  'Microsoft 365':
    'User Name,First Name,Last Name,Display Name,Department,Office Phone,Mobile Phone\nzoe@example.org,Zoë,Okoth,Zoë Okoth,Logistics,+1 555 0100,+254 700 000002',
  Entra:
    'version:v1.0\nName [displayName] Required,User name [userPrincipalName] Required,Block sign in (Yes/No) [accountEnabled] Required,Department [department],Mobile phone [mobile]\nZoë Okoth, zoe@example.org, No,Logistics,+254 700 000002',
  'Entra export':
    'userPrincipalName,displayName,mail,accountEnabled,department,mobilePhone\nzo@tenant.example,Zoë Okoth,Zoe@Example.org,True,Logistics,+254 700 000002',
  'Google Workspace':
    'First Name [Required],Last Name [Required],Email Address [Required],Status [READ ONLY],Recovery Email,Mobile Phone,Department\nZoë,Okoth,zoe@example.org,Active,home@example.org,+254 700 000002,Logistics',
  Okta: 'login,firstName,lastName,email,mobilePhone,department\nzokoth,Zoë,Okoth,zoe@example.org,+254 700 000002,Logistics',
};
const ZOE = { email: 'zoe@example.org', name: 'Zoë Okoth' };

const importRows = (actor, rows, options = undefined) =>
  importFile(actor, 'people', createCsv(rows), options);
const findUser = async (admin, email) =>
  (await admin.sync()).list('user').find((user) => user.email === email);

test("each directory's column names are recognized", async () => {
  const { admin } = await startImportScenario();
  for (const [name, content] of Object.entries(DIRECTORY_FILES)) {
    const { samples } = await importFile(admin, 'people', content, { dryRun: true });
    expect(samples, name).toMatchObject([
      {
        outcome: 'created',
        values: { Name: ZOE.name, Email: ZOE.email, Phone: '+254700000002', Teams: 'Logistics' },
      },
    ]);
  }
});

test('a department becomes one team, however it is spelled', async () => {
  const { admin } = await startImportScenario();
  await importRows(admin, [
    { ...ZOE, department: 'Santé' },
    { email: 'ali@example.org', name: 'Ali', department: 'SANTE.' },
  ]);
  const teams = (await admin.sync()).list('team');
  expect(teams).toMatchObject([{ name: 'Santé' }]);
  expect(await findUser(admin, 'ali@example.org')).toMatchObject({ role: 'worker', teamIds: [teams[0].id] });
});

test('importing people again changes nothing', async () => {
  const { admin } = await startImportScenario();
  await importFile(admin, 'people', DIRECTORY_FILES.Okta);
  expect(await importFile(admin, 'people', DIRECTORY_FILES.Okta)).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 1,
  });
});

test('what the file omits stays as it is', async () => {
  const { admin, worker, manager, team } = await startStandardScenario();
  await importRows(
    admin,
    [admin, worker].map(({ email }) => ({ email, role: '', phone: '', department: 'Logistics' })),
  );
  expect(await findUser(admin, admin.email)).toMatchObject({ role: 'admin', displayName: admin.name });
  expect(await findUser(admin, worker.email)).toMatchObject({
    phone: worker.user.phone,
    teamIds: [team.id, expect.any(String)],
  });
  expect(await findUser(admin, manager.email)).toMatchObject({ active: true });
});

test('an admin is neither demoted nor deactivated', async () => {
  const { admin } = await startImportScenario();
  const { rejected } = await importRows(admin, [
    { email: admin.email, role: 'worker', status: '' },
    { email: admin.email, role: '', status: 'Suspended' },
  ]);
  expect(rejected).toMatchObject([
    { reason: expect.stringContaining('never demotes an admin') },
    { reason: expect.stringContaining('deactivates nobody') },
  ]);
  expect(await findUser(admin, admin.email)).toMatchObject({ role: 'admin', active: true });
});

test.each([true, false])("another organization's email is rejected when dryRun is %s", async (dryRun) => {
  const { scenario, admin } = await startImportScenario();
  const otherOrg = await scenario.createOrg('Other');
  expect(
    await importRows(admin, [{ email: otherOrg.admin.email, name: 'Taken' }, ZOE], { dryRun }),
  ).toMatchObject({
    created: 1,
    rejected: [{ row: 2, reason: 'Another account already uses this email address.' }],
  });
});

test('a password in the file is not imported', async () => {
  const { scenario, admin } = await startImportScenario();
  const credentials = { email: ZOE.email, password: 'from the template' };
  await importRows(admin, [credentials]);
  expect((await scenario.request('POST', '/auth/sign-in', credentials)).status).toBe(401);
});

test('an imported person signs in once they have a password', async () => {
  const { scenario, admin } = await startImportScenario();
  const password = 'set by the admin';
  await importRows(admin, [ZOE]);
  await admin.patch(`/users/${(await findUser(admin, ZOE.email)).id}`, { password });
  expect((await scenario.request('POST', '/auth/sign-in', { email: ZOE.email, password })).status).toBe(200);
});

test('a phone number that a spreadsheet rounded is left out, with a note', async () => {
  const { admin } = await startImportScenario();
  const report = await importRows(admin, [{ ...ZOE, phone: '2.547E+11' }]);
  expect(listNoteTexts(report)).toEqual([expect.stringContaining('a spreadsheet has rounded')]);
  expect(await findUser(admin, ZOE.email)).toMatchObject({ phone: null });
});
