import type { DeliveryAttempt } from '@safety/core/emergencies/timeline';
import type { Connection } from '../../database/connection';
import type { Delivery } from './queue';

/** A failure that a retry cannot fix. */
export class PermanentDeliveryError extends Error {}

/** The endpoint refused a message because it is getting too many. */
export class ThrottledDeliveryError extends Error {
  constructor(
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export interface AttemptHandling {
  /** Keeps the result out of the channel's status, which the person whom the message is about may read. */
  isDiscreet?: boolean;
  /** The message is about an emergency that nobody has answered, so it is never given up. */
  isUnanswered?: boolean;
  recordAttempt?: (attempt: DeliveryAttempt, connection: Connection) => Promise<void>;
}

export interface PreparedDelivery extends AttemptHandling {
  /** Rejects on failure, with a message that admins may read. `signal` aborts at the timeout. */
  send: (signal: AbortSignal) => Promise<void>;
}

export interface ChannelRules {
  /** Only a backlog at one of the operator's own services makes the server unhealthy. */
  owner: 'operator' | 'organization';
  /** For how long after it was queued a delivery is retried, beyond its first three retries. */
  retryWindowMs: number;
  /** How many rate-limited messages one target gets in any minute. */
  messagesPerMinute?: number;
  /** The attempts in flight in one process, over all organizations and priorities. */
  maxConcurrency?: number;
  /** More slots for each priority below an emergency's, where one message goes to thousands of people. */
  broadcastSlotCount?: number;
}

export interface Channel extends ChannelRules {
  name: string;
  /** Runs before each attempt. Null drops the delivery, because nothing is left to say. */
  prepare(delivery: Delivery): Promise<PreparedDelivery | null>;
  close?: () => Promise<void>;
}
