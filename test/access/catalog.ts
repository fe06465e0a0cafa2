export function listTables(scenario) {
  return scenario.querySql(`
    SELECT relname AS name, relrowsecurity AND relforcerowsecurity AS "isForced",
      EXISTS (SELECT FROM pg_attribute WHERE attrelid = pg_class.oid AND attname = 'org_id') AS "hasOrgId"
    FROM pg_class
    WHERE relnamespace = current_schema()::regnamespace AND relkind IN ('r', 'p', 'v', 'm')
      -- Such a view is subject to the policies of its tables.
      AND reloptions IS DISTINCT FROM '{security_invoker=true}'
    ORDER BY relname`);
}
