import { compact } from 'es-toolkit';
import type { Team, User } from '../accounts/records';
import { MINUTE_MS } from '../time';
import type { AlarmAlertKind } from './alert-kinds';
import type { EmergencyKind, LadderGroup } from './records';

export const REPEAT_INTERVAL_MS = MINUTE_MS;
export const ACKNOWLEDGEMENT_REMINDER_MS = 15 * MINUTE_MS;
export const REMINDER_TIMEOUT_MS = 10 * MINUTE_MS;

/** `timeoutMs` is how long a step has to acknowledge before the next step is alerted. */
type Ladder = { group: LadderGroup; timeoutMs: number }[];

const SOS_LADDER: Ladder = [
  { group: 'allResponders', timeoutMs: 2 * MINUTE_MS },
  { group: 'teamManagers', timeoutMs: 3 * MINUTE_MS },
  { group: 'admins', timeoutMs: Infinity },
];

const LADDERS: Record<EmergencyKind, Ladder> = {
  timer: [
    { group: 'teamManagers', timeoutMs: 10 * MINUTE_MS },
    { group: 'teamResponders', timeoutMs: 2 * MINUTE_MS },
    { group: 'allResponders', timeoutMs: 3 * MINUTE_MS },
    { group: 'admins', timeoutMs: Infinity },
  ],
  sos: SOS_LADDER,
  duress: SOS_LADDER,
  help: [
    { group: 'teamResponders', timeoutMs: 2 * MINUTE_MS },
    { group: 'allResponders', timeoutMs: 3 * MINUTE_MS },
    { group: 'admins', timeoutMs: Infinity },
  ],
};

export type LadderCandidates = Record<LadderGroup, User[]>;

export interface RoutingInput {
  /** The subject's teams. */
  teams: Team[];
  requesterId: string | null;
  respondersAndAdmins: User[];
  getUser: (id: string) => User | undefined;
}

export function getLadderCandidates({
  teams,
  requesterId,
  respondersAndAdmins,
  getUser,
}: RoutingInput): LadderCandidates {
  const getUsers = (ids: (string | null)[]): User[] => compact(compact(ids).map(getUser));
  const teamResponders = getUsers([...teams.flatMap((team) => team.responderIds), requesterId]);
  return {
    teamManagers: getUsers(teams.flatMap((team) => team.managerIds)),
    teamResponders,
    allResponders: [...teamResponders, ...respondersAndAdmins.filter(({ role }) => role === 'responder')],
    admins: respondersAndAdmins.filter(({ role }) => role === 'admin'),
  };
}

export interface LadderStep {
  group: LadderGroup;
  /** Time from the start of the ladder until `users` are alerted. */
  offsetMs: number;
  users: User[];
}

/** Who is alerted and when, each person once. A step that adds nobody takes no time. */
export function planLadder(
  kind: EmergencyKind,
  subjectId: string | null,
  candidates: LadderCandidates,
): LadderStep[] {
  const excludedIds = new Set([subjectId]);
  const steps: LadderStep[] = [];
  let offsetMs = 0;
  for (const { group, timeoutMs } of LADDERS[kind]) {
    const users: User[] = [];
    for (const user of candidates[group]) {
      if (user.active && !excludedIds.has(user.id)) users.push(user);
      excludedIds.add(user.id);
    }
    if (users.length === 0) continue;
    steps.push({ group, offsetMs, users });
    offsetMs += timeoutMs;
  }
  return steps;
}

export function getLadderAlertKind(kind: EmergencyKind, group: LadderGroup): AlarmAlertKind {
  if (kind !== 'timer') return kind;
  return group === 'teamManagers' ? 'timer_missed' : 'escalation';
}
