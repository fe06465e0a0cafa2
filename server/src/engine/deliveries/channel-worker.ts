import type { AttemptResult } from '@safety/core/channels/endpoints';
import { SECOND_MS, toTimestamp, type Clock } from '@safety/core/time';
import type { Logger } from 'pino';
import type { Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import { Loop, STALL_THRESHOLD_MS } from '../loop';
import type { Channel } from './channel';
import { DeliverySender } from './delivery-sender';
import {
  EMERGENCY_PRIORITY,
  leaseDeliveries,
  listDueQueues,
  type Delivery,
  type DeliveryQueue,
} from './queue';
import { SendSlots } from './send-slots';

export const SEND_TIMEOUT_MS = 15 * SECOND_MS;
export const LEASE_MS = SEND_TIMEOUT_MS + 5 * SECOND_MS;
/** For each organization and endpoint, so an emergency waits neither behind a muster nor behind another organization. */
export const SEND_SLOTS_PER_URGENCY = 32;
/** The attempts of one lease run in step, so a larger one would block the event loop while an SOS waits. */
const MAX_LEASE_SIZE = 64;

/** Sends one channel's deliveries, at least once each, outside any transaction. */
export class ChannelWorker {
  readonly loop: Loop;
  readonly #sender: DeliverySender;
  readonly #slots: SendSlots;
  readonly #attempts = new Set<Promise<unknown>>();
  #startCount = 0;
  #urgentLatenessMs = 0;

  constructor(
    private readonly channel: Channel,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {
    this.#sender = new DeliverySender(channel, SEND_TIMEOUT_MS, database, clock, log);
    this.#slots = new SendSlots(SEND_SLOTS_PER_URGENCY, channel.maxConcurrency, channel.broadcastSlotCount);
    this.loop = new Loop(
      { name: `${channel.name} deliveries`, intervalMs: SECOND_MS, runPass: () => this.#startDueAttempts() },
      clock,
      log,
    );
  }

  /** False while the messages of emergencies are not being attempted in time. */
  isHealthy(): boolean {
    return !this.loop.isStalled() && this.#urgentLatenessMs <= STALL_THRESHOLD_MS;
  }

  /** Resolves once nothing is in flight, and nothing more may start at the clock's current time. */
  async settle(): Promise<void> {
    for (let startCount; startCount !== this.#startCount;) {
      startCount = this.#startCount;
      await this.waitForAttempts();
      await this.loop.runNow();
    }
  }

  async waitForAttempts(): Promise<void> {
    await Promise.all(this.#attempts);
  }

  /** Stop the loop first. */
  async close(): Promise<void> {
    await this.waitForAttempts();
    await this.channel.close?.();
  }

  /** Makes the only attempt at a message that is not in the queue. Null if the channel had nothing to send. */
  attempt(delivery: Delivery): Promise<AttemptResult | null> {
    return this.#sender.send(delivery);
  }

  #startDueAttempts(): Promise<void> {
    return this.database.runInSystemScope(async (connection) => {
      const listQueues = (): Promise<DeliveryQueue[]> =>
        listDueQueues(connection, this.channel.name, this.clock.getTime());
      const previousStartCount = this.#startCount;
      this.#slots.removeIdleEndpoints(this.clock.getTime());
      const queues = await listQueues();
      for (const queue of this.#slots.sortQueues(queues)) await this.#fillSlots(connection, queue);

      // Only an emergency's lateness needs the queues as the leases have left them.
      const isOutdated =
        this.#startCount !== previousStartCount &&
        queues.some(({ priority }) => priority <= EMERGENCY_PRIORITY);
      const waitingQueues = isOutdated ? await listQueues() : queues;
      const now = this.clock.getTime();
      this.#urgentLatenessMs = Math.max(
        0,
        ...waitingQueues.map((queue) => this.#getUrgentLatenessMs(queue, now)),
      );
      for (const queue of waitingQueues) {
        const { nextStartTime } = this.#slots.getEndpoint(queue).pacer;
        if (nextStartTime > now) this.loop.wakeAt(nextStartTime);
      }
    }, 'alarms');
  }

  async #fillSlots(connection: Connection, queue: DeliveryQueue): Promise<void> {
    const now = this.clock.getTime();
    const limit = Math.min(this.#slots.countFree(queue, now), MAX_LEASE_SIZE);
    if (limit <= 0) return;
    const lease = {
      channel: this.channel.name,
      queue,
      from: toTimestamp(now),
      until: toTimestamp(now + LEASE_MS),
      limit,
    };
    const deliveries = await leaseDeliveries(connection, lease);
    for (const delivery of deliveries) this.#startAttempt(queue, delivery, now);
    if (deliveries.length === limit) void this.loop.runNow();
  }

  #startAttempt(queue: DeliveryQueue, delivery: Delivery, startTime: number): void {
    const releaseSlot = this.#slots.takeSlot(queue, startTime, delivery.isRateLimited);
    const attempt = this.#sender
      .send(delivery, { pacer: this.#slots.getEndpoint(queue).pacer, startTime })
      .catch((err: unknown) =>
        this.log.warn({ err, ids: delivery.ids }, 'Delivery result not stored; its lease will expire'),
      )
      .finally(() => {
        releaseSlot();
        this.#attempts.delete(attempt);
        void this.loop.runNow();
      });
    this.#attempts.add(attempt);
    this.#startCount += 1;
  }

  #getUrgentLatenessMs(queue: DeliveryQueue, now: number): number {
    if (queue.priority > EMERGENCY_PRIORITY) return 0;
    const dueTime = Date.parse(queue.dueAt);
    if (this.channel.owner === 'operator') return now - dueTime;
    // One organization's slow endpoint must not fail the server for all, so it only has to be tried.
    const { lastStartTime, pacer } = this.#slots.getEndpoint(queue);
    return now - Math.max(dueTime, lastStartTime, pacer.nextStartTime);
  }
}
