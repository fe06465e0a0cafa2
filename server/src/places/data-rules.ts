import { getAlertDetails } from '@safety/core/alerts/records';
import { without } from 'es-toolkit';
import { sql } from 'kysely';
import { matchPersonalRows } from '../database/visibility';
import type { DataRules } from '../engine/feature';
import {
  buildOwnerCondition,
  defineErasureStep,
  downloadOwnRecords,
  ERASED_NAME,
} from '../engine/personal-data';

export const placeDataRules: DataRules = {
  visibility: { geofenceEvent: matchPersonalRows },
  personalData: {
    erasureSteps: [
      defineErasureStep({
        type: 'geofenceEvent',
        buildCondition: buildOwnerCondition,
        async erase(tx, events) {
          const eventIds = events.map(({ id }) => id);
          const alerts = await tx.find('alert', (query) =>
            query.where('refId', 'in', eventIds).where('kind', '=', 'geofence'),
          );
          for (const alert of alerts) tx.remove('alert', alert);
          for (const event of events) tx.remove('geofenceEvent', event);
        },
      }),
      defineErasureStep({
        type: 'alert',
        buildCondition: (userId) => sql`kind = 'geofence_changed' AND details ->> 'editorId' = ${userId}`,
        erase(tx, alerts) {
          for (const alert of alerts)
            tx.update('alert', { ...alert, details: { ...alert.details, editorName: ERASED_NAME } });
        },
      }),
      defineErasureStep({
        type: 'alert',
        buildCondition: (userId) =>
          sql`kind = 'geofence_changed' AND details -> 'removed' -> 'people' @> ${JSON.stringify([{ userId }])}::jsonb`,
        erase(tx, alerts, userId) {
          for (const alert of alerts) {
            const removed = getAlertDetails(alert, 'geofence_changed')?.removed;
            const people = removed?.people.map((person) =>
              person.userId === userId ? { userId, name: ERASED_NAME } : person,
            );
            tx.update('alert', { ...alert, details: { ...alert.details, removed: { ...removed, people } } });
          }
        },
      }),
    ],
    eraseRows: ({ db }, orgId, userId) =>
      db.deleteFrom('endedGeofenceWatches').where('orgId', '=', orgId).where('userId', '=', userId).execute(),
    downloads: { geofenceEvents: downloadOwnRecords('geofenceEvent') },
  },
  userRemoval: {
    async apply(tx, { id: userId }) {
      const geofences = await tx.find('geofence', (query) =>
        query.where(sql<boolean>`${userId} = ANY(watched_user_ids)`),
      );
      for (const geofence of geofences)
        tx.update('geofence', { ...geofence, watchedUserIds: without(geofence.watchedUserIds, userId) });
    },
  },
  teamDeletion: null,
};
