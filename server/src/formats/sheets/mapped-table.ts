import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import type { ColumnMapping, ImportOptions, RejectedRow } from '@safety/core/imports/report';
import { Problem } from '@safety/core/problem';
import { isEqual } from 'es-toolkit';
import { quoteValue } from '../row-error';
import { cleanCell, normalizeName } from '../values/text';
import { findColumn, type Column, type Field, type Fields } from './columns';
import { isBlankRow, type Table } from './find-table';
import type { SheetRow } from './sheet';

const MAX_LISTED_HEADERS = 15;

/** A row's cleaned text by field name. An unmapped field is empty. */
export type RowValues<Name extends string> = Record<Name, string>;

function listHeaders(columns: Column[]): string {
  const headers = columns.slice(0, MAX_LISTED_HEADERS).map(({ header }) => quoteValue(header));
  return (
    headers.join(', ') +
    (columns.length > headers.length ? ` and ${columns.length - headers.length} more` : '')
  );
}

/** A table whose columns have been assigned to fields: by the user's choice, else by HXL tag or usual name. */
export class MappedTable<Name extends string> {
  readonly #columnsByField = new Map<Name, Column | undefined>();

  constructor(
    private readonly table: Table,
    private readonly fields: Fields<Name>,
    chosenHeaders: ImportOptions['columns'] = {},
  ) {
    const unknownName = Object.keys(chosenHeaders).find((name) => !Object.hasOwn(fields, name));
    if (unknownName !== undefined)
      throw new Problem(
        'invalid',
        `There is no field ${quoteValue(unknownName)}. The fields are ${Object.keys(fields).join(', ')}.`,
      );
    const chosenColumns = new Map(
      Object.entries(chosenHeaders).map(([name, header]) => [
        name,
        header === null ? undefined : this.#requireColumn(header),
      ]),
    );
    const freeColumns = table.columns.filter((column) => ![...chosenColumns.values()].includes(column));
    for (const [name, field] of Object.entries<Field>(fields))
      this.#columnsByField.set(
        name as Name,
        chosenColumns.has(name) ? chosenColumns.get(name) : findColumn(freeColumns, field),
      );
  }

  hasField(name: Name): boolean {
    return this.#columnsByField.get(name) !== undefined;
  }

  getMapping(): ColumnMapping {
    return {
      worksheets: this.table.worksheets,
      headers: this.table.columns.map(({ header }) => header),
      fields: [...this.#columnsByField].map(([name, column]) => ({
        name,
        label: this.fields[name].label,
        header: column?.header ?? null,
      })),
    };
  }

  /** Notes on the columns that no field reads. */
  listUnusedColumnNotes(): { row: null; note: string }[] {
    const usedColumns = new Set(this.#columnsByField.values());
    const columns = this.table.columns.filter(
      (column) => column.names.length > 0 && !usedColumns.has(column),
    );
    return columns.length > 0
      ? [{ row: null, note: `Columns that are not imported: ${listHeaders(columns)}.` }]
      : [];
  }

  createMissingColumnProblem(subject: string, name: Name): Problem {
    return new Problem(
      'invalid',
      `No column holds ${subject}. The columns are ${listHeaders(this.table.columns)}. Choose it in the column mapping (--column ${name}=HEADER on the command line).`,
    );
  }

  /** The rows below the header, without blank rows and repeats of the header. */
  async *readRows(): AsyncGenerator<{ row: number; values: RowValues<Name> } | RejectedRow> {
    const { sheet, headerRows } = this.table;
    let hasRows = false;
    for await (const row of sheet.readRows()) {
      const isHeader = headerRows.some(
        ({ number, cells }) =>
          row.number <= number || (cells[0] === row.cells[0] && isEqual(cells, row.cells)),
      );
      if (isHeader || isBlankRow(row)) continue;
      hasRows = true;
      const reason = this.#findRowFault(row);
      yield reason ? { row: row.number, reason } : { row: row.number, values: this.#readValues(row) };
    }
    if (!hasRows) throw new Problem('invalid', 'The file has no rows below its header.');
  }

  #findRowFault({ cells }: SheetRow): string | null {
    const { sheet, columns } = this.table;
    if (sheet.syntax === 'CSV' && cells.slice(columns.length).some(Boolean))
      return `The row has ${cells.length} cells, but the header has ${columns.length}. A value that contains the separator needs quotation marks.`;
    return cells.some((cell) => cell.length > IMPORT_LIMITS.cellLength)
      ? `A cell is longer than ${IMPORT_LIMITS.cellLength.toLocaleString('en')} characters.`
      : null;
  }

  #readValues({ cells }: SheetRow): RowValues<Name> {
    const values = {} as RowValues<Name>;
    for (const [name, column] of this.#columnsByField)
      values[name] = column ? cleanCell(cells[column.index] ?? '') : '';
    return values;
  }

  #requireColumn(header: string): Column {
    const { columns } = this.table;
    const column =
      columns.find((candidate) => candidate.header === header) ??
      columns.find(({ names }) => names[0] === normalizeName(header));
    if (!column)
      throw new Problem(
        'invalid',
        `There is no column ${quoteValue(header)}. The columns are ${listHeaders(columns)}.`,
      );
    return column;
  }
}
