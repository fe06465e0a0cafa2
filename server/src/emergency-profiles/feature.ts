import { profileEndpoints } from '@safety/core/emergency-profiles/endpoints';
import { compact } from 'es-toolkit';
import { handleEndpoint } from '../engine/endpoint-handler';
import type { FeatureFactory } from '../engine/feature';
import { listUnreadableProfileGaps } from './readiness';
import { deleteReads, listOwnReads } from './reads';
import { deleteProfile, readProfile, requireProfile, saveProfile } from './stored-profiles';
import { readSubjectProfile } from './subject-profile';

export const createEmergencyProfilesFeature: FeatureFactory = (engine) => {
  const { database, secrets, writer } = engine;
  return {
    visibility: null,
    personalData: {
      erasureSteps: [],
      eraseRows: (connection, orgId, userId) => deleteReads(connection, { orgId, userId }),
      downloads: {
        emergencyProfile: async (connection, viewer) =>
          compact([await readProfile(connection, secrets, viewer)]).filter(({ updatedAt }) => updatedAt),
        emergencyProfileReads: listOwnReads,
      },
    },
    // Someone who has left can have no emergency, so nothing justifies keeping their health data.
    userRemoval: {
      apply: (tx, { orgId, id }) =>
        tx.writeSql((connection) => deleteProfile(connection, { orgId, userId: id })),
    },
    teamDeletion: null,
    listReadinessGaps: ({ orgId }) => listUnreadableProfileGaps(engine, orgId),
    endpoints: [
      handleEndpoint(profileEndpoints.getOwnProfile, ({ viewer }) =>
        database.runInOrgScope(viewer.orgId, (connection) => requireProfile(connection, secrets, viewer)),
      ),
      handleEndpoint(profileEndpoints.saveOwnProfile, ({ viewer: { orgId, userId }, body }) =>
        writer.runTask(orgId, 'routine', {
          audit: { command: 'emergencyProfiles.save', userId, recordType: 'user', recordId: userId },
          run: (tx) => saveProfile(tx, userId, body),
        }),
      ),
      handleEndpoint(profileEndpoints.listOwnProfileReads, async ({ viewer }) => ({
        items: await database.runInOrgScope(viewer.orgId, (connection) => listOwnReads(connection, viewer)),
      })),
      handleEndpoint(profileEndpoints.getSubjectProfile, ({ viewer, params }) =>
        readSubjectProfile(engine, viewer, params.id),
      ),
    ],
  };
};
