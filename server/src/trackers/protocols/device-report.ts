import { replaceUnstorableCharacters } from '@safety/core/fields';
import { accuracySchema, pointSchema, type Point } from '@safety/core/geography/position';
import { SECOND_MS } from '@safety/core/time';
import { MAX_IDENTIFIER_LENGTH } from '@safety/core/trackers/commands';
import { DateTime } from 'luxon';
import { z } from 'zod';

/** What one report says, whatever its protocol. Its times are on the device's clock. */
export interface DeviceReport {
  /** A linked group of Garmin devices has several. */
  identifiers: [string, ...string[]];
  time?: number;
  fix?: Point & { accuracyM: number | null; time?: number };
  /** From 0 to 1. */
  batteryLevel?: number;
  alarm?: 'sos' | 'cancel';
  text?: string;
}

/** A larger Unix time is in milliseconds: in seconds, it would be after the year 5000. */
const MAX_TIME_IN_SECONDS = 1e11;

/** A malformed field is dropped instead of refused, because the report may be an SOS. */
export function makeLenient<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

export const identifierSchema = z
  .union([z.string(), z.number().transform(String)])
  .pipe(z.string().trim().min(1).max(MAX_IDENTIFIER_LENGTH).overwrite(replaceUnstorableCharacters));

/** Undefined unless `value` is a finite number, or the text of one. */
export function readNumber(value: unknown): number | undefined {
  const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value;
  return typeof number === 'number' && Number.isFinite(number) ? number : undefined;
}

/** Reads ISO 8601, or "2014-06-04 09:10:11". A time without an offset is UTC. NaN if it is neither. */
function parseTimeText(text: string): number {
  // The plus sign of an offset arrives as a space from a device that does not encode its query.
  const isoText = text.replace(/^([\d-]+) /, '$1T').replace(' ', '+');
  return DateTime.fromISO(isoText, { zone: 'utc' }).toMillis();
}

/** Reads Unix seconds, Unix milliseconds or text. */
export function readTime(value: unknown): number | undefined {
  const number = readNumber(value) ?? (typeof value === 'string' ? parseTimeText(value) : NaN);
  const time = Math.round(number < MAX_TIME_IN_SECONDS ? number * SECOND_MS : number);
  return time > 0 ? time : undefined;
}

/** Undefined for an impossible point, and for 0, 0, which is how devices say that they have no fix. */
export function readFix(lat: unknown, lng: unknown, accuracyM?: unknown): DeviceReport['fix'] {
  const point = pointSchema.safeParse({ lat: readNumber(lat), lng: readNumber(lng) }).data;
  if (!point || (point.lat === 0 && point.lng === 0)) return undefined;
  // An unknown accuracy arrives as 0 or -1.
  return { ...point, accuracyM: accuracySchema.positive().safeParse(readNumber(accuracyM)).data ?? null };
}

/** `fullLevel` is the value that means a full battery. An unknown level arrives as -1. */
export function readBatteryLevel(value: unknown, fullLevel: number): number | undefined {
  const level = readNumber(value);
  return level !== undefined && level >= 0 && level <= fullLevel ? level / fullLevel : undefined;
}

/** Reads Traccar's names for alarms, which come as one or more comma-separated lists. */
export function readAlarm(...values: unknown[]): DeviceReport['alarm'] {
  const names = values.flat().flatMap((value) => (typeof value === 'string' ? value.split(',') : []));
  return names.some((name) => name.trim().toLowerCase() === 'sos') ? 'sos' : undefined;
}
