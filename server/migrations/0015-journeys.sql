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
