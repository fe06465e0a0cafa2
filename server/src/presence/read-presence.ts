import type { Presence } from '@safety/core/presence/presence';
import type { Viewer } from '@safety/core/viewer';
import { prepareStatement, type Connection } from '../database/connection';

/** A select list that yields `Presence` values from `presence` joined to `users`. */
export const PRESENCE_SELECT_LIST = `
  presence.user_id AS "userId",
  CASE WHEN presence.position_at IS NOT NULL AND NOT users.off_duty THEN json_build_object(
    'lat', presence.lat, 'lng', presence.lng, 'accuracyM', presence.accuracy_m,
    'at', to_char(presence.position_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  ) END AS "lastLocation",
  presence.battery_level AS "batteryLevel", presence.has_background_location AS "hasBackgroundLocation",
  presence.has_notifications AS "hasNotifications", presence.last_contact_at AS "lastContactAt"`;

const READ_VISIBLE_PRESENCE = prepareStatement<Presence>(`
  SELECT ${PRESENCE_SELECT_LIST}
  FROM (
    SELECT $2::uuid AS id UNION SELECT user_id FROM team_members WHERE org_id = $1 AND team_id = ANY ($3)
  ) AS visible,
    LATERAL (SELECT * FROM users WHERE org_id = $1 AND id = visible.id AND active LIMIT 1) AS users,
    LATERAL (SELECT * FROM presence WHERE org_id = $1 AND user_id = users.id LIMIT 1) AS presence`);

/** The viewer's own presence, and that of the members of the teams that they manage. */
export async function readVisiblePresence(
  connection: Connection,
  { orgId, userId, managedTeamIds, frozenView }: Viewer,
): Promise<Presence[]> {
  const rows = await connection.execute(READ_VISIBLE_PRESENCE, [orgId, userId, managedTeamIds]);
  if (!frozenView) return rows;
  const frozenRows = (frozenView.records.presence ?? []) as Presence[];
  const frozenLocations = new Map(frozenRows.map((row) => [row.userId, row.lastLocation]));
  return rows.map((row) =>
    row.userId === userId
      ? row
      : { ...row, lastLocation: row.lastLocation && (frozenLocations.get(row.userId) ?? null) },
  );
}
