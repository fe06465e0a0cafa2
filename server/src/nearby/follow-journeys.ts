import { isUnderWay } from '@safety/core/journeys/records';
import { observeRecords } from '../engine/writes/handlers';
import { findAlerts } from '../incidents/alerts';
import { readCurrentIncidents } from './current-incidents';
import { planJourneyAlerts } from './plan-alerts';
import { raiseMissingAlerts } from './save-alerts';

/** A journey that leaves toward a current incident is warned like one that was under way when it was verified. */
export const followDepartures = observeRecords('journey', async (tx, changes) => {
  const journeys = changes.flatMap(({ previous, current }) =>
    current && isUnderWay(current) && !previous?.departedAt ? [current] : [],
  );
  if (journeys.length === 0) return;
  for (const incident of await tx.readSql((connection) =>
    readCurrentIncidents(connection, tx.orgId, tx.now),
  )) {
    const plan = await planJourneyAlerts(tx, incident, journeys);
    if (plan.size > 0)
      raiseMissingAlerts(tx, incident, plan, await findAlerts(tx, 'nearby_incident', [incident]));
  }
});
