import type { Position } from '@safety/core/geography/position';
import type { Journey } from '@safety/core/journeys/records';
import { prepareStatement } from '../database/connection';
import { getSelectList } from '../database/record-store';
import type { NewCause } from '../emergencies/open-causes';
import type { Engine } from '../engine/engine';
import type { ReadTransaction } from '../engine/writes/transaction';
import { toSubject } from './alarms';
import { recordFixes } from './trail';

const FIND_TRACKER_JOURNEY = prepareStatement<Journey>(`
  SELECT ${getSelectList('journey')} FROM (
    SELECT journeys.* FROM journey_members AS members,
      LATERAL (SELECT * FROM journeys WHERE org_id = $1 AND id = members.journey_id LIMIT 1) AS journeys
    WHERE members.member_id = $2 AND members.org_id = $1
    ORDER BY departed_at DESC LIMIT 1) AS journeys`);

interface TrackerFix {
  trackerId: string;
  position: Position;
  batteryLevel?: number | null;
}

/** Feeds the journeys that have taken these trackers along, and their open emergencies. Call it outside a transaction. */
export function recordTrackerFixes(engine: Engine, orgId: string, fixes: TrackerFix[]): Promise<void> {
  return recordFixes(
    engine,
    orgId,
    fixes.map(({ trackerId, position, batteryLevel }) => ({
      memberId: trackerId,
      batteryLevel,
      ...position,
    })),
  );
}

/** The subject of an SOS from a shared tracker that is on a journey: the one that left last, if several name it. */
export async function findTrackerJourney(
  tx: ReadTransaction,
  trackerId: string,
): Promise<Pick<NewCause, 'subjectId' | 'subject'> | undefined> {
  const [journey] = await tx.findPrepared('journey', FIND_TRACKER_JOURNEY, [trackerId]);
  return journey && toSubject(journey);
}
