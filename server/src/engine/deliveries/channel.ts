import type { DeliveryAttempt } from '@safety/core/emergencies/timeline';
import type { Delivery } from './queue';

/** A failure that a retry cannot fix. */
export class PermanentDeliveryError extends Error {}

export interface AttemptHandling {
  /** Keeps the result out of the channel's status, which the person whom the message is about may read. */
  isDiscreet?: boolean;
  recordAttempt?: (attempt: DeliveryAttempt) => Promise<void>;
}

export interface PreparedDelivery extends AttemptHandling {
  /** Rejects on failure, with a message that admins may read. `signal` aborts at the timeout. */
  send: (signal: AbortSignal) => Promise<void>;
}

export interface Channel {
  name: string;
  /** Runs before each attempt. Null drops the delivery, because nothing is left to say. */
  prepare(delivery: Delivery): Promise<PreparedDelivery | null>;
}
