import type { Change, SyncPage } from '@safety/core/protocol/sync';
import { getCacheExpiryTime, RECORD_TYPES, type AnyRecord, type RecordType } from '@safety/core/records';
import { partition } from 'es-toolkit';
import type { Store, StoreOperation } from '../ports';

/** Incidents are stored apart and loaded last, so that SOS and timers never wait for thousands of them. */
const COLLECTIONS = { position: 'sync', records: 'records', incidents: 'incidents' };
export const CACHE_COLLECTIONS = Object.values(COLLECTIONS);

export interface DroppedRecord {
  type: RecordType;
  record: AnyRecord;
}

export interface CacheListener {
  onChange(types: RecordType[]): void;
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
  /** When the cache was last known to be current, on the server's clock. */
  lastSyncTime: number | null;
}

/** The server's records as last synced, in memory and mirrored to the store. */
export class RecordCache {
  position: SyncPosition = { cursor: null, seq: 0, generation: 0, isComplete: false, lastSyncTime: null };
  readonly #recordsByType = new Map(RECORD_TYPES.map((type) => [type, new Map<string, CachedRecord>()]));
  /** Ids that sync has changed while the stored incidents are still loading; null afterwards. */
  #idsChangedWhileLoading: Set<string> | null = new Set();
  /** A failed write is retried with the next one, so the stored cursor never runs ahead of the stored records. */
  readonly #unsavedOperations = new Map<string, StoreOperation>();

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
    const [positions] = await Promise.all([
      this.store.readCollection(COLLECTIONS.position),
      this.#load(COLLECTIONS.records, now),
    ]);
    this.position = (positions[0] as SyncPosition | undefined) ?? this.position;
    this.listener.onChange(RECORD_TYPES);
  }

  async loadIncidents(now: number): Promise<void> {
    try {
      await this.#load(COLLECTIONS.incidents, now);
    } finally {
      this.#idsChangedWhileLoading = null;
      this.listener.onChange(['incident']);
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
      lastSyncTime: page.more ? this.position.lastSyncTime : now,
    };
    this.#unsavedOperations.set('position', {
      collection: COLLECTIONS.position,
      key: 'position',
      value: this.position,
    });
    for (const change of page.changes) this.#applyChange(change);
    // Scanning every record is left to the end of a catch-up and to heartbeats.
    const removals =
      !page.more && (!wasComplete || page.changes.length === 0) ? this.#removeObsolete(now) : [];
    return this.#publish([...page.changes, ...removals]);
  }

  /** Applies records that were read outside sync, without moving the cursor. */
  applyChanges(changes: Change[]): Promise<void> {
    for (const change of changes) this.#applyChange(change);
    return this.#publish(changes);
  }

  async #load(collection: string, now: number): Promise<void> {
    for (const cached of (await this.store.readCollection(collection)) as CachedRecord[]) {
      const { type, record } = cached;
      if (this.#idsChangedWhileLoading?.has(record.id)) continue;
      if (getCacheExpiryTime(type, record) > now) this.#recordsByType.get(type)?.set(record.id, cached);
      else this.#applyChange({ type, id: record.id, record: null });
    }
  }

  #removeObsolete(now: number): Change[] {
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
    const key = `${type}-${id}`;
    this.#unsavedOperations.set(key, {
      collection: type === 'incident' ? COLLECTIONS.incidents : COLLECTIONS.records,
      key,
      value: cached,
    });
  }

  async #publish(changes: Change[]): Promise<void> {
    const operations = [...this.#unsavedOperations.values()];
    // Queued before listeners run, so that a write they retire is deleted only after its record is stored.
    const saving = this.store.write(operations);
    this.listener.onChange([...new Set(changes.map(({ type }) => type))]);
    await saving;
    for (const operation of operations) {
      if (this.#unsavedOperations.get(operation.key) === operation)
        this.#unsavedOperations.delete(operation.key);
    }
  }
}
