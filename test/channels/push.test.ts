import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@safety/core/time';
import { LEASE_MS, SEND_TIMEOUT_MS } from '@safety/server/engine/deliveries/channel-worker';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';

const PUSH_ID = 'responder-phone';

async function raiseSosWithSender(pushSender = undefined, responderSettings = {}) {
  const context = await startStandardScenario({ pushSender });
  const user = await context.responder.patch('/me', {
    pushId: PUSH_ID,
    pushPlatform: 'ios',
    ...responderSettings,
  });
  await context.worker.put(`/sos/${randomUUID()}`, {});
  await context.scenario.expectAlerts([context.responder, 'sos']);
  return { ...context, user };
}

test("hints hold the platform, the urgency and a lock-screen text in the recipient's language", async () => {
  const { scenario } = await raiseSosWithSender(undefined, { language: 'fr' });
  await scenario.settle();
  const text = 'Urgence : un collègue a besoin d’aide. Ouvrez l’application.';
  expect(scenario.pushes.map(({ hints }) => hints)).toEqual([
    { platform: 'ios', urgency: 'emergency', count: 1, text },
  ]);
});

test('a token reported dead is dropped and not tried again', async () => {
  let attemptCount = 0;
  const send = () =>
    Promise.reject(Object.assign(new Error(`Attempt ${(attemptCount += 1)}`), { code: 'DEAD_TOKEN' }));
  const { scenario, responder } = await raiseSosWithSender({ send });
  await scenario.advance(MINUTE_MS);
  expect(attemptCount).toBe(1);
  expect((await responder.get('/auth/session')).user.pushId).toBeNull();
});

test("a sender's error reaches admins without the token", async () => {
  const { scenario, admin } = await raiseSosWithSender({
    send: (pushId) => Promise.reject(new Error(`Refused ${pushId}`)),
  });
  await scenario.settle();
  expect((await admin.get('/channels')).push.lastAttempt.error).toBe('Refused [token]');
});

test('a failed push no longer counts toward cover', async () => {
  const { scenario, worker } = await raiseSosWithSender({ send: () => Promise.reject(new Error('Down')) });
  await scenario.settle();
  expect((await worker.get('/me/cover')).sos[0].people[0].channels).toEqual([]);
});

test('a sender that never answers times out', async () => {
  let attemptCount = 0;
  const send = () => ((attemptCount += 1) === 1 ? new Promise(() => undefined) : Promise.resolve());
  const { scenario, admin } = await raiseSosWithSender({ send });
  await expect.poll(() => attemptCount).toBe(1);
  scenario.clock.advance(SEND_TIMEOUT_MS);
  await scenario.settle();
  expect((await admin.get('/channels')).push.lastAttempt.error).toBe('No answer within 15 s');
});

test('a delivery leased by a process that died is sent once its lease expires', async () => {
  const { scenario, org, responder } = await startStandardScenario();
  const payload = { pushId: PUSH_ID, payload: { kind: 'sos', refId: randomUUID() }, hints: {} };
  await scenario.querySql(
    `INSERT INTO deliveries (org_id, channel, priority, target_id, payload, attempt_count, due_at)
     VALUES ($1, 'push', 0, $2, $3, 1, $4)`,
    [org.id, responder.id, payload, new Date(scenario.clock.getTime() + LEASE_MS)],
  );
  await scenario.advance(LEASE_MS - 1);
  expect(scenario.pushes).toEqual([]);
  await scenario.advance(1);
  expect(scenario.pushes).toMatchObject([payload.payload]);
});

test('without a sender, the log and the channel status say so', async () => {
  const { scenario, admin } = await startStandardScenario({ pushSender: null });
  expect(scenario.logEntries.map(({ msg }) => msg)).toContainEqual(
    expect.stringContaining('PUSH_SENDER is not set'),
  );
  expect((await admin.get('/channels')).push.isConfigured).toBe(false);
});
