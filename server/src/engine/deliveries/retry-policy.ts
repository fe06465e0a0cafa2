import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { clamp } from 'es-toolkit';

const FIRST_RETRY_DELAYS_MS = [2 * SECOND_MS, 10 * SECOND_MS, 30 * SECOND_MS];
/** Leaves time for an attempt to time out, so that there is still one a minute. */
const STEADY_RETRY_DELAY_MS = 40 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

interface FailedDelivery {
  attemptCount: number;
  ageMs: number;
  retryWindowMs: number;
  isUnanswered: boolean;
}

/** Null gives the delivery up. */
export function getRetryDelayMs({
  attemptCount,
  ageMs,
  retryWindowMs,
  isUnanswered,
}: FailedDelivery): number | null {
  const firstDelayMs = FIRST_RETRY_DELAYS_MS[attemptCount - 1];
  if (firstDelayMs !== undefined) return firstDelayMs;
  if (isUnanswered) return STEADY_RETRY_DELAY_MS;
  // An outage delays a delivery by at most a tenth more than its own length.
  return ageMs < retryWindowMs ? clamp(ageMs / 10, STEADY_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS) : null;
}
