import { clamp, range, sumBy } from 'es-toolkit';
import type { Point } from '../geography/position';
import { getBoundsCenter, getWidthDegrees, isInsideBounds, type Bounds } from './bounds';

/** The highest zoom at which a Protomaps basemap has tiles. */
export const MAX_SAVED_ZOOM = 15;
/** With streets, about 70 km square at the equator. */
export const MAX_AREA_TILE_COUNT = 5000;
export const MAX_SAVED_AREA_COUNT = 20;

const MAX_MERCATOR_LATITUDE = 85;
/** About 11 km. */
const SURROUNDINGS_RADIUS_DEGREES = 0.1;

function createBounds({ lat, lng }: Point, halfWidthDegrees: number, halfHeightDegrees: number): Bounds {
  const clampLatitude = (latitude: number): number =>
    clamp(latitude, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  return [
    Math.max(lng - halfWidthDegrees, -180),
    clampLatitude(lat - halfHeightDegrees),
    Math.min(lng + halfWidthDegrees, 180),
    clampLatitude(lat + halfHeightDegrees),
  ];
}

/** Cuts a view at the poles and at the antimeridian, keeping the side that holds its center. */
export function toSavableBounds(view: Bounds): Bounds {
  const [, south, , north] = view;
  return createBounds(getBoundsCenter(view), getWidthDegrees(view) / 2, (north - south) / 2);
}

export function getSurroundingBounds(point: Point): Bounds {
  return createBounds(point, SURROUNDINGS_RADIUS_DEGREES, SURROUNDINGS_RADIUS_DEGREES);
}

/** Whether `point` is still in the inner half of a result of `getSurroundingBounds`. */
export function coversSurroundings(bounds: Bounds, point: Point): boolean {
  const innerRadiusDegrees = SURROUNDINGS_RADIUS_DEGREES / 2;
  return isInsideBounds(point, createBounds(getBoundsCenter(bounds), innerRadiusDegrees, innerRadiusDegrees));
}

/** The Web Mercator tiles that cover `bounds`, which must not cross the antimeridian. */
export function getTileGrid(
  [west, south, east, north]: Bounds,
  zoom: number,
): { columns: number[]; rows: number[] } {
  const toIndex = (fraction: number): number => clamp(Math.floor(fraction * 2 ** zoom), 0, 2 ** zoom - 1);
  const getColumn = (lng: number): number => toIndex((lng + 180) / 360);
  const getRow = (lat: number): number =>
    toIndex(0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI));
  return {
    columns: range(getColumn(west), getColumn(east) + 1),
    rows: range(getRow(north), getRow(south) + 1),
  };
}

export function countTiles(bounds: Bounds, maxZoom: number): number {
  return sumBy(range(Math.min(maxZoom, MAX_SAVED_ZOOM) + 1), (zoom) => {
    const { columns, rows } = getTileGrid(bounds, zoom);
    return columns.length * rows.length;
  });
}
