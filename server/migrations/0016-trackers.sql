CREATE TABLE trackers (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  identifier text NOT NULL,
  user_id uuid,
  PRIMARY KEY (org_id, id),
  UNIQUE (identifier, org_id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

ALTER TABLE channel_settings ADD COLUMN inbound_trackers_secret_hash text UNIQUE;

-- Written outside the organization's lock, like presence.
CREATE TABLE tracker_contacts (
  org_id uuid NOT NULL,
  tracker_id uuid NOT NULL,
  last_heard_at timestamptz NOT NULL,
  battery_level float8,
  -- Only of shared equipment. A person's position is in presence.
  position jsonb,
  PRIMARY KEY (tracker_id, org_id),
  FOREIGN KEY (org_id, tracker_id) REFERENCES trackers ON DELETE CASCADE
);

CREATE TABLE unknown_devices (
  org_id uuid NOT NULL,
  identifier text NOT NULL,
  protocol text NOT NULL,
  last_heard_at timestamptz NOT NULL,
  last_sos_at timestamptz,
  PRIMARY KEY (org_id, identifier)
);

-- The SOS reports and cancellations that have been applied, so that a service's retry is not.
CREATE TABLE applied_tracker_events (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  received_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);

-- A tracker's report is contact with its owner, but shows nothing about their app.
ALTER TABLE presence ADD COLUMN last_app_contact_at timestamptz;
UPDATE presence SET last_app_contact_at = last_contact_at;
