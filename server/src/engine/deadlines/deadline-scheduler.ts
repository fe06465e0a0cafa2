import { SECOND_MS, toTimestamp } from '@safety/core/time';
import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import { EventEmitter } from 'node:events';
import type { Logger } from 'pino';
import type { ServerClock } from '../../clock';
import { prepareStatement, type Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import { getTableName } from '../../database/record-store';
import { Loop, STALL_THRESHOLD_MS } from '../loop';
import type { DeadlineHandler } from '../writes/handlers';
import { getDeadlineTime, runDeadlineHandler } from '../writes/reactions';
import type { Writer } from '../writes/writer';

/** Bounds the lateness of a deadline that another process set and did not live to handle. */
const SCAN_INTERVAL_MS = SECOND_MS / 2;
/** Bounds how long an SOS can wait behind one batch of deadlines. */
const RECORDS_PER_JOB = 1000;

const READ_DATABASE_TIME = prepareStatement<{ time: number }>(
  'SELECT floor(extract(epoch FROM clock_timestamp()) * 1000)::bigint AS time',
);

interface DeadlineRow {
  orgId: string;
  id: string;
  deadlineAt: string;
}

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
        const rows = await readDeadlines(connection, handler, now);
        const dueRows = rows.filter(({ deadlineAt }) => Date.parse(deadlineAt) <= now);
        const [oldestDueRow] = dueRows;
        const nextRow = rows[dueRows.length];
        if (oldestDueRow)
          oldestOverdueMs = Math.max(oldestOverdueMs, now - Date.parse(oldestDueRow.deadlineAt));
        if (nextRow) this.loop.wakeAt(Date.parse(nextRow.deadlineAt));
        for (const [orgId, orgRows] of Object.entries(groupBy(dueRows, (row) => row.orgId))) {
          this.#startSweep(
            handler,
            orgId,
            orgRows.map(({ id }) => id),
          );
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
      this.#sweep(handler, orgId, ids, RECORDS_PER_JOB).finally(() => this.#sweeps.delete(key)),
    );
  }

  async #sweep(handler: DeadlineHandler, orgId: string, ids: string[], recordsPerJob: number): Promise<void> {
    for (const jobIds of chunk(ids, recordsPerJob)) {
      try {
        const handled = await this.writer.runTask(orgId, 'deadline', {
          run: (tx) => runDeadlineHandler(tx, handler, jobIds),
        });
        const now = this.clock.getTime();
        for (const record of handled) this.emit('handled', now - getDeadlineTime(record));
      } catch (err) {
        // Bisects, so that one failing record cannot hold back the others. The next scan retries it.
        if (jobIds.length > 1) await this.#sweep(handler, orgId, jobIds, Math.ceil(jobIds.length / 2));
        else this.log.error({ err, orgId, type: handler.type, id: jobIds[0] }, 'Deadline handler failed');
      }
    }
  }
}

/** Every due record, oldest first, followed by the next one that is not yet due. */
async function readDeadlines(
  connection: Connection,
  { type }: DeadlineHandler,
  now: number,
): Promise<DeadlineRow[]> {
  const select = sql`SELECT org_id, id, deadline_at FROM ${sql.table(getTableName(type))}`;
  const { rows } = await sql<DeadlineRow>`
    ${select} WHERE deadline_at <= ${toTimestamp(now)}
    UNION ALL (${select} WHERE deadline_at > ${toTimestamp(now)} ORDER BY deadline_at LIMIT 1)
    ORDER BY deadline_at`.execute(connection.db);
  return rows;
}
