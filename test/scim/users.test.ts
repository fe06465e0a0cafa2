import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ENTRA_USER, startScimScenario } from './support';

const DEACTIVATE = { op: 'Replace', path: 'active', value: 'False' };
const REACTIVATE = { op: 'Replace', path: 'active', value: 'True' };

test('a created user is a worker, whatever password and roles are sent', async () => {
  const { scenario, admin, directory } = await startScimScenario();
  const body = { ...ENTRA_USER, password: 'sent by Okta anyway', roles: [{ value: 'admin' }] };
  const { status, headers, body: created } = await directory.request('POST', '/Users', body);

  expect([status, headers.get('location')]).toEqual([201, created.meta.location]);
  expect(headers.get('content-type')).toContain('application/scim+json');
  expect(await admin.get(`/users/${created.id}`)).toMatchObject({
    role: 'worker',
    displayName: 'Nia Okoro',
    email: 'nia.okoro@relief-works.example',
    phone: '+254700000777',
  });
  expect(
    await scenario.querySql('SELECT password_hash FROM credentials WHERE user_id = $1', [created.id]),
  ).toEqual([{ password_hash: null }]);
});

test('a repeated creation is refused, and adds nobody', async () => {
  const { directory } = await startScimScenario();
  await directory.create('/Users', ENTRA_USER);
  expect(await directory.create('/Users', ENTRA_USER)).toMatchObject({
    status: '409',
    scimType: 'uniqueness',
  });
  expect((await directory.get('/Users')).totalResults).toBe(5);
});

test('filters find accounts from the directory and from an admin, ignoring case', async () => {
  const { directory, manager } = await startScimScenario();
  const { id } = await directory.create('/Users', ENTRA_USER);
  const findIds = async (filter) =>
    (await directory.get(`/Users?filter=${encodeURIComponent(filter)}`)).Resources.map((user) => user.id);

  expect(await findIds('userName eq "N.Okoro@corp.example"')).toEqual([id]);
  expect(await findIds('externalId eq "e-1001"')).toEqual([id]);
  expect(await findIds(`userName eq "${manager.email}"`)).toEqual([manager.id]);
  expect(await findIds(`emails[type eq "work"].value eq "${manager.email}"`)).toEqual([manager.id]);
  expect(await findIds('userName eq "nia.okoro@relief-works.example"')).toEqual([]);
});

test('pages start at 1 and do not overlap', async () => {
  const { directory } = await startScimScenario();
  const pages = await Promise.all([1, 4].map((index) => directory.get(`/Users?startIndex=${index}&count=3`)));
  expect(pages).toMatchObject([
    { totalResults: 4, startIndex: 1, itemsPerPage: 3 },
    { totalResults: 4, startIndex: 4, itemsPerPage: 1 },
  ]);
  expect(new Set(pages.flatMap((page) => page.Resources.map(({ id }) => id))).size).toBe(4);
});

test('a new login name with a known address takes over that account, with its role', async () => {
  const { admin, directory, manager } = await startScimScenario();
  const created = await directory.create('/Users', { userName: 'mia', emails: [{ value: manager.email }] });
  expect(created).toMatchObject({ id: manager.id, userName: 'mia' });
  expect(await admin.get(`/users/${manager.id}`)).toMatchObject({
    role: 'manager',
    displayName: 'Mia Manager',
  });
});

test('a PUT leaves what it does not mention', async () => {
  const { admin, directory, worker } = await startScimScenario();
  const before = await admin.patch(`/users/${worker.id}`, { role: 'manager', active: false });
  const { status } = await directory.request('PUT', `/Users/${worker.id}`, { userName: 'wes', groups: [] });
  expect(status).toBe(200);
  expect(await admin.get(`/users/${worker.id}`)).toEqual(before);
});

test('a deactivation closes the socket, shows in Readiness and is audited', async () => {
  const { admin, directory, responder } = await startScimScenario();
  const live = await responder.openLive();
  const listGapKinds = async () => (await admin.get('/readiness')).gaps.map(({ kind }) => kind);
  expect(await listGapKinds()).not.toContain('team_without_responder');

  expect((await directory.patch(`/Users/${responder.id}`, DEACTIVATE)).status).toBe(204);

  expect((await responder.request('GET', '/auth/session')).status).toBe(401);
  await expect.poll(() => live.closeCode).toBeDefined();
  expect(await listGapKinds()).toContain('team_without_responder');
  expect((await admin.get('/history/audit-log?command=scim.deactivateUser')).items).toMatchObject([
    { userName: 'The company directory', recordId: responder.id, outcome: 'accepted' },
  ]);
});

test('a deactivation holds even if the rest of its request is refused', async () => {
  const { directory, manager, worker } = await startScimScenario();
  const body = { userName: worker.email, active: false, emails: [{ value: manager.email }] };
  expect((await directory.request('PUT', `/Users/${worker.id}`, body)).status).toBe(409);
  expect(await directory.get(`/Users/${worker.id}`)).toMatchObject({
    active: false,
    emails: [{ value: worker.email }],
  });
});

test('a repeated `active: true` does not undo a deactivation by hand', async () => {
  const { admin, directory } = await startScimScenario();
  const { id } = await directory.create('/Users', ENTRA_USER);
  await directory.patch(`/Users/${id}`, DEACTIVATE);
  await directory.patch(`/Users/${id}`, REACTIVATE);
  await admin.patch(`/users/${id}`, { active: false });

  const { body } = await directory.request('PUT', `/Users/${id}`, { ...ENTRA_USER, displayName: 'Nia O.' });

  expect(body).toMatchObject({ active: false, displayName: 'Nia O.' });
});

test('the directory reactivates those whom it has itself called inactive', async () => {
  const { admin, directory, manager, worker } = await startScimScenario();
  const created = await directory.create('/Users', { ...ENTRA_USER, active: false });
  await admin.patch(`/users/${manager.id}`, { active: false });
  for (const { id } of [manager, worker]) await directory.patch(`/Users/${id}`, DEACTIVATE);

  for (const { id } of [created, manager, worker]) {
    await directory.patch(`/Users/${id}`, REACTIVATE);
    expect(await admin.get(`/users/${id}`)).toMatchObject({ active: true });
  }
});

test('the last admin cannot be deactivated', async () => {
  const { admin, directory } = await startScimScenario();
  const { body } = await directory.patch(`/Users/${admin.id}`, DEACTIVATE);
  expect(body).toMatchObject({ status: '409', detail: expect.stringContaining('last admin') });
});

test('nobody is deleted while their timer runs', async () => {
  const { directory, worker } = await startScimScenario();
  await worker.put(`/timers/${randomUUID()}`, { task: 'Meter reading', minutes: 30 });
  expect((await directory.request('DELETE', `/Users/${worker.id}`)).status).toBe(409);
});

test('a deletion removes the person, and all that the directory said about them', async () => {
  const { scenario, admin, directory } = await startScimScenario();
  const { id } = await directory.create('/Users', ENTRA_USER);
  await directory.create('/Groups', { displayName: 'Health', members: [{ value: id }] });

  expect((await directory.request('DELETE', `/Users/${id}`)).status).toBe(204);

  expect((await directory.request('GET', `/Users/${id}`)).status).toBe(404);
  expect(await admin.get(`/users/${id}`)).toMatchObject({ departure: 'removed' });
  expect(
    await scenario.querySql('SELECT user_id FROM scim_users UNION SELECT user_id FROM scim_members'),
  ).toEqual([]);
});

test("a number entered by hand gives way only to a readable mobile number, and the directory's own can be removed", async () => {
  const { admin, directory, worker } = await startScimScenario();
  async function patchNumber(op, type, value) {
    await directory.patch(`/Users/${worker.id}`, {
      op,
      path: `phoneNumbers[type eq "${type}"].value`,
      value,
    });
    return (await admin.get(`/users/${worker.id}`)).phone;
  }
  expect(await patchNumber('Add', 'work', '+254 20 2000000')).toBe(worker.user.phone);
  expect(await patchNumber('Remove', 'work')).toBe(worker.user.phone);
  expect(await patchNumber('Add', 'mobile', 'ask reception')).toBe(worker.user.phone);
  expect(await patchNumber('Replace', 'mobile', '+254 700 000778')).toBe('+254700000778');
  expect(await patchNumber('Remove', 'mobile')).toBeNull();
});
