import { SECOND_MS, toTimestamp } from '@safety/core/time';
import { chunk, memoize } from 'es-toolkit';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { ServerClock } from '../../clock';
import { prepareStatement } from '../../database/connection';
import type { Database } from '../../database/database';
import { getTableName } from '../../database/record-store';
import { Loop, STALL_THRESHOLD_MS } from '../loop';
import type { DeadlineHandler } from '../writes/handlers';
import { getDeadlineTime, runDeadlineHandler } from '../writes/reactions';
import type { Writer } from '../writes/writer';

/** Bounds the lateness of a deadline that another process set and did not live to handle. */
const SCAN_INTERVAL_MS = SECOND_MS / 2;
/** Bounds how long an SOS can wait behind one batch of deadlines. */
export const RECORDS_PER_JOB = 1000;

const READ_DATABASE_TIME = prepareStatement<{ time: number }>(
  'SELECT floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint AS time',
);

interface DeadlineRow {
  orgId: string;
  earliestAt: string;
  /** Oldest first. Null in the row of the next deadline that is not yet due. */
  dueIds: string[] | null;
}

const getDeadlinesStatement = memoize((type: DeadlineHandler['type']) =>
  prepareStatement<DeadlineRow>(`
    SELECT org_id AS "orgId", min(deadline_at) AS "earliestAt", json_agg(id ORDER BY deadline_at) AS "dueIds"
    FROM ${getTableName(type)} WHERE deadline_at <= $1 GROUP BY org_id
    UNION ALL (
      SELECT org_id, deadline_at, NULL FROM ${getTableName(type)} WHERE deadline_at > $1 ORDER BY deadline_at LIMIT 1
    )`),
);

/** Sleeps until the next deadline, then handles all that are due through the writer. Any process may. */
export class DeadlineScheduler extends EventEmitter<{ handled: [latenessMs: number] }> {
  readonly loop: Loop;
  /** By record type and organization, so that one blocked organization delays no other. */
  readonly #sweeps = new Map<string, Promise<void>>();
  #oldestOverdueMs = 0;

  constructor(
    private readonly handlers: DeadlineHandler[],
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly clock: ServerClock,
    private readonly log: Logger,
  ) {
    super();
    this.loop = new Loop(
      { name: 'deadlines', intervalMs: SCAN_INTERVAL_MS, runPass: () => this.#scan() },
      clock,
      log,
    );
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
    await this.database.runInSystemScope(async (connection) => {
      const [databaseTime] = await connection.execute(READ_DATABASE_TIME);
      const now = databaseTime ? this.clock.synchronize(databaseTime.time) : this.clock.getTime();
      let oldestOverdueMs = 0;
      for (const handler of this.handlers) {
        const rows = await connection.execute(getDeadlinesStatement(handler.type), [toTimestamp(now)]);
        for (const { orgId, earliestAt, dueIds } of rows) {
          if (dueIds) this.#startSweep(handler, orgId, dueIds);
          else this.loop.wakeAt(Date.parse(earliestAt));
          oldestOverdueMs = Math.max(oldestOverdueMs, now - Date.parse(earliestAt));
        }
      }
      this.#oldestOverdueMs = oldestOverdueMs;
    }, 'alarms');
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
    const log = this.log.child({ orgId, type: handler.type });
    await runInChunks(dueIds, RECORDS_PER_JOB, log, async (ids) => {
      const handled = await this.writer.runTask(orgId, 'deadline', {
        run: (tx) => runDeadlineHandler(tx, handler, ids),
      });
      const now = this.clock.getTime();
      for (const record of handled) this.emit('handled', now - getDeadlineTime(record));
    });
  }
}

/** Bisects a chunk that fails, so that one failing record cannot hold back the others. The next scan retries it. */
async function runInChunks(
  ids: string[],
  chunkSize: number,
  log: Logger,
  runChunk: (ids: string[]) => Promise<void>,
): Promise<void> {
  for (const chunkIds of chunk(ids, chunkSize)) {
    try {
      await runChunk(chunkIds);
    } catch (err) {
      if (chunkIds.length > 1) await runInChunks(chunkIds, Math.ceil(chunkIds.length / 2), log, runChunk);
      else log.error({ err, id: chunkIds[0] }, 'Deadline handler failed');
    }
  }
}
