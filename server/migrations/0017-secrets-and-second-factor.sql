-- Names the key that seals new secrets. The key itself is never in the database.
CREATE TABLE secrets_key (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  key_id text NOT NULL
);

-- SQL has no key. So each stored secret waits here, with its id in its place, until a server gives the database one.
CREATE TABLE unsealed_secrets (
  id text PRIMARY KEY,
  purpose text NOT NULL,
  owner_id uuid NOT NULL,
  value jsonb NOT NULL
);

CREATE FUNCTION queue_for_sealing(purpose text, owner_id uuid, value jsonb) RETURNS text LANGUAGE sql STRICT AS $$
  INSERT INTO unsealed_secrets VALUES (gen_random_uuid(), purpose, owner_id, value) RETURNING id
$$;

ALTER TABLE channel_settings ADD COLUMN sealed_sms_gateway text;
UPDATE channel_settings SET
  sealed_sms_gateway = queue_for_sealing('sms gateway', org_id, nullif(sms_gateway, 'null')),
  webhooks = to_jsonb(ARRAY(
    SELECT (webhook - 'url' - 'secret') || jsonb_build_object(
      'host', lower(substring(webhook ->> 'url' FROM '//(?:[^/?#]*@)?([^/?#]*)')),
      'sealedTarget', queue_for_sealing('webhook', (webhook ->> 'id')::uuid, webhook - 'id' - 'name' - 'events'))
    FROM jsonb_array_elements(webhooks) AS webhook));
ALTER TABLE channel_settings DROP COLUMN sms_gateway;

-- The keys of recent entries go, because a search over 10,000 PINs could match them.
UPDATE pin_sets SET secret = jsonb_build_object(
  'sealedKeys', queue_for_sealing('pins', id, secret - 'requiredSince' - 'recentEntries'),
  'requiredSince', secret -> 'requiredSince',
  'recentEntries', to_jsonb(ARRAY(SELECT entry - 'key' FROM jsonb_array_elements(secret -> 'recentEntries') AS entry)));

ALTER TABLE pin_sets ADD COLUMN is_unreadable boolean NOT NULL DEFAULT false;

ALTER TABLE retired_pin_sets ADD COLUMN sealed_keys text;
UPDATE retired_pin_sets SET sealed_keys =
  queue_for_sealing('pins', id, jsonb_build_object('privateKey', private_key, 'duressVerifier', duress_verifier));
ALTER TABLE retired_pin_sets ALTER COLUMN sealed_keys SET NOT NULL, DROP COLUMN private_key, DROP COLUMN duress_verifier;

DROP FUNCTION queue_for_sealing;

-- Replaces each id from unsealed_secrets with its sealed value.
CREATE FUNCTION store_sealed_secrets(sealed_by_id jsonb) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  UPDATE channel_settings SET
    sealed_sms_gateway = coalesce(sealed_by_id ->> sealed_sms_gateway, sealed_sms_gateway),
    webhooks = to_jsonb(ARRAY(
      SELECT jsonb_set_lax(webhook, '{sealedTarget}', sealed_by_id -> (webhook ->> 'sealedTarget'), false, 'return_target')
      FROM jsonb_array_elements(webhooks) AS webhook));
  UPDATE pin_sets SET secret = jsonb_set(secret, '{sealedKeys}', sealed_by_id -> (secret ->> 'sealedKeys'))
  WHERE sealed_by_id ? (secret ->> 'sealedKeys');
  UPDATE retired_pin_sets SET sealed_keys = sealed_by_id ->> sealed_keys WHERE sealed_by_id ? sealed_keys;
  DELETE FROM unsealed_secrets;
END $$;

-- sealed_secret is the confirmed factor. sealed_enrollment is one that awaits its first code, and may replace it.
CREATE TABLE second_factors (
  org_id uuid NOT NULL,
  user_id uuid NOT NULL,
  sealed_secret text,
  recovery_code_hashes text[] NOT NULL DEFAULT '{}',
  last_used_step integer NOT NULL DEFAULT 0,
  sealed_enrollment text,
  attempt_count integer NOT NULL DEFAULT 0,
  attempted_at timestamptz,
  PRIMARY KEY (org_id, user_id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);

ALTER TABLE orgs ADD COLUMN second_factor_roles text[] NOT NULL DEFAULT '{}';
