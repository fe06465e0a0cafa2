-- Emergency profiles, procedures, long emergencies and shortened intervals.

ALTER TABLE safety_timers ADD COLUMN shortening jsonb;

ALTER TABLE emergencies
  ADD COLUMN last_holder jsonb,
  ADD COLUMN done_step_ids jsonb NOT NULL DEFAULT '[]';
UPDATE emergencies SET last_holder = acknowledgement::jsonb - 'at' - 'remindedAt'
WHERE acknowledgement IS NOT NULL AND closed_at IS NULL;

ALTER TABLE timeline_entries
  ADD COLUMN step_text text,
  ADD COLUMN hold_minutes integer;

CREATE TABLE procedures (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  -- Null for the organization's own, which applies to a team that has none.
  team_id uuid,
  kind text NOT NULL,
  steps jsonb NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE emergency_profiles (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  -- Encrypted JSON.
  content text NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE emergency_profile_reads (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  emergency_id uuid NOT NULL,
  reader_id uuid NOT NULL,
  -- Whether the profile's owner may learn of these reads: always, once the emergency has closed, or never.
  disclosure text NOT NULL CHECK (disclosure IN ('always', 'closed', 'never')),
  read_count integer NOT NULL,
  first_read_at timestamptz NOT NULL,
  last_read_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, user_id, emergency_id, reader_id, disclosure),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
