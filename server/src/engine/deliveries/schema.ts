export type DeliveryState = 'pending' | 'sent' | 'failed';

declare module '../../database/tables' {
  interface Tables {
    deliveries: {
      orgId: string;
      id: string;
      channel: string;
      priority: number;
      recipientId: string | null;
      emergencyIds: string[];
      payload: unknown;
      state: DeliveryState;
      attemptCount: number;
      lastError: string | null;
      createdAt: string;
      dueAt: string;
    };
  }
}

export const DELIVERIES_SCHEMA = `
  CREATE TABLE deliveries (
    org_id uuid NOT NULL,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    channel text NOT NULL,
    priority smallint NOT NULL,
    recipient_id uuid,
    emergency_ids uuid[] NOT NULL,
    payload jsonb NOT NULL,
    state text NOT NULL DEFAULT 'pending',
    attempt_count integer NOT NULL DEFAULT 0,
    last_error text,
    created_at timestamptz NOT NULL,
    -- The next attempt, or the end of the lease while one is in flight.
    due_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
  );
  CREATE INDEX deliveries_pending ON deliveries (channel, priority, due_at) WHERE state = 'pending';
`;
