export const MUSTERS_SCHEMA = `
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
`;

declare module '../database/tables' {
  interface Tables {
    rosterMemberships: { orgId: string; userId: string; requestId: string; teamId: string };
  }
}
