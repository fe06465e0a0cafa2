export const ENGINE_SCHEMA = `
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
`;
