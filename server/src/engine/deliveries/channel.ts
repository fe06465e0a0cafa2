import type { Delivery } from './queue';

/** A failure that a retry cannot fix. */
export class PermanentDeliveryError extends Error {}

export interface Channel<Payload = unknown> {
  name: string;
  /** Checked before each attempt. False drops the delivery without a result. */
  isStillNeeded?(delivery: Delivery<Payload>): Promise<boolean>;
  /**
   * Rejects on failure, with a message that admins may read. May be called more than once
   * for a delivery. `signal` aborts at the timeout.
   */
  send(delivery: Delivery<Payload>, signal: AbortSignal): Promise<void>;
  recordAttempt?(delivery: Delivery<Payload>, outcome: 'sent' | 'retrying' | 'failed'): Promise<void>;
}
