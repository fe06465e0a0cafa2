-- An emergency belongs to a person and has a list of causes. Its timeline and trail become rows.

CREATE TABLE timeline_entries (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  emergency_id uuid NOT NULL,
  revision integer NOT NULL,
  event text NOT NULL,
  at timestamptz NOT NULL,
  received_at timestamptz NOT NULL,
  people jsonb NOT NULL,
  cause_kind text,
  note text,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX timeline_entries_by_emergency ON timeline_entries (emergency_id);

-- The positions before an emergency's newest one.
CREATE TABLE trail_points (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  emergency_id uuid NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision,
  at timestamptz NOT NULL,
  stale boolean NOT NULL,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX trail_points_by_emergency ON trail_points (emergency_id);

-- One row for each attempt at a message, however many emergencies it stands for.
CREATE TABLE delivery_attempts (
  org_id uuid NOT NULL,
  at timestamptz NOT NULL,
  emergency_ids uuid[] NOT NULL,
  -- Null for a webhook.
  recipient_id uuid,
  channel text NOT NULL,
  attempt_number integer NOT NULL,
  result text NOT NULL
);
CREATE INDEX delivery_attempts_by_time ON delivery_attempts (org_id, at);

CREATE TABLE duress_warnings (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  emergency_id uuid NOT NULL,
  viewer_ids uuid[] NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE welfare_flags (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL,
  outcome text,
  at timestamptz NOT NULL,
  viewer_ids uuid[] NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE retired_pin_sets (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  public_key text NOT NULL,
  private_key text NOT NULL,
  duress_verifier text NOT NULL,
  PRIMARY KEY (org_id, id)
);

CREATE TABLE frozen_views (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  frozen_at timestamptz,
  records json NOT NULL,
  sync_generation integer NOT NULL,
  PRIMARY KEY (org_id, id)
);

INSERT INTO timeline_entries
SELECT org_id, gen_random_uuid(), id, number, entry ->> 'event', (entry ->> 'at')::timestamptz,
  (entry ->> 'receivedAt')::timestamptz, (entry -> 'people')::jsonb, NULL, entry ->> 'note'
FROM emergencies, json_array_elements(timeline) WITH ORDINALITY AS entries(entry, number)
WHERE entry ->> 'event' <> 'delivery';

INSERT INTO delivery_attempts
SELECT org_id, (entry ->> 'at')::timestamptz, ARRAY[id], (entry #>> '{people,0,userId}')::uuid,
  entry #>> '{delivery,channel}', (entry #>> '{delivery,attemptNumber}')::integer, entry #>> '{delivery,result}'
FROM emergencies, json_array_elements(timeline) AS entry
WHERE entry ->> 'event' = 'delivery';

INSERT INTO trail_points
SELECT org_id, gen_random_uuid(), id, point.*
FROM emergencies,
  json_to_recordset(trail) AS point(lat float8, lng float8, "accuracyM" float8, at timestamptz, stale boolean);

ALTER TABLE emergencies
  ADD COLUMN causes jsonb NOT NULL DEFAULT '[]',
  ADD COLUMN battery_at timestamptz,
  ADD COLUMN can_escalate boolean NOT NULL DEFAULT false,
  ADD COLUMN ends_timer boolean,
  ADD COLUMN revision integer NOT NULL DEFAULT 0,
  ADD COLUMN repeat_at timestamptz;

-- Each emergency becomes its own first cause, with the ladder that it started on.
WITH ladders(kind, groups, minutes) AS (
  VALUES
    ('timer', ARRAY['teamManagers', 'teamResponders', 'allResponders', 'admins'], ARRAY[10, 2, 3, 0]),
    ('sos', ARRAY['allResponders', 'teamManagers', 'admins'], ARRAY[2, 3, 0]),
    ('duress', ARRAY['allResponders', 'teamManagers', 'admins'], ARRAY[0, 5, 0]),
    ('help', ARRAY['teamResponders', 'allResponders', 'admins'], ARRAY[2, 3, 0])
)
UPDATE emergencies SET
  causes = jsonb_build_array(jsonb_build_object(
    'id', id, 'episodeId', id, 'kind', emergencies.kind, 'refId', ref_id, 'task', task, 'requesterId', requester_id,
    'openedAt', timeline -> 0 -> 'at',
    'receivedAt', timeline -> 0 -> 'receivedAt',
    'endedAt', to_char(closed_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'endedBy', closed_by,
    'policy', (
      SELECT jsonb_agg(jsonb_build_object('groups', ARRAY[step.name], 'timeoutMinutes', step.minutes) ORDER BY number)
      FROM unnest(groups, minutes) WITH ORDINALITY AS step(name, minutes, number)),
    'ladderStartedAt', to_char(ladder_started_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'stepIndex', (
      SELECT coalesce(max(array_position(groups, recipient ->> 'group')), 0) - 1
      FROM jsonb_array_elements(recipients) AS recipient WHERE recipient ->> 'alertId' IS NOT NULL),
    'alertedUserIds', jsonb_path_query_array(recipients, '$[*].userId'),
    'hasReachedDevice', jsonb_path_exists(recipients, '$[*] ? (@.reachedAt != null)'),
    'acknowledgedBy', acknowledgement::jsonb - 'at' - 'remindedAt')),
  recipients = (
    SELECT coalesce(jsonb_agg(recipient - 'alertId' - 'reachedAt' || jsonb_build_object(
      'removedAt', NULL,
      'stepIndex', CASE WHEN recipient ->> 'alertId' IS NOT NULL THEN
        coalesce(array_position(groups, recipient ->> 'group') - 1, 0) END) ORDER BY number), '[]')
    FROM jsonb_array_elements(recipients) WITH ORDINALITY AS listed(recipient, number)),
  timeline = jsonb_path_query_array(
    jsonb_path_query_array(timeline::jsonb, '$[*] ? (exists (@.note))'), '$[last - 2 to last]'),
  revision = json_array_length(timeline),
  trail = jsonb_path_query_array(trail::jsonb, '$[last]'),
  battery_at = CASE WHEN battery_level IS NOT NULL THEN coalesce((position ->> 'at')::timestamptz, opened_at) END,
  subject_phone = CASE WHEN state <> 'closed' THEN subject_phone END,
  repeat_at = CASE WHEN state = 'open' THEN deadline_at END,
  -- Due at once, so that the server applies today's rules to it when it starts.
  deadline_at = CASE WHEN state <> 'closed' THEN
    (SELECT committed_at FROM batches WHERE org_id = emergencies.org_id ORDER BY seq DESC LIMIT 1) END
FROM ladders WHERE ladders.kind = emergencies.kind;

ALTER TABLE emergencies DROP COLUMN requester_id, DROP COLUMN ladder_started_at, DROP COLUMN omitted_entry_count;

-- A person's open emergencies merge into the most serious one. The others stay, closed, and lead to it.
CREATE TEMPORARY TABLE open_emergencies ON COMMIT DROP AS
SELECT *, first_value(id) OVER subject AS survivor_id, count(*) OVER subject AS open_count
FROM emergencies WHERE state <> 'closed'
WINDOW subject AS (
  PARTITION BY org_id, subject_id, drill
  ORDER BY array_position(ARRAY['duress', 'sos', 'help', 'timer'], kind), opened_at, id
  ROWS BETWEEN UNBOUNDED PRECEDING AND UNBOUNDED FOLLOWING);

INSERT INTO timeline_entries
SELECT entries.org_id, gen_random_uuid(), survivor_id, 0, CASE event WHEN 'opened' THEN 'cause_opened' ELSE event END,
  at, received_at, people, CASE event WHEN 'opened' THEN merged.kind END, note
FROM timeline_entries AS entries JOIN open_emergencies AS merged ON merged.id = emergency_id
WHERE merged.id <> survivor_id;

UPDATE trail_points SET emergency_id = survivor_id
FROM open_emergencies AS merged WHERE merged.id = emergency_id AND merged.id <> survivor_id;

UPDATE alerts SET emergency_id = survivor_id
FROM open_emergencies AS merged
WHERE merged.ref_id = alerts.ref_id AND merged.id = emergency_id AND merged.id <> survivor_id;

-- Like any new cause, a merged one drops the acknowledgement.
UPDATE emergencies SET
  state = 'open',
  acknowledgement = NULL,
  repeat_at = deadline_at,
  (causes, opened_at, was_position_shared) = (
    SELECT jsonb_agg((causes -> 0) || '{"acknowledgedBy": null}' ORDER BY opened_at), min(opened_at),
      bool_or(was_position_shared)
    FROM open_emergencies WHERE survivor_id = emergencies.id),
  (position, locality, trail, battery_level, battery_at) = (
    SELECT position, locality, trail, battery_level, battery_at FROM open_emergencies
    WHERE survivor_id = emergencies.id ORDER BY position ->> 'at' DESC NULLS LAST LIMIT 1),
  recipients = (
    SELECT coalesce(jsonb_agg(recipient ORDER BY recipient ->> 'alertedAt'), '[]') FROM (
      SELECT DISTINCT ON (recipient ->> 'userId') recipient
      FROM open_emergencies AS merged, jsonb_array_elements(merged.recipients) AS recipient
      WHERE survivor_id = emergencies.id ORDER BY recipient ->> 'userId', recipient ->> 'alertedAt') AS people)
WHERE id IN (SELECT survivor_id FROM open_emergencies WHERE open_count > 1);

UPDATE emergencies SET
  state = 'closed', superseded_by_id = survivor_id, closed_at = merged.deadline_at, causes = '[]',
  subject_phone = NULL, repeat_at = NULL, deadline_at = NULL
FROM open_emergencies AS merged WHERE merged.id = emergencies.id AND merged.id <> survivor_id;

CREATE UNIQUE INDEX one_open_emergency_per_subject ON emergencies (subject_id, org_id, drill) WHERE closed_at IS NULL;

DO $$ DECLARE source text; BEGIN
  FOREACH source IN ARRAY ARRAY['sos', 'safety_timers', 'responses'] LOOP
    EXECUTE format($sql$
      UPDATE %I SET progress = progress || jsonb_build_object(
        'causeId', progress -> 'emergencyId',
        'episodeId', progress -> 'emergencyId',
        'emergencyId', coalesce(
          (SELECT survivor_id::text FROM open_emergencies WHERE id::text = progress ->> 'emergencyId'),
          progress ->> 'emergencyId'))
      WHERE progress IS NOT NULL$sql$, source);
  END LOOP;
END $$;

-- Re-address the merged emergencies in the change log, in a batch of their own.
DELETE FROM changes WHERE record_type = 'emergency' AND record_id IN (SELECT id FROM open_emergencies WHERE open_count > 1);

WITH numbered AS (
  SELECT *, row_number() OVER (PARTITION BY org_id)
    + (SELECT seq FROM batches WHERE org_id = emergencies.org_id ORDER BY seq DESC LIMIT 1) AS seq
  FROM emergencies WHERE id IN (SELECT id FROM open_emergencies WHERE open_count > 1)
), logged AS (
  INSERT INTO changes (org_id, record_id, seq, expires_at, removed, record_type, topic)
  SELECT org_id, id, seq, coalesce(closed_at + interval '720 hours', 'infinity'), false, 'emergency',
    CASE WHEN closed_at IS NULL THEN 'urgent:' ELSE 'user:' END || (recipient ->> 'userId')
  FROM numbered, jsonb_array_elements(recipients) AS recipient
)
INSERT INTO batches SELECT org_id, max(seq), '', '{}', max(closed_at) FROM numbered GROUP BY org_id;

-- Records have changed shape, so no earlier cursor is valid and every client syncs afresh.
UPDATE batches SET mark = left(gen_random_uuid()::text, 8);

ALTER TABLE presence ADD COLUMN battery_at timestamptz;
UPDATE presence SET battery_at = coalesce(position_at, last_contact_at) WHERE battery_level IS NOT NULL;

ALTER TABLE safety_timers ADD COLUMN resumed_at timestamptz;

ALTER TABLE alerts ADD COLUMN occurred_at timestamptz;
UPDATE alerts SET occurred_at = created_at;
ALTER TABLE alerts ALTER COLUMN occurred_at SET NOT NULL;

-- Phones get checksums in place of the hashes, from which a search recovers the PINs, as this one does.
ALTER TABLE pin_sets ADD COLUMN checksums integer[] NOT NULL DEFAULT '{}';
UPDATE pin_sets SET
  checksums = ARRAY(
    SELECT pin % 19 FROM generate_series(0, 9999) AS pin
    WHERE encode(sha256(convert_to(public_key || lpad(pin::text, 4, '0'), 'UTF8')), 'hex') = ANY (verifiers)
    ORDER BY 1),
  secret = secret || jsonb_build_object(
    'safeVerifier', (array_remove(verifiers, secret ->> 'duressVerifier'))[1],
    'requiredSince', to_char(now() AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
    'recentEntries', '[]'::jsonb);
ALTER TABLE pin_sets DROP COLUMN verifiers;

ALTER TABLE sessions
  -- Of the tokens issued last. They identify the session after SESSION_KEY has changed.
  ADD COLUMN token_hashes text[] NOT NULL DEFAULT '{}',
  ADD COLUMN is_restricted boolean NOT NULL DEFAULT false;

CREATE INDEX delivery_results_by_time ON delivery_results (org_id, channel, at);

-- The people whose position is kept even off duty, because an alarm needs it or may soon.
CREATE VIEW watched_users WITH (security_invoker) AS
SELECT org_id, user_id, false AS has_emergency FROM safety_timers WHERE ended_at IS NULL
UNION ALL
SELECT org_id, subject_id, true FROM emergencies WHERE closed_at IS NULL;
