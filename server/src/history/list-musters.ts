import type { MusterQuery, PageRequest, ResultPage } from '@safety/core/history/endpoints';
import { getSafeSince, type MusterSummary } from '@safety/core/history/reports';
import type { Answer } from '@safety/core/musters/records';
import type { Viewer } from '@safety/core/viewer';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import { createPage, matchAll, matchTimeSpan, matchWords, type Condition } from './query-parts';
import { buildRequestCondition, buildResponseCondition, buildRosterCondition } from './request-condition';

/** The rows of each table that a summary counts. */
export type MusterScope = Record<'requests' | 'rosters' | 'responses', Condition>;

/** SQL counts the people who answered once. The rest need core's rules, and are in `histories`. */
interface SummaryRow extends Omit<MusterSummary, 'accountedCount' | 'timeToAccountMs'> {
  safeCount: number;
  lastSafeAt: string | null;
  histories: Answer[][] | null;
}

/** The rows of `requests` that match `query` and that `viewer` may read. */
export function buildMusterFilter(viewer: Viewer, query: MusterQuery): Condition {
  return matchAll([
    buildRequestCondition(viewer),
    matchTimeSpan('requests.createdAt', query),
    matchWords('requests.message', query.text),
    query.kind && sql`requests.kind = ${query.kind}`,
    query.teamId && sql`${query.teamId} = ANY(requests.team_ids)`,
    query.drill !== undefined && sql`requests.drill = ${query.drill}`,
  ]);
}

/** Counts only the people of the teams that `viewer` manages. */
export function buildManagerScope(viewer: Viewer, requests: Condition): MusterScope {
  return { requests, rosters: buildRosterCondition(viewer), responses: buildResponseCondition(viewer) };
}

function toSummary({ safeCount, lastSafeAt, histories, ...request }: SummaryRow): MusterSummary {
  const safeTimes = compact((histories ?? []).map(getSafeSince));
  const accountedCount = safeCount + safeTimes.length;
  const accountedAt = compact([lastSafeAt, ...safeTimes])
    .sort()
    .at(-1);
  const timeToAccountMs =
    accountedAt && accountedCount === request.totalCount
      ? Math.max(0, Date.parse(accountedAt) - Date.parse(request.createdAt))
      : null;
  return { ...request, accountedCount, timeToAccountMs };
}

/** Newest first. A null `limit` reads every match. */
export async function readMusterSummaries(
  { db }: Connection,
  scope: MusterScope,
  limit: number | null = null,
): Promise<MusterSummary[]> {
  const isOwnRoster = sql`rosters.request_id = requests.id AND ${scope.rosters}`;
  // A person can be on several rosters of one request, but expanding a roster is slow.
  const totalCount = sql`CASE WHEN cardinality(team_ids) = 1
    THEN (SELECT coalesce(sum(json_array_length(members)), 0) FROM rosters WHERE ${isOwnRoster})
    ELSE (SELECT count(DISTINCT member ->> 'userId') FROM rosters, json_array_elements(members) AS member
      WHERE ${isOwnRoster})
    END`;
  const { rows } = await sql<SummaryRow>`
    SELECT id, kind, message, drill, team_ids, created_by_name, created_at, closed_at,
      ${totalCount} AS total_count, answers.*
    FROM (SELECT * FROM requests WHERE ${scope.requests} ORDER BY created_at DESC, id DESC LIMIT ${limit}) AS requests,
      LATERAL (
        SELECT count(*) FILTER (WHERE is_safe AND is_only_answer) AS safe_count,
          max(at) FILTER (WHERE is_safe AND is_only_answer) AS last_safe_at,
          jsonb_agg(history) FILTER (WHERE NOT is_only_answer) AS histories
        FROM (
          SELECT at, history, answer = 'ok' AND NOT late AS is_safe, jsonb_array_length(history) = 1 AS is_only_answer
          FROM responses WHERE request_id = requests.id AND ${scope.responses}
        ) AS responses
      ) AS answers
    ORDER BY created_at DESC, id DESC`.execute(db);
  return rows.map(toSummary);
}

export async function listMusters(
  connection: Connection,
  viewer: Viewer,
  query: MusterQuery,
  { limit, cursor }: PageRequest,
): Promise<ResultPage<MusterSummary>> {
  const condition = matchAll([
    buildMusterFilter(viewer, query),
    cursor &&
      sql`(created_at, id) < (
        SELECT created_at, id FROM requests WHERE ${buildRequestCondition(viewer)} AND id = ${cursor})`,
  ]);
  return createPage(
    await readMusterSummaries(connection, buildManagerScope(viewer, condition), limit + 1),
    limit,
  );
}
