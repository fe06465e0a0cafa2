import type { Team } from '@safety/core/accounts/records';
import type { Cause, EmergencyKind } from '@safety/core/emergencies/causes';
import {
  listNamedUserIds,
  listScheduleIds,
  planLadder,
  type LadderGroup,
  type LadderMember,
  type LadderMembership,
  type LadderStep,
  type Policy,
} from '@safety/core/emergencies/ladder';
import { resolvePolicy } from '@safety/core/emergencies/policies';
import { listScheduleMemberIds } from '@safety/core/rotas/records';
import { compact, uniq } from 'es-toolkit';
import type { Staff, StaffMember } from './staff';

type CauseRouting = Pick<Cause, 'policy' | 'requesterId'>;

function getMembers({ usersById }: Staff, userIds: string[]): StaffMember[] {
  return compact(userIds.map((userId) => usersById.get(userId)));
}

export type LadderCandidates = Record<LadderGroup, StaffMember[]>;

/** The members of each group, for a subject in `teams`. */
export function listCandidates(
  staff: Staff,
  teams: Team[],
  requesterId: string | null = null,
): LadderCandidates {
  const { respondersAndAdmins } = staff;
  const responderIds = compact([...teams.flatMap((team) => team.responderIds), requesterId]);
  const managerIds = teams.flatMap((team) => team.managerIds);
  const teamResponders = getMembers(staff, responderIds);
  return {
    teamManagers: getMembers(staff, managerIds),
    teamResponders,
    allResponders: [...teamResponders, ...respondersAndAdmins.filter(({ role }) => role === 'responder')],
    admins: respondersAndAdmins.filter(({ role }) => role === 'admin'),
  };
}

export function resolveStaffPolicy({ policiesById }: Staff, teams: Team[], kind: EmergencyKind): Policy {
  return resolvePolicy(kind, teams, (policyId) => policiesById.get(policyId)?.steps);
}

/** Real routing, proof of cover and "Who would be woken" all plan with this. */
export function planStaffLadder(
  staff: Staff,
  teams: Team[],
  { policy, requesterId }: CauseRouting,
  excludedIds: string[],
): LadderStep<StaffMember>[] {
  const candidates = listCandidates(staff, teams, requesterId);
  const listAssigned = (
    userIds: string[],
    assignment: LadderMembership['assignment'],
  ): LadderMember<StaffMember>[] =>
    getMembers(staff, userIds).map((user) => ({ user, group: 'teamResponders', assignment }));
  return planLadder(policy, excludedIds, ({ scheduleIds = [], userIds = [], groups }) => [
    ...listAssigned(compact(scheduleIds.map((scheduleId) => staff.getOnDutyId(scheduleId))), 'onDuty'),
    ...listAssigned(userIds, 'named'),
    ...groups.flatMap((group) => candidates[group].map((user) => ({ user, group }))),
  ]);
}

/**
 * Everyone who may handle an emergency with `causes`. That includes all members of its rotas, so that a
 * hand-off takes it from nobody.
 */
export function listEligibleMembers(staff: Staff, teams: Team[], causes: CauseRouting[]): StaffMember[] {
  const steps = causes.flatMap(({ policy }) => policy);
  const schedules = compact(listScheduleIds(steps).map((scheduleId) => staff.schedulesById.get(scheduleId)));
  return uniq([
    ...Object.values(listCandidates(staff, teams)).flat(),
    ...getMembers(staff, [
      ...compact(causes.map(({ requesterId }) => requesterId)),
      ...teams.flatMap(({ overseerIds }) => overseerIds),
      ...listNamedUserIds(steps),
      ...schedules.flatMap(listScheduleMemberIds),
    ]),
  ]);
}
