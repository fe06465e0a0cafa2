import { teamInputSchema } from '@safety/core/accounts/commands';
import { administrationCommands } from '@safety/core/administration/commands';
import { applyListEdit } from '@safety/core/edits';
import { parseInput } from '@safety/core/problem';
import { saveTeam } from '../accounts/teams';
import { handleCommand } from '../engine/writes/handlers';

const staffSchema = teamInputSchema.pick({ managerIds: true, responderIds: true });

export const updateTeam = handleCommand(administrationCommands.updateTeam, {
  async run(tx, { params, body }) {
    const team = await tx.require('team', params.id);
    const staff = parseInput(staffSchema, {
      managerIds: applyListEdit(team.managerIds, body.managerIds),
      responderIds: applyListEdit(team.responderIds, body.responderIds),
    });
    await saveTeam(tx, { ...team, ...body, ...staff });
  },
});
