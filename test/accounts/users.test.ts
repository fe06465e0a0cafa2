import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';

const NEW_USER = {
  email: 'new@example.org',
  displayName: 'Nia New',
  role: 'worker',
  teamIds: [],
  password: TEST_PASSWORD,
};

test('a user whom an admin creates can sign in', async () => {
  const { scenario, admin } = await startStandardScenario();
  const user = await admin.put(`/users/${randomUUID()}`, NEW_USER);
  expect(user).not.toHaveProperty('password');
  expect((await scenario.request('POST', '/auth/sign-in', NEW_USER)).body.user).toEqual(user);
});

test('an email in use in another organization is refused', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { admin } = await scenario.createOrg('Other');
  expect(
    (await admin.request('PUT', `/users/${randomUUID()}`, { ...NEW_USER, email: worker.email })).status,
  ).toBe(409);
});

test('changing an email keeps the password', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  await admin.patch(`/users/${worker.id}`, { email: NEW_USER.email });
  expect((await scenario.request('POST', '/auth/sign-in', NEW_USER)).body.user.id).toBe(worker.id);
});

test('only a changed password signs the user out', async () => {
  const { admin, worker } = await startStandardScenario();
  await admin.patch(`/users/${worker.id}`, { password: TEST_PASSWORD });
  expect((await worker.request('GET', '/sync')).status).toBe(200);
  await admin.patch(`/users/${worker.id}`, { password: 'another long password' });
  expect((await worker.request('GET', '/sync')).status).toBe(401);
});

test.each([{ role: 'worker' }, { active: false }])(
  'the last admin cannot be changed with %o',
  async (change) => {
    const { admin } = await startStandardScenario();
    expect((await admin.request('PATCH', `/users/${admin.id}`, change)).status).toBe(409);
  },
);

test("a team cannot list another organization's manager", async () => {
  const { scenario, manager } = await startStandardScenario();
  const { admin } = await scenario.createOrg('Other');
  const team = { name: 'Team', managerIds: [manager.id], responderIds: [] };
  expect((await admin.request('PUT', `/teams/${randomUUID()}`, team)).status).toBe(400);
});

test('a demoted manager no longer manages their team', async () => {
  const { admin, manager, team } = await startStandardScenario();
  await admin.patch(`/users/${manager.id}`, { role: 'worker' });
  expect((await admin.sync()).get('team', team.id).managerIds).toEqual([]);
});

test('a push token moves to the last person who registers it, across organizations', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { admin } = await scenario.createOrg('Other');
  await worker.patch('/me', { pushId: 'shared-phone' });
  await admin.patch('/me', { pushId: 'shared-phone' });
  expect((await worker.get('/auth/session')).user.pushId).toBeNull();
});

test("nobody sees another person's push token", async () => {
  const { admin, manager, worker } = await startStandardScenario();
  await worker.patch('/me', { pushId: 'secret-token' });
  for (const viewer of [admin, manager])
    expect((await viewer.sync()).get('user', worker.id).pushId).toBeNull();
});

test("saving a team without emergencyNumber keeps the team's number", async () => {
  const { admin, team } = await startStandardScenario();
  const input = { name: 'Field team', managerIds: [], responderIds: [] };
  await admin.put(`/teams/${team.id}`, { ...input, emergencyNumber: '999' });
  expect(await admin.put(`/teams/${team.id}`, input)).toMatchObject({ emergencyNumber: '999' });
});
