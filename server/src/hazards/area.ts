import { getBoundingCircle, isInsideRing, KM_PER_DEGREE } from '@safety/core/geography/geometry';
import type { Point, Ring } from '@safety/core/geography/position';
import { createCircleRing, unwrapLongitude } from '@safety/core/maps/geojson';
import { chunk, clamp, groupBy, partition, range, round, sumBy, uniqBy } from 'es-toolkit';
import polylabel from 'polylabel';
import simplify from 'simplify-js';

export const MAX_AREA_VERTICES = 1000;
export const MAX_AREA_RINGS = 100;

/** About 1 m. */
const COORDINATE_DECIMALS = 5;
/** In degrees: none, then doubling from about 55 m to 114 km. */
const TOLERANCES = [0, ...range(12).map((exponent) => 0.0005 * 2 ** exponent)];
/** Rings that a tolerance collapses are merged within grid cells of this many tolerances. */
const MERGE_CELL_SIZE = 8;
/** An edge of this many degrees of longitude lies within 500 m of its great circle. */
const MAX_EDGE_DEGREES = 2;
/** Bounds Douglas-Peucker's worst case, which is quadratic in time and linear in stack depth. */
const SIMPLIFIED_RUN_LENGTH = 1000;
/** Makes the polygon of a circle enclose it. */
const CIRCLE_SCALE = 1.002;
const MIN_CIRCLE_RADIUS_KM = 0.1;

/** Makes longitudes continuous across 180°, so that planar algorithms apply. */
function unwrapRing(ring: Ring): Ring {
  const unwrapped: Ring = [];
  for (const [lat, lng] of ring) unwrapped.push([lat, unwrapLongitude(lng, unwrapped.at(-1)?.[1] ?? lng)]);
  return unwrapped;
}

function normalizeVertex([lat, lng]: Ring[number]): Ring[number] {
  return [
    round(clamp(lat, -90, 90), COORDINATE_DECIMALS),
    round(unwrapLongitude(lng, 0), COORDINATE_DECIMALS),
  ];
}

function simplifyRing(ring: Ring, tolerance: number): Ring {
  const closedPath = [...ring, ...ring.slice(0, 1)].map(([y, x]) => ({ x, y }));
  return chunk(closedPath, SIMPLIFIED_RUN_LENGTH)
    .flatMap((run) => simplify(run, tolerance / 2))
    .slice(0, -1)
    .map(({ x, y }) => [y, x]);
}

function getBoundingBox(vertices: Ring, margin: number): Ring {
  const south = vertices.reduce((min, [lat]) => Math.min(min, lat), Infinity) - margin;
  const north = vertices.reduce((max, [lat]) => Math.max(max, lat), -Infinity) + margin;
  const west = vertices.reduce((min, [, lng]) => Math.min(min, lng), Infinity) - margin;
  const east = vertices.reduce((max, [, lng]) => Math.max(max, lng), -Infinity) + margin;
  return [
    [south, west],
    [south, east],
    [north, east],
    [north, west],
  ];
}

/** A ring that is too small to survive is covered by a box, so the people in it are still alerted. */
function simplifyArea(rings: Ring[], tolerance: number): Ring[] {
  const [kept, collapsed] = partition(
    rings.map((original) => ({ original, simplified: simplifyRing(original, tolerance) })),
    ({ simplified }) => simplified.length >= 3,
  );
  const ringsByCell = groupBy(
    collapsed.map(({ original }) => original),
    ([vertex]) => String(vertex?.map((degrees) => Math.floor(degrees / (tolerance * MERGE_CELL_SIZE)))),
  );
  const boxes = Object.values(ringsByCell).map((group) => getBoundingBox(group.flat(), tolerance / 10));
  return [...kept.map(({ simplified }) => simplified), ...boxes];
}

/** Senders draw edges straight on a flat map, whereas a `Ring` has great-circle edges. */
function splitLongEdges(ring: Ring): Ring {
  return ring.flatMap((start, index) => {
    const [lat, lng] = start;
    const [endLat, endLng] = ring[(index + 1) % ring.length] ?? start;
    const lngSpan = unwrapLongitude(endLng, lng) - lng;
    const stepCount = Math.max(1, Math.ceil(Math.abs(lngSpan) / MAX_EDGE_DEGREES));
    return range(stepCount).map((step): Ring[number] => [
      lat + ((endLat - lat) * step) / stepCount,
      lng + (lngSpan * step) / stepCount,
    ]);
  });
}

function isWithinLimits(rings: Ring[]): boolean {
  return rings.length <= MAX_AREA_RINGS && sumBy(rings, (ring) => ring.length) <= MAX_AREA_VERTICES;
}

/** Simplifies `rings` as little as the limits allow. Null if no tolerance is enough. */
export function fitArea(rings: Ring[]): { area: Ring[]; toleranceKm: number } | null {
  const distinctRings = uniqBy(rings, String).map(unwrapRing);
  for (const tolerance of TOLERANCES) {
    const simplified = tolerance === 0 ? distinctRings : simplifyArea(distinctRings, tolerance);
    if (!isWithinLimits(simplified)) continue;
    const area = simplified.map((ring) => splitLongEdges(ring).map(normalizeVertex));
    if (isWithinLimits(area)) return { area, toleranceKm: round(tolerance * KM_PER_DEGREE, 1) };
  }
  return null;
}

export function createEnclosingRing(center: Point, radiusKm: number): Ring {
  return createCircleRing(center, Math.max(radiusKm, MIN_CIRCLE_RADIUS_KM) * 1000 * CIRCLE_SCALE);
}

/** The point that is farthest from any edge, to within 1% of its ring's radius. */
function findInnermostPoint(area: Ring[]): Ring[number] {
  return area
    .map((ring) => {
      const radiusKm = Math.max(getBoundingCircle(ring).radiusM / 1000, MIN_CIRCLE_RADIUS_KM);
      return polylabel([unwrapRing(ring)], radiusKm / KM_PER_DEGREE / 100);
    })
    .reduce((deepest, candidate) => (candidate.distance > deepest.distance ? candidate : deepest));
}

/** Always inside the area, because people near this point are alerted too. */
export function findAreaCenter(area: Ring[]): Point {
  const mean = getBoundingCircle(area.flat());
  const isMeanInside = area.some((ring) => isInsideRing(mean, ring));
  const [lat, lng] = normalizeVertex(isMeanInside ? [mean.lat, mean.lng] : findInnermostPoint(area));
  return { lat, lng };
}
