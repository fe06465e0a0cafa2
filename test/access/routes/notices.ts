import { randomUUID } from 'node:crypto';
import { POINT } from '../fixture';

const WORDS = { kind: 'notice', message: 'Curfew', translations: { fr: 'Couvre-feu' }, urgent: true };

export const ROUTES = [
  {
    route: 'POST /request-previews',
    allowed: ['manager', 'otherManager'],
    build: () => ({
      body: { kind: 'notice', urgent: true, area: { ...POINT, radiusKm: 25 }, includeUnknown: true },
    }),
  },
  {
    route: 'PUT /request-templates/{id}',
    allowed: ['manager', 'admin'],
    build: ({ requestTemplate }) => ({ params: { id: requestTemplate.id }, body: WORDS }),
  },
  {
    route: 'DELETE /request-templates/{id}',
    allowed: ['manager', 'admin'],
    build: async ({ manager }) => ({
      params: { id: (await manager.put(`/request-templates/${randomUUID()}`, WORDS)).id },
    }),
  },
];
