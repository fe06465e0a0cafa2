import { DEFAULT_PAGE_SIZE, type IncidentQuery } from '@safety/core/incidents/endpoints';
import type { Viewer } from '@safety/core/viewer';
import { memoize } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { prepareStatement, type Connection } from '../database/connection';
import { getSelectList } from '../database/record-store';
import { selectPage, type PageRequest } from './list-incidents';
import {
  VERSION_SQL,
  type SerializedIncident,
  type SerializedIncidentCache,
  type VersionedIncident,
} from './serialized-incidents';

const RECORD_COLUMNS = sql.raw<VersionedIncident>(`${getSelectList('incident')}, ${VERSION_SQL}`);
const VERSION_COLUMNS = sql.raw<{ version: string }>(`id, occurred_at AS "occurredAt", ${VERSION_SQL}`);
const FEED_FILTERS = ['country', 'since'];
const MAX_FEED_COUNTRIES = 4;

const getFeedStatement = memoize((text: string) => prepareStatement<unknown>(text));

/** Feed queries have few distinct texts, and each has one best plan whatever the values, so they are prepared. */
export function isFeedQuery(query: IncidentQuery, { limit }: PageRequest): boolean {
  return (
    limit === DEFAULT_PAGE_SIZE &&
    Object.keys(query).every((filter) => FEED_FILTERS.includes(filter)) &&
    (query.country?.length ?? 0) <= MAX_FEED_COUNTRIES
  );
}

/** Merges one scan of `incidents_by_country` per country, so that no rows are sorted. */
function selectFeedPage<Row>(
  connection: Connection,
  columns: RawBuilder<Row>,
  viewer: Viewer,
  query: IncidentQuery,
  page: PageRequest,
): RawBuilder<Row> {
  if (!query.country || query.country.length <= 1)
    return selectPage(connection, columns, viewer, query, page);
  const scans = query.country.map(
    (country) => sql`(${selectPage(connection, columns, viewer, { ...query, country: [country] }, page)})`,
  );
  return sql`${sql.join(scans, sql` UNION ALL `)} ORDER BY "occurredAt" DESC, id DESC LIMIT ${sql.lit(page.limit + 1)}`;
}

async function executePrepared<Row>(connection: Connection, query: RawBuilder<Row>): Promise<Row[]> {
  const compiled = query.compile(connection.db);
  return (await connection.execute(getFeedStatement(compiled.sql), [...compiled.parameters])) as Row[];
}

/** The rows of `selectPage`, not yet redacted. The database always decides which; the cache only saves loading them. */
export async function readFeed(
  connection: Connection,
  cache: SerializedIncidentCache,
  viewer: Viewer,
  query: IncidentQuery,
  page: PageRequest,
): Promise<SerializedIncident[]> {
  const selectColumns = <Row>(columns: RawBuilder<Row>): RawBuilder<Row> =>
    selectFeedPage(connection, columns, viewer, query, page);
  // One row costs the driver far less than one for each incident.
  const [row] = await executePrepared(
    connection,
    sql<{ versions: string[] }>`
      SELECT to_json(ARRAY(SELECT version FROM (${selectColumns(VERSION_COLUMNS)}) AS page)) AS versions`,
  );
  const cachedIncidents = row && cache.getAll(viewer.orgId, row.versions);
  if (cachedIncidents) return cachedIncidents;
  const incidents = await executePrepared(connection, selectColumns(RECORD_COLUMNS));
  return incidents.map((incident) => cache.add(incident));
}
