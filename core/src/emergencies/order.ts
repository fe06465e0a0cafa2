import { sortBy } from 'es-toolkit';
import { needsAcknowledgement } from './acknowledgement';
import type { Emergency, EmergencyKind } from './records';

const KINDS_BY_PRIORITY: EmergencyKind[] = ['duress', 'sos', 'help', 'timer'];

/** Real before drills, unacknowledged first, then by kind, then oldest first. */
export function listOpenEmergencies(emergencies: readonly Emergency[]): Emergency[] {
  return sortBy(
    emergencies.filter(({ state }) => state !== 'closed'),
    [
      ({ drill }) => Number(drill),
      (emergency) => Number(!needsAcknowledgement(emergency)),
      ({ kind }) => KINDS_BY_PRIORITY.indexOf(kind),
      'openedAt',
    ],
  );
}
