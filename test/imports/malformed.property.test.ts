import { IMPORT_KINDS } from '@safety/core/imports/report';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createFeature,
  createGeoJson,
  createKml,
  createWorkbookParts,
  createZip,
  formatImportPath,
  importFile,
  startImportScenario,
} from './support';

const RUNS_PER_SEED_FILE = 12;
const ID = '0b9f6c1e-3a52-4c7d-8e41-5d2f7a9b6c30';
const KML = createKml(
  '<name>Office</name><description>&lt;p&gt;Gate&lt;/p&gt;</description><Point><coordinates>29.2,-1.6</coordinates></Point>',
  '<name>Camp</name><Polygon><outerBoundaryIs><LinearRing><coordinates>30,0 31,0 30,1 30,0</coordinates></LinearRing></outerBoundaryIs></Polygon>',
);
const EXPORTED_PROPERTIES = {
  id: ID,
  occurredAt: '2025-03-25T10:00:00Z',
  reportedAt: '2025-03-25T11:00:00Z',
  title: 'Flood',
  category: 'Water',
  severity: 2,
  status: 'verified',
  sourceId: 'A',
  sourceUrl: 'https://example.org/a',
  updates: JSON.stringify([{ id: ID, text: 'Rising', at: '2025-03-25T12:00:00Z' }]),
  area: '[[[0,30],[0,31],[1,30]]]',
};

/** Valid files. An object holds the parts of an archive. */
const SEED_FILES = {
  incidents: [
    'id,date,time,title,category,severity,lat,lng,deaths,url,country\n1,25/03/2025,10:30,"Robbery, armed",Theft,3,-1.6,29.2,0,https://example.org/a,CD\n',
    'id,type_of_violence,side_a,side_b,date_start,latitude,longitude,best\n1,3,Front,Civilians,2025-01-07,14.5,-4.2,3\n',
    'Year,Month,Day,Means of attack,Total killed,Total kidnapped,Latitude,Longitude\n2019,5,1,Shooting,1,0,14.5,-4.2\n',
    createGeoJson(
      createFeature('Point', [29.2, -1.6], { id: 'A', date: '2025-03-25', title: 'Robbery', notes: 'Text' }),
    ),
    createGeoJson(createFeature('Point', [29.2, -1.6], EXPORTED_PROPERTIES)),
    createWorkbookParts({
      Log: [
        ['Date', 'Title', 'Lat', 'Lon'],
        [{ serial: 45741 }, 'Robbery', -1.6, 29.2],
      ],
    }),
  ],
  people: [
    'email,name,department,phone,role\nzoe@example.org,Zoe Okoth,Logistics,+254 700 000002,manager\n',
    createWorkbookParts({
      Staff: [
        ['Email', 'Name', 'Team'],
        ['ali@example.org', 'Ali', 'Health'],
      ],
    }),
  ],
  places: [
    KML,
    { 'doc.kml': KML },
    '<gpx><wpt lat="-1.6" lon="29.2"><name>Well</name></wpt><trk><trkseg><trkpt lat="1" lon="2"/></trkseg></trk></gpx>',
    createGeoJson(
      createFeature(
        'MultiPolygon',
        [
          [
            [
              [30, 0],
              [31, 0],
              [30, 1],
              [30, 0],
            ],
          ],
        ],
        { name: 'Zone' },
      ),
    ),
  ],
  hazards: [
    createGeoJson({
      ...createFeature('Point', [29.2, -1.6, 10], {
        mag: 6.1,
        place: 'Lake',
        time: 1741046400000,
        updated: 1741046400000,
        type: 'earthquake',
        title: 'M 6.1 - Lake',
        url: 'https://example.org/a',
        status: 'reviewed',
        ids: ',us1,',
      }),
      id: 'us1',
    }),
    '<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2"><identifier>A</identifier><sender>office@example.org</sender><sent>2025-03-25T10:00:00+00:00</sent><status>Actual</status><msgType>Alert</msgType><scope>Public</scope><info><category>Met</category><event>Flood</event><urgency>Immediate</urgency><severity>Severe</severity><certainty>Observed</certainty><area><areaDesc>Valley</areaDesc><polygon>0,30 0,31 1,30 0,30</polygon></area></info></alert>',
  ],
};

const HOSTILE_TEXTS = [
  '',
  '\0',
  '\\u0000',
  '&#0;',
  '_x0000_',
  '\\ud800',
  '\\\\ud800',
  '&#xD800;',
  '_xD800_',
  '\u{1F600}'.repeat(70),
  'x'.repeat(5000),
  '1e999',
  '-0',
  '1e-320',
  '9'.repeat(30),
  'NaN',
  '-1',
  '0000',
  '0000-00-00',
  '9999-12-31',
  '275760-09-14',
  '"',
  ',',
  '\n',
  '<',
  '[]',
  '{}',
  'null',
  '__proto__',
  'constructor',
];

/** Replaces words and numbers, which mostly keeps the file's syntax intact and so reaches the database. */
function replaceTokens(text, replacements) {
  const parts = text.split(/([\w.]+)/);
  for (const [index, replacement] of replacements)
    parts[2 * (index % Math.floor(parts.length / 2)) + 1] = replacement;
  return parts.join('');
}

function encodeFile(seedFile, replacements = [], partIndex = 0) {
  if (typeof seedFile === 'string') return Buffer.from(replaceTokens(seedFile, replacements));
  const paths = Object.keys(seedFile);
  return createZip(
    mapValues(seedFile, (text, path) =>
      path === paths[partIndex % paths.length] ? replaceTokens(text, replacements) : text,
    ),
  );
}

function createMalformedFileArbitrary(kind) {
  const seedFile = fc.constantFrom(...SEED_FILES[kind]);
  const index = fc.noBias(fc.nat(100_000));
  const replacements = fc.array(fc.tuple(index, fc.constantFrom(...HOSTILE_TEXTS)), {
    minLength: 1,
    maxLength: 2,
  });
  const bytes = seedFile.map((file) => encodeFile(file));
  return fc.oneof(
    { weight: 6, arbitrary: fc.tuple(seedFile, replacements, index).map((values) => encodeFile(...values)) },
    fc.tuple(bytes, index).map(([content, length]) => content.subarray(0, length % content.length)),
    fc
      .tuple(bytes, index, fc.nat(255))
      .map(([content, offset, byte]) => content.with(offset % content.length, byte)),
  );
}

test.each(IMPORT_KINDS)(
  'a malformed file of %s is imported or refused, and never fails the server',
  async (kind) => {
    const { admin } = await startImportScenario();
    for (const seedFile of SEED_FILES[kind])
      expect((await importFile(admin, kind, encodeFile(seedFile))).rejected).toEqual([]);

    const property = fc.asyncProperty(createMalformedFileArbitrary(kind), async (content) => {
      const { status } = await admin.request('POST', formatImportPath(kind), content);
      expect([200, 400, 413, 415], Buffer.from(content).toString()).toContain(status);
    });
    await fc.assert(property, { seed: 20300304, numRuns: RUNS_PER_SEED_FILE * SEED_FILES[kind].length });
  },
);
