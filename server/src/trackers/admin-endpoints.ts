import { randomBytes } from 'node:crypto';
import { trackerEndpoints, type TrackerStatus, type UnknownDevice } from '@safety/core/trackers/endpoints';
import { sql } from 'kysely';
import { readChannelSettings, updateChannelSettings } from '../channels/channel-settings';
import type { Connection } from '../database/connection';
import { handleEndpoint, type EndpointHandler } from '../engine/endpoint-handler';
import type { Engine } from '../engine/engine';
import { hashSecret } from '../hash-secret';
import { INBOUND_TRACKERS_PATH } from './inbound-routes';

/** Without those that have been registered since they reported. */
export function listUnknownDevices({ db }: Connection, orgId: string): Promise<UnknownDevice[]> {
  return db
    .selectFrom('unknownDevices')
    .select(['identifier', 'protocol', 'lastHeardAt', 'lastSosAt'])
    .where('orgId', '=', orgId)
    .where(
      sql<boolean>`NOT EXISTS (SELECT FROM trackers WHERE org_id = ${orgId} AND identifier = unknown_devices.identifier)`,
    )
    .orderBy('lastHeardAt', 'desc')
    .execute();
}

async function readTrackerStatus(engine: Engine, orgId: string): Promise<TrackerStatus> {
  const settings = await readChannelSettings(engine, orgId);
  const [contacts, unknownDevices] = await engine.database.runInOrgScope(orgId, (connection) =>
    Promise.all([
      connection.db
        .selectFrom('trackerContacts')
        .select(['trackerId', 'lastHeardAt', 'batteryLevel'])
        .where('orgId', '=', orgId)
        .execute(),
      listUnknownDevices(connection, orgId),
    ]),
  );
  return { isListening: Boolean(settings?.inboundTrackersSecretHash), contacts, unknownDevices };
}

export function createTrackerEndpoints(engine: Engine): EndpointHandler[] {
  return [
    handleEndpoint(trackerEndpoints.readStatus, ({ viewer }) => readTrackerStatus(engine, viewer.orgId)),
    handleEndpoint(trackerEndpoints.createSecret, async ({ viewer }) => {
      const secret = randomBytes(24).toString('hex');
      await updateChannelSettings(engine, viewer, 'trackers.createSecret', () => ({
        inboundTrackersSecretHash: hashSecret(secret),
      }));
      return { path: `${INBOUND_TRACKERS_PATH}/${secret}` };
    }),
    handleEndpoint(trackerEndpoints.deleteSecret, ({ viewer }) =>
      updateChannelSettings(engine, viewer, 'trackers.deleteSecret', () => ({
        inboundTrackersSecretHash: null,
      })),
    ),
  ];
}
