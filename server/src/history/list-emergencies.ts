import type { EmergencyQuery, PageRequest, ResultPage } from '@safety/core/history/endpoints';
import type { EmergencySummary } from '@safety/core/history/reports';
import type { Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import type { Condition, VisibleQuery } from '../database/visibility';
import { createPage, matchAll, matchTimeSpan, matchWords } from './query-parts';

const IS_DRILL = sql`(emergencies.drill OR emergencies.outcome IS NOT DISTINCT FROM 'drill')`;

function buildEmergencyFilter(query: EmergencyQuery): Condition {
  return matchAll([
    matchTimeSpan('emergencies.openedAt', query),
    matchWords('emergencies.subjectName', query.text),
    query.kind && sql`emergencies.kind = ${query.kind}`,
    query.outcome && sql`emergencies.outcome = ${query.outcome}`,
    query.drill !== undefined && sql`${IS_DRILL} = ${query.drill}`,
  ]);
}

/** Newest first. A null `limit` reads every match. */
export async function readEmergencySummaries(
  { db }: Connection,
  emergencies: VisibleQuery<'emergency'>,
  limit: number | null = null,
): Promise<EmergencySummary[]> {
  const { rows } = await sql<EmergencySummary>`
    SELECT id, kind, state, subject_name, opened_at, closed_at, outcome, superseded_by_id, ${IS_DRILL} AS drill,
      entry.people #>> '{0,name}' AS acknowledged_by_name,
      CASE WHEN entry.at IS NOT NULL
        THEN greatest(0, extract(epoch FROM entry.at - opened_at) * 1000)::bigint
      END AS time_to_acknowledge_ms
    FROM (SELECT * FROM ${emergencies.selectAll()} AS emergencies ORDER BY opened_at DESC, id DESC LIMIT ${limit}) AS emergencies
    LEFT JOIN LATERAL (
      SELECT at, people FROM timeline_entries WHERE emergency_id = emergencies.id AND event = 'acknowledged'
      ORDER BY received_at, revision LIMIT 1
    ) AS entry ON true
    ORDER BY opened_at DESC, id DESC`.execute(db);
  return rows;
}

export async function listEmergencies(
  connection: Connection,
  viewer: Viewer,
  query: EmergencyQuery,
  { limit, cursor }: PageRequest,
): Promise<ResultPage<EmergencySummary>> {
  const visible = connection.selectVisible(viewer, 'emergency');
  const condition = matchAll([
    buildEmergencyFilter(query),
    cursor && sql`(opened_at, id) < ${visible.select(['openedAt', 'id']).where('id', '=', cursor)}`,
  ]);
  return createPage(await readEmergencySummaries(connection, visible.where(condition), limit + 1), limit);
}
