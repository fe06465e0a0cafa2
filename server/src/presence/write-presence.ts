import type { StatusReport } from '@safety/core/presence/endpoints';
import type { LastLocation } from '@safety/core/presence/presence';
import { toTimestamp } from '@safety/core/time';
import { prepareStatement } from '../database/connection';
import { createCoalescer } from '../engine/coalescer';
import type { Engine } from '../engine/engine';

/** An update with `userId` alone records contact. */
export interface PresenceUpdate extends StatusReport {
  userId: string;
  location?: LastLocation;
}

export type WritePresence = (orgId: string, update: PresenceUpdate) => Promise<void>;

declare module '../engine/feature' {
  interface Feature {
    /** Receives each report from a person who has an open emergency, before the report is answered. */
    followPresence?: WritePresence;
    /** Receives each position from a person who is on a journey, before the report is answered. */
    followTraveller?: (orgId: string, update: PresenceUpdate & { location: LastLocation }) => Promise<void>;
  }
}

const HAS_NEWER_FIX_SQL = "excluded.position_at >= coalesce(stored.position_at, '-infinity')";

const NEWEST_FIX_ASSIGNMENTS_SQL = ['lat', 'lng', 'accuracy_m', 'position_at']
  .map(
    (column) =>
      `${column} = CASE WHEN ${HAS_NEWER_FIX_SQL} THEN excluded.${column} ELSE stored.${column} END`,
  )
  .join(', ');

/** Routine contact is not worth a signal, but the end of a silence is. */
const IS_WORTH_SIGNAL_SQL = `${HAS_NEWER_FIX_SQL}
  OR num_nonnulls(excluded.battery_level, excluded.has_background_location, excluded.has_notifications) > 0
  OR stored.last_contact_at < excluded.last_contact_at - interval '10 minutes'`;

// Every statement that waits for presence rows locks them in user_id order, which rules out deadlocks.
const UPSERT_PRESENCE = prepareStatement<{
  userId: string;
  hasEmergency: boolean | null;
  isTravelling: boolean | null;
}>(`
  INSERT INTO presence AS stored (org_id, user_id, lat, lng, accuracy_m, position_at,
    battery_level, has_background_location, has_notifications, last_contact_at, last_app_contact_at, battery_at)
  SELECT $1, input."userId", fix.lat, fix.lng, fix."accuracyM", fix.at,
    input."batteryLevel", input."hasBackgroundLocation", input."hasNotifications", $2,
    CASE WHEN $4 THEN $2::timestamptz END,
    CASE WHEN input."batteryLevel" IS NOT NULL THEN $2::timestamptz END
  FROM json_to_recordset($3) AS input("userId" uuid, location json,
      "batteryLevel" float8, "hasBackgroundLocation" boolean, "hasNotifications" boolean)
    CROSS JOIN LATERAL (SELECT off_duty FROM users WHERE org_id = $1 AND id = input."userId" LIMIT 1) AS users
    LEFT JOIN LATERAL json_to_record(input.location)
      AS fix(lat float8, lng float8, "accuracyM" float8, at timestamptz) ON NOT users.off_duty OR (SELECT true FROM watched_users WHERE org_id = $1 AND user_id = input."userId" LIMIT 1)
  ORDER BY input."userId"
  ON CONFLICT (org_id, user_id) DO UPDATE SET ${NEWEST_FIX_ASSIGNMENTS_SQL},
    battery_level = coalesce(excluded.battery_level, stored.battery_level),
    battery_at = coalesce(excluded.battery_at, stored.battery_at),
    has_background_location = coalesce(excluded.has_background_location, stored.has_background_location),
    has_notifications = coalesce(excluded.has_notifications, stored.has_notifications),
    last_contact_at = greatest(excluded.last_contact_at, stored.last_contact_at),
    last_app_contact_at = greatest(excluded.last_app_contact_at, stored.last_app_contact_at),
    change_xid = CASE WHEN ${IS_WORTH_SIGNAL_SQL} THEN excluded.change_xid ELSE stored.change_xid END
  RETURNING user_id AS "userId",
    (SELECT true FROM watched_users WHERE org_id = $1 AND user_id = stored.user_id AND has_emergency LIMIT 1) AS "hasEmergency",
    (SELECT true FROM journey_members WHERE member_id = stored.user_id AND org_id = $1 LIMIT 1) AS "isTravelling"`);

/** One update per user, because an upsert cannot change a row twice. */
function mergeUpdates(updates: PresenceUpdate[]): PresenceUpdate[] {
  const updatesByUserId = new Map<string, PresenceUpdate>();
  for (const update of updates) {
    const previous = updatesByUserId.get(update.userId);
    const hasNewerFix = (update.location?.at ?? '') >= (previous?.location?.at ?? '');
    const location = hasNewerFix ? update.location : previous?.location;
    updatesByUserId.set(update.userId, { ...previous, ...update, location });
  }
  return [...updatesByUserId.values()];
}

/** Concurrent updates share one statement, outside the organization's lock. Each resolves once committed. */
export function createPresenceWriter(
  { database, clock, features }: Engine,
  source: 'app' | 'tracker' = 'app',
): WritePresence {
  const storeUpdate = createCoalescer(
    async (orgId, updates: PresenceUpdate[]) => {
      const values = [
        orgId,
        toTimestamp(clock.getTime()),
        JSON.stringify(mergeUpdates(updates)),
        source === 'app',
      ];
      const rows = await database.runInOrgScope(orgId, (connection) =>
        connection.execute(UPSERT_PRESENCE, values),
      );
      return new Map(rows.map((row) => [row.userId, row]));
    },
    { waitsForEndOfTurn: true },
  );

  return async (orgId, update) => {
    // The stored battery level is the phone's. A tracker's goes only to an open emergency.
    const storedUpdate = source === 'app' ? update : { ...update, batteryLevel: undefined };
    const { hasEmergency, isTravelling } = (await storeUpdate(orgId, storedUpdate)).get(update.userId) ?? {};
    const { location, batteryLevel } = update;
    if (hasEmergency && (location || batteryLevel !== undefined))
      for (const { followPresence } of features) await followPresence?.(orgId, update);
    if (isTravelling && location)
      for (const { followTraveller } of features) await followTraveller?.(orgId, { ...update, location });
  };
}
