export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export type CancelTimeout = () => void;

/** The only source of time. Entry points inject it, so tests and the dev page can move it. */
export interface Clock {
  /** Wall time in milliseconds since the Unix epoch. */
  getTime(): number;
  /** Milliseconds since an arbitrary origin, unaffected by changes to the wall clock. */
  getMonotonicTime(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimeout;
}

export function toTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function addToTimestamp(timestamp: string, durationMs: number): string {
  return toTimestamp(Date.parse(timestamp) + durationMs);
}
