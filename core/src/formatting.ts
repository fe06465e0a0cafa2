import { compact, once, round } from 'es-toolkit';
import { formattingMessages as messages } from './formatting-messages';
import type { Point } from './geography/position';
import { getTranslator, type Language, type Translate } from './i18n';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time';

/** An ISO timestamp, or milliseconds since the Unix epoch. */
export type Instant = string | number;

/** Dates and times are in the device's time zone. */
export interface Formatter {
  /** "just now", "5 min ago", "3 h ago", "2 days ago". */
  formatAge: (instant: Instant, now: number) => string;
  /** "14:05". */
  formatTime: (instant: Instant) => string;
  /** "9 Jan 2027". */
  formatDate: (instant: Instant) => string;
  /** "9 Jan, 14:05". */
  formatDateTime: (instant: Instant) => string;
  /** The time alone if `instant` is on the same day as `now`, and otherwise with the date. */
  formatRecentTime: (instant: Instant, now: number) => string;
  /** "45 s", "30 min", "1 h 30 min". */
  formatDuration: (durationMs: number) => string;
  /** "350 m", "4.2 km", "38 km". */
  formatDistance: (distanceM: number) => string;
  formatNumber: (value: number) => string;
  /** "A, B and C". */
  formatList: (items: readonly string[]) => string;
}

/** `languageTag` is the regional variant, such as `en-GB`, that sets the date order and hour cycle. */
export function createFormatter(language: Language, languageTag: string = language): Formatter {
  const t = getTranslator(language);
  const timeOptions = { hour: 'numeric', minute: '2-digit' } as const;
  const dayOptions = { day: 'numeric', month: 'short' } as const;
  const formatTime = createInstantFormatter(languageTag, timeOptions);
  const formatDate = createInstantFormatter(languageTag, { ...dayOptions, year: 'numeric' });
  const formatDateTime = createInstantFormatter(languageTag, { ...dayOptions, ...timeOptions });
  const getNumberFormat = once(() => new Intl.NumberFormat(language));

  return {
    formatTime,
    formatDate,
    formatDateTime,
    formatRecentTime: (instant, now) =>
      formatDate(instant) === formatDate(now) ? formatTime(instant) : formatDateTime(instant),
    formatNumber: (value) => getNumberFormat().format(value),

    formatAge(instant, now) {
      const ageMs = now - new Date(instant).getTime();
      const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
      if (!unit) return t(messages.justNow);
      return t(messages.ago, { duration: t(unit.message, { count: Math.floor(ageMs / unit.durationMs) }) });
    },

    formatDuration: (durationMs) => formatDuration(durationMs, t),

    formatDistance(distanceM) {
      const meters = Math.round(distanceM);
      if (meters < 1000) return t(messages.meters, { count: meters });
      return t(messages.kilometers, { count: round(meters / 1000, meters < 10_000 ? 1 : 0) });
    },

    formatList(items) {
      const last = items.at(-1) ?? '';
      if (items.length < 2) return last;
      return t(messages.listEnd, { head: items.slice(0, -1).join(t(messages.listSeparator)), last });
    },
  };
}

export function formatDuration(durationMs: number, t: Translate): string {
  const { hours, minutes, seconds } = splitSeconds(Math.round(durationMs / SECOND_MS));
  const parts: string[] = [];
  if (hours > 0) parts.push(t(messages.hours, { count: hours }));
  if (minutes > 0) parts.push(t(messages.minutes, { count: minutes }));
  return parts.length > 0 ? parts.join(' ') : t(messages.seconds, { count: seconds });
}

/** "Severity 3 · 4 km from you". */
export function joinParts(parts: (string | false | null | undefined)[]): string {
  return compact(parts).join(' · ');
}

/** "04:59" or "1:04:59". Rounds up, so "00:00" appears only when no time remains. */
export function formatCountdown(remainingMs: number): string {
  const { hours, minutes, seconds } = splitSeconds(Math.ceil(remainingMs / SECOND_MS));
  const minutesAndSeconds = [minutes, seconds].map((count) => String(count).padStart(2, '0')).join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** "-1.67920, 29.22280". The same in every language, so that it can be typed into any map or GPS unit. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

const AGE_UNITS = [
  { durationMs: DAY_MS, message: messages.days },
  { durationMs: HOUR_MS, message: messages.hours },
  { durationMs: MINUTE_MS, message: messages.minutes },
];

function createInstantFormatter(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): (instant: Instant) => string {
  // Constructing a DateTimeFormat is slow on Hermes, so it is kept out of the app's launch.
  // Latin digits match the readouts, coordinates and map pins in every language.
  const getFormat = once(() => new Intl.DateTimeFormat(languageTag, { ...options, numberingSystem: 'latn' }));
  return (instant) => getFormat().format(new Date(instant));
}

function splitSeconds(signedSeconds: number): { hours: number; minutes: number; seconds: number } {
  const totalSeconds = Math.max(0, signedSeconds);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}
