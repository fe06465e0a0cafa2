import type { Point } from '../geography/position';

/** A map's view. Across the antimeridian, a longitude may lie beyond ±180° or `east` below `west`. */
export type Bounds = [west: number, south: number, east: number, north: number];

/** From 0 up to 360. */
const wrapDegrees = (degrees: number): number => ((degrees % 360) + 360) % 360;

export function getWidthDegrees([west, , east]: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

export function isInsideBounds({ lat, lng }: Point, bounds: Bounds): boolean {
  const [west, south, , north] = bounds;
  return lat >= south && lat <= north && wrapDegrees(lng - west) <= getWidthDegrees(bounds);
}

export function getBoundsCenter(bounds: Bounds): Point {
  const [west, south, , north] = bounds;
  return { lat: (south + north) / 2, lng: wrapDegrees(west + getWidthDegrees(bounds) / 2 + 180) - 180 };
}
