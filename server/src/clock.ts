import type { Clock } from '@safety/core/time';

export interface ServerClock extends Clock {
  /** Returns the current time, given a fresh reading of PostgreSQL's `clock_timestamp()`. */
  synchronize(databaseTime: number): number;
}

/** Follows the database's clock, so that all server processes agree on deadlines. */
export function createDatabaseClock(): ServerClock {
  let offsetMs = Date.now() - performance.now();
  return {
    getTime: () => Math.floor(performance.now() + offsetMs),
    getMonotonicTime: () => performance.now(),
    synchronize(databaseTime) {
      offsetMs = databaseTime - performance.now();
      return databaseTime;
    },
    setTimeout(callback, delayMs) {
      const timeout = setTimeout(callback, delayMs);
      return () => clearTimeout(timeout);
    },
  };
}
