export const PLACES_SCHEMA = `
  CREATE TABLE pois (
    org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
    id uuid NOT NULL,
    type text NOT NULL,
    name text NOT NULL,
    note text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    locality json,
    PRIMARY KEY (org_id, id)
  );

  CREATE TABLE assembly_points (
    org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
    id uuid NOT NULL,
    name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    locality json,
    PRIMARY KEY (org_id, id)
  );

  CREATE TABLE geofences (
    org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
    id uuid NOT NULL,
    name text NOT NULL,
    polygon jsonb NOT NULL,
    watched_user_ids uuid[] NOT NULL,
    created_by uuid,
    PRIMARY KEY (org_id, id)
  );

  -- geofence_id has no foreign key, because an event outlives its geofence.
  CREATE TABLE geofence_events (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    geofence_id uuid NOT NULL,
    geofence_name text NOT NULL,
    user_id uuid NOT NULL,
    user_name text NOT NULL,
    team_ids uuid[] NOT NULL,
    kind text NOT NULL,
    at timestamptz NOT NULL,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
  );
  CREATE INDEX geofence_events_by_user ON geofence_events (user_id);
`;
