import { audienceSchema, isIncludedByArea } from '@safety/core/musters/audience';
import { HOUR_MS, toTimestamp } from '@safety/core/time';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

const NOW = Date.parse('2030-03-04T08:00:00Z');
const AREA = { lat: 0, lng: 179.95, radiusKm: 25 };
const createLocation = (lng, fields = {}) => ({
  lat: 0,
  lng,
  accuracyM: 10,
  at: toTimestamp(NOW),
  ...fields,
});
const STALE = { at: toTimestamp(NOW - 2 * HOUR_MS) };

test.each([
  ['inside', { lastLocation: createLocation(179.9) }, true, true],
  ['inside, across the antimeridian', { lastLocation: createLocation(-179.95) }, true, true],
  ['last seen inside, long ago', { lastLocation: createLocation(179.9, STALE) }, true, true],
  ['outside', { lastLocation: createLocation(170) }, false, false],
  ['last seen outside, long ago', { lastLocation: createLocation(170, STALE) }, true, false],
  [
    'outside by less than the accuracy',
    { lastLocation: createLocation(179.7, { accuracyM: 5000 }) },
    true,
    false,
  ],
  ['without a position', { lastLocation: null }, true, false],
  ['off duty', { lastLocation: null, offDuty: true }, true, true],
])('an area decides about someone who is %s', (_name, person, expectedByDefault, expectedWithoutUnknown) => {
  const isIncluded = (includeUnknown) =>
    isIncludedByArea({ area: AREA, includeUnknown }, { offDuty: false, ...person }, NOW);
  expect([isIncluded(true), isIncluded(false)]).toEqual([expectedByDefault, expectedWithoutUnknown]);
});

test.each([
  ['nobody', {}],
  ['a team and an area', { teamId: randomUUID(), area: AREA }],
  ['an empty list of teams', { teamIds: [] }],
  ['an area without a radius', { area: { ...AREA, radiusKm: 0 } }],
])('an audience of %s is invalid', (_name, audience) => {
  expect(audienceSchema.safeParse(audience).success).toBe(false);
});
