import { SECOND_MS, type CancelTimeout, type Clock } from '@safety/core/time';
import { noop } from 'es-toolkit';

/** Rejects after `timeoutMs` on `clock`, whether or not `work` honours its signal. */
export async function runWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let cancelTimeout: CancelTimeout = noop;
  const timeout = new Promise<never>((_resolve, reject) => {
    cancelTimeout = clock.setTimeout(() => {
      reject(new Error(`No answer within ${timeoutMs / SECOND_MS} s`));
      controller.abort();
    }, timeoutMs);
  });
  try {
    return await Promise.race([work(controller.signal), timeout]);
  } finally {
    cancelTimeout();
  }
}
