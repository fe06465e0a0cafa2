import type { DataRules } from '../engine/feature';

/** Removal and erasure revoke the person's sessions, which deletes these rows. */
export const phoneCheckDataRules: DataRules = {
  visibility: null,
  personalData: {
    erasureSteps: [],
    downloads: {
      phoneChecks: ({ db }, { orgId, userId }) =>
        db
          .selectFrom('sessions')
          .innerJoin('phoneChecks', (join) =>
            join.onRef('phoneChecks.orgId', '=', 'sessions.orgId').onRef('sessionId', '=', 'sessions.id'),
          )
          .select(['deviceName', 'problems', 'testPassedAt', 'hasFailedTest'])
          .where('sessions.orgId', '=', orgId)
          .where('userId', '=', userId)
          .execute(),
    },
  },
  userRemoval: null,
  teamDeletion: null,
};
