import type { DateOrder } from '@safety/core/imports/report';
import { once, range, uniq } from 'es-toolkit';
import { Info } from 'luxon';
import { foldText } from './text';

export interface CalendarDate {
  /** Below 100 if the text gave two digits. */
  year: number;
  month: number;
  day: number;
}

const MONTH_LANGUAGES = ['en', 'fr', 'es', 'ar', 'pt', 'de'];

const YEAR_FIRST = /^(\d{4})(?:[-/.](\d{1,2})[-/.](\d{1,2})|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;
const DAY_THEN_NAME =
  /^(?:\p{L}+[., ]+)?(?<day>\d{1,2})(?:st|nd|rd|th|er)?[-/. ]*(?:de |of )?(?<name>\p{L}{3,})[-/., ]*(?:de )?(?<year>\d{4}|\d\d)$/u;
const NAME_THEN_DAY =
  /^(?:\p{L}+[., ]+)?(?<name>\p{L}{3,})[-/. ]+(?<day>\d{1,2})(?:st|nd|rd|th)?[-/, ]+(?<year>\d{4}|\d\d)$/u;

const listMonthNames = once(() =>
  MONTH_LANGUAGES.map((locale) => Info.months('long', { locale }).map(foldText)),
);

/** Null unless `name` starts the name of exactly one month. */
function findMonth(name: string): number | null {
  const months = uniq(
    listMonthNames().flatMap((names) => range(1, 13).filter((month) => names[month - 1]?.startsWith(name))),
  );
  return months.length === 1 ? (months[0] ?? null) : null;
}

/** What a date says about its file's date order. Null if the order does not matter to it. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | null {
  const match = YEAR_LAST.exec(text);
  if (!match) return null;
  const [first, second] = [Number(match[1]), Number(match[3])];
  if (first === second || Math.min(first, second) > 12) return null;
  if (second > 12) return 'month-first';
  // No region that writes dates with dots puts the month first.
  return first > 12 || match[2] === '.' ? 'day-first' : 'ambiguous';
}

/** Null if `text` has no known form. The result may still not exist in the calendar. */
export function parseCalendarDate(text: string, dateOrder: DateOrder): CalendarDate | null {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    const [year = 0, month = 0, day = 0] = yearFirst.slice(1).filter(Boolean).map(Number);
    return year < 100 ? null : { year, month, day };
  }
  const yearLast = YEAR_LAST.exec(text);
  if (yearLast) {
    const [first, second, year] = [Number(yearLast[1]), Number(yearLast[3]), Number(yearLast[4])];
    return dateOrder === 'day-first'
      ? { year, month: second, day: first }
      : { year, month: first, day: second };
  }
  const foldedText = foldText(text);
  const groups = (DAY_THEN_NAME.exec(foldedText) ?? NAME_THEN_DAY.exec(foldedText))?.groups;
  const month = groups?.name ? findMonth(groups.name) : null;
  return month ? { year: Number(groups?.year), month, day: Number(groups?.day) } : null;
}
