import { createFormatter, formatCoordinates, formatCountdown } from '@safety/core/formatting';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@safety/core/time';
import { expect, test } from 'vitest';

const NOW = new Date(2030, 2, 4, 14, 5).getTime();
const english = createFormatter('en', 'en-GB');

test.each([
  ['en', -MINUTE_MS, 'just now'],
  ['en', MINUTE_MS - 1, 'just now'],
  ['en', HOUR_MS - 1, '59 min ago'],
  ['en', HOUR_MS, '1 h ago'],
  ['en', DAY_MS, '1 day ago'],
  ['fr', 3 * DAY_MS, 'il y a 3 jours'],
  ['es', 5 * MINUTE_MS, 'hace 5 min'],
  ['ar', 2 * DAY_MS, 'قبل يومين'],
])('in %s an age of %i ms reads "%s"', (language, ageMs, expected) => {
  expect(createFormatter(language).formatAge(NOW - ageMs, NOW)).toBe(expected);
});

test.each([
  [45_000, '45 s'],
  [30 * MINUTE_MS, '30 min'],
  [90 * MINUTE_MS, '1 h 30 min'],
  [8 * HOUR_MS, '8 h'],
])('a duration of %i ms reads "%s"', (durationMs, expected) => {
  expect(english.formatDuration(durationMs)).toBe(expected);
});

test.each([
  [-5000, '00:00'],
  [1, '00:01'],
  [5 * MINUTE_MS, '05:00'],
  [8 * HOUR_MS, '8:00:00'],
])('a countdown with %i ms remaining reads "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ['en', 350.4, '350 m'],
  ['en', 999.6, '1 km'],
  ['en', 38_400, '38 km'],
  ['fr', 4240, '4,2 km'],
])('in %s a distance of %d m reads "%s"', (language, distanceM, expected) => {
  expect(createFormatter(language).formatDistance(distanceM)).toBe(expected);
});

test.each([
  [[], ''],
  [['Ada'], 'Ada'],
  [['Ada', 'Mia', 'Wes'], 'Ada, Mia and Wes'],
])('the list %j reads "%s"', (items, expected) => {
  expect(english.formatList(items)).toBe(expected);
});

test('a recent time includes its date only if it is on another day', () => {
  expect(english.formatRecentTime(NOW, NOW + HOUR_MS)).toBe('14:05');
  expect(english.formatRecentTime(NOW, NOW + DAY_MS)).toBe('4 Mar, 14:05');
});

test('dates follow the regional variant of the language', () => {
  expect(createFormatter('en', 'en-US').formatDate(NOW)).toBe('Mar 4, 2030');
});

test('coordinates have five decimals', () => {
  expect(formatCoordinates({ lat: -1.6792, lng: 29.222849 })).toBe('-1.67920, 29.22285');
});
