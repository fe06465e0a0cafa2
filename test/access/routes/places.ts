import { randomUUID } from 'node:crypto';
import { MANAGERS, MEMBERS } from '../callers';
import { POINT, POLYGON } from '../fixture';

const EDITORS = [...MANAGERS, 'admin'];

const PLACE_INPUTS = {
  pois: { type: 'hazard', name: 'Pit', note: 'Unfenced', ...POINT },
  'assembly-points': { name: 'Car park', ...POINT },
  geofences: { name: 'Yard', polygon: POLYGON, watchedUserIds: [] },
};

export const ROUTES = [
  ...Object.entries(PLACE_INPUTS).flatMap(([collection, input]) => {
    async function createParams({ manager }) {
      const { id } = await manager.put(`/${collection}/${randomUUID()}`, { ...input, name: 'Spare' });
      return { id };
    }
    return [
      {
        route: `PUT /${collection}/{id}`,
        allowed: EDITORS,
        build: async (fixture) => ({ params: await createParams(fixture), body: input }),
      },
      {
        route: `PATCH /${collection}/{id}`,
        allowed: EDITORS,
        build: async (fixture) => ({ params: await createParams(fixture), body: { name: 'Renamed' } }),
      },
      {
        route: `DELETE /${collection}/{id}`,
        allowed: EDITORS,
        build: async (fixture) => ({ params: await createParams(fixture) }),
      },
    ];
  }),
  {
    route: 'PUT /geofences/{id}',
    variant: 'watching a worker',
    allowed: ['manager'],
    build: ({ worker }) => ({
      params: { id: randomUUID() },
      body: { ...PLACE_INPUTS.geofences, watchedUserIds: [worker.id] },
    }),
  },
  {
    route: 'PUT /geofence-events/{id}',
    allowed: ['worker', 'teammate'],
    acceptsExpiredToken: true,
    build: ({ geofence }) => ({
      params: { id: randomUUID() },
      body: { geofenceId: geofence.id, kind: 'enter', ignoreIfUnwatched: false },
    }),
  },
  { route: 'GET /presence', allowed: MEMBERS },
  { route: 'POST /locality', allowed: MEMBERS, build: () => ({ body: POINT }) },
  {
    route: 'PUT /me/location',
    allowed: MEMBERS,
    acceptsExpiredToken: true,
    build: () => ({ body: { ...POINT, accuracyM: 10, fixAgeMs: 0, batteryLevel: 0.5 } }),
  },
  {
    route: 'PUT /me/device-status',
    allowed: MEMBERS,
    acceptsExpiredToken: true,
    build: () => ({ body: { batteryLevel: 0.5, hasBackgroundLocation: true, hasNotifications: true } }),
  },
];
