import { POLL_INTERVAL_MS } from '@safety/core/hazards/endpoints';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { sql } from 'kysely';
import type { Engine } from '../../engine/engine';
import type { Transaction } from '../../engine/writes/transaction';
import type { FeedRow } from '../tables';

export const LEASE_MS = 5 * MINUTE_MS;

export interface PollResult
  extends Pick<FeedRow, 'error'>, Partial<Pick<FeedRow, 'report' | 'cache' | 'listings'>> {
  /** If true, the next poll is due at once. */
  hasBacklog?: boolean;
}

export async function leaseDueFeeds({ database, clock }: Engine, limit: number): Promise<FeedRow[]> {
  const now = clock.getTime();
  const { rows } = await database.runInSystemScope(({ db }) =>
    sql<FeedRow>`
      WITH due AS MATERIALIZED (
        SELECT org_id, id FROM hazard_feeds WHERE due_at <= ${toTimestamp(now)}
        ORDER BY due_at LIMIT ${limit} FOR UPDATE SKIP LOCKED
      )
      UPDATE hazard_feeds SET due_at = ${toTimestamp(now + LEASE_MS)}, lease_id = gen_random_uuid()
      FROM due WHERE (hazard_feeds.org_id, hazard_feeds.id) = (due.org_id, due.id)
      RETURNING hazard_feeds.*`.execute(db),
  );
  return rows;
}

/** False once an admin has changed or deleted the feed, or another process has taken it over. */
export async function holdsLease(tx: Transaction, { orgId, id, leaseId }: FeedRow): Promise<boolean> {
  const row = await tx.readSql(({ db }) =>
    db
      .selectFrom('hazardFeeds')
      .select('id')
      .where((where) => where.and({ orgId, id, leaseId }))
      .executeTakeFirst(),
  );
  return row !== undefined;
}

/** Does nothing if the lease is lost. Without a `dueAt` in `changes`, the feed is due at once. */
export async function releaseLease(
  { database, clock }: Engine,
  { orgId, id, leaseId }: FeedRow,
  changes: Partial<FeedRow> = {},
): Promise<void> {
  await database.runInOrgScope(orgId, ({ db }) =>
    db
      .updateTable('hazardFeeds')
      .set({ dueAt: toTimestamp(clock.getTime()), ...changes, leaseId: null })
      .where((where) => where.and({ orgId, id, leaseId }))
      .execute(),
  );
}

export function savePollResult(
  engine: Engine,
  feed: FeedRow,
  { hasBacklog, ...result }: PollResult,
): Promise<void> {
  const now = engine.clock.getTime();
  return releaseLease(engine, feed, {
    ...result,
    lastPollAt: toTimestamp(now),
    lastSuccessAt: result.error === null ? toTimestamp(now) : feed.lastSuccessAt,
    dueAt: toTimestamp(hasBacklog ? now : now + POLL_INTERVAL_MS),
  });
}
