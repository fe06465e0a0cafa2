import { createFormatter } from '@safety/core/formatting';
import { getBoundingCircle } from '@safety/core/geography/geometry';
import type { Ring } from '@safety/core/geography/position';
import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import {
  findPolygonError,
  MAX_POLYGON_VERTICES,
  polygonErrorMessages,
  removeRepeatedVertices,
} from '@safety/core/places/polygon';
import { isPlainObject } from 'es-toolkit';
import { formatProperty } from '../../formats/files/geojson';
import { quoteValue, RowError } from '../../formats/row-error';
import { parseDecimalPoint } from '../../formats/values/position';
import { simplifyRing } from './simplify-ring';

/** One part of a geometry. Its coordinates have not been validated. */
export interface Shape {
  type: 'Point' | 'Polygon' | 'LineString';
  coordinates?: unknown;
}

/** Near a hemisphere, a ring's two sides are about equally large. */
const GLOBAL_RING_RADIUS_M = 8_000_000;

const formatter = createFormatter('en');

function requireArray(value: unknown): unknown[] {
  if (!Array.isArray(value)) throw new RowError('The geometry’s coordinates are missing or malformed.');
  return value;
}

export function listShapes(geometry: unknown): Shape[] {
  const { type, coordinates, geometries }: Record<string, unknown> = isPlainObject(geometry) ? geometry : {};
  switch (type) {
    case 'Point':
    case 'Polygon':
      return [{ type, coordinates }];
    case 'MultiPoint':
    case 'MultiPolygon':
      return requireArray(coordinates).map((part) => ({
        type: type === 'MultiPoint' ? 'Point' : 'Polygon',
        coordinates: part,
      }));
    case 'LineString':
    case 'MultiLineString':
      return [{ type: 'LineString' }];
    case 'GeometryCollection':
      return requireArray(geometries).flatMap(listShapes);
    default:
      return [];
  }
}

/** Web maps write a shape that crosses 180° with longitudes beyond it. */
function wrapLongitude(lng: unknown): unknown {
  return typeof lng === 'number' && Math.abs(lng) > 180 && Math.abs(lng) <= 360
    ? lng - Math.sign(lng) * 360
    : lng;
}

export function readVertex(coordinates: unknown): Ring[number] {
  const [x, y] = requireArray(coordinates);
  const { lat, lng } = parseDecimalPoint(formatProperty(y), formatProperty(wrapLongitude(x)));
  return [lat, lng];
}

/** The polygon's outline as a geofence. What was simplified or left out is added to `notes`. */
export function readOutline(coordinates: unknown, name: string, notes: string[]): Ring {
  const [outline, ...holes] = requireArray(coordinates);
  const positions = requireArray(outline);
  if (positions.length > IMPORT_LIMITS.ringVertices)
    throw new RowError(
      `${quoteValue(name)} has more than ${formatter.formatNumber(IMPORT_LIMITS.ringVertices)} vertices.`,
    );
  const vertices = removeRepeatedVertices(positions.map(readVertex));
  const { ring, deviationM } = simplifyRing(vertices, MAX_POLYGON_VERTICES);
  const error = findPolygonError(ring);
  if (error) throw new RowError(`${quoteValue(name)}: ${polygonErrorMessages[error].en}`);

  if (getBoundingCircle(ring).radiusM > GLOBAL_RING_RADIUS_M)
    notes.push('The outline spans about half of the Earth. The smaller of its two sides counts as inside.');
  if (holes.length > 0) notes.push('Holes are left out, so the geofence covers them.');
  if (ring.length < vertices.length) {
    notes.push(
      `${quoteValue(name)} is simplified from ${formatter.formatNumber(vertices.length)} to ${ring.length} vertices, which moves its outline by up to ${formatter.formatDistance(deviationM)}.`,
    );
  }
  return ring;
}
