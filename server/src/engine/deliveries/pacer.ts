import { MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { clamp } from 'es-toolkit';

/** A learned rate is then dropped, so that an endpoint which has become faster is used in full again. */
const PACING_DURATION_MS = 30 * SECOND_MS;
/** The longest that a refusal stops an endpoint, whatever its Retry-After: an SOS may be waiting. */
const MAX_PAUSE_MS = MINUTE_MS;
const HISTORY_DURATION_MS = MINUTE_MS;

/** Learns from an endpoint's refusals how many messages a second it takes, and spaces attempts to match. */
export class Pacer {
  /** Of the recent attempts that were not refused, oldest first. */
  readonly #startTimes: number[] = [];
  #ratePerSecond = 1;
  #pacingEndTime = -Infinity;
  #nextStartTime = -Infinity;

  get nextStartTime(): number {
    return this.#nextStartTime;
  }

  /** How many attempts may start at `now`. */
  getAllowance(now: number): number {
    if (now >= this.#pacingEndTime) return Infinity;
    const elapsedIntervalCount = Math.floor(((now - this.#nextStartTime) * this.#ratePerSecond) / SECOND_MS);
    return clamp(elapsedIntervalCount + 1, 0, this.#ratePerSecond);
  }

  recordStart(now: number): void {
    while ((this.#startTimes[0] ?? now) < now - HISTORY_DURATION_MS) this.#startTimes.shift();
    this.#startTimes.push(now);
    // An attempt that was leased just before a refusal must not lengthen the pause.
    if (now >= this.#pacingEndTime || now < this.#nextStartTime) return;
    const intervalMs = SECOND_MS / this.#ratePerSecond;
    // Idle time earns one second's allowance at most.
    this.#nextStartTime = Math.max(this.#nextStartTime, now - SECOND_MS + intervalMs) + intervalMs;
  }

  recordRefusal(startTime: number, now: number, retryAfterMs: number): void {
    const index = this.#startTimes.lastIndexOf(startTime);
    if (index >= 0) this.#startTimes.splice(index, 1);
    const acceptedTimes = this.#startTimes.filter(
      (time) => time > startTime - SECOND_MS && time <= startTime,
    );
    this.#ratePerSecond = Math.max(1, acceptedTimes.length);
    const pauseEndTime = Math.max(startTime + SECOND_MS, now + Math.min(retryAfterMs, MAX_PAUSE_MS));
    this.#nextStartTime = Math.max(this.#nextStartTime, pauseEndTime);
    this.#pacingEndTime = this.#nextStartTime + PACING_DURATION_MS;
  }

  /** An endpoint that refuses everything is failing, not limiting its rate. */
  isRefusingEverything(): boolean {
    return this.#startTimes.length === 0;
  }
}
