import { hasEnded } from '@safety/core/incidents/alerting';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import { groupBy } from 'es-toolkit';
import { prepareStatement } from '../database/connection';
import type { Engine } from '../engine/engine';

/** Covers a server that was down when the warning expired. */
const LOOKBACK_MS = 7 * DAY_MS;

const LIST_EXPIRED_ALERTS = prepareStatement<{ orgId: string; id: string }>(`
  SELECT alerts.org_id AS "orgId", alerts.id FROM orgs
  JOIN incidents ON incidents.org_id = orgs.id AND in_force_until > $1 AND in_force_until <= $2
  JOIN alerts ON alerts.org_id = orgs.id AND ref_id = incidents.id AND kind = 'nearby_incident'
  WHERE alerts.details ->> 'isEnded' IS NULL LIMIT 2000`);

/** A warning that reaches its end time changes no record, so its alerts would go on calling for action. */
export async function endExpiredAlerts({ database, writer, clock }: Engine): Promise<void> {
  const now = clock.getTime();
  const rows = await database.runInSystemScope((connection) =>
    connection.execute(LIST_EXPIRED_ALERTS, [toTimestamp(now - LOOKBACK_MS), toTimestamp(now)]),
  );
  for (const [orgId, orgRows] of Object.entries(groupBy(rows, (row) => row.orgId))) {
    await writer.runTask(orgId, 'bulk', {
      async run(tx) {
        for (const alert of await tx.getMany(
          'alert',
          orgRows.map(({ id }) => id),
        )) {
          // Its source may have extended it since it was listed.
          const incident = await tx.get('incident', alert.refId);
          if (incident && hasEnded(incident, tx.timestamp))
            tx.update('alert', { ...alert, details: { ...alert.details, isEnded: true } });
        }
      },
    });
  }
}
