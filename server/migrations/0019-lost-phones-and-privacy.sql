ALTER TABLE users ADD phone_lost_at timestamptz;

-- A lost phone's session is kept until the phone has wiped itself, so that a queued SOS still arrives.
ALTER TABLE sessions ADD is_lost boolean NOT NULL DEFAULT false;

ALTER TABLE orgs ADD requires_app_lock boolean NOT NULL DEFAULT false;

ALTER TABLE emergencies ADD is_subject_phone_lost boolean NOT NULL DEFAULT false;
