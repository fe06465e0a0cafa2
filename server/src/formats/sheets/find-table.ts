import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import type { ImportOptions } from '@safety/core/imports/report';
import { Problem } from '@safety/core/problem';
import { compact, isEqual, orderBy, sumBy, union } from 'es-toolkit';
import { Archive } from '../files/archive';
import type { ImportFile } from '../files/import-file';
import type { ImportEntry } from '../import-entry';
import { quoteValue } from '../row-error';
import {
  createColumnFinder,
  createColumns,
  isHxlRow,
  type Column,
  type ColumnFinder,
  type Field,
} from './columns';
import { openCsvSheets } from './csv';
import type { Sheet, SheetRow } from './sheet';

/** The header must be among this many filled rows. */
const HEADER_SEARCH_ROWS = 30;
export const SAMPLE_ROW_COUNT = 200;
const MAX_SAMPLE_LENGTH = 4 * IMPORT_LIMITS.rowBytes;

export interface Table {
  sheet: Sheet;
  columns: Column[];
  /** The header, then any row of HXL tags. */
  headerRows: SheetRow[];
  /** All of the workbook's worksheets, starting with this table's. */
  worksheets: string[];
  /** The cells of the first rows below the header. */
  sampleRows: string[][];
}

type TableCandidate = Omit<Table, 'sampleRows'>;

interface ScoredTable {
  table: TableCandidate;
  fieldCount: number;
  width: number;
}

const isBlankRow = ({ cells }: SheetRow): boolean => cells.every((cell) => cell.trim() === '');

/** False for titles, the header, its repeats and blank rows. */
export function isDataRow({ headerRows }: TableCandidate, row: SheetRow): boolean {
  const isHeader = headerRows.some(
    ({ number, cells }) => row.number <= number || (cells[0] === row.cells[0] && isEqual(cells, row.cells)),
  );
  return !isHeader && !isBlankRow(row);
}

async function* readSingleRows(sheet: Sheet): AsyncGenerator<SheetRow> {
  for await (const rows of sheet.readRows()) yield* rows;
}

async function readFirstRows(sheet: Sheet, rowCount: number): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let textLength = 0;
  try {
    for await (const row of readSingleRows(sheet)) {
      if (!isBlankRow(row)) rows.push(row);
      textLength += sumBy(row.cells, ({ length }) => length + 1);
      if (rows.length === rowCount || (rows.length > 0 && textLength > MAX_SAMPLE_LENGTH)) break;
    }
  } catch (error) {
    // The fault may come from a wrong separator. If this sheet is chosen, reading its rows reports it.
    if (!(error instanceof Problem) || rows.length === 0) throw error;
  }
  if (rows.some(({ cells }) => cells.slice(IMPORT_LIMITS.columns).some(Boolean)))
    throw new Problem('too_large', `The file has more than ${IMPORT_LIMITS.columns} columns.`);
  return rows.map(({ number, cells }) => ({ number, cells: cells.slice(0, IMPORT_LIMITS.columns) }));
}

/** One candidate for each row that could be the header. */
async function listCandidates(sheet: Sheet, worksheets: string[]): Promise<TableCandidate[]> {
  const rows = await readFirstRows(sheet, sheet.syntax === 'GeoJSON' ? 1 : HEADER_SEARCH_ROWS);
  return rows.map((row, index) => {
    const tagRow = rows.slice(index, index + 2).find(({ cells }) => isHxlRow(cells));
    return {
      sheet,
      columns: createColumns(row.cells, tagRow?.cells),
      headerRows: compact([row, tagRow]),
      worksheets: union(compact([sheet.worksheet]), worksheets),
    };
  });
}

function scoreTable(table: TableCandidate, finders: ColumnFinder[]): ScoredTable {
  return {
    table,
    // A single match proves nothing: a title, or a cell of data, may well read "Incident".
    fieldCount: Math.max(1, finders.filter((findIn) => findIn(table.columns)).length),
    width: table.columns.filter(({ names }) => names.length > 0).length,
  };
}

/** Picks the sheet and the header row that name the most fields, and among those the first of the widest. */
async function findTable(
  sheets: Sheet[],
  fields: Field[],
  { worksheet, columns = {} }: ImportOptions,
): Promise<Table> {
  const worksheets = compact(sheets.map((sheet) => sheet.worksheet));
  if (worksheet !== undefined && !worksheets.includes(worksheet))
    throw new Problem('invalid', `The file has no worksheet named ${quoteValue(worksheet)}.`);
  const chosenFields = compact(Object.values(columns)).map((header) => ({ names: [header] }));
  const finders = [...fields, ...chosenFields].map(createColumnFinder);

  let best: ScoredTable | undefined;
  for (const sheet of sheets) {
    if (worksheet !== undefined && sheet.worksheet !== worksheet) continue;
    const candidates = (await listCandidates(sheet, worksheets)).map((table) => scoreTable(table, finders));
    [best] = orderBy(compact([best, ...candidates]), ['fieldCount', 'width'], ['desc', 'desc']);
  }
  if (!best) throw new Problem('invalid', 'The file has no rows.');
  const { table } = best;
  const firstRows = await readFirstRows(table.sheet, SAMPLE_ROW_COUNT);
  return { ...table, sampleRows: firstRows.filter((row) => isDataRow(table, row)).map(({ cells }) => cells) };
}

async function openTextSheets(file: ImportFile, syntax: 'json' | 'text'): Promise<Sheet[]> {
  return syntax === 'json'
    ? [await (await import('./geojson-sheet')).openGeoJsonSheet(file)]
    : openCsvSheets(file);
}

/** Opens a CSV, xlsx or GeoJSON file as a table, for as long as `readEntries` runs. */
export async function* readTableEntries<Item>(
  file: ImportFile,
  fields: Field[],
  options: ImportOptions,
  readEntries: (table: Table) => AsyncIterable<ImportEntry<Item>[]>,
): AsyncGenerator<ImportEntry<Item>[]> {
  const syntax = await file.detectSyntax();
  if (syntax === 'xls')
    throw new Problem(
      'unsupported_media',
      'The file is an old or password-protected Excel workbook. Save it as xlsx without a password, or as CSV.',
    );
  if (syntax === 'xml')
    throw new Problem('unsupported_media', 'The file is XML or HTML, not a table. Save it as xlsx or CSV.');

  async function* readSheets(sheets: Sheet[]): AsyncGenerator<ImportEntry<Item>[]> {
    const table = await findTable(sheets, fields, options);
    const [worksheet = '', ...otherWorksheets] = table.worksheets.map(quoteValue);
    const note = `Only the worksheet ${worksheet} is read. Import the others one at a time: ${otherWorksheets.join(', ')}.`;
    if (otherWorksheets.length > 0) yield [{ row: null, note }];
    yield* readEntries(table);
  }

  if (syntax !== 'zip') {
    yield* readSheets(await openTextSheets(file, syntax));
    return;
  }
  const archive = await Archive.open(file);
  try {
    yield* readSheets(await (await import('./xlsx')).openWorksheets(archive));
  } finally {
    archive.close();
  }
}
