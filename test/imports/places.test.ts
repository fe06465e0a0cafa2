import { getSignedDistanceToRingM, toPoint } from '@safety/core/geography/geometry';
import { simplifyRing } from '@safety/server/imports/places/simplify-ring';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { startStandardScenario } from '../support/scenario';
import {
  createFeature,
  createGeoJson,
  createKml,
  createWorkbook,
  createZip,
  importFile,
  listNoteTexts,
  startImportScenario,
} from './support';

const formatRing = (coordinates) => `<LinearRing><coordinates>${coordinates}</coordinates></LinearRing>`;
const OFFICE_KML = createKml(
  '<name>Office</name><description><![CDATA[<p>Gate <b>B</b></p>]]></description><Point><coordinates>29.22, -1.67, 0</coordinates></Point>',
);
const OFFICE = createFeature('Point', [29.22, -1.67], { Name: 'Office', description: 'Gate B' });
const createTriangle = (lng) => [
  [
    [lng, 0],
    [lng + 1, 0],
    [lng, 1],
    [lng, 0],
  ],
];

/** `[lat, lng]` vertices, one degree from the center. */
const createCircle = (centerLng, count) =>
  range(count).map((index) => [
    Math.sin((2 * Math.PI * index) / count),
    ((centerLng + Math.cos((2 * Math.PI * index) / count) + 180) % 360) - 180,
  ]);

const listRecords = async (actor, type) => (await actor.sync()).list(type);

test.each([
  ['KML', OFFICE_KML],
  ['KMZ', createZip({ 'doc.kml': OFFICE_KML })],
  ['GeoJSON', createGeoJson(OFFICE)],
  ['GPX', '<gpx><wpt lat="-1.67" lon="29.22"><name>Office</name><desc>Gate B</desc></wpt></gpx>'],
  ['UTF-16 KML', Buffer.from(`\uFEFF${OFFICE_KML}`, 'utf16le')],
  ['CSV', 'Site name;Notes;GPS\nOffice;Gate B;-1.67, 29.22'],
  ['CSV with totals', 'Name,Notes,Lat,Lon\nOffice,Gate B,-1.67,29.22\nTotal,,-1.67,29.22'],
  [
    'xlsx',
    createWorkbook({
      Sites: [
        ['Name', 'Description', 'Lat', 'Lon'],
        ['Office', 'Gate B', -1.67, 29.22],
      ],
    }),
  ],
])('a point in %s becomes a point of interest', async (_format, content) => {
  const { admin } = await startImportScenario();
  await importFile(admin, 'places', content);
  expect(await listRecords(admin, 'poi')).toMatchObject([
    { name: 'Office', note: 'Gate B', type: 'site', lat: -1.67, lng: 29.22 },
  ]);
});

test('holes and lines are left out, with notes', async () => {
  const { admin } = await startImportScenario();
  const kml = createKml(
    `<name>Camp</name><Polygon><innerBoundaryIs>${formatRing('30.1,0.1 30.2,0.1 30.1,0.2 30.1,0.1')}</innerBoundaryIs><outerBoundaryIs>${formatRing('30,0 31,0 30,1 30,0')}</outerBoundaryIs></Polygon>`,
    '<name>Road</name><LineString><coordinates>30,0 31,1</coordinates></LineString>',
  );
  const report = await importFile(admin, 'places', kml);
  expect(await listRecords(admin, 'geofence')).toMatchObject([
    {
      name: 'Camp',
      polygon: [
        [0, 30],
        [0, 31],
        [1, 30],
      ],
    },
  ]);
  expect(listNoteTexts(report).sort()).toEqual([
    expect.stringContaining('Holes are left out'),
    expect.stringContaining('Lines, routes and tracks'),
  ]);
});

test('each part of a multi-polygon becomes a numbered geofence', async () => {
  const { admin } = await startImportScenario();
  await importFile(
    admin,
    'places',
    createGeoJson(
      createFeature('MultiPolygon', [createTriangle(10), createTriangle(20)], { name: 'Islands' }),
    ),
  );
  expect((await listRecords(admin, 'geofence')).map(({ name }) => name).sort()).toEqual([
    'Islands (1)',
    'Islands (2)',
  ]);
});

test('the preview says how far a ring is simplified', async () => {
  const { admin } = await startImportScenario();
  const outline = createCircle(30, 400).map(([lat, lng]) => [lng, lat]);
  const report = await importFile(
    admin,
    'places',
    createGeoJson(createFeature('Polygon', [outline], { name: 'Lake' })),
    { dryRun: true },
  );
  expect(listNoteTexts(report)).toEqual([
    expect.stringMatching(
      /^"Lake" is simplified from 400 to 50 vertices, which moves its outline by up to \d{3}\sm\.$/,
    ),
  ]);
});

test('the reported deviation of a ring across 180° is its true one', () => {
  const original = createCircle(180, 200);
  const { ring, deviationM } = simplifyRing(original, 50);
  const distancesM = original.map((vertex) => Math.abs(getSignedDistanceToRingM(toPoint(vertex), ring)));
  expect(deviationM).toBeCloseTo(Math.max(...distancesM));
  expect(deviationM).toBeLessThan(1000);
});

test('unusable placemarks are rejected with their number', async () => {
  const { admin } = await startImportScenario();
  const kml = createKml(
    `<name>Bow tie</name><Polygon><outerBoundaryIs>${formatRing('30,0 31,1 31,0 30,1 30,0')}</outerBoundaryIs></Polygon>`,
    '<name>Decimal commas</name><Point><coordinates>29,22,-1,67</coordinates></Point>',
    '<name>Only a name</name>',
  );
  expect((await importFile(admin, 'places', kml)).rejected).toEqual([
    { row: 1, reason: expect.stringContaining('crosses or touches itself') },
    { row: 2, reason: expect.stringContaining('"29,22,-1,67" are not a longitude and a latitude') },
    { row: 3, reason: expect.stringContaining('"Only a name" has no position') },
  ]);
});

test('importing namesakes again, in another order, changes nothing', async () => {
  const { admin } = await startImportScenario();
  const wells = [30, 30.001].map((lng) => createFeature('Point', [lng, 1], { name: 'Well' }));
  await importFile(admin, 'places', createGeoJson(...wells));
  expect(await importFile(admin, 'places', createGeoJson(...wells.toReversed()))).toMatchObject({
    created: 0,
    updated: 0,
    unchanged: 2,
  });
});

test('a distant namesake is another place', async () => {
  const { admin } = await startImportScenario();
  await importFile(admin, 'places', createGeoJson(OFFICE));
  await importFile(admin, 'places', createGeoJson(createFeature('Point', [36.8, -1.3], { name: 'Office' })));
  expect(await listRecords(admin, 'poi')).toHaveLength(2);
});

test('a redrawn geofence keeps the people that it watches', async () => {
  const { scenario, manager, worker } = await startStandardScenario();
  const importCamp = (lng) =>
    importFile(
      manager,
      'places',
      createGeoJson(createFeature('Polygon', createTriangle(lng), { name: 'Camp' })),
    );
  await importCamp(30);
  const [geofence] = await listRecords(manager, 'geofence');
  await manager.put(`/geofences/${geofence.id}`, { ...geofence, watchedUserIds: [worker.id] });
  expect(await importCamp(30.1)).toMatchObject({ updated: 1 });
  expect(await listRecords(manager, 'geofence')).toMatchObject([
    { id: geofence.id, watchedUserIds: [worker.id] },
  ]);
  await scenario.expectAlerts([manager, 'geofence_changed']);
});

test('naming areas by another property renames them', async () => {
  const { admin } = await startImportScenario();
  const wards = createGeoJson(
    createFeature('Polygon', createTriangle(30), { WARD: 'Hillside', COUNTY: 'Lakes' }),
  );
  await expect(importFile(admin, 'places', wards)).rejects.toThrow('could hold the name: "WARD", "COUNTY"');
  await importFile(admin, 'places', wards, { columns: { name: null } });
  await importFile(admin, 'places', wards, { columns: { name: 'WARD' } });
  expect(await listRecords(admin, 'geofence')).toMatchObject([{ name: 'Hillside' }]);
});

test('importing again keeps a place as a manager has edited it', async () => {
  const { manager } = await startStandardScenario();
  await importFile(manager, 'places', createGeoJson(OFFICE));
  const [poi] = await listRecords(manager, 'poi');
  await manager.put(`/pois/${poi.id}`, { ...poi, name: 'Head office', lat: -1.7 });
  expect(await importFile(manager, 'places', createGeoJson(OFFICE))).toMatchObject({
    created: 0,
    updated: 0,
  });
});

test('a deleted place comes back only on request', async () => {
  const { manager } = await startStandardScenario();
  await importFile(manager, 'places', createGeoJson(OFFICE));
  await manager.delete(`/pois/${(await listRecords(manager, 'poi'))[0].id}`);
  expect(await importFile(manager, 'places', createGeoJson(OFFICE))).toMatchObject({
    created: 0,
    offers: ['overwrite'],
  });
  expect(await importFile(manager, 'places', createGeoJson(OFFICE), { overwrite: true })).toMatchObject({
    created: 1,
  });
});
