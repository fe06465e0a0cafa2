import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { createTextSchema } from '../fields';
import { IMPORT_KINDS, importOptionsSchema, type ImportReport } from './report';

export const IMPORT_PATH = '/imports/:kind';

/** A request that accepts this type is answered with one `ImportEvent` a line. */
export const IMPORT_EVENTS_TYPE = 'application/x-ndjson';

export const importParamsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });

export const importQuerySchema = z.object({
  fileName: createTextSchema(1, 255),
  dryRun: z.stringbool().default(false),
  options: z
    .string()
    .default('{}')
    .describe(
      'JSON with any of columns, worksheet, dateOrder, timeZone, sourceName, overwrite and assignManagers',
    )
    .transform((text) => attempt(() => JSON.parse(text) as unknown)[1])
    .pipe(importOptionsSchema),
});

export interface ImportProgress {
  rowCount: number;
  /** From 0 to 1. */
  fraction: number;
}

export interface ImportResult {
  report: ImportReport;
  /** Why the import stopped. The report then holds what was read until that point. */
  refusal: string | null;
}

export type ImportEvent = ImportProgress | ImportResult;
