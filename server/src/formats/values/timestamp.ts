import type { DateOrder } from '@safety/core/imports/report';
import { DAY_MS, MINUTE_MS, SECOND_MS, toTimestamp } from '@safety/core/time';
import { DateTime } from 'luxon';
import { quoteValue, RowError } from '../row-error';
import { parseCalendarDate, type CalendarDate } from './calendar-date';
import { formatSerialDate } from './serial-date';
import { normalizeDigits, omitPlaceholder } from './text';

export interface DateSettings {
  dateOrder: DateOrder;
  timeZone: string;
  now: number;
}

interface TimeOfDay {
  hour: number;
  minute: number;
  second: number;
  millisecond: number;
  /** Null if the text states no offset. */
  offsetMinutes: number | null;
}

const MIN_TIME = Date.UTC(1900, 0, 1);
const MAX_DATE_LENGTH = 80;
const MIDNIGHT: TimeOfDay = { hour: 0, minute: 0, second: 0, millisecond: 0, offsetMinutes: null };

const SERIAL_NUMBER = /^(?:\d{5}(?:[.,]\d+)?|0[.,]\d{3,})$/;
const STORED_TIMESTAMP = /^\d{4}-\d\d-(\d\d)T\d\d:\d\d:\d\d\.\d{3}Z$/;
const UNIX_TIME = /^(?:\d{10}|\d{13})$/;
const TIME_START = /(?:^|(?<=\d)T|,? (?:at |à )?)(?=\d{1,2}(?::\d\d|h| ?[ap]\.?m\b))/i;
const TIME_OF_DAY =
  /^(?<hour>\d{1,2})(?:[:h.]?(?<minute>\d\d)(?::(?<second>\d\d)(?:[.,](?<fraction>\d+))?)?)? ?(?:h|hrs|(?<meridiem>[ap])\.? ?m\.?)? ?(?<utc>z|utc|gmt)?(?:(?<sign>[-+])(?<offsetHours>0?\d|1[0-4])(?::?(?<offsetMinutes>[0-5]\d))?)?$/i;

/** Splits a cell into its date and its time of day. Either may be empty. */
export function splitDateAndTime(input: string): { date: string; time: string } {
  let text = normalizeDigits(input.slice(0, MAX_DATE_LENGTH))
    .replace(/^'/, '')
    .replace(/\s{2,}/g, ' ');
  if (SERIAL_NUMBER.test(text)) text = formatSerialDate(Number(text.replace(',', '.')));
  if (UNIX_TIME.test(text)) text = toTimestamp(Number(text) * (text.length === 10 ? SECOND_MS : 1));
  const match = TIME_START.exec(text);
  return match
    ? { date: text.slice(0, match.index), time: text.slice(match.index + match[0].length) }
    : { date: text, time: '' };
}

/** Whether the cell has the form of a date with a day. */
export function isFullDate(cell: string): boolean {
  return parseCalendarDate(splitDateAndTime(cell).date, 'day-first') !== null;
}

function parseTimeOfDay(text: string): TimeOfDay {
  const parts = TIME_OF_DAY.exec(text)?.groups;
  if (!parts || (parts.meridiem && Number(parts.hour) > 12))
    throw new RowError(`The time ${quoteValue(text)} cannot be read. Write it like 14:30, or 14:30+03:00.`);
  const readPart = (name: string): number => Number(parts[name] ?? 0);
  const offsetMinutes =
    (parts.sign === '-' ? -1 : 1) * (readPart('offsetHours') * 60 + readPart('offsetMinutes'));
  return {
    hour: parts.meridiem ? (readPart('hour') % 12) + (/p/i.test(parts.meridiem) ? 12 : 0) : readPart('hour'),
    minute: readPart('minute'),
    second: readPart('second'),
    millisecond: Number((parts.fraction ?? '').padEnd(3, '0').slice(0, 3)),
    offsetMinutes: (parts.utc ?? parts.sign) ? offsetMinutes : null,
  };
}

/** A year of two digits is the latest such year that is not in the future. */
function expandYear(year: number, now: number): number {
  const currentYear = new Date(now).getUTCFullYear();
  return year < 100 ? currentYear - ((currentYear - year) % 100) : year;
}

/** NaN if the date or the time of day does not exist. Luxon is slow per row, so it handles only named zones. */
function toEpochTime({ year, month, day }: CalendarDate, timeOfDay: TimeOfDay, timeZone: string): number {
  const { hour, minute, second, millisecond, offsetMinutes } = timeOfDay;
  const wallClock = new Date(Date.UTC(year, month - 1, day, hour, minute, second, millisecond));
  const hasOverflowed =
    wallClock.getUTCMonth() !== month - 1 ||
    wallClock.getUTCDate() !== day ||
    wallClock.getUTCMinutes() !== minute;
  if (hasOverflowed) return NaN;
  if (offsetMinutes !== null || timeZone === 'UTC')
    return wallClock.getTime() - (offsetMinutes ?? 0) * MINUTE_MS;
  return DateTime.fromObject(
    { year, month, day, hour, minute, second, millisecond },
    { zone: timeZone },
  ).toMillis();
}

/** The largest files come from other programs, which often write times in the form that we store. */
function isPastTimestamp(text: string, now: number): boolean {
  const day = STORED_TIMESTAMP.exec(text)?.[1];
  if (day === undefined) return false;
  const date = new Date(text);
  // `Date` moves 30 February to March.
  return date.getTime() >= MIN_TIME && date.getTime() <= now && date.getUTCDate() === Number(day);
}

/** Reads the time of a past event from a date cell and an optional time cell. Assumptions are added to `notes`. */
export function parseTimestamp(
  dateCell: string,
  timeCell: string,
  { dateOrder, timeZone, now }: DateSettings,
  notes: string[],
): string {
  if (timeCell === '' && isPastTimestamp(dateCell, now)) return dateCell;
  const parts = splitDateAndTime(dateCell);
  const date = parseCalendarDate(parts.date, dateOrder);
  if (!date) throw new RowError(`The date ${quoteValue(dateCell)} cannot be read. Write it like 2025-03-31.`);
  if (SERIAL_NUMBER.test(dateCell))
    notes.push('A date that is a plain number is read as a spreadsheet’s day number.');

  const timeText = (omitPlaceholder(timeCell) && (splitDateAndTime(timeCell).time || timeCell)) || parts.time;
  const timeOfDay = timeText ? parseTimeOfDay(timeText) : MIDNIGHT;
  if (timeOfDay.offsetMinutes === null && timeOfDay.hour + timeOfDay.minute > 0)
    notes.push(`A time without an offset is read as ${timeZone}.`);

  const time = toEpochTime({ ...date, year: expandYear(date.year, now) }, timeOfDay, timeZone);
  if (Number.isNaN(time))
    throw new RowError(`The date ${quoteValue(`${dateCell} ${timeCell}`.trim())} does not exist.`);
  if (time < MIN_TIME) throw new RowError(`The date ${quoteValue(dateCell)} is before 1900.`);
  // A day's margin, because the sheet's own zone may be ahead of the assumed one.
  if (time > now + DAY_MS) throw new RowError(`The date ${quoteValue(dateCell)} is in the future.`);
  return toTimestamp(time);
}
