import { MAX_CODE_ATTEMPTS } from '@safety/server/accounts/second-factor/consume-code';
import { FAILURE_WINDOW_MS } from '@safety/server/accounts/sign-in-throttle';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { raiseSos } from '../emergencies/support';
import { dumpRows, listGapKinds, loseSecretsKey } from '../secrets/support';
import { startStandardScenario } from '../support/scenario';
import { runAdminCommand } from '../support/server-process';
import { TEST_PASSWORD } from '../support/test-org';
import { enroll, generateCode, trySignIn } from './second-factor-steps';

async function startEnrolledScenario() {
  const context = await startStandardScenario();
  const { scenario, worker } = context;
  const { uri, recoveryCodes } = await enroll(scenario, worker);
  return {
    ...context,
    uri,
    recoveryCodes,
    getCode: () => generateCode(scenario, uri),
    signIn: (fields) => trySignIn(scenario, worker, fields),
  };
}

test('signing in needs both the password and a code', async () => {
  const { signIn, getCode } = await startEnrolledScenario();
  expect(await signIn()).toBe('code_required');
  expect(await signIn({ code: getCode(), password: 'not the password' })).toBe('invalid_credentials');
  expect(await signIn({ code: getCode() })).toBe('signed in');
});

test.each([
  ['a code', ({ getCode }) => getCode()],
  ['a recovery code', ({ recoveryCodes }) => recoveryCodes[3]],
])('%s signs in once, also when it is sent twice at the same time', async (_description, selectCode) => {
  const context = await startEnrolledScenario();
  const code = selectCode(context);
  const results = await Promise.all([context.signIn({ code }), context.signIn({ code })]);
  expect(results.sort()).toEqual(['code_required', 'signed in']);
});

test('wrong codes block the right one for a while, although each came with the right password', async () => {
  const { scenario, signIn, getCode } = await startEnrolledScenario();
  await Promise.all(range(MAX_CODE_ATTEMPTS).map(() => signIn({ code: '12345' })));
  expect(await signIn({ code: getCode() })).toBe('code_required');

  await scenario.advance(FAILURE_WINDOW_MS);

  expect(await signIn({ code: getCode() })).toBe('signed in');
});

test('a used recovery code is refused with the advice to try another', async () => {
  const {
    scenario,
    worker,
    signIn,
    recoveryCodes: [code],
  } = await startEnrolledScenario();
  await signIn({ code });
  const { body } = await scenario.request('POST', '/auth/sign-in', {
    email: worker.email,
    password: TEST_PASSWORD,
    code,
  });
  expect(body.detail).toContain('try another');
});

test('wrong codes do not block a recovery code', async () => {
  const { signIn, recoveryCodes } = await startEnrolledScenario();
  await Promise.all(range(MAX_CODE_ATTEMPTS).map(() => signIn({ code: '12345' })));
  expect(await signIn({ code: recoveryCodes[0] })).toBe('signed in');
});

test('replacing or removing a factor needs the password and a code', async () => {
  const { worker, getCode } = await startEnrolledScenario();
  for (const path of ['/me/totp', '/me/totp/disable']) {
    const withoutCode = await worker.request('POST', path, { password: TEST_PASSWORD });
    const withoutPassword = await worker.request('POST', path, { password: 'wrong', code: getCode() });
    expect([withoutCode, withoutPassword].map(({ body }) => body.errors[0].path)).toEqual([
      'code',
      'password',
    ]);
  }
});

test('the old app works until its replacement is confirmed', async () => {
  const { scenario, worker, recoveryCodes, signIn, getCode } = await startEnrolledScenario();
  const { uri } = await worker.post('/me/totp', { password: TEST_PASSWORD, code: recoveryCodes[0] });
  expect(await signIn({ code: getCode() })).toBe('signed in');

  await worker.put('/me/totp', { code: generateCode(scenario, uri) });

  expect(await signIn({ code: recoveryCodes[1] })).toBe('code_required');
});

test('a required factor is set up while signing in, and then cannot be removed or set up by password alone', async () => {
  const { scenario, admin, manager } = await startStandardScenario();
  const credentials = { email: manager.email, password: TEST_PASSWORD };
  await admin.patch('/org', { secondFactorRoles: ['manager'] });
  expect(await trySignIn(scenario, manager)).toBe('second_factor_required');

  const { uri, recoveryCodes } = (await scenario.request('POST', '/auth/totp', credentials)).body;
  expect(await trySignIn(scenario, manager, { code: recoveryCodes[0] })).toBe('code_required');
  expect(await trySignIn(scenario, manager, { code: generateCode(scenario, uri) })).toBe('signed in');

  expect((await scenario.request('POST', '/auth/totp', credentials)).status).toBe(409);
  const removal = await manager.request('POST', '/me/totp/disable', {
    ...credentials,
    code: recoveryCodes[0],
  });
  expect(removal.status).toBe(409);
});

test('requiring a factor leaves a signed-in person their SOS, and Readiness lists them', async () => {
  const { scenario, admin, worker, responder } = await startStandardScenario();
  await admin.patch('/org', { secondFactorRoles: ['worker'] });

  await raiseSos(worker);

  await scenario.expectAlerts([responder, 'sos']);
  expect(await listGapKinds(admin, 'no_second_factor')).toHaveLength(1);
});

test("an admin's reset removes the factor, tells the person and signs nobody out", async () => {
  const { admin, worker, signIn } = await startEnrolledScenario();

  await admin.delete(`/users/${worker.id}/totp`);

  expect(await signIn()).toBe('signed in');
  expect(await worker.get(`/users/${worker.id}/totp`)).toMatchObject({ isEnabled: false });
  expect((await worker.sync()).list('accessNotice')).toContainEqual(
    expect.objectContaining({ accountChange: 'secondFactor' }),
  );
});

test('an admin cannot reset their own factor, but the operator can', async () => {
  const { scenario, admin } = await startStandardScenario();
  await enroll(scenario, admin);
  expect((await admin.request('DELETE', `/users/${admin.id}/totp`)).status).toBe(403);

  await runAdminCommand(['reset-second-factor', '--email', admin.email], {
    DATABASE_URL: scenario.databaseUrl,
  });

  expect(await trySignIn(scenario, admin)).toBe('signed in');
});

test('a dump holds neither the secret nor a recovery code', async () => {
  const { scenario, uri, recoveryCodes } = await startEnrolledScenario();
  const dump = await dumpRows(scenario);
  const secrets = [
    new URL(uri).searchParams.get('secret'),
    recoveryCodes[0],
    recoveryCodes[0].replaceAll('-', ''),
  ];
  expect(secrets.filter((text) => dump.includes(text))).toEqual([]);
});

test('with the secrets key lost, only a recovery code signs in, and Readiness says so', async () => {
  const { scenario, admin, recoveryCodes, signIn, getCode } = await startEnrolledScenario();

  await loseSecretsKey(scenario);

  expect([await signIn(), await signIn({ code: getCode() })]).toEqual(['code_required', 'code_required']);
  expect(await signIn({ code: recoveryCodes[0] })).toBe('signed in');
  expect(await listGapKinds(admin, 'unreadable')).toEqual(['unreadable_second_factor']);
});
