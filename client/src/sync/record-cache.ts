import type { Emergency } from '@safety/core/emergencies/records';
import type { Journey } from '@safety/core/journeys/records';
import type { Incident } from '@safety/core/incidents/records';
import { hasOfflineDataExpired, stripForOffline } from '@safety/core/privacy/offline-expiry';
import type { Change, SyncPage } from '@safety/core/protocol/sync';
import { getCacheExpiryTime, RECORD_TYPES, type AnyRecord, type RecordType } from '@safety/core/records';
import { HOUR_MS } from '@safety/core/time';
import type { SyncStage } from '@safety/core/topics';
import { isEqual, partition, uniq } from 'es-toolkit';
import type { Store, StoreOperation } from '../ports';
import { getRecordFormat, upgradeRecord } from '../storage/record-format';

/** Incidents are stored apart and loaded last, so that SOS and timers never wait for thousands of them. */
const COLLECTIONS = { position: 'sync', records: 'records', incidents: 'incidents' };
export const CACHE_COLLECTIONS = Object.values(COLLECTIONS);

/** Small enough to parse between two frames on a slow phone. */
export const INCIDENTS_PER_READ = 500;
const PRUNE_INTERVAL_MS = HOUR_MS;
/** With more operations than this waiting for the store, a live page is stored without its cursor. */
export const MAX_STORE_BACKLOG = 100;

export type RecordKey = Pick<Change, 'type' | 'id'>;

export interface DroppedRecord {
  type: RecordType;
  record: AnyRecord;
}

export interface CacheListener {
  onChange(keys: RecordKey[]): void;
  onResetStart(): void;
  /** Receives the records that the server did not send again after a reset, and journeys whose departure it lacks. */
  onRecordsLost(droppedRecords: DroppedRecord[]): void;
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
  /** The `getRecordFormat` of the app that synced up to `cursor`. */
  format?: string;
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
  /** The operations in writes that the store has not finished. */
  #backlogCount = 0;

  #nextPruneTime = 0;
  /** The `lastSyncTime` for which `expireOfflineRecords` has run. */
  #expiredSyncTime: number | null = null;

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
    const stored = (positions[0] as SyncPosition | undefined) ?? this.position;
    // Another version of the app has skipped the record types and fields that it did not know.
    const needsResync = stored.cursor !== null && stored.format !== getRecordFormat();
    this.position = needsResync
      ? { ...stored, cursor: null, generation: stored.generation + 1, isComplete: false }
      : stored;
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

  /** Updates memory at once, and resolves when the store has the page's records too. */
  applyPage(page: SyncPage, now: number): Promise<void> {
    if (page.reset) this.listener.onResetStart();
    const wasComplete = this.position.isComplete && !page.reset;
    this.#setPosition({
      cursor: page.cursor,
      seq: page.seq,
      generation: this.position.generation + (page.reset ? 1 : 0),
      format: getRecordFormat(),
      isComplete: !page.more,
      stage: page.stage,
      lastSyncTime: page.more ? this.position.lastSyncTime : now,
    });
    const revertedJourneys = this.#listRevertedJourneys(page.changes);
    for (const change of page.changes) this.#applyChange(change);
    if (revertedJourneys.length > 0) this.listener.onRecordsLost(revertedJourneys);
    // Pruning scans every record, so it runs only at the end of a catch-up and once per PRUNE_INTERVAL_MS.
    const removals =
      !page.more && (!wasComplete || now >= this.#nextPruneTime) ? this.#removeObsolete(now) : [];
    const changes = [...page.changes, ...removals];
    // A cursor is written with every unsaved record, which in a flood would repeat them all for each page.
    const defersCursor = wasComplete && !page.more && this.#backlogCount > MAX_STORE_BACKLOG;
    return defersCursor ? this.#publish(changes, this.#listOperations(changes)) : this.#publish(changes);
  }

  /** Applies records that were read outside sync, without moving the cursor. */
  applyChanges(changes: Change[]): Promise<void> {
    for (const change of changes) this.#applyChange(change);
    return this.#publish(changes);
  }

  /** Removes colleagues' positions and closed emergencies once the last sync is too long ago. */
  async expireOfflineRecords(userId: string, now: number): Promise<void> {
    const { lastSyncTime, generation } = this.position;
    if (!hasOfflineDataExpired(lastSyncTime, now) || lastSyncTime === this.#expiredSyncTime) return;
    this.#expiredSyncTime = lastSyncTime;
    const openEmergencyIds = new Set(
      (this.list('emergency') as Emergency[]).filter(({ closedAt }) => !closedAt).map(({ id }) => id),
    );
    const changes = RECORD_TYPES.flatMap((type) =>
      this.list(type).flatMap((record) => {
        const stripped = stripForOffline(type, record, { userId, openEmergencyIds });
        return isEqual(stripped, record) ? [] : [{ type, id: record.id, record: stripped }];
      }),
    );
    if (changes.length === 0) return;
    for (const change of changes) this.#applyChange(change);
    // The server sends again only what has changed since a cursor.
    this.#setPosition({ ...this.position, cursor: null, generation: generation + 1, isComplete: false });
    await this.#publish(changes);
  }

  /** Stores the matching records in an emptied cache, so that its first sync reports those that the server lacks. */
  storeAsOutdated(types: readonly RecordType[], isKept: (record: AnyRecord) => boolean): Promise<void> {
    const keptRecords = types.flatMap((type) =>
      this.list(type)
        .filter(isKept)
        .map((record) => ({ type, record, generation: -1 })),
    );
    return this.store.write(
      keptRecords.map((value) => ({
        collection: COLLECTIONS.records,
        key: getStoreKey({ type: value.type, id: value.record.id }),
        value,
      })),
    );
  }

  #setPosition(position: SyncPosition): void {
    this.position = position;
    this.#unsavedOperations.set('position', {
      collection: COLLECTIONS.position,
      key: 'position',
      value: position,
    });
  }

  #restoreRecords(storedRecords: CachedRecord[], now: number): void {
    for (const { type, record: stored, generation } of storedRecords) {
      if (this.#idsChangedWhileLoading?.has(stored.id)) continue;
      const record = this.#readStoredRecord({ type, record: stored, generation });
      if (record && getCacheExpiryTime(type, record) > now)
        this.#recordsByType.get(type)?.set(record.id, { type, record, generation });
      else this.#applyChange({ type, id: stored.id, record: null });
    }
    this.listener.onChange(storedRecords.map(({ type, record }) => ({ type, id: record.id })));
  }

  /** A record of an earlier generation is kept only until the new one is complete, and may be in another format. */
  #readStoredRecord({ type, record, generation }: CachedRecord): AnyRecord | undefined {
    if (generation >= this.position.generation) return record;
    return this.position.isComplete ? undefined : upgradeRecord(type, record);
  }

  /** The cached journeys that `changes` put back to before their departure, as only a restore from backup does. */
  #listRevertedJourneys(changes: Change[]): DroppedRecord[] {
    return changes.flatMap(({ type, id, record }) => {
      if (type !== 'journey' || (record as Journey | null)?.state !== 'planned') return [];
      const cached = this.#recordsByType.get(type)?.get(id);
      const isOutdated = cached !== undefined && cached.generation < this.position.generation;
      return isOutdated && (cached.record as Journey).departedAt ? cached : [];
    });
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
    if (dropped.length > 0) this.listener.onRecordsLost(dropped);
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

  #listOperations(changes: Change[]): StoreOperation[] {
    return uniq(changes.map(getStoreKey)).flatMap((key) => this.#unsavedOperations.get(key) ?? []);
  }

  async #publish(changes: Change[], operations = [...this.#unsavedOperations.values()]): Promise<void> {
    this.#backlogCount += operations.length;
    // Queued before listeners run, so that a write they retire is deleted only after its record is stored.
    const saving = this.store.write(operations).finally(() => (this.#backlogCount -= operations.length));
    this.listener.onChange(changes);
    await saving;
    for (const operation of operations) {
      if (this.#unsavedOperations.get(operation.key) === operation)
        this.#unsavedOperations.delete(operation.key);
    }
  }
}
