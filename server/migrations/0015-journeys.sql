-- A journey or a tracker can be the subject of an emergency.
ALTER TABLE emergencies
  DROP CONSTRAINT emergencies_org_id_subject_id_fkey,
  ADD COLUMN subject_type text NOT NULL DEFAULT 'user',
  ADD COLUMN traveller_ids uuid[] NOT NULL DEFAULT '{}';
CREATE INDEX open_emergencies_with_travellers ON emergencies (org_id) WHERE closed_at IS NULL AND traveller_ids <> '{}';

-- The travellers and trackers of the journeys that are under way.
CREATE TABLE journey_members (
  org_id uuid NOT NULL,
  member_id uuid NOT NULL,
  journey_id uuid NOT NULL,
  is_tracker boolean NOT NULL,
  PRIMARY KEY (member_id, org_id, journey_id)
);
CREATE INDEX journey_members_by_journey ON journey_members (journey_id);

ALTER TABLE teams ADD COLUMN requires_journey_approval boolean NOT NULL DEFAULT false;

CREATE TABLE journeys (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  title text NOT NULL,
  vehicle text,
  user_ids uuid[] NOT NULL,
  user_names text[] NOT NULL,
  visitor_names text[] NOT NULL,
  tracker_ids uuid[] NOT NULL,
  waypoints json NOT NULL,
  revision integer NOT NULL,
  received_at timestamptz NOT NULL,
  state text NOT NULL,
  departed_at timestamptz,
  ended_at timestamptz,
  log jsonb NOT NULL,
  team_ids uuid[] NOT NULL,
  needs_approval boolean NOT NULL,
  approved_by jsonb,
  on_duty_ids uuid[] NOT NULL,
  pin_sets json NOT NULL,
  texting_user_ids uuid[] NOT NULL,
  alert_at timestamptz,
  alarm json,
  emergency jsonb,
  disclosed_to_ids uuid[] NOT NULL,
  deadline_at timestamptz,
  PRIMARY KEY (org_id, id),
  CONSTRAINT journey_under_way_has_deadline CHECK ((state = 'under_way') = (deadline_at IS NOT NULL))
);
CREATE INDEX journeys_by_deadline ON journeys (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX journeys_by_end ON journeys (org_id, ended_at);

-- A journey whose emergency outlasts it keeps its members, whose positions that emergency needs.
CREATE FUNCTION has_members(journey journeys) RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT journey.departed_at IS NOT NULL AND (journey.ended_at IS NULL OR (journey.emergency @> '{"isOpen": true}') IS TRUE)
$$;
CREATE FUNCTION update_journey_members() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM journey_members WHERE journey_id = NEW.id AND org_id = NEW.org_id;
  IF has_members(NEW) THEN
    INSERT INTO journey_members
    SELECT NEW.org_id, id, NEW.id, id <> ALL (NEW.user_ids) FROM unnest(NEW.user_ids || NEW.tracker_ids) AS id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER index_inserted AFTER INSERT ON journeys
  FOR EACH ROW WHEN (has_members(NEW)) EXECUTE FUNCTION update_journey_members();
CREATE TRIGGER index_updated AFTER UPDATE ON journeys
  FOR EACH ROW WHEN (has_members(OLD) <> has_members(NEW)) EXECUTE FUNCTION update_journey_members();

-- The newest position that each traveller or tracker reported in each minute of a journey.
CREATE TABLE journey_points (
  org_id uuid NOT NULL,
  journey_id uuid NOT NULL,
  member_id uuid NOT NULL,
  minute timestamptz NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  accuracy_m double precision,
  at timestamptz NOT NULL,
  battery_level double precision,
  PRIMARY KEY (journey_id, minute, member_id, org_id)
);

CREATE OR REPLACE VIEW watched_users WITH (security_invoker) AS
SELECT org_id, user_id, false AS has_emergency FROM safety_timers WHERE ended_at IS NULL
UNION ALL
SELECT org_id, subject_id, true FROM emergencies WHERE closed_at IS NULL
UNION ALL
SELECT org_id, member_id, false FROM journey_members;
