import type { Alert } from '@safety/core/alerts/records';
import { isCurrent } from '@safety/core/incidents/alerting';
import { SECOND_MS } from '@safety/core/time';
import { groupBy, keyBy } from 'es-toolkit';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { prepareStatement } from '../database/connection';
import type { Engine } from '../engine/engine';
import type { LoopDefinition } from '../engine/loop';
import type { Transaction } from '../engine/writes/transaction';
import { findAlerts } from '../incidents/alerts';
import { briefArrivals } from '../musters/notices';
import { readRecentExtents } from './current-incidents';
import { CANDIDATE_COLUMNS_SQL, createPeopleFinder, type Candidate, type LocatedPerson } from './find-people';
import { MAX_LISTED_PEOPLE, planAlerts, planAlertsFor, type NearbyDetails } from './plan-alerts';
import { raiseMissingAlerts, updateAlerts } from './save-alerts';

export const ARRIVAL_CHECK_INTERVAL_MS = 10 * SECOND_MS;

/** Every transaction with a lower id has ended. */
const READ_WATERMARK = prepareStatement<{ xid: string }>(
  'SELECT pg_snapshot_xmin(pg_current_snapshot())::text AS xid',
);

const READ_MOVED_PEOPLE = prepareStatement<Candidate & { orgId: string }>(`
  SELECT presence.org_id AS "orgId", ${CANDIDATE_COLUMNS_SQL}
  FROM presence,
    LATERAL (SELECT * FROM users WHERE org_id = presence.org_id AND id = presence.user_id LIMIT 1) AS users
  WHERE change_xid >= $1::xid8 AND lat IS NOT NULL AND active AND NOT off_duty`);

/** A manager is told of the members within the manager's own radius too. */
const READ_STAFF_RADIUS = prepareStatement<{ maxRadiusKm: number | null }>(
  `SELECT max(nearby_radius_km) AS "maxRadiusKm" FROM users WHERE org_id = $1 AND role <> 'worker'`,
);

/** Whether `planned` has someone near of whom `alert` does not tell. */
function hasArrival(alert: Alert | undefined, planned: NearbyDetails | undefined): boolean {
  if (!alert || !planned) return planned !== undefined;
  const { distanceKm, people = [] } = alert.details as NearbyDetails;
  if (planned.distanceKm !== undefined && distanceKm === undefined) return true;
  const listedIds = new Set(people.map(({ userId }) => userId));
  const hasUnlistedPerson = (planned.people ?? []).some(({ userId }) => !listedIds.has(userId));
  return people.length < MAX_LISTED_PEOPLE && hasUnlistedPerson;
}

async function alertArrivals(tx: Transaction, incidentId: string, people: LocatedPerson[]): Promise<void> {
  const incident = await tx.get('incident', incidentId);
  if (incident?.status !== 'verified' || !isCurrent(incident, tx.now)) return;
  const alerts = await findAlerts(tx, 'nearby_incident', [incident]);
  const alertsByRecipientId = keyBy(alerts, ({ recipientId }) => recipientId);
  // Most positions come from people who were near already, which needs no search of the whole organization.
  const partialPlan = await planAlertsFor(tx, incident, people);
  if (![...partialPlan].some(([id, details]) => hasArrival(alertsByRecipientId[id], details))) return;

  const plan = await planAlerts(tx, incident);
  raiseMissingAlerts(tx, incident, plan, alerts);
  const outdatedAlerts = alerts.filter((alert) => hasArrival(alert, plan.get(alert.recipientId)));
  await updateAlerts(tx, outdatedAlerts, (alert) => {
    const details = plan.get(alert.recipientId) ?? alert.details;
    // It sounds again only when the recipient has come near, not for each further team member.
    const hasRecipientArrived = details.distanceKm !== undefined && alert.details.distanceKm === undefined;
    return {
      ...alert,
      details,
      ackAt: null,
      notifiedAt: hasRecipientArrived ? tx.timestamp : alert.notifiedAt,
    };
  });
}

/** Measures outside the organization's lock, and takes it only for an incident that one of `people` may be near. */
async function checkMovedPeople(engine: Engine, orgId: string, people: Candidate[]): Promise<void> {
  const [incidents, [staff]] = await engine.database.runInOrgScope(orgId, (connection) =>
    Promise.all([
      readRecentExtents(connection, orgId, engine.clock.getTime()),
      connection.execute(READ_STAFF_RADIUS, [orgId]),
    ]),
  );
  const findNearPeople = createPeopleFinder(people, staff?.maxRadiusKm ?? 0);
  for (const incident of incidents) {
    await yieldToEventLoop();
    const nearPeople = findNearPeople(incident);
    if (nearPeople.length > 0)
      await engine.writer.runTask(orgId, 'routine', {
        run: (tx) => alertArrivals(tx, incident.id, nearPeople),
      });
  }
}

/**
 * Alerts the people who come near a current incident or into a notice's area, or whose position arrives late.
 * The first pass checks everyone.
 */
export function createArrivalLoop(engine: Engine): LoopDefinition {
  // Two passes read each position, since the first misses an incident whose verification is not yet committed.
  let watermarks = { older: '0', newer: '0' };
  return {
    name: 'nearby arrivals',
    intervalMs: ARRIVAL_CHECK_INTERVAL_MS,
    async runPass() {
      const [[watermark], people] = await engine.database.runInSystemScope((connection) =>
        Promise.all([
          connection.execute(READ_WATERMARK),
          connection.execute(READ_MOVED_PEOPLE, [watermarks.older]),
        ]),
      );
      for (const [orgId, orgPeople] of Object.entries(groupBy(people, (person) => person.orgId))) {
        await checkMovedPeople(engine, orgId, orgPeople);
        await briefArrivals(engine, orgId, orgPeople);
      }
      if (watermark) watermarks = { older: watermarks.newer, newer: watermark.xid };
    },
  };
}
