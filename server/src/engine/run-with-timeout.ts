import { SECOND_MS, type Clock } from '@safety/core/time';

/** Rejects after `timeoutMs` on `clock`, whether or not `work` honours its signal. */
export async function runWithTimeout<Result>(
  clock: Clock,
  timeoutMs: number,
  work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const cancelTimeout = clock.setTimeout(() => controller.abort(), timeoutMs);
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener('abort', () =>
      reject(new Error(`No answer within ${timeoutMs / SECOND_MS} s`)),
    );
  });
  try {
    return await Promise.race([work(controller.signal), timeout]);
  } finally {
    cancelTimeout();
  }
}
