CREATE TABLE sso_settings (
  org_id uuid PRIMARY KEY REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  issuer text NOT NULL,
  client_id text NOT NULL,
  sealed_client_secret text NOT NULL,
  email_domains text[] NOT NULL,
  is_required boolean NOT NULL,
  -- The server's address as the admin reached it, for a server without PUBLIC_URL.
  origin text NOT NULL
);

-- A subject is unique only for one issuer and client, so these rows end with the settings that they were made under.
CREATE TABLE sso_identities (
  org_id uuid NOT NULL REFERENCES sso_settings ON DELETE CASCADE,
  user_id uuid NOT NULL,
  subject text NOT NULL,
  linked_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, user_id),
  UNIQUE (org_id, subject),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

-- A sign-in that has been sent to the provider and has not yet come back.
CREATE TABLE sso_attempts (
  state text PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES sso_settings ON DELETE CASCADE,
  app text NOT NULL,
  code_challenge text NOT NULL,
  nonce text NOT NULL,
  -- The account of the address that was typed, if it has one.
  expected_user_id uuid,
  expires_at timestamptz NOT NULL
);

CREATE TABLE scim_tokens (
  org_id uuid PRIMARY KEY REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL
);

-- What the directory last said about a person. An account changes only where a request differs from this.
CREATE TABLE scim_users (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  lowercase_user_name text NOT NULL,
  external_id text,
  attributes jsonb NOT NULL,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, user_id),
  UNIQUE (org_id, lowercase_user_name),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX scim_users_by_external_id ON scim_users (org_id, external_id);

-- The people whom the directory last called inactive. It can reactivate only these.
CREATE TABLE scim_inactive_users (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (org_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE scim_groups (
  org_id uuid NOT NULL,
  team_id uuid NOT NULL,
  external_id text,
  PRIMARY KEY (org_id, team_id),
  FOREIGN KEY (org_id, team_id) REFERENCES teams ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED
);

-- The memberships that the directory asked for. Replacing a group's members leaves all others alone.
CREATE TABLE scim_members (
  org_id uuid NOT NULL,
  team_id uuid NOT NULL,
  user_id uuid NOT NULL,
  PRIMARY KEY (org_id, team_id, user_id),
  FOREIGN KEY (org_id, team_id) REFERENCES teams ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
