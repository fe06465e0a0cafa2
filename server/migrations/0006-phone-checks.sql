-- What each signed-in phone has reported about itself. A row ends with its session.
CREATE TABLE phone_checks (
  org_id uuid NOT NULL,
  session_id uuid NOT NULL,
  problems text[] NOT NULL DEFAULT '{}',
  geofence_keys uuid[] NOT NULL DEFAULT '{}',
  test_id uuid,
  test_started_at timestamptz,
  test_passed_at timestamptz,
  has_failed_test boolean NOT NULL DEFAULT false,
  PRIMARY KEY (org_id, session_id),
  FOREIGN KEY (org_id, session_id) REFERENCES sessions ON DELETE CASCADE
);
