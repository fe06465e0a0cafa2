import type { RecordType } from '@safety/core/records';
import { noop } from 'es-toolkit';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { BoundStatement, Connection } from '../../database/connection';
import type { RecordStore, RecordWrites } from '../../database/record-store';
import type { LogEntry } from '../changes/change-log';
import { LogEntryBuilder } from '../changes/log-entry-builder';
import type { IdentityMap } from '../identity-map';

/** Sends a transaction's staged records, and their change rows, to PostgreSQL. */
export class WritePipeline {
  readonly log: LogEntryBuilder;
  readonly #segmentsInFlight: Promise<void>[] = [];

  constructor(
    private readonly orgId: string,
    private readonly connection: Connection,
    private readonly store: RecordStore,
    private readonly records: IdentityMap,
  ) {
    this.log = new LogEntryBuilder(orgId);
  }

  /** Writes the staged records, so that a query sees them. They are logged later, in their final state. */
  flushRecords(): Promise<void> {
    return this.connection.executeAll(this.#bindRecordWrites());
  }

  /** Starts writing and logging the staged records. Resolves once they are sent; `commit` reports a failure. */
  async sendSegment(): Promise<void> {
    const segment = this.connection.executeAll(this.#bindLoggedWrites());
    segment.catch(noop);
    this.#segmentsInFlight.push(segment);
    await yieldToEventLoop();
  }

  /** Rejects if a segment has failed. */
  async waitForSegments(): Promise<void> {
    await Promise.all(this.#segmentsInFlight);
  }

  /** `bindOtherWrites` receives the batch's sequence number. */
  async commit(
    { accessChangedUserIds, writeCount }: { accessChangedUserIds: string[]; writeCount: number },
    hasReceipts: boolean,
    bindOtherWrites: (seq: number) => BoundStatement[],
  ): Promise<LogEntry> {
    // Everything is bound before COMMIT is sent, so that an error in binding cannot commit part of the batch.
    const loggedWrites = this.#bindLoggedWrites();
    const { entry, batchInserts } = this.log.finish(accessChangedUserIds, hasReceipts);
    const statements = [...loggedWrites, ...batchInserts, ...bindOtherWrites(entry.head.seq)];
    // One round trip. If any statement has failed, PostgreSQL turns the COMMIT into a rollback.
    await Promise.all([
      ...this.#segmentsInFlight,
      this.connection.executeAll(statements),
      this.connection.replanAfterWrites(writeCount),
      this.connection.executeScript('COMMIT'),
    ]);
    return entry;
  }

  #bindLoggedWrites(): BoundStatement[] {
    return [...this.#bindRecordWrites(), ...this.log.addChanges(this.records.takeChanges('logged'))];
  }

  #bindRecordWrites(): BoundStatement[] {
    const writesByType = new Map<RecordType, RecordWrites>();
    for (const { type, id, previous, current } of this.records.takeChanges('flushed')) {
      const writes = writesByType.get(type) ?? { removedIds: [], updated: [], inserted: [] };
      writesByType.set(type, writes);
      if (!current) writes.removedIds.push(id);
      else if (previous) writes.updated.push(current);
      else writes.inserted.push(current);
    }
    return [...writesByType].flatMap(([type, writes]) => this.store.bindWrites(this.orgId, type, writes));
  }
}
