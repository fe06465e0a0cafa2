import { URGENCIES, type Urgency } from '@safety/core/alerts/push';
import type { AttemptResult } from '@safety/core/channels/endpoints';
import { toTimestamp } from '@safety/core/time';
import { prepareStatement, type BoundStatement, type Connection } from '../../database/connection';

export interface NewDelivery<Payload = unknown> {
  channel: string;
  urgency: Urgency;
  /** The user or webhook that it goes to. */
  targetId: string;
  /** The emergencies that this delivery announces. */
  emergencyIds?: string[];
  payload: Payload;
  delayMs?: number;
}

export interface Delivery<Payload = unknown> {
  orgId: string;
  id: string;
  channel: string;
  targetId: string;
  emergencyIds: string[];
  payload: Payload;
  /** Includes the current attempt. */
  attemptCount: number;
}

export interface Lease {
  channel: string;
  urgency: Urgency;
  from: string;
  until: string;
  limit: number;
}

const INSERT_DELIVERIES = prepareStatement(`
  INSERT INTO deliveries (org_id, channel, priority, target_id, emergency_ids, payload, due_at)
  SELECT $1, * FROM json_to_recordset($2)
    AS input(channel text, priority smallint, "targetId" uuid, "emergencyIds" uuid[], payload jsonb, "dueAt" timestamptz)`);

const LEASE_DELIVERIES = prepareStatement<Delivery>(`
  WITH due AS MATERIALIZED (
    SELECT org_id, id FROM deliveries
    WHERE channel = $1 AND priority = $2 AND due_at <= $3
    ORDER BY due_at LIMIT $5 FOR UPDATE SKIP LOCKED
  )
  UPDATE deliveries SET due_at = $4, attempt_count = attempt_count + 1
  FROM due WHERE (deliveries.org_id, deliveries.id) = (due.org_id, due.id)
  RETURNING due.org_id AS "orgId", due.id, channel, target_id AS "targetId",
    emergency_ids AS "emergencyIds", payload, attempt_count AS "attemptCount"`);

// The attempt_count condition ignores a failure that arrives after another process took over the lease.
const SCHEDULE_RETRY = prepareStatement(
  'UPDATE deliveries SET due_at = $4 WHERE org_id = $1 AND id = $2 AND attempt_count = $3',
);

const DELETE_DELIVERY = prepareStatement('DELETE FROM deliveries WHERE org_id = $1 AND id = $2');

const SAVE_RESULT = prepareStatement(`
  INSERT INTO delivery_results (org_id, channel, target_id, at, error) VALUES ($1, $2, $3, $4, $5)
  ON CONFLICT (org_id, channel, target_id) DO UPDATE SET at = excluded.at, error = excluded.error`);

export function bindDeliveryInsert(orgId: string, now: number, deliveries: NewDelivery[]): BoundStatement[] {
  if (deliveries.length === 0) return [];
  const rows = deliveries.map(({ channel, urgency, targetId, emergencyIds = [], payload, delayMs = 0 }) => {
    return {
      channel,
      priority: URGENCIES.indexOf(urgency),
      targetId,
      emergencyIds,
      payload,
      dueAt: toTimestamp(now + delayMs),
    };
  });
  return [{ statement: INSERT_DELIVERIES, values: [orgId, JSON.stringify(rows)] }];
}

export function leaseDeliveries(
  connection: Connection,
  { channel, urgency, from, until, limit }: Lease,
): Promise<Delivery[]> {
  return connection.execute(LEASE_DELIVERIES, [channel, URGENCIES.indexOf(urgency), from, until, limit]);
}

/** Stores an attempt's result, and either schedules the next attempt or deletes the delivery. */
export async function finishAttempt(
  connection: Connection,
  delivery: Delivery,
  result: AttemptResult,
  retryAt: string | null,
): Promise<void> {
  const { orgId, id, channel, targetId, attemptCount } = delivery;
  await Promise.all([
    retryAt
      ? connection.execute(SCHEDULE_RETRY, [orgId, id, attemptCount, retryAt])
      : connection.execute(DELETE_DELIVERY, [orgId, id]),
    connection.execute(SAVE_RESULT, [orgId, channel, targetId, result.at, result.error]),
  ]);
}
