import { planLadder, type LadderStep } from '@safety/core/emergencies/ladder';
import type { Emergency } from '@safety/core/emergencies/records';
import { compact } from 'es-toolkit';
import { ACTIVE_RESPONDERS_AND_ADMINS } from '../accounts/users';
import type { Transaction } from '../engine/writes/transaction';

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
  await tx.getMany(
    'user',
    teams.flatMap(({ managerIds, responderIds }) => [...managerIds, ...responderIds]),
  );
}

/** Plans from the organization as it is now, so staff changes reroute open emergencies too. */
export async function planEscalation(
  tx: Transaction,
  { kind, subjectId, requesterId }: Pick<Emergency, 'kind' | 'subjectId' | 'requesterId'>,
): Promise<LadderStep[]> {
  const subject = await tx.get('user', subjectId);
  const teams = await tx.getMany('team', subject?.teamIds ?? []);
  const respondersAndAdmins = await tx.getCached(ACTIVE_RESPONDERS_AND_ADMINS);
  const teamResponders = await tx.getMany(
    'user',
    compact([...teams.flatMap((team) => team.responderIds), requesterId]),
  );
  return planLadder(kind, subjectId, {
    teamManagers: await tx.getMany(
      'user',
      teams.flatMap((team) => team.managerIds),
    ),
    teamResponders,
    allResponders: [...teamResponders, ...respondersAndAdmins.filter(({ role }) => role === 'responder')],
    admins: respondersAndAdmins.filter(({ role }) => role === 'admin'),
  });
}
