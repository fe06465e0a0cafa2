import { MANAGERS, RESPONDERS } from '../callers';

const STAFF = [...MANAGERS, ...RESPONDERS, 'admin'];
export const TIME_SPAN = { since: '2029-01-15T00:00:00Z', until: '2031-01-15T00:00:00Z' };

const buildQuery = (fields) => () => ({ query: { ...TIME_SPAN, ...fields } });

export const ROUTES = [
  {
    route: 'GET /history/figures/incidents',
    allowed: STAFF,
    build: buildQuery({ country: 'KE', category: '' }),
  },
  { route: 'GET /history/figures/emergencies', allowed: STAFF, build: buildQuery() },
  { route: 'GET /history/figures/musters', allowed: [...MANAGERS, 'admin'], build: buildQuery() },
  {
    route: 'GET /history/emergencies',
    allowed: STAFF,
    build: buildQuery({ text: '', drill: 'false', limit: 200 }),
  },
  ...['openEmergency', 'closedEmergency'].map((variant) => ({
    route: 'GET /history/emergencies/{id}',
    variant,
    allowed: ['manager', ...RESPONDERS],
    build: (fixture) => ({ params: { id: fixture[variant].id } }),
  })),
  {
    route: 'GET /history/musters',
    allowed: [...MANAGERS, 'admin'],
    build: ({ team }) => ({
      query: { ...TIME_SPAN, teamId: team.id, kind: 'muster', text: 'fire', limit: 200 },
    }),
  },
  {
    route: 'GET /history/musters/{id}',
    allowed: ['manager'],
    build: ({ muster }) => ({ params: { id: muster.id } }),
  },
  {
    route: 'GET /history/audit-log',
    variant: 'unfiltered',
    allowed: ['admin'],
    build: buildQuery({ limit: 200 }),
  },
  {
    route: 'GET /history/audit-log',
    variant: 'filtered',
    allowed: ['admin'],
    build: ({ worker, openSos }) => ({
      query: {
        userId: worker.id,
        command: 'sos.raise',
        recordId: openSos.id,
        cursor: `${worker.id}.${worker.id}`,
      },
    }),
  },
];
