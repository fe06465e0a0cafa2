import type { Team, User } from '@safety/core/accounts/records';
import {
  getLadderCandidates,
  planLadder,
  type LadderCandidates,
  type LadderStep,
} from '@safety/core/emergencies/ladder';
import type { Emergency } from '@safety/core/emergencies/records';
import { compact, uniq } from 'es-toolkit';
import { ACTIVE_RESPONDERS_AND_ADMINS } from '../accounts/users';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import type { BatchCache, Transaction } from '../engine/writes/transaction';

export const listStaffIds = (team: Team): string[] => [...team.managerIds, ...team.responderIds];

const SUBJECT_IDS = `${formatOpaqueArray('$2')}::uuid[]`;
const FROM_SUBJECT_TEAMS = `FROM teams WHERE org_id = $1 AND id = ANY (ARRAY(
  SELECT unnest(team_ids) FROM users WHERE org_id = $1 AND id = ANY (${SUBJECT_IDS})))`;

const FIND_SUBJECT_TEAMS = prepareStatement<Team>(`SELECT ${getSelectList('team')} ${FROM_SUBJECT_TEAMS}`);

const FIND_SUBJECTS_AND_STAFF = prepareStatement<User>(`
  SELECT ${getSelectList('user')} FROM users WHERE org_id = $1 AND id = ANY (ARRAY(
    SELECT unnest(${SUBJECT_IDS}) UNION ALL SELECT unnest(manager_ids || responder_ids) ${FROM_SUBJECT_TEAMS}))`);

/** Loads everything that `planEscalation` reads for these subjects, in one round trip. */
export async function preloadRouting(tx: Transaction, subjectIds: string[]): Promise<void> {
  await Promise.all([
    tx.findPrepared('user', FIND_SUBJECTS_AND_STAFF, [subjectIds]),
    tx.findPrepared('team', FIND_SUBJECT_TEAMS, [subjectIds]),
    tx.getCached(ACTIVE_RESPONDERS_AND_ADMINS),
  ]);
}

/** Like `preloadRouting` for subjects that are already loaded: more round trips, but less work for many. */
export async function preloadTeamStaff(tx: Transaction, subjects: User[]): Promise<void> {
  const teams = await tx.getMany('team', uniq(subjects.flatMap(({ teamIds }) => teamIds)));
  await tx.getMany('user', teams.flatMap(listStaffIds));
}

/** Filled by `planEscalation`. The members of a team share an entry. */
const CANDIDATES_BY_TEAMS: BatchCache<Map<string, LadderCandidates>> = {
  dependsOn: ['team', 'user'],
  load: () => Promise.resolve(new Map()),
};

async function loadCandidates(
  tx: Transaction,
  teamIds: string[],
  requesterId: string | null,
): Promise<LadderCandidates> {
  const teams = await tx.getMany('team', teamIds);
  const respondersAndAdmins = await tx.getCached(ACTIVE_RESPONDERS_AND_ADMINS);
  await tx.getMany('user', compact([...teams.flatMap(listStaffIds), requesterId]));
  const getUser = (id: string): User | undefined => tx.getLoaded('user', id);
  return getLadderCandidates({ teams, requesterId, respondersAndAdmins, getUser });
}

/** Plans from the organization as it is now, so staff changes reroute open emergencies too. */
export async function planEscalation(
  tx: Transaction,
  { kind, subjectId, requesterId }: Pick<Emergency, 'kind' | 'subjectId' | 'requesterId'>,
): Promise<LadderStep[]> {
  const teamIds = (await tx.get('user', subjectId))?.teamIds ?? [];
  const cache = await tx.getCached(CANDIDATES_BY_TEAMS);
  const cacheKey = [requesterId, ...teamIds].join();
  const candidates = cache.get(cacheKey) ?? (await loadCandidates(tx, teamIds, requesterId));
  cache.set(cacheKey, candidates);
  return planLadder(kind, subjectId, candidates);
}
