export const ALERTS_SCHEMA = `
  CREATE TABLE alerts (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    recipient_id uuid NOT NULL,
    kind text NOT NULL,
    ref_id uuid NOT NULL,
    emergency_id uuid,
    details jsonb NOT NULL,
    created_at timestamptz NOT NULL,
    notified_at timestamptz NOT NULL,
    ack_at timestamptz,
    PRIMARY KEY (org_id, id)
  );
  CREATE INDEX alerts_by_ref ON alerts (ref_id);
`;
