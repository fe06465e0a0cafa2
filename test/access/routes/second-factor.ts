import { generateCode } from '../../accounts/second-factor-steps';
import { TEST_PASSWORD } from '../../support/test-org';
import { MEMBERS } from '../callers';
import { createSpareUser } from './accounts';

const REAUTHENTICATION = { password: TEST_PASSWORD, code: '123456' };

/** Deletes the factors that earlier requests have set up, so that the password is enough. */
async function buildReauthentication({ scenario }) {
  await scenario.querySql('DELETE FROM second_factors');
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
