import { generateCode } from '../../accounts/second-factor-steps';
import { TEST_PASSWORD } from '../../support/test-org';
import { MEMBERS } from '../callers';
import { createSpareUser } from './accounts';

const REAUTHENTICATION = { password: TEST_PASSWORD, code: '123456' };

/** Undoes the factors, passwords and failed attempts of earlier requests, so that `TEST_PASSWORD` is enough. */
async function buildReauthentication({ scenario, org, foreign }) {
  await scenario.querySql('DELETE FROM second_factors; DELETE FROM sign_in_attempts');
  await scenario.querySql(
    `UPDATE credentials SET password_hash = (SELECT password_hash FROM credentials WHERE user_id = $2)
    WHERE org_id = $1 AND password_hash IS NOT NULL`,
    [org.id, foreign.manager.id],
  );
  return { body: REAUTHENTICATION };
}

async function buildConfirmation(fixture, caller) {
  const { uri } = await caller.post('/me/totp', (await buildReauthentication(fixture)).body);
  return { body: { code: generateCode(fixture.scenario, uri) } };
}

export const ROUTES = [
  {
    route: 'GET /users/{id}/totp',
    allowed: ['worker', 'admin'],
    build: ({ worker }) => ({ params: { id: worker.id } }),
  },
  { route: 'POST /me/totp', allowed: MEMBERS, build: buildReauthentication },
  { route: 'PUT /me/totp', allowed: MEMBERS, build: buildConfirmation },
  { route: 'POST /me/totp/disable', allowed: MEMBERS, build: buildReauthentication },
  {
    route: 'DELETE /users/{id}/totp',
    allowed: ['admin'],
    build: async (fixture) => ({ params: { id: (await createSpareUser(fixture)).id } }),
  },
  {
    route: 'POST /auth/totp',
    allowed: 'public',
    build: ({ foreign }) => ({ body: { email: foreign.worker.email, password: TEST_PASSWORD } }),
  },
  {
    route: 'POST /auth/forgot-password',
    allowed: 'public',
    build: ({ worker }) => ({ body: { email: worker.email } }),
  },
];
