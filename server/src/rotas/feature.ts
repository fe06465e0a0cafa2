import { rotaEndpoints } from '@safety/core/rotas/endpoints';
import { handleEndpoint } from '../engine/endpoint-handler';
import type { FeatureFactory } from '../engine/feature';
import { readCalendar } from './calendar';
import { rotaDataRules } from './data-rules';
import { announceHandOffs, followMemberAccounts, handOffDeadlines } from './hand-offs';
import { policyCommands } from './policy-commands';
import { listRemovalWarnings } from './removal-warnings';
import { scheduleCommands } from './schedule-commands';

export const createRotasFeature: FeatureFactory = (engine) => ({
  ...rotaDataRules,
  commands: [...scheduleCommands, ...policyCommands],
  endpoints: [
    handleEndpoint(rotaEndpoints.listShifts, async ({ viewer, params, query }) =>
      readCalendar(engine, await engine.readRecord(viewer, 'schedule', params.id), query),
    ),
    handleEndpoint(rotaEndpoints.listRemovalWarnings, async ({ viewer, params }) => ({
      items: await listRemovalWarnings(engine, await engine.readRecord(viewer, 'user', params.id)),
    })),
  ],
  observers: [followMemberAccounts, announceHandOffs],
  deadlines: [handOffDeadlines],
});
