import { administrationEndpoints } from '@safety/core/administration/endpoints';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import type { Connection } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';

export function createOwnDataEndpoint(engine: Engine): EndpointHandler {
  async function runDownloads(connection: Connection, viewer: Viewer): Promise<Record<string, unknown[]>> {
    const parts: Record<string, unknown[]> = {};
    for (const { personalData } of engine.features) {
      for (const [key, download] of Object.entries(personalData?.downloads ?? {}))
        parts[key] = await download(connection, viewer);
    }
    return parts;
  }

  return handleEndpoint(administrationEndpoints.exportOwnData, async ({ viewer }) => ({
    exportedAt: toTimestamp(engine.clock.getTime()),
    org: await engine.readRecord(viewer, 'org', viewer.orgId),
    user: await engine.readRecord(viewer, 'user', viewer.userId),
    ...(await engine.database.runInSnapshot(viewer.orgId, (connection) => runDownloads(connection, viewer))),
  }));
}
