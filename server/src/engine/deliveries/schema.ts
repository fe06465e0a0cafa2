declare module '../../database/tables' {
  interface Tables {
    deliveries: {
      orgId: string;
      id: string;
      channel: string;
      priority: number;
      targetId: string;
      emergencyIds: string[];
      payload: unknown;
      attemptCount: number;
      dueAt: string;
    };
    deliveryResults: { orgId: string; channel: string; targetId: string; at: string; error: string | null };
  }
}

export const DELIVERIES_SCHEMA = `
  -- A row is deleted after its last attempt, because payloads hold positions and password links.
  CREATE TABLE deliveries (
    org_id uuid NOT NULL,
    id uuid NOT NULL DEFAULT gen_random_uuid(),
    channel text NOT NULL,
    priority smallint NOT NULL,
    target_id uuid NOT NULL,
    emergency_ids uuid[] NOT NULL,
    payload jsonb NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    -- The next attempt, or the end of the lease while one is in flight.
    due_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id)
  );
  CREATE INDEX deliveries_by_due_time ON deliveries (channel, priority, due_at);

  -- The latest attempt to each user or webhook.
  CREATE TABLE delivery_results (
    org_id uuid NOT NULL,
    channel text NOT NULL,
    target_id uuid NOT NULL,
    at timestamptz NOT NULL,
    error text,
    PRIMARY KEY (org_id, channel, target_id)
  );
`;
