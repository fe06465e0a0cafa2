import type { ImportKind } from '@safety/core/imports/report';
import type { Importer } from './importer';

/** Importers load on first use, so that their parsers cost an idle server no memory. */
export const IMPORTER_LOADERS: Partial<Record<ImportKind, () => Promise<Importer>>> = {
  hazards: async () => (await import('../hazards/importer')).hazardImporter,
};
