import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../database/connection';
import type { Engine } from '../engine/engine';
import { handleEndpoint, type EndpointHandler } from '../http/endpoints';

type OwnedTable = 'sessions' | 'presence' | 'safetyTimers' | 'sos' | 'responses' | 'geofenceEvents';

async function readOwnData(
  { db }: Connection,
  { orgId, userId }: Viewer,
): Promise<Record<string, unknown[]>> {
  const readOwnedRows = (table: OwnedTable): Promise<unknown[]> =>
    db.selectFrom(table).selectAll().where('orgId', '=', orgId).where('userId', '=', userId).execute();
  return {
    devices: await readOwnedRows('sessions'),
    presence: await readOwnedRows('presence'),
    safetyTimers: await readOwnedRows('safetyTimers'),
    sos: await readOwnedRows('sos'),
    responses: await readOwnedRows('responses'),
    geofenceEvents: await readOwnedRows('geofenceEvents'),
    incidents: await db
      .selectFrom('incidents')
      .selectAll()
      .where('orgId', '=', orgId)
      .where('reporterId', '=', userId)
      .execute(),
    alerts: await db
      .selectFrom('alerts')
      .select(['kind', 'refId', 'createdAt', 'ackAt'])
      .where('orgId', '=', orgId)
      .where('recipientId', '=', userId)
      .execute(),
    // Whoever forced a duress PIN may hold the session, so nothing here may reveal that one was entered.
    emergencies: await db
      .selectFrom('emergencies')
      .select(['id', 'kind', 'refId', 'drill', 'openedAt', 'closedAt', 'position', 'trail'])
      .where('orgId', '=', orgId)
      .where('subjectId', '=', userId)
      .where('kind', '<>', 'duress')
      .execute(),
    actions: await db
      .selectFrom('receipts')
      .select(['command', 'action', 'recordType', 'recordId', 'outcome', 'issuedAt'])
      .where('orgId', '=', orgId)
      .where('userId', '=', userId)
      .orderBy('seq')
      .execute(),
  };
}

export function createOwnDataEndpoint(engine: Engine): EndpointHandler {
  return handleEndpoint(administrationEndpoints.exportOwnData, async ({ viewer }) => ({
    exportedAt: toTimestamp(engine.clock.getTime()),
    org: await engine.readRecord(viewer, 'org', viewer.orgId),
    user: await engine.readRecord(viewer, 'user', viewer.userId),
    ...(await engine.database.runInSnapshot(viewer.orgId, (connection) => readOwnData(connection, viewer))),
  }));
}
