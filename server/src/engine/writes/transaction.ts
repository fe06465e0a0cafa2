import { Problem } from '@safety/core/problem';
import type { RecordOf, RecordType } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { lowerCase } from 'es-toolkit';
import type { SelectQueryBuilder } from 'kysely';
import type { Connection, PreparedStatement } from '../../database/connection';
import type { TableOf, Tables } from '../../database/tables';
import type { NewDelivery } from '../deliveries/queue';
import type { Secrets } from '../secrets/secrets';

export type RecordQuery<Type extends RecordType> = SelectQueryBuilder<Tables, TableOf<Type>, RecordOf<Type>>;

/** Data derived from records and reused for the rest of a batch, until a type in `dependsOn` is written. */
export interface BatchCache<Value> {
  dependsOn: RecordType[];
  load(tx: ReadTransaction): Promise<Value>;
}

/** Reads under the organization's lock. They see the writes staged so far, and reads by id are cached. */
export interface ReadTransaction {
  readonly orgId: string;
  /** Read once per batch, after the lock was acquired. It throws during `preload`. */
  readonly now: number;
  /** `now` as a timestamp. */
  readonly timestamp: string;
  readonly secrets: Secrets;
  /** Whether this server has the named delivery channel. */
  hasChannel(name: string): boolean;

  get<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | undefined>;
  /** Like `get`, for an id that has already been read. It throws for any other. */
  getLoaded<Type extends RecordType>(type: Type, id: string): RecordOf<Type> | undefined;
  /** Like `get`, but refuses the command with 404 if the record does not exist. */
  require<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type>>;
  /** Like `require`, with the same 404 if `viewer` is outside the record's audience. */
  requireVisible<Type extends RecordType>(viewer: Viewer, type: Type, id: string): Promise<RecordOf<Type>>;
  /** Returns the records that exist, in the order of `ids`, with at most one query. */
  getMany<Type extends RecordType>(type: Type, ids: readonly string[]): Promise<RecordOf<Type>[]>;
  /** Queries this organization's records. Costs a flush and a round trip, so hot commands read by id. */
  find<Type extends RecordType>(
    type: Type,
    refineQuery?: (query: RecordQuery<Type>) => RecordQuery<Type>,
  ): Promise<RecordOf<Type>[]>;
  /** Like `find`, with a prepared statement whose `$1` is the organization's id. */
  findPrepared<Type extends RecordType>(
    type: Type,
    statement: PreparedStatement<RecordOf<Type>>,
    values?: unknown[],
  ): Promise<RecordOf<Type>[]>;
  getCached<Value>(cache: BatchCache<Value>): Promise<Value>;
  readSql<Result>(read: (connection: Connection) => Promise<Result>): Promise<Result>;
}

/**
 * Writes are staged, so a batch of commands written one at a time reaches PostgreSQL as one statement
 * per table. Records are immutable values: write a modified copy.
 */
export interface Transaction extends ReadTransaction {
  /** Of the whole batch so far. */
  readonly writeCount: number;
  /** Throws if the record is known to exist. */
  insert<Type extends RecordType>(type: Type, record: RecordOf<Type>): RecordOf<Type>;
  /** Throws unless this transaction has read the record. */
  update<Type extends RecordType>(type: Type, record: RecordOf<Type>): RecordOf<Type>;
  /** Throws unless this transaction has read the record, or found it absent. */
  upsert<Type extends RecordType>(type: Type, record: RecordOf<Type>): RecordOf<Type>;
  /** Syncs a record again although it is unchanged, because the way it is presented has changed. */
  republish<Type extends RecordType>(type: Type, record: RecordOf<Type>): void;
  /** Throws unless this transaction has read the record. */
  remove<Type extends RecordType>(type: Type, record: RecordOf<Type>): void;
  /**
   * Calls `stageItem` for each item in order, while PostgreSQL writes the earlier segments.
   * A record that changes again later is logged twice, so `stageItem` must write final states.
   */
  stageEach<Item, Result>(
    items: readonly Item[],
    stageItem: (item: Item) => Promise<Result> | Result,
  ): Promise<Result[]>;
  /** Runs SQL that writes to tables that hold no records. */
  writeSql<Result>(write: (connection: Connection) => Promise<Result>): Promise<Result>;
  enqueueDelivery(delivery: NewDelivery): void;
  /** Makes the users' open sockets, and their later commands in this batch, authenticate again. */
  markAccessChanged(userIds: readonly string[]): void;
  /** Lets the command still be refused. The writes so far are then committed all the same. */
  keepWritesOnRefusal(): void;
  /** Defers work that cannot be rolled back, such as deleting a file. It is lost if the process dies. */
  runAfterCommit(callback: () => Promise<void>): void;
}

export function createNotFoundProblem(type: RecordType): Problem {
  return new Problem('not_found', `This ${lowerCase(type)} does not exist, or is not visible to you.`);
}
