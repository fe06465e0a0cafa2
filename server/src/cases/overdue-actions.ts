import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';

/**
 * How many of the organization's actions were overdue at the timestamp `at`. Confidential cases never count.
 * For a viewer under duress time stops when it began, so an action about it cannot move the figure.
 */
export async function countOverdueActions(
  { db }: Connection,
  { orgId, frozenView }: Viewer,
  at: string,
): Promise<number> {
  const countedAt = frozenView && frozenView.frozenAt < at ? frozenView.frozenAt : at;
  const { rows } = await sql<{ count: number }>`
    SELECT count(*) FROM cases,
      jsonb_to_recordset(actions) AS action("createdAt" timestamptz, "dueAt" timestamptz, "doneAt" timestamptz)
    WHERE org_id = ${orgId} AND kind <> 'confidential'
      AND "createdAt" <= ${countedAt} AND "dueAt" <= ${countedAt} AND coalesce("doneAt" > ${countedAt}, true)`.execute(
    db,
  );
  return rows[0]?.count ?? 0;
}
