import { HOUR_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { areReissues } from '@safety/server/hazards/chains/reissues';
import { advanceListings } from '@safety/server/hazards/feeds/listings';
import { expect, test } from 'vitest';

/** Times are in hours. */
function buildMessage({ sent, start = sent, end, severity = 3, seriesId = 'floods' }) {
  const [sentAt, occurredAt, inForceUntil] = [sent, start, end].map((hours) => toTimestamp(hours * HOUR_MS));
  return { seriesId, sentAt, hazard: { severity, occurredAt, inForceUntil } };
}

test.each([
  ['an extension', true, { sent: 3, end: 9 }],
  ['a more severe warning', true, { sent: 3, end: 6, severity: 5 }],
  ['a renewal just after the expiry', true, { sent: 6.1, end: 12 }],
  ['an all-clear', true, { sent: 3, end: 3, severity: 1 }],
  ['a warning a day later', false, { sent: 30, end: 36 }],
  ["tomorrow's warning", false, { sent: 3, start: 24, end: 30 }],
  ['a milder warning', false, { sent: 3, end: 9, severity: 1 }],
  ['a shorter warning', false, { sent: 3, end: 4 }],
  ['another event or area', false, { sent: 3, end: 9, seriesId: 'gales' }],
])('%s continues a six-hour warning: %s', (_description, expected, fields) => {
  expect(areReissues(buildMessage(fields), buildMessage({ sent: 0, end: 6 }))).toBe(expected);
});

test('a message starts to count as missing with the first poll that lacks it', () => {
  expect(advanceListings({ flood: null }, [], HOUR_MS)).toMatchObject({
    listings: { flood: 0 },
    droppedIds: [],
  });
});

test('a message that is listed again is no longer missing', () => {
  expect(advanceListings({ flood: 29 * MINUTE_MS }, ['flood'], HOUR_MS).listings).toEqual({ flood: null });
});
