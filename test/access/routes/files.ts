import { MANAGERS, MEMBERS, RESPONDERS } from '../callers';
import { TIME_SPAN } from './history';

const IMPORT_OPTIONS = JSON.stringify({
  dateOrder: 'day-first',
  timeZone: 'Africa/Nairobi',
  sourceName: 'Desk',
});

function formatGeoJsonPoint(properties) {
  const geometry = { type: 'Point', coordinates: [36.8, -1.3, 10] };
  const features = [{ type: 'Feature', id: 'us1', geometry, properties }];
  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** A kind of import, who may run it, and a file of that kind. */
const IMPORTS = [
  [
    'incidents',
    [...MANAGERS, 'admin'],
    'date,title,latitude,longitude,severity\n2029-03-04,Flood,-1.3,36.8,3\n',
  ],
  ['places', [...MANAGERS, 'admin'], formatGeoJsonPoint({ name: 'Well', description: 'Dry in March' })],
  ['people', ['admin'], 'email,name,phone,role,team\nivo@example.org,Ivo,+254700000003,worker,Drivers\n'],
  [
    'hazards',
    ['admin'],
    formatGeoJsonPoint({ type: 'earthquake', title: 'M 6.1', mag: 6.1, time: 1_860_000_000_000 }),
  ],
];

const CSV_QUERY = { ...TIME_SPAN, timeZone: 'Africa/Nairobi' };

/** An export's file name, who may read it, and its query. */
const EXPORTS = [
  ['incidents.csv', MEMBERS, { ...TIME_SPAN, text: '' }],
  ['incidents.geojson', MEMBERS, { ...TIME_SPAN, status: 'submitted,rejected,verified' }],
  ['check-ins.csv', MEMBERS, CSV_QUERY],
  ['musters.csv', [...MANAGERS, 'admin'], CSV_QUERY],
  ['emergencies.csv', [...MANAGERS, ...RESPONDERS, 'admin'], CSV_QUERY],
  ['audit-log.csv', ['admin'], CSV_QUERY],
];

export const ROUTES = [
  ...IMPORTS.map(([kind, allowed, text]) => ({
    route: 'POST /imports/{kind}',
    variant: kind,
    allowed,
    build: () => ({
      params: { kind },
      query: { fileName: kind, dryRun: 'false', options: kind === 'incidents' ? IMPORT_OPTIONS : '{}' },
      body: Buffer.from(text),
    }),
  })),
  ...EXPORTS.map(([name, allowed, query]) => ({
    route: `GET /exports/${name}`,
    allowed,
    build: () => ({ query }),
  })),
  {
    route: 'GET /exports/check-ins.csv',
    variant: 'one person',
    allowed: MEMBERS,
    build: ({ worker, team }) => ({ query: { userId: worker.id, teamId: team.id } }),
  },
  {
    route: 'GET /exports/musters.csv',
    variant: 'one muster',
    allowed: ['manager'],
    build: ({ muster }) => ({ query: { requestId: muster.id } }),
  },
];
