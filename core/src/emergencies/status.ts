import type { Position } from '../geography/position';
import type { Tone } from '../palette';
import { MINUTE_MS } from '../time';
import { isSafeOutcome } from './causes';
import type { Emergency } from './records';

const MAX_LIVE_POSITION_AGE_MS = 2 * MINUTE_MS;
const STATE_TONES = { open: 'danger', acknowledged: 'accent', closed: 'safe' } as const;

export function getStatusTone({ state, outcome }: Emergency): Tone {
  return state === 'closed' && !isSafeOutcome(outcome) ? 'danger' : STATE_TONES[state];
}

export function isPositionLive({ stale, at }: Position, now: number): boolean {
  return !stale && now - Date.parse(at) <= MAX_LIVE_POSITION_AGE_MS;
}
