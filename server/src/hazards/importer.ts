import { Problem } from '@safety/core/problem';
import type { Importer } from '../imports/importer';
import { upsertIncidents, type ImportedIncident } from '../imports/incidents/upsert-incidents';

export const hazardImporter: Importer<ImportedIncident> = {
  readEntries() {
    throw new Problem('unsupported_media', 'This is not a known hazard format.');
  },
  writeItems: upsertIncidents,
  describeItem: ({ title }) => ({ Title: title }),
};
