import { Problem } from '@safety/core/problem';
import { sql } from 'kysely';
import type { DataRules } from '../engine/feature';
import { matchOthersEmergencies, matchRecipient, matchTravellers } from './conditions';
import { emergencyErasureSteps } from './personal-data';
import { downloadOwnEmergencies } from './privacy';
import { removeWelfareFlag } from './welfare-flags';

export const emergencyDataRules: DataRules = {
  visibility: {
    // Wider than the record's audience: reports also cover the people whom the viewer manages.
    emergency: ({ orgId, userId, managedTeamIds, frozenView }) => sql`${matchOthersEmergencies(userId)}
      AND ${frozenView ? sql`emergencies.closed_at < ${frozenView.frozenAt}` : sql`true`}
      AND (${matchRecipient(userId)} OR emergencies.subject_id IN (
        SELECT user_id FROM team_members WHERE org_id = ${orgId} AND team_id = ANY (${managedTeamIds}))
        OR (emergencies.subject_type = 'journey' AND emergencies.traveller_ids && ARRAY(
          SELECT user_id FROM team_members WHERE org_id = ${orgId} AND team_id = ANY (${managedTeamIds}))))`,
  },
  personalData: {
    erasureSteps: emergencyErasureSteps,
    downloads: { emergencies: downloadOwnEmergencies },
  },
  userRemoval: {
    // Removal takes away the teams that route an alarm, and erasure the name and position that answer one.
    async assertAllowed(tx, { id, displayName }) {
      const emergencies = await tx.find('emergency', (query) =>
        query.where(sql<boolean>`(subject_id = ${id} AND closed_at IS NULL OR ${matchTravellers([id])})`),
      );
      if (emergencies.length > 0)
        throw new Problem(
          'conflict',
          `${displayName} has an open emergency. Someone who was alerted must close it first.`,
        );
    },
    apply: (tx, { id }) => removeWelfareFlag(tx, id),
  },
  teamDeletion: null,
};
