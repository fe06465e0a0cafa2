import { Problem } from '@safety/core/problem';
import type { ServerClock } from '../../clock';
import { prepareStatement, type Connection } from '../../database/connection';
import type { RecordStore } from '../../database/record-store';
import { readHead, type LogEntry } from '../changes/change-log';
import { bindDeliveryInsert } from '../deliveries/queue';
import type { Secrets } from '../secrets/secrets';
import { Batch } from './batch';
import type { Job, JobOutcome } from './jobs';
import { getDeadlineTime, type Reactions } from './reactions';
import { ReceiptBook } from './receipts';
import { UnitOfWork } from './unit-of-work';

export const LOCK_ORG = prepareStatement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))');

export interface BatchDependencies {
  clock: ServerClock;
  store: RecordStore;
  reactions: Reactions;
  secrets: Secrets;
  hasChannel: (name: string) => boolean;
}

export interface CommittedBatch {
  tx: UnitOfWork;
  outcomes: JobOutcome[];
  /** The sequence number from which sync reflects the batch. */
  seq: number;
  /** Null if the batch wrote nothing that sync reflects. */
  logEntry: LogEntry | null;
  /** The earliest deadline among the changed records. */
  nextDeadlineTime: number;
}

/** Runs `jobs` in one database transaction, which holds their records, changes, receipts and deliveries. */
export async function commitBatch(
  connection: Connection,
  orgId: string,
  jobs: Job[],
  { clock, store, reactions, secrets, hasChannel }: BatchDependencies,
): Promise<CommittedBatch> {
  const tx = new UnitOfWork(orgId, connection, store, secrets, hasChannel);
  const receipts = new ReceiptBook(connection, orgId);
  const batch = new Batch(tx, receipts, reactions);
  // One round trip. Each statement takes its snapshot after the lock before it has been granted.
  const [, , { head, databaseTime }] = await Promise.all([
    connection.executeScript('BEGIN ISOLATION LEVEL READ COMMITTED'),
    connection.execute(LOCK_ORG, [orgId]),
    readHead(connection, orgId),
    batch.preload(jobs),
  ]);

  tx.setTime(clock.synchronize(databaseTime));
  tx.pipeline.log.start(head, tx.now);
  const outcomes = await batch.runJobs(jobs).catch(async (error: unknown) => {
    // After a failed segment every query fails, with an error that hides the cause.
    await tx.pipeline.waitForSegments();
    // Database keeps a connection after a Problem, but this one has an open transaction.
    throw error instanceof Problem
      ? new Error('An observer or deadline handler threw a Problem', { cause: error })
      : error;
  });

  if (tx.writeCount === 0 && receipts.issuedCount === 0) {
    await connection.executeScript('COMMIT');
    return { tx, outcomes, seq: head.seq, logEntry: null, nextDeadlineTime: Infinity };
  }

  const logEntry = await tx.pipeline.commit(tx, receipts.issuedCount > 0, (seq) => [
    ...bindDeliveryInsert(orgId, tx.now, tx.deliveries),
    ...receipts.bindInsert(seq, tx.timestamp),
  ]);
  const hasMovedHead = logEntry.head !== logEntry.previousHead;
  return {
    tx,
    outcomes,
    seq: logEntry.head.seq,
    logEntry: hasMovedHead ? logEntry : null,
    nextDeadlineTime: logEntry.changes.reduce(
      (time, { record }) => Math.min(time, getDeadlineTime(record)),
      Infinity,
    ),
  };
}
