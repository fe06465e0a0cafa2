import { SECOND_MS, type Clock } from '@safety/core/time';

/** A running process reads the database's clock at least twice a second. */
const MIN_PAUSE_MS = 5 * SECOND_MS;

export interface ServerClock extends Clock {
  /** Returns the current time, given a fresh reading of PostgreSQL's `clock_timestamp()`. */
  synchronize(databaseTime: number): number;
  /** How often `synchronize` has found that the process or its database stood still, as in a suspended machine. */
  getPauseCount(): number;
}

/** Follows the database's clock, so that all server processes agree on deadlines. */
export function createDatabaseClock(): ServerClock {
  let offsetMs = Date.now() - performance.now();
  let lastDatabaseTime = Infinity;
  let pauseCount = 0;
  return {
    getTime: () => Math.floor(performance.now() + offsetMs),
    getMonotonicTime: () => performance.now(),
    getPauseCount: () => pauseCount,
    synchronize(databaseTime) {
      if (databaseTime - lastDatabaseTime > MIN_PAUSE_MS) pauseCount += 1;
      lastDatabaseTime = databaseTime;
      offsetMs = databaseTime - performance.now();
      return databaseTime;
    },
    setTimeout(callback, delayMs) {
      const timeout = setTimeout(callback, delayMs);
      return () => clearTimeout(timeout);
    },
  };
}
