import { buffer as readBuffer } from 'node:stream/consumers';
import { isUnplaced } from '@safety/core/incidents/unplaced';
import { Problem } from '@safety/core/problem';
import type { ImportEntry } from '../formats/import-entry';
import type { Importer } from '../imports/importer';
import { DEFAULT_CATEGORIES } from '../incidents/categories';
import { planHazards, type HazardItem } from './chains/plan-hazards';
import { MAX_DOCUMENT_BYTES, readHazardDocument } from './formats/read-document';
import type { HazardEntry } from './hazard';

const SUBSCRIBE_ADVICE = 'Subscribe to its address under Hazard feeds, which follows the links.';

function toImportEntry(entry: HazardEntry, row: number): ImportEntry<HazardItem> {
  if ('message' in entry)
    return { row, item: { message: entry.message, initialStatus: 'verified' }, notes: entry.notes };
  if ('link' in entry) return { row, reason: `The feed only links to this alert. ${SUBSCRIBE_ADVICE}` };
  return 'reason' in entry ? { row, reason: entry.reason } : { row, note: entry.note };
}

export const hazardImporter: Importer<HazardItem> = {
  optionNames: [],
  async *readEntries(file) {
    file.assertMaxSize(MAX_DOCUMENT_BYTES);
    const { format, entries } = await readHazardDocument(await readBuffer(file.readBlocks()));
    if (entries.length > 0 && entries.every((entry) => 'link' in entry))
      throw new Problem('invalid', `This file is only an index of links to alerts. ${SUBSCRIBE_ADVICE}`);

    yield [{ format }, ...entries.map((entry, index) => toImportEntry(entry, index + 1))];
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
