import { localitySchema, type Locality, type Point } from '@safety/core/geography/position';
import { memoize, once, round } from 'es-toolkit';
import { around, distance } from 'geokdbush';
import { getGreatCircleBearing } from 'geolib';
import KDBush from 'kdbush';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getDatasetDirectory } from '../server-directory';
import { StartupError } from '../startup-error';
import { decodeCountryCode, GEOGRAPHY_FILES, type PackedTown } from './data-files';
import { getPackedItem } from './packed-list';
import { findPolygonId } from './polygon-grid';

const MAX_TOWN_DISTANCE_KM = 500;
const CELL_SIZE_DEGREES = 3;
/** No point of a cell is further than this from its center. */
const CELL_RADIUS_KM = 240;
const DIRECTIONS = localitySchema.shape.direction.options;

/** Called at start-up, so that no request waits for the disk. */
export const loadGeography = once(() => {
  const directory = getDatasetDirectory('geography');
  if (!existsSync(directory)) {
    throw new StartupError(`The map data in ${directory} is missing. Run \`npm run build\`.`);
  }
  return {
    countryGrid: readFileSync(join(directory, GEOGRAPHY_FILES.countryGrid)),
    townIndex: KDBush.from(readFileSync(join(directory, GEOGRAPHY_FILES.townIndex)).buffer),
    towns: readFileSync(join(directory, GEOGRAPHY_FILES.towns)),
  };
});

/** Covers territorial waters, and is null on the open sea. Of overlapping territories the smallest wins. */
export function findCountryCode(point: Point): string | null {
  const id = findPolygonId(loadGeography().countryGrid, point);
  return id === null ? null : decodeCountryCode(id);
}

/** Memoized, because a search that finds nothing takes five times as long as one on land. */
const isCellInTownRange = memoize(
  ({ lat, lng }: Point) =>
    around(loadGeography().townIndex, lng, lat, 1, MAX_TOWN_DISTANCE_KM + CELL_RADIUS_KM).length > 0,
  { getCacheKey: ({ lat, lng }: Point) => lat * 1000 + lng },
);

const roundToCell = (degrees: number): number => Math.round(degrees / CELL_SIZE_DEGREES) * CELL_SIZE_DEGREES;

export function readTown(index: number): PackedTown {
  return JSON.parse(getPackedItem(loadGeography().towns, index).toString()) as PackedTown;
}

/** Null if no town lies within `MAX_TOWN_DISTANCE_KM`. */
export function findLocality({ lat, lng }: Point): Locality | null {
  if (!isCellInTownRange({ lat: roundToCell(lat), lng: roundToCell(lng) })) return null;
  const [index] = around(loadGeography().townIndex, lng, lat, 1, MAX_TOWN_DISTANCE_KM);
  if (index === undefined) return null;
  const [town, townLat, townLng] = readTown(index);
  const bearing = getGreatCircleBearing([townLng, townLat], [lng, lat]);
  return {
    town,
    distanceKm: round(distance(townLng, townLat, lng, lat), 1),
    // A bearing near 360° rounds to one past the last direction.
    direction: DIRECTIONS[Math.round((bearing / 360) * DIRECTIONS.length)] ?? 'N',
  };
}
