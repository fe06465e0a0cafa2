import { historyEndpoints } from '@safety/core/history/endpoints';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../database/connection';
import { handleEndpoint } from '../engine/endpoint-handler';
import { NO_DATA_RULES, type FeatureFactory } from '../engine/feature';
import { readBoardSummary } from './board-summary';
import { readEmergencyReport } from './emergency-report';
import { readIncidentFigures } from './incident-figures';
import { listAuditEntries } from './list-audit-entries';
import { listEmergencies } from './list-emergencies';
import { listMusters } from './list-musters';
import { readMusterReport } from './muster-report';
import { readEmergencyFigures, readMusterFigures } from './response-figures';

export const createHistoryFeature: FeatureFactory = ({ database, clock }) => {
  function runRead<Inputs extends unknown[], Result>(
    read: (connection: Connection, viewer: Viewer, ...inputs: Inputs) => Promise<Result>,
    viewer: Viewer,
    ...inputs: Inputs
  ): Promise<Result> {
    return database.runInSnapshot(viewer.orgId, (connection) => read(connection, viewer, ...inputs));
  }

  return {
    ...NO_DATA_RULES,
    endpoints: [
      handleEndpoint(historyEndpoints.getIncidentFigures, ({ viewer, query }) =>
        runRead(readIncidentFigures, viewer, query),
      ),
      handleEndpoint(historyEndpoints.getEmergencyFigures, ({ viewer, query }) =>
        runRead(readEmergencyFigures, viewer, query),
      ),
      handleEndpoint(historyEndpoints.getMusterFigures, ({ viewer, query }) =>
        runRead(readMusterFigures, viewer, query),
      ),
      handleEndpoint(historyEndpoints.getBoardSummary, ({ viewer, query }) =>
        runRead(readBoardSummary, viewer, query.period, toTimestamp(clock.getTime())),
      ),
      handleEndpoint(historyEndpoints.listEmergencies, ({ viewer, query: { limit, cursor, ...filters } }) =>
        runRead(listEmergencies, viewer, filters, { limit, cursor }),
      ),
      handleEndpoint(historyEndpoints.listMusters, ({ viewer, query: { limit, cursor, ...filters } }) =>
        runRead(listMusters, viewer, filters, { limit, cursor }),
      ),
      handleEndpoint(historyEndpoints.listAuditEntries, ({ viewer, query: { limit, cursor, ...filters } }) =>
        runRead(listAuditEntries, viewer, filters, { limit, cursor }),
      ),
      handleEndpoint(historyEndpoints.getEmergencyReport, async ({ viewer, params }) => ({
        readAt: toTimestamp(clock.getTime()),
        ...(await runRead(readEmergencyReport, viewer, params.id)),
      })),
      handleEndpoint(historyEndpoints.getMusterReport, async ({ viewer, params }) => ({
        readAt: toTimestamp(clock.getTime()),
        ...(await runRead(readMusterReport, viewer, params.id)),
      })),
    ],
  };
};
