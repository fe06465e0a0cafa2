import { URGENCIES, type Urgency } from '@safety/core/alert-definition';
import type { AttemptResult } from '@safety/core/channels/endpoints';
import { toTimestamp } from '@safety/core/time';
import { prepareStatement, type BoundStatement, type Connection } from '../../database/connection';

export interface NewDelivery {
  channel: string;
  urgency: Urgency;
  /** The user or webhook that it goes to. */
  targetId: string;
  /** Tells the channel how to read `payload`. */
  kind: string;
  payload: unknown;
  /** Lets it share an attempt with the other due deliveries of its kind to its target. */
  isGroupable?: boolean;
  delayMs?: number;
}

/** One message: a queued delivery, or a group of them. */
export interface Delivery extends Pick<NewDelivery, 'channel' | 'targetId' | 'kind'> {
  orgId: string;
  ids: string[];
  /** Oldest first. */
  payloads: unknown[];
  /** Includes the current attempt. */
  attemptCount: number;
  leaseEnd: string | null;
}

type LeasedRow = Pick<Delivery, 'orgId' | 'targetId' | 'kind' | 'attemptCount'> & {
  id: string;
  payload: unknown;
  groupKey: string;
};

export interface Lease {
  channel: string;
  urgency: Urgency;
  from: string;
  until: string;
  limit: number;
}

const INSERT_DELIVERIES = prepareStatement(`
  INSERT INTO deliveries (org_id, channel, priority, target_id, kind, is_groupable, payload, due_at)
  SELECT $1, * FROM json_to_recordset($2) AS input(
    channel text, priority smallint, "targetId" uuid, kind text, "isGroupable" boolean, payload jsonb, "dueAt" timestamptz)`);

// IS NOT DISTINCT FROM cannot use an index, which keeps the look-up of a group on the primary key.
const LEASE_DELIVERIES = prepareStatement<LeasedRow>(`
  WITH oldest AS MATERIALIZED (
    SELECT * FROM deliveries WHERE channel = $1 AND priority = $2 AND due_at <= $3
    ORDER BY due_at LIMIT $5 FOR UPDATE SKIP LOCKED
  ), due AS MATERIALIZED (
    SELECT DISTINCT member.* FROM oldest, LATERAL (
      SELECT org_id, target_id, id, due_at FROM deliveries
      WHERE target_id = oldest.target_id AND org_id = oldest.org_id AND (due_at <= $3) IS TRUE
        AND (channel, kind) IS NOT DISTINCT FROM (oldest.channel, oldest.kind)
        AND (id = oldest.id OR is_groupable AND oldest.is_groupable)
      FOR UPDATE SKIP LOCKED
    ) AS member
  ), leased AS (
    UPDATE deliveries SET due_at = $4, attempt_count = attempt_count + 1 FROM due
    WHERE (deliveries.target_id, deliveries.org_id, deliveries.id) = (due.target_id, due.org_id, due.id)
    RETURNING due.*, kind, is_groupable, payload, attempt_count
  )
  SELECT org_id AS "orgId", id, target_id AS "targetId", kind, payload, attempt_count AS "attemptCount",
    concat(org_id, target_id, CASE WHEN is_groupable THEN kind ELSE id::text END) AS "groupKey"
  FROM leased ORDER BY due_at`);

// The due_at condition ignores a failure that arrives after another process took over the lease.
const SCHEDULE_RETRY = prepareStatement(
  'UPDATE deliveries SET due_at = $5 WHERE org_id = $1 AND target_id = $2 AND id = ANY($3) AND due_at = $4',
);

const DELETE_DELIVERY = prepareStatement(
  'DELETE FROM deliveries WHERE org_id = $1 AND target_id = $2 AND id = ANY($3)',
);

const SAVE_RESULT = prepareStatement(`
  INSERT INTO delivery_results (org_id, channel, target_id, at, error) VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT (org_id, channel, target_id) DO UPDATE SET at = excluded.at, error = excluded.error`);

export function bindDeliveryInsert(orgId: string, now: number, deliveries: NewDelivery[]): BoundStatement[] {
  if (deliveries.length === 0) return [];
  const rows = deliveries.map(({ urgency, isGroupable = false, delayMs = 0, ...fields }) => ({
    priority: URGENCIES.indexOf(urgency),
    isGroupable,
    dueAt: toTimestamp(now + delayMs),
    ...fields,
  }));
  return [{ statement: INSERT_DELIVERIES, values: [orgId, JSON.stringify(rows)] }];
}

export async function leaseDeliveries(
  connection: Connection,
  { channel, urgency, from, until, limit }: Lease,
): Promise<Delivery[]> {
  const rows = await connection.execute(LEASE_DELIVERIES, [
    channel,
    URGENCIES.indexOf(urgency),
    from,
    until,
    limit,
  ]);
  const deliveries = new Map<string, Delivery>();
  for (const { groupKey, id, payload, ...fields } of rows) {
    const delivery = deliveries.get(groupKey) ?? {
      channel,
      leaseEnd: until,
      ids: [],
      payloads: [],
      ...fields,
    };
    deliveries.set(groupKey, {
      ...delivery,
      ids: [...delivery.ids, id],
      payloads: [...delivery.payloads, payload],
      // The newest member of a group must get all of its retries.
      attemptCount: Math.min(delivery.attemptCount, fields.attemptCount),
    });
  }
  return [...deliveries.values()];
}

/** Schedules the next attempt or, if `retryAt` is null, deletes the delivery. */
export async function finishAttempt(
  connection: Connection,
  { orgId, targetId, ids, leaseEnd }: Delivery,
  retryAt: string | null,
): Promise<void> {
  if (retryAt) await connection.execute(SCHEDULE_RETRY, [orgId, targetId, ids, leaseEnd, retryAt]);
  else await connection.execute(DELETE_DELIVERY, [orgId, targetId, ids]);
}

export async function saveAttemptResult(
  connection: Connection,
  { orgId, channel, targetId }: Delivery,
  { at, error }: AttemptResult,
): Promise<void> {
  await connection.execute(SAVE_RESULT, [orgId, channel, targetId, at, error]);
}
