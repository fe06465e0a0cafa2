import type { Person } from '@safety/core/emergencies/causes';
import { journeyAlertKinds } from '@safety/core/journeys/alert-kinds';
import type { Journey } from '@safety/core/journeys/records';
import { Problem } from '@safety/core/problem';
import { redactRecord } from '@safety/core/records';
import { sql } from 'kysely';
import type { DataRules } from '../engine/feature';
import { defineErasureStep, ERASED_NAME, ERASED_TEXT } from '../engine/personal-data';
import { findJourneysUnderWay, matchJourneysOf } from './find-journeys';

/** The route of a journey with other travellers is theirs too, so it stays. */
function anonymizeJourney(journey: Journey, userId: string): Journey {
  const anonymize = (person: Person): Person =>
    person.userId === userId ? { userId, name: ERASED_NAME } : person;
  const anonymized = {
    ...journey,
    approvedBy: journey.approvedBy && anonymize(journey.approvedBy),
    log: journey.log.map((entry) => ({ ...entry, by: anonymize(entry.by) })),
    alarm: journey.endedAt ? null : journey.alarm,
  };
  if (journey.userIds.some((id) => id !== userId)) return anonymized;
  return {
    ...anonymized,
    title: ERASED_TEXT,
    vehicle: null,
    visitorNames: [],
    waypoints: journey.waypoints.map((waypoint) => ({
      ...waypoint,
      name: ERASED_TEXT,
      lat: null,
      lng: null,
    })),
  };
}

const eraseJourneys = defineErasureStep({
  type: 'journey',
  buildCondition: (userId) => sql`${matchJourneysOf([userId])} OR approved_by @> ${JSON.stringify({ userId })}
    OR log @> ${JSON.stringify([{ by: { userId } }])} OR ${userId} = ANY(disclosed_to_ids)`,
  async erase(tx, journeys, userId) {
    for (const journey of journeys) tx.update('journey', anonymizeJourney(journey, userId));
    // These name the journey and whoever reported on it.
    const alerts = await tx.find('alert', (query) =>
      query
        .where(sql<boolean>`ref_id = ANY(${journeys.filter(({ endedAt }) => endedAt).map(({ id }) => id)})`)
        .where('kind', 'in', Object.keys(journeyAlertKinds)),
    );
    for (const alert of alerts) tx.remove('alert', alert);
  },
});

export const journeyDataRules: DataRules = {
  visibility: {
    journey: ({ orgId, userId, managedTeamIds, frozenView }) => sql`(${userId} = ANY(user_ids) OR (
      ${frozenView ? sql`ended_at < ${frozenView.frozenAt}` : sql`true`} AND (
        user_ids && ARRAY(SELECT user_id FROM team_members WHERE org_id = ${orgId} AND team_id = ANY(${managedTeamIds}))
        OR ${userId} = ANY(on_duty_ids) OR emergency -> 'recipientIds' ? ${userId})))`,
  },
  personalData: {
    erasureSteps: [eraseJourneys],
    // A shared tracker's points show where its travellers were just as well.
    eraseRows: ({ db }, orgId, userId) =>
      sql`DELETE FROM journey_points WHERE org_id = ${orgId}
        AND journey_id IN (SELECT id FROM journeys WHERE org_id = ${orgId} AND ${matchJourneysOf([userId])})`.execute(
        db,
      ),
    downloads: {
      async journeys(connection, viewer) {
        const query = connection
          .selectVisible(viewer, 'journey')
          .selectAll()
          .where(matchJourneysOf([viewer.userId]));
        return (await query.execute()).map((journey) => ({
          ...redactRecord(viewer, 'journey', journey),
          pinSets: [],
        }));
      },
      journeyPositions: ({ db }, { orgId, userId }) =>
        db
          .selectFrom('journeyPoints')
          .select(['journeyId', 'lat', 'lng', 'accuracyM', 'at'])
          .where('orgId', '=', orgId)
          .where('memberId', '=', userId)
          .orderBy('at')
          .execute(),
    },
  },
  userRemoval: {
    // Removal takes away the teams that would route its alarm.
    async assertAllowed(tx, { id, displayName }) {
      if ((await findJourneysUnderWay(tx, id)).length > 0)
        throw new Problem('conflict', `${displayName} is on a journey. Wait until it has ended.`);
    },
  },
  teamDeletion: null,
};
