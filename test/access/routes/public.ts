import { DAY_MS } from '@safety/core/time';
import { saveLink } from '@safety/server/administration/password-links';
import { TEST_PASSWORD } from '../../support/test-org';
import { createSpareUser } from './accounts';

async function createLinkToken(fixture) {
  const { id } = await createSpareUser(fixture);
  // The route would email the link instead of answering with it.
  const { url } = await fixture.scenario.engine.writer.runTask(fixture.org.id, 'routine', {
    run: (tx) => saveLink(tx, id, fixture.scenario.url, DAY_MS),
  });
  return new URL(url).hash.slice(1);
}

async function createInboundSecret({ admin }) {
  const { path } = await admin.post('/channels/inbound-sms');
  return { secret: path.split('/').at(-1) };
}

const INBOUND_TEXT = { from: '+254700000001', text: 'SOS -1.28640,36.81720' };
const buildTileRequest = () => ({ params: { z: 1, x: 1, y: 1 } });

export const ROUTES = [
  { route: 'GET /health' },
  { route: 'GET /openapi.json' },
  { route: 'GET /' },
  { route: 'GET /console' },
  { route: 'GET /console/{*}', build: () => ({ params: { '*': 'people' } }) },
  { route: 'GET /console/assets/{filename}', build: () => ({ params: { filename: 'index.js' } }) },
  {
    route: 'GET /map/styles/{colorScheme}',
    build: () => ({ params: { colorScheme: 'dark' }, query: { language: 'fr' } }),
  },
  { route: 'GET /map/world/{z}/{x}/{y}', build: buildTileRequest },
  { route: 'GET /map/streets/{z}/{x}/{y}', build: buildTileRequest },
  { route: 'GET /map/glyphs/{font}/{range}', build: () => ({ params: { font: 'Noto', range: '0-255' } }) },
  { route: 'GET /map/sprites/{fileName}', build: () => ({ params: { fileName: 'light.json' } }) },
  {
    route: 'POST /auth/sign-in',
    build: ({ foreign }) => ({
      body: { email: foreign.worker.email, password: TEST_PASSWORD, deviceName: 'Pixel' },
    }),
  },
  {
    route: 'POST /auth/revoke',
    async build({ org, worker }) {
      const { signOutToken } = await (await org.createActor(worker.user)).get('/auth/session');
      return { body: { signOutToken } };
    },
  },
  {
    route: 'POST /auth/password-link',
    build: async (fixture) => ({ body: { token: await createLinkToken(fixture) } }),
  },
  {
    route: 'POST /auth/set-password',
    build: async (fixture) => ({
      body: { token: await createLinkToken(fixture), newPassword: TEST_PASSWORD },
    }),
  },
  {
    route: 'GET /sms/inbound/{secret}',
    build: async (fixture) => ({ params: await createInboundSecret(fixture), query: INBOUND_TEXT }),
  },
  {
    route: 'POST /sms/inbound/{secret}',
    build: async (fixture) => ({ params: await createInboundSecret(fixture), body: INBOUND_TEXT }),
  },
].map((row) => ({ ...row, allowed: 'public' }));
