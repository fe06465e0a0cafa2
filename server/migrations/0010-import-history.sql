CREATE TABLE imports (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL,
  file_name text NOT NULL,
  source_name text,
  -- What the user chose, and the column that each field was then read from.
  options jsonb NOT NULL,
  headers_by_field jsonb NOT NULL,
  -- Null for the command line.
  user_id uuid,
  started_at timestamptz NOT NULL,
  created_count integer NOT NULL,
  updated_count integer NOT NULL,
  removed_count integer NOT NULL,
  undone_at timestamptz,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX imports_by_seq ON imports (org_id, seq);

-- The incidents and places that one chunk of an import created. A row for each would slow the import by a twentieth.
CREATE TABLE created_records (
  org_id uuid NOT NULL,
  import_id uuid NOT NULL,
  record_ids uuid[] NOT NULL
);
CREATE INDEX created_records_by_import ON created_records (import_id);

-- The record last changed when import_seq was the newest import, so undoing that one or an earlier one keeps it.
CREATE TABLE changed_records (
  org_id uuid NOT NULL,
  record_id uuid NOT NULL,
  import_seq bigint NOT NULL,
  PRIMARY KEY (org_id, record_id)
);

-- What files have called a person, a team or a place, hashed. It outlives a rename, a deletion and an erasure.
CREATE TABLE import_aliases (
  org_id uuid NOT NULL,
  alias_hash text NOT NULL,
  record_id uuid NOT NULL,
  PRIMARY KEY (org_id, alias_hash)
);
CREATE INDEX import_aliases_by_record ON import_aliases (record_id);

-- A hash of the value that each field of a person or a place had in the file that was last imported.
CREATE TABLE imported_values (
  org_id uuid NOT NULL,
  record_id uuid NOT NULL,
  hashes_by_field jsonb NOT NULL,
  PRIMARY KEY (org_id, record_id)
);

-- By message id: null while the feed lists it, or else for how many milliseconds it has been missing.
ALTER TABLE hazard_feeds ADD COLUMN listings jsonb NOT NULL DEFAULT '{}';
-- Each feed is read again in full, which fills its listings and gives its messages their series.
UPDATE hazard_feeds SET cache = NULL;

ALTER TABLE hazard_messages ADD COLUMN series_id uuid;
CREATE INDEX hazard_messages_by_series ON hazard_messages (org_id, series_id) WHERE series_id IS NOT NULL;

-- An import finds everyone else by email address, through credentials.
CREATE INDEX users_who_left ON users (org_id, email) WHERE departure IS NOT NULL;
CREATE INDEX users_by_exact_phone ON users (org_id, phone) WHERE phone IS NOT NULL;
