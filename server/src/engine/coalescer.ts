import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

interface CoalescerOptions {
  /** Lets every request of one turn of the event loop join a group. Not for an alarm's messages, which it would delay. */
  waitsForEndOfTurn?: boolean;
}

interface PendingCall<Input, Output> {
  input: Input;
  resolve: (output: Output) => void;
  reject: (error: unknown) => void;
}

/**
 * Groups concurrent calls with the same key into one call of `processGroup`, one group in flight per key.
 * A call never joins a group that has started, so it always sees the database as of its own start or later.
 */
export function createCoalescer<Input, Output>(
  processGroup: (key: string, inputs: Input[]) => Promise<Output>,
  { waitsForEndOfTurn = false }: CoalescerOptions = {},
): (key: string, input: Input) => Promise<Output> {
  const queues = new Map<string, PendingCall<Input, Output>[]>();

  async function drainQueue(key: string, queue: PendingCall<Input, Output>[]): Promise<void> {
    queues.set(key, queue);
    while (queue.length > 0) {
      if (waitsForEndOfTurn) await yieldToEventLoop();
      const calls = queue.splice(0);
      try {
        const output = await processGroup(
          key,
          calls.map(({ input }) => input),
        );
        for (const call of calls) call.resolve(output);
      } catch (error) {
        for (const call of calls) call.reject(error);
      }
    }
    queues.delete(key);
  }

  return (key, input) =>
    new Promise((resolve, reject) => {
      const call = { input, resolve, reject };
      const queue = queues.get(key);
      if (queue) queue.push(call);
      else void drainQueue(key, [call]);
    });
}
