import type { Instant } from '@safety/core/formatting';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@safety/core/time';
import { round } from 'es-toolkit';
import { formatter } from '../ui/format';

export const NO_VALUE = '–';

const exactTimeFormat = new Intl.DateTimeFormat('en-GB', { timeStyle: 'medium' });

/** "14:05:09". */
export function formatExactTime(instant: Instant): string {
  return exactTimeFormat.format(new Date(instant));
}

/** "9 Jan 2027, 14:05:09", without the date if `reference` is on the same day. */
export function formatExactDateTime(instant: Instant, reference?: Instant): string {
  const date = formatter.formatDate(instant);
  const isSameDay = reference !== undefined && formatter.formatDate(reference) === date;
  return isSameDay ? formatExactTime(instant) : `${date}, ${formatExactTime(instant)}`;
}

/** Like `formatter.formatDuration`, but under an hour it keeps the seconds: "1 min 40 s". */
export function formatExactDuration(durationMs: number | null): string {
  if (durationMs === null) return NO_VALUE;
  const roundedMs = Math.round(durationMs / SECOND_MS) * SECOND_MS;
  const remainderMs = roundedMs % MINUTE_MS;
  const text = formatter.formatDuration(roundedMs);
  const omitsSeconds = roundedMs > MINUTE_MS && roundedMs < HOUR_MS && remainderMs > 0;
  return omitsSeconds ? `${text} ${formatter.formatDuration(remainderMs)}` : text;
}

/** Fits a readout: "45 s", "1.8 min", "25 min", "2.5 h". */
export function formatShortDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return formatter.formatDuration(durationMs);
  const [count, unit] = durationMs < HOUR_MS ? [durationMs / MINUTE_MS, 'min'] : [durationMs / HOUR_MS, 'h'];
  return `${round(count, count < 10 ? 1 : 0)} ${unit}`;
}

export function formatPercentage(count: number, totalCount: number): string {
  if (totalCount === 0) return NO_VALUE;
  const percentage = (100 * count) / totalCount;
  return percentage > 0 && percentage < 1 ? '<1%' : `${Math.round(percentage)}%`;
}

/** Null unless the server heard of the action noticeably later, as after a time offline. */
export function formatLateArrival(at: string, receivedAt: string): string | null {
  const isLate = Date.parse(receivedAt) - Date.parse(at) >= 5 * SECOND_MS;
  return isLate
    ? `Done at ${formatExactDateTime(at, receivedAt)}, reached the server at ${formatExactDateTime(receivedAt, at)}`
    : null;
}
