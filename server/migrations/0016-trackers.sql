CREATE TABLE trackers (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  name text NOT NULL,
  identifier text NOT NULL,
  user_id uuid,
  PRIMARY KEY (org_id, id),
  UNIQUE (identifier, org_id) DEFERRABLE INITIALLY DEFERRED,
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
