import { administrationCommands } from '@safety/core/administration/commands';
import type { Engine } from '../engine/engine';
import { handleCommand, type CommandHandler } from '../engine/writes/handlers';

/** Its members' timers and emergencies carry on, since each step is routed from the teams as they then are. */
export function createDeleteTeamHandler({ features }: Engine): CommandHandler {
  return handleCommand(administrationCommands.deleteTeam, {
    async run(tx, { params }) {
      const team = await tx.require('team', params.id);
      for (const { teamDeletion } of features) await teamDeletion?.assertAllowed?.(tx, team);
      for (const { teamDeletion } of features) await teamDeletion?.apply?.(tx, team);
      tx.remove('team', team);
      tx.markAccessChanged(team.managerIds);
    },
  });
}
