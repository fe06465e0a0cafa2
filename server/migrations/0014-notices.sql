ALTER TABLE requests
  ADD COLUMN audience_team_ids uuid[] NOT NULL DEFAULT '{}',
  ADD COLUMN area jsonb,
  ADD COLUMN include_unknown boolean NOT NULL DEFAULT true,
  ADD COLUMN translations jsonb NOT NULL DEFAULT '{}',
  ADD COLUMN urgent boolean NOT NULL DEFAULT false,
  ADD COLUMN expires_at timestamptz,
  ADD COLUMN deadline_at timestamptz,
  ADD COLUMN fallback_manager_id uuid,
  ADD COLUMN merged_ids uuid[] NOT NULL DEFAULT '{}',
  ADD COLUMN broadcast_team_ids uuid[] NOT NULL DEFAULT '{}';
CREATE INDEX requests_by_deadline ON requests (deadline_at) WHERE deadline_at IS NOT NULL;
CREATE INDEX merged_check_ins ON requests (org_id) WHERE merged_ids <> '{}';
CREATE INDEX standing_notices ON requests (org_id) WHERE kind = 'notice' AND closed_at IS NULL;

ALTER TABLE rosters ADD COLUMN fallback_manager_id uuid, ADD COLUMN is_standing boolean NOT NULL DEFAULT false;
ALTER TABLE responses ADD COLUMN fallback_manager_id uuid, ADD COLUMN is_standing boolean NOT NULL DEFAULT false;
ALTER TABLE rosters ADD COLUMN located_at timestamptz;
ALTER TABLE roster_memberships ADD COLUMN located_at timestamptz;
ALTER TABLE responses ADD COLUMN located_at timestamptz;
ALTER TABLE visitors ADD COLUMN fallback_manager_id uuid;
-- A send would compress its roster while it holds the organization's lock.
ALTER TABLE rosters ALTER COLUMN members SET STORAGE EXTERNAL;

-- A fan-out walks one request's members, and their alerts, in order of user id.
ALTER TABLE roster_memberships
  DROP CONSTRAINT roster_memberships_pkey,
  ADD PRIMARY KEY (request_id, user_id, team_id, org_id);
DROP INDEX alerts_by_ref;
CREATE INDEX alerts_by_ref ON alerts (ref_id, recipient_id);

CREATE TABLE request_fan_outs (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  last_user_id uuid NOT NULL,
  deadline_at timestamptz NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, id) REFERENCES requests DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE request_templates (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  kind text NOT NULL,
  message text NOT NULL,
  translations jsonb NOT NULL,
  urgent boolean NOT NULL,
  created_by uuid NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

-- A request that was sent before this time is still accepted. It is null for the teams deleted so far.
ALTER TABLE deleted_teams ADD COLUMN deleted_at timestamptz;
