import { procedureCommands } from '@safety/core/procedures/commands';
import { procedureEndpoints } from '@safety/core/procedures/endpoints';
import { handleEndpoint } from '../engine/endpoint-handler';
import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { handleCommand } from '../engine/writes/handlers';
import { readBriefing } from './read-briefing';

const saveProcedure = handleCommand(procedureCommands.saveProcedure, {
  async run(tx, { params: { ownerId, kind }, body: { steps }, recordId: id }) {
    const teamId = ownerId === tx.orgId ? null : (await tx.require('team', ownerId)).id;
    await tx.get('procedure', id);
    tx.upsert('procedure', { id, orgId: tx.orgId, teamId, kind, steps });
  },
});

const deleteProcedure = handleCommand(procedureCommands.deleteProcedure, {
  async run(tx, { params: { ownerId }, recordId }) {
    if (ownerId !== tx.orgId) await tx.require('team', ownerId);
    const procedure = await tx.get('procedure', recordId);
    if (procedure) tx.remove('procedure', procedure);
  },
});

export const createProceduresFeature: FeatureFactory = (engine) => ({
  ...NO_DATA_RULES,
  teamDeletion: {
    async apply(tx, { id }) {
      for (const procedure of await tx.find('procedure', (query) => query.where('teamId', '=', id)))
        tx.remove('procedure', procedure);
    },
  },
  commands: [saveProcedure, deleteProcedure],
  endpoints: [
    handleEndpoint(procedureEndpoints.getBriefing, ({ viewer, params }) =>
      readBriefing(engine, viewer, params.id),
    ),
  ],
});
