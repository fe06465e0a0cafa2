import type { Position } from '@safety/core/geography/position';
import { watchesJourney } from '@safety/core/journeys/access';
import { MAX_TRAIL_POINT_COUNT, type JourneyPosition } from '@safety/core/journeys/endpoints';
import { journeyRefusals } from '@safety/core/journeys/refusals';
import { Problem } from '@safety/core/problem';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Condition } from '../database/visibility';
import { thinTrail } from '../emergencies/read-details';
import type { Engine } from '../engine/engine';
import { findLocality } from '../geography/geography';

/** Someone under duress learns no new position. */
function matchShownPoints({ frozenView }: Viewer): Condition {
  return frozenView ? sql`at < ${frozenView.frozenAt}` : sql`true`;
}

export async function readJourneyTrail(
  engine: Engine,
  viewer: Viewer,
  id: string,
): Promise<{ items: Position[] }> {
  if (!watchesJourney(viewer, await engine.readRecord(viewer, 'journey', id)))
    throw new Problem('forbidden', journeyRefusals.notWatcher);
  const points = await engine.database.runInOrgScope(viewer.orgId, ({ db }) =>
    db
      .selectFrom('journeyPoints')
      .select(['lat', 'lng', 'accuracyM', 'at'])
      .where('journeyId', '=', id)
      .where('orgId', '=', viewer.orgId)
      .where(matchShownPoints(viewer))
      .orderBy('at')
      .execute(),
  );
  return { items: thinTrail(points, MAX_TRAIL_POINT_COUNT).map((point) => ({ stale: false, ...point })) };
}

export async function listJourneyPositions(
  { database }: Engine,
  viewer: Viewer,
): Promise<{ items: JourneyPosition[] }> {
  const rows = await database.runInOrgScope(viewer.orgId, ({ db }) =>
    db
      .selectFrom('journeys')
      .innerJoinLateral(
        (builder) =>
          builder
            .selectFrom('journeyPoints')
            .select(['lat', 'lng', 'accuracyM', 'at'])
            .whereRef('journeyId', '=', 'journeys.id')
            .where(matchShownPoints(viewer))
            .orderBy('minute', 'desc')
            .orderBy('at', 'desc')
            .limit(1)
            .as('newest'),
        (join) => join.onTrue(),
      )
      .select(['id', 'teamIds', 'onDutyIds', 'endedAt', 'emergency', 'lat', 'lng', 'accuracyM', 'at'])
      .where('orgId', '=', viewer.orgId)
      .where('endedAt', 'is', null)
      .execute(),
  );
  const items = rows
    .filter((row) => watchesJourney(viewer, row))
    .map(({ id, lat, lng, accuracyM, at }) => ({
      journeyId: id,
      position: { lat, lng, accuracyM, at, stale: false },
      locality: findLocality({ lat, lng }),
    }));
  return { items };
}
