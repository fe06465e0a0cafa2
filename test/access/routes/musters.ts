import { randomUUID } from 'node:crypto';
import { createMuster, POINT } from '../fixture';

const buildAnswer = ({ muster, worker }) => ({
  params: { id: muster.id, userId: worker.id },
  body: {
    answer: 'ok',
    assemblyPointId: null,
    followsOwnAnswer: true,
    reason: 'Seen outside',
    seenHelpAt: '2030-03-04T08:00:00Z',
  },
});

export const ROUTES = [
  {
    route: 'PUT /requests/{id}',
    allowed: ['manager'],
    build({ team, assemblyPoint }) {
      const unsentPoint = { id: randomUUID(), name: 'Car park', ...POINT };
      return {
        params: { id: randomUUID() },
        body: {
          teamId: team.id,
          kind: 'muster',
          message: 'Roll call',
          assemblyPointIds: [assemblyPoint.id, unsentPoint.id],
          unsentAssemblyPoints: [unsentPoint],
          drill: false,
        },
      };
    },
  },
  {
    route: 'PUT /incidents/{id}/check-ins/{requestId}',
    allowed: ['manager'],
    build: ({ verifiedIncident, worker }) => ({
      params: { id: verifiedIncident.id, requestId: randomUUID() },
      body: { message: 'Are you safe?', userIds: [worker.id] },
    }),
  },
  {
    route: 'PATCH /requests/{id}',
    allowed: ['manager'],
    build: async (fixture) => ({
      params: { id: (await createMuster(fixture)).id },
      body: { action: 'close' },
    }),
  },
  { route: 'PUT /requests/{id}/responses/{userId}', allowed: ['manager', 'worker'], build: buildAnswer },
  {
    route: 'PUT /requests/{id}/responses/{userId}/with-pin',
    allowed: ['worker', 'manager'],
    build: buildAnswer,
  },
  {
    route: 'DELETE /requests/{id}/responses/{userId}/mark',
    allowed: ['manager'],
    build: ({ muster, worker }) => ({ params: { id: muster.id, userId: worker.id } }),
  },
  {
    route: 'PUT /requests/{id}/visitors/{visitorId}',
    allowed: ['manager'],
    build: ({ muster }) => ({
      params: { id: muster.id, visitorId: randomUUID() },
      body: { name: 'Courier', assemblyPointId: null },
    }),
  },
  {
    route: 'DELETE /requests/{id}/visitors/{visitorId}',
    allowed: ['manager'],
    build: ({ muster, visitor }) => ({ params: { id: muster.id, visitorId: visitor.id } }),
  },
].map((row) => ({ ...row, acceptsExpiredToken: true }));
