import { randomUUID } from 'node:crypto';
import { MEMBERS, RESPONDERS } from '../callers';

export const ROUTES = [
  {
    route: 'GET /texts',
    allowed: MEMBERS,
    build: () => ({ query: { until: '2031-01-01T00:00:00Z', limit: 10 } }),
  },
  {
    route: 'PUT /texts/{id}',
    allowed: RESPONDERS,
    acceptsExpiredToken: true,
    async build({ admin, receiver, openEmergency }) {
      await admin.put('/channels/sms', { method: 'GET', url: `${receiver.url}/send?to={to}&text={text}` });
      return { params: { id: randomUUID() }, body: { emergencyId: openEmergency.id, text: 'Stay there' } };
    },
  },
  {
    route: 'PATCH /text-threads/{id}',
    allowed: [...RESPONDERS, 'admin'],
    acceptsExpiredToken: true,
    build: ({ strangerThread }) => ({ params: strangerThread, body: { action: 'read', textCount: 1 } }),
  },
  {
    route: 'GET /sms/reports/{id}',
    allowed: 'public',
    build: () => ({ params: { id: randomUUID() }, query: { status: 1 } }),
  },
  {
    route: 'POST /sms/reports/{id}',
    allowed: 'public',
    build: () => ({ params: { id: randomUUID() }, body: { MessageStatus: 'failed', ErrorCode: 30003 } }),
  },
];
