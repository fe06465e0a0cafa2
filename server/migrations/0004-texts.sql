-- A person needs an email address or a phone number. An erased person has neither.
ALTER TABLE users ALTER COLUMN email DROP NOT NULL;
UPDATE users SET email = NULL WHERE email = '';

-- The server rewrites stored numbers in E.164 when it starts, because that takes libphonenumber.
ALTER TABLE orgs ADD COLUMN phone_country text, ADD COLUMN has_sms_gateway boolean NOT NULL DEFAULT false;
ALTER TABLE teams ADD COLUMN phone_country text;
UPDATE orgs SET has_sms_gateway = true WHERE id IN (SELECT org_id FROM channel_settings WHERE sms_gateway IS NOT NULL);

-- Each session has its own push token. sessions.push_id is an index of users.push_registrations.
ALTER TABLE users ADD COLUMN push_registrations jsonb NOT NULL DEFAULT '[]';
UPDATE users
SET push_registrations = jsonb_build_array(
  jsonb_build_object('pushId', push_id, 'platform', push_platform, 'sessionId', push_session_id))
WHERE push_id IS NOT NULL;
DROP INDEX users_by_push_id;

ALTER TABLE sessions
  ADD COLUMN push_id text,
  -- Two version 4 UUIDs hold 244 random bits, and need no extension.
  ADD COLUMN text_signing_key text NOT NULL DEFAULT translate(concat(gen_random_uuid(), gen_random_uuid()), '-', '');
UPDATE sessions SET push_id = users.push_id
FROM users WHERE (users.org_id, users.push_session_id) = (sessions.org_id, sessions.id);
CREATE INDEX sessions_by_push_id ON sessions (push_id) WHERE push_id IS NOT NULL;
