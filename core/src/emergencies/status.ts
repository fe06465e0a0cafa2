import type { Position } from '../geography/position';
import type { Tone } from '../palette';
import { MINUTE_MS } from '../time';
import type { Emergency } from './records';

const MAX_LIVE_POSITION_AGE_MS = 2 * MINUTE_MS;
const STATE_TONES = { open: 'danger', acknowledged: 'accent', closed: 'safe' } as const;

export function getStatusTone({ state, supersededById }: Emergency): Tone {
  return supersededById ? 'danger' : STATE_TONES[state];
}

export function isPositionLive({ stale, at }: Position, now: number): boolean {
  return !stale && now - Date.parse(at) <= MAX_LIVE_POSITION_AGE_MS;
}

/** A call to a person under duress is as dangerous from any other emergency or list that names them. */
export function findOpenDuress(emergencies: readonly Emergency[], userId: string): Emergency | undefined {
  return emergencies.find(
    ({ kind, state, subjectId }) => kind === 'duress' && state !== 'closed' && subjectId === userId,
  );
}
