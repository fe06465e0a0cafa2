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

ALTER TABLE categories ADD COLUMN translations jsonb;

ALTER TABLE incidents
  ADD COLUMN impact text,
  ADD COLUMN injured_count integer NOT NULL DEFAULT 0,
  ADD COLUMN decided_at timestamptz,
  ADD COLUMN decisions jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN versions jsonb NOT NULL DEFAULT '[]';
CREATE INDEX incidents_by_end_time ON incidents (org_id, in_force_until) WHERE in_force_until IS NOT NULL;
CREATE INDEX incidents_with_authors ON incidents (org_id) WHERE updates || decisions || versions <> '[]';

-- Until now, only the audit log knew who added an update or made a correction.
CREATE TEMPORARY TABLE incident_edits ON COMMIT DROP AS
SELECT receipts.org_id, record_id, command, seq,
  to_char(issued_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS at,
  jsonb_build_object('userId', users.id, 'name', users.display_name) AS author
FROM receipts JOIN users ON users.org_id = receipts.org_id AND users.id = receipts.user_id
WHERE command IN ('incidents.addUpdate', 'incidents.correct') AND outcome = 'accepted';
CREATE INDEX ON incident_edits (record_id);

UPDATE incidents SET updates = (
  SELECT jsonb_agg(entry || jsonb_build_object('author', (
    SELECT author FROM incident_edits
    WHERE org_id = incidents.org_id AND record_id = incidents.id AND command = 'incidents.addUpdate' AND at = entry ->> 'at'
    LIMIT 1
  )) ORDER BY number)
  FROM jsonb_array_elements(updates) WITH ORDINALITY AS entries(entry, number)
) WHERE updates <> '[]';

-- The original of a corrected incident was not kept. An empty one stops today's text from passing for it.
UPDATE incidents SET versions = jsonb_build_array(
  jsonb_build_object(
    'at', to_char(reported_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'author', NULL, 'redaction', NULL, 'fields', '{}'::jsonb),
  jsonb_build_object(
    'at', latest.at, 'author', latest.author, 'redaction', NULL,
    'fields', jsonb_build_object(
      'title', title, 'notes', notes, 'categoryId', category_id, 'severity', severity, 'parties', parties,
      'occurredAt', to_char(occurred_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
      'lat', lat, 'lng', lng, 'countryCode', country_code)))
FROM (
  SELECT DISTINCT ON (org_id, record_id) * FROM incident_edits
  WHERE command = 'incidents.correct' ORDER BY org_id, record_id, seq DESC
) AS latest
WHERE latest.org_id = incidents.org_id AND latest.record_id = incidents.id;

UPDATE alerts SET
  occurred_at = incidents.occurred_at,
  details = CASE WHEN status = 'retracted' THEN details || '{"isRetracted": true}' ELSE details END
FROM incidents
WHERE kind = 'nearby_incident' AND incidents.org_id = alerts.org_id AND incidents.id = alerts.ref_id;
