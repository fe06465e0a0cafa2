import type { Team, User } from '@safety/core/accounts/records';
import {
  MAX_PEOPLE_PER_COVER_STEP,
  type ContactChannel,
  type Cover,
  type CoverStep,
} from '@safety/core/emergencies/endpoints';
import { getLadderCandidates, planLadder, type LadderStep } from '@safety/core/emergencies/ladder';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { readWorkingChannels } from '../channels/reachability';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import type { Engine } from '../engine/engine';
import { listStaffIds } from './routing';

/** An open app refreshes `lastContactAt` more often than this. */
export const RECENT_CONTACT_MS = 3 * MINUTE_MS;

const READ_STAFF = prepareStatement<User & { lastContactAt: string | null }>(`
  SELECT ${getSelectList('user')},
    (SELECT last_contact_at FROM presence WHERE org_id = $1 AND user_id = users.id) AS "lastContactAt"
  FROM users
  WHERE org_id = $1 AND active AND id = ANY (ARRAY(
    SELECT id FROM users WHERE org_id = $1 AND role IN ('responder', 'admin')
    UNION ALL SELECT unnest(${formatOpaqueArray('$2')})))
  ORDER BY display_name`);

/** Everyone who can appear on the ladders of some teams, and how each can be reached now. */
export interface Staff {
  usersById: Map<string, User>;
  respondersAndAdmins: User[];
  getChannels: (userId: string) => ContactChannel[];
}

export async function readStaff(engine: Engine, orgId: string, teams: Team[]): Promise<Staff> {
  const users = await engine.database.runInOrgScope(orgId, (connection) =>
    connection.execute(READ_STAFF, [orgId, teams.flatMap(listStaffIds)]),
  );
  const channelsByUserId = new Map<string, ContactChannel[]>(await readWorkingChannels(engine, orgId, users));
  const getChannels = (userId: string): ContactChannel[] => channelsByUserId.get(userId) ?? [];
  const contactCutoff = toTimestamp(engine.clock.getTime() - RECENT_CONTACT_MS);
  for (const { id, lastContactAt } of users) {
    if (lastContactAt && lastContactAt >= contactCutoff)
      channelsByUserId.set(id, ['app', ...getChannels(id)]);
  }
  return {
    usersById: new Map(users.map((user) => [user.id, user])),
    respondersAndAdmins: users.filter(({ role }) => role !== 'manager'),
    getChannels,
  };
}

function toCoverStep({ getChannels }: Staff, { group, offsetMs, users }: LadderStep): CoverStep {
  return {
    group,
    offsetMs,
    personCount: users.length,
    reachableCount: users.filter(({ id }) => getChannels(id).length > 0).length,
    people: users
      .slice(0, MAX_PEOPLE_PER_COVER_STEP)
      .map(({ id, displayName }) => ({ userId: id, name: displayName, channels: getChannels(id) })),
  };
}

/** A null `subjectId` plans for any member of `teams` who is on no ladder themselves. */
export function planCover(staff: Staff, teams: Team[], subjectId: string | null): Cover {
  const { respondersAndAdmins, usersById } = staff;
  const candidates = getLadderCandidates({
    teams,
    requesterId: null,
    respondersAndAdmins,
    getUser: (id) => usersById.get(id),
  });
  const planSteps = (kind: keyof Cover): CoverStep[] =>
    planLadder(kind, subjectId, candidates).map((step) => toCoverStep(staff, step));
  return { timer: planSteps('timer'), sos: planSteps('sos'), help: planSteps('help') };
}

export async function readCover(
  engine: Engine,
  { orgId, id, teamIds }: Pick<User, 'orgId' | 'id' | 'teamIds'>,
): Promise<Cover> {
  const teams = await engine.loadRecords(orgId, 'team', teamIds);
  return planCover(await readStaff(engine, orgId, teams), teams, id);
}
