import { getDistanceToEdgeM, isSelfIntersecting, toPoint } from '@safety/core/geography/geometry';
import type { Ring } from '@safety/core/geography/position';
import { toUnitVector, type Vector } from '@safety/core/geography/vector';
import { at, range, windowed } from 'es-toolkit';
import { presimplify, sphericalTriangleArea } from 'topojson-simplify';

/** Dropping vertices can make edges cross. Each further attempt drops one more. */
const MAX_ATTEMPTS = 20;

export interface SimplifiedRing {
  ring: Ring;
  /** The greatest distance from a dropped vertex to the edge that replaces it. */
  deviationM: number;
}

/** The indexes of the ring's vertices, by falling Visvalingam weight. The first is always 0. */
function rankVertices(ring: Ring): number[] {
  const arc = [...ring, ...ring.slice(0, 1)].map(([lat, lng]) => [lng, lat]);
  const { arcs } = presimplify({ type: 'Topology', objects: {}, arcs: [arc] }, sphericalTriangleArea);
  const weights = (arcs[0] ?? []).map(([, , weight]) => weight);
  return range(ring.length).sort((first, second) => (weights[second] ?? 0) - (weights[first] ?? 0));
}

function measureDeviationM(ring: Ring, keptIndexes: number[]): number {
  const vectors = [...ring, ...ring.slice(0, 1)].map((vertex) => toUnitVector(toPoint(vertex)));
  let deviationM = 0;
  for (const edgeIndexes of windowed([...keptIndexes, ring.length], 2)) {
    const edge = at(vectors, edgeIndexes) as [Vector, Vector];
    for (const vector of vectors.slice(...edgeIndexes))
      deviationM = Math.max(deviationM, getDistanceToEdgeM(vector, edge));
  }
  return deviationM;
}

/**
 * Keeps at most `maxVertices` of `ring`, working on the sphere, so that it may cross 180° or a pole.
 * The result still intersects itself if every attempt did.
 */
export function simplifyRing(ring: Ring, maxVertices: number): SimplifiedRing {
  if (ring.length <= maxVertices) return { ring, deviationM: 0 };
  const rankedIndexes = rankVertices(ring);
  const selectIndexes = (count: number): number[] =>
    rankedIndexes.slice(0, count).sort((first, second) => first - second);
  const counts = range(maxVertices, Math.max(maxVertices - MAX_ATTEMPTS, Math.ceil(maxVertices / 2)), -1);
  const keptIndexes = selectIndexes(
    counts.find((count) => !isSelfIntersecting(at(ring, selectIndexes(count)))) ?? maxVertices,
  );
  return { ring: at(ring, keptIndexes), deviationM: measureDeviationM(ring, keptIndexes) };
}
