import { geoInterpolate } from 'd3-geo';
import { once, range, windowed } from 'es-toolkit';
import { getBoundingCircle, getDistanceM, getDistanceToEdgeM, isInsideRing } from './geometry';
import type { Point, Ring } from './position';
import { toUnitVector } from './vector';

/** There is no road network, so a route is this far to either side of the straight lines between its points. */
export const CORRIDOR_RADIUS_KM = 10;
const MAX_SAMPLES_PER_LEG = 100;
const SAMPLE_SPACING_M = 2000;

type Leg = [start: Point, end: Point];

function sampleLeg([start, end]: Leg): Point[] {
  const interpolate = geoInterpolate([start.lng, start.lat], [end.lng, end.lat]);
  const count = Math.min(MAX_SAMPLES_PER_LEG, Math.ceil(getDistanceM(start, end) / SAMPLE_SPACING_M) + 1);
  return range(count).map((index) => {
    const [lng, lat] = interpolate(index / count);
    return { lat, lng };
  });
}

/** Returns a function that tells whether a point lies in the corridor along `points`, or the route crosses its `area`. */
export function createCorridorTest(points: Point[]): (extent: Point & { area: Ring[] | null }) => boolean {
  // The last leg has no length, so that a single point has a corridor too.
  const legs = windowed([...points, ...points.slice(-1)], 2) as Leg[];
  const edges = legs.map(([start, end]) => ({ start: toUnitVector(start), end: toUnitVector(end) }));
  const getSamples = once(() => legs.flatMap(sampleLeg));

  function crossesRing(ring: Ring): boolean {
    const circle = getBoundingCircle(ring);
    return getSamples().some(
      (point) => getDistanceM(circle, point) <= circle.radiusM && isInsideRing(point, ring),
    );
  }

  return function isInCorridor(extent) {
    const vector = toUnitVector(extent);
    return (
      edges.some(({ start, end }) => getDistanceToEdgeM(vector, [start, end]) <= CORRIDOR_RADIUS_KM * 1000) ||
      (extent.area ?? []).some(crossesRing)
    );
  };
}
