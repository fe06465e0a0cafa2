CREATE TABLE orgs (
  org_id uuid PRIMARY KEY,
  id uuid NOT NULL CHECK (id = org_id),
  name text NOT NULL,
  emergency_number text,
  position_retention_days integer NOT NULL
);

CREATE TABLE users (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  email text NOT NULL,
  display_name text NOT NULL,
  role text NOT NULL,
  team_ids uuid[] NOT NULL,
  phone text,
  active boolean NOT NULL,
  departure text,
  language text NOT NULL,
  nearby_radius_km integer NOT NULL,
  off_duty boolean NOT NULL,
  push_id text,
  push_platform text,
  push_session_id uuid,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX users_with_duties ON users (org_id, role) WHERE role <> 'worker';
CREATE INDEX users_by_push_id ON users (push_id) WHERE push_id IS NOT NULL;

-- An index of users.team_ids, since row-level security keeps the planner off a GIN index.
CREATE TABLE team_members (
  org_id uuid NOT NULL,
  team_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (team_id, user_id, org_id)
);
CREATE FUNCTION update_team_members() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'UPDATE' THEN
    DELETE FROM team_members WHERE team_id = ANY (OLD.team_ids) AND user_id = OLD.id AND org_id = OLD.org_id;
  END IF;
  INSERT INTO team_members SELECT DISTINCT NEW.org_id, unnest(NEW.team_ids), NEW.id;
  RETURN NULL;
END $$;
CREATE TRIGGER index_inserted AFTER INSERT ON users FOR EACH ROW EXECUTE FUNCTION update_team_members();
CREATE TRIGGER index_updated AFTER UPDATE ON users
  FOR EACH ROW WHEN (OLD.team_ids <> NEW.team_ids) EXECUTE FUNCTION update_team_members();

CREATE TABLE teams (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  manager_ids uuid[] NOT NULL,
  responder_ids uuid[] NOT NULL,
  emergency_number text,
  PRIMARY KEY (org_id, id)
);

-- Emails are unique across organizations, because sign-in does not name one.
CREATE TABLE credentials (
  email text PRIMARY KEY,
  password_hash text,
  org_id uuid,
  user_id uuid,
  UNIQUE (org_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users MATCH FULL DEFERRABLE INITIALLY DEFERRED
);
-- Lets an organization release an account, or claim the email of one that belongs to none.
CREATE POLICY unassigned ON credentials USING (org_id IS NULL AND (SELECT current_setting('safety.scope', true)) <> '');

-- Deleting a row revokes the session.
CREATE TABLE sessions (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  device_name text,
  created_at timestamptz NOT NULL,
  renewed_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE sign_in_attempts (
  email_hash text NOT NULL,
  address text NOT NULL,
  failure_count integer NOT NULL,
  failed_at timestamptz,
  succeeded_at timestamptz,
  PRIMARY KEY (email_hash, address)
);
CREATE INDEX sign_in_attempts_by_address ON sign_in_attempts (address);

-- One row per committed batch. The newest row is the organization's head.
CREATE TABLE batches (
  org_id uuid NOT NULL,
  seq bigint NOT NULL,
  -- Random, so that a cursor issued before a restore from backup matches no row.
  mark text NOT NULL,
  -- Users whose sessions, role or teams the batch changed.
  access_user_ids uuid[] NOT NULL,
  committed_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, seq)
);

-- The latest change of each record under each of its current and former topics.
CREATE TABLE changes (
  org_id uuid NOT NULL,
  record_id uuid NOT NULL,
  seq bigint NOT NULL,
  -- 'infinity' for a record that stays in sync, and for a removal.
  expires_at timestamptz NOT NULL,
  removed boolean NOT NULL,
  record_type text COLLATE "C" NOT NULL,
  topic text COLLATE "C" NOT NULL,
  -- topic is first because it settles most key comparisons, which makes inserts cheaper.
  PRIMARY KEY (topic, org_id, seq)
);
CREATE INDEX changes_by_record ON changes (record_id);
CREATE INDEX changes_by_seq ON changes (org_id, seq);

-- Both the idempotency record and the audit log.
CREATE TABLE receipts (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  idempotency_key uuid NOT NULL,
  record_id uuid NOT NULL,
  seq bigint NOT NULL,
  issued_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  command text NOT NULL,
  action text,
  record_type text NOT NULL,
  outcome text NOT NULL,
  PRIMARY KEY (user_id, idempotency_key, org_id)
);
CREATE INDEX receipts_by_time ON receipts (org_id, received_at, seq);

CREATE FUNCTION refuse_receipt_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'Table "receipts" is append-only';
END $$;
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON receipts
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_receipt_change();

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

CREATE TABLE channel_settings (
  org_id uuid PRIMARY KEY REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL CHECK (id = org_id),
  sms_gateway jsonb,
  inbound_sms_secret_hash text UNIQUE,
  reply_code_key text NOT NULL,
  webhooks jsonb NOT NULL
);

-- json is stored without conversion, so only the column that access checks search is jsonb.
CREATE TABLE emergencies (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL,
  ref_id uuid NOT NULL,
  state text NOT NULL,
  drill boolean NOT NULL,
  subject_id uuid NOT NULL,
  subject_name text NOT NULL,
  subject_phone text,
  requester_id uuid,
  task text,
  position json,
  locality json,
  trail json NOT NULL,
  was_position_shared boolean NOT NULL,
  battery_level double precision,
  opened_at timestamptz NOT NULL,
  ladder_started_at timestamptz NOT NULL,
  recipients jsonb NOT NULL,
  acknowledgement json,
  closed_at timestamptz,
  closed_by json,
  outcome text,
  superseded_by_id uuid,
  timeline json NOT NULL,
  omitted_entry_count integer NOT NULL,
  deadline_at timestamptz,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, subject_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED,
  CONSTRAINT open_emergency_has_deadline CHECK ((state = 'closed') = (deadline_at IS NULL))
);
CREATE INDEX emergencies_by_deadline ON emergencies (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX emergencies_by_time ON emergencies (org_id, opened_at, id);
CREATE INDEX emergencies_by_subject ON emergencies (subject_id);
CREATE INDEX emergencies_to_purge ON emergencies (closed_at) WHERE closed_at IS NOT NULL AND position IS NOT NULL;

CREATE TABLE pin_sets (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  public_key text NOT NULL,
  verifiers text[] NOT NULL,
  secret jsonb NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE safety_timers (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  user_name text NOT NULL,
  team_ids uuid[] NOT NULL,
  progress jsonb,
  task text NOT NULL,
  state text NOT NULL,
  started_at timestamptz NOT NULL,
  minutes integer NOT NULL,
  repeats boolean NOT NULL,
  interval_number integer NOT NULL,
  last_check_in_at timestamptz,
  due_at timestamptz NOT NULL,
  extensions integer NOT NULL,
  alert_at timestamptz,
  ended_at timestamptz,
  team_alerted_at timestamptz,
  escalated_at timestamptz,
  acknowledged_by uuid,
  deadline_at timestamptz,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED,
  CONSTRAINT running_timer_has_deadline CHECK ((state = 'running') = (deadline_at IS NOT NULL))
);
CREATE UNIQUE INDEX one_open_timer_per_user ON safety_timers (user_id, org_id) WHERE ended_at IS NULL;
CREATE INDEX safety_timers_by_user ON safety_timers (user_id);
CREATE INDEX safety_timers_by_deadline ON safety_timers (deadline_at) WHERE deadline_at IS NOT NULL;

CREATE TABLE sos (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  user_name text NOT NULL,
  team_ids uuid[] NOT NULL,
  progress jsonb,
  state text NOT NULL,
  drill boolean NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  stale boolean NOT NULL,
  created_at timestamptz NOT NULL,
  ack_by uuid,
  resolved_at timestamptz,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX sos_by_user ON sos (user_id);

CREATE TABLE categories (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  definition text NOT NULL,
  active boolean NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE incidents (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  category_id uuid NOT NULL,
  severity smallint NOT NULL,
  title text NOT NULL,
  notes text NOT NULL,
  parties text[] NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  country_code text COLLATE "C",
  locality jsonb,
  occurred_at timestamptz NOT NULL,
  reported_at timestamptz NOT NULL,
  reporter_id uuid,
  reporter_name text,
  hide_reporter boolean NOT NULL,
  photo_urls text[] NOT NULL,
  status text NOT NULL,
  reason text,
  updates jsonb NOT NULL,
  source jsonb,
  area jsonb,
  in_force_until timestamptz,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, category_id) REFERENCES categories DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX incidents_by_time ON incidents (org_id, occurred_at, id);
CREATE INDEX incidents_by_country ON incidents (org_id, country_code, occurred_at, id);
CREATE INDEX incidents_by_reporter ON incidents (reporter_id) WHERE reporter_id IS NOT NULL;

CREATE TABLE photo_checks (
  org_id uuid NOT NULL,
  url text NOT NULL,
  incident_id uuid NOT NULL,
  due_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, url)
);

CREATE TABLE presence (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  lat double precision,
  lng double precision,
  accuracy_m double precision,
  position_at timestamptz,
  battery_level double precision,
  has_background_location boolean,
  has_notifications boolean,
  last_contact_at timestamptz NOT NULL,
  -- The transaction that made the last change worth a signal. An index on it would prevent HOT updates.
  change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
  PRIMARY KEY (org_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
) WITH (fillfactor = 70);

CREATE TABLE presence_subscriptions (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE pois (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  type text NOT NULL,
  name text NOT NULL,
  note text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  locality json,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE assembly_points (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  locality json,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE geofences (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  polygon jsonb NOT NULL,
  watched_user_ids uuid[] NOT NULL,
  created_by uuid,
  PRIMARY KEY (org_id, id)
);

-- geofence_id has no foreign key, because an event outlives its geofence.
CREATE TABLE geofence_events (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  geofence_id uuid NOT NULL,
  geofence_name text NOT NULL,
  user_id uuid NOT NULL,
  user_name text NOT NULL,
  team_ids uuid[] NOT NULL,
  kind text NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX geofence_events_by_user ON geofence_events (user_id);

CREATE TABLE requests (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  team_id uuid,
  team_ids uuid[] NOT NULL,
  incident_id uuid,
  kind text NOT NULL,
  message text NOT NULL,
  drill boolean NOT NULL,
  assembly_point_ids uuid[] NOT NULL,
  assembly_points jsonb NOT NULL,
  former_member_ids uuid[] NOT NULL,
  created_by uuid NOT NULL,
  created_by_name text NOT NULL,
  created_at timestamptz NOT NULL,
  reminded_at timestamptz,
  closed_at timestamptz,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX requests_by_time ON requests (org_id, created_at, id);

-- members is json, not jsonb: it is only ever read whole, and json is stored without conversion.
CREATE TABLE rosters (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  request_id uuid NOT NULL,
  team_id uuid NOT NULL,
  members json NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, request_id) REFERENCES requests DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX rosters_by_request ON rosters (request_id);

-- An index of rosters.members by user. It has no foreign key, which would cost a check per member.
CREATE TABLE roster_memberships (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  request_id uuid NOT NULL,
  team_id uuid NOT NULL,
  PRIMARY KEY (user_id, request_id, team_id, org_id)
);

CREATE TABLE responses (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  user_id uuid NOT NULL,
  user_name text NOT NULL,
  team_ids uuid[] NOT NULL,
  progress jsonb,
  request_id uuid NOT NULL,
  roster_team_ids uuid[] NOT NULL,
  answer text NOT NULL,
  assembly_point_id uuid,
  at timestamptz NOT NULL,
  marked_by uuid,
  marked_by_name text,
  reason text,
  seen_help_at timestamptz,
  late boolean NOT NULL,
  history jsonb NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, request_id) REFERENCES requests DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX responses_by_request ON responses (request_id);
CREATE INDEX responses_by_user ON responses (user_id);

CREATE TABLE visitors (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  request_id uuid NOT NULL,
  team_ids uuid[] NOT NULL,
  name text NOT NULL,
  assembly_point_id uuid,
  at timestamptz NOT NULL,
  late boolean NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, request_id) REFERENCES requests DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX visitors_by_request ON visitors (request_id);

CREATE TABLE password_links (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

-- Any change of password, email or organization voids the user's link, whichever command makes it.
CREATE FUNCTION void_password_link() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM password_links WHERE org_id = OLD.org_id AND user_id = OLD.user_id;
  RETURN NULL;
END $$;
CREATE TRIGGER void_password_link AFTER UPDATE OR DELETE ON credentials
  FOR EACH ROW WHEN (OLD.user_id IS NOT NULL) EXECUTE FUNCTION void_password_link();

CREATE TABLE hazard_feeds (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  url text NOT NULL,
  min_severity smallint NOT NULL,
  country_codes text[] NOT NULL,
  auto_verify boolean NOT NULL,
  -- The time of the next poll or, while lease_id is set, the end of the lease.
  due_at timestamptz NOT NULL,
  lease_id uuid,
  cache jsonb,
  last_poll_at timestamptz,
  last_success_at timestamptz,
  error text,
  report jsonb,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX hazard_feeds_by_due_time ON hazard_feeds (due_at);

-- One row for each message that has arrived or been referenced. A chain's incident has the chain's id.
CREATE TABLE hazard_messages (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  chain_id uuid NOT NULL,
  -- Null if the message is superseded or has not arrived.
  message jsonb,
  saved_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX hazard_messages_by_chain ON hazard_messages (org_id, chain_id);

-- Verified incidents per UTC month. Parties are columns, so that an incident changes only one row.
CREATE TABLE incident_counts (
  org_id uuid NOT NULL,
  month timestamptz NOT NULL,
  category_id uuid NOT NULL,
  country text COLLATE "C" NOT NULL,
  incident_count integer NOT NULL, security_forces_count integer NOT NULL, criminal_group_count integer NOT NULL, armed_group_count integer NOT NULL, civilians_count integer NOT NULL, protesters_count integer NOT NULL, unknown_count integer NOT NULL, other_count integer NOT NULL,
  PRIMARY KEY (org_id, month, country, category_id)
) WITH (fillfactor = 70);

-- The argument is 1 to add the rows of the transition table "changed", or -1 to subtract them.
CREATE FUNCTION update_incident_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  factor integer := TG_ARGV[0];
BEGIN
  INSERT INTO incident_counts
  SELECT org_id, date_trunc('month', occurred_at, 'UTC'), category_id, coalesce(country_code, 'sea'),
    factor * sum(1), factor * sum(('security_forces' = ANY(parties))::int), factor * sum(('criminal_group' = ANY(parties))::int), factor * sum(('armed_group' = ANY(parties))::int), factor * sum(('civilians' = ANY(parties))::int), factor * sum(('protesters' = ANY(parties))::int), factor * sum(('unknown' = ANY(parties))::int), factor * sum(('other' = ANY(parties))::int)
  FROM changed WHERE status = 'verified' GROUP BY 1, 2, 3, 4
  ON CONFLICT (org_id, month, country, category_id) DO UPDATE
    SET incident_count = incident_counts.incident_count + excluded.incident_count, security_forces_count = incident_counts.security_forces_count + excluded.security_forces_count, criminal_group_count = incident_counts.criminal_group_count + excluded.criminal_group_count, armed_group_count = incident_counts.armed_group_count + excluded.armed_group_count, civilians_count = incident_counts.civilians_count + excluded.civilians_count, protesters_count = incident_counts.protesters_count + excluded.protesters_count, unknown_count = incident_counts.unknown_count + excluded.unknown_count, other_count = incident_counts.other_count + excluded.other_count;
  RETURN NULL;
END $$;

CREATE TRIGGER count_inserted AFTER INSERT ON incidents REFERENCING NEW TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION update_incident_counts('1');
CREATE TRIGGER count_updated_new AFTER UPDATE ON incidents REFERENCING NEW TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION update_incident_counts('1');
CREATE TRIGGER count_updated_old AFTER UPDATE ON incidents REFERENCING OLD TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION update_incident_counts('-1');
CREATE TRIGGER count_deleted AFTER DELETE ON incidents REFERENCING OLD TABLE AS changed
  FOR EACH STATEMENT EXECUTE FUNCTION update_incident_counts('-1');
