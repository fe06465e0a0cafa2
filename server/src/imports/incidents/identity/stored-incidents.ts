import type { Point } from '@safety/core/geography/position';
import { sql } from 'kysely';
import { formatUnquotedArray, prepareStatement } from '../../../database/connection';
import { cleanName } from '../../../formats/values/text';
import type { ImportContext } from '../../importer';
import { ID_SUFFIX_LENGTH } from './row-identity';

/** An imported incident, as far as it is needed to recognize its row. */
export interface StoredIncident extends Point {
  id: string;
  occurredAt: string;
  title: string;
  source: { name: string; externalId: string; correctedFields?: string[] };
}

const UUID_LENGTH = 36;
const COLUMNS = 'id, occurred_at AS "occurredAt", incidents.lat, incidents.lng, title, source';

/** Bounds the work for a file whose rows nearly all share one key. */
export const MAX_INCIDENTS_PER_PREFIX = 100;

const FIND_BY_EVENT = prepareStatement<StoredIncident>(`
  SELECT DISTINCT found.*
  FROM json_to_recordset($2) AS event(earliest timestamptz, latest timestamptz, lat float8, lng float8), LATERAL (
    SELECT ${COLUMNS} FROM incidents
    WHERE org_id = $1 AND source IS NOT NULL AND occurred_at BETWEEN earliest AND latest
      AND incidents.lat = event.lat AND incidents.lng = event.lng
    LIMIT 100
  ) AS found`);

const FIND_SOURCE = prepareStatement<object>(
  `SELECT FROM incidents WHERE org_id = $1 AND source ->> 'name' = $2 LIMIT 1`,
);

const FIND_ANY_SOURCE = prepareStatement<object>(
  'SELECT FROM incidents WHERE org_id = $1 AND source IS NOT NULL LIMIT 1',
);

export const getIdPrefix = (id: string): string => id.slice(0, -ID_SUFFIX_LENGTH);

/**
 * A prefix may be a whole id. The bounds are plain parameters and the statement is not prepared, because a cast
 * under row-level security, or a plan made while the table was empty, would scan the table for each prefix.
 */
export async function findByIdPrefix(
  { engine, orgId }: ImportContext,
  prefixes: string[],
): Promise<StoredIncident[]> {
  if (prefixes.length === 0) return [];
  const formatBounds = (digit: string): string =>
    formatUnquotedArray([...new Set(prefixes)].map((prefix) => prefix.padEnd(UUID_LENGTH, digit)));
  const { rows } = await engine.database.runInOrgScope(orgId, ({ db }) =>
    sql<StoredIncident>`
      SELECT found.*
      FROM unnest(${formatBounds('0')}::uuid[], ${formatBounds('f')}::uuid[]) AS bounds(low, high), LATERAL (
        SELECT ${sql.raw(COLUMNS)} FROM incidents WHERE org_id = ${orgId} AND id BETWEEN low AND high
        ORDER BY id LIMIT ${MAX_INCIDENTS_PER_PREFIX}
      ) AS found
      WHERE source IS NOT NULL`.execute(db),
  );
  return rows;
}

/** The incidents at exactly the position of one of `events`, and within `toleranceMs` of its time. */
export function findByEvent(
  { engine, orgId }: ImportContext,
  events: (Point & { occurredAt: string })[],
  toleranceMs = 0,
): Promise<StoredIncident[]> {
  const windows = events.map(({ lat, lng, occurredAt }) => {
    const time = Date.parse(occurredAt);
    return JSON.stringify({
      lat,
      lng,
      earliest: new Date(time - toleranceMs),
      latest: new Date(time + toleranceMs),
    });
  });
  return engine.database.runInOrgScope(orgId, (connection) =>
    connection.execute(FIND_BY_EVENT, [orgId, `[${[...new Set(windows)].join()}]`]),
  );
}

export async function hasIncidentsFrom(
  { engine, orgId }: ImportContext,
  sourceName: string,
): Promise<boolean> {
  const rows = await engine.database.runInOrgScope(orgId, (connection) =>
    connection.execute(FIND_SOURCE, [orgId, sourceName]),
  );
  return rows.length > 0;
}

export async function hasImportedIncidents({ engine, orgId }: ImportContext): Promise<boolean> {
  const rows = await engine.database.runInOrgScope(orgId, (connection) =>
    connection.execute(FIND_ANY_SOURCE, [orgId]),
  );
  return rows.length > 0;
}

/** A stored title may be the shortened first line of `text`. A row without text cannot contradict it. */
export function agreesWithTitle(text: string, { title }: StoredIncident): boolean {
  return text === '' || cleanName(text).startsWith(title.replace(/…$/, ''));
}
