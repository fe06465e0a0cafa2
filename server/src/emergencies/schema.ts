export const EMERGENCIES_SCHEMA = `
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
`;
