import { MAX_DISCLOSURE_COUNT, type PositionDisclosure } from '@safety/core/emergencies/endpoints';
import { NO_POSITION } from '@safety/core/emergencies/records';
import { toTimestamp } from '@safety/core/time';
import type { Viewer } from '@safety/core/viewer';
import { chunk, groupBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Engine } from '../engine/engine';

const EMERGENCIES_PER_PURGE_JOB = 100;

export async function listPositionDisclosures(
  engine: Engine,
  { orgId, userId }: Viewer,
): Promise<{ items: PositionDisclosure[] }> {
  const rows = await engine.database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('emergencies')
      .select(['id', 'kind', 'drill', 'openedAt', 'closedAt', 'recipients'])
      .where('orgId', '=', orgId)
      .where('subjectId', '=', userId)
      .where('kind', '!=', 'duress')
      .where('wasPositionShared', '=', true)
      .where(sql<boolean>`recipients <> '[]'`)
      .orderBy('openedAt', 'desc')
      .limit(MAX_DISCLOSURE_COUNT)
      .execute(),
  );
  return {
    items: rows.map(({ recipients, ...row }) => ({
      ...row,
      recipientNames: recipients.map(({ name }) => name),
    })),
  };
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
          for (const emergency of await tx.getMany('emergency', ids))
            tx.update('emergency', { ...emergency, ...NO_POSITION });
        },
      });
    }
  }
}
