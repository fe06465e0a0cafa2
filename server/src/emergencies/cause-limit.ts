import type { Cause } from '@safety/core/emergencies/causes';

/** Every change to an emergency rewrites and sends all of its causes, and a faulty phone can add them without end. */
export const MAX_CAUSE_COUNT = 50;

/**
 * No cause is ever refused. Once the list is full, a new one takes over from the oldest open cause of its
 * kind, and the oldest ended cause leaves the list, though not the timeline. The first cause always stays,
 * and so does one opened by staff, which holds the only copy of their note.
 */
export function appendCause(causes: Cause[], added: Cause): Cause[] {
  if (causes.length < MAX_CAUSE_COUNT) return [...causes, added];
  const candidates = causes.slice(1).filter(({ kind }) => kind !== 'staff');
  const dropped = candidates.find(({ endedAt }) => endedAt);
  const superseded = candidates.find(({ kind, endedAt }) => kind === added.kind && !endedAt);
  const kept = causes
    .filter((cause) => cause !== dropped)
    .map((cause) => (cause === superseded ? { ...cause, endedAt: added.receivedAt } : cause));
  return [...kept, added];
}
