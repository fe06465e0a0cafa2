import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

export type DatasetName = 'geography' | 'basemap';

// Resolved through the package, because this module's own path differs between source and bundle.
export const SERVER_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@safety/server/package.json'),
);

/** Where `ensureMapData` writes a dataset. */
export function getDatasetDirectory(name: DatasetName): string {
  return join(SERVER_DIRECTORY, 'dist', 'map-data', name);
}
