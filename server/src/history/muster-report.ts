import type { MusterMember, MusterReport } from '@safety/core/history/reports';
import { ALARM_FIELDS, toPersonAlarms } from '@safety/core/musters/alarms';
import { BOARD_GROUPS, buildBoard, listBoardMembers } from '@safety/core/musters/board';
import { redactRecord } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { sortBy } from 'es-toolkit';
import type { Connection } from '../database/connection';
import { createNotFoundProblem } from '../engine/writes/transaction';
import { loadManagerScope, readMusterSummaries, selectAlarms } from './list-musters';

/** Covers the people of the teams that `viewer` manages, as their live board does. */
export async function readMusterReport(
  connection: Connection,
  viewer: Viewer,
  id: string,
): Promise<MusterReport> {
  const { db } = connection;
  const scope = await loadManagerScope(connection, viewer);
  const requests = scope.requests.where('id', '=', id);
  const [[summary], request] = await Promise.all([
    readMusterSummaries(connection, { ...scope, requests }),
    requests.selectAll().executeTakeFirst(),
  ]);
  if (!summary || !request) throw createNotFoundProblem('request');

  const [rosters, responses, visitors, emergencies, alerts] = await Promise.all([
    scope.rosters.select('members').where('requestId', '=', id).execute(),
    scope.responses.selectAll().where('requestId', '=', id).execute(),
    scope.visitors.selectAll().where('requestId', '=', id).execute(),
    selectAlarms(scope).select(ALARM_FIELDS).execute(),
    db
      .selectFrom('alerts')
      .select(['recipientId', 'createdAt', 'notifiedAt'])
      .where('orgId', '=', viewer.orgId)
      .where('refId', '=', id)
      .where('kind', '=', 'request')
      .execute(),
  ]);
  const board = buildBoard(
    request,
    listBoardMembers(rosters),
    responses,
    visitors,
    emergencies.flatMap(toPersonAlarms),
  );
  const alertsByUserId = new Map(alerts.map((alert) => [alert.recipientId, alert]));
  const members = BOARD_GROUPS.flatMap((group) =>
    board.groups[group].map(({ member: { userId, name }, response, alarm }): MusterMember => {
      const alert = alertsByUserId.get(userId);
      return {
        userId,
        name,
        group,
        alarm: alarm ? { kind: alarm.kind, outcome: alarm.outcome } : null,
        alertedAt: alert?.createdAt ?? null,
        remindedAt: alert && alert.notifiedAt > alert.createdAt ? alert.notifiedAt : null,
        answers: sortBy(response?.history ?? [], ['at']),
      };
    }),
  );
  return {
    summary,
    request: redactRecord(viewer, 'request', request),
    members,
    pointCounts: board.pointCounts.map(({ point, ...counts }) => ({
      id: point.id,
      name: point.name,
      ...counts,
    })),
    visitors: [...board.visitors, ...board.lateVisitors],
  };
}
