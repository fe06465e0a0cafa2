export const TIMERS_SCHEMA = `
  CREATE TABLE safety_timers (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    user_name text NOT NULL,
    team_ids uuid[] NOT NULL,
    progress jsonb,
    task text NOT NULL,
    state text NOT NULL,
    started_at timestamptz NOT NULL,
    minutes integer NOT NULL,
    repeats boolean NOT NULL,
    interval_number integer NOT NULL,
    last_check_in_at timestamptz,
    due_at timestamptz NOT NULL,
    extensions integer NOT NULL,
    alert_at timestamptz,
    ended_at timestamptz,
    team_alerted_at timestamptz,
    escalated_at timestamptz,
    acknowledged_by uuid,
    deadline_at timestamptz,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT running_timer_has_deadline CHECK ((state = 'running') = (deadline_at IS NOT NULL))
  );
  CREATE UNIQUE INDEX one_open_timer_per_user ON safety_timers (user_id, org_id) WHERE ended_at IS NULL;
  CREATE INDEX safety_timers_by_user ON safety_timers (user_id);
  CREATE INDEX safety_timers_by_deadline ON safety_timers (deadline_at) WHERE deadline_at IS NOT NULL;
`;
