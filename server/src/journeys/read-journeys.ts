import { listSupervisorIds } from '@safety/core/accounts/oversight';
import type { Person } from '@safety/core/emergencies/causes';
import { MAX_DISCLOSURE_COUNT, type CoverStep } from '@safety/core/emergencies/endpoints';
import { watchesJourney } from '@safety/core/journeys/access';
import {
  MAX_COLLEAGUE_COUNT,
  type EmergencyJourneys,
  type JourneyDisclosure,
  type TrackerPosition,
  type TravellerPhone,
} from '@safety/core/journeys/endpoints';
import type { Journey } from '@safety/core/journeys/records';
import { journeyRefusals } from '@safety/core/journeys/refusals';
import { Problem } from '@safety/core/problem';
import { redactRecord } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { compact, pick, union, uniq } from 'es-toolkit';
import { sql } from 'kysely';
import { planCover, readStaffFor } from '../emergencies/cover';
import type { Engine } from '../engine/engine';
import { matchJourneysOf } from './find-journeys';

/** A traveller never gets them, since an empty list would give a fellow traveller's duress away. */
export async function listTravellerPhones(
  engine: Engine,
  viewer: Viewer,
  id: string,
): Promise<{ items: TravellerPhone[] }> {
  const journey = await engine.readRecord(viewer, 'journey', id);
  if (!watchesJourney(viewer, journey) || journey.userIds.includes(viewer.userId))
    throw new Problem('forbidden', journeyRefusals.notWatcher);
  const [users, duressWarnings] = await Promise.all([
    engine.loadRecords(viewer.orgId, 'user', journey.userIds),
    engine.loadRecords(viewer.orgId, 'duressWarning', journey.userIds),
  ]);
  if (duressWarnings.length > 0) return { items: [] };
  return {
    items: users.flatMap(({ id: userId, phone, isNumberLost }) =>
      phone && !isNumberLost ? { userId, phone } : [],
    ),
  };
}

/** The ladder of the travellers' teams, without the travellers. */
export async function readJourneyCover(
  engine: Engine,
  viewer: Viewer,
  id: string,
  at: string | undefined,
): Promise<{ items: CoverStep[] }> {
  const { teamIds, userIds } = await engine.readRecord(viewer, 'journey', id);
  const teams = await engine.loadRecords(viewer.orgId, 'team', teamIds);
  return { items: planCover(await readStaffFor(engine, viewer, teams, at), teams, userIds).timer };
}

async function readTrackerPositions(
  { database }: Engine,
  orgId: string,
  journeys: Journey[],
): Promise<TrackerPosition[]> {
  const trackerIds = journeys.flatMap((journey) => journey.trackerIds);
  if (trackerIds.length === 0) return [];
  const points = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('journeyPoints')
      .distinctOn(['journeyId', 'memberId'])
      .select(['journeyId', 'memberId', 'lat', 'lng', 'accuracyM', 'at'])
      .where('orgId', '=', orgId)
      .where(
        sql<boolean>`journey_id = ANY(${journeys.map(({ id }) => id)}) AND member_id = ANY(${trackerIds})`,
      )
      .orderBy('journeyId')
      .orderBy('memberId')
      .orderBy('at', 'desc')
      .execute(),
  );
  return points.map(({ journeyId, memberId, ...point }) => ({
    journeyId,
    trackerId: memberId,
    position: { stale: false, ...point },
  }));
}

/** Whoever handles a traveller's own emergency needs the route, the fellow travellers and the vehicle's position, but gets no trail. */
export async function listEmergencyJourneys(
  engine: Engine,
  viewer: Viewer,
  id: string,
): Promise<EmergencyJourneys> {
  const emergency = await engine.readRecord(viewer, 'emergency', id);
  if (emergency.closedAt || emergency.drill || viewer.frozenView) return { items: [], trackerPositions: [] };
  const journeys = await engine.database.runInOrgScope(viewer.orgId, ({ db }) =>
    db
      .selectFrom('journeys')
      .selectAll()
      .where('orgId', '=', viewer.orgId)
      .where(matchJourneysOf([emergency.subjectId]))
      .where('departedAt', 'is not', null)
      // A captor may have made them finish it.
      .where(sql<boolean>`(ended_at IS NULL OR ended_at >= ${emergency.openedAt})`)
      .execute(),
  );
  return {
    items: journeys.map((journey) => redactRecord(viewer, 'journey', journey)),
    trackerPositions: await readTrackerPositions(engine, viewer.orgId, journeys),
  };
}

export async function listColleagues({ database }: Engine, viewer: Viewer): Promise<{ items: Person[] }> {
  const { orgId } = viewer;
  const teamIds = union(viewer.teamIds, viewer.managedTeamIds);
  const items = await database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('users')
      .select(['id as userId', 'displayName as name'])
      .where('orgId', '=', orgId)
      .where('active', '=', true)
      .where(
        sql<boolean>`id IN (
          SELECT user_id FROM team_members WHERE org_id = ${orgId} AND team_id = ANY(${teamIds})
          UNION SELECT unnest(manager_ids) FROM teams WHERE org_id = ${orgId} AND id = ANY(${teamIds}))`,
      )
      .orderBy('displayName')
      .limit(MAX_COLLEAGUE_COUNT)
      .execute(),
  );
  return { items };
}

export async function listJourneyDisclosures(
  engine: Engine,
  viewer: Viewer,
): Promise<{ items: JourneyDisclosure[] }> {
  const { orgId, userId } = viewer;
  const journeys = await engine.database.runInOrgScope(orgId, (connection) =>
    connection
      .selectVisible(viewer, 'journey')
      .select(['id', 'title', 'departedAt', 'endedAt', 'teamIds', 'disclosedToIds'])
      .where(matchJourneysOf([userId]))
      .where('departedAt', 'is not', null)
      .where(
        sql<boolean>`(ended_at IS NULL OR (alarm ->> 'isOpen')::boolean
          OR EXISTS (SELECT FROM journey_points WHERE journey_id = journeys.id))`,
      )
      .orderBy('departedAt', 'desc')
      .limit(MAX_DISCLOSURE_COUNT)
      .execute(),
  );
  const teams = await engine.loadRecords(orgId, 'team', uniq(journeys.flatMap(({ teamIds }) => teamIds)));
  const listReaderIds = ({ teamIds, disclosedToIds }: (typeof journeys)[number]): string[] =>
    union(teams.filter(({ id }) => teamIds.includes(id)).flatMap(listSupervisorIds), disclosedToIds);
  const readers = await engine.loadRecords(orgId, 'user', uniq(journeys.flatMap(listReaderIds)));
  const namesById = new Map(
    readers.filter(({ id }) => id !== userId).map(({ id, displayName }) => [id, displayName]),
  );
  return {
    items: journeys.map((journey) => ({
      ...pick(journey, ['id', 'title', 'departedAt', 'endedAt']),
      readerNames: compact(listReaderIds(journey).map((id) => namesById.get(id))),
    })),
  };
}
