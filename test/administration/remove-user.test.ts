import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';

const DEPARTURES = [
  { name: 'removal', suffix: '' },
  { name: 'erasure', suffix: '/personal-data' },
];

test('a removed user is signed out, and is told at sign-in that they have no organization', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  await admin.delete(`/users/${worker.id}`);
  expect((await worker.request('GET', '/sync')).body.code).toBe('session_revoked');
  const signIn = await scenario.request('POST', '/auth/sign-in', {
    email: worker.email,
    password: TEST_PASSWORD,
  });
  expect(signIn.body.code).toBe('no_organization');
});

test('removal ends team duties', async () => {
  const { admin, manager, team } = await startStandardScenario();
  await admin.delete(`/users/${manager.id}`);
  expect((await admin.sync()).get('team', team.id).managerIds).toEqual([]);
});

test("a removed user's email can be given to a new account, which does not inherit the password", async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const { email } = worker;
  await admin.delete(`/users/${worker.id}`);
  await admin.put(`/users/${randomUUID()}`, { email, displayName: 'Nia New', role: 'worker', teamIds: [] });
  expect((await scenario.request('POST', '/auth/sign-in', { email, password: TEST_PASSWORD })).status).toBe(
    401,
  );
});

test('a removed user cannot be reactivated', async () => {
  const { admin, worker } = await startStandardScenario();
  await admin.delete(`/users/${worker.id}`);
  expect((await admin.request('PATCH', `/users/${worker.id}`, { active: true })).status).toBe(409);
});

test.each(DEPARTURES)('$name is open only to another admin of the same organization', async ({ suffix }) => {
  const { scenario, admin, manager } = await startStandardScenario();
  const otherOrg = await scenario.createOrg('Other');
  const path = `/users/${admin.id}${suffix}`;
  expect((await manager.request('DELETE', path)).status).toBe(403);
  expect((await otherOrg.admin.request('DELETE', path)).status).toBe(404);
  expect((await admin.request('DELETE', path)).status).toBe(409);
});

test.each(DEPARTURES)('$name is refused while the person has a running timer', async ({ suffix }) => {
  const { admin, worker } = await startStandardScenario();
  const timer = await worker.put(`/timers/${randomUUID()}`, { task: 'Meter reading', minutes: 30 });
  const { body } = await admin.request('DELETE', `/users/${worker.id}${suffix}`);
  expect(body.detail).toContain('safety timer running');
  expect((await worker.sync()).get('safetyTimer', timer.id)).toEqual(timer);
});

test.each(DEPARTURES)('$name is refused while the person has an open emergency', async ({ suffix }) => {
  const { scenario, admin, worker, responder } = await startStandardScenario();
  const sos = await worker.put(`/sos/${randomUUID()}`, { lat: 1, lng: 2 });
  const { body } = await admin.request('DELETE', `/users/${worker.id}${suffix}`);
  expect(body.detail).toContain('open emergency');
  expect((await worker.sync()).get('sos', sos.id)).toEqual(sos);
  await scenario.expectAlerts([responder, 'sos']);
});

test.each(DEPARTURES)(
  '$name of the responder who holds an emergency alerts the next step',
  async ({ suffix }) => {
    const { scenario, admin, worker, manager, responder } = await startStandardScenario();
    const sos = await worker.put(`/sos/${randomUUID()}`, {});
    await responder.patch(`/sos/${sos.id}`, { action: 'acknowledge' });
    await scenario.expectAlerts([responder, 'sos']);
    await admin.delete(`/users/${responder.id}${suffix}`);
    await scenario.expectAlerts([manager, 'sos']);
  },
);
