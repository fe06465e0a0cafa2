import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  createFeature,
  createGeoJson,
  createWorkbook,
  importFile,
  listIncidents,
  listNoteTexts,
  startImportScenario,
} from './support';

const HEADER = ['Date', 'Title', 'Latitude', 'Longitude'];
const CLEAN_CSV = 'Date,Title,Latitude,Longitude\n2025-03-25,Café robbed,-1.6792,29.2228\n';
const createDatedCsv = (...dates) => ['Date,Lat,Lon', ...dates.map((date) => `${date},1.5,30`)].join('\n');

const EQUIVALENT_FILES = {
  'semicolons and decimal commas': 'DATE;TITLE;LAT;LONG\r\n25/03/2025;Café robbed;-1,6792;29,2228\r\n;;;\r\n',
  'tabs below a title':
    '\uFEFFSecurity log, 2025\n\nEvent_Date\tHeadline\tY\tX\n\n25 Mar 2025\t Cafe\u0301 robbed \t-1.6792\t29.2228',
  'a space after each comma':
    'sep=,\nDate, Title, Coordinates\n2025-03-25, "Café robbed", "-1.6792, 29.2228"',
  'HXL tags': 'Jour J,Quoi,A,B\n#date,#event+name,#geo +lat,#geo+lon\n2025-03-25,Café robbed,-1.6792,29.2228',
  'a date in three columns': 'Year,Month,Day,Title,Lat,Lng\n2025,March,25,Café robbed,-1.6792,29.2228',
  xlsx: createWorkbook({
    Cover: [['Security log']],
    Log: [HEADER, [{ serial: 45741 }, 'Café robbed', -1.6792, 29.2228]],
  }),
  'xlsx in the 1904 system': createWorkbook(
    { Log: [HEADER, [{ serial: 44279 }, 'Café robbed', -1.6792, 29.2228]] },
    { date1904: true },
  ),
  GeoJSON: createGeoJson(
    createFeature('Point', [29.2228, -1.6792], { date: '2025-03-25', title: 'Café robbed' }),
  ),
};

test('a sheet gives the same incident however it was saved', async () => {
  const { admin } = await startImportScenario();
  await importFile(admin, 'incidents', CLEAN_CSV);
  for (const [name, content] of Object.entries(EQUIVALENT_FILES))
    expect(await importFile(admin, 'incidents', content), name).toMatchObject({
      created: 0,
      unchanged: 1,
      rejected: [],
    });
});

test('good rows are kept, and bad rows are rejected with their row number', async () => {
  const { admin } = await startImportScenario();
  const report = await importFile(
    admin,
    'incidents',
    `${CLEAN_CSV}\nsoon,Bad date,1,30\n2025-03-26,Null Island,0,0\n2025-03-27,Unquoted,1,5,30,5`,
  );
  expect(report).toMatchObject({
    created: 1,
    rejected: [
      { row: 4, reason: expect.stringContaining('"soon" cannot be read') },
      { row: 5, reason: expect.stringContaining('0, 0') },
      { row: 6, reason: expect.stringContaining('6 cells, but the header has 4') },
    ],
  });
});

test('an ambiguous date order refuses the file', async () => {
  const { admin } = await startImportScenario();
  await expect(importFile(admin, 'incidents', createDatedCsv('03/04/2025'))).rejects.toThrow(
    'ambiguous: "03/04/2025" in row 2',
  );
});

test('a mixed date order refuses the file', async () => {
  const { admin } = await startImportScenario();
  await expect(importFile(admin, 'incidents', createDatedCsv('13/04/2025', '04/14/2025'))).rejects.toThrow(
    'date order is mixed',
  );
});

test('a later row settles the date order of the rows before it', async () => {
  const { admin } = await startImportScenario();
  await importFile(admin, 'incidents', createDatedCsv('03/04/2025', '03/25/2025'));
  expect((await listIncidents(admin))[0].occurredAt).toBe('2025-03-04T00:00:00.000Z');
});

test('the chosen date order and time zone apply', async () => {
  const { admin } = await startImportScenario();
  await importFile(admin, 'incidents', createDatedCsv('03/04/2025 10:00'), {
    dateOrder: 'day-first',
    timeZone: 'Africa/Nairobi',
  });
  expect(await listIncidents(admin)).toMatchObject([{ occurredAt: '2025-04-03T07:00:00.000Z' }]);
});

test('unknown column names are listed in the refusal', async () => {
  const { admin } = await startImportScenario();
  await expect(importFile(admin, 'incidents', 'Wann;Nord;Ost\n2025-03-25;1.5;30')).rejects.toThrow(
    'No column holds the latitude. The columns are "Wann", "Nord", "Ost"',
  );
});

test('a chosen mapping reads unknown columns', async () => {
  const { admin } = await startImportScenario();
  await importFile(admin, 'incidents', 'Wann;Nord;Ost\n2025-03-25;1.5;30', {
    columns: { date: 'Wann', lat: 'Nord', lng: 'Ost' },
  });
  expect(await listIncidents(admin)).toMatchObject([{ lat: 1.5, lng: 30 }]);
});

test('text that is not UTF-8 is refused before any row is saved', async () => {
  const { admin } = await startImportScenario();
  const rows = range(2000).map((index) => `2025-03-25,Incident ${index},1.5,30`);
  const content = Buffer.from([HEADER, ...rows, '2025-03-25,Café,1.5,30'].join('\n'), 'latin1');
  await expect(importFile(admin, 'incidents', content)).rejects.toThrow('not UTF-8');
  expect(await listIncidents(admin)).toEqual([]);
});

test('a row whose unclosed quotation mark takes in later rows is rejected, with their count', async () => {
  const { admin } = await startImportScenario();
  const rows = ['2025-03-26,"Gate forced,1,30', '2025-03-27,Flood,2,30', '2025-03-28,"Fire",3,30'];
  expect(await importFile(admin, 'incidents', CLEAN_CSV + rows.join('\n'))).toMatchObject({
    created: 1,
    rejected: [{ row: 3, reason: expect.stringMatching(/quotation mark.*3 lines/) }],
  });
});

test('a cell may hold a quotation of several lines', async () => {
  const { admin } = await startImportScenario();
  const content = 'Date,Lat,Lon,Notes\n2025-03-26,1,30,"""They came at night,\nand left at dawn"", she said"';
  expect(await importFile(admin, 'incidents', content)).toMatchObject({ created: 1, rejected: [] });
});

test('an unclosed quotation mark is named with its row', async () => {
  const { admin } = await startImportScenario();
  await expect(importFile(admin, 'incidents', `${CLEAN_CSV}2025-03-26,"Cut off`)).rejects.toThrow(
    'Row 3 has a quotation mark that is never closed',
  );
});

test('the chosen worksheet is read, and the others are named', async () => {
  const { admin } = await startImportScenario();
  const workbook = createWorkbook({
    North: [HEADER, ['2025-03-25', 'In the north', 1, 30]],
    South: [HEADER, ['2025-03-25', 'In the south', -1, 30]],
  });
  const report = await importFile(admin, 'incidents', workbook, { worksheet: 'South' });
  expect(await listIncidents(admin)).toMatchObject([{ title: 'In the south' }]);
  expect(listNoteTexts(report)).toContain(
    'Only the worksheet "South" is read. Import the others one at a time: "North".',
  );
});

test("a position that contradicts the row's country code names the likely cause", async () => {
  const { admin } = await startImportScenario();
  const { rejected } = await importFile(
    admin,
    'incidents',
    'Date,Country code,Lat,Lon\n2025-03-25,KE,36.8172,-1.2864\n2025-03-25,KE,-12.864,36.8172',
  );
  expect(rejected).toMatchObject([
    { reason: expect.stringContaining('swapped') },
    { reason: expect.stringContaining('moved a decimal point') },
  ]);
});

test('two worksheets that both start at id 1 do not overwrite each other', async () => {
  const { admin } = await startImportScenario();
  const createRows = (lat) => [
    ['ID', ...HEADER],
    [1, '2025-03-25', 'Robbery', lat, 30],
  ];
  const workbook = createWorkbook({ North: createRows(1), South: createRows(-1) });
  for (const worksheet of ['North', 'South']) await importFile(admin, 'incidents', workbook, { worksheet });
  expect(await listIncidents(admin)).toHaveLength(2);
});
