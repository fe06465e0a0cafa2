import type { AttemptResult } from '@safety/core/channels/endpoints';
import { replaceUnstorableCharacters } from '@safety/core/fields';
import { toTimestamp, type Clock } from '@safety/core/time';
import type { Logger } from 'pino';
import type { Connection } from '../../database/connection';
import type { Database } from '../../database/database';
import { runWithTimeout } from '../run-with-timeout';
import {
  PermanentDeliveryError,
  ThrottledDeliveryError,
  type Channel,
  type PreparedDelivery,
} from './channel';
import { takeMessageQuota } from './message-quota';
import { createOutcomeWriter, type WriteOutcome } from './outcome-writer';
import type { Pacer } from './pacer';
import { getPoolName, postponeDelivery, type Delivery } from './queue';
import { getRetryDelayMs } from './retry-policy';

const MAX_ERROR_LENGTH = 300;

/** The pacer that allowed an attempt, and the time at which it did. */
interface Pacing {
  pacer: Pacer;
  startTime: number;
}

/** Takes one message from its wording to its stored result. */
export class DeliverySender {
  readonly #writeOutcome: WriteOutcome;

  constructor(
    private readonly channel: Channel,
    private readonly timeoutMs: number,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {
    this.#writeOutcome = createOutcomeWriter(database);
  }

  /** Null if the channel had nothing to send, or the delivery has to wait. */
  async send(delivery: Delivery, pacing?: Pacing): Promise<AttemptResult | null> {
    const prepared = await this.#prepare(delivery);
    if (!prepared) {
      await this.#dropDelivery(delivery);
      return null;
    }
    if (await this.#postponeIfOverQuota(delivery)) return null;

    const failure = await runWithTimeout(this.clock, this.timeoutMs, prepared.send).then(
      () => null,
      (error: unknown) => (error instanceof Error ? error : new Error(String(error))),
    );
    if (pacing && failure instanceof ThrottledDeliveryError) {
      const now = this.clock.getTime();
      pacing.pacer.recordRefusal(pacing.startTime, now, failure.retryAfterMs);
      if (!pacing.pacer.isRefusingEverything()) {
        // It keeps its position in the queue, which the pacer holds back as a whole.
        const dueAt = delivery.queuedAt ?? toTimestamp(now);
        await this.#runSql(delivery, (connection) => postponeDelivery(connection, delivery, dueAt));
        return null;
      }
    }
    return this.#finishAttempt(delivery, prepared, failure);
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

  /** A message that failed until it was outdated never reached its target, so it counts as lost. */
  #dropDelivery(delivery: Delivery): Promise<void> {
    const lostAt = delivery.attemptCount > 1 ? toTimestamp(this.clock.getTime()) : undefined;
    return this.#writeOutcome({ delivery, lostAt });
  }

  /** A retry has been counted already. */
  async #postponeIfOverQuota(delivery: Delivery): Promise<boolean> {
    const { messagesPerMinute } = this.channel;
    if (!messagesPerMinute || !delivery.isRateLimited || delivery.attemptCount > 1) return false;
    return this.#runSql(delivery, async (connection) => {
      const refusal = await takeMessageQuota(connection, delivery, messagesPerMinute, this.clock.getTime());
      if (refusal) await postponeDelivery(connection, delivery, refusal.availableAt);
      return refusal !== undefined;
    });
  }

  async #finishAttempt(
    delivery: Delivery,
    prepared: PreparedDelivery,
    failure: Error | null,
  ): Promise<AttemptResult> {
    const { channel, ids, attemptCount, leaseEnd } = delivery;
    const error = failure && replaceUnstorableCharacters(failure.message.slice(0, MAX_ERROR_LENGTH));
    const result = { at: toTimestamp(this.clock.getTime()), error };
    const retryAt = failure && this.#getRetryAt(delivery, prepared, failure);
    const failureOutcome = retryAt ? 'retrying' : 'failed';
    const outcome = failure ? failureOutcome : 'sent';
    // The error's text is not logged: a sender's message may quote a token or an address.
    if (failure) this.log.warn({ channel, ids, attempt: attemptCount }, 'Delivery attempt failed');

    const isLost = outcome === 'failed' && leaseEnd !== null;
    await this.#writeOutcome({
      delivery,
      retryAt,
      ...(!prepared.isDiscreet && { result, lostAt: isLost ? result.at : undefined }),
      recordAttempt: (connection) =>
        prepared.recordAttempt?.({ channel, attemptNumber: attemptCount, result: outcome }, connection),
    });
    return result;
  }

  #getRetryAt(
    { attemptCount, queuedAt }: Delivery,
    { isUnanswered = false }: PreparedDelivery,
    failure: Error,
  ): string | null {
    if (failure instanceof PermanentDeliveryError || !queuedAt) return null;
    const now = this.clock.getTime();
    const { retryWindowMs } = this.channel;
    const delayMs = getRetryDelayMs({
      attemptCount,
      isUnanswered,
      retryWindowMs,
      ageMs: now - Date.parse(queuedAt),
    });
    return delayMs === null ? null : toTimestamp(now + delayMs);
  }

  #runSql<Result>(delivery: Delivery, work: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.database.runInSystemScope(work, getPoolName(delivery));
  }
}
