import { toTimestamp } from '@safety/core/time';
import { chunk, groupBy } from 'es-toolkit';
import { prepareStatement } from '../database/connection';
import type { Engine } from '../engine/engine';
import { deleteThreads } from './data-rules';

const RECORDS_PER_JOB = 100;

// What belongs to an open emergency, or still alerts, stays however old it is.
const LIST_EXPIRED_RECORDS = prepareStatement<{ orgId: string; id: string }>(`
  WITH cutoffs AS (SELECT org_id, $1::timestamptz - position_retention_days * interval '24 hours' AS cutoff FROM orgs)
  SELECT org_id AS "orgId", id FROM texts JOIN cutoffs USING (org_id)
  WHERE at <= cutoff AND (emergency_id IS NULL OR is_emergency_closed) AND NOT EXISTS (
    SELECT FROM text_threads WHERE (org_id, id) = (texts.org_id, texts.thread_id) AND deadline_at IS NOT NULL)
  UNION ALL
  SELECT org_id, id FROM text_threads JOIN cutoffs USING (org_id) WHERE last_text_at <= cutoff AND deadline_at IS NULL`);

/** Texts often hold positions, so they are kept for as long as positions are. */
export async function purgeExpiredTexts({ database, writer, clock }: Engine): Promise<void> {
  const rows = await database.runInSystemScope((connection) =>
    connection.execute(LIST_EXPIRED_RECORDS, [toTimestamp(clock.getTime())]),
  );
  for (const [orgId, orgRows] of Object.entries(groupBy(rows, (row) => row.orgId))) {
    for (const ids of chunk(
      orgRows.map(({ id }) => id),
      RECORDS_PER_JOB,
    )) {
      await writer.runTask(orgId, 'bulk', {
        async run(tx) {
          for (const text of await tx.getMany('text', ids)) tx.remove('text', text);
          // A thread may have begun to alert since it was listed.
          await deleteThreads(
            tx,
            (await tx.getMany('textThread', ids)).filter(({ deadlineAt }) => !deadlineAt),
          );
        },
      });
    }
  }
}
