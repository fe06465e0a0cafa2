import { MAX_COORDINATES_LENGTH, parseCoordinates } from '@safety/core/geography/coordinates';
import type { Point } from '@safety/core/geography/position';
import { attempt } from 'es-toolkit';
import { quoteValue, RowError } from '../row-error';
import { parseDecimal } from './numbers';
import { omitPlaceholder } from './text';

const MAX_DEGREES = { latitude: 90, longitude: 180 };
type Axis = keyof typeof MAX_DEGREES;

/** What a spreadsheet makes of a decimal number when it takes the point for a thousands separator. */
export const GROUPED_DIGITS = /^-?\d{1,3}(?:[.,]\d{3})+$/;
const DEGREES_NOTATION = /[°º]|^[NSEWO] ?\d|\d\W{0,3}[NSEWO]$/i;
const WKT_POINT = /^POINT ?Z? ?\( ?(\S+) ([^\s)]+)(?: [^\s)]+)? ?\)$/i;
/** Latitude, longitude, altitude and accuracy, as ODK and KoboToolbox write them. */
const GEOPOINT = /^(-?\d+\.\d+) (-?\d+\.\d+) -?[\d.]+ [\d.]+$/;
const PRECISE_PAIR = /\d[.,]\d[^/]*\d[.,]\d|[°º].*[°º]|^POINT/i;

function parseDegrees(text: string, axis: Axis): number {
  const degrees = parseDecimal(text);
  // Adding 0 turns -0, which PostgreSQL would not return, into 0.
  if (degrees !== null && Math.abs(degrees) <= MAX_DEGREES[axis]) return degrees + 0;
  if (text === '') throw new RowError(`The position has no ${axis}.`);
  const subject = `The ${axis} ${quoteValue(text)}`;
  if (GROUPED_DIGITS.test(text))
    throw new RowError(
      `${subject} is not a coordinate: a spreadsheet has replaced its decimal point with thousands separators. Import the original file instead.`,
    );
  throw new RowError(
    degrees === null
      ? `${subject} is not a number.`
      : `${subject} is outside -${MAX_DEGREES[axis]} to ${MAX_DEGREES[axis]}. Coordinates must be degrees (WGS 84), and latitude and longitude must not be swapped.`,
  );
}

function parsePair(text: string): Point {
  const point = parseCoordinates(text);
  if (!point)
    throw new RowError(
      `The coordinates ${quoteValue(text)} cannot be read. Write them like -1.6792, 29.2228.`,
    );
  return parseDecimalPoint(String(point.lat), String(point.lng));
}

export function parseDecimalPoint(latText: string, lngText: string): Point {
  return { lat: parseDegrees(latText, 'latitude'), lng: parseDegrees(lngText, 'longitude') };
}

function parseCombinedCell(text: string): Point {
  const [, wktLng, wktLat] = WKT_POINT.exec(text) ?? [];
  const [, lat = wktLat, lng = wktLng] = GEOPOINT.exec(text) ?? [];
  return lat && lng ? parseDecimalPoint(lat, lng) : parsePair(text);
}

export function isDegrees(text: string, axis: Axis): boolean {
  return DEGREES_NOTATION.test(text) || Math.abs(parseDecimal(text) ?? Infinity) <= MAX_DEGREES[axis];
}

/** Stricter than reading one, since "1, 2" and "10.30 / 11.45" are rarely positions. */
export function isCoordinatePair(text: string): boolean {
  return (
    PRECISE_PAIR.test(text.slice(0, MAX_COORDINATES_LENGTH)) && !attempt(() => parseCombinedCell(text))[0]
  );
}

/** Reads separate `lat` and `lng` cells or, if both are empty, the combined `position` cell. */
export function parsePosition({ lat, lng, position }: { lat: string; lng: string; position: string }): Point {
  if (omitPlaceholder(lat) || omitPlaceholder(lng))
    return DEGREES_NOTATION.test(lat) && DEGREES_NOTATION.test(lng)
      ? parsePair(`${lat}, ${lng}`)
      : parseDecimalPoint(lat, lng);
  if (omitPlaceholder(position)) return parseCombinedCell(position);
  throw new RowError('The row has no position: its latitude and longitude are missing.');
}

export function assertNotZeroPosition({ lat, lng }: Point): void {
  if (lat === 0 && lng === 0)
    throw new RowError('The coordinates are 0, 0, which stands for a missing position.');
}
