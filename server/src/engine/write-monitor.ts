import { MINUTE_MS, SECOND_MS, toTimestamp } from '@safety/core/time';
import type { Logger } from 'pino';
import type { ServerClock } from '../clock';
import { prepareStatement } from '../database/connection';
import type { Database } from '../database/database';
import { readDatabaseTime } from '../database/database-time';
import { hasErrorCode } from '../error-code';
import { Loop } from './loop';

export const PROBE_INTERVAL_MS = 5 * SECOND_MS;
/** Phones retry a check-in every 5 s, and an attempt that hangs times out after 10 s. */
export const OUTAGE_GRACE_MS = 15 * SECOND_MS;
/** As long as the interval of the outside heartbeat, which would otherwise miss it. */
const STORAGE_FAILURE_REPORT_MS = MINUTE_MS;
/** SQLSTATEs: disk full, out of memory, I/O error, read-only transaction. No request can provoke them by its content. */
const STORAGE_ERROR_CODES = ['53100', '53200', '58030', '25006'];

// On a full disk an UPDATE still succeeds in its page's free space. A new table needs a new block.
const ALLOCATE_BLOCK_SQL = 'CREATE TEMPORARY TABLE write_probe ON COMMIT DROP AS SELECT 1 AS value';

// There was an outage if this process could not write ($4), and no other has since $2. A grace that an
// outage interrupted is not renewed, which keeps a crash loop from postponing alarms for ever.
const RECORD_AVAILABILITY = prepareStatement<{ graceEndsAt: string }>(`
  INSERT INTO write_availability AS stored (proven_at, grace_ends_at) VALUES ($1, $1)
  ON CONFLICT (id) DO UPDATE SET proven_at = $1, grace_ends_at = CASE
    WHEN $4 AND stored.proven_at < $2 AND stored.proven_at >= stored.grace_ends_at THEN $3
    ELSE least(stored.grace_ends_at, $3) END
  RETURNING grace_ends_at AS "graceEndsAt"`);

/** Proves that the database takes writes, and notices the end of a time in which no process could make one. */
export class WriteMonitor {
  readonly loop: Loop;
  /** From a failure, or this process's start, until a probe succeeds. */
  #needsProbe = true;
  #probedPauseCount = 0;
  #lastStorageFailureTime = -Infinity;
  #graceEndTime = -Infinity;

  constructor(
    private readonly database: Database,
    private readonly clock: ServerClock,
    log: Logger,
  ) {
    this.loop = new Loop(
      { name: 'write probe', intervalMs: PROBE_INTERVAL_MS, runPass: () => this.#probe() },
      clock,
      log,
    );
  }

  isHealthy(): boolean {
    const hasRecentFailure =
      this.clock.getMonotonicTime() - this.#lastStorageFailureTime < STORAGE_FAILURE_REPORT_MS;
    return !this.#needsProbe && !hasRecentFailure && !this.loop.isStalled();
  }

  reportUnreachable(): void {
    this.#needsProbe = true;
  }

  reportWriteFailure(error: unknown): void {
    if (hasErrorCode(error, ...STORAGE_ERROR_CODES))
      this.#lastStorageFailureTime = this.clock.getMonotonicTime();
  }

  /** Until this time, phones may still be retrying the writes that an outage refused. */
  async readGraceEndTime(): Promise<number> {
    if (this.#wasInterrupted()) await this.loop.runNow();
    return this.#graceEndTime;
  }

  /** Whether this process has failed to write, or stood still, since its last successful probe. */
  #wasInterrupted(): boolean {
    return this.#needsProbe || this.clock.getPauseCount() !== this.#probedPauseCount;
  }

  async #probe(): Promise<void> {
    try {
      await this.database.runInSystemScope(async (connection) => {
        await connection.executeScript(ALLOCATE_BLOCK_SQL);
        const now = this.clock.synchronize(await readDatabaseTime(connection));
        const pauseCount = this.clock.getPauseCount();
        const times = [now, now - 2 * PROBE_INTERVAL_MS, now + OUTAGE_GRACE_MS];
        const [row] = await connection.execute(RECORD_AVAILABILITY, [
          ...times.map(toTimestamp),
          this.#wasInterrupted(),
        ]);
        if (row) this.#graceEndTime = Date.parse(row.graceEndsAt);
        this.#probedPauseCount = pauseCount;
      }, 'alarms');
      this.#needsProbe = false;
    } catch (error) {
      this.#needsProbe = true;
      throw error;
    }
  }
}
