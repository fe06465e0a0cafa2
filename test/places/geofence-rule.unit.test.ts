import { applyFix, INITIAL_GEOFENCE_STATE } from '@safety/core/places/geofence-rule';
import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildPosition, INSIDE, OUTSIDE, SQUARE } from './fixtures';

const GEOFENCE = { id: 'compound', polygon: SQUARE };

function listEventKinds(positions, intervalMs = MINUTE_MS) {
  let state = INITIAL_GEOFENCE_STATE;
  return positions.flatMap((position, index) => {
    const result = applyFix(state, [GEOFENCE], { time: index * intervalMs, ...position });
    state = result.state;
    return result.crossings.map(({ kind }) => kind);
  });
}

test.each([INSIDE, OUTSIDE])('the first fix raises no event', (position) => {
  expect(listEventKinds([position])).toEqual([]);
});

test.each([
  [49, 5, []],
  [60, 5, ['exit']],
  [120, 500, []],
  [501, 500, ['exit']],
  [5000, null, []],
])('from inside, %d m outside at accuracy %s gives %j', (distanceM, accuracyM, expected) => {
  expect(listEventKinds([INSIDE, buildPosition(distanceM, accuracyM)])).toEqual(expected);
});

test.each([
  [1, 50, ['enter']],
  [1, 51, []],
  [200, 199, ['enter']],
  [200, 201, []],
])('from outside, %d m inside at accuracy %d gives %j', (depthM, accuracyM, expected) => {
  expect(listEventKinds([OUTSIDE, buildPosition(-depthM, accuracyM)])).toEqual(expected);
});

test.each([
  [INSIDE, []],
  [OUTSIDE, ['enter']],
])('an hour of 30 m jitter on the edge gives one event at most', (start, expected) => {
  const jitter = range(3600).map((index) => buildPosition(30 * Math.sin(index), 30));

  expect(listEventKinds([start, ...jitter], SECOND_MS)).toEqual(expected);
});

test.each([
  [11, 30, []],
  [10, 30, ['exit']],
  [11, 31, ['exit']],
])(
  'a fix outside at accuracy %d, %d s after one at accuracy 5, gives %j',
  (accuracyM, intervalS, expected) => {
    expect(listEventKinds([INSIDE, buildPosition(200, accuracyM)], intervalS * SECOND_MS)).toEqual(expected);
  },
);

test('a fix older than the newest accepted one is ignored', () => {
  expect(listEventKinds([INSIDE, { ...OUTSIDE, time: -MINUTE_MS }])).toEqual([]);
});

test('a changed outline sets the state without an event', () => {
  const { state } = applyFix(INITIAL_GEOFENCE_STATE, [GEOFENCE], { ...INSIDE, time: 0 });
  const movedGeofence = { ...GEOFENCE, polygon: SQUARE.map(([lat, lng]) => [lat + 1, lng]) };

  const result = applyFix(state, [movedGeofence], { ...INSIDE, time: MINUTE_MS });

  expect(result).toMatchObject({ crossings: [], state: { containments: [{ isInside: false }] } });
});
