import type { ImportReport } from '@safety/core/imports/report';

/** `row` counts from 1: a sheet's row, or the number of a feature or an alert in its file. */
export type ImportEntry<Item> =
  | { row: number; item: Item; notes?: string[] }
  /** A rejected row. */
  | { row: number; reason: string }
  /** Something left out on purpose. Notes with the same text are reported together. */
  | { row: number | null; note: string }
  | Partial<Pick<ImportReport, 'format' | 'mapping' | 'sourceName' | 'options' | 'offers'>>;
