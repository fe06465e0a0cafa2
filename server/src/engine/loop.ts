import { SECOND_MS, type CancelTimeout, type Clock } from '@safety/core/time';
import type { Logger } from 'pino';

export const STALL_THRESHOLD_MS = 30 * SECOND_MS;

export interface LoopDefinition {
  name: string;
  /** The longest pause between passes. */
  intervalMs: number;
  runPass: () => Promise<void>;
}

/** Runs passes one at a time: at an interval, at a requested time, and on demand. */
export class Loop {
  #currentPass: Promise<void> = Promise.resolve();
  #queuedPass: Promise<void> | null = null;
  #wakeTime = Infinity;
  #cancelWake: CancelTimeout | null = null;
  #lastSuccessTime = 0;
  #isRunning = false;

  constructor(
    private readonly definition: LoopDefinition,
    private readonly clock: Clock,
    private readonly log: Logger,
  ) {}

  start(): void {
    this.#isRunning = true;
    this.#lastSuccessTime = this.clock.getMonotonicTime();
    void this.runNow();
  }

  async stop(): Promise<void> {
    this.#isRunning = false;
    this.#cancelWake?.();
    await this.#currentPass;
  }

  /** Resolves once a pass that started after this call has finished. Never rejects. */
  runNow(): Promise<void> {
    this.#queuedPass ??= this.#currentPass.then(() => {
      this.#queuedPass = null;
      this.#currentPass = this.#runPass();
      return this.#currentPass;
    });
    return this.#queuedPass;
  }

  async waitUntilIdle(): Promise<void> {
    await (this.#queuedPass ?? this.#currentPass);
  }

  /** Requests a pass at `time`, unless an earlier one is already scheduled. */
  wakeAt(time: number): void {
    if (!this.#isRunning || time >= this.#wakeTime) return;
    this.#cancelWake?.();
    this.#wakeTime = time;
    const delayMs = Math.min(Math.max(0, time - this.clock.getTime()), this.definition.intervalMs);
    this.#cancelWake = this.clock.setTimeout(() => {
      this.#wakeTime = Infinity;
      void this.runNow();
    }, delayMs);
  }

  isStalled(): boolean {
    return (
      this.clock.getMonotonicTime() - this.#lastSuccessTime > this.definition.intervalMs + STALL_THRESHOLD_MS
    );
  }

  async #runPass(): Promise<void> {
    if (!this.#isRunning) return;
    try {
      await this.definition.runPass();
      this.#lastSuccessTime = this.clock.getMonotonicTime();
    } catch (err) {
      this.log.error({ err, loop: this.definition.name }, 'Loop pass failed');
    }
    this.wakeAt(this.clock.getTime() + this.definition.intervalMs);
  }
}
