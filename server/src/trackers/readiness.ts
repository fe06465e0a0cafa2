import type { ReadinessGap } from '@safety/core/emergencies/endpoints';
import { readChannelSettings } from '../channels/channel-settings';
import type { Engine } from '../engine/engine';
import { defineGapKind } from '../engine/readiness-gaps';
import { listUnknownDevices } from './admin-endpoints';

const TRACKERS_PATH = '/trackers';

const createNotListeningGaps = defineGapKind('trackers_not_listening', () => ({
  description: 'Trackers are registered, but have no address to report to, so their SOS reaches nobody',
  remedy: { label: 'Create the address', path: TRACKERS_PATH },
}));

const createUnknownSosGaps = defineGapKind('unknown_device_sos', () => ({
  description: 'A device that is not registered has sent an SOS',
  remedy: { label: 'Register it', path: TRACKERS_PATH },
}));

export async function listTrackerGaps(engine: Engine, orgId: string): Promise<ReadinessGap[]> {
  const settings = await readChannelSettings(engine, orgId);
  const [anyTracker, unknownDevices] = await engine.database.runInOrgScope(orgId, (connection) =>
    Promise.all([
      connection.db
        .selectFrom('trackers')
        .select('id')
        .where('orgId', '=', orgId)
        .limit(1)
        .executeTakeFirst(),
      listUnknownDevices(connection, orgId),
    ]),
  );
  const targets = [{ id: orgId, name: 'Trackers' }];
  return [
    ...createNotListeningGaps(anyTracker && !settings?.inboundTrackersSecretHash ? targets : []),
    ...createUnknownSosGaps(unknownDevices.some(({ lastSosAt }) => lastSosAt) ? targets : []),
  ];
}
