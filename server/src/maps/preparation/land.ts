import { unwrapPath, type LngLat } from '@safety/core/maps/geojson';
import { meanBy } from 'es-toolkit';
import type { FeatureCollection, MultiPolygon, Position } from 'geojson';
import { createRequire } from 'node:module';
import { feature } from 'topojson-client';

const require = createRequire(import.meta.url);

/** Turns a ring on the sphere into one on the plane, with no jump at the antimeridian. */
function flattenRing(ring: Position[]): LngLat[] {
  // Starting on the side that holds most of the ring keeps it on the same copy of the world as its holes.
  const startLng = meanBy(ring as LngLat[], ([lng]) => lng);
  const path = unwrapPath(ring as LngLat[], startLng);
  const [first] = path;
  const last = path.at(-1);
  if (!first || !last || first[0] === last[0]) return path;
  // Antarctica's coast circles the globe, so it closes through the pole.
  return [...path, [last[0], -90], [first[0], -90], first];
}

/** Natural Earth's land at 1:10 million. */
export function readLandPolygons(): Position[][][] {
  const topology = require('world-atlas/land-10m.json') as Parameters<typeof feature>[0];
  const { features } = feature(topology, 'land') as unknown as FeatureCollection<MultiPolygon>;
  return features.flatMap(({ geometry }) => geometry.coordinates.map((rings) => rings.map(flattenRing)));
}
