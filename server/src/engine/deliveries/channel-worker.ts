import { URGENCIES, type Urgency } from '@safety/core/alert-definition';
import type { AttemptResult } from '@safety/core/channels/endpoints';
import { replaceUnstorableCharacters } from '@safety/core/fields';
import { addToTimestamp, SECOND_MS, toTimestamp, type Clock } from '@safety/core/time';
import type { Logger } from 'pino';
import type { Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import { Loop } from '../loop';
import { runWithTimeout } from '../run-with-timeout';
import { PermanentDeliveryError, type Channel, type PreparedDelivery } from './channel';
import { finishAttempt, leaseDeliveries, saveAttemptResult, type Delivery } from './queue';

export const RETRY_DELAYS_MS = [2 * SECOND_MS, 10 * SECOND_MS, 30 * SECOND_MS];
export const SEND_TIMEOUT_MS = 15 * SECOND_MS;
export const LEASE_MS = SEND_TIMEOUT_MS + 5 * SECOND_MS;
/** Each urgency has its own slots, so an emergency never waits behind a muster's messages. */
export const SEND_SLOTS_PER_URGENCY = 32;
const MAX_ERROR_LENGTH = 300;

/** Sends one channel's deliveries, at least once each, outside any transaction. */
export class ChannelWorker {
  readonly loop: Loop;
  readonly #attempts: Record<Urgency, Set<Promise<unknown>>> = {
    emergency: new Set(),
    high: new Set(),
    normal: new Set(),
  };

  constructor(
    private readonly channel: Channel,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {
    this.loop = new Loop(
      { name: `${channel.name} deliveries`, intervalMs: SECOND_MS, runPass: () => this.#startDueAttempts() },
      clock,
      log,
    );
  }

  /** Resolves once nothing is due or in flight. */
  async settle(): Promise<void> {
    do {
      await this.waitForAttempts();
      await this.loop.runNow();
    } while (URGENCIES.some((urgency) => this.#attempts[urgency].size > 0));
  }

  async waitForAttempts(): Promise<void> {
    await Promise.all(URGENCIES.flatMap((urgency) => [...this.#attempts[urgency]]));
  }

  /**
   * Makes one attempt and stores its result; null if the channel had nothing to send.
   * A delivery that is not in the queue is not retried.
   */
  async attempt(delivery: Delivery): Promise<AttemptResult | null> {
    const prepared = await this.#prepare(delivery);
    if (!prepared) {
      await this.#runSql((connection) => finishAttempt(connection, delivery, null));
      return null;
    }

    const failure = await runWithTimeout(this.clock, SEND_TIMEOUT_MS, prepared.send).then(
      () => null,
      (error: unknown) => (error instanceof Error ? error : new Error(String(error))),
    );
    const error = failure && replaceUnstorableCharacters(failure.message.slice(0, MAX_ERROR_LENGTH));
    const result = { at: toTimestamp(this.clock.getTime()), error };
    const isRetryable = failure !== null && !(failure instanceof PermanentDeliveryError);
    const retryDelayMs = isRetryable ? RETRY_DELAYS_MS[delivery.attemptCount - 1] : undefined;
    const retryAt = retryDelayMs === undefined ? null : addToTimestamp(result.at, retryDelayMs);
    // The error's text is not logged: a sender's message may quote a token or an address.
    if (failure)
      this.log.warn(
        { channel: delivery.channel, ids: delivery.ids, attempt: delivery.attemptCount },
        'Delivery attempt failed',
      );
    const failureOutcome = retryAt ? 'retrying' : 'failed';
    try {
      await prepared.recordAttempt?.({
        channel: delivery.channel,
        attemptNumber: delivery.attemptCount,
        result: failure ? failureOutcome : 'sent',
      });
    } finally {
      await this.#runSql((connection) =>
        Promise.all([
          finishAttempt(connection, delivery, retryAt),
          prepared.isDiscreet ? Promise.resolve() : saveAttemptResult(connection, delivery, result),
        ]),
      );
    }
    return result;
  }

  /** A fault in wording is logged, and then counts as a failed attempt. */
  #prepare(delivery: Delivery): Promise<PreparedDelivery | null> {
    return this.channel.prepare(delivery).catch((err: unknown) => {
      this.log.error(
        { err, channel: delivery.channel, kind: delivery.kind },
        'Delivery could not be prepared',
      );
      return { send: () => Promise.reject(new Error('The server could not word this message')) };
    });
  }

  async #startDueAttempts(): Promise<void> {
    await this.#runSql((connection) =>
      Promise.all(URGENCIES.map((urgency) => this.#fillSlots(connection, urgency))),
    );
  }

  async #fillSlots(connection: Connection, urgency: Urgency): Promise<void> {
    const attempts = this.#attempts[urgency];
    const limit = SEND_SLOTS_PER_URGENCY - attempts.size;
    if (limit === 0) return;
    const now = this.clock.getTime();
    const lease = {
      channel: this.channel.name,
      urgency,
      from: toTimestamp(now),
      until: toTimestamp(now + LEASE_MS),
      limit,
    };
    const deliveries = await leaseDeliveries(connection, lease);
    for (const delivery of deliveries) {
      const attempt = this.attempt(delivery)
        .catch((err: unknown) =>
          this.log.warn({ err, ids: delivery.ids }, 'Delivery result not stored; its lease will expire'),
        )
        .finally(() => {
          attempts.delete(attempt);
          if (deliveries.length === limit) void this.loop.runNow();
        });
      attempts.add(attempt);
    }
  }

  #runSql<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.database.runInSystemScope(work, 'alarms');
  }
}
