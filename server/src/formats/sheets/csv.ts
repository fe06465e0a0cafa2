import { describeExcessRows, formatMegabytes, IMPORT_LIMITS } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import { parse, type CsvError } from 'csv-parse';
import { noop } from 'es-toolkit';
import { pipeline } from 'node:stream';
import type { ImportFile } from '../files/import-file';
import type { Sheet, SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
/** A batch is processed without a pause, and one block can hold thousands of short rows. */
const MAX_BATCH_SIZE = 100;

type CsvRecord = string[] | CsvError;

function createRowSizeProblem(rowName: string): Problem {
  return new Problem('too_large', `${rowName} is larger than ${formatMegabytes(IMPORT_LIMITS.rowBytes)}.`);
}

function createParseProblem({ code }: CsvError, rowNumber: number): Problem {
  return code === 'CSV_MAX_RECORD_SIZE'
    ? createRowSizeProblem(`Row ${rowNumber} has an unclosed quotation mark, or`)
    : new Problem(
        'invalid',
        `Row ${rowNumber} has a quotation mark that is never closed. The file may be incomplete.`,
      );
}

async function* readCsvRows(file: ImportFile, delimiter: string): AsyncGenerator<SheetRow[]> {
  const parser = parse({
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    bom: true,
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: IMPORT_LIMITS.rowBytes,
    // A stream error would discard the buffered rows before it, so the error is queued behind them.
    skip_records_with_error: true,
    on_skip: (error) => void parser.push(error),
  });
  let number = 0;
  for await (const firstRecord of pipeline(file.readBlocks(), parser, noop) as AsyncIterable<CsvRecord>) {
    const rows: SheetRow[] = [];
    let record: CsvRecord | null = firstRecord;
    while (Array.isArray(record)) {
      number += 1;
      rows.push({ number, cells: record });
      record = rows.length < MAX_BATCH_SIZE ? (parser.read() as CsvRecord | null) : null;
    }
    if (number > IMPORT_LIMITS.rows) throw new Problem('too_large', describeExcessRows(IMPORT_LIMITS.rows));
    yield rows;
    if (record) throw createParseProblem(record, number + 1);
  }
}

/** Reads the whole file once, so that a wrong encoding is refused before any row is saved. */
async function validateText(file: ImportFile): Promise<void> {
  let lineLength = 0;
  for await (const text of file.readText()) {
    // csv-parse's own limit does not count separators.
    lineLength = /[\r\n]/.test(text) ? 0 : lineLength + text.length;
    if (lineLength > IMPORT_LIMITS.rowBytes) throw createRowSizeProblem('A row');
  }
}

/** One sheet for each possible separator. */
export async function openCsvSheets(file: ImportFile): Promise<Sheet[]> {
  await validateText(file);
  return DELIMITERS.map((delimiter) => ({
    syntax: 'CSV',
    delimiter,
    readRows: () => readCsvRows(file, delimiter),
  }));
}
