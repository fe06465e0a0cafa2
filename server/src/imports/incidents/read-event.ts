import type { Point } from '@safety/core/geography/position';
import { findCountryCode } from '../../geography/geography';
import { RowError } from '../../formats/row-error';
import type { RowValues } from '../../formats/sheets/field-mapping';
import { parseDecimal } from '../../formats/values/numbers';
import { assertNotZeroPosition, GROUPED_DIGITS, parsePosition } from '../../formats/values/position';
import { omitPlaceholder } from '../../formats/values/text';
import { parseTimestamp, type DateSettings } from '../../formats/values/timestamp';
import type { EventField } from './fields';

type EventValues = RowValues<EventField>;

/** When and where, read in the same way for every format. */
export interface IncidentEvent extends Point {
  occurredAt: string;
  /** For the incident's notes. Empty unless the source lacks the day. */
  dateRemark: string;
}

/** A number without decimals, a month's name, or empty for a missing part, which some sources write as 0. */
function readDatePart(text: string): string {
  const number = parseDecimal(text);
  return number === 0 ? '' : String(number ?? omitPlaceholder(text));
}

function joinDateParts(values: EventValues): { date: string; dateRemark: string } {
  const [year, month, day] = [
    readDatePart(values.year),
    readDatePart(values.month),
    readDatePart(values.day),
  ];
  if (!year) throw new RowError('The row has no date.');
  if (!month)
    return { date: `${year}-01-01`, dateRemark: 'The source gives only the year, so the date is 1 January.' };
  return {
    date: /^\d+$/.test(month)
      ? `${year.padStart(4, '0')}-${month}-${day || 1}`
      : `${day || 1} ${month} ${year}`,
    dateRemark: day ? '' : 'The source gives no day, so the date is the first of the month.',
  };
}

/**
 * Rejects a position that a swap or a shifted decimal point has moved out of the row's own country.
 * Borders are disputed, so any other mismatch is only noted.
 */
function checkCountry({ lat, lng }: Point, values: EventValues, notes: string[]): void {
  const countryCode = values.countryCode.toUpperCase();
  const isInCountry = (point: Point): boolean =>
    Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 && findCountryCode(point) === countryCode;
  if (!/^[A-Z]{2}$/.test(countryCode) || isInCountry({ lat, lng })) return;

  if (isInCountry({ lat: lng, lng: lat }) && Math.abs(lat - lng) > 1)
    throw new RowError(
      `Latitude and longitude seem to be swapped: ${lat}, ${lng} is not in ${countryCode}, but ${lng}, ${lat} is.`,
    );
  const listOriginals = (degrees: number, text: string): number[] =>
    GROUPED_DIGITS.test(text) ? [degrees, degrees / 10, degrees / 100, degrees * 10] : [degrees];
  const originals = listOriginals(lat, values.lat).flatMap((originalLat) =>
    listOriginals(lng, values.lng).map((originalLng) => ({ lat: originalLat, lng: originalLng })),
  );
  if (originals.some(isInCountry))
    throw new RowError(
      `The coordinates ${lat}, ${lng} are not in ${countryCode}: a spreadsheet seems to have moved a decimal point. Import the original file instead.`,
    );
  notes.push('The position is outside the country that the row names.');
}

export function readEvent(values: EventValues, dateSettings: DateSettings, notes: string[]): IncidentEvent {
  const { lat, lng } = parsePosition(values);
  const { date, dateRemark } = omitPlaceholder(values.date)
    ? { date: values.date, dateRemark: '' }
    : joinDateParts(values);
  if (dateRemark) notes.push(dateRemark);
  return { occurredAt: parseTimestamp(date, values.time, dateSettings, notes), dateRemark, lat, lng };
}

/** For a position that a person or another system wrote. */
export function checkPlausibility(point: Point, values: EventValues, notes: string[]): void {
  assertNotZeroPosition(point);
  checkCountry(point, values, notes);
}
