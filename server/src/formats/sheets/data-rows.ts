import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import type { RejectedRow } from '@safety/core/imports/report';
import { Problem } from '@safety/core/problem';
import type { ImportEntry } from '../import-entry';
import { createEntry } from '../row-error';
import { isWords } from '../values/text';
import { isDataRow, type Table } from './find-table';
import type { SheetRow } from './sheet';

const TOTAL_LABEL = /^\s*(?:grand |sub-?)?tota(?:l|ls|les|ux)\s*:?\s*$/i;
/** csv-parse keeps an opening quotation mark in the cell if the next one does not end that cell. */
const UNCLOSED_QUOTE = /^"[^"\r\n]*[\r\n]/;

/** Finds rows that an unclosed quotation mark has merged into one. Their lines are as wide as the header. */
function findMergeFault({ sheet: { delimiter }, columns }: Table, cells: string[]): string | null {
  if (!delimiter || !cells.some((cell) => UNCLOSED_QUOTE.test(cell))) return null;
  const lines = cells.join(delimiter).split(/[\r\n]+/);
  const fullLines = lines.filter((line) => line.split(delimiter).length >= columns.length);
  return fullLines.length > 1
    ? `A quotation mark is not closed, so ${lines.length.toLocaleString('en')} lines were read as this one row. None of them is imported.`
    : null;
}

function findRowFault(table: Table, { cells }: SheetRow): string | null {
  const { sheet, columns } = table;
  const mergeFault = findMergeFault(table, cells);
  if (mergeFault) return mergeFault;
  if (
    sheet.syntax !== 'GeoJSON' &&
    TOTAL_LABEL.test(cells[0]?.slice(0, 20) ?? '') &&
    !cells.slice(1).some(isWords)
  )
    return 'The row seems to hold the totals of the others. If it does not, give it a fuller name.';
  if (sheet.syntax === 'CSV' && cells.slice(columns.length).some(Boolean))
    return `The row has ${cells.length} cells, but the header has ${columns.length}. A value that contains the separator needs quotation marks.`;
  return cells.some((cell) => cell.length > IMPORT_LIMITS.cellLength)
    ? `A cell is longer than ${IMPORT_LIMITS.cellLength.toLocaleString('en')} characters.`
    : null;
}

/** The rows below the header, in batches. Each call reads the file again. */
export async function* readDataRows(table: Table): AsyncGenerator<(SheetRow | RejectedRow)[]> {
  let hasRows = false;
  for await (const rows of table.sheet.readRows()) {
    const dataRows = rows.filter((row) => isDataRow(table, row));
    hasRows ||= dataRows.length > 0;
    yield dataRows.map((row) => {
      const reason = findRowFault(table, row);
      return reason ? { row: row.number, reason } : row;
    });
  }
  if (!hasRows) throw new Problem('invalid', 'The file has no rows below its header.');
}

export async function* readValidRows(table: Table): AsyncGenerator<SheetRow> {
  for await (const rows of readDataRows(table)) yield* rows.filter((row) => 'cells' in row);
}

/** One entry for each data row. `readItem` may throw a `RowError`, or add to the row's notes. */
export async function* readRowEntries<Item>(
  table: Table,
  readItem: (cells: string[], notes: string[]) => Item,
): AsyncGenerator<ImportEntry<Item>[]> {
  for await (const rows of readDataRows(table))
    yield rows.map((row) =>
      'reason' in row ? row : createEntry(row.number, (notes) => readItem(row.cells, notes)),
    );
}
