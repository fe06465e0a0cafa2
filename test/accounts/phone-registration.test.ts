import { MINUTE_MS } from '@safety/core/time';
import { getPushDestination, startRegistration } from '@safety/phone/accounts/registration';
import { expect, onTestFinished, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { startHeadlessPhone } from '../support/headless-phone';
import { startStandardScenario } from '../support/scenario';

/** Runs the registration service on `phone`, and returns the stores that drive its device. */
function startService(phone, { initialToken = 'first-token', language = 'en', isForeground = true } = {}) {
  const pushToken = createStore(() => initialToken);
  const foreground = createStore(() => isForeground);
  const device = {
    ...phone.session.ports,
    platform: 'android',
    isForeground: foreground.getState,
    subscribeToForeground: foreground.subscribe,
    notifications: {
      getPushToken: async () => pushToken.getState(),
      subscribeToPushToken: pushToken.subscribe,
    },
  };
  const service = startRegistration({
    session: phone.session,
    device,
    locale: createStore(() => ({ language })),
  });
  onTestFinished(() => service.stop());
  return { pushToken, foreground };
}

async function startWorkerPhone() {
  const { scenario, worker } = await startStandardScenario();
  return { scenario, worker, phone: await startHeadlessPhone(scenario, worker) };
}

test('the push token and platform are registered at the start of a session', async () => {
  const { phone } = await startWorkerPhone();
  startService(phone);
  await expect.poll(() => getPushDestination(phone.session)).toBe('thisPhone');
  expect(phone.session.getUser()).toMatchObject({ pushId: 'first-token', pushPlatform: 'android' });
});

test('a renewed push token replaces the registered one', async () => {
  const { phone } = await startWorkerPhone();
  const { pushToken } = startService(phone);
  await expect.poll(() => getPushDestination(phone.session)).toBe('thisPhone');
  pushToken.setState('second-token');
  await expect.poll(() => phone.session.getUser().pushId).toBe('second-token');
});

test('the language is sent even if the push service gives no token', async () => {
  const { phone } = await startWorkerPhone();
  startService(phone, { initialToken: null, language: 'fr' });
  await expect.poll(() => phone.session.getUser()).toMatchObject({ language: 'fr', pushId: null });
});

test('a failed registration is retried', async () => {
  const { scenario, phone } = await startWorkerPhone();
  let failureCount = 0;
  phone.interceptRequest = (request, forward) =>
    request.url.endsWith('/me') && failureCount++ === 0
      ? Promise.reject(new Error('Connection reset'))
      : forward(request);
  startService(phone);
  await expect.poll(() => failureCount).toBe(1);
  await scenario.advance(MINUTE_MS);
  await expect.poll(() => getPushDestination(phone.session)).toBe('thisPhone');
});

test('a second phone registers beside the first, even in the background', async () => {
  const { worker, phone } = await startWorkerPhone();
  await worker.patch('/me', { pushId: 'token-of-another-phone' });
  await phone.waitUntilSynced();
  startService(phone, { isForeground: false });
  await expect
    .poll(() => phone.session.getUser().pushRegistrations)
    .toMatchObject([{ pushId: 'token-of-another-phone' }, { pushId: 'first-token' }]);
});
