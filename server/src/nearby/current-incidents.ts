import { CURRENT_DURATION_MS, isCurrent, MAX_CURRENT_REPORT_AGE_MS } from '@safety/core/incidents/alerting';
import type { Incident } from '@safety/core/incidents/records';
import { toTimestamp } from '@safety/core/time';
import { prepareStatement, type Connection } from '../database/connection';
import { getSelectList } from '../database/record-store';

/** A superset of the incidents for which `isCurrent` holds. */
const READ_RECENT_INCIDENTS = prepareStatement<Incident>(`
  SELECT ${getSelectList('incident')} FROM incidents
  WHERE org_id = $1 AND status = 'verified' AND in_force_until > $2
  UNION ALL
  SELECT ${getSelectList('incident')} FROM incidents
  WHERE org_id = $1 AND status = 'verified' AND in_force_until IS NULL
    AND greatest(occurred_at, decided_at) >= $3 AND occurred_at >= $4`);

export async function readCurrentIncidents(
  connection: Connection,
  orgId: string,
  now: number,
): Promise<Incident[]> {
  const bounds = [now, now - CURRENT_DURATION_MS, now - CURRENT_DURATION_MS - MAX_CURRENT_REPORT_AGE_MS];
  const incidents = await connection.execute(READ_RECENT_INCIDENTS, [orgId, ...bounds.map(toTimestamp)]);
  return incidents.filter((incident) => isCurrent(incident, now));
}
