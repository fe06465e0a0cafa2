import { listScheduleIds } from '@safety/core/emergencies/ladder';
import { canBeOnDuty, listScheduleMemberIds, type Schedule } from '@safety/core/rotas/records';
import { compact, uniq } from 'es-toolkit';
import type { ReadTransaction } from '../engine/writes/transaction';
import { findOnDutyId } from './shifts';

/** The members of `schedules` whose account and role let them be on duty. */
export async function loadEligibleIds(tx: ReadTransaction, schedules: Schedule[]): Promise<Set<string>> {
  const members = await tx.getMany('user', uniq(schedules.flatMap(listScheduleMemberIds)));
  return new Set(members.filter(canBeOnDuty).map(({ id }) => id));
}

/** Who is on duty now on the rotas that the escalation policies of `teamIds` name. */
export async function listOnDutyIds(tx: ReadTransaction, teamIds: string[]): Promise<string[]> {
  const teams = await tx.getMany('team', teamIds);
  const policyIds = uniq(teams.flatMap((team) => Object.values(team.policyIds)));
  const steps = (await tx.getMany('escalationPolicy', policyIds)).flatMap((policy) => policy.steps);
  const schedules = await tx.getMany('schedule', listScheduleIds(steps));
  const eligibleIds = await loadEligibleIds(tx, schedules);
  return uniq(compact(schedules.map((schedule) => findOnDutyId(schedule, tx.now, eligibleIds))));
}
