import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import { formatProperty, readGeoJsonFeatures, type RawFeature } from '../files/geojson';
import type { ImportFile } from '../files/import-file';
import { FEATURE_HEADERS, type Sheet } from './sheet';

const FEATURE_LIMITS = { bytes: IMPORT_LIMITS.rowBytes, values: IMPORT_LIMITS.rowNodes };

function getPointCoordinates({ geometry }: RawFeature): unknown[] {
  const coordinates: unknown[] = Array.isArray(geometry?.coordinates) ? geometry.coordinates : [];
  if (geometry?.type === 'MultiPoint' && coordinates.length === 1) return coordinates.flat();
  return geometry?.type === 'Point' ? coordinates : [];
}

function getValuesByHeader(feature: RawFeature): Map<string, unknown> {
  const [lng, lat] = getPointCoordinates(feature);
  const values = new Map(Object.entries(feature.properties));
  if (feature.id !== undefined) values.set(FEATURE_HEADERS.id, feature.id);
  if (lng !== undefined) values.set(FEATURE_HEADERS.lat, lat).set(FEATURE_HEADERS.lng, lng);
  return values;
}

/** Presents features as rows, numbered from 1, below a header row 0 with the names of all their properties. */
export async function openGeoJsonSheet(file: ImportFile): Promise<Sheet> {
  const headerSet = new Set<string>();
  for await (const feature of readGeoJsonFeatures(file, FEATURE_LIMITS)) {
    for (const header of getValuesByHeader(feature).keys()) headerSet.add(header);
    if (headerSet.size > IMPORT_LIMITS.columns) break;
  }
  const headers = [...headerSet];
  return {
    syntax: 'GeoJSON',
    async *readRows() {
      let number = 0;
      yield [{ number, cells: headers }];
      for await (const feature of readGeoJsonFeatures(file, FEATURE_LIMITS)) {
        const values = getValuesByHeader(feature);
        number += 1;
        yield [{ number, cells: headers.map((header) => formatProperty(values.get(header))) }];
      }
    },
  };
}
