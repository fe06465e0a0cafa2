import { describeExcessRows, formatMegabytes, IMPORT_LIMITS } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import { CsvError, parse } from 'csv-parse';
import { noop } from 'es-toolkit';
import { pipeline } from 'node:stream';
import type { ImportFile } from '../files/import-file';
import type { Sheet, SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];

function createRowSizeProblem(rowName: string): Problem {
  return new Problem('too_large', `${rowName} is larger than ${formatMegabytes(IMPORT_LIMITS.rowBytes)}.`);
}

async function* readCsvRows(file: ImportFile, delimiter: string): AsyncGenerator<SheetRow> {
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
  for await (const cells of pipeline(file.readBlocks(), parser, noop) as AsyncIterable<string[] | CsvError>) {
    number += 1;
    if (number > IMPORT_LIMITS.rows) throw new Problem('too_large', describeExcessRows(IMPORT_LIMITS.rows));
    if (!(cells instanceof CsvError)) yield { number, cells };
    else if (cells.code === 'CSV_MAX_RECORD_SIZE')
      throw createRowSizeProblem(`Row ${number} has an unclosed quotation mark, or`);
    else
      throw new Problem(
        'invalid',
        `Row ${number} has a quotation mark that is never closed. The file may be incomplete.`,
      );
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
  return DELIMITERS.map((delimiter) => ({ syntax: 'CSV', readRows: () => readCsvRows(file, delimiter) }));
}
