export const EMERGENCIES_SCHEMA = `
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
    position jsonb,
    opened_at timestamptz NOT NULL,
    ladder_started_at timestamptz NOT NULL,
    recipients jsonb NOT NULL,
    acknowledgement jsonb,
    closed_at timestamptz,
    outcome text,
    timeline jsonb NOT NULL,
    deadline_at timestamptz,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, subject_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT open_emergency_has_deadline CHECK ((state = 'closed') = (deadline_at IS NULL))
  );
  CREATE INDEX emergencies_by_deadline ON emergencies (deadline_at) WHERE deadline_at IS NOT NULL;
  CREATE INDEX emergencies_by_subject ON emergencies (subject_id);
`;
