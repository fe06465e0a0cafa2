import { isIncludedByArea, listAudienceTeamIds, type Audience } from '@safety/core/musters/audience';
import type { Area } from '@safety/core/musters/records';
import type { Presence } from '@safety/core/presence/presence';
import type { Viewer } from '@safety/core/viewer';
import { prepareStatement, type Connection } from '../database/connection';
import { PRESENCE_SELECT_LIST } from '../presence/read-presence';

interface AreaAudience {
  area: Area;
  includeUnknown: boolean;
}
type Whereabouts = Pick<Presence, 'lastLocation'> & { id: string; offDuty: boolean };

const LIST_MEMBER_IDS = prepareStatement<{ id: string }>(
  'SELECT DISTINCT user_id AS id FROM team_members WHERE org_id = $1 AND team_id = ANY($2)',
);

const READ_WHEREABOUTS = prepareStatement<Whereabouts>(`
  SELECT id, "offDuty", "lastLocation" FROM (
    SELECT users.id, users.off_duty AS "offDuty", ${PRESENCE_SELECT_LIST}
    FROM unnest($2::uuid[]) AS requested(id)
    CROSS JOIN LATERAL (SELECT id, off_duty FROM users WHERE org_id = $1 AND id = requested.id LIMIT 1) AS users
    LEFT JOIN LATERAL (SELECT * FROM presence WHERE org_id = $1 AND user_id = users.id LIMIT 1) AS presence ON true
  ) AS people`);

/** When the positions that `viewer` sees at `timestamp` were read. */
export function getLocatedAt({ frozenView }: Viewer, timestamp: string): string {
  return frozenView?.frozenAt ?? timestamp;
}

/** Who gets a request reveals positions, so a sender under duress is served from their frozen copy. */
export async function filterByArea(
  connection: Connection,
  { orgId, frozenView }: Pick<Viewer, 'orgId' | 'frozenView'>,
  audience: AreaAudience,
  { userIds, now }: { userIds: string[]; now: number },
): Promise<string[]> {
  const people = await connection.execute(READ_WHEREABOUTS, [orgId, userIds]);
  const frozenRows = (frozenView?.records.presence ?? []) as Presence[];
  const frozenLocations = new Map(frozenRows.map((row) => [row.userId, row.lastLocation]));
  return people
    .filter(({ id, offDuty, lastLocation }) =>
      isIncludedByArea(
        audience,
        { offDuty, lastLocation: frozenView ? frozenLocations.get(id) : lastLocation },
        now,
      ),
    )
    .map(({ id }) => id);
}

/** The ids of the people in `audience`, deactivated ones included. It needs no lock. */
export async function listAudienceIds(
  connection: Connection,
  viewer: Viewer,
  audience: Audience,
  now: number,
): Promise<string[]> {
  const { area, includeUnknown } = audience;
  const teamIds = listAudienceTeamIds(audience, viewer.managedTeamIds);
  const userIds = (await connection.execute(LIST_MEMBER_IDS, [viewer.orgId, teamIds])).map(({ id }) => id);
  return area ? filterByArea(connection, viewer, { area, includeUnknown }, { userIds, now }) : userIds;
}
