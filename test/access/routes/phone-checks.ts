import { randomUUID } from 'node:crypto';
import { MANAGERS, MEMBERS } from '../callers';

async function registerPhone(_fixture, caller) {
  await caller.patch('/me', { pushId: `phone-of-${caller.id}` });
}

async function startTest(fixture, caller) {
  await registerPhone(fixture, caller);
  await caller.post('/me/phone-tests');
  const [params] = await fixture.scenario.querySql(
    `SELECT test_id AS id FROM phone_checks JOIN sessions ON sessions.id = session_id
     WHERE user_id = $1 AND push_id IS NOT NULL AND test_id IS NOT NULL`,
    [caller.id],
  );
  return { params };
}

export const ROUTES = [
  {
    route: 'PUT /me/phone-check',
    allowed: MEMBERS,
    build: () => ({ body: { problems: ['battery'], geofenceKeys: [randomUUID()] } }),
  },
  { route: 'POST /me/phone-tests', allowed: MEMBERS, build: registerPhone },
  { route: 'POST /me/phone-tests/{id}/pass', allowed: MEMBERS, build: startTest },
  { route: 'POST /me/phone-tests/fail', allowed: MEMBERS },
  { route: 'GET /phone-checks', allowed: ['admin'] },
  { route: 'GET /phone-checks/geofences', allowed: [...MANAGERS, 'admin'] },
  {
    route: 'GET /map/download-style',
    allowed: 'public',
    build: () => ({ query: { serverUrl: 'https://safety.example' } }),
  },
];
