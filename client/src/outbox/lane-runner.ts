import type { CancelTimeout } from '@safety/core/time';
import { reportDefect } from '../api';
import type { ClientPorts } from '../ports';

/** Resolves to whether it sent anything, and rejects if the lane must back off. */
type SendNext = (signal: AbortSignal) => Promise<boolean>;

/** Drives one lane: one request at a time, with backoff after a failure. */
export class LaneRunner {
  #failureCount = 0;
  #cancelRetry: CancelTimeout | null = null;
  #activeDrain: Promise<void> | null = null;
  #controller = new AbortController();
  #hasNewRequest = false;
  #isStopped = false;

  constructor(
    private readonly sendNext: SendNext,
    private readonly retryDelaysMs: number[],
    private readonly ports: Pick<ClientPorts, 'clock' | 'reportError'>,
  ) {}

  get isBackingOff(): boolean {
    return this.#cancelRetry !== null;
  }

  /** Sends now, cutting any backoff short. Resolves once the lane is empty or backing off again. */
  drain(): Promise<void> {
    this.#cancelRetry?.();
    this.#cancelRetry = null;
    this.#hasNewRequest = true;
    // Deferred by a microtask, so that writes queued together travel together.
    this.#activeDrain ??= Promise.resolve().then(() => this.#sendUntilEmpty());
    return this.#activeDrain;
  }

  /** Gives up on the request in flight, which may be hanging on a network that no longer exists. */
  abortRequest(): void {
    this.#controller.abort();
  }

  stop(): void {
    this.#isStopped = true;
    this.#cancelRetry?.();
    this.abortRequest();
  }

  async #sendUntilEmpty(): Promise<void> {
    let outcome: 'sent' | 'empty' | 'failed' = 'sent';
    while (!this.#isStopped && (outcome === 'sent' || this.#hasNewRequest)) {
      this.#hasNewRequest = false;
      this.#controller = new AbortController();
      outcome = await this.sendNext(this.#controller.signal).then(
        (hasSent) => (hasSent ? 'sent' : 'empty'),
        (error: unknown) => {
          reportDefect(error, this.ports);
          return 'failed';
        },
      );
      if (outcome !== 'failed') this.#failureCount = 0;
    }
    this.#activeDrain = null;
    if (outcome === 'failed' && !this.#isStopped) this.#scheduleRetry();
  }

  #scheduleRetry(): void {
    const delayMs = this.retryDelaysMs[this.#failureCount] ?? Math.max(...this.retryDelaysMs);
    this.#failureCount += 1;
    this.#cancelRetry = this.ports.clock.setTimeout(() => void this.drain(), delayMs);
  }
}
