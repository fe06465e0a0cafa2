import type { EscalationPolicy, Schedule } from '@safety/core/rotas/records';
import { prepareStatement, type Connection } from '../database/connection';
import { getSelectList } from '../database/record-store';

const READ_SCHEDULES = prepareStatement<Schedule>(
  `SELECT ${getSelectList('schedule')} FROM schedules WHERE org_id = $1 ORDER BY name, id`,
);
const READ_POLICIES = prepareStatement<EscalationPolicy>(
  `SELECT ${getSelectList('escalationPolicy')} FROM escalation_policies WHERE org_id = $1 ORDER BY name, id`,
);

/** Selects everyone whom a rota or a policy of the organization `$1` names. */
export const SELECT_ASSIGNED_USER_IDS = `
  SELECT unnest(user_ids) FROM schedules WHERE org_id = $1
  UNION ALL SELECT (jsonb_array_elements(overrides) ->> 'userId')::uuid FROM schedules WHERE org_id = $1
  UNION ALL SELECT (jsonb_path_query(steps, '$[*].userIds[*]') #>> '{}')::uuid FROM escalation_policies WHERE org_id = $1`;

export interface DutyRules {
  schedulesById: Map<string, Schedule>;
  policiesById: Map<string, EscalationPolicy>;
}

/** An organization's rotas and policies, in one round trip. */
export async function readDutyRules(connection: Connection, orgId: string): Promise<DutyRules> {
  const [schedules, policies] = await Promise.all([
    connection.execute(READ_SCHEDULES, [orgId]),
    connection.execute(READ_POLICIES, [orgId]),
  ]);
  return {
    schedulesById: new Map(schedules.map((schedule) => [schedule.id, schedule])),
    policiesById: new Map(policies.map((policy) => [policy.id, policy])),
  };
}
