import { hash } from 'node:crypto';
import { compact, groupBy, once, sortBy, sumBy } from 'es-toolkit';
import type { ImportEntry } from '../../../formats/import-entry';
import type { ImportContext } from '../../importer';
import { KeyIndex } from '../../key-index';
import type { IncidentItem } from '../read-incident';
import type { Reading, ReadRow } from './readings';
import { getIncidentId, ID_SUFFIX_LENGTH, isSameRow } from './row-identity';
import { findByIdPrefix, getIdPrefix, type StoredIncident } from './stored-incidents';

const BATCH_LIMITS = { entryCount: 500, textLength: 128 * 1024 };

type Entry = ImportEntry<IncidentItem>;
type ItemEntry = Extract<Entry, { item: unknown }>;

export interface MatchContext {
  context: ImportContext;
  /** The source's name first, then any under which its rows were imported before. */
  sourceNames: [string, ...string[]];
  earlierReadings: Reading[];
  /** If the id column has never changed, a row with an id needs no look-up. */
  trustsIds: boolean;
  /** Starts from the file's first row on each call. */
  readEntries: () => AsyncIterable<Entry>;
}

function isEqualToRow({ source }: StoredIncident, { identity }: IncidentItem): boolean {
  return source.externalId === identity.externalId;
}

/** An id alone does not prove that a stored incident is this row's, since every log has a row 1. */
function wasReadAs({ identity, event }: ReadRow, stored: StoredIncident): boolean {
  const isSameEvent = event.occurredAt === stored.occurredAt && event.lat === stored.lat;
  return isSameRow(identity, stored.source.externalId) && (identity.key !== null || isSameEvent);
}

/** A row that was edited keeps the id of its first version, which a later row may equal. */
function findFreeId(id: string, storedIncidents: StoredIncident[]): string {
  if (!storedIncidents.some((stored) => stored.id === id)) return id;
  return findFreeId(getIdPrefix(id) + hash('sha256', id).slice(0, ID_SUFFIX_LENGTH), storedIncidents);
}

/**
 * A row is the stored incident that equals it. Otherwise it takes over one that no row of the file equals:
 * one that an earlier reading made from it, or one of its source with its key, of which it is an edit.
 */
class RowMatcher {
  /** The external ids that belong to a row. It takes a pass over the file, which most imports never need. */
  readonly #loadTakenIds = once(async () => {
    const index = new KeyIndex();
    for await (const entry of this.match.readEntries())
      if ('item' in entry) index.addKey(entry.item.identity.externalId, entry.row);
    return index;
  });

  constructor(private readonly match: MatchContext) {}

  /** Sets the id of each item's incident. */
  async matchBatch(entries: ItemEntry[]): Promise<void> {
    const { context, earlierReadings, sourceNames } = this.match;
    const ownIds = entries.map(({ item }) => item.incident.id);
    const storedByPrefix = groupBy(await findByIdPrefix(context, ownIds), ({ id }) => getIdPrefix(id));
    const listStored = (id: string): StoredIncident[] => storedByPrefix[getIdPrefix(id)] ?? [];

    const searches = entries.map(({ row, item }) => {
      const isStored = listStored(item.incident.id).some((stored) => isEqualToRow(stored, item));
      const versions = isStored ? [] : compact(earlierReadings.map((reading) => reading.readRow(item.cells)));
      return { row, item, versions, ids: versions.map(({ identity }) => getIncidentId(identity, sourceNames[0])) };
    });
    const earlierIds = searches.flatMap(({ item, ids }) => ids.filter((id) => id !== item.incident.id));
    Object.assign(
      storedByPrefix,
      groupBy(await findByIdPrefix(context, earlierIds), ({ id }) => getIdPrefix(id)),
    );

    for (const { row, item, versions, ids } of searches) {
      const candidates = sortBy([item.incident.id, ...ids].flatMap(listStored), ['id']);
      if (candidates.length > 0) item.incident.id = await this.#chooseId(row, item, versions, candidates);
    }
  }

  async #chooseId(
    row: number,
    item: IncidentItem,
    versions: ReadRow[],
    candidates: StoredIncident[],
  ): Promise<string> {
    const equalIncident = candidates.find((stored) => isEqualToRow(stored, item));
    if (equalIncident) return equalIncident.id;
    const { key } = item.identity;
    const isEditedFrom = ({ source }: StoredIncident): boolean =>
      key !== null &&
      (source.externalId === key ||
        (source.externalId.startsWith(key) && this.match.sourceNames.includes(source.name)));
    const predecessors = [
      ...candidates.filter((stored) => versions.some((version) => wasReadAs(version, stored))),
      ...candidates.filter(isEditedFrom),
    ];
    for (const { id, source } of predecessors) {
      const isTaken = (await this.#loadTakenIds()).addKey(source.externalId, row) !== null;
      if (!isTaken) return id;
    }
    return findFreeId(item.incident.id, candidates);
  }
}

/** The file's entries, in which a row that is already stored has the id of its incident. */
export async function* readMatchedEntries(match: MatchContext): AsyncGenerator<Entry> {
  const matcher = new RowMatcher(match);
  const batch: ItemEntry[] = [];
  let textLength = 0;
  for await (const entry of match.readEntries()) {
    if (!('item' in entry) || (match.trustsIds && entry.item.identity.key === null)) {
      yield entry;
      continue;
    }
    batch.push(entry);
    textLength += sumBy(entry.item.cells, ({ length }) => length);
    if (batch.length < BATCH_LIMITS.entryCount && textLength < BATCH_LIMITS.textLength) continue;
    await matcher.matchBatch(batch);
    yield* batch.splice(0);
    textLength = 0;
  }
  await matcher.matchBatch(batch);
  yield* batch;
}
