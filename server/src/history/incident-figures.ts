import type { Breakdown, IncidentFigures } from '@safety/core/history/figures';
import { chooseInterval, splitAtMonths, type Interval } from '@safety/core/history/periods';
import type { IncidentQuery } from '@safety/core/incidents/endpoints';
import { AT_SEA } from '@safety/core/incidents/filters';
import { INVOLVED_PARTIES } from '@safety/core/incidents/records';
import type { Viewer } from '@safety/core/viewer';
import { compact, orderBy, sumBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Connection } from '../database/connection';
import type { VisibleQuery } from '../database/visibility';
import { buildIncidentCondition } from '../incidents/incident-condition';
import { formatCountColumns } from './count-columns';
import { matchAll, matchTimeSpan } from './query-parts';

type FiguresQuery = Pick<IncidentQuery, 'since' | 'until' | 'country' | 'category'>;

/** Exactly one of `period`, `country` and `categoryId` is set. */
interface GroupRow {
  period: string | null;
  country: string | null;
  categoryId: string | null;
  count: number;
  /** In the order of `INVOLVED_PARTIES`. */
  partyCounts: number[];
}

const COUNT_NAMES = sql.raw(formatCountColumns(({ name }) => name));
const COUNT_INCREMENTS = sql.raw(formatCountColumns(({ increment }) => increment));
const PARTY_SUMS = sql.raw(INVOLVED_PARTIES.map((party) => `sum(${party}_count)`).join(', '));

function selectMonthlyCounts(
  orgId: string,
  { country = [], category = [], ...span }: FiguresQuery,
): RawBuilder<unknown> {
  const condition = matchAll([
    sql`org_id = ${orgId}`,
    matchTimeSpan('month', span),
    country.length > 0 && sql`country = ANY(${country})`,
    category.length > 0 && sql`category_id = ANY(${category})`,
  ]);
  return sql`SELECT month, country, category_id, ${COUNT_NAMES} FROM incident_counts WHERE ${condition}`;
}

function selectIncidents(
  visibleIncidents: VisibleQuery<'incident'>,
  query: FiguresQuery,
  interval: Interval,
): RawBuilder<unknown> {
  return sql`
    SELECT date_trunc(${interval}, occurred_at), coalesce(country_code, ${AT_SEA}), category_id, ${COUNT_INCREMENTS}
    FROM ${visibleIncidents.selectAll()} AS incidents WHERE ${buildIncidentCondition({ ...query, status: ['verified'] })}`;
}

function sortBreakdown(breakdown: Breakdown): Breakdown {
  return orderBy(
    breakdown.filter(({ count }) => count > 0),
    ['count', 'value'],
    ['desc', 'asc'],
  );
}

/** Whole months come from `incident_counts`, so at most about 3 months of `incidents` are scanned. */
export async function readIncidentFigures(
  connection: Connection,
  viewer: Viewer,
  query: FiguresQuery,
): Promise<IncidentFigures> {
  const interval = chooseInterval(query);
  const { wholeMonths, remainders } =
    interval === 'month' ? splitAtMonths(query) : { wholeMonths: null, remainders: [query] };
  const sources = compact([
    wholeMonths && selectMonthlyCounts(viewer.orgId, { ...query, ...wholeMonths }),
    ...remainders.map((span) =>
      selectIncidents(connection.selectVisible(viewer, 'incident'), { ...query, ...span }, interval),
    ),
  ]);
  const { rows } = await sql<GroupRow>`
    SELECT period, country, category_id, sum(incident_count) AS count, ARRAY[${PARTY_SUMS}]::int[] AS party_counts
    FROM (${sql.join(sources, sql` UNION ALL `)}) AS counts(period, country, category_id, ${COUNT_NAMES})
    GROUP BY GROUPING SETS (period, country, category_id)
    HAVING sum(incident_count) > 0
    ORDER BY period`.execute(connection.db);

  const periods = rows.flatMap(({ period, ...row }) => (period ? [{ ...row, period }] : []));
  const getBreakdown = (dimension: 'country' | 'categoryId'): Breakdown =>
    sortBreakdown(rows.flatMap(({ [dimension]: value, count }) => (value ? [{ value, count }] : [])));
  return {
    count: sumBy(periods, ({ count }) => count),
    periods: periods.map(({ period, count }) => ({ period, count })),
    countries: getBreakdown('country'),
    categories: getBreakdown('categoryId'),
    parties: sortBreakdown(
      INVOLVED_PARTIES.map((value, index) => ({
        value,
        count: sumBy(periods, ({ partyCounts }) => partyCounts[index] ?? 0),
      })),
    ),
  };
}
