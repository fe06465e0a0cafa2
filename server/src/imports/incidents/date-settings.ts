import type { DateOrder } from '@safety/core/imports/report';
import { Problem } from '@safety/core/problem';
import { IANAZone } from 'luxon';
import type { ImportContext } from '../importer';
import { quoteValue } from '../../formats/row-error';
import type { MappedTable } from '../../formats/sheets/mapped-table';
import { detectDateOrder } from '../../formats/values/calendar-date';
import { splitDateAndTime, type DateSettings } from '../../formats/values/timestamp';
import type { EventField } from './fields';

const ORDER_OPTION = 'the date order (--date-order day-first or month-first on the command line).';

const detectCellOrder = (cell: string): ReturnType<typeof detectDateOrder> =>
  detectDateOrder(splitDateAndTime(cell).date);

/** Reads every date in the table, and refuses the file unless they prove one order. */
async function findTableOrder(table: MappedTable<EventField>): Promise<DateOrder> {
  const examples: Partial<Record<DateOrder | 'ambiguous', string>> = {};
  for await (const row of table.readRows()) {
    const order = 'values' in row && detectCellOrder(row.values.date);
    if (order) examples[order] ??= `${quoteValue(row.values.date)} in row ${row.row}`;
  }
  const { 'day-first': dayFirst, 'month-first': monthFirst, ambiguous = '' } = examples;
  if (dayFirst && monthFirst)
    throw new Problem(
      'invalid',
      `The date order is mixed: ${dayFirst} has the day first, but ${monthFirst} has the month first. Correct the dates, or choose ${ORDER_OPTION}`,
    );
  if (!dayFirst && !monthFirst)
    throw new Problem(
      'invalid',
      `The date order is ambiguous: ${ambiguous} could have the day or the month first. Choose ${ORDER_OPTION}`,
    );
  return dayFirst ? 'day-first' : 'month-first';
}

/** Settles a table's date order at the first date that depends on it, so that a file of ISO dates is read only once. */
export class DateSettingsResolver {
  readonly #settings: DateSettings;
  #isOrderKnown: boolean;

  constructor(
    private readonly table: MappedTable<EventField>,
    { engine, options: { dateOrder, timeZone = 'UTC' } }: ImportContext,
  ) {
    if (!IANAZone.isValidZone(timeZone))
      throw new Problem(
        'invalid',
        `The time zone ${quoteValue(timeZone)} is unknown. Name it like Africa/Nairobi.`,
      );
    this.#settings = { dateOrder: dateOrder ?? 'day-first', timeZone, now: engine.clock.getTime() };
    this.#isOrderKnown = dateOrder !== undefined;
  }

  async resolveSettings(dateCell: string): Promise<DateSettings> {
    if (!this.#isOrderKnown && detectCellOrder(dateCell)) {
      this.#settings.dateOrder = await findTableOrder(this.table);
      this.#isOrderKnown = true;
    }
    return this.#settings;
  }
}
