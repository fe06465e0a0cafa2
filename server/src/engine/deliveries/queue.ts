import { URGENCIES, type Urgency } from '@safety/core/alert-definition';
import { toTimestamp } from '@safety/core/time';
import { memoize } from 'es-toolkit';
import { NIL as NIL_UUID } from 'uuid';
import {
  formatOpaqueArray,
  formatUnquotedArray,
  prepareStatement,
  type BoundStatement,
  type Connection,
} from '../../database/connection';

/** Sorts before every urgency, whose priority is its index in `URGENCIES`. */
const CRITICAL_PRIORITY = -1;
export const EMERGENCY_PRIORITY = URGENCIES.indexOf('emergency');

export interface NewDelivery {
  channel: string;
  urgency: Urgency;
  /** Overtakes every urgency. */
  isCritical?: boolean;
  /** The user or webhook that it goes to. */
  targetId: string;
  /** Set it if the organization has several endpoints on this channel, so that a slow one delays no other. */
  endpointId?: string;
  /** Tells the channel how to read `payload`. */
  kind: string;
  payload: unknown;
  /** Lets it share an attempt with the other due deliveries of its kind to its target. */
  isGroupable?: boolean;
  /** Counts toward the channel's `messagesPerMinute`, and waits while that is used up. */
  isRateLimited?: boolean;
  delayMs?: number;
}

/** One message: a queued delivery, or a group of them. */
export interface Delivery extends Pick<
  NewDelivery,
  'channel' | 'targetId' | 'kind' | 'isCritical' | 'isRateLimited'
> {
  orgId: string;
  ids: string[];
  /** Oldest first. */
  payloads: unknown[];
  /** Includes the current attempt. */
  attemptCount: number;
  /** Null for a message that is not in the queue, such as an admin's test. */
  leaseEnd: string | null;
  /** Of the newest delivery in the group. */
  queuedAt?: string;
}

/** The deliveries of one priority to one endpoint of one organization. */
export interface DeliveryQueue {
  orgId: string;
  endpointId: string;
  priority: number;
  /** Of its oldest delivery. */
  dueAt: string;
  /** Of its oldest delivery. If false, a lease skips the rate-limited ones, which have fewer slots. */
  isRateLimited: boolean;
}

interface Lease {
  channel: string;
  queue: DeliveryQueue;
  from: string;
  until: string;
  limit: number;
}

type LeasedRow = Required<
  Pick<Delivery, 'targetId' | 'kind' | 'attemptCount' | 'isRateLimited' | 'queuedAt'>
> & {
  id: string;
  payload: unknown;
  groupKey: string;
};

// Reading the quota here saves leasing and postponing each row that a flood adds.
const INSERT_DELIVERIES = prepareStatement(`
  INSERT INTO deliveries (
    org_id, channel, priority, target_id, endpoint_id, kind, is_groupable, is_rate_limited, payload, queued_at, due_at)
  SELECT $1, input.*, greatest("queuedAt", (
    SELECT available_at FROM message_quotas
    WHERE "isRateLimited" AND target_id = "targetId" AND org_id = $1 AND channel = input.channel))
  FROM json_to_recordset($2) AS input(
    channel text, priority smallint, "targetId" uuid, "endpointId" uuid, kind text,
    "isGroupable" boolean, "isRateLimited" boolean, payload jsonb, "queuedAt" timestamptz)`);

// The recursion reads one index entry for each queue, however long the queue is.
const LIST_DUE_QUEUES = prepareStatement<DeliveryQueue>(`
  WITH RECURSIVE queues AS (
    (SELECT org_id, endpoint_id, priority, due_at, is_rate_limited FROM deliveries
      WHERE channel = $1 ORDER BY 1, 2, 3, 4 LIMIT 1)
    UNION ALL
    SELECT following.* FROM queues, LATERAL (
      SELECT org_id, endpoint_id, priority, due_at, is_rate_limited FROM deliveries
      WHERE channel = $1 AND (org_id, endpoint_id, priority) > (queues.org_id, queues.endpoint_id, queues.priority)
      ORDER BY 1, 2, 3, 4 LIMIT 1
    ) AS following
  )
  SELECT org_id AS "orgId", endpoint_id AS "endpointId", priority, due_at AS "dueAt", is_rate_limited AS "isRateLimited"
  FROM queues WHERE due_at <= $2`);

// IS NOT DISTINCT FROM cannot use an index, which keeps the look-up of a group on the primary key.
// The update goes by ctid: a join that was planned while the queue was empty would scan all of it for each lease.
// A rate-limited message takes earlier failed ones along, so that an outage does not end in a burst.
const LEASE_DELIVERIES = prepareStatement<LeasedRow>(`
  WITH oldest AS MATERIALIZED (
    SELECT ctid, target_id, kind, is_groupable FROM deliveries
    WHERE channel = $1 AND org_id = $2 AND endpoint_id = $3 AND priority = $4 AND due_at <= $5
      AND ($8 OR NOT is_rate_limited)
    ORDER BY due_at LIMIT $7 FOR UPDATE SKIP LOCKED
  ), members AS MATERIALIZED (
    SELECT ctid FROM oldest WHERE NOT is_groupable
    UNION ALL
    SELECT member.* FROM (SELECT DISTINCT target_id, kind FROM oldest WHERE is_groupable) AS message, LATERAL (
      SELECT ctid FROM deliveries
      WHERE target_id = message.target_id AND is_groupable
        AND (org_id, channel, kind) IS NOT DISTINCT FROM ($2, $1, message.kind)
        AND (due_at <= $5 OR is_rate_limited AND is_awaiting_retry)
      FOR UPDATE SKIP LOCKED
    ) AS member
  ), leased AS (
    UPDATE deliveries SET due_at = $6, attempt_count = attempt_count + 1, is_awaiting_retry = false
    WHERE ctid = ANY (ARRAY(SELECT ctid FROM members))
    RETURNING deliveries.*
  )
  SELECT id, target_id AS "targetId", kind, payload, attempt_count AS "attemptCount",
    is_rate_limited AS "isRateLimited", queued_at AS "queuedAt",
    concat(target_id, CASE WHEN is_groupable THEN kind ELSE id::text END) AS "groupKey"
  FROM leased ORDER BY queued_at`);

// The due_at condition ignores a result that arrives after another process took over the lease.
const RESCHEDULE_DELIVERY = prepareStatement(`
  UPDATE deliveries SET due_at = $5, is_awaiting_retry = $6, attempt_count = attempt_count - (NOT $6)::integer
  WHERE org_id = $1 AND target_id = $2 AND id = ANY($3) AND due_at IS NOT DISTINCT FROM $4`);

const DELETE_DELIVERIES = prepareStatement(`
  DELETE FROM deliveries WHERE ctid = ANY (ARRAY(
    SELECT finished.ctid FROM unnest(${formatOpaqueArray('$2')}, ${formatOpaqueArray('$3')}) AS input(target_id, id),
      LATERAL (
        SELECT ctid FROM deliveries
        WHERE target_id = input.target_id AND org_id IS NOT DISTINCT FROM $1::uuid AND id = input.id LIMIT 1
      ) AS finished
  ))`);

export function bindDeliveryInsert(orgId: string, now: number, deliveries: NewDelivery[]): BoundStatement[] {
  if (deliveries.length === 0) return [];
  const getQueuedAt = memoize((delayMs: number) => toTimestamp(now + delayMs));
  const rows = deliveries.map(
    ({
      urgency,
      isCritical,
      endpointId = NIL_UUID,
      isGroupable = false,
      isRateLimited = false,
      delayMs = 0,
      ...fields
    }) => ({
      priority: isCritical ? CRITICAL_PRIORITY : URGENCIES.indexOf(urgency),
      endpointId,
      isGroupable,
      isRateLimited,
      queuedAt: getQueuedAt(delayMs),
      ...fields,
    }),
  );
  return [{ statement: INSERT_DELIVERIES, values: [orgId, JSON.stringify(rows)] }];
}

export function listDueQueues(
  connection: Connection,
  channel: string,
  now: number,
): Promise<DeliveryQueue[]> {
  return connection.execute(LIST_DUE_QUEUES, [channel, toTimestamp(now)]);
}

/** Returns at most `limit` messages. */
export async function leaseDeliveries(
  connection: Connection,
  { channel, queue: { orgId, endpointId, priority, isRateLimited }, from, until, limit }: Lease,
): Promise<Delivery[]> {
  const rows = await connection.execute(LEASE_DELIVERIES, [
    channel,
    orgId,
    endpointId,
    priority,
    from,
    until,
    limit,
    isRateLimited,
  ]);
  const sharedFields = { channel, orgId, leaseEnd: until, isCritical: priority === CRITICAL_PRIORITY };
  const deliveries = new Map<string, Delivery>();
  for (const { groupKey, id, payload, ...fields } of rows) {
    const delivery = deliveries.get(groupKey) ?? { ids: [], payloads: [], ...sharedFields, ...fields };
    deliveries.set(groupKey, delivery);
    delivery.ids.push(id);
    delivery.payloads.push(payload);
    // The newest member of a group must get all of its retries.
    delivery.attemptCount = Math.min(delivery.attemptCount, fields.attemptCount);
    delivery.queuedAt = fields.queuedAt;
  }
  return [...deliveries.values()];
}

export async function scheduleRetry(
  connection: Connection,
  { orgId, targetId, ids, leaseEnd }: Delivery,
  dueAt: string,
): Promise<void> {
  await connection.execute(RESCHEDULE_DELIVERY, [orgId, targetId, ids, leaseEnd, dueAt, true]);
}

/** Returns a leased delivery to the queue without counting an attempt. */
export async function postponeDelivery(
  connection: Connection,
  { orgId, targetId, ids, leaseEnd }: Delivery,
  dueAt: string,
): Promise<void> {
  await connection.execute(RESCHEDULE_DELIVERY, [orgId, targetId, ids, leaseEnd, dueAt, false]);
}

export async function deleteDeliveries(
  connection: Connection,
  orgId: string,
  deliveries: Delivery[],
): Promise<void> {
  const ids = deliveries.flatMap((delivery) => delivery.ids);
  const targetIds = deliveries.flatMap((delivery) => delivery.ids.map(() => delivery.targetId));
  if (ids.length > 0)
    await connection.execute(DELETE_DELIVERIES, [orgId, ...[targetIds, ids].map(formatUnquotedArray)]);
}

/** Wording and recording the messages of a flood must not take the connections that an SOS needs. */
export function getPoolName({ isCritical }: Pick<Delivery, 'isCritical'>): 'alarms' | 'deliveries' {
  return isCritical ? 'alarms' : 'deliveries';
}
