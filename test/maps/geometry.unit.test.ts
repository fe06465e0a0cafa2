import { getSignedDistanceToRingM } from '@safety/core/geography/geometry';
import { createFittingCamera, createSurroundingsCamera } from '@safety/core/maps/camera';
import { createPolygonFeature, fromLngLat } from '@safety/core/maps/geojson';
import { createRingEditingProps } from '@safety/core/maps/ring-editing';
import { MAX_POLYGON_VERTICES } from '@safety/core/places/polygon';
import { range, windowed } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

const getOutline = (ring) => createPolygonFeature(ring, {}).geometry.coordinates[0];

test('a geofence across the antimeridian is drawn the short way round', () => {
  const longitudes = getOutline([
    [0, 179.9],
    [0, -179.9],
    [0.1, 180],
  ]).map(([lng]) => lng);
  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeCloseTo(0.2);
});

test('a long edge is drawn within 10 m of the line by which positions are judged', () => {
  const ring = [
    [60, 10],
    [60, 14],
    [61, 12],
  ];
  for (const [[lng1, lat1], [lng2, lat2]] of windowed(getOutline(ring), 2)) {
    const middle = { lat: (lat1 + lat2) / 2, lng: (lng1 + lng2) / 2 };
    expect(Math.abs(getSignedDistanceToRingM(middle, ring))).toBeLessThan(10);
  }
});

test('a press on a repeated copy of the world gives a valid longitude', () => {
  expect(fromLngLat([190, 5])).toEqual({ lat: 5, lng: -170 });
});

test('the camera fits points on both sides of the antimeridian closely', () => {
  const { bounds } = createFittingCamera([
    { lat: -18, lng: 178 },
    { lat: -16, lng: -179 },
  ]);
  expect(bounds).toEqual([178, -18, 181, -16]);
});

test('the camera widens to show all of a large accuracy circle', () => {
  const {
    bounds: [, south, , north],
  } = createSurroundingsCamera({ lat: 0, lng: 0, accuracyM: 111_000 });
  expect(north - south).toBeCloseTo(2, 1);
});

test('a press adds no vertex to a full ring', () => {
  const onChange = vi.fn();
  const ring = range(MAX_POLYGON_VERTICES).map((index) => [index, index]);
  createRingEditingProps(ring, onChange).onPress({ lat: 1, lng: 2 });
  expect(onChange).not.toHaveBeenCalled();
});
