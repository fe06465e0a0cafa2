import KDBush from 'kdbush';
import { writeFileSync } from 'node:fs';
import { encodeCountryCode, GEOGRAPHY_FILES, type PackedTown } from '../data-files';
import { packList } from '../packed-list';
import { packPolygonGrid } from './pack-polygon-grid';
import { readCountries, readTowns } from './source-data';

const TOWN_INDEX_NODE_SIZE = 8;

function writeCountries(): void {
  const areas = readCountries().map(({ code, polygons }) => ({ id: encodeCountryCode(code), polygons }));
  writeFileSync(GEOGRAPHY_FILES.countryGrid, packPolygonGrid(areas));
}

function writeTowns(): void {
  const towns = readTowns().map(({ name, loc }): PackedTown => [
    name,
    loc.coordinates[1],
    loc.coordinates[0],
  ]);
  const index = new KDBush(towns.length, TOWN_INDEX_NODE_SIZE, Float32Array);
  for (const [, lat, lng] of towns) index.add(lng, lat);
  writeFileSync(GEOGRAPHY_FILES.townIndex, new Uint8Array(index.finish().data));
  writeFileSync(GEOGRAPHY_FILES.towns, packList(towns.map((town) => Buffer.from(JSON.stringify(town)))));
}

writeCountries();
writeTowns();
