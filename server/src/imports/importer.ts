import type { ImportKind, ImportOptions } from '@safety/core/imports/report';
import { invariant } from 'es-toolkit';
import type { Engine } from '../engine/engine';
import type { ReadTransaction } from '../engine/writes/transaction';
import type { ImportFile } from '../formats/files/import-file';
import type { ImportEntry } from '../formats/import-entry';
import type { ImportPlan, RecordDescription } from '../formats/import-plan';

export interface ImportContext {
  engine: Engine;
  orgId: string;
  /** Null on the command line. */
  userId: string | null;
  /** True for an admin and on the command line. */
  isAdmin: boolean;
  options: ImportOptions;
}

export interface Importer<Item = unknown> {
  /** Any other option is refused. */
  optionNames: (keyof ImportOptions)[];
  /** Items per transaction, if they take longer to write than incidents. */
  chunkSize?: number;
  maxItemCount?: number;
  /** Yields batches of any size, outside the organization's lock. Throws a `Problem` to refuse the whole file. */
  readEntries(file: ImportFile, context: ImportContext): AsyncIterable<ImportEntry<Item>[]>;
  /** Plans one chunk. It may be rerun, and must not throw a `Problem`. */
  planItems(tx: ReadTransaction, items: Item[], context: ImportContext): Promise<ImportPlan>;
  /** The preview's cells, by column heading. */
  describeItem(item: Item): RecordDescription;
  /** If present, an item with the same key as an earlier one in the file is rejected. */
  getKey?(item: Item): { label: string; value: string };
}

declare module '../engine/feature' {
  interface Feature {
    /** Importers load on first use, so that their parsers cost an idle server no memory. */
    importerLoaders?: Partial<Record<ImportKind, () => Promise<Importer>>>;
  }
}

export function loadImporter({ features }: Engine, kind: ImportKind): Promise<Importer> {
  const [load] = features.flatMap(({ importerLoaders }) => importerLoaders?.[kind] ?? []);
  invariant(load, `No feature has an importer of kind "${kind}"`);
  return load();
}
