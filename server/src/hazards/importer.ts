import { buffer as readBuffer } from 'node:stream/consumers';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { Problem } from '@safety/core/problem';
import type { Importer } from '../imports/importer';
import { DEFAULT_CATEGORIES } from '../incidents/categories';
import { planHazards, type HazardItem } from './chains/plan-hazards';
import { MAX_DOCUMENT_BYTES, readHazardDocument } from './formats/read-document';

const SUBSCRIBE_ADVICE = 'Subscribe to its address under Hazard feeds, which follows the links.';

export const hazardImporter: Importer<HazardItem> = {
  optionNames: [],
  async *readEntries(file) {
    file.assertMaxSize(MAX_DOCUMENT_BYTES);
    const { format, entries } = await readHazardDocument(await readBuffer(file.readBlocks()));
    if (entries.length > 0 && entries.every((entry) => 'link' in entry))
      throw new Problem('invalid', `This file is only an index of links to alerts. ${SUBSCRIBE_ADVICE}`);

    yield { format };
    for (const [index, entry] of entries.entries()) {
      const row = index + 1;
      if ('message' in entry)
        yield { row, item: { message: entry.message, initialStatus: 'verified' }, notes: entry.notes };
      else if ('link' in entry)
        yield { row, reason: `The feed only links to this alert. ${SUBSCRIBE_ADVICE}` };
      else yield { row, ...entry };
    }
  },

  planItems: planHazards,

  describeItem: ({ message: { hazard, sentAt } }) => ({
    Title: hazard?.title ?? 'Cancellation',
    Time: hazard?.occurredAt ?? sentAt,
    Category: hazard ? DEFAULT_CATEGORIES[hazard.category].name : '',
    Severity: String(hazard?.severity ?? ''),
    Position:
      hazard && !isUnplaced(hazard) ? `${hazard.lat}, ${hazard.lng}${hazard.area ? ' (area)' : ''}` : '',
    'In force until': hazard?.inForceUntil ?? '',
  }),
};
