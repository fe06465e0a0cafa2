import { addFormulaGuard, removeFormulaGuard } from '@safety/core/imports/formula-guard';
import { parsePosition } from '@safety/server/formats/values/position';
import { parseTimestamp } from '@safety/server/formats/values/timestamp';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const SETTINGS = { dateOrder: 'day-first', timeZone: 'UTC', now: Date.parse('2030-03-04') };

test.each([
  '2025-03-04',
  '2025/3/4',
  '20250304',
  '04/03/2025',
  '4.3.25',
  '4 Mar 2025',
  '04-MAR-25',
  'March 4th, 2025',
  'Tuesday, 4 March 2025',
  '4 mars 2025',
  '4 de marzo de 2025',
  '٢٠٢٥-٠٣-٠٤',
  '45720',
  '1741046400000',
  '2025-03-04 00:00:00.000',
])('%s is 4 March 2025', (text) => {
  expect(parseTimestamp(text, '', SETTINGS, [])).toBe('2025-03-04T00:00:00.000Z');
});

test.each([
  ['2025-03-04T14:30:00Z', ''],
  ['2025-03-04T17:30+03:00', ''],
  ['2025-03-04 09:30:00-05', ''],
  ['Tue, 04 Mar 2025 15:30:00 +0100', ''],
  ['04/03/2025 2:30 PM', ''],
  ['2025-03-04', '14h30'],
  ['2025-03-04', '1430'],
  ['2025-03-04', '0.604166667'],
])('%s %s is 14:30 UTC', (date, time) => {
  expect(parseTimestamp(date, time, SETTINGS, [])).toBe('2025-03-04T14:30:00.000Z');
});

test.each([
  ['2025-02-30', 'does not exist'],
  ['2025-03-04 25:00', 'does not exist'],
  ['2025-03-04 14:30 EAT', 'cannot be read'],
  ['2025', 'cannot be read'],
  ['4 jui 2025', 'cannot be read'],
  ['1825-03-04', 'before 1900'],
  ['2031-01-01', 'in the future'],
])('the date %s is rejected: %s', (text, reason) => {
  expect(() => parseTimestamp(text, '', SETTINGS, [])).toThrow(reason);
});

test.each([
  { lat: '-1,5', lng: '29,25' },
  { lat: '−1.5', lng: '2.925E1' },
  { lat: '(1.5)', lng: '29.25' },
  { lat: '1.5 S', lng: '29.25 E' },
  { lat: `1°30'00"S`, lng: `29°15'00"E` },
  { position: '-1.5, 29.25' },
  { position: 'POINT (29.25 -1.5)' },
  { position: '-1.5 29.25 1480.0 4.5' },
])('%j is a position', (cells) => {
  expect(parsePosition({ lat: '', lng: '', position: '', ...cells })).toEqual({ lat: -1.5, lng: 29.25 });
});

test.each([
  ['45.537.472', 'thousands separators'],
  ['952.749', 'thousands separators'],
  ['120.5', 'outside -90 to 90'],
  ['1e999', 'outside -90 to 90'],
  ['about 4', 'not a number'],
  ['', 'no latitude'],
])('the latitude "%s" is rejected: %s', (lat, reason) => {
  expect(() => parsePosition({ lat, lng: '29.25', position: '' })).toThrow(reason);
});

test('removing the formula guard restores any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...`'"=+-@;( \t\na`) });
  fc.assert(
    fc.property(textArbitrary, (text) => removeFormulaGuard(addFormulaGuard(text)) === text),
    { seed: 1, numRuns: 1000 },
  );
});

test('a formula after a semicolon is guarded, and a bullet line is not', () => {
  expect(addFormulaGuard('=1;@SUM(A1);-cmd|x\n- bullet')).toBe("'=1;'@SUM(A1);'-cmd|x\n- bullet");
});
