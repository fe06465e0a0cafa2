import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import { Archive } from '../../formats/files/archive';
import { readGeoJsonFeatures } from '../../formats/files/geojson';
import type { ImportFile } from '../../formats/files/import-file';
import { readXmlFeatures, type FeatureSource } from './xml-features';

export interface FeatureFormat {
  name: string;
  /** Starts from the first feature on each call. */
  readFeatures: () => AsyncIterable<FeatureSource>;
}

function listKmlPaths(archive: Archive): string[] {
  return archive.listPaths().filter((path) => /\.kml$/i.test(path) && !path.startsWith('__MACOSX/'));
}

async function containsKml(file: ImportFile): Promise<boolean> {
  const archive = await Archive.open(file);
  archive.close();
  return listKmlPaths(archive).length > 0;
}

async function* readKmzFeatures(file: ImportFile): AsyncGenerator<FeatureSource> {
  const archive = await Archive.open(file);
  try {
    const paths = listKmlPaths(archive);
    archive.assertMaxExpandedSize(paths, IMPORT_LIMITS.placesFileBytes);
    for (const path of paths) yield* readXmlFeatures(archive.readBlocks(path));
  } finally {
    archive.close();
  }
}

async function* readJsonFeatures(file: ImportFile): AsyncGenerator<FeatureSource> {
  const limits = { bytes: IMPORT_LIMITS.placeBytes, values: IMPORT_LIMITS.placeJsonValues };
  for await (const feature of readGeoJsonFeatures(file, limits)) yield { readFeature: () => feature };
}

/** Null for a file that can only be a sheet. */
export async function detectFeatureFormat(file: ImportFile): Promise<FeatureFormat | null> {
  const syntax = await file.detectSyntax();
  if (syntax === 'xml') return { name: 'KML or GPX', readFeatures: () => readXmlFeatures(file.readBlocks()) };
  if (syntax === 'json') return { name: 'GeoJSON', readFeatures: () => readJsonFeatures(file) };
  if (syntax === 'zip' && (await containsKml(file)))
    return { name: 'KMZ', readFeatures: () => readKmzFeatures(file) };
  return null;
}
