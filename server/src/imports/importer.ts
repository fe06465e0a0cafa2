import type { ImportOptions, ImportOutcome, ImportReport } from '@safety/core/imports/report';
import type { Engine } from '../engine/engine';
import type { Transaction } from '../engine/writes/transaction';
import type { ImportFile } from './files/import-file';

export interface ImportContext {
  engine: Engine;
  orgId: string;
  /** Null on the command line. */
  userId: string | null;
  /** True for an admin and on the command line. */
  isAdmin: boolean;
  options: ImportOptions;
  /** A dry run reports the same outcomes, and saves nothing. */
  dryRun: boolean;
}

/** `row` counts from 1: a sheet's row, or the number of a feature or an alert in its file. */
export type ImportEntry<Item> =
  | { row: number; item: Item; notes?: string[] }
  /** A rejected row. */
  | { row: number; reason: string }
  /** Something left out on purpose. Notes with the same text are reported together. */
  | { row: number | null; note: string }
  | Partial<Pick<ImportReport, 'format' | 'mapping'>>;

export type WriteOutcome = ImportOutcome | { reason: string };

export interface Importer<Item = unknown> {
  /** Items per transaction, if they take longer to write than incidents. */
  chunkSize?: number;
  maxItemCount?: number;
  /** Runs outside the organization's lock. Throws a `Problem` to refuse the whole file. */
  readEntries(file: ImportFile, context: ImportContext): AsyncIterable<ImportEntry<Item>>;
  /** Writes one chunk and returns each item's outcome, in order. It may be rerun, and must not throw a `Problem`. */
  writeItems(tx: Transaction, items: Item[], context: ImportContext): Promise<WriteOutcome[]>;
  /** The preview's cells, by column heading. */
  describeItem(item: Item): Record<string, string>;
  /** If present, an item with the same key as an earlier one in the file is rejected. */
  getKey?(item: Item): { label: string; value: string };
}
