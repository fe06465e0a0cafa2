import { randomUUID } from 'node:crypto';

export const ROUTES = [
  { route: 'GET /exports/people.csv', allowed: ['admin'] },
  {
    route: 'PATCH /teams/{id}',
    allowed: ['admin'],
    async build({ admin, responder }) {
      const { id } = await admin.put(`/teams/${randomUUID()}`, {
        name: 'Spare',
        managerIds: [],
        responderIds: [],
      });
      return {
        params: { id },
        body: { name: 'Renamed', responderIds: { added: [responder.id], removed: [] } },
      };
    },
  },
];
