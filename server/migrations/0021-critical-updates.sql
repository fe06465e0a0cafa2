-- The latest change of an open critical record whose audience stayed the same, such as an SOS's new position.
-- It replaces a new row in `changes` for each topic. `seq` has no index, so that every update is HOT.
CREATE TABLE critical_updates (
  org_id uuid NOT NULL,
  record_id uuid NOT NULL,
  seq bigint NOT NULL,
  record_type text COLLATE "C" NOT NULL,
  topics text[] COLLATE "C" NOT NULL,
  PRIMARY KEY (org_id, record_id, record_type)
) WITH (fillfactor = 50);
