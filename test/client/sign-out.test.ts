import { SIGN_OUT_RETRY_INTERVAL_MS } from '@safety/client/pending-sign-outs';
import { accountCommands } from '@safety/core/accounts/commands';
import { expect, test } from 'vitest';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';

async function startResponderPhone() {
  const context = await startStandardScenario();
  const { scenario, responder } = context;
  const phone = await startHeadlessPhone(scenario, responder);
  await phone.session.executeCommand(accountCommands.updateMe, { params: {}, body: { pushId: 'token' } });
  const hasPushDevice = async () =>
    (await responder.get(`/users/${responder.id}/devices`)).items.some(({ receivesPush }) => receivesPush);
  return { ...context, phone, hasPushDevice };
}

test('a sign-out stops the pushes to that phone', async () => {
  const { phone, hasPushDevice } = await startResponderPhone();
  await phone.client.signOut();
  expect(await hasPushDevice()).toBe(false);
});

test.each([
  ['the retry interval', ({ scenario }) => scenario.advance(SIGN_OUT_RETRY_INTERVAL_MS)],
  ['a network change', ({ phone }) => phone.client.handleNetworkChange()],
  ['a relaunch', ({ phone }) => phone.launch()],
])('a sign-out made offline reaches the server after %s', async (_name, triggerRetry) => {
  const context = await startResponderPhone();
  const { phone, hasPushDevice } = context;
  phone.cutNetwork();
  await phone.client.signOut();
  expect(await hasPushDevice()).toBe(true);

  phone.restoreNetwork();
  await triggerRetry(context);
  await expect.poll(hasPushDevice).toBe(false);
});

test("signing in over another user's session revokes it", async () => {
  const { phone, worker, hasPushDevice } = await startResponderPhone();
  await phone.signIn(worker);
  await expect.poll(hasPushDevice).toBe(false);
});

test('a sign-out token does not authenticate a request', async () => {
  const { scenario, worker } = await startStandardScenario();
  const { signOutToken } = await worker.get('/auth/session');
  const response = await scenario.request('GET', '/sync', undefined, {
    authorization: `Bearer ${signOutToken}`,
  });
  expect(response.status).toBe(401);
});

test("a sign-out token with another token's signature revokes nothing", async () => {
  const { scenario, worker, responder } = await startStandardScenario();
  const [header, payload] = (await responder.get('/auth/session')).signOutToken.split('.');
  const [, , signature] = (await worker.get('/auth/session')).signOutToken.split('.');
  const signOutToken = [header, payload, signature].join('.');
  expect((await scenario.request('POST', '/auth/revoke', { signOutToken })).status).toBe(400);
  expect((await responder.request('GET', '/sync')).status).toBe(200);
});
