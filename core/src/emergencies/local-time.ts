import type { Formatter, Instant } from '../formatting';
import type { Translate } from '../i18n';
import { MINUTE_MS } from '../time';
import { handlingMessages } from './handling-messages';
import type { EmergencyDetails } from './records';

type SubjectTimeZone = EmergencyDetails['timeZone'];

interface TimeWording {
  t: Translate;
  formatter: Formatter;
}

/** Null if the subject's clock is unknown, or shows the same time as this device's. */
function formatSubjectTime(
  instant: Instant,
  timeZone: SubjectTimeZone,
  { formatTime }: Formatter,
): string | null {
  const date = new Date(instant);
  const differenceMinutes = timeZone ? timeZone.offsetMinutes + date.getTimezoneOffset() : 0;
  return differenceMinutes === 0 ? null : formatTime(date.getTime() + differenceMinutes * MINUTE_MS);
}

/** "02:14", or "02:14 (05:14 there)". */
export function formatTimeInBothZones(
  instant: Instant,
  now: number,
  timeZone: SubjectTimeZone,
  { t, formatter }: TimeWording,
): string {
  const time = formatter.formatRecentTime(instant, now);
  const localTime = formatSubjectTime(instant, timeZone, formatter);
  return localTime ? t(handlingMessages.withLocalTime, { time, localTime }) : time;
}

/** "It is 05:14 there (Africa/Nairobi)". The zone is named, since near a border it can be the neighbour's. */
export function formatSubjectClock(
  now: number,
  timeZone: SubjectTimeZone,
  { t, formatter }: TimeWording,
): string | null {
  const time = formatSubjectTime(now, timeZone, formatter);
  return timeZone && time ? t(handlingMessages.localTime, { time, timeZone: timeZone.name }) : null;
}
