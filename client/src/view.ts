import type { User } from '@safety/core/accounts/records';
import { getCommand } from '@safety/core/commands';
import type { AnyRecord, RecordOf, RecordType } from '@safety/core/records';
import { groupBy, isEqual, memoize, union } from 'es-toolkit';
import { ChangeLog } from './change-log';
import { isPending, type OutboxEntry } from './outbox/outbox-entry';
import { QueryResult, type RecordQuery } from './record-query';
import type { RecordCache, RecordKey } from './sync/record-cache';

/** By record id; undefined hides a record whose deletion is queued. */
type Overrides = Map<string, AnyRecord | undefined>;

interface CachedResult<Type extends RecordType> {
  result: QueryResult<Type>;
  /** The `ChangeLog.version` that `result` reflects. */
  version: number;
}

/**
 * What screens show: the server's records with the outbox's writes applied.
 * `get`, `list` and `select` return the same object until it changes, as `useSyncExternalStore` requires.
 */
export class View {
  readonly #listeners = new Set<() => void>();
  readonly #lists = new Map<RecordType, AnyRecord[]>();
  readonly #overridesByType = new Map<RecordType, Overrides>();
  readonly #resultsByQuery = new WeakMap<object, unknown>();
  readonly #getChangeLog = memoize<(type: RecordType) => ChangeLog>(() => new ChangeLog());

  constructor(
    private readonly cache: Pick<RecordCache, 'get' | 'list'>,
    private readonly reportError: (error: unknown) => void,
  ) {}

  readonly subscribe = (listener: () => void): (() => void) => {
    this.#listeners.add(listener);
    return () => this.#listeners.delete(listener);
  };

  get<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    return this.#resolve(this.#overridesByType, type, id);
  }

  /** In no particular order. */
  list<Type extends RecordType>(type: Type): readonly RecordOf<Type>[] {
    const records = this.#lists.get(type) ?? this.#buildList(type);
    this.#lists.set(type, records);
    return records as RecordOf<Type>[];
  }

  /** Increases whenever a record of `type` changes. */
  countChanges(type: RecordType): number {
    return this.#getChangeLog(type).version;
  }

  /** A repeated call with the same `query` object looks only at the records that have changed since. */
  select<Type extends RecordType>(query: RecordQuery<Type>): readonly RecordOf<Type>[] {
    const changeLog = this.#getChangeLog(query.type);
    const cached = this.#resultsByQuery.get(query) as CachedResult<Type> | undefined;
    const changedIds = cached && changeLog.listIdsSince(cached.version);
    const result = changedIds ? cached.result : this.#runQuery(query);
    result.applyChanges(changedIds ?? [], (id) => this.get(query.type, id));
    this.#resultsByQuery.set(query, { result, version: changeLog.version });
    return result.records;
  }

  refresh(changedKeys: RecordKey[], entries: OutboxEntry[], user: User): void {
    const predicted = this.#predict(entries, user);
    const overriddenTypes = union([...this.#overridesByType.keys()], [...predicted.keys()]);
    const repredictedTypes = overriddenTypes.filter(
      (type) => !isEqual(this.#overridesByType.get(type), predicted.get(type)),
    );
    const staleKeys = [...changedKeys];
    for (const type of repredictedTypes) {
      const overrides = predicted.get(type);
      const overriddenIds = [
        ...(this.#overridesByType.get(type)?.keys() ?? []),
        ...(overrides?.keys() ?? []),
      ];
      for (const id of overriddenIds) staleKeys.push({ type, id });
      if (overrides) this.#overridesByType.set(type, overrides);
      else this.#overridesByType.delete(type);
    }
    if (staleKeys.length > 0) this.#invalidate(staleKeys);
  }

  #invalidate(staleKeys: RecordKey[]): void {
    const keysByType = Object.entries(groupBy(staleKeys, ({ type }) => type)) as [RecordType, RecordKey[]][];
    for (const [type, keys] of keysByType) {
      this.#lists.delete(type);
      this.#getChangeLog(type).append(keys.map(({ id }) => id));
    }
    for (const listener of [...this.#listeners]) listener();
  }

  #runQuery<Type extends RecordType>(query: RecordQuery<Type>): QueryResult<Type> {
    const { type, parent, isMatch, compare } = query;
    const records = parent
      ? this.select(parent).filter(isMatch)
      : this.list(type).filter(isMatch).sort(compare);
    return new QueryResult(query, records);
  }

  #predict(entries: OutboxEntry[], user: User): Map<RecordType, Overrides> {
    const predicted = new Map<RecordType, Overrides>();
    const getRecord = <Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined =>
      this.#resolve(predicted, type, id);
    const override = ({ recordType, recordId }: OutboxEntry, record: AnyRecord | undefined): void => {
      predicted.set(
        recordType,
        (predicted.get(recordType) ?? new Map<string, AnyRecord | undefined>()).set(recordId, record),
      );
    };
    const acceptedEntries = entries.filter((entry) => entry.state === 'accepted');
    for (const entry of acceptedEntries.sort((first, second) => first.seq - second.seq))
      override(entry, entry.record ?? undefined);
    for (const entry of entries.filter(isPending)) {
      const command = getCommand(entry.command);
      if (!command.predict) continue;
      const { params, body, issuedAt } = entry;
      const current = getRecord(entry.recordType, entry.recordId);
      try {
        override(entry, command.predict({ params, body, issuedAt, user, getRecord, current }));
      } catch (error) {
        // One failed prediction must not hide the others, least of all an SOS.
        this.reportError(error);
      }
    }
    return predicted;
  }

  #resolve<Type extends RecordType>(
    overridesByType: Map<RecordType, Overrides>,
    type: Type,
    id: string,
  ): RecordOf<Type> | undefined {
    const overrides = overridesByType.get(type);
    return (overrides?.has(id) ? overrides.get(id) : this.cache.get(type, id)) as RecordOf<Type> | undefined;
  }

  #buildList(type: RecordType): AnyRecord[] {
    const records = this.cache.list(type);
    const overrides = this.#overridesByType.get(type);
    if (!overrides) return records;
    return [
      ...records.filter(({ id }) => !overrides.has(id)),
      ...[...overrides.values()].filter((record) => record !== undefined),
    ];
  }
}
