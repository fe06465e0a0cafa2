import { DAY_MS, MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { SEND_TIMEOUT_MS } from '@safety/server/engine/deliveries/channel-worker';
import { expect, test } from 'vitest';
import { raiseSos } from '../emergencies/support';
import { startVoiceScenario } from './support';

async function readResponderChannels({ worker }) {
  const { sos } = await worker.get('/me/cover');
  return sos[0].people[0].channels;
}

const placeTestCall = ({ admin, responder }) =>
  admin.post('/channels/test', { channel: 'voice', userId: responder.id });

test('the auth token is neither stored in the clear nor shown', async () => {
  const { scenario, admin, service } = await startVoiceScenario();

  const stored = await scenario.querySql('SELECT * FROM channel_settings');

  expect(JSON.stringify([stored, await admin.get('/channels/voice')])).not.toContain(
    service.settings.authToken,
  );
});

test('a test call proves that the key reaches the server', async () => {
  const context = await startVoiceScenario();

  expect((await placeTestCall(context)).error).toBeNull();

  await context.calls[0].answer();
  expect(await context.calls[0].press('1')).toEqual(['Your key arrived. Calls work.']);
});

test('a test call reports refused credentials', async () => {
  const context = await startVoiceScenario();
  await context.admin.put('/channels/voice', { ...context.service.settings, authToken: 'wrong' });

  expect((await placeTestCall(context)).error).toBe('The answer was HTTP 401');
});

test('a call that the service fails is retried without waiting five minutes', async () => {
  const { scenario, worker, responder, service, calls } = await startVoiceScenario();
  service.mode = 'fail';
  await raiseSos(worker);
  await scenario.advance(MINUTE_MS);

  service.mode = 'accept';
  await scenario.advance(2 * SECOND_MS);

  expect(calls).toHaveLength(1);
  await scenario.expectAlerts([responder, 'sos']);
});

test('a call that is answered although its request timed out is not retried, and can be acknowledged', async () => {
  const { scenario, worker, responder, service, calls } = await startVoiceScenario();
  service.mode = 'hang';
  const { emergencyPath } = await raiseSos(worker);
  await scenario.settle();
  scenario.clock.advance(MINUTE_MS);
  await expect.poll(() => calls.length).toBe(1);
  scenario.clock.advance(SEND_TIMEOUT_MS);
  await scenario.settle();

  await calls[0].answer();
  service.mode = 'accept';
  await scenario.advance(2 * SECOND_MS);
  await calls[0].press('1');

  expect(calls).toHaveLength(1);
  expect((await responder.get(emergencyPath)).state).toBe('acknowledged');
  await scenario.expectAlerts([responder, 'sos']);
});

test('calls count in cover until one to that person fails', async () => {
  const context = await startVoiceScenario();
  expect(await readResponderChannels(context)).toEqual(['voice']);

  await placeTestCall(context);
  await context.calls[0].end('failed');

  expect(await readResponderChannels(context)).toEqual([]);
});

test('at the daily limit, calls leave cover and Readiness says so, for 24 hours', async () => {
  const context = await startVoiceScenario();
  const { scenario, admin } = context;
  await admin.put('/channels/voice/limit', { dailyCallLimit: 1 });

  await placeTestCall(context);

  expect(await readResponderChannels(context)).toEqual([]);
  expect((await admin.get('/readiness')).gaps.map(({ description }) => description)).toContain(
    '1 of 1 voice calls were used in the last 24 hours, so nobody is being called',
  );
  await scenario.advance(DAY_MS);
  expect(await readResponderChannels(context)).toEqual(['voice']);
});

test('a call that the daily limit stopped is placed after the limit is raised', async () => {
  const context = await startVoiceScenario();
  const { scenario, admin, worker, calls } = context;
  await admin.put('/channels/voice/limit', { dailyCallLimit: 1 });
  await placeTestCall(context);
  await raiseSos(worker);
  await scenario.advance(MINUTE_MS);
  expect(calls).toHaveLength(1);

  await admin.put('/channels/voice/limit', { dailyCallLimit: 2 });
  await scenario.advance(5 * MINUTE_MS);

  expect(calls).toHaveLength(2);
  await scenario.expectAlertKindsAmong('sos');
});

test("calls about an admin's own emergency do not show in the count that they can read", async () => {
  const { scenario, admin, responder, calls } = await startVoiceScenario();
  await raiseSos(admin);

  await scenario.advance(MINUTE_MS);

  expect(calls).toHaveLength(1);
  expect(await admin.get('/channels/voice')).toMatchObject({ lastAttempt: null, service: { callCount: 0 } });
  await scenario.expectAlerts([responder, 'sos']);
});
