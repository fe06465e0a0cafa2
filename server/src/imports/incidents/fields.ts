import { createField, type Column, type Fields } from '../../formats/sheets/columns';
import { POSITION_FIELDS } from '../../formats/sheets/position-fields';
import { FEATURE_HEADERS } from '../../formats/sheets/sheet';
import { parseDecimal } from '../../formats/values/numbers';
import { isFullDate } from '../../formats/values/timestamp';

/** Dates of something other than the incident. */
const OTHER_DATE = String.raw`\b(?:end|to\b|clos|resol|due|birth|dob\b|hire|creat|updat|modif|edit|enter|submi|publi|expir|export|review|follow)`;
const EVENT_DATE_HEADER = new RegExp(
  `^(?!.*${OTHER_DATE}).*\\b(?:event|incident|accident|occur|happen|start|begin)`,
);
const ANY_DATE_HEADER = new RegExp(`^(?!.*${OTHER_DATE})`);

/** Ids and postcodes look like a spreadsheet's day numbers, so a number counts only under a header about time. */
function isDateValue(text: string, { words }: Column): boolean {
  return (
    isFullDate(text) && (parseDecimal(text) === null || /date|time|when|occur|\bat$|fecha|تاريخ/.test(words))
  );
}

/**
 * The fields that identify, date and locate an incident in every format. The usual names also say how release 1
 * read a sheet, which is how its incidents are recognized: match a further header with a pattern instead.
 */
export const EVENT_FIELDS = {
  date: {
    ...createField(
      'Date',
      'occurred at',
      'incident date',
      'date of incident',
      'event date',
      'date of event',
      'date occurred',
      'occurred',
      'occurred on',
      'date start',
      'start date',
      'date time',
      'date and time',
      EVENT_DATE_HEADER,
      'timestamp',
      'when',
      'date de l’incident',
      'fecha',
      'fecha del incidente',
      'التاريخ',
      'date reported',
      'report date',
      'reported at',
      ANY_DATE_HEADER,
    ),
    tags: [
      '#date+occurred-year-month-day',
      '#date+start-year-month-day',
      '#date-year-month-day-end-reported-entered-modified-updated',
    ],
    acceptsValue: isDateValue,
    alternative: 'day',
  },
  time: createField(
    'Time',
    'incident time',
    'time of incident',
    'event time',
    'local time',
    'heure',
    'hora',
    'الوقت',
  ),
  year: { ...createField('Year', 'iyear', 'année', 'año'), tags: ['#date+year'] },
  month: { ...createField('Month', 'imonth', 'mois', 'mes'), tags: ['#date+month'] },
  day: {
    ...createField('Day', 'iday', 'jour', 'día'),
    tags: ['#date+day'],
    acceptsValue: (text) => (parseDecimal(text) ?? Infinity) <= 31,
  },
  ...POSITION_FIELDS,
  countryCode: { ...createField('Country code', 'iso2', 'country iso', 'country'), tags: ['#country+code'] },
  externalId: {
    ...createField(
      'ID',
      'incident id',
      'event id',
      'event id cnty',
      'sind event id',
      'incident number',
      'incident no',
      'reference',
      'ref',
      'uuid',
      FEATURE_HEADERS.id,
    ),
    tags: ['#event+id', '#event+code', '#meta+id'],
  },
} satisfies Fields;
export type EventField = keyof typeof EVENT_FIELDS;

export const TIME_AND_POSITION_FIELDS: EventField[] = [
  'date',
  'time',
  'year',
  'month',
  'day',
  'lat',
  'lng',
  'position',
];
