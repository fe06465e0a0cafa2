import { localitySchema, type Locality, type Point } from '@safety/core/geography/position';
import { once, round } from 'es-toolkit';
import { distance } from 'geokdbush';
import { getGreatCircleBearing } from 'geolib';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDatasetDirectory } from '../server-directory';
import { StartupError } from '../startup-error';
import { decodeCountryCode, GEOGRAPHY_FILES, type PackedTown } from './data-files';
import { getPackedItem } from './packed-list';
import { findNearestId } from './point-index';
import { findPolygonId } from './polygon-grid';

const MAX_TOWN_DISTANCE_M = 500_000;
const DIRECTIONS = localitySchema.shape.direction.options;

/** Called at start-up, so that no request waits for the disk. */
export const loadGeography = once(() => {
  const directory = getDatasetDirectory('geography');
  if (!existsSync(directory)) {
    throw new StartupError(`The map data in ${directory} is missing. Run \`npm run build\`.`);
  }
  return {
    countryGrid: readFileSync(join(directory, GEOGRAPHY_FILES.countryGrid)),
    townIndex: new Float32Array(readFileSync(join(directory, GEOGRAPHY_FILES.townIndex)).buffer),
    towns: readFileSync(join(directory, GEOGRAPHY_FILES.towns)),
  };
});

/** Covers territorial waters, and is null on the open sea. Of overlapping territories the smallest wins. */
export function findCountryCode(point: Point): string | null {
  const id = findPolygonId(loadGeography().countryGrid, point);
  return id === null ? null : decodeCountryCode(id);
}

export function readTown(index: number): PackedTown {
  return JSON.parse(getPackedItem(loadGeography().towns, index).toString()) as PackedTown;
}

/** Null if no town lies within `MAX_TOWN_DISTANCE_M`. */
export function findLocality({ lat, lng }: Point): Locality | null {
  const index = findNearestId(loadGeography().townIndex, { lat, lng }, MAX_TOWN_DISTANCE_M);
  if (index === null) return null;
  const [town, townLat, townLng] = readTown(index);
  const bearing = getGreatCircleBearing([townLng, townLat], [lng, lat]);
  return {
    town,
    distanceKm: round(distance(townLng, townLat, lng, lat), 1),
    // A bearing near 360° rounds to one past the last direction.
    direction: DIRECTIONS[Math.round((bearing / 360) * DIRECTIONS.length)] ?? 'N',
  };
}
