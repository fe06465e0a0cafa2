ALTER TABLE deliveries
  -- Tells an organization's webhooks apart. Its other channels have one endpoint each.
  ADD COLUMN endpoint_id uuid NOT NULL DEFAULT '00000000-0000-0000-0000-000000000000',
  ADD COLUMN is_rate_limited boolean NOT NULL DEFAULT false,
  ADD COLUMN is_awaiting_retry boolean NOT NULL DEFAULT false,
  ADD COLUMN queued_at timestamptz NOT NULL DEFAULT now();
UPDATE deliveries SET endpoint_id = target_id WHERE channel = 'webhook';
DROP INDEX deliveries_by_due_time;
CREATE INDEX deliveries_by_queue ON deliveries (channel, org_id, endpoint_id, priority, due_at);

-- The messages that were given up, counted since the last whole day without one.
ALTER TABLE delivery_results
  ADD COLUMN lost_count integer NOT NULL DEFAULT 0,
  ADD COLUMN last_lost_at timestamptz;

CREATE TABLE message_quotas (
  org_id uuid NOT NULL,
  channel text NOT NULL,
  target_id uuid NOT NULL,
  -- The latest rate-limited messages, newest first.
  sent_at timestamptz[] NOT NULL,
  available_at timestamptz NOT NULL,
  PRIMARY KEY (target_id, org_id, channel)
);

ALTER TABLE changes ADD COLUMN is_critical boolean NOT NULL DEFAULT false;

-- One row, shared by all server processes.
CREATE TABLE write_availability (
  id boolean PRIMARY KEY DEFAULT true CHECK (id),
  proven_at timestamptz NOT NULL,
  grace_ends_at timestamptz NOT NULL
);

-- Null keeps alerts and geofence events for ever.
ALTER TABLE orgs ADD COLUMN history_retention_days integer;

-- Open emergencies replace rows of these tables all the time. By default, their space would be
-- reused only once a fifth of the table is dead.
ALTER TABLE changes SET (autovacuum_vacuum_scale_factor = 0.02);
ALTER TABLE emergencies SET (autovacuum_vacuum_scale_factor = 0.02);
