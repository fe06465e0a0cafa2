import { writeFileSync } from 'node:fs';
import { encodeCountryCode, GEOGRAPHY_FILES, type PackedTown } from '../data-files';
import { packList } from '../packed-list';
import { createPointIndex } from '../point-index';
import { packPolygonGrid } from './pack-polygon-grid';
import { readCountries, readTowns } from './source-data';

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
  writeFileSync(GEOGRAPHY_FILES.townIndex, createPointIndex(towns.map(([, lat, lng]) => ({ lat, lng }))));
  writeFileSync(GEOGRAPHY_FILES.towns, packList(towns.map((town) => Buffer.from(JSON.stringify(town)))));
}

writeCountries();
writeTowns();
