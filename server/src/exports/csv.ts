import { addFormulaGuard } from '@safety/core/imports/formula-guard';
import { stringify } from 'csv-stringify/sync';

export type CsvValue = string | number | boolean | null | undefined;

export type CsvColumn<Row> =
  | { header: string; getValue: (row: Row) => CsvValue }
  | { header: string; getTimestamp: (row: Row) => string | null | undefined };

export function formatCsvRows(rows: CsvValue[][]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    // With a CRLF delimiter, the library would leave a lone CR or LF unquoted.
    quoted_match: /[\r\n\t;]/,
    cast: { string: addFormulaGuard, boolean: (value) => (value ? 'Yes' : 'No') },
  });
}

/** Starts with a byte order mark, without which Excel reads UTF-8 as a legacy code page. */
export function formatCsvHeader(headers: readonly string[]): string {
  return `\uFEFF${formatCsvRows([[...headers]])}`;
}

/** Writes times in `timeZone`, and names it in their columns' headers. */
export async function* streamCsv<Row>(
  columns: CsvColumn<Row>[],
  pages: AsyncIterable<Row[]>,
  timeZone: string,
): AsyncGenerator<string> {
  // Swedish writes "2030-03-04 08:00:00", which Excel reads as a date in every locale.
  const timeFormat = new Intl.DateTimeFormat('sv-SE', { dateStyle: 'short', timeStyle: 'medium', timeZone });

  function getCell(row: Row, column: CsvColumn<Row>): CsvValue {
    if ('getValue' in column) return column.getValue(row);
    const timestamp = column.getTimestamp(row);
    return timestamp && timeFormat.format(Date.parse(timestamp));
  }

  // The header goes out with the first page, so that nothing is written if reading that page fails.
  let pendingHeader = formatCsvHeader(
    columns.map((column) => ('getValue' in column ? column.header : `${column.header} (${timeZone})`)),
  );
  for await (const rows of pages) {
    yield pendingHeader + formatCsvRows(rows.map((row) => columns.map((column) => getCell(row, column))));
    pendingHeader = '';
  }
  yield pendingHeader;
}
