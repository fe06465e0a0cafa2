import { createCodeVerifier, getCodeChallenge } from '@safety/core/sso/pkce';
import { memoize } from 'es-toolkit';
import { authorize, setUpSso } from '../../sso/support';

const startProviderOnce = memoize(setUpSso, { getCacheKey: ({ orgId }) => orgId });

async function saveSettings({ admin }) {
  const { settings } = await startProviderOnce(admin);
  await admin.put('/org/sso', settings);
  return settings;
}

export const ROUTES = [
  { route: 'GET /auth/sso', allowed: 'public' },
  {
    route: 'POST /auth/sso/start',
    allowed: 'public',
    async build(fixture) {
      await saveSettings(fixture);
      const codeChallenge = getCodeChallenge(createCodeVerifier());
      return { body: { email: fixture.worker.email, app: 'console', codeChallenge } };
    },
  },
  {
    route: 'GET /auth/sso/callback/{id}',
    allowed: 'public',
    build: ({ org }) => ({ params: { id: org.id }, query: { state: 'unknown', code: 'unknown' } }),
  },
  {
    route: 'POST /auth/sso/finish',
    allowed: 'public',
    async build(fixture) {
      await saveSettings(fixture);
      return { body: { ...(await authorize(fixture.scenario, fixture.worker.email)), deviceName: 'Pixel' } };
    },
  },
  { route: 'GET /org/sso', allowed: ['admin'] },
  {
    route: 'PUT /org/sso',
    allowed: ['admin'],
    build: async (fixture) => ({ body: { ...(await saveSettings(fixture)), required: false } }),
  },
  { route: 'DELETE /org/sso', allowed: ['admin'] },
  {
    route: 'DELETE /users/{id}/sso-identity',
    allowed: ['admin'],
    build: ({ worker }) => ({ params: { id: worker.id } }),
  },
  { route: 'GET /org/scim-token', allowed: ['admin'] },
  { route: 'POST /org/scim-token', allowed: ['admin'] },
  { route: 'DELETE /org/scim-token', allowed: ['admin'] },
];
