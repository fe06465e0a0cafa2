import { MAX_FAILURES } from '@safety/server/accounts/sign-in-throttle';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import { TEST_PASSWORD } from '../support/test-org';
import { trySignIn } from './second-factor-steps';

const NEW_PASSWORD = 'a brand new password';

test('a common password is refused wherever one is set', async () => {
  const { scenario, admin, worker } = await startStandardScenario();
  const token = new URL((await admin.post(`/users/${worker.id}/password-link`)).url).hash.slice(1);

  const responses = [
    await worker.request('PUT', '/me/password', { currentPassword: TEST_PASSWORD, newPassword: 'password' }),
    await admin.request('PATCH', `/users/${worker.id}`, { password: 'Relief Works 2030' }),
    await scenario.request('POST', '/auth/set-password', { token, newPassword: 'iloveyou' }),
  ];

  expect(responses.map(({ body }) => body.detail)).toEqual(
    Array(3).fill(expect.stringContaining('too easy to guess')),
  );
});

test('an admin cannot change their own email or password with a session alone', async () => {
  const { admin } = await startStandardScenario();
  const path = `/users/${admin.id}`;

  const responses = [
    await admin.request('PATCH', path, { password: NEW_PASSWORD }),
    await admin.request('PATCH', path, { email: 'ada@elsewhere.example' }),
    await admin.request('PUT', path, {
      ...admin.user,
      email: 'ada@elsewhere.example',
      currentPassword: 'wrong',
    }),
    await admin.request('POST', `${path}/password-link`),
  ];

  expect(responses.map(({ status }) => status)).toEqual([400, 400, 400, 403]);
});

test('with their current password an admin changes both, and a repeat of the request succeeds', async () => {
  const { scenario, admin } = await startStandardScenario();
  const credentials = { email: 'ada@elsewhere.example', password: NEW_PASSWORD };
  const body = { ...credentials, currentPassword: TEST_PASSWORD };

  await admin.patch(`/users/${admin.id}`, body);
  await admin.patch(`/users/${admin.id}`, body);

  expect(await trySignIn(scenario, admin, credentials)).toBe('signed in');
});

test('a session cannot guess its password without limit', async () => {
  const { admin } = await startStandardScenario();
  const setPassword = (password) => admin.request('PATCH', `/users/${admin.id}`, { password });
  for (const index of range(MAX_FAILURES.perAccountAndAddress)) await setPassword(`wrong guess ${index}`);

  expect((await setPassword(TEST_PASSWORD)).status).toBe(429);
});
