import { uniq, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import type { User } from '../accounts/records';
import { idSchema } from '../fields';
import { MINUTE_MS } from '../time';
import type { AlarmAlertKind } from './alert-kinds';
import type { EmergencyKind } from './causes';

export const REPEAT_INTERVAL_MS = MINUTE_MS;
export const ACKNOWLEDGEMENT_REMINDER_MS = 15 * MINUTE_MS;
export const REMINDER_TIMEOUT_MS = 10 * MINUTE_MS;

export const LADDER_GROUPS = ['teamManagers', 'teamResponders', 'allResponders', 'admins'] as const;
export type LadderGroup = (typeof LADDER_GROUPS)[number];

/** Why someone is on a ladder. With an `assignment`, `group` is `teamResponders`, which older apps can show. */
export const ladderMembershipSchema = z.object({
  group: z.enum(LADDER_GROUPS),
  assignment: z.enum(['onDuty', 'named']).optional().describe('Set if a policy names them or their rota'),
});
export type LadderMembership = z.infer<typeof ladderMembershipSchema>;

/** `timeoutMinutes` is how long the step has to acknowledge before the next one is alerted. */
export const policyStepSchema = z.object({
  userIds: z.array(idSchema).optional(),
  scheduleIds: z.array(idSchema).optional(),
  groups: z.array(z.enum(LADDER_GROUPS)),
  timeoutMinutes: z.number(),
});
export type PolicyStep = z.infer<typeof policyStepSchema>;
export type Policy = PolicyStep[];

export const listNamedUserIds = (policy: Policy): string[] =>
  uniq(policy.flatMap(({ userIds = [] }) => userIds));
export const listScheduleIds = (policy: Policy): string[] =>
  uniq(policy.flatMap(({ scheduleIds = [] }) => scheduleIds));

const ADMINS_STEP: PolicyStep = { groups: ['admins'], timeoutMinutes: 0 };
/** These follow the steps of every policy that an admin makes. */
export const FINAL_STEPS: Policy = [{ groups: ['allResponders'], timeoutMinutes: 3 }, ADMINS_STEP];

const SOS_POLICY: Policy = [
  { groups: ['allResponders'], timeoutMinutes: 2 },
  { groups: ['teamManagers'], timeoutMinutes: 3 },
  ADMINS_STEP,
];
const HELP_POLICY: Policy = [{ groups: ['teamResponders'], timeoutMinutes: 2 }, ...FINAL_STEPS];
const TIMER_POLICY: Policy = [{ groups: ['teamManagers'], timeoutMinutes: 10 }, ...HELP_POLICY];

export const DEFAULT_POLICIES: Record<EmergencyKind, Policy> = {
  // A manager who did not know might call the person.
  duress: [{ groups: ['allResponders', 'teamManagers'], timeoutMinutes: 5 }, ADMINS_STEP],
  wrong_pins: SOS_POLICY,
  sos: SOS_POLICY,
  staff: SOS_POLICY,
  help: HELP_POLICY,
  journey: TIMER_POLICY,
  timer: TIMER_POLICY,
};

/** An active user who can appear on a ladder. */
export interface Candidate extends Pick<User, 'id' | 'displayName' | 'role'> {
  /** Reachable, on duty or on a rota's shift, and in no emergency of their own. */
  isAvailable: boolean;
  isUnderDuress: boolean;
}

export interface LadderMember<Member extends Candidate = Candidate> extends LadderMembership {
  user: Member;
}

export interface LadderStep<Member extends Candidate = Candidate> {
  /** Its index in the policy. */
  index: number;
  /** Time from the start of the ladder until `members` are alerted. */
  offsetMs: number;
  members: LadderMember<Member>[];
}

/**
 * Who is alerted and when, each person once. A step that adds nobody takes no time, and neither does
 * one in which nobody is available, if somebody in a later step is.
 */
export function planLadder<Member extends Candidate>(
  policy: Policy,
  excludedIds: string[],
  listMembers: (step: PolicyStep) => LadderMember<Member>[],
): LadderStep<Member>[] {
  const allMembers = policy.flatMap((step, index) =>
    listMembers(step).map((member) => ({ index, ...member })),
  );
  const plannedMembers = uniqBy(allMembers, ({ user }) => user.id).filter(
    ({ user }) => !excludedIds.includes(user.id) && !user.isUnderDuress,
  );
  const availableIndexes = plannedMembers.filter(({ user }) => user.isAvailable).map(({ index }) => index);

  const steps: LadderStep<Member>[] = [];
  let offsetMs = 0;
  for (const [index, { timeoutMinutes }] of policy.entries()) {
    const members = plannedMembers.filter((member) => member.index === index);
    if (members.length === 0) continue;
    steps.push({ index, offsetMs, members });
    const nextAvailableIndex = availableIndexes.find((availableIndex) => availableIndex >= index) ?? index;
    if (nextAvailableIndex === index) offsetMs += timeoutMinutes * MINUTE_MS;
  }
  return steps;
}

export function getLadderAlertKind(
  kind: EmergencyKind,
  recipient?: LadderMembership & { stepIndex: number | null },
): AlarmAlertKind {
  if (kind === 'staff') return 'staff_opened';
  if (kind === 'journey') return 'journey_overdue';
  if (kind !== 'timer') return kind;
  if (!recipient) return 'timer_missed';
  const { group, assignment, stepIndex } = recipient;
  return group === 'teamManagers' || (assignment && stepIndex === 0) ? 'timer_missed' : 'escalation';
}
