import { DEFAULT_PAGE_SIZE, type IncidentQuery } from '@safety/core/incidents/endpoints';
import type { Incident } from '@safety/core/incidents/records';
import { redactRecord } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { memoize } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import { prepareStatement, type Connection } from '../database/connection';
import { getSelectList } from '../database/record-store';
import { buildIncidentCondition } from './incident-condition';

export type IncidentKey = Pick<Incident, 'occurredAt' | 'id'>;

export interface PageRequest {
  limit: number;
  /** The last incident of the previous page. */
  after?: IncidentKey;
}

const SELECT_LIST = sql.raw(getSelectList('incident'));
const FEED_FILTERS = ['country', 'since'];
const MAX_FEED_COUNTRIES = 4;

const getFeedStatement = memoize((text: string) => prepareStatement<Incident>(text));

/** Feed queries have few distinct texts, and each has one best plan whatever the values, so they are prepared. */
function isFeedQuery(query: IncidentQuery, { limit }: PageRequest): boolean {
  return (
    limit === DEFAULT_PAGE_SIZE &&
    Object.keys(query).every((filter) => FEED_FILTERS.includes(filter)) &&
    (query.country?.length ?? 0) <= MAX_FEED_COUNTRIES
  );
}

/** Selects one row beyond `limit`, which shows whether another page follows. */
function selectPage(
  viewer: Viewer,
  query: IncidentQuery,
  { limit, after }: PageRequest,
): RawBuilder<Incident> {
  const followsCursor = after ? sql`AND (occurred_at, id) < (${after.occurredAt}, ${after.id})` : sql``;
  return sql`
    SELECT ${SELECT_LIST} FROM incidents WHERE ${buildIncidentCondition(viewer, query)} ${followsCursor}
    ORDER BY occurred_at DESC, id DESC LIMIT ${sql.lit(limit + 1)}`;
}

/** Merges one scan of `incidents_by_country` per country, so that no rows are sorted. */
function selectFeedPage(viewer: Viewer, query: IncidentQuery, page: PageRequest): RawBuilder<Incident> {
  if (!query.country || query.country.length <= 1) return selectPage(viewer, query, page);
  const scans = query.country.map(
    (country) => sql`(${selectPage(viewer, { ...query, country: [country] }, page)})`,
  );
  return sql`${sql.join(scans, sql` UNION ALL `)} ORDER BY "occurredAt" DESC, id DESC LIMIT ${sql.lit(page.limit + 1)}`;
}

async function fetchRows(
  connection: Connection,
  viewer: Viewer,
  query: IncidentQuery,
  page: PageRequest,
): Promise<Incident[]> {
  if (!isFeedQuery(query, page)) return (await selectPage(viewer, query, page).execute(connection.db)).rows;
  const compiled = selectFeedPage(viewer, query, page).compile(connection.db);
  return connection.execute(getFeedStatement(compiled.sql), [...compiled.parameters]);
}

/** One page of redacted incidents, newest first. */
export async function listIncidents(
  connection: Connection,
  viewer: Viewer,
  query: IncidentQuery,
  page: PageRequest,
): Promise<{ items: Incident[]; hasMore: boolean }> {
  const rows = await fetchRows(connection, viewer, query, page);
  return {
    items: rows.slice(0, page.limit).map((row) => redactRecord(viewer, 'incident', row)),
    hasMore: rows.length > page.limit,
  };
}
