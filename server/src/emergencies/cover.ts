import type { Team, User } from '@safety/core/accounts/records';
import { MAX_PEOPLE_PER_COVER_STEP, type Cover, type CoverStep } from '@safety/core/emergencies/endpoints';
import type { LadderStep } from '@safety/core/emergencies/ladder';
import type { Viewer } from '@safety/core/viewer';
import type { Engine } from '../engine/engine';
import { planStaffLadder, resolveStaffPolicy } from './ladders';
import { readStaff, type Staff, type StaffMember } from './staff';

/** `at` is the timestamp whose shifts apply. The default is now. */
export function readStaffFor(
  { database, clock, hasChannel, secrets }: Engine,
  { orgId, userId }: Viewer,
  teams: Team[],
  at?: string,
): Promise<Staff> {
  const query = {
    orgId,
    now: clock.getTime(),
    dutyTime: at ? Date.parse(at) : undefined,
    teamIds: teams.map(({ id }) => id),
    requesterIds: [],
    hasChannel,
    secrets,
    readerId: userId,
  };
  return database.runInOrgScope(orgId, (connection) => readStaff(connection, query));
}

function toCoverStep({ offsetMs, members }: LadderStep<StaffMember>): CoverStep {
  const users = members.map(({ user }) => user);
  return {
    group: members[0]?.group ?? 'admins',
    assignment: members[0]?.assignment,
    offsetMs,
    personCount: users.length,
    reachableCount: users.filter(({ channels }) => channels.length > 0).length,
    people: users
      .slice(0, MAX_PEOPLE_PER_COVER_STEP)
      .map(({ id, displayName, channels }) => ({ userId: id, name: displayName, channels })),
  };
}

/** Without `subjectIds`, it plans for any member of `teams` who is on no ladder themselves. */
export function planCover(staff: Staff, teams: Team[], subjectIds: string[] = []): Cover {
  const planSteps = (kind: keyof Cover): CoverStep[] => {
    const cause = { policy: resolveStaffPolicy(staff, teams, kind), requesterId: null };
    return planStaffLadder(staff, teams, cause, subjectIds).map(toCoverStep);
  };
  return { timer: planSteps('timer'), sos: planSteps('sos'), help: planSteps('help') };
}

export async function readCover(
  engine: Engine,
  viewer: Viewer,
  { id, teamIds }: Pick<User, 'id' | 'teamIds'>,
  at?: string,
): Promise<Cover> {
  const teams = await engine.loadRecords(viewer.orgId, 'team', teamIds);
  return planCover(await readStaffFor(engine, viewer, teams, at), teams, [id]);
}
