import { CURRENT_DURATION_MS, isCurrent, MAX_CURRENT_REPORT_AGE_MS } from '@safety/core/incidents/alerting';
import type { Incident } from '@safety/core/incidents/records';
import type { IncidentExtent } from '@safety/core/nearby/proximity';
import { toTimestamp } from '@safety/core/time';
import { prepareStatement, type Connection } from '../database/connection';
import { getSelectList } from '../database/record-store';

/** A superset of the incidents for which `isCurrent` holds. */
const formatRecentIncidentsSql = (selectList: string): string => `
  SELECT ${selectList} FROM incidents
  WHERE org_id = $1 AND status = 'verified' AND in_force_until > $2
  UNION ALL
  SELECT ${selectList} FROM incidents
  WHERE org_id = $1 AND status = 'verified' AND in_force_until IS NULL
    AND greatest(occurred_at, decided_at) >= $3 AND occurred_at >= $4`;

const READ_RECENT_INCIDENTS = prepareStatement<Incident>(formatRecentIncidentsSql(getSelectList('incident')));
const READ_RECENT_EXTENTS = prepareStatement<IncidentExtent & { id: string }>(
  formatRecentIncidentsSql('id, lat, lng, area'),
);

function listQueryValues(orgId: string, now: number): string[] {
  const bounds = [now, now - CURRENT_DURATION_MS, now - CURRENT_DURATION_MS - MAX_CURRENT_REPORT_AGE_MS];
  return [orgId, ...bounds.map(toTimestamp)];
}

export async function readCurrentIncidents(
  connection: Connection,
  orgId: string,
  now: number,
): Promise<Incident[]> {
  const incidents = await connection.execute(READ_RECENT_INCIDENTS, listQueryValues(orgId, now));
  return incidents.filter((incident) => isCurrent(incident, now));
}

/** Only where each one is, for a superset of the current incidents. */
export function readRecentExtents(
  connection: Connection,
  orgId: string,
  now: number,
): Promise<(IncidentExtent & { id: string })[]> {
  return connection.execute(READ_RECENT_EXTENTS, listQueryValues(orgId, now));
}
