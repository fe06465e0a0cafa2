import { DateTime } from 'luxon';

/** "Mon 11 Jan, 08:00 (Africa/Nairobi)". In English, like the console. */
export function formatZonedTime(time: number, timeZone: string): string {
  const dateTime = DateTime.fromMillis(time, { zone: timeZone, locale: 'en-US' });
  return `${dateTime.toFormat('ccc d LLL, HH:mm')} (${timeZone})`;
}
