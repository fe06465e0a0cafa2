import type { Team, User } from '@safety/core/accounts/records';
import { MAX_PEOPLE_PER_COVER_STEP, type Cover, type CoverStep } from '@safety/core/emergencies/endpoints';
import { DEFAULT_POLICIES, planLadder, type LadderStep } from '@safety/core/emergencies/ladder';
import type { Viewer } from '@safety/core/viewer';
import type { Engine } from '../engine/engine';
import { listCandidates, readStaff, type Staff, type StaffMember } from './staff';

export function readStaffFor(
  { database, clock, hasChannel, secrets }: Engine,
  { orgId, userId }: Viewer,
  teams: Team[],
): Promise<Staff> {
  const query = {
    orgId,
    now: clock.getTime(),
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
    offsetMs,
    personCount: users.length,
    reachableCount: users.filter(({ channels }) => channels.length > 0).length,
    people: users
      .slice(0, MAX_PEOPLE_PER_COVER_STEP)
      .map(({ id, displayName, channels }) => ({ userId: id, name: displayName, channels })),
  };
}

/** A null `subjectId` plans for any member of `teams` who is on no ladder themselves. */
export function planCover(staff: Staff, teams: Team[], subjectId: string | null): Cover {
  const candidates = listCandidates(staff, teams, null);
  const planSteps = (kind: keyof Cover): CoverStep[] =>
    planLadder(DEFAULT_POLICIES[kind], subjectId, candidates).map(toCoverStep);
  return { timer: planSteps('timer'), sos: planSteps('sos'), help: planSteps('help') };
}

export async function readCover(
  engine: Engine,
  viewer: Viewer,
  { id, teamIds }: Pick<User, 'id' | 'teamIds'>,
): Promise<Cover> {
  const teams = await engine.loadRecords(viewer.orgId, 'team', teamIds);
  return planCover(await readStaffFor(engine, viewer, teams), teams, id);
}
