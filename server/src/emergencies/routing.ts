import type { Team, User } from '@safety/core/accounts/records';
import { getLadderCandidates, planLadder, type LadderStep } from '@safety/core/emergencies/ladder';
import type { Emergency } from '@safety/core/emergencies/records';
import { compact } from 'es-toolkit';
import { ACTIVE_RESPONDERS_AND_ADMINS } from '../accounts/users';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import type { Transaction } from '../engine/writes/transaction';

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

/** Plans from the organization as it is now, so staff changes reroute open emergencies too. */
export async function planEscalation(
  tx: Transaction,
  { kind, subjectId, requesterId }: Pick<Emergency, 'kind' | 'subjectId' | 'requesterId'>,
): Promise<LadderStep[]> {
  const subject = await tx.get('user', subjectId);
  const teams = await tx.getMany('team', subject?.teamIds ?? []);
  const respondersAndAdmins = await tx.getCached(ACTIVE_RESPONDERS_AND_ADMINS);
  await tx.getMany('user', compact([...teams.flatMap(listStaffIds), requesterId]));
  const getUser = (id: string): User | undefined => tx.records.get('user', id);
  return planLadder(
    kind,
    subjectId,
    getLadderCandidates({ teams, requesterId, respondersAndAdmins, getUser }),
  );
}
