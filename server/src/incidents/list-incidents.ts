import type { IncidentQuery } from '@safety/core/incidents/endpoints';
import type { Incident } from '@safety/core/incidents/records';
import { buildSearchTerms, type SearchTerm } from '@safety/core/incidents/search-terms';
import { redactRecord } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { sql, type RawBuilder } from 'kysely';
import type { Connection } from '../database/connection';
import { getSelectList } from '../database/record-store';
import { buildIncidentCondition, type ResolvedQuery } from './incident-condition';

export type IncidentKey = Pick<Incident, 'occurredAt' | 'id'>;

export interface PageRequest {
  limit: number;
  /** The last incident of the previous page. */
  after?: IncidentKey;
}

const RECORD_COLUMNS = sql.raw<Incident>(getSelectList('incident'));

/** Selects one row beyond `limit`, which shows whether another page follows. */
export function selectPage<Row>(
  connection: Connection,
  columns: RawBuilder<Row>,
  viewer: Viewer,
  query: ResolvedQuery,
  { limit, after }: PageRequest,
): RawBuilder<Row> {
  const followsCursor = after ? sql`AND (occurred_at, id) < (${after.occurredAt}, ${after.id})` : sql``;
  const visibleIncidents = connection
    .selectVisible(viewer, 'incident')
    .selectAll()
    .select(sql`xmin`.as('xmin'));
  return sql`
    SELECT ${columns} FROM ${visibleIncidents} AS incidents
    WHERE ${buildIncidentCondition(query)} ${followsCursor}
    ORDER BY occurred_at DESC, id DESC LIMIT ${sql.lit(limit + 1)}`;
}

/** The console shows English labels, and the phone shows those of the viewer's language. */
async function resolveText(connection: Connection, viewer: Viewer, text = ''): Promise<SearchTerm[]> {
  if (text === '') return [];
  const categories = await connection.selectVisible(viewer, 'category').selectAll().execute();
  return buildSearchTerms(text, { languages: ['en', viewer.language], categories });
}

/** One page of redacted incidents, newest first. */
export async function listIncidents(
  connection: Connection,
  viewer: Viewer,
  query: IncidentQuery,
  page: PageRequest,
): Promise<{ items: Incident[]; hasMore: boolean }> {
  const resolved = { ...query, terms: await resolveText(connection, viewer, query.text) };
  const { rows } = await selectPage(connection, RECORD_COLUMNS, viewer, resolved, page).execute(
    connection.db,
  );
  return {
    items: rows.slice(0, page.limit).map((row) => redactRecord(viewer, 'incident', row)),
    hasMore: rows.length > page.limit,
  };
}
