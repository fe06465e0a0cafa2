import { MINUTE_MS } from '@safety/core/time';
import { sortBy } from 'es-toolkit';
import { Pacer } from './pacer';
import type { DeliveryQueue } from './queue';

/** Longer than anything that a `Pacer` remembers. */
const IDLE_ENDPOINT_LIFETIME_MS = 5 * MINUTE_MS;

export interface EndpointState {
  pacer: Pacer;
  attemptCountsByPriority: Map<number, number>;
  lastStartTime: number;
}

/** Decides which of one channel's queues may start how many attempts in this process. */
export class SendSlots {
  readonly #endpoints = new Map<string, EndpointState>();
  #attemptCount = 0;

  constructor(
    private readonly slotsPerQueue: number,
    private readonly maxConcurrency = Infinity,
  ) {}

  getEndpoint({ orgId, endpointId }: DeliveryQueue): EndpointState {
    const key = orgId + endpointId;
    const endpoint = this.#endpoints.get(key) ?? {
      pacer: new Pacer(),
      attemptCountsByPriority: new Map<number, number>(),
      lastStartTime: 0,
    };
    this.#endpoints.set(key, endpoint);
    return endpoint;
  }

  /** By priority. Within one, organizations take turns, which matters where `maxConcurrency` is the limit. */
  sortQueues(queues: DeliveryQueue[]): DeliveryQueue[] {
    return sortBy(queues, ['priority', (queue) => this.getEndpoint(queue).lastStartTime]);
  }

  countFree(queue: DeliveryQueue, now: number): number {
    const { pacer, attemptCountsByPriority } = this.getEndpoint(queue);
    return Math.min(
      this.slotsPerQueue - (attemptCountsByPriority.get(queue.priority) ?? 0),
      this.maxConcurrency - this.#attemptCount,
      pacer.getAllowance(now),
    );
  }

  /** Returns the function that releases the slot. */
  takeSlot(queue: DeliveryQueue, now: number): () => void {
    const endpoint = this.getEndpoint(queue);
    const addAttempts = (count: number): void => {
      const counts = endpoint.attemptCountsByPriority;
      counts.set(queue.priority, (counts.get(queue.priority) ?? 0) + count);
      this.#attemptCount += count;
    };
    endpoint.lastStartTime = now;
    endpoint.pacer.recordStart(now);
    addAttempts(1);
    return () => addAttempts(-1);
  }

  removeIdleEndpoints(now: number): void {
    for (const [key, { lastStartTime }] of this.#endpoints) {
      if (now - lastStartTime > IDLE_ENDPOINT_LIFETIME_MS) this.#endpoints.delete(key);
    }
  }
}
