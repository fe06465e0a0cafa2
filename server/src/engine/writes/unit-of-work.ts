import { canSeeRecord, RECORDS, type RecordOf, type RecordType } from '@safety/core/records';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { chunk, invariant, isNotNil, uniq } from 'es-toolkit';
import isEqual from 'fast-deep-equal';
import { sql, type Kysely } from 'kysely';
import type { Connection, PreparedStatement } from '../../database/connection';
import type { RecordStore } from '../../database/record-store';
import type { NewDelivery } from '../deliveries/queue';
import { IdentityMap } from '../identity-map';
import type { Secrets } from '../secrets/secrets';
import { createNotFoundProblem } from './transaction';
import type { BatchCache, RecordQuery, Transaction } from './transaction';
import { WritePipeline } from './write-pipeline';

export const ITEMS_PER_SEGMENT = 100;

/** The `Transaction` of one batch, with the members that only the engine may use. */
export class UnitOfWork implements Transaction {
  readonly records = new IdentityMap();
  readonly pipeline: WritePipeline;
  readonly deliveries: NewDelivery[] = [];
  readonly accessChangedUserIds: string[] = [];
  readonly commitCallbacks: (() => Promise<void>)[] = [];
  writeCount = 0;
  /** The value of `writeCount` at which the running command may be refused. */
  keptWriteCount = 0;
  #time: { now: number; timestamp: string } | null = null;
  readonly #cachedValues = new Map<BatchCache<unknown>, Promise<unknown>>();

  constructor(
    readonly orgId: string,
    private readonly connection: Connection,
    private readonly store: RecordStore,
    readonly secrets: Secrets,
    readonly hasChannel: (name: string) => boolean,
  ) {
    this.pipeline = new WritePipeline(orgId, connection, store, this.records);
  }

  get now(): number {
    return this.#getTime().now;
  }

  get timestamp(): string {
    return this.#getTime().timestamp;
  }

  setTime(now: number): void {
    this.#time = { now, timestamp: toTimestamp(now) };
  }

  getLoaded<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined {
    if (!this.records.isLoaded(type, id))
      throw new Error(`${type} ${id} has not been read in this transaction`);
    return this.records.get(type, id);
  }

  async get<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | undefined> {
    if (!this.records.isLoaded(type, id)) await this.getMany(type, [id]);
    return this.records.get(type, id);
  }

  async require<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type>> {
    const record = await this.get(type, id);
    if (!record) throw createNotFoundProblem(type);
    return record;
  }

  async requireVisible<Type extends RecordType>(
    viewer: Viewer,
    type: Type,
    id: string,
  ): Promise<RecordOf<Type>> {
    const record = await this.require(type, id);
    if (!canSeeRecord(viewer, type, record)) throw createNotFoundProblem(type);
    return record;
  }

  async getMany<Type extends RecordType>(type: Type, ids: readonly string[]): Promise<RecordOf<Type>[]> {
    const missingIds = ids.filter((id) => !this.records.isLoaded(type, id));
    if (missingIds.length > 0) {
      this.#track(type, await this.store.load(this.connection, this.orgId, type, uniq(missingIds)));
      for (const id of missingIds) this.records.markLoaded(type, id, undefined);
    }
    return ids.map((id) => this.records.get(type, id)).filter(isNotNil);
  }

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

  insert<Type extends RecordType>(type: Type, record: RecordOf<Type>): RecordOf<Type> {
    if (this.records.get(type, record.id)) throw new Error(`${type} ${record.id} already exists`);
    this.#stage(type, record.id, record);
    return record;
  }

  update<Type extends RecordType>(type: Type, record: RecordOf<Type>): RecordOf<Type> {
    this.#assertExists(type, record.id);
    return this.upsert(type, record);
  }

  upsert<Type extends RecordType>(type: Type, record: RecordOf<Type>): RecordOf<Type> {
    if (!isEqual(this.getLoaded(type, record.id), record)) this.#stage(type, record.id, record);
    return record;
  }

  republish<Type extends RecordType>(type: Type, record: RecordOf<Type>): void {
    this.#assertExists(type, record.id);
    this.#stage(type, record.id, { ...record });
  }

  remove<Type extends RecordType>(type: Type, record: RecordOf<Type>): void {
    this.#assertExists(type, record.id);
    this.#stage(type, record.id, undefined);
  }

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

  async readSql<Result>(read: (connection: Connection) => Promise<Result>): Promise<Result> {
    await this.pipeline.flushRecords();
    return read(this.connection);
  }

  async writeSql<Result>(write: (connection: Connection) => Promise<Result>): Promise<Result> {
    const result = await this.readSql(write);
    this.writeCount += 1;
    return result;
  }

  enqueueDelivery(delivery: NewDelivery): void {
    this.writeCount += 1;
    this.deliveries.push(delivery);
  }

  markAccessChanged(userIds: readonly string[]): void {
    this.writeCount += 1;
    this.accessChangedUserIds.push(...userIds);
  }

  keepWritesOnRefusal(): void {
    this.keptWriteCount = this.writeCount;
  }

  runAfterCommit(callback: () => Promise<void>): void {
    this.commitCallbacks.push(callback);
  }

  #getTime(): { now: number; timestamp: string } {
    invariant(this.#time, 'The time is not available before the lock is held');
    return this.#time;
  }

  #assertExists(type: RecordType, id: string): void {
    if (!this.getLoaded(type, id)) throw new Error(`${type} ${id} does not exist`);
  }

  #track<Type extends RecordType>(type: Type, rows: RecordOf<Type>[]): RecordOf<Type>[] {
    for (const row of rows) this.records.markLoaded(type, row.id, row);
    // A record that was loaded earlier keeps its identity, which is how observers tell what changed.
    return rows.map((row) => this.records.get(type, row.id) ?? row);
  }

  #stage<Type extends RecordType>(type: Type, id: string, record: RecordOf<Type> | undefined): void {
    this.writeCount += 1;
    this.records.set(type, id, record);
    for (const cache of this.#cachedValues.keys()) {
      if (cache.dependsOn.includes(type)) this.#cachedValues.delete(cache);
    }
  }
}
