import { listScheduleMemberIds } from '@safety/core/rotas/records';
import { sql } from 'kysely';
import type { DataRules } from '../engine/feature';

export const rotaDataRules: DataRules = {
  visibility: {
    schedule: ({ userId, role }) => sql`${role === 'admin'} OR ${userId} = ANY(schedules.user_ids)
      OR schedules.overrides @> ${JSON.stringify([{ userId }])}::jsonb`,
  },
  personalData: {
    // The only stored name is that of the person on duty, and `followMemberAccounts` renews it.
    erasureSteps: [],
    downloads: {
      async rotas(connection, viewer) {
        const schedules = await connection.selectVisible(viewer, 'schedule').selectAll().execute();
        return schedules
          .filter((schedule) => listScheduleMemberIds(schedule).includes(viewer.userId))
          .map(({ id, name, overrides }) => ({
            id,
            name,
            overrides: overrides.filter(({ userId }) => userId === viewer.userId),
          }));
      },
    },
  },
  // Their turns stay, as gaps that Readiness reports. Dropping them would move everyone else's shifts.
  userRemoval: null,
  teamDeletion: null,
};
