declare module '../database/tables' {
  interface Tables {
    presence: {
      orgId: string;
      userId: string;
      lat: number | null;
      lng: number | null;
      accuracyM: number | null;
      positionAt: string | null;
      batteryLevel: number | null;
      hasBackgroundLocation: boolean | null;
      hasNotifications: boolean | null;
      lastContactAt: string;
    };
  }
}

export const PRESENCE_SCHEMA = `
  CREATE TABLE presence (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    lat double precision,
    lng double precision,
    accuracy_m double precision,
    position_at timestamptz,
    battery_level double precision,
    has_background_location boolean,
    has_notifications boolean,
    last_contact_at timestamptz NOT NULL,
    -- The transaction that made the last change worth a signal. An index on it would prevent HOT updates.
    change_xid xid8 NOT NULL DEFAULT pg_current_xact_id(),
    PRIMARY KEY (org_id, user_id),
    FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
  ) WITH (fillfactor = 70);

  CREATE TABLE presence_subscriptions (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, user_id),
    FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
  );
`;
