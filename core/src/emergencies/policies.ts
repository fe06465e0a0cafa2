import { range, uniq } from 'es-toolkit';
import type { PolicyKind, Team } from '../accounts/records';
import type { EmergencyKind } from './causes';
import {
  DEFAULT_POLICIES,
  FINAL_STEPS,
  listNamedUserIds,
  listScheduleIds,
  type Policy,
  type PolicyStep,
} from './ladder';

/** Which of a team's policies each kind of cause follows. */
const POLICY_KINDS_BY_CAUSE: Record<EmergencyKind, PolicyKind> = {
  duress: 'sos',
  wrong_pins: 'sos',
  sos: 'sos',
  staff: 'sos',
  help: 'help',
  journey: 'timer',
  timer: 'timer',
};

/** Everyone in any of `steps`, for the shortest of their timeouts. */
function mergeSteps(steps: PolicyStep[]): PolicyStep {
  return {
    userIds: listNamedUserIds(steps),
    scheduleIds: listScheduleIds(steps),
    groups: uniq(steps.flatMap(({ groups }) => groups)),
    timeoutMinutes: Math.min(...steps.map(({ timeoutMinutes }) => timeoutMinutes)),
  };
}

/** The steps for a cause whose subject is in `teams`. The policies of several teams run side by side. */
export function resolvePolicy(
  kind: EmergencyKind,
  teams: Pick<Team, 'policyIds'>[],
  findSteps: (policyId: string) => Policy | undefined,
): Policy {
  const ownPolicies = teams.map(({ policyIds }) => {
    const policyId = policyIds[POLICY_KINDS_BY_CAUSE[kind]];
    return policyId ? findSteps(policyId) : undefined;
  });
  if (ownPolicies.every((steps) => !steps)) return DEFAULT_POLICIES[kind];

  const defaultStepsBeforeAdmins = DEFAULT_POLICIES[kind].slice(0, -1);
  const policies = ownPolicies.map((steps) => steps ?? defaultStepsBeforeAdmins);
  // Under duress the managers hear at once, as in the default policy.
  if (kind === 'duress') policies.push([{ groups: ['teamManagers'], timeoutMinutes: Infinity }]);
  const stepCount = Math.max(...policies.map((steps) => steps.length));
  const mergedSteps = range(stepCount).map((index) =>
    mergeSteps(policies.flatMap((steps) => steps[index] ?? [])),
  );
  return [...mergedSteps, ...FINAL_STEPS];
}
