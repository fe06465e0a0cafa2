import type { Team, User } from '@safety/core/accounts/records';
import { canBeOnDuty, type EscalationPolicy, type Schedule } from '@safety/core/rotas/records';
import type { Engine } from '../engine/engine';
import { formatZonedTime } from './format-time';
import { readDutyRules } from './read-rules';

type IsLastOf = (userIds: string[]) => boolean;

function listScheduleWarnings(
  { name, timeZone, userIds, onDuty, nextShifts }: Schedule,
  userId: string,
): string[] {
  if (onDuty?.userId === userId) return [`They are on duty now on the rota “${name}”.`];
  const nextShift = nextShifts.find((shift) => shift.userId === userId);
  if (nextShift)
    return [
      `Their next shift on the rota “${name}” is ${formatZonedTime(Date.parse(nextShift.startsAt), timeZone)}.`,
    ];
  return userIds.includes(userId) ? [`They have a turn on the rota “${name}”.`] : [];
}

function listPolicyWarnings({ name, steps }: EscalationPolicy, isLastOf: IsLastOf): string[] {
  return steps.flatMap(({ userIds = [], scheduleIds = [], groups }, index) =>
    isLastOf(userIds) && scheduleIds.length + groups.length === 0
      ? [`They are the only person in step ${index + 1} of the policy “${name}”.`]
      : [],
  );
}

function listTeamWarnings({ name, managerIds, responderIds }: Team, isLastOf: IsLastOf): string[] {
  return [
    ...(isLastOf(managerIds) ? [`They are the only manager of the team “${name}”.`] : []),
    ...(isLastOf(responderIds) ? [`They are the only responder of the team “${name}”.`] : []),
  ];
}

/** What would be left uncovered without `user`, in English, like the console. */
export async function listRemovalWarnings({ database }: Engine, user: User): Promise<string[]> {
  if (!canBeOnDuty(user)) return [];
  const { orgId } = user;
  const [{ schedulesById, policiesById }, teams, otherStaff] = await database.runInOrgScope(
    orgId,
    (connection) =>
      Promise.all([
        readDutyRules(connection, orgId),
        connection.db.selectFrom('teams').selectAll().where('orgId', '=', orgId).orderBy('name').execute(),
        connection.db
          .selectFrom('users')
          .select(['id', 'role'])
          .where('orgId', '=', orgId)
          .where('id', '<>', user.id)
          .where('active', '=', true)
          .where('role', '<>', 'worker')
          .execute(),
      ]),
  );
  const otherIds = new Set(otherStaff.map(({ id }) => id));
  const isLastOf: IsLastOf = (userIds) =>
    userIds.includes(user.id) && !userIds.some((id) => otherIds.has(id));
  const isLastResponder = user.role === 'responder' && !otherStaff.some(({ role }) => role === 'responder');
  return [
    ...(isLastResponder ? ['They are the organization’s only responder.'] : []),
    ...[...schedulesById.values()].flatMap((schedule) => listScheduleWarnings(schedule, user.id)),
    ...[...policiesById.values()].flatMap((policy) => listPolicyWarnings(policy, isLastOf)),
    ...teams.flatMap((team) => listTeamWarnings(team, isLastOf)),
  ];
}
