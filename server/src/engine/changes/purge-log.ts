import { CACHE_WINDOW_MS } from '@safety/core/record-definition';
import { toTimestamp } from '@safety/core/time';
import { prepareStatement } from '../../database/connection';
import type { Database } from '../../database/database';

const ROWS_PER_STATEMENT = 10_000;

// SKIP LOCKED and the row limit keep housekeeping from ever blocking a writer for long.
const preparePurge = (table: string, condition: string): ReturnType<typeof prepareStatement<object>> =>
  prepareStatement(`
    DELETE FROM ${table} WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM ${table} AS old WHERE ${condition} LIMIT ${ROWS_PER_STATEMENT} FOR UPDATE SKIP LOCKED
    )) RETURNING 1`);

const PURGE_BATCHES = preparePurge(
  'batches',
  'committed_at < $1 AND seq < (SELECT seq FROM batches WHERE org_id = old.org_id ORDER BY seq DESC LIMIT 1)',
);

// A removal is needed only while a cursor from before it is still accepted.
const PURGE_CHANGES = preparePurge(
  'changes',
  'expires_at < $1 OR (removed AND seq <= (SELECT seq FROM batches WHERE org_id = old.org_id ORDER BY seq LIMIT 1))',
);

/** Drops log rows that no valid cursor can need. Older cursors get a reset. */
export function purgeChangeLog(database: Database, now: number): Promise<void> {
  return database.runInSystemScope(async (connection) => {
    const purges = [
      { statement: PURGE_BATCHES, cutoff: toTimestamp(now - CACHE_WINDOW_MS) },
      { statement: PURGE_CHANGES, cutoff: toTimestamp(now) },
    ];
    for (const { statement, cutoff } of purges) {
      let deletedRows;
      do deletedRows = await connection.execute(statement, [cutoff]);
      while (deletedRows.length === ROWS_PER_STATEMENT);
    }
  });
}
