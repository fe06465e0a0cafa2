import { accountCommands } from '@safety/core/accounts/commands';
import { TEAM_MANAGER_ROLES, TEAM_RESPONDER_ROLES, type Team } from '@safety/core/accounts/records';
import { createFieldProblem } from '@safety/core/problem';
import type { Role } from '@safety/core/viewer';
import { without, xor } from 'es-toolkit';
import { handleCommand, observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

async function assertUsersHaveRole(
  tx: Transaction,
  field: string,
  userIds: string[],
  roles: readonly Role[],
): Promise<void> {
  const users = await tx.getMany('user', userIds);
  if (users.length < userIds.length) throw createFieldProblem(field, 'One of these people does not exist');
  const ineligibleUser = users.find((user) => !roles.includes(user.role));
  if (ineligibleUser)
    throw createFieldProblem(field, `${ineligibleUser.displayName} needs the role ${roles.join(' or ')}`);
}

export async function saveTeam(tx: Transaction, team: Team): Promise<void> {
  await assertUsersHaveRole(tx, 'managerIds', team.managerIds, TEAM_MANAGER_ROLES);
  await assertUsersHaveRole(tx, 'responderIds', team.responderIds, TEAM_RESPONDER_ROLES);
  const previous = await tx.get('team', team.id);
  tx.upsert('team', team);
  tx.markAccessChanged(xor(previous?.managerIds ?? [], team.managerIds));
}

export const saveTeamCommand = handleCommand(accountCommands.saveTeam, {
  async run(tx, { params, body }) {
    const current = await tx.get('team', params.id);
    // A script that keeps the team's staff up to date must not erase the settings that an admin has made.
    const {
      emergencyNumber = current?.emergencyNumber ?? null,
      phoneCountry = current?.phoneCountry ?? null,
      requiresJourneyApproval = current?.requiresJourneyApproval ?? false,
    } = body;
    const { overseerIds = [], policyIds = {} } = current ?? {};
    await saveTeam(tx, {
      ...body,
      emergencyNumber,
      phoneCountry,
      requiresJourneyApproval,
      overseerIds,
      policyIds,
      id: params.id,
      orgId: tx.orgId,
    });
  },
});

/** A demotion also ends the team duties that the new role cannot hold. */
export const dropDutiesOnDemotion = observeRecords('user', async (tx, changes) => {
  for (const { previous, current: user } of changes) {
    if (!previous || !user || previous.role === user.role) continue;
    const keepEligible = (userIds: string[], roles: readonly Role[]): string[] =>
      roles.includes(user.role) ? userIds : without(userIds, user.id);
    for (const team of await tx.find('team')) {
      tx.update('team', {
        ...team,
        managerIds: keepEligible(team.managerIds, TEAM_MANAGER_ROLES),
        responderIds: keepEligible(team.responderIds, TEAM_RESPONDER_ROLES),
      });
    }
  }
});
