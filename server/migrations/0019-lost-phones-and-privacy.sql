ALTER TABLE users ADD phone_lost_at timestamptz, ADD is_number_lost boolean NOT NULL DEFAULT false;

-- A lost phone's session is kept until the phone has wiped itself, so that a queued SOS still arrives.
ALTER TABLE sessions ADD is_lost boolean NOT NULL DEFAULT false;

ALTER TABLE orgs ADD requires_app_lock boolean NOT NULL DEFAULT false;

ALTER TABLE emergencies ADD is_subject_phone_lost boolean NOT NULL DEFAULT false;

ALTER TABLE pois ADD team_ids uuid[] NOT NULL DEFAULT '{}';
ALTER TABLE assembly_points ADD team_ids uuid[] NOT NULL DEFAULT '{}';

CREATE TABLE access_notices (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  at timestamptz NOT NULL,
  readers jsonb NOT NULL,
  account_change text,
  changed_by jsonb,
  subject_ids uuid[] NOT NULL,
  PRIMARY KEY (org_id, id)
);
