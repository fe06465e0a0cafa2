import type { Incident } from '@safety/core/incidents/records';
import type { Change, SyncPage } from '@safety/core/protocol/sync';
import { getCacheExpiryTime, RECORD_TYPES, type AnyRecord, type RecordType } from '@safety/core/records';
import { HOUR_MS } from '@safety/core/time';
import type { SyncStage } from '@safety/core/topics';
import { compact, partition, uniq } from 'es-toolkit';
import type { Store, StoreOperation } from '../ports';

/** Incidents are stored apart and loaded last, so that SOS and timers never wait for thousands of them. */
const COLLECTIONS = { position: 'sync', records: 'records', incidents: 'incidents' };
export const CACHE_COLLECTIONS = Object.values(COLLECTIONS);

/** Small enough to parse between two frames on a slow phone. */
export const INCIDENTS_PER_READ = 500;
const PRUNE_INTERVAL_MS = HOUR_MS;

export type RecordKey = Pick<Change, 'type' | 'id'>;

export interface DroppedRecord {
  type: RecordType;
  record: AnyRecord;
}

export interface CacheListener {
  onChange(keys: RecordKey[]): void;
  onResetStart(): void;
  /** Receives the records that the server did not send again after a reset. */
  onResetEnd(droppedRecords: DroppedRecord[]): void;
}

interface CachedRecord {
  type: RecordType;
  record: AnyRecord;
  /** The `SyncPosition.generation` in which the server last sent this record. */
  generation: number;
}

export interface SyncPosition {
  cursor: string | null;
  seq: number;
  /** Increases at each reset. Records of earlier generations stay until the new one is complete. */
  generation: number;
  isComplete: boolean;
  stage?: SyncStage;
  /** When the cache was last known to be current, on the server's clock. */
  lastSyncTime: number | null;
}

const getStoreKey = ({ type, id }: RecordKey): string => `${type}-${id}`;

function getSortKey({ type, record }: CachedRecord): string | undefined {
  return type === 'incident' ? `${(record as Incident).occurredAt} ${record.id}` : undefined;
}

/** The server's records as last synced, in memory and mirrored to the store. */
export class RecordCache {
  position: SyncPosition = { cursor: null, seq: 0, generation: 0, isComplete: false, lastSyncTime: null };
  readonly #recordsByType = new Map(RECORD_TYPES.map((type) => [type, new Map<string, CachedRecord>()]));
  /** Ids that sync has changed while the stored incidents are still loading; null afterwards. */
  #idsChangedWhileLoading: Set<string> | null = new Set();
  /** A failed write is retried with the next one, so the stored cursor never runs ahead of the stored records. */
  readonly #unsavedOperations = new Map<string, StoreOperation>();
  #activeWriteCount = 0;
  #nextPruneTime = 0;

  constructor(
    private readonly store: Store,
    private readonly listener: CacheListener,
  ) {}

  get(type: RecordType, id: string): AnyRecord | undefined {
    return this.#recordsByType.get(type)?.get(id)?.record;
  }

  list(type: RecordType): AnyRecord[] {
    return Array.from(this.#recordsByType.get(type)?.values() ?? [], ({ record }) => record);
  }

  async loadEssentials(now: number): Promise<void> {
    const [positions, storedRecords] = await Promise.all([
      this.store.readCollection(COLLECTIONS.position),
      this.store.readCollection(COLLECTIONS.records),
    ]);
    this.position = (positions[0] as SyncPosition | undefined) ?? this.position;
    this.#nextPruneTime = now + PRUNE_INTERVAL_MS;
    this.#restoreRecords(storedRecords as CachedRecord[], now);
  }

  /** Loads the newest incidents first, and awaits `yieldThread` between reads so that input is handled. */
  async loadIncidents(now: number, yieldThread: () => Promise<void>): Promise<void> {
    try {
      let before: string | undefined;
      do {
        const page = await this.store.readPage(COLLECTIONS.incidents, { before, limit: INCIDENTS_PER_READ });
        this.#restoreRecords(page as CachedRecord[], now);
        const lastOfFullPage = page[INCIDENTS_PER_READ - 1] as CachedRecord | undefined;
        before = lastOfFullPage && getSortKey(lastOfFullPage);
        if (before) await yieldThread();
      } while (before);
    } finally {
      this.#idsChangedWhileLoading = null;
    }
  }

  /** Updates memory at once, and resolves when the store has the page too. */
  applyPage(page: SyncPage, now: number): Promise<void> {
    if (page.reset) this.listener.onResetStart();
    const wasComplete = this.position.isComplete && !page.reset;
    this.position = {
      cursor: page.cursor,
      seq: page.seq,
      generation: this.position.generation + (page.reset ? 1 : 0),
      isComplete: !page.more,
      stage: page.stage,
      lastSyncTime: page.more ? this.position.lastSyncTime : now,
    };
    this.#unsavedOperations.set('position', {
      collection: COLLECTIONS.position,
      key: 'position',
      value: this.position,
    });
    for (const change of page.changes) this.#applyChange(change);
    // Pruning scans every record, so it runs only at the end of a catch-up and once per PRUNE_INTERVAL_MS.
    const removals =
      !page.more && (!wasComplete || now >= this.#nextPruneTime) ? this.#removeObsolete(now) : [];
    const changes = [...page.changes, ...removals];
    // In a flood, repeating every unconfirmed operation would be quadratic. The cursor follows in a later write.
    const isFlood = wasComplete && !page.more && this.#activeWriteCount > 0;
    return this.#publish(changes, isFlood ? uniq(changes.map(getStoreKey)) : undefined);
  }

  /** Applies records that were read outside sync, without moving the cursor. */
  applyChanges(changes: Change[]): Promise<void> {
    for (const change of changes) this.#applyChange(change);
    return this.#publish(changes);
  }

  #restoreRecords(storedRecords: CachedRecord[], now: number): void {
    for (const cached of storedRecords) {
      const { type, record, generation } = cached;
      if (this.#idsChangedWhileLoading?.has(record.id)) continue;
      const isDroppedByReset = this.position.isComplete && generation < this.position.generation;
      if (isDroppedByReset || getCacheExpiryTime(type, record) <= now)
        this.#applyChange({ type, id: record.id, record: null });
      else this.#recordsByType.get(type)?.set(record.id, cached);
    }
    this.listener.onChange(storedRecords.map(({ type, record }) => ({ type, id: record.id })));
  }

  #removeObsolete(now: number): Change[] {
    this.#nextPruneTime = now + PRUNE_INTERVAL_MS;
    const cachedRecords = [...this.#recordsByType.values()].flatMap((records) => [...records.values()]);
    const [dropped, current] = partition(
      cachedRecords,
      ({ generation }) => generation < this.position.generation,
    );
    const expired = current.filter(({ type, record }) => getCacheExpiryTime(type, record) <= now);
    const removals = [...dropped, ...expired].map(({ type, record }) => ({
      type,
      id: record.id,
      record: null,
    }));
    for (const removal of removals) this.#applyChange(removal);
    if (dropped.length > 0) this.listener.onResetEnd(dropped);
    return removals;
  }

  #applyChange({ type, id, record }: Change): void {
    const records = this.#recordsByType.get(type);
    // A newer server may send a record type that this version does not know.
    if (!records) return;
    const cached = record ? { type, record, generation: this.position.generation } : undefined;
    if (cached) records.set(id, cached);
    else records.delete(id);
    this.#idsChangedWhileLoading?.add(id);
    const key = getStoreKey({ type, id });
    this.#unsavedOperations.set(key, {
      collection: type === 'incident' ? COLLECTIONS.incidents : COLLECTIONS.records,
      key,
      value: cached,
      sortKey: cached && getSortKey(cached),
    });
  }

  async #publish(changes: Change[], keysToSave = [...this.#unsavedOperations.keys()]): Promise<void> {
    const operations = compact(keysToSave.map((key) => this.#unsavedOperations.get(key)));
    this.#activeWriteCount += 1;
    // Queued before listeners run, so that a write they retire is deleted only after its record is stored.
    const saving = this.store.write(operations).finally(() => (this.#activeWriteCount -= 1));
    this.listener.onChange(changes);
    await saving;
    for (const operation of operations) {
      if (this.#unsavedOperations.get(operation.key) === operation)
        this.#unsavedOperations.delete(operation.key);
    }
  }
}
