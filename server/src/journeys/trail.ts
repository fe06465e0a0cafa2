import { MAX_FRESH_FIX_AGE_MS } from '@safety/core/emergencies/position-report';
import type { Emergency } from '@safety/core/emergencies/records';
import type { Position } from '@safety/core/geography/position';
import { toTimestamp } from '@safety/core/time';
import { sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import { prepareStatement } from '../database/connection';
import { reportPhoneState } from '../emergencies/positions';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';

/** A position from a traveller or a tracker. */
export interface MemberFix extends Pick<Position, 'lat' | 'lng' | 'accuracyM' | 'at'> {
  memberId: string;
  batteryLevel?: number | null;
}

declare module '../database/tables' {
  interface Tables {
    journeyPoints: Required<MemberFix> & { orgId: string; journeyId: string; minute: string };
    journeyMembers: { orgId: string; memberId: string; journeyId: string; isTracker: boolean };
  }
}

// Rows are locked in key order, which rules out deadlocks.
const UPSERT_POINTS = prepareStatement<MemberFix & { journeyId: string; hasEmergency: boolean }>(`
  INSERT INTO journey_points AS stored
  SELECT DISTINCT ON (journey_id, minute, member_id) $1::uuid, journey_id, member_id, date_trunc('minute', fix.at) AS minute,
    fix.lat, fix.lng, fix."accuracyM", fix.at, fix."batteryLevel"
  FROM json_to_recordset($2)
      AS fix("memberId" uuid, lat float8, lng float8, "accuracyM" float8, at timestamptz, "batteryLevel" float8),
    LATERAL (SELECT * FROM journey_members WHERE member_id = fix."memberId" AND org_id = $1 OFFSET 0) AS members
  WHERE fix.at >= (SELECT departed_at FROM journeys WHERE org_id = $1 AND id = journey_id)
  ORDER BY journey_id, minute, member_id, fix.at DESC
  ON CONFLICT (journey_id, minute, member_id, org_id) DO UPDATE SET
    lat = excluded.lat, lng = excluded.lng, accuracy_m = excluded.accuracy_m, at = excluded.at,
    battery_level = excluded.battery_level
  WHERE excluded.at >= stored.at
  RETURNING journey_id AS "journeyId", member_id AS "memberId", lat, lng, accuracy_m AS "accuracyM", at,
    battery_level AS "batteryLevel",
    EXISTS (SELECT FROM emergencies WHERE subject_id = journey_id AND org_id = $1 AND closed_at IS NULL) AS "hasEmergency"`);

/**
 * Adds each fix to the trail of its member's journeys under way, and drops the others. It takes the
 * organization's lock only for a journey that has an open emergency, so call it outside a transaction.
 */
export async function recordFixes(
  { database, writer }: Engine,
  orgId: string,
  fixes: MemberFix[],
): Promise<void> {
  const points = await database.runInOrgScope(orgId, (connection) =>
    connection.execute(UPSERT_POINTS, [orgId, JSON.stringify(fixes)]),
  );
  const urgentPoints = sortBy(
    points.filter(({ hasEmergency }) => hasEmergency),
    ['at'],
  );
  if (urgentPoints.length === 0) return;
  await writer.runTask(orgId, 'safety', {
    async run(tx) {
      for (const { journeyId, lat, lng, accuracyM, at, batteryLevel } of urgentPoints) {
        const position = { lat, lng, accuracyM, at, stale: tx.now - Date.parse(at) > MAX_FRESH_FIX_AGE_MS };
        await reportPhoneState(tx, journeyId, { position, batteryLevel, batteryAt: at });
      }
    },
  });
}

/** Gives a journey's new emergency the trail so far, which then has that emergency's readers and retention. */
export async function copyTrail(tx: Transaction, { id, subjectId, position }: Emergency): Promise<void> {
  if (!position) return;
  await tx.writeSql(({ db }) =>
    sql`INSERT INTO trail_points (org_id, id, emergency_id, lat, lng, accuracy_m, at, stale)
      SELECT org_id, gen_random_uuid(), ${id}, lat, lng, accuracy_m, at, false FROM journey_points
      WHERE journey_id = ${subjectId} AND org_id = ${tx.orgId} AND at < ${position.at}`.execute(db),
  );
}

/** Erases trails once the organization's retention period for positions has passed. */
export async function purgeExpiredTrails({ database, clock }: Engine): Promise<void> {
  const now = toTimestamp(clock.getTime());
  await database.runInSystemScope(({ db }) =>
    sql`DELETE FROM journey_points WHERE (journey_id, org_id) IN (
      SELECT journeys.id, journeys.org_id FROM journeys JOIN orgs ON orgs.id = journeys.org_id
      WHERE ended_at <= ${now}::timestamptz - position_retention_days * interval '24 hours'
        AND NOT has_members(journeys))`.execute(db),
  );
}
