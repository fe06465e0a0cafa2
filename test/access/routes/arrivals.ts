import { MEMBERS } from '../callers';

export const ROUTES = [
  {
    route: 'POST /me/arrivals',
    allowed: MEMBERS,
    build: ({ openEmergency }) => ({ body: { emergencyIds: [openEmergency.id] } }),
  },
];
