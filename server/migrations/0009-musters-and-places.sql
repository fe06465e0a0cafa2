ALTER TABLE geofences ADD COLUMN alert_on text NOT NULL DEFAULT 'both';

-- A muster that was started offline can name an assembly point that has been deleted since.
CREATE TABLE deleted_assembly_points (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  lat double precision NOT NULL,
  lng double precision NOT NULL,
  PRIMARY KEY (org_id, id)
);

-- When each person last left a team. A muster that was started before then still counts them.
CREATE TABLE team_departures (
  org_id uuid NOT NULL,
  team_id uuid NOT NULL,
  user_id uuid NOT NULL,
  left_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, team_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

-- When a geofence last stopped watching each person. A crossing that was made before then is still accepted.
CREATE TABLE ended_geofence_watches (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  geofence_id uuid NOT NULL,
  name text NOT NULL,
  alert_on text NOT NULL,
  ended_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, user_id, geofence_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

-- The last managers of a deleted team keep its muster reports.
CREATE TABLE deleted_teams (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  id uuid NOT NULL,
  name text NOT NULL,
  manager_ids uuid[] NOT NULL,
  PRIMARY KEY (org_id, id)
);

-- Of a team that is already deleted, the only managers on record are those who sent its requests.
INSERT INTO deleted_teams (org_id, id, name, manager_ids)
SELECT org_id, asked.team_id, 'Unknown team', array_agg(DISTINCT created_by)
FROM requests, unnest(team_ids) AS asked(team_id)
WHERE NOT EXISTS (SELECT FROM teams WHERE teams.org_id = requests.org_id AND teams.id = asked.team_id)
GROUP BY org_id, asked.team_id;

-- The device or webhook that an audit entry is about. Its name is stored apart, so that it can be erased.
ALTER TABLE receipts ADD COLUMN part_id uuid;
CREATE TABLE audit_part_names (
  org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
  record_id uuid NOT NULL,
  part_id uuid NOT NULL,
  name text NOT NULL,
  PRIMARY KEY (org_id, record_id, part_id)
);

UPDATE alerts SET details = details || '{"isClosed": true}'
FROM requests
WHERE alerts.kind = 'request' AND requests.org_id = alerts.org_id AND requests.id = alerts.ref_id
  AND requests.closed_at IS NOT NULL;
