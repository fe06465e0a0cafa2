import { hash } from 'node:crypto';
import { compact, groupBy, once, partition, sumBy, uniq } from 'es-toolkit';
import type { ImportEntry } from '../../formats/import-entry';
import type { ImportContext } from '../importer';
import { KeyIndex } from '../key-index';
import type { IncidentItem } from './read-incident';
import type { Reading, ReadRow } from './identity/readings';
import { getIncidentId, ID_SUFFIX_LENGTH, isSameRow } from './identity/row-identity';
import {
  findByIdPrefix,
  getIdPrefix,
  hasImportedIncidents,
  MAX_INCIDENTS_PER_PREFIX,
  type StoredIncident,
} from './identity/stored-incidents';

const BATCH_LIMITS = { entryCount: 500, textLength: 128 * 1024 };

type Entry = ImportEntry<IncidentItem>;
type ItemEntry = Extract<Entry, { item: unknown }>;

export interface MatchContext {
  context: ImportContext;
  sourceName: string;
  /** The names under which the source had incidents before this import. */
  storedSourceNames: string[];
  earlierReadings: Reading[];
  /** If the id column has never changed, a row with an id needs no look-up. */
  trustsIds: boolean;
  /** Starts from the file's first row on each call. */
  readEntries: () => AsyncIterable<Entry[]>;
}

function isEqualToRow({ source }: StoredIncident, { identity }: IncidentItem): boolean {
  return source.externalId === identity.externalId;
}

/** An id alone does not prove that a stored incident is this row's, since every log has a row 1. */
function wasReadAs({ identity, event }: ReadRow, stored: StoredIncident): boolean {
  const isSameEvent = event.occurredAt === stored.occurredAt && event.lat === stored.lat;
  return isSameRow(identity, stored.source.externalId) && (identity.key !== null || isSameEvent);
}

/** The incidents that share a prefix with one of `ids`. A group that was cut short still has the exact matches. */
async function loadGroups(context: ImportContext, ids: string[]): Promise<Record<string, StoredIncident[]>> {
  const incidents = await findByIdPrefix(context, ids.map(getIdPrefix));
  const groups = groupBy(incidents, ({ id }) => getIdPrefix(id));
  const truncatedIds = ids.filter((id) => groups[getIdPrefix(id)]?.length === MAX_INCIDENTS_PER_PREFIX);
  for (const incident of await findByIdPrefix(context, truncatedIds))
    groups[getIdPrefix(incident.id)]?.push(incident);
  return groups;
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
    for await (const entries of this.match.readEntries()) {
      for (const entry of entries)
        if ('item' in entry) index.addKey(entry.item.identity.externalId, entry.row);
    }
    return index;
  });

  constructor(private readonly match: MatchContext) {}

  /** Sets the id of each item's incident. */
  async matchBatch(entries: ItemEntry[]): Promise<void> {
    const { context, earlierReadings, sourceName } = this.match;
    const storedByPrefix = await loadGroups(
      context,
      entries.map(({ item }) => item.incident.id),
    );
    const listStored = (ids: string[]): StoredIncident[] =>
      uniq(ids.map(getIdPrefix)).flatMap((prefix) => storedByPrefix[prefix] ?? []);

    const searches = entries.map(({ row, item }) => {
      const isStored = listStored([item.incident.id]).some((stored) => isEqualToRow(stored, item));
      const versions = isStored ? [] : compact(earlierReadings.map((reading) => reading.readRow(item.cells)));
      return {
        row,
        item,
        versions,
        ids: versions.map(({ identity }) => getIncidentId(identity, sourceName)),
      };
    });
    const earlierIds = searches.flatMap(({ item, ids }) =>
      ids.filter(
        (id) => getIdPrefix(id) !== getIdPrefix(item.incident.id) && !(getIdPrefix(id) in storedByPrefix),
      ),
    );
    Object.assign(storedByPrefix, await loadGroups(context, earlierIds));

    for (const { row, item, versions, ids } of searches) {
      const candidates = listStored([item.incident.id, ...ids]);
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
        (source.externalId.startsWith(key) && this.match.storedSourceNames.includes(source.name)));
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
export async function* readMatchedEntries(match: MatchContext): AsyncGenerator<Entry[]> {
  const matcher = new RowMatcher(match);
  const hasCandidates = await hasImportedIncidents(match.context);
  const needsMatch = (entry: Entry): entry is ItemEntry =>
    hasCandidates && 'item' in entry && !(match.trustsIds && entry.item.identity.key === null);
  const batch: ItemEntry[] = [];
  let textLength = 0;
  for await (const entries of match.readEntries()) {
    const [unmatchedEntries, otherEntries] = partition(entries, needsMatch);
    yield otherEntries;
    batch.push(...unmatchedEntries);
    textLength += sumBy(unmatchedEntries, ({ item }) => sumBy(item.cells, ({ length }) => length));
    if (batch.length < BATCH_LIMITS.entryCount && textLength < BATCH_LIMITS.textLength) continue;
    await matcher.matchBatch(batch);
    yield batch.splice(0);
    textLength = 0;
  }
  await matcher.matchBatch(batch);
  yield batch;
}
