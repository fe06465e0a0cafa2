import { createFormatter, type Instant } from '@safety/core/formatting';
import { createDisplayTranslator } from '@safety/core/text-direction';
import { MINUTE_MS, toTimestamp } from '@safety/core/time';
import { once } from 'es-toolkit';

const LANGUAGE_TAG = 'en-GB';

/** Words one of core's messages. The console's own text is English, written in place. */
export const t = createDisplayTranslator('en');
export const formatter = createFormatter('en', LANGUAGE_TAG);

const getCollator = once(() => new Intl.Collator(LANGUAGE_TAG, { numeric: true, sensitivity: 'base' }));

/** "9 Jan 2027, 14:05". Unlike the phone, the console shows things from earlier years. */
export function formatDateTime(instant: Instant): string {
  return `${formatter.formatDate(instant)}, ${formatter.formatTime(instant)}`;
}

/** The value of a `datetime-local` input, which is in the browser's time zone. */
export function formatLocalInput(time: number): string {
  const localTime = time - new Date(time).getTimezoneOffset() * MINUTE_MS;
  return toTimestamp(localTime).slice(0, 'YYYY-MM-DDThh:mm'.length);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatter.formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "A, B and 12 more", if `names` is the start of a list of `totalCount`. */
export function formatNames(names: readonly string[], totalCount = names.length): string {
  const omittedCount = totalCount - names.length;
  return names.join(', ') + (omittedCount > 0 ? ` and ${formatter.formatNumber(omittedCount)} more` : '');
}

/** Like `formatNames`, short enough for a table cell. */
export function summarizeNames(names: readonly string[]): string {
  return formatNames(names.slice(0, 3), names.length);
}

export function compareText(first: string, second: string): number {
  return getCollator().compare(first, second);
}
