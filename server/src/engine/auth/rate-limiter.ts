import { Problem } from '@safety/core/problem';
import { MINUTE_MS, type Clock } from '@safety/core/time';
import { LRUCache } from 'lru-cache';

const MAX_TRACKED_KEYS = 100_000;

/** Counts requests per key in one-minute windows, in this process. */
export class RateLimiter {
  readonly #windows = new LRUCache<string, { startTime: number; requestCount: number }>({
    // `max` would allocate every slot at start-up.
    maxSize: MAX_TRACKED_KEYS,
    sizeCalculation: () => 1,
  });

  constructor(
    private readonly requestsPerMinute: number,
    private readonly clock: Clock,
  ) {}

  countRequest(key: string): void {
    const now = this.clock.getMonotonicTime();
    const window = this.#windows.get(key);
    if (!window || now - window.startTime >= MINUTE_MS) {
      this.#windows.set(key, { startTime: now, requestCount: 1 });
    } else if (window.requestCount < this.requestsPerMinute) {
      window.requestCount += 1;
    } else {
      throw new Problem(
        'rate_limited',
        `More than ${this.requestsPerMinute} requests in a minute. Try again shortly.`,
      );
    }
  }
}
