export const CHANNELS_SCHEMA = `
  CREATE TABLE channel_settings (
    org_id uuid PRIMARY KEY REFERENCES orgs DEFERRABLE INITIALLY DEFERRED,
    id uuid NOT NULL CHECK (id = org_id),
    sms_gateway jsonb,
    inbound_sms_secret_hash text UNIQUE,
    reply_code_key text NOT NULL,
    webhooks jsonb NOT NULL
  );
`;
