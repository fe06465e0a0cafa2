import { DAY_MS, toTimestamp } from '@safety/core/time';
import { prepareStatement } from '../database/connection';
import type { Engine } from '../engine/engine';

/** Short, because a device with a stopped clock gives a new SOS the time of its last one. */
const EVENT_RETENTION_MS = DAY_MS;
const UNKNOWN_DEVICE_RETENTION_MS = 7 * DAY_MS;

const ERASE_POSITIONS = prepareStatement(`
  UPDATE tracker_contacts SET position = NULL WHERE (tracker_id, org_id) IN (
    SELECT tracker_id, org_id FROM tracker_contacts JOIN orgs USING (org_id)
    WHERE (position ->> 'at')::timestamptz <= $1::timestamptz - position_retention_days * interval '24 hours'
    FOR UPDATE OF tracker_contacts SKIP LOCKED)`);

export function purgeTrackerData({ database, clock }: Engine): Promise<void> {
  const now = clock.getTime();
  return database.runInSystemScope(async (connection) => {
    const { db } = connection;
    await connection.execute(ERASE_POSITIONS, [toTimestamp(now)]);
    await db
      .deleteFrom('appliedTrackerEvents')
      .where('receivedAt', '<', toTimestamp(now - EVENT_RETENTION_MS))
      .execute();
    await db
      .deleteFrom('unknownDevices')
      .where('lastHeardAt', '<', toTimestamp(now - UNKNOWN_DEVICE_RETENTION_MS))
      .execute();
  });
}
