import { sortBy } from 'es-toolkit';
import { needsAcknowledgement } from './acknowledgement';
import { EMERGENCY_KINDS } from './causes';
import type { Emergency } from './records';

/** Real before drills, unacknowledged first, then by kind, then oldest first. */
export function listOpenEmergencies<
  Item extends Pick<Emergency, 'state' | 'drill' | 'acknowledgement' | 'kind' | 'openedAt'>,
>(emergencies: readonly Item[]): Item[] {
  return sortBy(
    emergencies.filter(({ state }) => state !== 'closed'),
    [
      ({ drill }) => Number(drill),
      (emergency) => Number(!needsAcknowledgement(emergency)),
      ({ kind }) => EMERGENCY_KINDS.indexOf(kind),
      'openedAt',
    ],
  );
}
