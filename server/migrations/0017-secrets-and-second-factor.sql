-- Names the key that seals new secrets. The key itself is never in the database.
CREATE TABLE secrets_key (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  key_id text NOT NULL
);
