import { incidentCommands } from '@safety/core/incidents/commands';
import { sosCommands } from '@safety/core/sos/commands';
import { DAY_MS } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';

async function addVerifiedIncident({ org, manager }) {
  const { id } = await manager.put(`/incidents/${randomUUID()}`, org.buildReport());
  return manager.patch(`/incidents/${id}`, { status: 'verified' });
}

test('a change on the server reaches the view over the socket', async () => {
  const context = await startStandardScenario();
  const phone = await startHeadlessPhone(context.scenario, context.worker);
  const { id } = await addVerifiedIncident(context);
  await expect.poll(() => phone.view.list('incident')).toMatchObject([{ id }]);
});

test('the session and cache survive an offline relaunch', async () => {
  const context = await startStandardScenario();
  const { id } = await addVerifiedIncident(context);
  const phone = await startHeadlessPhone(context.scenario, context.worker);
  phone.cutNetwork();
  await phone.launch();
  await expect.poll(() => phone.view.list('incident')).toMatchObject([{ id }]);
});

test('the cache drops an incident 30 days after it occurred', async () => {
  const context = await startStandardScenario();
  await addVerifiedIncident(context);
  await context.scenario.advance(29 * DAY_MS);
  const phone = await startHeadlessPhone(context.scenario, context.worker);
  expect(phone.view.list('incident')).toHaveLength(1);
  await context.scenario.advance(DAY_MS);
  await phone.waitUntilSynced();
  await expect.poll(() => phone.view.list('incident')).toEqual([]);
});

test('a reset removes what the user can no longer see, and keeps the outbox', async () => {
  const { scenario, org, admin, worker, manager } = await startStandardScenario();
  await worker.put(`/incidents/${randomUUID()}`, org.buildReport());
  const phone = await startHeadlessPhone(scenario, manager);
  phone.cutNetwork();
  const { recordId } = await phone.enqueue(
    incidentCommands.reportIncident,
    { id: randomUUID() },
    org.buildReport(),
  );
  await admin.patch(`/users/${manager.id}`, { role: 'worker' });
  await phone.goOnline();
  await phone.waitUntilSynced();
  expect(phone.view.list('incident')).toMatchObject([{ id: recordId, status: 'submitted' }]);
});

test('nothing crosses over to the next person who signs in, and no queued write is lost', async () => {
  const { scenario, org, worker, responder } = await startStandardScenario();
  const otherWorker = await org.addUser('Otto Other', 'worker');
  await worker.put(`/sos/${randomUUID()}`, {});
  await scenario.expectAlerts([responder, 'sos']);
  const phone = await startHeadlessPhone(scenario, responder);
  phone.cutNetwork();
  await phone.enqueue(incidentCommands.reportIncident, { id: randomUUID() }, org.buildReport());
  await phone.client.signOut();
  phone.restoreNetwork();

  await phone.signIn(otherWorker);
  await phone.waitUntilSynced();
  expect(['alert', 'sos', 'incident'].flatMap((type) => phone.view.list(type))).toEqual([]);

  await phone.client.signOut();
  await phone.signIn(responder);
  await phone.waitUntilSynced();
  expect(phone.view.list('incident')).toMatchObject([{ reporterId: responder.id, status: 'submitted' }]);
});

test('a revoked phone signs out and wipes its cache', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const phone = await startHeadlessPhone(scenario, worker);
  const readStoredRecords = () => phone.store.readCollection(`${worker.orgId}.${worker.id}.records`);
  expect(await readStoredRecords()).not.toEqual([]);
  await admin.patch(`/users/${worker.id}`, { active: false });
  await expect
    .poll(() => phone.client.state.getState())
    .toEqual({ status: 'signedOut', wasRevoked: true, hasOpenAlarm: false });
  expect(await readStoredRecords()).toEqual([]);
});

test('an unreadable vault is not a sign-out', async () => {
  const { scenario, worker } = await startStandardScenario();
  const phone = await startHeadlessPhone(scenario, worker);
  phone.isVaultLocked = true;
  await phone.launch();
  expect(phone.client.state.getState().status).toBe('locked');
  phone.isVaultLocked = false;
  await phone.client.start();
  expect(phone.session.getUser().id).toBe(worker.id);
});

test('an expired session sends an SOS and follows its acknowledgement', async () => {
  const { scenario, org, worker, responder } = await startStandardScenario();
  const phone = await startHeadlessPhone(scenario, worker);
  phone.cutNetwork();
  await scenario.advance(40 * DAY_MS);
  const { recordId } = await phone.enqueue(sosCommands.raiseSos, { id: randomUUID() }, {});
  await phone.goOnline();
  await scenario.expectAlerts([responder, 'sos']);
  await (await org.createActor(responder.user)).patch(`/sos/${recordId}`, { action: 'acknowledge' });
  await phone.session.refresh();
  expect(phone.session.state.getState().isExpired).toBe(true);
  expect(phone.view.get('sos', recordId).state).toBe('acknowledged');
});

test('a write refused for an expired session is sent after signing in again', async () => {
  const { scenario, org, worker } = await startStandardScenario();
  const phone = await startHeadlessPhone(scenario, worker);
  phone.cutNetwork();
  await scenario.advance(40 * DAY_MS);
  await phone.enqueue(incidentCommands.reportIncident, { id: randomUUID() }, org.buildReport());
  await phone.goOnline();
  expect(phone.listEntries('pending')).toHaveLength(1);
  await phone.signIn(worker);
  await phone.waitUntilSynced();
  expect(phone.view.list('incident')).toMatchObject([{ status: 'submitted' }]);
});
