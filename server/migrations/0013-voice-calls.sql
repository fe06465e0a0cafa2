ALTER TABLE channel_settings ADD COLUMN voice_service jsonb;

CREATE TABLE voice_calls (
  -- That of the delivery, so that a retry replaces its earlier attempt.
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  recipient_id uuid NOT NULL,
  -- Empty for an admin's test.
  emergency_ids uuid[] NOT NULL,
  attempt_number integer NOT NULL,
  placed_at timestamptz NOT NULL,
  is_discreet boolean NOT NULL,
  -- The service did not accept it, so it counts toward no limit.
  is_rejected boolean NOT NULL DEFAULT false,
  -- What was read out, which is all that the key acknowledges.
  announced jsonb NOT NULL DEFAULT '[]',
  is_acknowledged boolean NOT NULL DEFAULT false,
  has_ended boolean NOT NULL DEFAULT false
);
CREATE INDEX voice_calls_by_time ON voice_calls (org_id, placed_at);
CREATE INDEX voice_calls_by_recipient ON voice_calls (recipient_id, placed_at);

-- The calls that count toward the daily limit. A discreet one does not, because its subject can read the count.
CREATE FUNCTION count_daily_calls(for_org_id uuid, until timestamptz) RETURNS integer LANGUAGE sql STABLE AS $$
  SELECT count(*)::integer FROM voice_calls
  WHERE org_id = for_org_id AND placed_at > until - interval '24 hours' AND NOT is_rejected AND NOT is_discreet
$$;
