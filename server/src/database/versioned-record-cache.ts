import type { AnyRecord, RecordOf, RecordType } from '@safety/core/records';
import { MINUTE_MS } from '@safety/core/time';
import { compact, keyBy, memoize } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { formatOpaqueArray, prepareStatement, type Connection } from './connection';
import { getTableName, type RecordStore } from './record-store';

const MAX_CACHED_RECORDS = 10_000;

const getVersionsStatement = memoize((type: RecordType) =>
  prepareStatement<{ id: string; version: string }>(`
    SELECT record.* FROM unnest(${formatOpaqueArray('$2')}) AS requested(id), LATERAL (
      SELECT id, xmin::text AS version FROM ${getTableName(type)} WHERE org_id = $1 AND id = requested.id LIMIT 1
    ) AS record`),
);

/**
 * For committed records that many readers load at about the same time. It is never stale, because the
 * database names each row's version on every read. Readers share the objects, and must not change them.
 */
export class VersionedRecordCache {
  readonly #records = new LRUCache<string, AnyRecord>({
    // `max` would allocate every slot at start-up.
    maxSize: MAX_CACHED_RECORDS,
    sizeCalculation: () => 1,
    ttl: 2 * MINUTE_MS,
    ttlAutopurge: true,
  });

  constructor(private readonly store: RecordStore) {}

  async load<Type extends RecordType>(
    connection: Connection,
    orgId: string,
    type: Type,
    ids: string[],
  ): Promise<RecordOf<Type>[]> {
    const versions = await connection.execute(getVersionsStatement(type), [orgId, ids]);
    const entries = versions.map(({ id, version }) => {
      const key = `${orgId} ${type} ${id} ${version}`;
      return { id, key, record: this.#records.get(key) };
    });

    const misses = entries.filter(({ record }) => !record);
    if (misses.length > 0) {
      const loaded: AnyRecord[] = await this.store.load(
        connection,
        orgId,
        type,
        misses.map(({ id }) => id),
      );
      const loadedById = keyBy(loaded, ({ id }) => id);
      for (const miss of misses) {
        miss.record = loadedById[miss.id];
        this.#records.set(miss.key, miss.record);
      }
    }
    return compact(entries.map(({ record }) => record)) as RecordOf<Type>[];
  }
}
