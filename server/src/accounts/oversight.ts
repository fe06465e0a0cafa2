import { overseesTeam } from '@safety/core/accounts/oversight';
import { TEAM_MANAGER_ROLES, type Team, type User } from '@safety/core/accounts/records';
import { createFieldProblem } from '@safety/core/problem';
import { isEqual, without, xor } from 'es-toolkit';
import { sql } from 'kysely';
import { observeRecords } from '../engine/writes/handlers';
import type { ReadTransaction, Transaction } from '../engine/writes/transaction';

function findOverseers(tx: ReadTransaction): Promise<User[]> {
  return tx.find('user', (query) => query.where(sql<boolean>`oversees <> '[]'`).orderBy('id'));
}

export async function assertValidOversight(tx: ReadTransaction, { role, oversees }: User): Promise<void> {
  if (oversees !== 'all' && oversees.length === 0) return;
  if (!TEAM_MANAGER_ROLES.includes(role))
    throw createFieldProblem('oversees', 'Only a manager or an admin can oversee teams');
  if (oversees !== 'all' && (await tx.getMany('team', oversees)).length < oversees.length)
    throw createFieldProblem('oversees', 'One of these teams does not exist');
}

async function updateOverseerIds(tx: Transaction, teams: Team[]): Promise<void> {
  const overseers = await findOverseers(tx);
  for (const team of teams) {
    const overseerIds = overseers
      .filter(({ oversees }) => overseesTeam(oversees, team.id))
      .map(({ id }) => id);
    const changedIds = xor(team.overseerIds, overseerIds);
    if (changedIds.length === 0) continue;
    tx.update('team', { ...team, overseerIds });
    tx.markAccessChanged(changedIds);
  }
}

/** These keep each team's `overseerIds` equal to what the users' `oversees` say. */
export const oversightObservers = [
  observeRecords('user', async (tx, changes) => {
    for (const { current: user } of changes) {
      const mayOversee = !user || (TEAM_MANAGER_ROLES.includes(user.role) && !user.departure);
      if (!mayOversee && !isEqual(user.oversees, []))
        tx.update('user', { ...(await tx.require('user', user.id)), oversees: [] });
    }
    const changed = changes.filter(
      ({ previous, current }) => !isEqual(previous?.oversees ?? [], current?.oversees ?? []),
    );
    if (changed.length === 0) return;
    tx.markAccessChanged(changed.map(({ id }) => id));
    await updateOverseerIds(tx, await tx.find('team'));
  }),

  observeRecords('team', async (tx, changes) => {
    const createdIds = changes.filter(({ previous }) => !previous).map(({ id }) => id);
    if (createdIds.length > 0) await updateOverseerIds(tx, await tx.getMany('team', createdIds));
  }),
];

export async function endOversightOfTeam(tx: Transaction, team: Team): Promise<void> {
  for (const user of await tx.getMany('user', team.overseerIds)) {
    if (user.oversees !== 'all') tx.update('user', { ...user, oversees: without(user.oversees, team.id) });
  }
}
