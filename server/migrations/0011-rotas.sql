-- users.oversees is "all" or a list of team ids. teams.overseer_ids is an index of it.
ALTER TABLE users ADD COLUMN oversees jsonb NOT NULL DEFAULT '[]';
ALTER TABLE teams
  ADD COLUMN overseer_ids uuid[] NOT NULL DEFAULT '{}',
  ADD COLUMN policy_ids jsonb NOT NULL DEFAULT '{}';

CREATE TABLE schedules (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  time_zone text NOT NULL,
  starts_at_local text NOT NULL,
  shift_length integer NOT NULL,
  shift_unit text NOT NULL,
  user_ids uuid[] NOT NULL,
  hours jsonb NOT NULL,
  overrides jsonb NOT NULL,
  on_duty jsonb,
  next_shifts jsonb NOT NULL,
  deadline_at timestamptz,
  PRIMARY KEY (org_id, id)
);
CREATE INDEX schedules_by_deadline ON schedules (deadline_at) WHERE deadline_at IS NOT NULL;

CREATE TABLE escalation_policies (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  steps jsonb NOT NULL,
  PRIMARY KEY (org_id, id)
);
