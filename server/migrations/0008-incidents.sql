UPDATE incidents SET reporter_name = NULL WHERE hide_reporter;

-- Managers' clients hold the names of hidden reporters. New marks reset every cursor, which replaces those copies.
UPDATE batches SET mark = left(gen_random_uuid()::text, 8)
WHERE org_id IN (SELECT org_id FROM incidents WHERE hide_reporter);

-- The deleted reports whose reporter the audit log may still name.
CREATE TABLE deleted_named_reports (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  reporter_id uuid NOT NULL,
  PRIMARY KEY (org_id, id, reporter_id)
);
