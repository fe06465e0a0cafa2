import { severityNames } from '@safety/core/incidents/messages';
import { createColumns } from '@safety/server/formats/sheets/columns';
import { FieldMapping } from '@safety/server/formats/sheets/field-mapping';
import { parseSeverity } from '@safety/server/imports/incidents/classification';
import { anySheetFormat } from '@safety/server/imports/incidents/formats/any-sheet';
import { getFields } from '@safety/server/imports/incidents/incident-format';
import { KeyIndex } from '@safety/server/imports/key-index';
import { PLACE_FIELDS } from '@safety/server/imports/places/fields';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

function mapRow(row, { fields = getFields(anySheetFormat), chosenHeaders = {} } = {}) {
  const table = {
    columns: createColumns(Object.keys(row)),
    sampleRows: [Object.values(row)],
    worksheets: [],
  };
  return new FieldMapping(table, fields, chosenHeaders);
}

test.each([
  ['date', 'incident_start_date', { year: '2024', incident_start_date: '2024-06-02' }],
  ['date', 'Began', { Date: '2024', Began: '2 June 2024' }],
  ['date', 'Reported on', { 'Reported on': 'June 02, 2024' }],
  ['date', 'When did it happen?', { Timestamp: '2024-06-09 10:00', 'When did it happen?': '2024-06-02' }],
  ['date', 'Day', { Day: '2024-06-02' }],
  ['date', 'Date', { Date: 'early June', Year: '2024' }],
  ['date', undefined, { Year: '2024', 'Last modified': '2025-01-09' }],
  ['date', undefined, { Year: '2024', Month: '6', Day: '2', Released: '2024-08-01' }],
  ['date', undefined, { Postcode: '45123' }],
  ['title', 'IncidentTitle', { Event: '77', IncidentTitle: 'Fall from a ladder' }],
  ['title', 'Case title', { Incident: 'INC-2024-17', 'Case title': 'Fall from a ladder' }],
  ['title', undefined, { 'Victim name': 'Zoë Okoth' }],
  ['notes', 'Comments', { _notes: '[]', Comments: 'Fence cut' }],
  ['notes', 'Full Narrative', { 'Full Narrative': 'The fence was cut.' }],
  ['notes', undefined, { 'Medical notes': 'Asthma' }],
  ['deaths', 'Total dead', { 'Total dead': '2' }],
  ['position', 'pin', { pin: '-1.29,36.82' }],
  ['position', undefined, { Cost: '3,5', Shift: '10.30 / 11.45' }],
  ['position', undefined, { lon_lat: '36.82,-1.29' }],
  ['position', undefined, { Lat: '1.5', Lon: '30', Office: '-1.29,36.82' }],
  ['lat', '_Site_latitude', { _Site_latitude: '-1.29' }],
  ['lat', undefined, { Y: '9857000', X: '257000', pin: '-1.29,36.82' }],
])('%s is read from %s in %j', (field, expectedHeader, row) => {
  expect(mapRow(row).getColumn(field)?.header).toBe(expectedHeader);
});

test('two columns that fit equally well are a question', () => {
  const mapping = mapRow({ Origin: '-1.29,36.82', Destination: '0.31,32.58' });
  expect(() => mapping.assertUnambiguous()).toThrow(
    'More than one column could hold the coordinates: "Origin", "Destination"',
  );
});

test('a chosen column answers the question', () => {
  const row = { Origin: '-1.29,36.82', Destination: '0.31,32.58' };
  expect(() => mapRow(row, { chosenHeaders: { position: 'Origin' } }).assertUnambiguous()).not.toThrow();
});

test('two columns with the same values are no question', () => {
  expect(mapRow({ Seen: '2024-06-02', Logged: '2024-06-02' }).getColumn('date').header).toBe('Seen');
});

test("a place's name is its only column of words", () => {
  const row = { CODE: 'KE-047', WARD: 'Hillside', Lat: '1.5 S', Lon: '30.5 E' };
  expect(mapRow(row, { fields: PLACE_FIELDS }).getColumn('name').header).toBe('WARD');
});

test.each(
  Object.entries(severityNames).flatMap(([severity, names]) =>
    Object.values(names).map((name) => [name, Number(severity)]),
  ),
)('our severity name %s is %i', (name, severity) => {
  expect(parseSeverity(name)).toBe(severity);
});

test.each([
  ['MINEURE', 1],
  ['modérée', 2],
  ['Sérieuse', 3],
  ['crítica', 5],
  ['Low', 2],
  ['High', 4],
])('the severity %s is %i', (name, severity) => {
  expect(parseSeverity(name)).toBe(severity);
});

test('the key index keeps every row as it grows', () => {
  const index = new KeyIndex();
  const rows = range(1, 5000);
  for (const row of rows) index.addKey(`key ${row}`, row);
  expect(rows.map((row) => index.addKey(`key ${row}`, 1))).toEqual(rows);
});
