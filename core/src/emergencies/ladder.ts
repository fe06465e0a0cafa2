import { uniqBy } from 'es-toolkit';
import type { User } from '../accounts/records';
import type { AlertKind } from '../alerts/records';
import { MINUTE_MS } from '../time';
import type { EmergencyKind, LadderGroup } from './records';

export const REPEAT_INTERVAL_MS = MINUTE_MS;
export const ACKNOWLEDGEMENT_REMINDER_MS = 15 * MINUTE_MS;
export const REMINDER_TIMEOUT_MS = 10 * MINUTE_MS;

/** `timeoutMs` is how long a step has to acknowledge before the next step is alerted. */
const LADDERS: Record<EmergencyKind, { group: LadderGroup; timeoutMs: number }[]> = {
  timer: [
    { group: 'teamManagers', timeoutMs: 10 * MINUTE_MS },
    { group: 'teamResponders', timeoutMs: 2 * MINUTE_MS },
    { group: 'allResponders', timeoutMs: 3 * MINUTE_MS },
    { group: 'admins', timeoutMs: Infinity },
  ],
  sos: [
    { group: 'allResponders', timeoutMs: 2 * MINUTE_MS },
    { group: 'teamManagers', timeoutMs: 3 * MINUTE_MS },
    { group: 'admins', timeoutMs: Infinity },
  ],
  help: [
    { group: 'teamResponders', timeoutMs: 2 * MINUTE_MS },
    { group: 'allResponders', timeoutMs: 3 * MINUTE_MS },
    { group: 'admins', timeoutMs: Infinity },
  ],
};

export type LadderCandidates = Record<LadderGroup, User[]>;

export interface LadderStep {
  group: LadderGroup;
  /** Time from the start of the ladder until `users` are alerted. */
  offsetMs: number;
  users: User[];
}

/** Who is alerted and when, each person once. A step that adds nobody takes no time. */
export function planLadder(
  kind: EmergencyKind,
  subjectId: string,
  candidates: LadderCandidates,
): LadderStep[] {
  const excludedIds = new Set([subjectId]);
  const steps: LadderStep[] = [];
  let offsetMs = 0;
  for (const { group, timeoutMs } of LADDERS[kind]) {
    const users = uniqBy(candidates[group], ({ id }) => id).filter(
      (user) => user.active && !excludedIds.has(user.id),
    );
    if (users.length === 0) continue;
    for (const user of users) excludedIds.add(user.id);
    steps.push({ group, offsetMs, users });
    offsetMs += timeoutMs;
  }
  return steps;
}

export function getLadderAlertKind(kind: EmergencyKind, group: LadderGroup): AlertKind {
  if (kind !== 'timer') return kind;
  return group === 'teamManagers' ? 'timer_missed' : 'escalation';
}
