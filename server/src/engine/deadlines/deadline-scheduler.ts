import { SECOND_MS, toTimestamp } from '@safety/core/time';
import { chunk, memoize } from 'es-toolkit';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { ServerClock } from '../../clock';
import { prepareStatement, type Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import { readDatabaseTime } from '../../database/database-time';
import { getTableName } from '../../database/record-store';
import { Loop, STALL_THRESHOLD_MS } from '../loop';
import type { WriteMonitor } from '../write-monitor';
import type { DeadlineHandler } from '../writes/handlers';
import { getDeadlineTime, runDeadlineHandler } from '../writes/reactions';
import type { Writer } from '../writes/writer';

/** Bounds the lateness of any deadline, also of one that another process set and did not live to handle. */
const SCAN_INTERVAL_MS = SECOND_MS / 2;
/** An SOS waits for the running job. A record's cost depends on how many people it alerts, so jobs are sized by their writes. */
const TARGET_WRITES_PER_JOB = 2000;
export const RECORDS_PER_JOB = { initial: 40, max: 400 };

interface DeadlineRow {
  orgId: string;
  deadlineAt: string;
  /** Oldest first, with the oldest one's `deadlineAt`. Null in the row that says when to wake. */
  dueIds: string[] | null;
}

// Waking at the last deadline before the next scan is exact for a lone one, and batches those of a flood.
const getDeadlinesStatement = memoize((type: DeadlineHandler['type']) =>
  prepareStatement<DeadlineRow>(`
    SELECT org_id AS "orgId", min(deadline_at) AS "deadlineAt", json_agg(id ORDER BY deadline_at) AS "dueIds"
    FROM ${getTableName(type)} WHERE deadline_at <= $1 GROUP BY org_id
    UNION ALL (
      SELECT org_id, deadline_at, NULL FROM ${getTableName(type)} WHERE deadline_at > $1 AND deadline_at <= $2
      ORDER BY deadline_at DESC LIMIT 1
    )`),
);

interface SchedulerDependencies {
  database: Database;
  writer: Writer;
  writeMonitor: WriteMonitor;
  clock: ServerClock;
  log: Logger;
}

/** Sleeps until the next deadline, then handles all that are due through the writer. Any process may. */
export class DeadlineScheduler extends EventEmitter<{ handled: [latenessMs: number] }> {
  readonly loop: Loop;
  /** By record type and organization, so that one blocked organization delays no other. */
  readonly #sweeps = new Map<string, Promise<void>>();
  #oldestOverdueMs = 0;

  constructor(
    private readonly handlers: DeadlineHandler[],
    private readonly dependencies: SchedulerDependencies,
  ) {
    super();
    const { clock, log, writeMonitor } = dependencies;
    const runPass = (): Promise<void> =>
      this.#scan().catch((error: unknown) => {
        writeMonitor.reportUnreachable();
        throw error;
      });
    this.loop = new Loop({ name: 'deadlines', intervalMs: SCAN_INTERVAL_MS, runPass }, clock, log);
  }

  isHealthy(): boolean {
    return !this.loop.isStalled() && this.#oldestOverdueMs <= STALL_THRESHOLD_MS;
  }

  /** Resolves once everything that is due now has been attempted. */
  async settle(): Promise<void> {
    await this.waitForSweeps();
    await this.loop.runNow();
    await this.waitForSweeps();
    await this.loop.runNow();
  }

  async waitForSweeps(): Promise<void> {
    await Promise.all(this.#sweeps.values());
  }

  async #scan(): Promise<void> {
    const { database, clock, writeMonitor } = this.dependencies;
    // The database answers before the grace is read, so the first scan after an outage cannot miss it.
    const now = clock.synchronize(await database.runInSystemScope(readDatabaseTime, 'alarms'));
    const isInGrace = (await writeMonitor.readGraceEndTime()) > now;
    const handlers = this.handlers.filter(({ waitsAfterOutage }) => !(isInGrace && waitsAfterOutage));
    await database.runInSystemScope(
      (connection) => this.#startDueSweeps(connection, handlers, now),
      'alarms',
    );
  }

  async #startDueSweeps(connection: Connection, handlers: DeadlineHandler[], now: number): Promise<void> {
    const times = [now, now + SCAN_INTERVAL_MS].map(toTimestamp);
    const scans = await Promise.all(
      handlers.map(async (handler) => ({
        handler,
        rows: await connection.execute(getDeadlinesStatement(handler.type), times),
      })),
    );
    let oldestOverdueMs = 0;
    for (const { handler, rows } of scans) {
      for (const { orgId, deadlineAt, dueIds } of rows) {
        if (dueIds) this.#startSweep(handler, orgId, dueIds);
        else this.loop.wakeAt(Date.parse(deadlineAt));
        oldestOverdueMs = Math.max(oldestOverdueMs, now - Date.parse(deadlineAt));
      }
    }
    this.#oldestOverdueMs = oldestOverdueMs;
  }

  #startSweep(handler: DeadlineHandler, orgId: string, ids: string[]): void {
    const key = handler.type + orgId;
    if (this.#sweeps.has(key)) return;
    this.#sweeps.set(
      key,
      this.#sweep(handler, orgId, ids).finally(() => this.#sweeps.delete(key)),
    );
  }

  async #sweep(handler: DeadlineHandler, orgId: string, dueIds: string[]): Promise<void> {
    const remainingIds = [...dueIds];
    const { maxRecordsPerJob = RECORDS_PER_JOB.max } = handler;
    let recordCount = RECORDS_PER_JOB.initial;
    while (remainingIds.length > 0) {
      const writeCount = await this.#runJob(handler, orgId, remainingIds.splice(0, recordCount));
      const growthFactor = Math.min(TARGET_WRITES_PER_JOB / writeCount, 2);
      recordCount = Math.min(Math.ceil(recordCount * growthFactor), maxRecordsPerJob);
    }
  }

  /**
   * Resolves to the handler's count of writes. Bisects a job that fails, so that one failing record
   * cannot hold back the others. The next scan retries it.
   */
  async #runJob(handler: DeadlineHandler, orgId: string, ids: string[]): Promise<number> {
    const { writer, clock, log } = this.dependencies;
    try {
      const { records, writeCount } = await writer.runTask(orgId, 'deadline', {
        async run(tx) {
          const initialWriteCount = tx.writeCount;
          return {
            records: await runDeadlineHandler(tx, handler, ids),
            writeCount: tx.writeCount - initialWriteCount,
          };
        },
      });
      const now = clock.getTime();
      for (const record of records) this.emit('handled', now - getDeadlineTime(record));
      return writeCount;
    } catch (err) {
      if (ids.length === 1)
        log.error({ err, orgId, type: handler.type, id: ids[0] }, 'Deadline handler failed');
      else for (const half of chunk(ids, Math.ceil(ids.length / 2))) await this.#runJob(handler, orgId, half);
      return TARGET_WRITES_PER_JOB;
    }
  }
}
