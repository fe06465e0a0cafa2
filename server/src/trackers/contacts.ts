import { toTimestamp } from '@safety/core/time';
import { MAX_UNKNOWN_DEVICES, type TrackerProtocol } from '@safety/core/trackers/endpoints';
import type { Tracker } from '@safety/core/trackers/records';
import { prepareStatement, type Connection } from '../database/connection';
import type { DatedReport } from './dated-report';

export interface TrackerReport {
  tracker: Tracker;
  report: DatedReport;
}

export interface UnknownReport {
  protocol: TrackerProtocol;
  report: DatedReport;
}

// Both upserts lock their rows in key order, which rules out deadlocks between processes.
const UPSERT_CONTACTS = prepareStatement(`
  INSERT INTO tracker_contacts AS stored (org_id, tracker_id, last_heard_at, battery_level, position)
  SELECT $1, "trackerId", $2,
    (array_agg("batteryLevel" ORDER BY at DESC) FILTER (WHERE "batteryLevel" IS NOT NULL))[1],
    (array_agg(position ORDER BY position ->> 'at' DESC) FILTER (WHERE position IS NOT NULL))[1]
  FROM json_to_recordset($3) AS input("trackerId" uuid, at timestamptz, "batteryLevel" float8, position jsonb),
    LATERAL (SELECT FROM trackers WHERE org_id = $1 AND id = "trackerId" LIMIT 1 FOR KEY SHARE) AS undeleted
  GROUP BY "trackerId" ORDER BY "trackerId"
  ON CONFLICT (tracker_id, org_id) DO UPDATE SET last_heard_at = excluded.last_heard_at,
    battery_level = coalesce(excluded.battery_level, stored.battery_level),
    position = CASE WHEN excluded.position ->> 'at' >= coalesce(stored.position ->> 'at', '')
      THEN excluded.position ELSE stored.position END`);

const UPSERT_UNKNOWN_DEVICES = prepareStatement(`
  INSERT INTO unknown_devices AS stored (org_id, identifier, protocol, last_heard_at, last_sos_at)
  SELECT $1, identifier, min(protocol), $2, CASE WHEN bool_or("isSos") THEN $2::timestamptz END
  FROM json_to_recordset($3) AS input(identifier text, protocol text, "isSos" boolean)
  GROUP BY identifier ORDER BY identifier
  ON CONFLICT (org_id, identifier) DO UPDATE SET protocol = excluded.protocol, last_heard_at = excluded.last_heard_at,
    last_sos_at = coalesce(excluded.last_sos_at, stored.last_sos_at)`);

// A device that has sent an SOS is the last to be dropped.
const TRIM_UNKNOWN_DEVICES = prepareStatement(`
  DELETE FROM unknown_devices WHERE org_id = $1 AND identifier IN (
    SELECT identifier FROM unknown_devices WHERE org_id = $1
    ORDER BY last_sos_at DESC NULLS LAST, last_heard_at DESC OFFSET ${MAX_UNKNOWN_DEVICES} FOR UPDATE SKIP LOCKED)`);

export async function saveContacts(
  connection: Connection,
  { orgId, now }: { orgId: string; now: number },
  reports: TrackerReport[],
): Promise<void> {
  const rows = reports.map(({ tracker, report: { at, batteryLevel, position } }) => ({
    trackerId: tracker.id,
    at,
    batteryLevel,
    position: tracker.userId ? null : position,
  }));
  await connection.execute(UPSERT_CONTACTS, [orgId, toTimestamp(now), JSON.stringify(rows)]);
}

/** Stores no position, because nobody knows whose it is. */
export async function saveUnknownDevices(
  connection: Connection,
  { orgId, now }: { orgId: string; now: number },
  reports: UnknownReport[],
): Promise<void> {
  const rows = reports.map(({ protocol, report: { identifier, alarm } }) => ({
    identifier,
    protocol,
    isSos: alarm === 'sos',
  }));
  await connection.executeAll([
    { statement: UPSERT_UNKNOWN_DEVICES, values: [orgId, toTimestamp(now), JSON.stringify(rows)] },
    { statement: TRIM_UNKNOWN_DEVICES, values: [orgId] },
  ]);
}
