import { randomUUID } from 'node:crypto';

export const ROUTES = [
  {
    route: 'POST /auth/unsent-pins',
    allowed: 'public',
    async build({ worker }) {
      const { signOutToken } = await worker.get('/auth/session');
      return {
        body: {
          signOutToken,
          unsentPins: [{ id: randomUUID(), at: '2030-03-04T08:00:00.000Z', sealedPin: '00' }],
        },
      };
    },
  },
];
