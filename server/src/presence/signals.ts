import { PRESENCE_SIGNAL, PRESENCE_SUBSCRIPTION_TTL_MS } from '@safety/core/presence/endpoints';
import type { Presence } from '@safety/core/presence/presence';
import { SECOND_MS, toTimestamp } from '@safety/core/time';
import { getUserTopic } from '@safety/core/topics';
import type { Viewer } from '@safety/core/viewer';
import { groupBy, omit } from 'es-toolkit';
import { prepareStatement, type Connection } from '../database/connection';
import type { Engine } from '../engine/engine';
import type { LoopDefinition } from '../engine/loop';
import { PRESENCE_SELECT_LIST } from './read-presence';

/** A socket gets at most one presence message in this interval, with at most one item for each person. */
export const PRESENCE_SIGNAL_INTERVAL_MS = 2 * SECOND_MS;

const UPSERT_SUBSCRIPTION = prepareStatement(`
  INSERT INTO presence_subscriptions (org_id, user_id, expires_at) VALUES ($1, $2, $3)
  ON CONFLICT (org_id, user_id) DO UPDATE SET expires_at = excluded.expires_at`);

const READ_SNAPSHOT = prepareStatement<{ snapshot: string }>(
  'SELECT pg_current_snapshot()::text AS snapshot',
);

// A pair of snapshots finds rows that commit out of order, which a timestamp or sequence would skip.
const READ_CHANGED_PRESENCE = prepareStatement<Presence & { orgId: string; subscriberIds: string[] }>(`
  WITH subscribers AS MATERIALIZED (
    SELECT org_id, user_id, ARRAY(
      SELECT id FROM teams WHERE org_id = subscriptions.org_id AND subscriptions.user_id = ANY(manager_ids || overseer_ids)
        AND NOT EXISTS (
          SELECT FROM frozen_views WHERE org_id = subscriptions.org_id AND id = subscriptions.user_id AND frozen_at IS NOT NULL)
    ) AS managed_team_ids
    FROM presence_subscriptions AS subscriptions WHERE org_id = ANY($1) AND expires_at > $2
  )
  SELECT ${PRESENCE_SELECT_LIST}, presence.org_id AS "orgId", ARRAY(
    SELECT user_id FROM subscribers
    WHERE org_id = users.org_id AND (user_id = users.id OR managed_team_ids && users.team_ids)
  ) AS "subscriberIds"
  FROM presence,
    LATERAL (SELECT * FROM users WHERE org_id = presence.org_id AND id = presence.user_id LIMIT 1) AS users
  WHERE EXISTS (SELECT FROM subscribers) AND presence.org_id IN (SELECT org_id FROM subscribers) AND users.active
    AND NOT pg_visible_in_snapshot(change_xid, $3) AND pg_visible_in_snapshot(change_xid, $4)`);

export async function renewSubscription(connection: Connection, viewer: Viewer, now: number): Promise<void> {
  const expiresAt = toTimestamp(now + PRESENCE_SUBSCRIPTION_TTL_MS);
  await connection.execute(UPSERT_SUBSCRIPTION, [viewer.orgId, viewer.userId, expiresAt]);
}

/** Sends the presence that any process has written since the previous pass to this process's subscribers. */
export function createSignalLoop({ database, hub, clock }: Engine): LoopDefinition {
  let previousSnapshot: string | undefined;

  async function sendChanges(connection: Connection): Promise<void> {
    const [current] = await connection.execute(READ_SNAPSHOT);
    const values = [hub.listOrgIds(), toTimestamp(clock.getTime()), previousSnapshot, current?.snapshot];
    const rows = previousSnapshot ? await connection.execute(READ_CHANGED_PRESENCE, values) : [];
    previousSnapshot = current?.snapshot;
    for (const [orgId, orgRows] of Object.entries(groupBy(rows, (row) => row.orgId))) {
      const items = orgRows.map((row) => ({
        topics: row.subscriberIds.map(getUserTopic),
        item: omit(row, ['orgId', 'subscriberIds']),
      }));
      hub.sendSignal(orgId, PRESENCE_SIGNAL, items);
    }
  }

  return {
    name: 'presence signals',
    intervalMs: PRESENCE_SIGNAL_INTERVAL_MS,
    runPass: () => database.runInSystemScope(sendChanges),
  };
}
