import { randomUUID } from 'node:crypto';

const buildTracker = ({ worker }) => ({ name: 'Spare', identifier: randomUUID(), userId: worker.id });

async function createParams(fixture) {
  const { id } = await fixture.admin.put(`/trackers/${randomUUID()}`, buildTracker(fixture));
  return { id };
}

const ADMIN_ROUTES = [
  ...['GET', 'POST', 'DELETE'].map((method) => ({ route: `${method} /channels/inbound-trackers` })),
  {
    route: 'PUT /trackers/{id}',
    build: (fixture) => ({ params: { id: randomUUID() }, body: buildTracker(fixture) }),
  },
  {
    route: 'PATCH /trackers/{id}',
    build: async (fixture) => ({ params: await createParams(fixture), body: buildTracker(fixture) }),
  },
  { route: 'DELETE /trackers/{id}', build: async (fixture) => ({ params: await createParams(fixture) }) },
];

async function createSecret({ admin }) {
  const { path } = await admin.post('/channels/inbound-trackers');
  return { secret: path.split('/').at(-1) };
}

const OSMAND_FIELDS = { id: 'shared', lat: -1.2864, lon: 36.8172, timestamp: 1_898_841_600, batt: 80 };

const DEVICE_REQUESTS = {
  'GET /trackers/inbound/{secret}/osmand': { query: OSMAND_FIELDS },
  'POST /trackers/inbound/{secret}/osmand': { body: OSMAND_FIELDS },
  'POST /trackers/inbound/{secret}/traccar': {
    body: {
      device: { uniqueId: 'personal' },
      position: {
        latitude: -1.2864,
        longitude: 36.8172,
        fixTime: '2030-03-04T08:00:00Z',
        attributes: { alarm: 'sos' },
      },
    },
  },
  'POST /trackers/inbound/{secret}/inreach': {
    body: {
      Events: [
        {
          imei: 'shared',
          messageCode: 3,
          freeText: 'Puncture',
          timeStamp: 1,
          point: { latitude: 1, longitude: 2 },
        },
      ],
    },
  },
};

export const ROUTES = [
  ...ADMIN_ROUTES.map((row) => ({ ...row, allowed: ['admin'] })),
  ...Object.entries(DEVICE_REQUESTS).map(([route, request]) => ({
    route,
    allowed: 'public',
    build: async (fixture) => ({ params: await createSecret(fixture), ...request }),
  })),
];
