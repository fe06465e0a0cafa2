import { listSupervisorIds } from '@safety/core/accounts/oversight';
import { administrationCommands } from '@safety/core/administration/commands';
import type { Engine } from '../engine/engine';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** Its members' timers and emergencies carry on, since each step is routed from the teams as they then are. */
export async function deleteTeam({ features }: Engine, tx: Transaction, teamId: string): Promise<void> {
  const team = await tx.require('team', teamId);
  for (const { teamDeletion } of features) await teamDeletion?.assertAllowed?.(tx, team);
  for (const { teamDeletion } of features) await teamDeletion?.apply?.(tx, team);
  tx.remove('team', team);
  tx.markAccessChanged(listSupervisorIds(team));
}

export function createDeleteTeamHandler(engine: Engine): CommandHandler {
  return handleCommand(administrationCommands.deleteTeam, {
    run: (tx, { params }) => deleteTeam(engine, tx, params.id),
  });
}
