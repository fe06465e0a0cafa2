import type { Schedule, ShiftUnit } from '@safety/core/rotas/records';
import { DAY_MS, HOUR_MS } from '@safety/core/time';
import { range, sortBy } from 'es-toolkit';
import { IANAZone, type Zone } from 'luxon';
import { intersectIntervals, mergeIntervals, subtractIntervals, type Interval } from './intervals';
import { parseWallTime, resolveWallTime, toWallTime } from './wall-clock';

/** The fields of a rota that decide who is on duty. */
export type ScheduleRules = Pick<
  Schedule,
  'timeZone' | 'startsAtLocal' | 'shiftLength' | 'shiftUnit' | 'userIds' | 'hours' | 'overrides'
>;

export interface ShiftInterval extends Interval {
  userId: string;
}

const UNIT_DURATIONS_MS: Record<ShiftUnit, number> = { hour: HOUR_MS, day: DAY_MS, week: 7 * DAY_MS };

/** On the wall clock, so a shift that spans a clock change is really longer or shorter. */
export function getShiftDurationMs({ shiftLength, shiftUnit }: ScheduleRules): number {
  return shiftLength * UNIT_DURATIONS_MS[shiftUnit];
}

/** The rotation alone, without hours and overrides. */
function listTurns(rules: ScheduleRules, period: Interval): ShiftInterval[] {
  const zone = IANAZone.create(rules.timeZone);
  const origin = parseWallTime(rules.startsAtLocal);
  const durationMs = getShiftDurationMs(rules);
  const turns: ShiftInterval[] = [];
  let index = Math.max(0, Math.floor((toWallTime(zone, period.start) - origin) / durationMs));
  let start = resolveWallTime(zone, origin + index * durationMs);
  for (; start < period.end; index++) {
    const end = resolveWallTime(zone, origin + (index + 1) * durationMs);
    const userId = rules.userIds[index % rules.userIds.length];
    if (userId) turns.push({ userId, start, end });
    start = end;
  }
  return turns;
}

function getDayIndex(zone: Zone, time: number): number {
  return Math.floor(toWallTime(zone, time) / DAY_MS);
}

const parseTimeOfDay = (time: string): number => parseWallTime(`1970-01-01T${time}`);

/** The parts of `period` that are within the rota's hours. */
export function listDutyHours({ timeZone, hours }: ScheduleRules, period: Interval): Interval[] {
  if (hours.length === 0) return [period];
  const zone = IANAZone.create(timeZone);
  // Hours that began on the previous day can run into the period.
  const dayIndexes = range(getDayIndex(zone, period.start) - 1, getDayIndex(zone, period.end) + 2);
  const intervals = dayIndexes.flatMap((dayIndex) => {
    const midnight = dayIndex * DAY_MS;
    const weekday = new Date(midnight).getUTCDay() || 7;
    return hours
      .filter(({ days }) => days.includes(weekday))
      .map(({ from, to }) => ({
        start: resolveWallTime(zone, midnight + parseTimeOfDay(from)),
        end: resolveWallTime(zone, midnight + parseTimeOfDay(to) + (to > from ? 0 : DAY_MS)),
      }));
  });
  return intersectIntervals(mergeIntervals(intervals), [period]);
}

/**
 * Who is on duty during `period`, in order and cut off at its ends. The turn of someone who is not in
 * `eligibleIds` is left empty, and their override is ignored.
 */
export function listShifts(
  rules: ScheduleRules,
  period: Interval,
  eligibleIds: Pick<ReadonlySet<string>, 'has'>,
): ShiftInterval[] {
  const isEligible = ({ userId }: ShiftInterval): boolean => eligibleIds.has(userId);
  const overrides = rules.overrides.map(({ userId, startsAt, endsAt }) => ({
    userId,
    start: Date.parse(startsAt),
    end: Date.parse(endsAt),
  }));
  let shifts = intersectIntervals(listTurns(rules, period).filter(isEligible), listDutyHours(rules, period));
  for (const override of intersectIntervals(overrides.filter(isEligible), [period]))
    shifts = [...subtractIntervals(shifts, [override]), override];
  return sortBy(shifts, ['start']);
}

export function findOnDutyId(
  rules: ScheduleRules,
  time: number,
  eligibleIds: Pick<ReadonlySet<string>, 'has'>,
): string | undefined {
  return listShifts(rules, { start: time, end: time + 1 }, eligibleIds)[0]?.userId;
}

/** The times within the rota's hours that none of `shifts` covers. */
export function listGaps(rules: ScheduleRules, period: Interval, shifts: Interval[]): Interval[] {
  return subtractIntervals(listDutyHours(rules, period), shifts);
}
