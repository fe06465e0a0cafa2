import { groupByProximity, RECENT_POSITION_MS } from '@safety/core/nearby/proximity';
import { toTimestamp } from '@safety/core/time';
import { findKey } from 'es-toolkit';
import { expect, test } from 'vitest';

const NOW = Date.parse('2030-03-04T08:00:00.000Z');
const OLD_TIMESTAMP = toTimestamp(NOW - RECENT_POSITION_MS - 1);
const NEAR = { lat: 0.1, lng: 0, accuracyM: 10, at: toTimestamp(NOW) };
const FAR = { ...NEAR, lat: 0.3 };

test.each([
  { label: 'a recent position inside the radius', lastLocation: NEAR, expected: 'near' },
  {
    label: 'an old position inside the radius',
    lastLocation: { ...NEAR, at: OLD_TIMESTAMP },
    expected: 'near',
  },
  { label: 'a recent position outside the radius', lastLocation: FAR, expected: 'clear' },
  {
    label: 'an old position outside the radius',
    lastLocation: { ...FAR, at: OLD_TIMESTAMP },
    expected: 'unknown',
  },
  {
    label: 'a position whose error reaches the radius',
    lastLocation: { ...FAR, accuracyM: 9000 },
    expected: 'unknown',
  },
  { label: 'no position', lastLocation: null, expected: 'unknown' },
  { label: 'a position from before going off duty', lastLocation: FAR, offDuty: true, expected: 'unknown' },
])('someone with $label is $expected', ({ lastLocation, offDuty = false, expected }) => {
  const user = { displayName: 'Wes', nearbyRadiusKm: 5, offDuty };
  const incident = { lat: 0, lng: 0, area: null };
  const groups = groupByProximity(
    incident,
    { nearbyRadiusKm: 25 },
    [{ user, presence: { lastLocation } }],
    NOW,
  );
  expect(findKey(groups, (people) => people.length > 0)).toBe(expected);
});
