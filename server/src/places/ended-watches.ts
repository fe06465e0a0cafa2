import type { Geofence } from '@safety/core/places/records';
import { difference } from 'es-toolkit';
import { prepareStatement } from '../database/connection';
import { observeRecords } from '../engine/writes/handlers';
import type { Transaction } from '../engine/writes/transaction';

/** The fields of a geofence that an event needs. */
type Watch = Pick<Geofence, 'name' | 'alertOn'>;

interface WatchKey {
  geofenceId: string;
  userId: string;
}

declare module '../database/tables' {
  interface Tables {
    endedGeofenceWatches: Watch & WatchKey & { orgId: string; endedAt: string };
  }
}

const SAVE_ENDED_WATCHES = prepareStatement(`
  INSERT INTO ended_geofence_watches (org_id, ended_at, geofence_id, name, alert_on, user_id)
  SELECT $1, $2, $3, $4, $5, unnest($6::uuid[])
  ON CONFLICT (org_id, user_id, geofence_id)
  DO UPDATE SET ended_at = excluded.ended_at, name = excluded.name, alert_on = excluded.alert_on`);

export const recordEndedWatches = observeRecords('geofence', async (tx, changes) => {
  for (const { id, previous, current } of changes) {
    if (!previous) continue;
    const users = await tx.getMany(
      'user',
      difference(previous.watchedUserIds, current?.watchedUserIds ?? []),
    );
    // An erased person must get no new row.
    const userIds = users.filter(({ active }) => active).map((user) => user.id);
    if (userIds.length === 0) continue;
    const values = [tx.orgId, tx.timestamp, id, previous.name, previous.alertOn, userIds];
    await tx.writeSql((connection) => connection.execute(SAVE_ENDED_WATCHES, values));
  }
});

/** The watch of this geofence and user, if it ended after the timestamp `since`. */
export function findEndedWatch(
  tx: Transaction,
  { geofenceId, userId }: WatchKey,
  since: string,
): Promise<Watch | undefined> {
  return tx.readSql(({ db }) =>
    db
      .selectFrom('endedGeofenceWatches')
      .select(['name', 'alertOn'])
      .where((where) => where.and({ orgId: tx.orgId, userId, geofenceId }))
      .where('endedAt', '>', since)
      .executeTakeFirst(),
  );
}
