import type {
  DurationStatistics,
  EmergencyStatistics,
  ResponseFigures,
  TimeSeries,
} from '@safety/core/history/figures';
import { chooseInterval, getPeriod, type TimeSpan } from '@safety/core/history/periods';
import type { Viewer } from '@safety/core/viewer';
import { groupBy, isNotNil, median, partition, sortBy } from 'es-toolkit';
import type { Connection } from '../database/connection';
import { matchOthersEmergencies } from '../emergencies/conditions';
import { readEmergencySummaries } from './list-emergencies';
import { loadManagerScope, readMusterSummaries, type MusterScope } from './list-musters';
import { matchTimeSpan } from './query-parts';

function summarizeDurations(durationsMs: (number | null)[]): DurationStatistics {
  const sorted = durationsMs.filter(isNotNil).sort((first, second) => first - second);
  return {
    count: durationsMs.length,
    timedCount: sorted.length,
    medianMs: sorted.length > 0 ? median(sorted) : null,
    percentile90Ms: sorted[Math.ceil(sorted.length * 0.9) - 1] ?? null,
  };
}

function buildFigures<Row extends { drill: boolean }, Statistics>(
  rows: Row[],
  getRowPeriod: (row: Row) => string,
  summarize: (rows: Row[]) => Statistics,
): ResponseFigures<Statistics> {
  function buildSeries(seriesRows: Row[]): TimeSeries<Statistics> {
    const periods = Object.entries(groupBy(seriesRows, getRowPeriod)).map(([period, periodRows]) => ({
      period,
      statistics: summarize(periodRows),
    }));
    return { total: summarize(seriesRows), periods: sortBy(periods, ['period']) };
  }
  const [drills, real] = partition(rows, ({ drill }) => drill);
  return { real: buildSeries(real), drills: buildSeries(drills) };
}

/** An admin's figures cover the organization; anyone else's, the emergencies that they may read. */
export async function readEmergencyFigures(
  connection: Connection,
  viewer: Viewer,
  span: TimeSpan,
): Promise<ResponseFigures<EmergencyStatistics>> {
  const emergencyQuery =
    viewer.role === 'admin'
      ? connection.db
          .selectFrom('emergencies')
          .where('orgId', '=', viewer.orgId)
          .where(matchOthersEmergencies(viewer.userId))
      : connection.selectVisible(viewer, 'emergency');
  const interval = chooseInterval(span);
  return buildFigures(
    await readEmergencySummaries(connection, emergencyQuery.where(matchTimeSpan('openedAt', span))),
    ({ openedAt }) => getPeriod(openedAt, interval),
    (emergencies) => ({
      ...summarizeDurations(emergencies.map(({ timeToAcknowledgeMs }) => timeToAcknowledgeMs)),
      outcomeCount: emergencies.filter(({ outcome }) => outcome !== null).length,
      falseAlarmCount: emergencies.filter(({ outcome }) => outcome === 'false_alarm').length,
    }),
  );
}

async function loadMusterScope(connection: Connection, viewer: Viewer): Promise<MusterScope> {
  if (viewer.role !== 'admin') return loadManagerScope(connection, viewer);
  const { db } = connection;
  return {
    requests: db.selectFrom('requests').where('orgId', '=', viewer.orgId),
    rosters: db.selectFrom('rosters').where('orgId', '=', viewer.orgId),
    responses: db.selectFrom('responses').where('orgId', '=', viewer.orgId),
    emergencies: db
      .selectFrom('emergencies')
      .where('orgId', '=', viewer.orgId)
      .where(matchOthersEmergencies(viewer.userId)),
  };
}

/** An admin's figures cover the organization; a manager's, their teams. Check-ins are not counted. */
export async function readMusterFigures(
  connection: Connection,
  viewer: Viewer,
  span: TimeSpan,
): Promise<ResponseFigures<DurationStatistics>> {
  const scope = await loadMusterScope(connection, viewer);
  const requests = scope.requests.where('kind', '=', 'muster').where(matchTimeSpan('createdAt', span));
  const interval = chooseInterval(span);
  return buildFigures(
    await readMusterSummaries(connection, { ...scope, requests }),
    ({ createdAt }) => getPeriod(createdAt, interval),
    (musters) => summarizeDurations(musters.map(({ timeToAccountMs }) => timeToAccountMs)),
  );
}
