import { attempt } from 'es-toolkit';
import { convert } from 'geo-coordinates-parser';
import { pointSchema, type Point } from './position';

export const MAX_COORDINATES_LENGTH = 500;

const DECIMAL = String.raw`([-+]?\d{1,3}(?:\.\d+)?)`;
const TYPED_DECIMAL = String.raw`[-+]?\d{1,3}(?:[.,]\d+)? ?[°º]?`;
const SEPARATOR = String.raw`(?: ?[;/] ?| ?, | )`;

/**
 * Each captures a latitude and a longitude in decimal degrees. The library refuses most of these forms,
 * and reads "14.7N" as 14° 7′. In a link, the marker takes precedence over the map's center.
 */
const DECIMAL_PAIR_PATTERNS = [
  String.raw`^(${TYPED_DECIMAL})${SEPARATOR}(${TYPED_DECIMAL})$`,
  String.raw`^(?=.*\.)${DECIMAL}°?,${DECIMAL}°?$`,
  String.raw`^(${TYPED_DECIMAL} ?[NS])[ ,;/]*(${TYPED_DECIMAL} ?[EW])$`,
  String.raw`^([NS] ?${TYPED_DECIMAL})[ ,;/]*([EW] ?${TYPED_DECIMAL})$`,
  String.raw`!3D${DECIMAL}!4D${DECIMAL}`,
  String.raw`[?&]MLAT=${DECIMAL}&MLON=${DECIMAL}`,
  String.raw`[?&](?:Q|QUERY|LL|COORDINATE)=${DECIMAL}(?:,|%2C)${DECIMAL}`,
  String.raw`(?:^GEO:|/@)${DECIMAL},${DECIMAL}`,
].map((source) => new RegExp(source));

/** Invisible, and copied along with coordinates from any screen that supports right-to-left text. */
const DIRECTION_MARKS = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

function normalizeCoordinates(text: string): string {
  return (
    text
      .toUpperCase()
      .replace(DIRECTION_MARKS, '')
      .replace(/[−–]/g, '-')
      .replace(/[٠-٩]/g, (digit) => String(digit.charCodeAt(0) - '٠'.charCodeAt(0)))
      .replace(/٫/g, '.')
      .replace(/،/g, ',')
      .replace(/[()[\]]/g, '')
      .replace(/\s+/g, ' ')
      .replace(/NORTH|SOUTH|EAST|WEST/g, (hemisphere) => hemisphere.charAt(0))
      .trim()
      .replace(/^LAT[A-Z]*[.:=\s]*(.+?)\s+L(?:ON|NG)[A-Z]*[.:=\s]*/, '$1 ')
      // French "ouest" and Spanish "oeste".
      .replace(/([^A-Z])O(?![A-Z])/, '$1W')
  );
}

function applySign(degrees: number, text: string): number {
  return /^-|[SW]/.test(text) ? -Math.abs(degrees) : degrees;
}

function parseDecimalDegrees(text = ''): number {
  return applySign(Number(text.replace(',', '.').replace(/[^\d.]/g, '')), text);
}

function parseDecimalPair(text: string): Point | null {
  const match = DECIMAL_PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  return match ? { lat: parseDecimalDegrees(match[1]), lng: parseDecimalDegrees(match[2]) } : null;
}

/** The library's declarations omit these documented fields. */
type Conversion = ReturnType<typeof convert> & { verbatimLatitude: string; verbatimLongitude: string };

function parseDegreesAndMinutes(input: string): Point | null {
  // The library refuses a fraction of zero.
  const text = input.replace(/\.0+(?![\d.])/g, '');
  const [, result] = attempt(() => convert(text) as Conversion);
  // The library also accepts a pair inside longer text, which would ignore what the rest of the text says.
  if (result?.verbatimCoordinates !== text) return null;
  // It loses the sign of zero degrees, as in -0° 30′.
  return {
    lat: applySign(result.decimalLatitude, result.verbatimLatitude),
    lng: applySign(result.decimalLongitude, result.verbatimLongitude),
  };
}

/** Reads latitude then longitude as decimal degrees, degrees and minutes, or a map link. Null if unreadable. */
export function parseCoordinates(input: string): Point | null {
  const text = normalizeCoordinates(input.slice(0, MAX_COORDINATES_LENGTH));
  return pointSchema.safeParse(parseDecimalPair(text) ?? parseDegreesAndMinutes(text)).data ?? null;
}
