import { randomUUID } from 'node:crypto';
import { MEMBERS } from '../callers';

async function buildMark({ org, team }) {
  const { id } = await org.addUser(`Lou ${randomUUID()}`, 'worker', { teamIds: [team.id] });
  return { params: { id } };
}

export const ROUTES = [
  {
    route: 'POST /users/{id}/lost-phone',
    allowed: ['manager', 'admin'],
    acceptsExpiredToken: true,
    build: buildMark,
  },
  { route: 'DELETE /users/{id}/lost-phone', allowed: ['manager', 'admin'], build: buildMark },
  { route: 'GET /me/position-readers', allowed: MEMBERS },
];
