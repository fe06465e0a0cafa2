import { URGENCIES, type Urgency } from '@safety/core/alerts/push';
import { prepareStatement, type Connection } from '../../database/connection';
import type { DeliveryState } from './schema';

export interface NewDelivery<Payload = unknown> {
  channel: string;
  urgency: Urgency;
  recipientId: string | null;
  /** The emergencies that this delivery announces. */
  emergencyIds: string[];
  payload: Payload;
}

export interface LeasedDelivery<Payload = unknown> extends Omit<NewDelivery<Payload>, 'urgency'> {
  orgId: string;
  id: string;
  /** Includes the current attempt. */
  attemptCount: number;
}

const INSERT_DELIVERIES = prepareStatement(`
  INSERT INTO deliveries (org_id, created_at, due_at, channel, priority, recipient_id, emergency_ids, payload)
  SELECT $1, $2, $2, * FROM json_to_recordset($3)
    AS input(channel text, priority smallint, "recipientId" uuid, "emergencyIds" uuid[], payload jsonb)`);

const LEASE_DELIVERIES = prepareStatement<LeasedDelivery>(`
  WITH due AS MATERIALIZED (
    SELECT org_id, id FROM deliveries
    WHERE channel = $1 AND state = 'pending' AND due_at <= $2
    ORDER BY priority, due_at LIMIT $4 FOR UPDATE SKIP LOCKED
  )
  UPDATE deliveries SET due_at = $3, attempt_count = attempt_count + 1
  FROM due WHERE (deliveries.org_id, deliveries.id) = (due.org_id, due.id)
  RETURNING due.org_id AS "orgId", due.id, channel, recipient_id AS "recipientId",
    emergency_ids AS "emergencyIds", payload, attempt_count AS "attemptCount"`);

// The attempt_count condition ignores a result that arrives after another process took over the lease.
const FINISH_ATTEMPT = prepareStatement(`
  UPDATE deliveries SET state = $4, due_at = $5, last_error = $6
  WHERE org_id = $1 AND id = $2 AND attempt_count = $3`);

export async function insertDeliveries(
  connection: Connection,
  orgId: string,
  createdAt: string,
  deliveries: NewDelivery[],
): Promise<void> {
  if (deliveries.length === 0) return;
  const rows = deliveries.map((delivery) => ({ ...delivery, priority: URGENCIES.indexOf(delivery.urgency) }));
  await connection.execute(INSERT_DELIVERIES, [orgId, createdAt, JSON.stringify(rows)]);
}

export function leaseDeliveries(
  connection: Connection,
  lease: { channel: string; from: string; until: string; limit: number },
): Promise<LeasedDelivery[]> {
  return connection.execute(LEASE_DELIVERIES, [lease.channel, lease.from, lease.until, lease.limit]);
}

export async function finishAttempt(
  connection: Connection,
  { orgId, id, attemptCount }: LeasedDelivery,
  result: { state: DeliveryState; dueAt: string; error: string | null },
): Promise<void> {
  await connection.execute(FINISH_ATTEMPT, [
    orgId,
    id,
    attemptCount,
    result.state,
    result.dueAt,
    result.error,
  ]);
}
