import { Problem } from '@safety/core/problem';
import { canSeeRecord, RECORDS, type RecordOf, type RecordType } from '@safety/core/records';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { chunk, isNotNil, lowerCase, uniq } from 'es-toolkit';
import isEqual from 'fast-deep-equal';
import { sql, type Kysely, type SelectQueryBuilder } from 'kysely';
import type { Connection, PreparedStatement } from '../../database/connection';
import type { RecordStore } from '../../database/record-store';
import type { TableOf, Tables } from '../../database/tables';
import type { NewDelivery } from '../deliveries/queue';
import { IdentityMap } from './identity-map';
import { WritePipeline } from './write-pipeline';

export const ITEMS_PER_SEGMENT = 100;

type RecordQuery<Type extends RecordType> = SelectQueryBuilder<Tables, TableOf<Type>, RecordOf<Type>>;

/** Data derived from records and reused for the rest of a batch, until a type in `dependsOn` is written. */
export interface BatchCache<Value> {
  dependsOn: RecordType[];
  load(tx: Transaction): Promise<Value>;
}

/**
 * A unit of work under the organization's lock. Reads by id are cached and writes are staged,
 * so a batch of commands written one at a time reaches PostgreSQL as one statement per table.
 * Records are immutable values: save a modified copy.
 */
export class Transaction {
  readonly records = new IdentityMap();
  readonly pipeline: WritePipeline;
  readonly deliveries: NewDelivery[] = [];
  readonly accessChangedUserIds: string[] = [];
  readonly commitCallbacks: (() => Promise<void>)[] = [];
  /** Read once per batch, after the lock was acquired. Not yet set during `preload`. */
  now = NaN;
  /** `now` as a timestamp. */
  timestamp = '';
  writeCount = 0;
  readonly #cachedValues = new Map<BatchCache<unknown>, Promise<unknown>>();

  constructor(
    readonly orgId: string,
    private readonly connection: Connection,
    private readonly store: RecordStore,
    /** Whether this server has the named delivery channel. */
    readonly hasChannel: (name: string) => boolean,
  ) {
    this.pipeline = new WritePipeline(orgId, connection, store, this.records);
  }

  setTime(now: number): void {
    this.now = now;
    this.timestamp = toTimestamp(now);
  }

  async get<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | undefined> {
    if (!this.records.isLoaded(type, id)) await this.getMany(type, [id]);
    return this.records.get(type, id);
  }

  /** Like `get`, but refuses the command with 404 if the record does not exist. */
  async require<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type>> {
    const record = await this.get(type, id);
    if (!record) throw createNotFoundProblem(type);
    return record;
  }

  /** Like `require`, with the same 404 if `viewer` is outside the record's audience. */
  async requireVisible<Type extends RecordType>(
    viewer: Viewer,
    type: Type,
    id: string,
  ): Promise<RecordOf<Type>> {
    const record = await this.require(type, id);
    if (!canSeeRecord(viewer, type, record)) throw createNotFoundProblem(type);
    return record;
  }

  /** Returns the records that exist, in the order of `ids`, with at most one query. */
  async getMany<Type extends RecordType>(type: Type, ids: readonly string[]): Promise<RecordOf<Type>[]> {
    const missingIds = ids.filter((id) => !this.records.isLoaded(type, id));
    if (missingIds.length > 0) {
      this.#track(type, await this.store.load(this.connection, this.orgId, type, uniq(missingIds)));
      for (const id of missingIds) this.records.markLoaded(type, id, undefined);
    }
    return ids.map((id) => this.records.get(type, id)).filter(isNotNil);
  }

  /** Queries this organization's records. Costs a flush and a round trip, so hot commands read by id. */
  async find<Type extends RecordType>(
    type: Type,
    refineQuery: (query: RecordQuery<Type>) => RecordQuery<Type> = (query) => query,
  ): Promise<RecordOf<Type>[]> {
    const { table } = RECORDS[type];
    const untypedDb = this.connection.db as unknown as Kysely<Record<string, object>>;
    const query = untypedDb
      .selectFrom(table as string)
      .selectAll(table)
      .where(sql.ref(`${table}.orgId`), '=', this.orgId);
    await this.pipeline.flushRecords();
    const rows = await refineQuery(query as unknown as RecordQuery<Type>).execute();
    return this.#track(type, rows as RecordOf<Type>[]);
  }

  /** Like `find`, with a prepared statement whose `$1` is the organization's id. */
  async findPrepared<Type extends RecordType>(
    type: Type,
    statement: PreparedStatement<RecordOf<Type>>,
    values: unknown[] = [],
  ): Promise<RecordOf<Type>[]> {
    return this.#track(
      type,
      await this.readSql((connection) => connection.execute(statement, [this.orgId, ...values])),
    );
  }

  getCached<Value>(cache: BatchCache<Value>): Promise<Value> {
    const value = this.#cachedValues.get(cache) ?? cache.load(this);
    this.#cachedValues.set(cache, value);
    return value as Promise<Value>;
  }

  /** Stages an update of a record that this transaction has read, or else an insert. */
  save<Type extends RecordType>(type: Type, record: RecordOf<Type>): RecordOf<Type> {
    if (!isEqual(this.records.get(type, record.id), record)) this.#stage(type, record.id, record);
    return record;
  }

  /** Stages the deletion of a record that this transaction has read. */
  remove<Type extends RecordType>(type: Type, record: RecordOf<Type>): void {
    this.#stage(type, record.id, undefined);
  }

  /**
   * Calls `stageItem` for each item in order, while PostgreSQL writes the earlier segments.
   * A record that changes again later is logged twice, so `stageItem` must save final states.
   */
  async stageEach<Item, Result>(
    items: readonly Item[],
    stageItem: (item: Item) => Promise<Result> | Result,
  ): Promise<Result[]> {
    const results: Result[] = [];
    for (const [index, segment] of chunk(items, ITEMS_PER_SEGMENT).entries()) {
      if (index > 0) await this.pipeline.sendSegment();
      for (const item of segment) results.push(await stageItem(item));
    }
    return results;
  }

  /** Runs arbitrary read-only SQL, which sees the writes staged so far. */
  async readSql<Result>(read: (connection: Connection) => Promise<Result>): Promise<Result> {
    await this.pipeline.flushRecords();
    return read(this.connection);
  }

  /** Runs SQL that writes to tables that are not synced. */
  async writeSql<Result>(write: (connection: Connection) => Promise<Result>): Promise<Result> {
    const result = await this.readSql(write);
    this.writeCount += 1;
    return result;
  }

  enqueueDelivery(delivery: NewDelivery): void {
    this.writeCount += 1;
    this.deliveries.push(delivery);
  }

  /** Makes the users' open sockets, and their later commands in this batch, authenticate again. */
  markAccessChanged(userIds: readonly string[]): void {
    this.writeCount += 1;
    this.accessChangedUserIds.push(...userIds);
  }

  /** Defers work that cannot be rolled back, such as deleting a file. It is lost if the process dies. */
  runAfterCommit(callback: () => Promise<void>): void {
    this.commitCallbacks.push(callback);
  }

  #track<Type extends RecordType>(type: Type, rows: RecordOf<Type>[]): RecordOf<Type>[] {
    for (const row of rows) this.records.markLoaded(type, row.id, row);
    return rows;
  }

  #stage<Type extends RecordType>(type: Type, id: string, record: RecordOf<Type> | undefined): void {
    this.writeCount += 1;
    this.records.set(type, id, record);
    for (const cache of this.#cachedValues.keys()) {
      if (cache.dependsOn.includes(type)) this.#cachedValues.delete(cache);
    }
  }
}

export function createNotFoundProblem(type: RecordType): Problem {
  return new Problem('not_found', `This ${lowerCase(type)} does not exist, or is not visible to you.`);
}
