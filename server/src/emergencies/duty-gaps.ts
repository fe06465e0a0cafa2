import type { Team } from '@safety/core/accounts/records';
import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { listScheduleIds, type PolicyStep } from '@safety/core/emergencies/ladder';
import { getRotaPath, POLICIES_PATH } from '@safety/core/rotas/console-paths';
import { WARNING_DAYS } from '@safety/core/rotas/endpoints';
import type { EscalationPolicy, Schedule } from '@safety/core/rotas/records';
import { DAY_MS } from '@safety/core/time';
import { compact, sortBy, uniq, uniqBy } from 'es-toolkit';
import { formatZonedTime } from '../rotas/format-time';
import { subtractIntervals, type Interval } from '../rotas/intervals';
import { listDutyHours, listGaps, listShifts, type ShiftInterval } from '../rotas/shifts';
import { createUnreachablePersonGaps } from './gap-kinds';
import type { Staff } from './staff';

interface PlannedSchedule {
  schedule: Schedule;
  shifts: ShiftInterval[];
}

function formatStart({ start }: Interval, period: Interval, timeZone: string): string {
  return start === period.start ? 'now' : `from ${formatZonedTime(start, timeZone)}`;
}

function listEmptyShiftGaps({ schedule, shifts }: PlannedSchedule, period: Interval): ReadinessGap[] {
  const { id, name, timeZone } = schedule;
  const [gap] = listGaps(schedule, period, shifts);
  if (!gap) return [];
  const description = `Rota “${name}” has nobody on duty ${formatStart(gap, period, timeZone)}`;
  return [
    { kind: 'rota_gap', id, name, description, remedy: { label: 'Fill the gap', path: getRotaPath(id) } },
  ];
}

/** An app that is open now says nothing about a whole shift, so only the other channels count. */
function listUnreachableGaps(staff: Staff, plans: PlannedSchedule[], period: Interval): ReadinessGap[] {
  const shifts = plans.flatMap((plan) => plan.shifts.map((shift) => ({ schedule: plan.schedule, ...shift })));
  return uniqBy(sortBy(shifts, ['start']), ({ userId }) => userId).flatMap((shift) => {
    const member = staff.usersById.get(shift.userId);
    if (!member || member.channels.some((channel) => channel !== 'app')) return [];
    const { name, timeZone } = shift.schedule;
    return createUnreachablePersonGaps([{ id: member.id, name: member.displayName }]).map((gap) => ({
      ...gap,
      description: `${gap.description}, and is on duty on “${name}” ${formatStart(shift, period, timeZone)}`,
    }));
  });
}

function listPolicyGaps(
  staff: Staff,
  { id, name, steps }: EscalationPolicy,
  period: Interval,
): ReadinessGap[] {
  const createGap = (kind: string, description: string): ReadinessGap => ({
    kind,
    id,
    name,
    description,
    remedy: { label: 'Edit the policy', path: POLICIES_PATH },
  });
  const hasStandingMembers = ({ userIds = [], groups }: PolicyStep): boolean =>
    groups.length > 0 || userIds.some((userId) => staff.usersById.has(userId));
  const emptyStepIndex = steps.findIndex((step) => !hasStandingMembers(step) && !step.scheduleIds?.length);
  if (emptyStepIndex >= 0)
    return [createGap('empty_policy_step', `Step ${emptyStepIndex + 1} of policy “${name}” has nobody left`)];
  if (steps.some(hasStandingMembers)) return [];

  const schedules = compact(listScheduleIds(steps).map((scheduleId) => staff.schedulesById.get(scheduleId)));
  const [gap] = subtractIntervals(
    [period],
    schedules.flatMap((schedule) => listDutyHours(schedule, period)),
  );
  if (!gap) return [];
  const start = formatStart(gap, period, schedules[0]?.timeZone ?? 'UTC');
  return [
    createGap('policy_gap', `No rota of policy “${name}” runs ${start}, so its alarms go to all responders`),
  ];
}

function createUnusedRotaGap({ id, name }: Schedule): ReadinessGap {
  return {
    kind: 'unused_rota',
    id,
    name,
    description: `Rota “${name}” is in no team’s policy, so no alarm goes to whoever is on duty`,
    remedy: { label: 'Add it to a policy', path: POLICIES_PATH },
  };
}

export function listUsedPolicies({ policiesById }: Staff, teams: Team[]): EscalationPolicy[] {
  const policyIds = uniq(teams.flatMap((team) => Object.values(team.policyIds)));
  return compact(policyIds.map((policyId) => policiesById.get(policyId)));
}

/** What the rotas and policies leave uncovered in the next `WARNING_DAYS` days. */
export function listDutyGaps(staff: Staff, teams: Team[], now: number): ReadinessGap[] {
  const period = { start: now, end: now + WARNING_DAYS * DAY_MS };
  const schedules = [...staff.schedulesById.values()];
  const plans = schedules.map((schedule) => ({
    schedule,
    shifts: listShifts(schedule, period, staff.usersById),
  }));
  const policies = listUsedPolicies(staff, teams);
  const usedScheduleIds = listScheduleIds(policies.flatMap(({ steps }) => steps));
  return [
    ...plans.flatMap((plan) => listEmptyShiftGaps(plan, period)),
    ...listUnreachableGaps(staff, plans, period),
    ...policies.flatMap((policy) => listPolicyGaps(staff, policy, period)),
    ...schedules.filter(({ id }) => !usedScheduleIds.includes(id)).map(createUnusedRotaGap),
  ];
}
