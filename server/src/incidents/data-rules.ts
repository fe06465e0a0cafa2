import { hasManagerRights } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { DataRules } from '../engine/feature';
import { defineErasureStep, downloadOwnRecords, ERASED_NAME } from '../engine/personal-data';

export const incidentDataRules: DataRules = {
  visibility: {
    category: () => sql`true`,
    incident: (viewer) =>
      hasManagerRights(viewer)
        ? sql`true`
        : sql`incidents.status = 'verified' OR incidents.reporter_id = ${viewer.userId}`,
  },
  personalData: {
    erasureSteps: [
      defineErasureStep({
        type: 'incident',
        buildCondition: (userId) => sql`reporter_id = ${userId} AND NOT hide_reporter`,
        erase(tx, incidents) {
          for (const incident of incidents) tx.update('incident', { ...incident, reporterName: ERASED_NAME });
        },
      }),
    ],
    downloads: { incidents: downloadOwnRecords('incident', 'reporterId') },
  },
  userRemoval: null,
  teamDeletion: null,
};
