import { listNamedUserIds, listScheduleIds } from '@safety/core/emergencies/ladder';
import { createFieldProblem, Problem } from '@safety/core/problem';
import { MAX_POLICY_COUNT, rotaCommands } from '@safety/core/rotas/commands';
import { difference } from 'es-toolkit';
import { handleCommand } from '../engine/writes/handlers';
import { assertBelowLimit, assertCanBeOnDuty } from './validation';

export const policyCommands = [
  handleCommand(rotaCommands.savePolicy, {
    async run(tx, { params: { id }, body }) {
      const current = await tx.get('escalationPolicy', id);
      if (!current) await assertBelowLimit(tx, 'escalationPolicy', MAX_POLICY_COUNT);
      const addedUserIds = difference(listNamedUserIds(body.steps), listNamedUserIds(current?.steps ?? []));
      await assertCanBeOnDuty(tx, 'steps', addedUserIds);
      const scheduleIds = listScheduleIds(body.steps);
      if ((await tx.getMany('schedule', scheduleIds)).length < scheduleIds.length)
        throw createFieldProblem('steps', 'One of these rotas does not exist');
      tx.upsert('escalationPolicy', { ...body, id, orgId: tx.orgId });
    },
  }),

  handleCommand(rotaCommands.deletePolicy, {
    async run(tx, { params: { id } }) {
      const policy = await tx.require('escalationPolicy', id);
      const team = (await tx.find('team')).find(({ policyIds }) => Object.values(policyIds).includes(id));
      if (team)
        throw new Problem('conflict', `The team “${team.name}” uses this policy. Give it another first.`);
      tx.remove('escalationPolicy', policy);
    },
  }),
];
