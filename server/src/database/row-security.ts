import type pg from 'pg';
import { StartupError } from '../startup-error';

export const SYSTEM_SCOPE = 'system';
const RESTRICTED_ROLE = 'workforce_safety_server';

/** A subquery, so that PostgreSQL evaluates it once per statement instead of once per row. */
const CURRENT_SCOPE_SQL = "(SELECT current_setting('safety.scope', true))";
const CURRENT_ORG_SQL = `(SELECT nullif(nullif(current_setting('safety.scope', true), ''), '${SYSTEM_SCOPE}')::uuid)`;

/**
 * Puts every table that lacks it under row-level security, so no migration can forget one.
 * A table without `org_id` is reachable only in the system scope.
 */
export const ENFORCE_ROW_SECURITY_SQL = `
  DO $enforce$
  DECLARE
    target record;
    condition text;
  BEGIN
    FOR target IN
      SELECT oid::regclass AS name,
        EXISTS (SELECT FROM pg_attribute WHERE attrelid = pg_class.oid AND attname = 'org_id') AS has_org_id
      FROM pg_class
      WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND NOT relforcerowsecurity
        AND oid <> ALL (current_setting('safety.foreign_tables')::oid[])
    LOOP
      condition := $sql$${CURRENT_SCOPE_SQL} = '${SYSTEM_SCOPE}'$sql$;
      IF target.has_org_id THEN
        condition := condition || $sql$ OR org_id = ${CURRENT_ORG_SQL}$sql$;
      END IF;
      EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY, FORCE ROW LEVEL SECURITY', target.name);
      EXECUTE format('CREATE POLICY scope ON %s USING (%s)', target.name, condition);
    END LOOP;
  END $enforce$`;

/** Records the tables that exist before migrating, which belong to an extension or another application. */
export const RECORD_FOREIGN_TABLES_SQL = `
  SELECT set_config('safety.foreign_tables', coalesce(array_agg(oid), '{}')::text, false)
  FROM pg_class
  WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND relname NOT LIKE 'kysely_migration%'`;

/** Returns the role to assume if the login role bypasses row-level security, or null if it does not. */
export async function prepareRestrictedRole(client: pg.ClientBase): Promise<string | null> {
  const { rows } = await client.query<{ rolsuper: boolean; rolbypassrls: boolean }>(
    'SELECT rolsuper, rolbypassrls FROM pg_roles WHERE rolname = current_user',
  );
  if (!rows[0]?.rolsuper) {
    if (!rows[0]?.rolbypassrls) return null;
    throw new StartupError(
      'The role in DATABASE_URL has BYPASSRLS, which disables tenant isolation. Use a role without it.',
    );
  }
  await client.query(`
    DO $$ BEGIN
      CREATE ROLE ${RESTRICTED_ROLE} NOLOGIN;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
    END $$;
    GRANT USAGE ON SCHEMA public TO ${RESTRICTED_ROLE};
    GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO ${RESTRICTED_ROLE}`);
  return RESTRICTED_ROLE;
}
