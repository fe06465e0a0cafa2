export const SOS_SCHEMA = `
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
`;
