import { randomUUID } from 'node:crypto';
import { saveRota } from '../../rotas/support';

const ROTA_READERS = ['responder', 'admin'];
const OVERRIDE_PERIOD = { startsAt: '2031-01-01T00:00:00Z', endsAt: '2031-01-02T00:00:00Z' };

export const ROUTES = [
  {
    route: 'PUT /schedules/{id}',
    allowed: ['admin'],
    build: ({ responder }) => ({
      params: { id: randomUUID() },
      body: {
        name: 'Nights',
        timeZone: 'Africa/Nairobi',
        startsAtLocal: '2031-01-06T08:00',
        shiftLength: 1,
        shiftUnit: 'week',
        userIds: [responder.id],
        hours: [{ days: [1, 2], from: '18:00', to: '08:00' }],
      },
    }),
  },
  {
    route: 'DELETE /schedules/{id}',
    allowed: ['admin'],
    build: async ({ admin }) => ({ params: await saveRota(admin, []) }),
  },
  {
    route: 'GET /schedules/{id}/shifts',
    allowed: ROTA_READERS,
    build: ({ rota }) => ({
      params: rota,
      query: { since: OVERRIDE_PERIOD.startsAt, until: OVERRIDE_PERIOD.endsAt },
    }),
  },
  {
    route: 'PUT /schedules/{id}/overrides/{overrideId}',
    allowed: ROTA_READERS,
    build: ({ rota, responder }) => ({
      params: { id: rota.id, overrideId: randomUUID() },
      body: { userId: responder.id, ...OVERRIDE_PERIOD },
    }),
  },
  {
    route: 'DELETE /schedules/{id}/overrides/{overrideId}',
    allowed: ROTA_READERS,
    async build({ admin, rota, responder }) {
      const overrideId = randomUUID();
      await admin.put(`/schedules/${rota.id}/overrides/${overrideId}`, {
        userId: responder.id,
        ...OVERRIDE_PERIOD,
      });
      return { params: { id: rota.id, overrideId } };
    },
  },
  {
    route: 'PUT /escalation-policies/{id}',
    allowed: ['admin'],
    build: ({ rota, manager }) => ({
      params: { id: randomUUID() },
      body: {
        name: 'Nights',
        steps: [
          { userIds: [manager.id], scheduleIds: [rota.id], groups: ['teamResponders'], timeoutMinutes: 5 },
        ],
      },
    }),
  },
  {
    route: 'DELETE /escalation-policies/{id}',
    allowed: ['admin'],
    async build({ admin }) {
      const body = { name: 'Spare', steps: [{ groups: ['admins'], timeoutMinutes: 1 }] };
      return { params: await admin.put(`/escalation-policies/${randomUUID()}`, body) };
    },
  },
  {
    route: 'GET /users/{id}/removal-warnings',
    allowed: ['admin'],
    build: ({ responder }) => ({ params: { id: responder.id } }),
  },
];
