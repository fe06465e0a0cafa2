import { idSchema } from '@safety/core/fields';
import type { PageRequest, ResultPage } from '@safety/core/history/endpoints';
import { timeSpanSchema } from '@safety/core/history/periods';
import { redactRecord } from '@safety/core/records';
import type { TimerUpdate } from '@safety/core/timers/commands';
import type { SafetyTimer } from '@safety/core/timers/records';
import { ROLES, type Viewer } from '@safety/core/viewer';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Connection } from '../database/connection';
import { matchMemberRows, matchPersonalRows } from '../database/visibility';
import { createPage, matchAll, matchTimeSpan } from '../history/query-parts';
import { streamCsv, type CsvColumn } from './csv';
import { defineExport, timeZoneField } from './export-route';
import { readPages } from './pages';

const checkInQuerySchema = timeSpanSchema.extend({
  teamId: idSchema.optional(),
  userId: idSchema.optional(),
});
type CheckInQuery = z.output<typeof checkInQuerySchema>;

type TimerEventType = 'start' | 'miss' | TimerUpdate['action'];

const EVENT_LABELS: Record<TimerEventType, string> = {
  start: 'Started',
  check_in: 'Checked in',
  extend: 'Extended',
  shorten: 'Shortened',
  finish: 'Finished',
  cancel: 'Cancelled',
  miss: 'Missed',
};

interface EventFields {
  event: TimerEventType;
  eventId: string;
  issuedAt: string;
  receivedAt: string;
}

interface TimerEvent extends Omit<EventFields, 'eventId'> {
  /** The sort key, which serves as the cursor. */
  id: string;
  timer: SafetyTimer;
}

/** A timer's record keeps only its current interval, so its past comes from receipts and emergencies. */
const EVENT_SOURCES = [
  sql`SELECT org_id, user_id, record_id, coalesce(action, 'start'), idempotency_key, issued_at, received_at
    FROM receipts WHERE record_type = 'safetyTimer' AND outcome = 'accepted'`,
  sql`SELECT org_id, subject_id, cause."refId", 'miss', cause.id, cause."openedAt", cause."openedAt"
    FROM emergencies, jsonb_to_recordset(causes) AS cause(id uuid, kind text, "refId" uuid, "openedAt" timestamptz)
    WHERE cause.kind = 'timer'`,
];

/** The events of the viewer's own timers and of the teams that they manage, newest first. */
async function listTimerEvents(
  connection: Connection,
  viewer: Viewer,
  query: CheckInQuery,
  { limit, cursor }: PageRequest,
): Promise<ResultPage<TimerEvent>> {
  const [cursorTime, cursorId] = cursor?.split(' ') ?? [];
  const matchingTimer = connection
    .selectVisible(viewer, 'safetyTimer')
    .select(sql`true`.as('isMatch'))
    .where(
      matchAll([
        sql`id = timer_id`,
        matchPersonalRows(viewer),
        query.teamId && matchMemberRows(viewer.orgId, [query.teamId]),
      ]),
    );
  const eventCondition = matchAll([
    sql`org_id = ${viewer.orgId}`,
    // Given a join instead of this subquery, PostgreSQL sorts all remaining events for every page.
    sql`${matchingTimer}`,
    matchTimeSpan('receivedAt', query),
    query.userId && sql`user_id = ${query.userId}`,
    cursor && sql`received_at <= ${cursorTime} AND (received_at, event_id) < (${cursorTime}, ${cursorId})`,
  ]);
  const pageClause = sql`ORDER BY received_at DESC, event_id DESC LIMIT ${limit + 1}`;
  const scans = EVENT_SOURCES.map(
    (source) => sql`(
      SELECT * FROM (${source}) AS events (org_id, user_id, timer_id, event, event_id, issued_at, received_at)
      WHERE ${eventCondition} ${pageClause})`,
  );
  const { rows } = await sql<SafetyTimer & EventFields>`
    SELECT safety_timers.*, event, event_id, issued_at, received_at
    FROM (${sql.join(scans, sql` UNION ALL `)}) AS events
      JOIN safety_timers ON safety_timers.org_id = events.org_id AND id = timer_id
    ${pageClause}`.execute(connection.db);
  const events = rows.map(({ event, eventId, issuedAt, receivedAt, ...timer }) => ({
    id: `${receivedAt} ${eventId}`,
    event,
    issuedAt,
    receivedAt,
    timer: redactRecord(viewer, 'safetyTimer', timer),
  }));
  return createPage(events, limit);
}

const COLUMNS: CsvColumn<TimerEvent>[] = [
  { header: 'Time', getTimestamp: ({ issuedAt }) => issuedAt },
  { header: 'Person', getValue: ({ timer }) => timer.userName },
  { header: 'Event', getValue: ({ event }) => EVENT_LABELS[event] },
  { header: 'Task', getValue: ({ timer }) => timer.task },
  { header: 'Received', getTimestamp: ({ receivedAt }) => receivedAt },
  { header: 'Timer id', getValue: ({ timer }) => timer.id },
  { header: 'Person id', getValue: ({ timer }) => timer.userId },
];

export const checkInExport = defineExport({
  kind: 'check-ins',
  taskName: 'exports.checkIns',
  format: 'csv',
  summary: 'Export the safety timer events of the caller and of the teams that they manage',
  roles: ROLES,
  query: checkInQuerySchema.extend(timeZoneField),
  streamText: (runRead, query) =>
    streamCsv(COLUMNS, readPages(runRead, listTimerEvents, query), query.timeZone),
});
