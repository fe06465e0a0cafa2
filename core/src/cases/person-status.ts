import type { EmergencyOutcome } from '../emergencies/causes';
import type { AffectedPerson } from './records';

/** An emergency that closed as injured, died or handed over. */
export interface UnsafeClosure {
  outcome: EmergencyOutcome;
  closedAt: string;
  /** Whether the case links the emergency. */
  isLinked: boolean;
}

/** A closure replaces an earlier status. Members learn the outcome only of an emergency that their case links. */
export function applyUnsafeClosure(
  person: AffectedPerson,
  { outcome, closedAt, isLinked }: UnsafeClosure,
): AffectedPerson {
  const hasLaterStatus = person.statusAt !== null && person.statusAt >= closedAt;
  if (hasLaterStatus || person.status === 'died') return person;
  if (isLinked && (outcome === 'injured' || outcome === 'died'))
    return { ...person, status: outcome, statusAt: closedAt };
  return person.status === 'safe' ? { ...person, status: null, statusAt: null } : person;
}
