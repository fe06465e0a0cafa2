import type { Position } from '@safety/core/geography/position';
import { sql } from 'kysely';
import type { NewCause } from '../emergencies/open-causes';
import type { Engine } from '../engine/engine';
import type { ReadTransaction } from '../engine/writes/transaction';
import { toSubject } from './alarms';
import { recordFixes } from './trail';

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
  const [journey] = await tx.find('journey', (query) =>
    query
      .where(sql<boolean>`id IN (SELECT journey_id FROM journey_members WHERE member_id = ${trackerId})`)
      .orderBy('departedAt', 'desc')
      .limit(1),
  );
  return journey && toSubject(journey);
}
