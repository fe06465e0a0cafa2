import { CURRENT_SCOPE_SQL } from '../database/row-security';

declare module '../database/tables' {
  interface Tables {
    credentials: { email: string; passwordHash: string | null; orgId: string | null; userId: string | null };
    signInAttempts: {
      emailHash: string;
      address: string;
      failureCount: number;
      failedAt: string | null;
      succeededAt: string | null;
    };
    sessions: {
      orgId: string;
      id: string;
      userId: string;
      deviceName: string | null;
      createdAt: string;
      renewedAt: string;
    };
  }
}

export const ACCOUNTS_SCHEMA = `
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
  CREATE POLICY unassigned ON credentials USING (org_id IS NULL AND ${CURRENT_SCOPE_SQL} <> '');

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
`;
