import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../support/test-org';
import { MEMBERS } from '../callers';

export function createSpareUser({ org }) {
  return org.addUser(`Spare ${randomUUID()}`, 'worker');
}

async function targetSpareUser(fixture) {
  return { params: { id: (await createSpareUser(fixture)).id } };
}

const targetWorker = ({ worker }) => ({ params: { id: worker.id } });

const buildUserInput = ({ team }) => ({
  email: `${randomUUID()}@example.org`,
  displayName: 'Nia New',
  role: 'worker',
  teamIds: [team.id],
  phone: '+254 700 000002',
});

export const ROUTES = [
  {
    route: 'GET /sync',
    allowed: MEMBERS,
    build: () => ({ query: { cursor: '1.1.a.b.1.1.1', limit: 2000 } }),
  },
  { route: 'GET /auth/session', allowed: MEMBERS },
  { route: 'POST /auth/sign-out', allowed: MEMBERS, acceptsExpiredToken: true, endsSessions: true },
  { route: 'GET /me/data', allowed: MEMBERS },
  {
    route: 'PATCH /me',
    allowed: MEMBERS,
    build: (_fixture, caller) => ({
      body: {
        nearbyRadiusKm: 5,
        language: 'en',
        offDuty: false,
        pushId: `token-${caller.id}`,
        pushPlatform: 'ios',
      },
    }),
  },
  {
    route: 'PUT /me/password',
    allowed: MEMBERS,
    endsSessions: true,
    build: () => ({ body: { currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD } }),
  },
  {
    route: 'PUT /users/{id}',
    allowed: ['admin'],
    build: (fixture) => ({
      params: { id: randomUUID() },
      body: { ...buildUserInput(fixture), password: TEST_PASSWORD },
    }),
  },
  {
    route: 'PATCH /users/{id}',
    allowed: ['admin'],
    build: async (fixture) => ({
      ...(await targetSpareUser(fixture)),
      body: { ...buildUserInput(fixture), active: false },
    }),
  },
  { route: 'DELETE /users/{id}', allowed: ['admin'], build: targetSpareUser },
  { route: 'DELETE /users/{id}/personal-data', allowed: ['admin'], build: targetSpareUser },
  { route: 'DELETE /users/{id}/pins', allowed: ['admin'], build: targetWorker },
  { route: 'POST /users/{id}/password-link', allowed: ['admin'], build: targetWorker },
  { route: 'POST /invitations', allowed: ['admin'] },
  { route: 'GET /users/{id}', allowed: ['admin'], build: targetWorker },
  { route: 'GET /users/{id}/cover', allowed: ['admin'], build: targetWorker },
  { route: 'GET /users/{id}/devices', allowed: ['worker', 'admin'], build: targetWorker },
  {
    route: 'DELETE /users/{id}/devices/{deviceId}',
    allowed: ['worker', 'admin'],
    async build({ scenario, org, worker }) {
      const { token } = await org.createActor(worker.user);
      const { sessionId } = await scenario.engine.tokens.verify(token);
      return { params: { id: worker.id, deviceId: sessionId } };
    },
  },
  {
    route: 'PUT /teams/{id}',
    allowed: ['admin'],
    build: ({ otherManager, responder }) => ({
      params: { id: randomUUID() },
      body: {
        name: 'New',
        managerIds: [otherManager.id],
        responderIds: [responder.id],
        emergencyNumber: '999',
      },
    }),
  },
  {
    route: 'DELETE /teams/{id}',
    allowed: ['admin'],
    async build({ admin }) {
      const { id } = await admin.put(`/teams/${randomUUID()}`, {
        name: 'Spare',
        managerIds: [],
        responderIds: [],
      });
      return { params: { id } };
    },
  },
  {
    route: 'PATCH /org',
    allowed: ['admin'],
    build: () => ({ body: { name: 'Renamed', emergencyNumber: '112', positionRetentionDays: 90 } }),
  },
  { route: 'GET /org/setup', allowed: ['admin'] },
  { route: 'GET /readiness', allowed: ['admin'] },
];
