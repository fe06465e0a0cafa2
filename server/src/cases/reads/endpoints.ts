import { caseEndpoints } from '@safety/core/cases/endpoints';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../../database/connection';
import { handleEndpoint, type EndpointHandler } from '../../engine/endpoint-handler';
import type { Engine } from '../../engine/engine';
import { listCandidates } from './candidates';
import { listCases, readCase } from './cases';
import { readOwnActions } from './own-actions';
import { listOwnReports } from './own-reports';
import { recordRead } from './readers';

export function createCaseEndpoints({ database, clock }: Engine): EndpointHandler[] {
  async function readItems<Item>(
    viewer: Viewer,
    listItems: (connection: Connection, viewer: Viewer) => Promise<Item[]>,
  ): Promise<{ items: Item[] }> {
    return {
      items: await database.runInSnapshot(viewer.orgId, (connection) => listItems(connection, viewer)),
    };
  }

  return [
    handleEndpoint(caseEndpoints.listCases, ({ viewer }) => readItems(viewer, listCases)),
    handleEndpoint(caseEndpoints.listOwnActions, ({ viewer }) => readItems(viewer, readOwnActions)),
    handleEndpoint(caseEndpoints.listOwnReports, ({ viewer }) => readItems(viewer, listOwnReports)),
    handleEndpoint(caseEndpoints.listCandidates, ({ viewer, params, query }) =>
      readItems(viewer, (connection) => listCandidates(connection, viewer, params.id, query.text)),
    ),
    handleEndpoint(caseEndpoints.getCase, async ({ viewer, params: { id } }) => {
      const readAt = toTimestamp(clock.getTime());
      const details = await database.runInSnapshot(viewer.orgId, (connection) =>
        readCase(connection, viewer, id, readAt),
      );
      await database.runInOrgScope(viewer.orgId, (connection) => recordRead(connection, viewer, id, readAt));
      return details;
    }),
  ];
}
