import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@safety/core/time';
import { EXPIRED_SESSION_GRACE_MS, TOKEN_LIFETIME_MS } from '@safety/server/engine/auth/tokens';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

const SESSION_LIFETIME_MS = TOKEN_LIFETIME_MS + EXPIRED_SESSION_GRACE_MS;

test('revoking a device signs out that device alone, and drops its push token', async () => {
  const { org, admin, worker } = await startStandardScenario();
  const lostPhone = await org.createActor(worker.user);
  await lostPhone.patch('/me', { pushId: 'lost-phone' });
  const { items } = await admin.get(`/users/${worker.id}/devices`);
  await admin.delete(`/users/${worker.id}/devices/${items.find((device) => device.receivesPush).id}`);
  expect((await lostPhone.request('GET', '/sync')).body.code).toBe('session_revoked');
  expect((await worker.get('/auth/session')).user.pushId).toBeNull();
});

test("only the owner and their organization's admins can list or revoke a device", async () => {
  const { scenario, manager, worker } = await startStandardScenario();
  const otherOrg = await scenario.createOrg('Other');
  const path = `/users/${worker.id}/devices`;
  const [device] = (await worker.get(path)).items;
  for (const [actor, expectedStatus] of [
    [manager, 403],
    [otherOrg.admin, 404],
  ]) {
    expect((await actor.request('GET', path)).status).toBe(expectedStatus);
    expect((await actor.request('DELETE', `${path}/${device.id}`)).status).toBe(expectedStatus);
  }
});

test('a session is purged only after it can no longer send an SOS', async () => {
  const { scenario, worker } = await startStandardScenario();
  await scenario.advance(SESSION_LIFETIME_MS - HOUR_MS);
  expect((await worker.request('GET', '/me/safety')).status).toBe(200);
  await scenario.advance(2 * HOUR_MS);
  expect(await scenario.querySql('SELECT * FROM sessions')).toEqual([]);
});

test('an expired session that receives pushes is kept', async () => {
  const { scenario, responder } = await startStandardScenario();
  await responder.patch('/me', { pushId: 'responder-phone' });
  await scenario.advance(SESSION_LIFETIME_MS + HOUR_MS);
  expect(await scenario.querySql('SELECT user_id FROM sessions')).toEqual([{ user_id: responder.id }]);
});

test('a deactivated person has no devices, and reactivation revives none', async () => {
  const { admin, worker } = await startStandardScenario();
  await admin.patch(`/users/${worker.id}`, { active: false });
  expect((await admin.get(`/users/${worker.id}/devices`)).items).toEqual([]);

  await admin.patch(`/users/${worker.id}`, { active: true });

  expect((await worker.request('PUT', `/sos/${randomUUID()}`, {})).body.code).toBe('session_revoked');
});
