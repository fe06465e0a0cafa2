import type { User } from '@safety/core/accounts/records';
import { joinParts } from '@safety/core/formatting';
import { canBeOnDuty, type DutyHours, type Schedule } from '@safety/core/rotas/records';
import { formatCount, formatter } from '../ui/format';

/** Monday first. A day's number is its index plus 1. */
export const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

export function getBrowserTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

function formatHours({ days, from, to }: DutyHours): string {
  const dayNames = WEEKDAY_NAMES.filter((_name, index) => days.includes(index + 1));
  return `${dayNames.length === WEEKDAY_NAMES.length ? 'Daily' : dayNames.join(', ')} ${from}–${to}`;
}

/** "Shifts of 1 week from 08:00 · Africa/Nairobi". */
export function formatPattern({ shiftLength, shiftUnit, startsAtLocal, hours, timeZone }: Schedule): string {
  return joinParts([
    `Shifts of ${formatCount(shiftLength, shiftUnit)} from ${startsAtLocal.slice(-'hh:mm'.length)}`,
    ...hours.map(formatHours),
    timeZone,
  ]);
}

export function formatPeriod({ startsAt, endsAt }: { startsAt: string; endsAt: string }): string {
  return `${formatter.formatDateTime(startsAt)} to ${formatter.formatDateTime(endsAt)}`;
}

export function formatStaffName(user: User): string {
  return canBeOnDuty(user) ? user.displayName : `${user.displayName} (no longer alerted)`;
}
