import { sql } from 'kysely';
import type { DataRules } from '../engine/feature';
import { downloadOwnRecords } from '../engine/personal-data';

export const trackerDataRules: DataRules = {
  visibility: {
    tracker: ({ userId, role }) =>
      sql`${role === 'admin'} OR trackers.user_id IS NULL OR trackers.user_id = ${userId}`,
  },
  personalData: { erasureSteps: [], downloads: { trackers: downloadOwnRecords('tracker') } },
  userRemoval: {
    // The device stays registered, so that an SOS from whoever has it next still raises an alarm.
    async apply(tx, { id }) {
      for (const tracker of await tx.find('tracker', (query) => query.where('userId', '=', id)))
        tx.update('tracker', { ...tracker, userId: null });
    },
  },
  teamDeletion: null,
};
