import { SECOND_MS, type Clock } from '@safety/core/time';
import type { Unsubscribe } from './device';

export const RESUBSCRIBE_DELAY_MS = SECOND_MS;

interface Subscription {
  remove(): void;
}

/** Keeps an asynchronous subscription alive: `subscribe` runs again after it rejects or calls `onError`. */
export function subscribeWithRetry(
  clock: Clock,
  subscribe: (onError: () => void) => Promise<Subscription>,
): Unsubscribe {
  let stop: Unsubscribe;

  function startAttempt(): void {
    let subscription: Subscription | undefined;
    let hasEnded = false;

    function endAttempt(): void {
      hasEnded = true;
      subscription?.remove();
    }

    function scheduleRetry(): void {
      if (hasEnded) return;
      endAttempt();
      stop = clock.setTimeout(startAttempt, RESUBSCRIBE_DELAY_MS);
    }

    stop = endAttempt;
    subscribe(scheduleRetry).then((result) => {
      subscription = result;
      if (hasEnded) subscription.remove();
    }, scheduleRetry);
  }

  startAttempt();
  return () => stop();
}
