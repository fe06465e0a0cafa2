import type { ImportKind } from '@safety/core/imports/report';
import type { Importer } from './importer';

/** Importers load on first use, so that their parsers cost an idle server no memory. */
export const IMPORTER_LOADERS: Record<ImportKind, () => Promise<Importer>> = {
  incidents: async () => (await import('./incidents/importer')).incidentImporter,
  people: async () => (await import('./people/importer')).peopleImporter,
  places: async () => (await import('./places/importer')).placeImporter,
  hazards: async () => (await import('../hazards/importer')).hazardImporter,
};
