export const INCIDENTS_SCHEMA = `
  CREATE TABLE categories (
    org_id uuid NOT NULL REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
    id uuid NOT NULL,
    name text NOT NULL,
    definition text NOT NULL,
    active boolean NOT NULL,
    PRIMARY KEY (org_id, id)
  );

  CREATE TABLE incidents (
    org_id uuid NOT NULL,
    id uuid NOT NULL,
    category_id uuid NOT NULL,
    severity smallint NOT NULL,
    title text NOT NULL,
    notes text NOT NULL,
    parties text[] NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    country_code text COLLATE "C",
    locality jsonb,
    occurred_at timestamptz NOT NULL,
    reported_at timestamptz NOT NULL,
    reporter_id uuid,
    reporter_name text,
    hide_reporter boolean NOT NULL,
    photo_urls text[] NOT NULL,
    status text NOT NULL,
    reason text,
    updates jsonb NOT NULL,
    source jsonb,
    area jsonb,
    in_force_until timestamptz,
    PRIMARY KEY (org_id, id),
    FOREIGN KEY (org_id, category_id) REFERENCES categories DEFERRABLE INITIALLY DEFERRED
  );
  CREATE INDEX incidents_by_time ON incidents (org_id, occurred_at, id);
  CREATE INDEX incidents_by_country ON incidents (org_id, country_code, occurred_at, id);
  CREATE INDEX incidents_by_reporter ON incidents (reporter_id) WHERE reporter_id IS NOT NULL;

  CREATE TABLE photo_checks (
    org_id uuid NOT NULL,
    url text NOT NULL,
    incident_id uuid NOT NULL,
    due_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, url)
  );
`;
