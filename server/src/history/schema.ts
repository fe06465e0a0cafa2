import { AT_SEA } from '@safety/core/incidents/filters';
import { INVOLVED_PARTIES } from '@safety/core/incidents/records';

/** Each count column of `incident_counts`, and what one row of `incidents` adds to it. */
const COUNT_COLUMNS = [
  { name: 'incident_count', increment: '1' },
  ...INVOLVED_PARTIES.map((party) => ({
    name: `${party}_count`,
    increment: `('${party}' = ANY(parties))::int`,
  })),
];

export function formatCountColumns(formatColumn: (column: (typeof COUNT_COLUMNS)[number]) => string): string {
  return COUNT_COLUMNS.map(formatColumn).join(', ');
}

export const HISTORY_SCHEMA = `
  -- Verified incidents per UTC month. Parties are columns, so that an incident changes only one row.
  CREATE TABLE incident_counts (
    org_id uuid NOT NULL,
    month timestamptz NOT NULL,
    category_id uuid NOT NULL,
    country text COLLATE "C" NOT NULL,
    ${formatCountColumns(({ name }) => `${name} integer NOT NULL`)},
    PRIMARY KEY (org_id, month, country, category_id)
  ) WITH (fillfactor = 70);

  -- The argument is 1 to add the rows of the transition table "changed", or -1 to subtract them.
  CREATE FUNCTION update_incident_counts() RETURNS trigger LANGUAGE plpgsql AS $$
  DECLARE
    factor integer := TG_ARGV[0];
  BEGIN
    INSERT INTO incident_counts
    SELECT org_id, date_trunc('month', occurred_at, 'UTC'), category_id, coalesce(country_code, '${AT_SEA}'),
      ${formatCountColumns(({ increment }) => `factor * sum(${increment})`)}
    FROM changed WHERE status = 'verified' GROUP BY 1, 2, 3, 4
    ON CONFLICT (org_id, month, country, category_id) DO UPDATE
      SET ${formatCountColumns(({ name }) => `${name} = incident_counts.${name} + excluded.${name}`)};
    RETURN NULL;
  END $$;

  CREATE TRIGGER count_inserted AFTER INSERT ON incidents REFERENCING NEW TABLE AS changed
    FOR EACH STATEMENT EXECUTE FUNCTION update_incident_counts('1');
  CREATE TRIGGER count_updated_new AFTER UPDATE ON incidents REFERENCING NEW TABLE AS changed
    FOR EACH STATEMENT EXECUTE FUNCTION update_incident_counts('1');
  CREATE TRIGGER count_updated_old AFTER UPDATE ON incidents REFERENCING OLD TABLE AS changed
    FOR EACH STATEMENT EXECUTE FUNCTION update_incident_counts('-1');
  CREATE TRIGGER count_deleted AFTER DELETE ON incidents REFERENCING OLD TABLE AS changed
    FOR EACH STATEMENT EXECUTE FUNCTION update_incident_counts('-1');
`;
