import { MINUTE_MS } from '@safety/core/time';
import { attempt } from 'es-toolkit';

export const IDLE_LIMIT_MS = 30 * MINUTE_MS;
export const IDLE_WARNING_MS = 2 * MINUTE_MS;

/** In `localStorage`, like the session that all tabs share. */
const IDLE_STORAGE_KEY = 'safety.console.idleState';

/** The time of the last input, or what keeps or ended the session. Null after a sign-in. */
export type IdleState = number | 'watching' | 'signedOut' | null;

export function readIdleState(): IdleState {
  // Access throws if the browser blocks site data, and the sign-in page must still say so.
  const [, text] = attempt(() => localStorage.getItem(IDLE_STORAGE_KEY));
  return text === null || text === 'watching' || text === 'signedOut' ? text : Number(text);
}

export function writeIdleState(state: IdleState): void {
  attempt(() =>
    state === null
      ? localStorage.removeItem(IDLE_STORAGE_KEY)
      : localStorage.setItem(IDLE_STORAGE_KEY, String(state)),
  );
}
