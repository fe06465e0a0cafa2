import { Problem } from '@safety/core/problem';
import { sql } from 'kysely';
import type { DataRules } from '../engine/feature';
import { emergencyErasureStep } from './personal-data';
import { removePins } from './pins/commands';

export const emergencyDataRules: DataRules = {
  visibility: {
    // Wider than the record's audience: reports also cover the people whom the viewer manages.
    emergency: ({ orgId, userId, managedTeamIds }) => sql`emergencies.subject_id <> ${userId} AND (
      emergencies.recipients @> ${JSON.stringify([{ userId }])}::jsonb OR emergencies.subject_id IN (
        SELECT user_id FROM team_members WHERE org_id = ${orgId} AND team_id = ANY (${managedTeamIds})))`,
  },
  personalData: {
    erasureSteps: [emergencyErasureStep],
    downloads: {
      emergencies: ({ db }, { orgId, userId }) =>
        db
          .selectFrom('emergencies')
          .select(['id', 'kind', 'refId', 'drill', 'openedAt', 'closedAt', 'position', 'trail'])
          .where('orgId', '=', orgId)
          .where('subjectId', '=', userId)
          .where('kind', '<>', 'duress')
          .execute(),
    },
  },
  userRemoval: {
    // Removal takes away the teams that route an alarm, and erasure the name and position that answer one.
    async assertAllowed(tx, { id, displayName }) {
      const emergencies = await tx.find('emergency', (query) =>
        query.where('subjectId', '=', id).where('state', '<>', 'closed'),
      );
      if (emergencies.length > 0)
        throw new Problem(
          'conflict',
          `${displayName} has an open emergency. Someone who was alerted must close it first.`,
        );
    },
    apply: (tx, { id }) => removePins(tx, id),
  },
  teamDeletion: null,
};
