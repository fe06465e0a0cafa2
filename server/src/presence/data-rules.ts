import type { DataRules } from '../engine/feature';
import { readVisiblePresence } from './read-presence';

export const presenceDataRules: DataRules = {
  visibility: null,
  personalData: {
    erasureSteps: [],
    eraseRows: ({ db }, orgId, userId) =>
      db.deleteFrom('presence').where('orgId', '=', orgId).where('userId', '=', userId).execute(),
    downloads: {
      async presence(connection, viewer) {
        const rows = await readVisiblePresence(connection, { ...viewer, managedTeamIds: [] });
        return rows.map(({ lastLocation, ...status }) => ({ ...status, ...lastLocation }));
      },
    },
  },
  userRemoval: null,
  teamDeletion: null,
};
