import { getDistanceM } from '@safety/core/geography/geometry';
import { createPointIndex, findNearestId } from '@safety/server/geography/point-index';
import { minBy, range } from 'es-toolkit';
import seedrandom from 'seedrandom';
import { expect, test } from 'vitest';

const MAX_DISTANCE_M = 500_000;

test('findNearestId agrees with a search of every point, across the poles and the antimeridian', () => {
  const getRandom = seedrandom('points');
  const createPoint = (): { lat: number; lng: number } => ({
    lat: getRandom() * 180 - 90,
    lng: getRandom() * 360 - 180,
  });
  const points = range(1000).map((id) => ({ id, ...createPoint() }));
  const targets = range(1000).map(createPoint);
  const expectedIds = targets.map((target) => {
    const nearest = minBy(points, (point) => getDistanceM(target, point));
    return nearest && getDistanceM(target, nearest) <= MAX_DISTANCE_M ? nearest.id : null;
  });

  const index = createPointIndex(points);

  expect(targets.map((target) => findNearestId(index, target, MAX_DISTANCE_M))).toEqual(expectedIds);
});
