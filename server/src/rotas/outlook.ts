import { DAY_MS } from '@safety/core/time';
import { groupBy } from 'es-toolkit';
import { getShiftDurationMs, listShifts, type ScheduleRules, type ShiftInterval } from './shifts';

const NEXT_SHIFTS_PER_PERSON = 4;
const MIN_LOOKAHEAD_MS = 28 * DAY_MS;
const MAX_LOOKAHEAD_MS = 366 * DAY_MS;
const MAX_LOOKAHEAD_TURNS = 400;

/** Who is on duty from one moment on. A shift whose end is not in sight has `end` Infinity. */
export interface Outlook {
  current: ShiftInterval | undefined;
  /** The first few of each person. */
  next: ShiftInterval[];
}

function joinConsecutiveShifts(shifts: ShiftInterval[]): ShiftInterval[] {
  const joined: ShiftInterval[] = [];
  for (const shift of shifts) {
    const last = joined.at(-1);
    if (last?.userId === shift.userId && last.end === shift.start) last.end = shift.end;
    else joined.push({ ...shift });
  }
  return joined;
}

function getLookaheadMs(rules: ScheduleRules): number {
  const durationMs = getShiftDurationMs(rules);
  const rotationsMs = (NEXT_SHIFTS_PER_PERSON + 1) * rules.userIds.length * durationMs;
  return Math.min(
    Math.max(rotationsMs, MIN_LOOKAHEAD_MS),
    MAX_LOOKAHEAD_MS,
    MAX_LOOKAHEAD_TURNS * durationMs,
  );
}

export function planOutlook(rules: ScheduleRules, now: number, eligibleIds: ReadonlySet<string>): Outlook {
  const horizon = now + getLookaheadMs(rules);
  const shifts = joinConsecutiveShifts(listShifts(rules, { start: now, end: horizon }, eligibleIds)).map(
    (shift) => (shift.end === horizon ? { ...shift, end: Infinity } : shift),
  );
  const laterShifts = shifts.filter(({ start }) => start > now);
  const shiftsByUserId = groupBy(laterShifts, ({ userId }) => userId);
  return {
    current: shifts.find(({ start }) => start === now),
    next: Object.values(shiftsByUserId).flatMap((ownShifts) => ownShifts.slice(0, NEXT_SHIFTS_PER_PERSON)),
  };
}
