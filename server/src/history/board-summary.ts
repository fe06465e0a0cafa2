import {
  getBoardPeriodSpan,
  getPreviousBoardPeriod,
  type BoardSummary,
  type ImpactCounts,
  type PeriodSummary,
} from '@safety/core/history/board-summary';
import type { TimeSpan } from '@safety/core/history/periods';
import { AT_SEA } from '@safety/core/incidents/filters';
import type { Viewer } from '@safety/core/viewer';
import { groupBy, mapValues, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import { countOverdueActions } from '../cases/overdue-actions';
import type { Connection } from '../database/connection';
import { buildIncidentCondition } from '../incidents/incident-condition';
import { readEmergencyFigures, readMusterFigures } from './response-figures';

interface ImpactRow extends ImpactCounts {
  countryCode: string | null;
  severity: number;
}

function sumCounts(rows: ImpactRow[]): ImpactCounts {
  return {
    incidentCount: sumBy(rows, (row) => row.incidentCount),
    affectedCount: sumBy(rows, (row) => row.affectedCount),
    injuredCount: sumBy(rows, (row) => row.injuredCount),
    nearMissCount: sumBy(rows, (row) => row.nearMissCount),
    unstatedCount: sumBy(rows, (row) => row.unstatedCount),
  };
}

async function countIncidents(
  connection: Connection,
  viewer: Viewer,
  span: TimeSpan,
): Promise<PeriodSummary['incidents']> {
  const { rows } = await sql<ImpactRow>`
    SELECT country_code, severity, count(*) AS incident_count, sum(injured_count) AS injured_count,
      count(*) FILTER (WHERE impact = 'affected') AS affected_count,
      count(*) FILTER (WHERE impact = 'near_miss') AS near_miss_count,
      count(*) FILTER (WHERE impact IS NULL AND source IS NULL) AS unstated_count
    FROM ${connection.selectVisible(viewer, 'incident').selectAll()} AS incidents
    WHERE ${buildIncidentCondition({ ...span, status: ['verified'] })}
    GROUP BY country_code, severity`.execute(connection.db);
  const rowsByCountry = groupBy(rows, ({ countryCode }) => countryCode ?? AT_SEA);
  const rowsBySeverity = groupBy(rows, ({ severity }) => severity);
  return {
    total: sumCounts(rows),
    byCountry: mapValues(rowsByCountry, sumCounts),
    bySeverity: mapValues(rowsBySeverity, sumCounts),
  };
}

async function summarizePeriod(
  connection: Connection,
  viewer: Viewer,
  period: string,
  readAt: string,
): Promise<PeriodSummary> {
  const span = getBoardPeriodSpan(period);
  const [incidents, emergencies, musters, overdueActionCount] = await Promise.all([
    countIncidents(connection, viewer, span),
    readEmergencyFigures(connection, viewer, span),
    readMusterFigures(connection, viewer, span),
    countOverdueActions(connection, viewer, span.until < readAt ? span.until : readAt),
  ]);
  return {
    period,
    incidents,
    emergencies: emergencies.real.total,
    emergencyDrills: emergencies.drills.total,
    musterDrills: musters.drills.total,
    overdueActionCount,
  };
}

export async function readBoardSummary(
  connection: Connection,
  viewer: Viewer,
  period: string,
  readAt: string,
): Promise<BoardSummary> {
  const [current, previous] = await Promise.all([
    summarizePeriod(connection, viewer, period, readAt),
    summarizePeriod(connection, viewer, getPreviousBoardPeriod(period), readAt),
  ]);
  return { current, previous, readAt };
}
