import { DAY_MS, SECOND_MS, toTimestamp } from '@safety/core/time';

const SERIAL_EPOCH_TIME = Date.UTC(1899, 11, 30);
/** 31 December 9999, a spreadsheet's last date. */
const MAX_SERIAL = 2_958_465;

/** A spreadsheet's day number as an ISO 8601 date, time of day, or both. A number out of range stays a number. */
export function formatSerialDate(serial: number, offsetDays = 0): string {
  if (!(serial >= 0 && serial + offsetDays <= MAX_SERIAL)) return String(serial);
  const seconds = Math.round(((serial + offsetDays) * DAY_MS) / SECOND_MS);
  const [date = '', time = ''] = toTimestamp(SERIAL_EPOCH_TIME + seconds * SECOND_MS).split(/[T.]/);
  if (serial < 1) return time;
  return Number.isInteger(serial) ? date : `${date}T${time}`;
}
