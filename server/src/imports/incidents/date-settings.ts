import type { DateOrder, ImportOptions } from '@safety/core/imports/report';
import { Problem } from '@safety/core/problem';
import { IANAZone } from 'luxon';
import type { ImportContext } from '../importer';
import { quoteValue } from '../../formats/row-error';
import { readValidRows } from '../../formats/sheets/data-rows';
import type { FieldMapping } from '../../formats/sheets/field-mapping';
import type { Table } from '../../formats/sheets/find-table';
import { detectDateOrder } from '../../formats/values/calendar-date';
import { splitDateAndTime, type DateSettings } from '../../formats/values/timestamp';
import type { EventField } from './fields';

const ORDER_OPTION = 'the date order (--date-order day-first or month-first on the command line).';

const detectCellOrder = (cell: string): ReturnType<typeof detectDateOrder> =>
  detectDateOrder(splitDateAndTime(cell).date);

/** Reads every date in the table. Unless they prove one order, it is `earlierOrder`, or else the file is refused. */
async function findTableOrder(
  table: Table,
  mapping: FieldMapping<EventField>,
  earlierOrder: DateOrder | undefined,
): Promise<DateOrder> {
  const examples: Partial<Record<DateOrder | 'ambiguous', string>> = {};
  for await (const row of readValidRows(table)) {
    const { date } = mapping.readValues(row.cells);
    const order = detectCellOrder(date);
    if (order) examples[order] ??= `${quoteValue(date)} in row ${row.number}`;
  }
  const { 'day-first': dayFirst, 'month-first': monthFirst, ambiguous = '' } = examples;
  if (earlierOrder && Boolean(dayFirst) === Boolean(monthFirst)) return earlierOrder;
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
  readonly settings: DateSettings;
  #isOrderKnown: boolean;

  /** `options` are those of `context`, completed by the remembered ones. */
  constructor(
    private readonly table: Table,
    private readonly mapping: FieldMapping<EventField>,
    context: ImportContext,
    private readonly options: ImportOptions,
  ) {
    const { dateOrder = 'day-first', timeZone = 'UTC' } = options;
    if (!IANAZone.isValidZone(timeZone))
      throw new Problem(
        'invalid',
        `The time zone ${quoteValue(timeZone)} is unknown. Name it like Africa/Nairobi.`,
      );
    this.settings = { dateOrder, timeZone, now: context.engine.clock.getTime() };
    // A remembered order yields to the file's dates, since saving a file again can respell them.
    this.#isOrderKnown = context.options.dateOrder !== undefined;
  }

  needsOrder(dateCell: string): boolean {
    return !this.#isOrderKnown && !/^\d{4}-/.test(dateCell) && detectCellOrder(dateCell) !== null;
  }

  async resolveOrder(): Promise<void> {
    this.settings.dateOrder = await findTableOrder(this.table, this.mapping, this.options.dateOrder);
    this.#isOrderKnown = true;
  }
}
