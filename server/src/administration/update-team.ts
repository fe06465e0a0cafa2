import { teamInputSchema } from '@safety/core/accounts/commands';
import type { Team } from '@safety/core/accounts/records';
import { administrationCommands } from '@safety/core/administration/commands';
import { applyListEdit } from '@safety/core/edits';
import { createFieldProblem, parseInput } from '@safety/core/problem';
import { isNotNil, pickBy, uniq } from 'es-toolkit';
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
    const policyIds = pickBy({ ...team.policyIds, ...body.policyIds }, isNotNil) as Team['policyIds'];
    const usedPolicyIds = uniq(Object.values(policyIds));
    if ((await tx.getMany('escalationPolicy', usedPolicyIds)).length < usedPolicyIds.length)
      throw createFieldProblem('policyIds', 'One of these policies does not exist');
    await saveTeam(tx, { ...team, ...body, ...staff, policyIds });
  },
});
