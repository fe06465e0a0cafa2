import { pointSchema, type Point } from '../geography/position';

/** Decimal degrees, also inside a map link. A tilde marks a last known position. */
const POSITION_PATTERN = /(~?)(-?\d{1,3}\.\d{3,})(?:, ?|%2C| )(-?\d{1,3}\.\d{3,})/gi;

/** The first position in `text`. */
export function findPosition(text: string): (Point & { stale: boolean }) | null {
  for (const [, staleMark, lat, lng] of text.matchAll(POSITION_PATTERN)) {
    const point = pointSchema.safeParse({ lat: Number(lat), lng: Number(lng) }).data;
    if (point) return { ...point, stale: staleMark === '~' };
  }
  return null;
}

export function maskPositions(text: string): string {
  return text.replace(POSITION_PATTERN, '…');
}
