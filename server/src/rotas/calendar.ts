import { createFieldProblem } from '@safety/core/problem';
import { MAX_CALENDAR_DAYS, WARNING_DAYS, type Calendar } from '@safety/core/rotas/endpoints';
import { canBeOnDuty, listScheduleMemberIds, type Schedule } from '@safety/core/rotas/records';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import type { Engine } from '../engine/engine';
import type { Interval } from './intervals';
import { listGaps, listShifts } from './shifts';

const formatInterval = ({ start, end }: Interval): Calendar['gaps'][number] => ({
  startsAt: toTimestamp(start),
  endsAt: toTimestamp(end),
});

export async function readCalendar(
  engine: Engine,
  schedule: Schedule,
  { since, until }: { since?: string; until?: string },
): Promise<Calendar> {
  const start = since ? Date.parse(since) : engine.clock.getTime();
  const end = until ? Date.parse(until) : start + WARNING_DAYS * DAY_MS;
  if (end <= start || end - start > MAX_CALENDAR_DAYS * DAY_MS)
    throw createFieldProblem('until', `It must be after since, by at most ${MAX_CALENDAR_DAYS} days`);

  const members = await engine.loadRecords(schedule.orgId, 'user', listScheduleMemberIds(schedule));
  const namesById = new Map(members.filter(canBeOnDuty).map(({ id, displayName }) => [id, displayName]));
  const shifts = listShifts(schedule, { start, end }, namesById);
  return {
    items: shifts.map((shift) => ({
      userId: shift.userId,
      name: namesById.get(shift.userId) ?? '',
      ...formatInterval(shift),
    })),
    gaps: listGaps(schedule, { start, end }, shifts).map(formatInterval),
  };
}
