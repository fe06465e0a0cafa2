declare module '../database/tables' {
  interface Tables {
    passwordLinks: { orgId: string; userId: string; tokenHash: string; expiresAt: string };
  }
}

export const ADMINISTRATION_SCHEMA = `
  CREATE TABLE password_links (
    org_id uuid NOT NULL,
    user_id uuid NOT NULL,
    token_hash text NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (org_id, user_id),
    FOREIGN KEY (org_id, user_id) REFERENCES users DEFERRABLE INITIALLY DEFERRED
  );

  -- Any change of password, email or organization voids the user's link, whichever command makes it.
  CREATE FUNCTION void_password_link() RETURNS trigger LANGUAGE plpgsql AS $$
  BEGIN
    DELETE FROM password_links WHERE org_id = OLD.org_id AND user_id = OLD.user_id;
    RETURN NULL;
  END $$;
  CREATE TRIGGER void_password_link AFTER UPDATE OR DELETE ON credentials
    FOR EACH ROW WHEN (OLD.user_id IS NOT NULL) EXECUTE FUNCTION void_password_link();
`;
