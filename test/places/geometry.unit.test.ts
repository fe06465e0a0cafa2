import {
  getBoundingCircle,
  getDistanceM,
  getSignedDistanceToRingM,
  isInsideRing,
} from '@safety/core/geography/geometry';
import { findPolygonError, polygonSchema } from '@safety/core/places/polygon';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildPosition, SQUARE } from './fixtures';

const ANTIMERIDIAN_RING = [
  [-0.1, 179.9],
  [-0.1, -179.9],
  [0.1, -179.9],
  [0.1, 179.9],
];
const POLAR_RING = [0, 90, 180, -90].map((lng) => [-89, lng]);

const buildRegularPolygon = (vertexCount) =>
  range(vertexCount)
    .map((index) => (2 * Math.PI * index) / vertexCount)
    .map((angle) => [Math.sin(angle), Math.cos(angle)]);

test('distance takes the short way across 180°', () => {
  expect(getDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111_195, 0);
});

test.each([
  [179.95, true],
  [-179.95, true],
  [180, true],
  [0, false],
])('a ring from 179.9° to -179.9° contains longitude %d: %s', (lng, expected) => {
  expect(isInsideRing({ lat: 0, lng }, ANTIMERIDIAN_RING)).toBe(expected);
});

test.each([
  [-90, true],
  [-89.9, true],
  [-88, false],
  [90, false],
])('a ring around the south pole contains latitude %d: %s', (lat, expected) => {
  expect(isInsideRing({ lat, lng: 45 }, POLAR_RING)).toBe(expected);
});

test.each([-200, -1, 1, 200])(
  'a point %d m from an edge has that signed distance in both windings',
  (distanceM) => {
    for (const ring of [SQUARE, SQUARE.toReversed()])
      expect(getSignedDistanceToRingM(buildPosition(distanceM), ring)).toBeCloseTo(distanceM, 2);
  },
);

test('beyond a corner, the distance is to that vertex', () => {
  const point = { lat: 0.01, lng: 30.01 };
  const [lat, lng] = SQUARE[2];

  expect(getSignedDistanceToRingM(point, SQUARE)).toBeCloseTo(getDistanceM(point, { lat, lng }), 2);
});

test('a bounding circle stays small across 180°', () => {
  expect(getBoundingCircle(ANTIMERIDIAN_RING).radiusM).toBeCloseTo(15_725, 0);
});

const [southWest, southEast, northEast, northWest] = SQUARE;

test.each([
  ['a concave outline', [southWest, southEast, [0, 30], northEast, northWest], null],
  ['a vertex in the middle of a side', [southWest, southEast, [0, southEast[1]], northEast], null],
  ['a ring across 180°', ANTIMERIDIAN_RING, null],
  ['50 vertices', buildRegularPolygon(50), null],
  ['51 vertices', buildRegularPolygon(51), 'tooManyVertices'],
  ['2 vertices', [southWest, southEast], 'tooFewVertices'],
  ['crossing edges', [southWest, northEast, southEast, northWest], 'selfIntersecting'],
  ['edges that cross at 180°', [0, 2, 1, 3].map((index) => ANTIMERIDIAN_RING[index]), 'selfIntersecting'],
  ['collinear vertices', [southEast, [0, southEast[1]], northEast], 'selfIntersecting'],
  ['a vertex used twice', [southWest, southEast, [0, 30], northEast, northWest, [0, 30]], 'selfIntersecting'],
])('findPolygonError with %s', (_description, polygon, expected) => {
  expect(findPolygonError(polygon)).toBe(expected);
});

test('a closing vertex and consecutive duplicates are dropped', () => {
  expect(polygonSchema.parse([southWest, ...SQUARE, southWest])).toEqual(SQUARE);
});

test('an outline that is closed by repeating its first corner has no error', () => {
  expect(findPolygonError([...SQUARE, SQUARE[0]])).toBeNull();
});
