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
ALTER TABLE users DROP COLUMN push_session_id;
CREATE INDEX sessions_by_push_id ON sessions (push_id) WHERE push_id IS NOT NULL;

ALTER TABLE safety_timers
  ADD COLUMN is_texted boolean NOT NULL DEFAULT false,
  ADD COLUMN has_unconfirmed_alarm boolean NOT NULL DEFAULT false;
ALTER TABLE sos ADD COLUMN is_texted boolean NOT NULL DEFAULT false, ADD COLUMN located_at timestamptz;

CREATE TABLE texts (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  number text NOT NULL,
  user_id uuid,
  user_name text,
  kind text NOT NULL,
  text text NOT NULL,
  at timestamptz NOT NULL,
  verification text NOT NULL,
  emergency_id uuid,
  is_emergency_closed boolean NOT NULL,
  thread_id uuid,
  author jsonb,
  delivery_state text,
  is_coerced boolean NOT NULL,
  reply_class text,
  reader_ids uuid[] NOT NULL,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
);
CREATE INDEX texts_by_time ON texts (org_id, at);
CREATE INDEX texts_by_user ON texts (user_id, at) WHERE user_id IS NOT NULL;
CREATE INDEX outgoing_texts ON texts (number, at) WHERE kind = 'outgoing';
CREATE INDEX texts_by_emergency ON texts (emergency_id) WHERE emergency_id IS NOT NULL;
CREATE INDEX texts_by_thread ON texts (thread_id, at) WHERE thread_id IS NOT NULL;

CREATE TABLE text_threads (
  org_id uuid NOT NULL,
  id uuid NOT NULL,
  number text NOT NULL,
  user_id uuid,
  user_name text,
  is_call_for_help boolean NOT NULL,
  requester_id uuid,
  text_count integer NOT NULL,
  opened_at timestamptz NOT NULL,
  last_text_at timestamptz NOT NULL,
  ladder_started_at timestamptz,
  recipient_ids uuid[] NOT NULL,
  read_at timestamptz,
  read_by jsonb,
  deadline_at timestamptz,
  PRIMARY KEY (org_id, id),
  FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED,
  CONSTRAINT alerting_thread_has_deadline CHECK ((ladder_started_at IS NOT NULL AND read_at IS NULL) = (deadline_at IS NOT NULL))
);
CREATE INDEX unread_text_threads ON text_threads (number) WHERE read_at IS NULL;
CREATE INDEX text_threads_by_deadline ON text_threads (deadline_at) WHERE deadline_at IS NOT NULL;

-- One row for each sent text whose gateway has been given an address for its delivery report.
CREATE TABLE awaited_sms_reports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  delivery jsonb NOT NULL,
  is_discreet boolean NOT NULL,
  sent_at timestamptz NOT NULL
);
