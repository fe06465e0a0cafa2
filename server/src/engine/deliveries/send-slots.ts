import { MINUTE_MS } from '@safety/core/time';
import { sortBy } from 'es-toolkit';
import { Pacer } from './pacer';
import { EMERGENCY_PRIORITY, type DeliveryQueue } from './queue';

/** Longer than anything that a `Pacer` remembers. */
const IDLE_ENDPOINT_LIFETIME_MS = 5 * MINUTE_MS;

/** Wording one can take thousands of records. More at once would wait for a connection until their leases ran out. */
export const MAX_RATE_LIMITED_ATTEMPTS = 8;

export interface EndpointState {
  pacer: Pacer;
  attempts: Set<{ priority: number; isRateLimited: boolean }>;
  lastStartTime: number;
}

/** Decides which of one channel's queues may start how many attempts in this process. */
export class SendSlots {
  readonly #endpoints = new Map<string, EndpointState>();
  #attemptCount = 0;

  constructor(
    private readonly slotsPerQueue: number,
    private readonly maxConcurrency = Infinity,
    private readonly broadcastSlotsPerQueue = slotsPerQueue,
  ) {}

  getEndpoint({ orgId, endpointId }: DeliveryQueue): EndpointState {
    const key = orgId + endpointId;
    const endpoint: EndpointState = this.#endpoints.get(key) ?? {
      pacer: new Pacer(),
      attempts: new Set(),
      lastStartTime: 0,
    };
    this.#endpoints.set(key, endpoint);
    return endpoint;
  }

  /** By priority. Within one, organizations take turns, which matters where `maxConcurrency` is the limit. */
  sortQueues(queues: DeliveryQueue[]): DeliveryQueue[] {
    return sortBy(queues, ['priority', (queue) => this.getEndpoint(queue).lastStartTime]);
  }

  /** How many to lease at once. If some turn out not to be rate-limited, more may be free afterwards. */
  countFree(queue: DeliveryQueue, now: number): number {
    const endpoint = this.getEndpoint(queue);
    const attempts = [...endpoint.attempts].filter(({ priority }) => priority === queue.priority);
    const rateLimitedCount = attempts.filter(({ isRateLimited }) => isRateLimited).length;
    const slotCount = queue.priority > EMERGENCY_PRIORITY ? this.broadcastSlotsPerQueue : this.slotsPerQueue;
    return Math.min(
      slotCount - attempts.length,
      queue.isRateLimited ? MAX_RATE_LIMITED_ATTEMPTS - rateLimitedCount : Infinity,
      this.maxConcurrency - this.#attemptCount,
      endpoint.pacer.getAllowance(now),
    );
  }

  /** Returns the function that releases the slot. */
  takeSlot(queue: DeliveryQueue, now: number, isRateLimited = false): () => void {
    const endpoint = this.getEndpoint(queue);
    const attempt = { priority: queue.priority, isRateLimited };
    endpoint.lastStartTime = now;
    endpoint.pacer.recordStart(now);
    endpoint.attempts.add(attempt);
    this.#attemptCount += 1;
    return () => {
      endpoint.attempts.delete(attempt);
      this.#attemptCount -= 1;
    };
  }

  removeIdleEndpoints(now: number): void {
    for (const [key, { lastStartTime }] of this.#endpoints) {
      if (now - lastStartTime > IDLE_ENDPOINT_LIFETIME_MS) this.#endpoints.delete(key);
    }
  }
}
