CREATE TABLE report_handlers (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE case_signals (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  revision uuid NOT NULL,
  is_participant boolean NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE cases (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  kind text NOT NULL,
  reporter_id uuid,
  opened_at timestamptz NOT NULL,
  title text NOT NULL,
  member_ids uuid[] NOT NULL,
  excluded_ids uuid[] NOT NULL,
  links json NOT NULL,
  people json NOT NULL,
  actions jsonb NOT NULL,
  closure json,
  entry_count integer NOT NULL,
  updated_at timestamptz NOT NULL,
  deadline_at timestamptz,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, reporter_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED,
  CONSTRAINT confidential_case_has_reporter CHECK ((kind = 'confidential') = (reporter_id IS NOT NULL)),
  CONSTRAINT no_member_is_excluded CHECK (NOT member_ids && excluded_ids)
);
CREATE INDEX cases_by_deadline ON cases (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX cases_by_reporter ON cases (reporter_id) WHERE reporter_id IS NOT NULL;

CREATE TABLE case_entries (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  case_id uuid NOT NULL,
  entry_index integer NOT NULL,
  event json NOT NULL,
  author_id uuid,
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  is_coerced boolean NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE (case_id, entry_index, org_id),
  FOREIGN KEY (org_id, case_id) REFERENCES cases DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, author_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

-- Rows instead of files, so that a redaction destroys the photo in the transaction that logs it.
CREATE TABLE case_photos (
  org_id uuid NOT NULL,
  entry_id uuid NOT NULL,
  size text NOT NULL,
  bytes bytea NOT NULL,
  PRIMARY KEY (org_id, entry_id, size),
  FOREIGN KEY (org_id, entry_id) REFERENCES case_entries DEFERRABLE INITIALLY DEFERRED
);
-- JPEG does not compress any further.
ALTER TABLE case_photos ALTER COLUMN bytes SET STORAGE EXTERNAL;

CREATE TABLE case_reads (
  org_id uuid NOT NULL,
  case_id uuid NOT NULL,
  user_id uuid NOT NULL,
  first_read_at timestamptz NOT NULL,
  last_read_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, case_id, user_id),
  FOREIGN KEY (org_id, case_id) REFERENCES cases DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
