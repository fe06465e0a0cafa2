import { isInsideBounds } from '@safety/core/maps/bounds';
import { createSurroundingsCamera } from '@safety/core/maps/camera';
import {
  countTiles,
  coversSurroundings,
  getSurroundingBounds,
  getTileGrid,
  MAX_AREA_TILE_COUNT,
  toSavableBounds,
} from '@safety/core/maps/saved-areas';
import { describe, expect, test } from 'vitest';

const GOMA = { lat: -1.68, lng: 29.22 };

test.each([
  ['east beyond 180°', [170, -20, 190, -10], true],
  ['east below west', [170, -20, -170, -10], true],
  ['more than one world', [-300, -85, 300, 85], true],
  ['the other hemisphere', [-170, -20, 170, -10], false],
])('whether a view with %s holds a point just east of the antimeridian', (_name, view, expected) => {
  expect(isInsideBounds({ lat: -16, lng: -179 }, view)).toBe(expected);
});

test('a view across the antimeridian is saved on the side of its center', () => {
  expect(toSavableBounds([179, -18, 183, -16])).toEqual([-180, -18, -177, -16]);
});

test('the south-eastern quarter of the world is one tile at zoom 1', () => {
  expect(getTileGrid([1, -80, 179, -1], 1)).toEqual({ columns: [1], rows: [1] });
});

test('the world has 1 + 4 + 16 tiles up to zoom 2', () => {
  expect(countTiles([-180, -85, 180, 85], 2)).toBe(21);
});

test.each([0, 60, 78])('the area around a user at %i° north is within the tile limit', (lat) => {
  expect(countTiles(getSurroundingBounds({ lat, lng: 15 }), 15)).toBeLessThan(MAX_AREA_TILE_COUNT);
});

test.each([
  [0.04, true],
  [0.06, false],
])('after a move of %f°, it is %s that the saved area still serves', (offset, expected) => {
  expect(coversSurroundings(getSurroundingBounds(GOMA), { ...GOMA, lat: GOMA.lat + offset })).toBe(expected);
});

describe('without streets, the camera of a position', () => {
  const getHeightDegrees = ({ bounds: [, south, , north] }) => north - south;
  const getPointNorth = (degrees) => ({ ...GOMA, lat: GOMA.lat + degrees });

  test('frames a trail of 300 m at about 1 km', () => {
    const camera = createSurroundingsCamera(GOMA, { trail: [getPointNorth(0.003), GOMA] });
    expect(getHeightDegrees(camera)).toBeCloseTo(0.008, 5);
  });

  test('frames the nearest place, and no other', () => {
    const places = { pois: [getPointNorth(0.02)], assemblyPoints: [getPointNorth(0.015)] };
    expect(getHeightDegrees(createSurroundingsCamera(GOMA, { places }))).toBeCloseTo(0.015, 5);
  });

  test('shows the nearby towns if there is no trail and no place near', () => {
    const camera = createSurroundingsCamera(GOMA, { trail: [GOMA], places: { pois: [getPointNorth(1)] } });
    expect(getHeightDegrees(camera)).toBeCloseTo(0.2, 5);
  });
});
