import type { Team, User } from '@safety/core/accounts/records';
import { getLadderCandidates, planLadder, type LadderStep } from '@safety/core/emergencies/ladder';
import type { Emergency } from '@safety/core/emergencies/records';
import { compact } from 'es-toolkit';
import { ACTIVE_RESPONDERS_AND_ADMINS } from '../accounts/users';
import type { Transaction } from '../engine/writes/transaction';

export const listStaffIds = (team: Team): string[] => [...team.managerIds, ...team.responderIds];

/** Loads everything that `planEscalation` reads for these subjects, in at most three round trips. */
export async function preloadRouting(tx: Transaction, subjectIds: string[]): Promise<void> {
  const [subjects] = await Promise.all([
    tx.getMany('user', subjectIds),
    tx.getCached(ACTIVE_RESPONDERS_AND_ADMINS),
  ]);
  const teams = await tx.getMany(
    'team',
    subjects.flatMap(({ teamIds }) => teamIds),
  );
  await tx.getMany('user', teams.flatMap(listStaffIds));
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
