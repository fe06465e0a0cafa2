import { replaceUnstorableCharacters } from '@safety/core/fields';
import { SECOND_MS, toTimestamp, type Clock } from '@safety/core/time';
import type { Logger } from 'pino';
import type { Database } from '../../database/database';
import { Loop } from '../loop';
import { finishAttempt, leaseDeliveries, type LeasedDelivery } from './queue';

export const RETRY_DELAYS_MS = [2 * SECOND_MS, 10 * SECOND_MS, 30 * SECOND_MS];
export const SEND_TIMEOUT_MS = 15 * SECOND_MS;
export const LEASE_MS = 2 * SEND_TIMEOUT_MS;
const MAX_CONCURRENT_SENDS = 32;
const MAX_ERROR_LENGTH = 300;

export interface Channel<Payload = unknown> {
  name: string;
  /** Rejects on failure. May be called more than once for a delivery. `signal` aborts at the timeout. */
  send(delivery: LeasedDelivery<Payload>, signal: AbortSignal): Promise<void>;
}

/** Sends one channel's deliveries, at least once each, outside any transaction. */
export class ChannelWorker {
  readonly loop: Loop;
  readonly #attempts = new Set<Promise<void>>();

  constructor(
    readonly channel: Channel,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {
    this.loop = new Loop(
      { name: `${channel.name} deliveries`, intervalMs: SECOND_MS, runPass: () => this.#leaseDue() },
      clock,
      log,
    );
  }

  /** Resolves once nothing is due or in flight. */
  async settle(): Promise<void> {
    do {
      await this.waitForAttempts();
      await this.loop.runNow();
    } while (this.#attempts.size > 0);
  }

  async waitForAttempts(): Promise<void> {
    await Promise.all(this.#attempts);
  }

  async #leaseDue(): Promise<void> {
    const limit = MAX_CONCURRENT_SENDS - this.#attempts.size;
    if (limit === 0) return;
    const now = this.clock.getTime();
    const lease = {
      channel: this.channel.name,
      from: toTimestamp(now),
      until: toTimestamp(now + LEASE_MS),
      limit,
    };
    const deliveries = await this.database.runInSystemScope((connection) =>
      leaseDeliveries(connection, lease),
    );
    for (const delivery of deliveries) {
      const attempt = this.#attempt(delivery)
        .catch((err: unknown) =>
          this.log.warn({ err, id: delivery.id }, 'Delivery result not stored; its lease will expire'),
        )
        .finally(() => {
          this.#attempts.delete(attempt);
          if (deliveries.length === limit) void this.loop.runNow();
        });
      this.#attempts.add(attempt);
    }
  }

  async #attempt(delivery: LeasedDelivery): Promise<void> {
    const error = await this.#sendWithTimeout(delivery).then(() => null, describeError);
    const retryDelayMs = RETRY_DELAYS_MS[delivery.attemptCount - 1];
    const stateAfterFailure = retryDelayMs === undefined ? 'failed' : 'pending';
    const dueAt = toTimestamp(this.clock.getTime() + (error === null ? 0 : (retryDelayMs ?? 0)));
    if (error !== null) {
      this.log.warn(
        { channel: delivery.channel, id: delivery.id, attempt: delivery.attemptCount },
        'Delivery attempt failed',
      );
    }
    await this.database.runInSystemScope((connection) =>
      finishAttempt(connection, delivery, {
        state: error === null ? 'sent' : stateAfterFailure,
        dueAt,
        error,
      }),
    );
  }

  async #sendWithTimeout(delivery: LeasedDelivery): Promise<void> {
    const controller = new AbortController();
    const cancelTimeout = this.clock.setTimeout(() => controller.abort(), SEND_TIMEOUT_MS);
    const timeout = new Promise<never>((_resolve, reject) => {
      controller.signal.addEventListener('abort', () =>
        reject(new Error(`No answer within ${SEND_TIMEOUT_MS / SECOND_MS} s`)),
      );
    });
    try {
      await Promise.race([this.channel.send(delivery, controller.signal), timeout]);
    } finally {
      cancelTimeout();
    }
  }
}

function describeError(error: unknown): string {
  return replaceUnstorableCharacters(
    (error instanceof Error ? error.message : String(error)).slice(0, MAX_ERROR_LENGTH),
  );
}
