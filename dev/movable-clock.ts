import type { CancelTimeout, Clock } from '@safety/core/time';

interface ScheduledTimeout {
  dueTime: number;
  callback: () => void;
  cancelBaseTimeout: CancelTimeout;
}

/** A base for `MovableClock` on which time passes only when it is moved. */
export function createFrozenClock(time: number): Clock {
  return {
    getTime: () => time,
    getMonotonicTime: () => 0,
    setTimeout(callback, delayMs) {
      const timeout = delayMs <= 0 ? setTimeout(callback) : undefined;
      return () => clearTimeout(timeout);
    },
  };
}

/** Follows `base`, plus an offset that can jump forward and wakes the timeouts that it passes. */
export class MovableClock implements Clock {
  offsetMs = 0;
  #pauseCount = 0;
  readonly #timeouts = new Set<ScheduledTimeout>();

  constructor(private readonly base: Clock) {}

  getTime(): number {
    return this.base.getTime() + this.offsetMs;
  }

  getMonotonicTime(): number {
    return this.base.getMonotonicTime() + this.offsetMs;
  }

  /** As the server's clock, it overrides the database's time. */
  synchronize(): number {
    return this.getTime();
  }

  getPauseCount(): number {
    return this.#pauseCount;
  }

  setTimeout(callback: () => void, delayMs: number): CancelTimeout {
    const timeout = {
      dueTime: this.getMonotonicTime() + delayMs,
      callback,
      cancelBaseTimeout: () => undefined,
    };
    this.#timeouts.add(timeout);
    this.#armTimeout(timeout);
    return () => this.#removeTimeout(timeout);
  }

  advance(durationMs: number): void {
    this.offsetMs += durationMs;
    for (const timeout of [...this.#timeouts].sort((first, second) => first.dueTime - second.dueTime)) {
      if (!this.#timeouts.has(timeout)) continue;
      if (timeout.dueTime <= this.getMonotonicTime()) this.#fireTimeout(timeout);
      else this.#armTimeout(timeout);
    }
  }

  /** Like `advance`, but the server counts as suspended meanwhile. */
  advancePaused(durationMs: number): void {
    this.#pauseCount += 1;
    this.advance(durationMs);
  }

  #armTimeout(timeout: ScheduledTimeout): void {
    timeout.cancelBaseTimeout();
    timeout.cancelBaseTimeout = this.base.setTimeout(
      () => this.#fireTimeout(timeout),
      timeout.dueTime - this.getMonotonicTime(),
    );
  }

  #fireTimeout(timeout: ScheduledTimeout): void {
    this.#removeTimeout(timeout);
    timeout.callback();
  }

  #removeTimeout(timeout: ScheduledTimeout): void {
    timeout.cancelBaseTimeout();
    this.#timeouts.delete(timeout);
  }
}
