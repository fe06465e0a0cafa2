import type { LocalValue } from '../local-values';
import type { Session } from '../session';

/** Set for the length of a countdown, so that an SOS is not lost if the app dies during it. */
export const COUNTING_SOS_ID: LocalValue<string | null> = { key: 'sos.countingId', defaultValue: null };

export function isCountingDown({ localValues }: Session): boolean {
  return localValues.get(COUNTING_SOS_ID) !== null;
}
