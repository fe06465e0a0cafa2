import { getReportedPosition, type PositionReport } from '@safety/core/emergencies/position-report';
import type { Emergency } from '@safety/core/emergencies/records';
import type { Position } from '@safety/core/geography/position';
import { compact, sortBy, uniqBy } from 'es-toolkit';
import { formatOpaqueArray, prepareStatement } from '../database/connection';
import type { Tables } from '../database/tables';
import type { Transaction } from '../engine/writes/transaction';
import { findLocality } from '../geography/geography';

export const MAX_TRAIL_LENGTH = 80;

export type LastKnownState = Pick<Emergency, 'position' | 'batteryLevel'>;

const READ_PRESENCE = prepareStatement<
  Pick<Tables['presence'], 'userId' | 'lat' | 'lng' | 'accuracyM' | 'positionAt' | 'batteryLevel'>
>(`
  SELECT user_id AS "userId", lat, lng, accuracy_m AS "accuracyM", position_at AS "positionAt",
    battery_level AS "batteryLevel"
  FROM presence WHERE org_id = $1 AND user_id = ANY (${formatOpaqueArray('$2')}::uuid[])`);

/** What each user's phone last reported, by user id, for an emergency that opens without a fix. */
export async function readLastKnownStates(
  tx: Transaction,
  userIds: string[],
): Promise<Map<string, LastKnownState>> {
  const rows = await tx.readSql((connection) => connection.execute(READ_PRESENCE, [tx.orgId, userIds]));
  return new Map(
    rows.map(({ userId, lat, lng, accuracyM, positionAt: at, batteryLevel }) => {
      const position = lat !== null && lng !== null && at ? { lat, lng, accuracyM, at, stale: true } : null;
      return [userId, { position, batteryLevel }];
    }),
  );
}

/** Drops every second point of the older half, so the trail keeps its start and its recent detail. */
function downsampleTrail(trail: Position[]): Position[] {
  if (trail.length <= MAX_TRAIL_LENGTH) return trail;
  return trail.filter((_position, index) => index % 2 === 0 || index > trail.length / 2);
}

export function getPositionFields(
  position: Position | null,
): Pick<Emergency, 'position' | 'locality' | 'wasPositionShared'> {
  return { position, locality: position && findLocality(position), wasPositionShared: position !== null };
}

/** The newest fix wins, whatever the order of arrival, and a live fix always beats a stale one. */
export function addPosition(emergency: Emergency, added: Position | null): Emergency {
  if (!added) return emergency;
  const positions = sortBy(
    uniqBy(compact([added, emergency.position, ...emergency.trail]), ({ at, stale }) => `${at} ${stale}`),
    [({ stale }) => Number(!stale), 'at'],
  );
  const position = positions.pop() ?? added;
  return { ...emergency, ...getPositionFields(position), trail: downsampleTrail(positions) };
}

export function applyPositionReport(
  tx: Transaction,
  emergency: Emergency,
  report: PositionReport,
  issuedAt: string,
): void {
  if (emergency.state === 'closed') return;
  tx.update('emergency', {
    ...addPosition(emergency, getReportedPosition(report, issuedAt)),
    batteryLevel: report.batteryLevel ?? emergency.batteryLevel,
  });
}
