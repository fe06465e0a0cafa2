import { SAFE_OUTCOMES } from '@safety/core/emergencies/causes';
import type { MusterQuery, PageRequest, ResultPage } from '@safety/core/history/endpoints';
import { getSafeSince, type MusterSummary } from '@safety/core/history/reports';
import { ALARM_FIELDS } from '@safety/core/musters/alarms';
import type { Answer } from '@safety/core/musters/records';
import type { Viewer } from '@safety/core/viewer';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { Connection } from '../database/connection';
import type { Condition, VisibleQuery } from '../database/visibility';
import { includeDeletedTeams } from './deleted-teams';
import { createPage, matchAll, matchTimeSpan, matchWords } from './query-parts';

/** The rows of each table that a summary counts. */
export interface MusterScope {
  requests: VisibleQuery<'request'>;
  rosters: VisibleQuery<'roster'>;
  responses: VisibleQuery<'response'>;
  emergencies: VisibleQuery<'emergency'>;
}

/** SQL counts the people who answered once. The rest need core's rules, and are in `histories`. */
interface SummaryRow extends Omit<MusterSummary, 'accountedCount' | 'timeToAccountMs'> {
  safeCount: number;
  lastSafeAt: string | null;
  histories: Answer[][] | null;
}

const TEAM_NAMES = sql`ARRAY(
  SELECT name FROM teams WHERE org_id = requests.org_id AND id = ANY(requests.team_ids)
  UNION SELECT name FROM deleted_teams WHERE org_id = requests.org_id AND id = ANY(requests.team_ids)
  ORDER BY name)`;

function buildMusterFilter(query: MusterQuery): Condition {
  return matchAll([
    matchTimeSpan('requests.createdAt', query),
    matchWords('requests.message', query.text),
    query.kind && sql`requests.kind = ${query.kind}`,
    query.teamId && sql`${query.teamId} = ANY(requests.team_ids)`,
    query.drill !== undefined && sql`requests.drill = ${query.drill}`,
  ]);
}

/** Counts only the people of the teams that `manager` manages, or managed until they were deleted. */
export async function loadManagerScope(
  connection: Connection,
  manager: Viewer,
): Promise<MusterScope & { visitors: VisibleQuery<'visitor'> }> {
  const viewer = await includeDeletedTeams(connection, manager);
  const managedTeamIds = sql<string[]>`${viewer.managedTeamIds}::uuid[]`;
  return {
    requests: connection
      .selectVisible(viewer, 'request')
      .where('kind', '<>', 'notice')
      .where('teamIds', '&&', managedTeamIds),
    rosters: connection.selectVisible(viewer, 'roster'),
    responses: connection.selectVisible(viewer, 'response').where('rosterTeamIds', '&&', managedTeamIds),
    emergencies: connection.selectVisible(viewer, 'emergency'),
    visitors: connection.selectVisible(viewer, 'visitor'),
  };
}

/** The emergencies that are a `PersonAlarm`. */
export function selectAlarms({ emergencies }: MusterScope): VisibleQuery<'emergency'> {
  return emergencies.where(
    sql<boolean>`NOT drill AND (closed_at IS NULL OR outcome <> ALL(${SAFE_OUTCOMES}))`,
  );
}

/** One row for each of `listSubjectUserIds`. */
const SUBJECT_USER_ID = sql`unnest(CASE WHEN subject_type = 'user' THEN ARRAY[subject_id] ELSE traveller_ids END)`;

/** `findOutrankingAlarm` in SQL. */
const HAS_OUTRANKING_ALARM = sql`EXISTS (
  SELECT FROM alarms WHERE alarms.user_id = responses.user_id
    AND NOT (alarms.kind = 'help' AND alarms.ref_id = requests.id AND alarms.outcome IS NULL)
    AND (requests.closed_at IS NULL OR alarms.opened_at <= requests.closed_at)
    AND (alarms.outcome IS NULL OR (alarms.outcome = 'died' AND alarms.subject_type = 'user')
      OR alarms.closed_at >= responses.at))`;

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
  const rosters = scope.rosters.select('members').where(sql<boolean>`request_id = requests.id`);
  // A person can be on several rosters of one request, but expanding a roster is slow.
  const totalCount = sql`CASE WHEN cardinality(team_ids) = 1
    THEN (SELECT coalesce(sum(json_array_length(members)), 0) FROM ${rosters} AS rosters)
    ELSE (SELECT count(DISTINCT member ->> 'userId') FROM ${rosters} AS rosters, json_array_elements(members) AS member)
    END`;
  const { rows } = await sql<SummaryRow>`
    WITH alarms AS MATERIALIZED ${selectAlarms(scope).select(ALARM_FIELDS).select(SUBJECT_USER_ID.as('userId'))}
    SELECT id, kind, message, drill, team_ids, created_by_name, created_at, closed_at,
      ${TEAM_NAMES} AS team_names, ${totalCount} AS total_count, answers.*
    FROM (SELECT * FROM ${scope.requests.selectAll()} AS requests ORDER BY created_at DESC, id DESC LIMIT ${limit}) AS requests,
      LATERAL (
        SELECT count(*) FILTER (WHERE is_safe AND is_only_answer) AS safe_count,
          max(at) FILTER (WHERE is_safe AND is_only_answer) AS last_safe_at,
          jsonb_agg(history) FILTER (WHERE NOT is_only_answer) AS histories
        FROM (
          SELECT at, history, answer = 'ok' AND NOT late AS is_safe, jsonb_array_length(history) = 1 AS is_only_answer
          FROM ${scope.responses.selectAll()} AS responses
          WHERE request_id = requests.id AND NOT ${HAS_OUTRANKING_ALARM}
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
  const scope = await loadManagerScope(connection, viewer);
  const requests = scope.requests.where(
    matchAll([
      buildMusterFilter(query),
      cursor &&
        sql`(created_at, id) < ${scope.requests.select(['createdAt', 'id']).where('id', '=', cursor)}`,
    ]),
  );
  return createPage(await readMusterSummaries(connection, { ...scope, requests }, limit + 1), limit);
}
