import { IMPORT_LIMITS, MEGABYTE } from '@safety/core/imports/limits';
import { MAX_RUNNING_IMPORTS, RunningImports } from '@safety/server/imports/running-imports';
import { range } from 'es-toolkit';
import { once } from 'node:events';
import { request } from 'node:http';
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

/** The offset of the uncompressed size in a ZIP file's central directory header. */
const DECLARED_SIZE_OFFSET = 24;

function createKmzDeclaringSize(declaredBytes) {
  const archive = createZip({ 'doc.kml': createKml(' '.repeat(MEGABYTE)) });
  archive.writeUInt32LE(declaredBytes, archive.lastIndexOf('PK\x01\x02') + DECLARED_SIZE_OFFSET);
  return archive;
}

test('a file beyond a limit is refused with that limit', async () => {
  const { admin } = await startImportScenario();
  const manyPoints = range(IMPORT_LIMITS.places + 1).map(() => [30, 1]);
  const cases = [
    ['incidents', range(501).join(','), 'more than 500 columns'],
    ['incidents', ','.repeat(2 * MEGABYTE), 'A row is larger than 1 MB'],
    [
      'incidents',
      `Date,Lat,Lon\n"${'text\n'.repeat(MEGABYTE / 4)}`,
      'unclosed quotation mark, or is larger than 1 MB',
    ],
    ['incidents', '['.repeat(1000), 'nested more than 64 levels'],
    ['places', '<a>'.repeat(1000), 'nested more than 64 levels'],
    ['places', createGeoJson(createFeature('MultiPoint', manyPoints)), 'more than 10,000 places'],
    ['places', createKmzDeclaringSize(2000 * MEGABYTE), 'expands to more than 64 MB'],
    ['places', createKmzDeclaringSize(100), 'damaged or incomplete archive'],
  ];
  for (const [kind, content, message] of cases)
    await expect(importFile(admin, kind, content)).rejects.toThrow(message);
});

test('a small file of very many tags or values is refused', async () => {
  const { admin } = await startImportScenario();
  const emptyTags = '<a/>'.repeat(200_000);
  const attributes = range(20_000).map((index) => `a${index}=""`);
  const createWorkbookWith = (parts) => createZip({ ...createWorkbookParts({ Log: [['Date']] }), ...parts });
  const cases = [
    ['places', createZip({ 'doc.kml': createKml('<a/>'.repeat(300_000)) }), '300 times its size'],
    ['places', createKml(emptyTags), '10,000 XML tags'],
    ['places', createKml('<a/><when/>'.repeat(20_000)), '10,000 XML tags'],
    ['places', `<gpx ${attributes.join(' ')}/>`, '10,000 XML tags and attributes'],
    ['places', createGeoJson(createFeature('Polygon', Array(300_000).fill([]))), '500,000 values'],
    [
      'people',
      createWorkbookWith({ 'xl/worksheets/sheet0.xml': `<row>${emptyTags}</row>` }),
      '100,000 XML tags',
    ],
    [
      'people',
      createWorkbookWith({ 'xl/workbook.xml': `<sheets>${emptyTags}</sheets>` }),
      '100,000 XML tags',
    ],
    ['hazards', `{"features":${'['.repeat(500_000)}`, 'more than 300000 values'],
  ];
  for (const [kind, content, message] of cases)
    await expect(importFile(admin, kind, content), message).rejects.toThrow(message);
});

test('an option that does not apply is refused', async () => {
  const { admin } = await startImportScenario();
  const well = createGeoJson(createFeature('Point', [30, 1], { name: 'Well' }));
  const ucdpHeader = 'type_of_violence,side_a,side_b,date_start,latitude,longitude';
  const cases = [
    [
      'people',
      'Email\nzoe@example.org',
      { timeZone: 'UTC' },
      '"time zone" does not apply to an import of people',
    ],
    ['hazards', '<alert/>', { columns: { title: 'event' } }, '"columns" does not apply'],
    ['places', well, { worksheet: 'Sites' }, '"worksheet" does not apply to GeoJSON'],
    ['places', well, { columns: { name: 'WARD' } }, 'There is no column "WARD"'],
    ['incidents', ucdpHeader, { sourceName: 'Desk' }, '"source name" does not apply to UCDP events'],
  ];
  for (const [kind, content, options, message] of cases)
    await expect(importFile(admin, kind, content, options)).rejects.toThrow(message);
});

test('an XML entity is never expanded', async () => {
  const { admin } = await startImportScenario();
  const gpx =
    '<!DOCTYPE gpx [<!ENTITY name "Office">]><gpx><wpt lat="1" lon="30"><name>&name;</name></wpt></gpx>';
  await expect(importFile(admin, 'places', gpx)).rejects.toThrow('undefined entity');
});

test('an oversized upload is refused before its body is sent', async () => {
  const { scenario, admin } = await startImportScenario();
  const headers = { authorization: `Bearer ${admin.token}`, 'content-length': IMPORT_LIMITS.fileBytes + 1 };
  const upload = request(scenario.url + formatImportPath('incidents'), { method: 'POST', headers });
  upload.flushHeaders();
  const [response] = await once(upload, 'response');
  upload.destroy();
  expect(response.statusCode).toBe(413);
});

test('an organization runs only a few imports at once', async () => {
  const runningImports = new RunningImports();
  const startImport = () => runningImports.runImport('org', ({ signal }) => once(signal, 'abort'));
  range(MAX_RUNNING_IMPORTS.perOrg).forEach(startImport);
  await expect(startImport()).rejects.toThrow('Too many imports are running');
  await runningImports.abortAll();
});
