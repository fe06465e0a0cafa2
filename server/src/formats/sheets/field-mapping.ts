import type { ColumnMapping, ImportOptions } from '@safety/core/imports/report';
import { Problem } from '@safety/core/problem';
import { omit } from 'es-toolkit';
import { quoteValue } from '../row-error';
import { cleanCell, normalizeName } from '../values/text';
import type { Column, Field, Fields } from './columns';
import type { Table } from './find-table';
import { matchColumns, type ColumnMatch } from './match-columns';

const MAX_LISTED_HEADERS = 15;

/** A row's cleaned text by field name. An unmapped field is empty. */
export type RowValues<Name extends string> = Record<Name, string>;

export type HeadersByField = NonNullable<ImportOptions['columns']>;

function listHeaders(columns: Column[]): string {
  const headers = columns.slice(0, MAX_LISTED_HEADERS).map(({ header }) => quoteValue(header));
  return (
    headers.join(', ') +
    (columns.length > headers.length ? ` and ${columns.length - headers.length} more` : '')
  );
}

export function findColumnByHeader(columns: Column[], header: string): Column | undefined {
  return (
    columns.find((column) => column.header === header) ??
    columns.find(({ names }) => names[0] === normalizeName(header))
  );
}

/** A table's column for each field: the user's choice, or else the one whose header and values fit. */
export class FieldMapping<Name extends string> {
  readonly #columnsByField = new Map<Name, Column>();
  readonly #matches: Map<string, ColumnMatch>;
  readonly #emptyValues: RowValues<Name>;

  constructor(
    private readonly table: Pick<Table, 'columns' | 'sampleRows' | 'worksheets'>,
    private readonly fields: Fields<Name>,
    private readonly chosenHeaders: HeadersByField = {},
  ) {
    for (const [name, header] of Object.entries(chosenHeaders)) this.#applyChoice(name, header);
    const chosenColumns = [...this.#columnsByField.values()];
    this.#matches = matchColumns(
      table.columns.filter((column) => !chosenColumns.includes(column)),
      table.sampleRows,
      omit<Fields, string>(fields, Object.keys(chosenHeaders)),
      [...this.#columnsByField.keys()],
    );
    for (const [name, { columns }] of this.#matches)
      if (columns[0] && columns.length === 1) this.#columnsByField.set(name as Name, columns[0]);
    this.#emptyValues = Object.fromEntries(Object.keys(fields).map((name) => [name, ''])) as RowValues<Name>;
  }

  getColumn(name: Name): Column | undefined {
    return this.#columnsByField.get(name);
  }

  hasField(name: Name): boolean {
    return this.#columnsByField.has(name);
  }

  isChosen(name: Name): boolean {
    return name in this.chosenHeaders;
  }

  describeMapping(): ColumnMapping {
    return {
      worksheets: this.table.worksheets,
      headers: this.table.columns.map(({ header }) => header),
      fields: Object.entries<Field>(this.fields).map(([name, { label }]) => ({
        name,
        label,
        header: this.getColumn(name as Name)?.header ?? null,
      })),
    };
  }

  readValues(cells: string[]): RowValues<Name> {
    const values = { ...this.#emptyValues };
    for (const [name, { index }] of this.#columnsByField) values[name] = cleanCell(cells[index] ?? '');
    return values;
  }

  /** Notes on the columns that were guessed, and on those that no field reads. */
  listNotes(): { row: null; note: string }[] {
    const notes = [...this.#matches]
      .filter(([, { evidence }]) => evidence === 'values')
      .map(([name, { columns }]) => `${listHeaders(columns)} is read as ${this.#describeField(name)}.`);
    const usedColumns = new Set(this.#columnsByField.values());
    const unusedColumns = this.table.columns.filter(
      (column) => column.names.length > 0 && !usedColumns.has(column),
    );
    if (unusedColumns.length > 0) notes.push(`Columns that are not imported: ${listHeaders(unusedColumns)}.`);
    return notes.map((note) => ({ row: null, note }));
  }

  /** Refuses the file if two readings remain. */
  assertUnambiguous(): void {
    for (const [name, { columns }] of this.#matches) {
      if (columns.length > 1)
        throw new Problem(
          'invalid',
          `More than one column could hold ${this.#describeField(name)}: ${listHeaders(columns)}. Choose one in the column mapping (--column ${name}=HEADER on the command line).`,
        );
    }
  }

  /** Refuses the file unless at least one of `names` has a column. */
  assertAnyField(subject: string, ...names: Name[]): void {
    if (names.some((name) => this.hasField(name))) return;
    const flags = names.map((name) => `--column ${name}=HEADER`).join(' or ');
    throw new Problem(
      'invalid',
      `No column holds ${subject}. The columns are ${listHeaders(this.table.columns)}. Choose it in the column mapping (${flags} on the command line).`,
    );
  }

  #describeField(name: string): string {
    return `the ${this.fields[name as Name].label.toLowerCase()}`;
  }

  #applyChoice(name: string, header: string | null): void {
    const { columns } = this.table;
    if (!Object.hasOwn(this.fields, name))
      throw new Problem(
        'invalid',
        `There is no field ${quoteValue(name)}. The fields are ${Object.keys(this.fields).join(', ')}.`,
      );
    if (header === null) return;
    const column = findColumnByHeader(columns, header);
    if (!column)
      throw new Problem(
        'invalid',
        `There is no column ${quoteValue(header)}. The columns are ${listHeaders(columns)}.`,
      );
    this.#columnsByField.set(name as Name, column);
  }
}
