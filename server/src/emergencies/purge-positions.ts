import { NO_POSITION } from '@safety/core/emergencies/records';
import { toTimestamp } from '@safety/core/time';
import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';

const EMERGENCIES_PER_PURGE_JOB = 100;

export async function deleteTrails(tx: Transaction, emergencyIds: string[]): Promise<void> {
  await tx.writeSql(({ db }) =>
    db
      .deleteFrom('trailPoints')
      .where('orgId', '=', tx.orgId)
      .where(sql<boolean>`emergency_id = ANY(${emergencyIds})`)
      .execute(),
  );
}

/** Erases positions once the organization's retention period has passed. An SOS follows its emergency. */
export async function purgeExpiredPositions({ database, writer, clock }: Engine): Promise<void> {
  const now = toTimestamp(clock.getTime());
  const rows = await database.runInSystemScope(({ db }) =>
    db
      .selectFrom('emergencies')
      .innerJoin('orgs', 'orgs.id', 'emergencies.orgId')
      .select(['emergencies.orgId', 'emergencies.id'])
      .where('position', 'is not', null)
      .where(
        'closedAt',
        '<=',
        sql<string>`${now}::timestamptz - position_retention_days * interval '24 hours'`,
      )
      .execute(),
  );
  for (const [orgId, orgRows] of Object.entries(groupBy(rows, (row) => row.orgId))) {
    const expiredIds = orgRows.map(({ id }) => id);
    for (const ids of chunk(expiredIds, EMERGENCIES_PER_PURGE_JOB)) {
      await writer.runTask(orgId, 'bulk', {
        async run(tx) {
          await deleteTrails(tx, ids);
          for (const emergency of await tx.getMany('emergency', ids))
            tx.update('emergency', { ...emergency, ...NO_POSITION });
        },
      });
    }
  }
}
