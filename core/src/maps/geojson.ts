import { range } from 'es-toolkit';
import type { Feature, GeoJsonProperties } from 'geojson';
import { computeDestinationPoint, getGreatCircleBearing } from 'geolib';
import { getDistanceM, toPoint } from '../geography/geometry';
import type { Point, Ring } from '../geography/position';

export type LngLat = [lng: number, lat: number];

/** A segment this long, drawn straight, lies within a few meters of its great circle. */
const MAX_SEGMENT_LENGTH_M = 10_000;
const CIRCLE_STEP_DEGREES = 6;

/** The equivalent of `lng` that lies within 180° of `referenceLng`. */
export function unwrapLongitude(lng: number, referenceLng: number): number {
  return lng - 360 * Math.round((lng - referenceLng) / 360);
}

/** Makes `path` continuous across the antimeridian, starting within 180° of `startLng`. */
export function unwrapPath(path: LngLat[], startLng = 0): LngLat[] {
  const unwrappedPath: LngLat[] = [];
  for (const [lng, lat] of path) {
    unwrappedPath.push([unwrapLongitude(lng, unwrappedPath.at(-1)?.[0] ?? startLng), lat]);
  }
  return unwrappedPath;
}

export const toLngLat = ({ lat, lng }: Point): LngLat => [lng, lat];

/** A map reports longitudes beyond ±180° on its repeated copies of the world. */
export const fromLngLat = ([lng, lat]: LngLat): Point => ({ lat, lng: unwrapLongitude(lng, 0) });

export function getDestination(origin: Point, distanceM: number, bearing: number): Point {
  const { latitude, longitude } = computeDestinationPoint(toLngLat(origin), distanceM, bearing);
  return { lat: latitude, lng: longitude };
}

export function createCircleRing(center: Point, radiusM: number): Ring {
  return range(0, 360, CIRCLE_STEP_DEGREES)
    .map((bearing) => getDestination(center, radiusM, bearing))
    .map(({ lat, lng }) => [lat, lng]);
}

/** The points between `start` and `end` on their great circle. */
function interpolateEdge(start: Point, end: Point): Point[] {
  const bearing = getGreatCircleBearing(toLngLat(start), toLngLat(end));
  return range(MAX_SEGMENT_LENGTH_M, getDistanceM(start, end), MAX_SEGMENT_LENGTH_M).map((distanceM) =>
    getDestination(start, distanceM, bearing),
  );
}

/** Follows great circles, which is how geofences are judged. */
function tracePath(points: readonly Point[]): LngLat[] {
  const densePoints = points.flatMap((point, index) => [
    ...interpolateEdge(points[index - 1] ?? point, point),
    point,
  ]);
  return unwrapPath(densePoints.map(toLngLat));
}

export function createPointFeature(point: Point, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry: { type: 'Point', coordinates: toLngLat(point) } };
}

export function createLineFeature(points: readonly Point[], properties: GeoJsonProperties): Feature {
  return { type: 'Feature', properties, geometry: { type: 'LineString', coordinates: tracePath(points) } };
}

export function createPolygonFeature(ring: Ring, properties: GeoJsonProperties): Feature {
  const closedPath = tracePath([...ring, ...ring.slice(0, 1)].map(toPoint));
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [closedPath] } };
}
