import type { Point } from '../geography/position';

/** Stands for the position of a hazard whose source names an area but does not outline it. */
export const MISSING_POSITION: Point = { lat: 0, lng: 0 };

/** Such a hazard waits in review until a manager gives it a position. */
export function isUnplaced({ lat, lng, source }: Point & { source: object | null }): boolean {
  return source !== null && lat === MISSING_POSITION.lat && lng === MISSING_POSITION.lng;
}
