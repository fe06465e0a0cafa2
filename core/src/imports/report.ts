import { z } from 'zod';
import { idSchema, nameSchema } from '../fields';
import type { Role } from '../viewer';

export const IMPORT_KINDS = ['incidents', 'people', 'places', 'hazards'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_ROLES: readonly Role[] = ['manager', 'admin'];

export function listImportKinds(role: Role): readonly ImportKind[] {
  if (role === 'admin') return IMPORT_KINDS;
  return role === 'manager' ? ['incidents', 'places'] : [];
}

export const DATE_ORDERS = ['day-first', 'month-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The user's corrections to what an importer detects. */
export const importOptionsSchema = z.object({
  /** Column headers by field name. Null leaves the field unmapped. */
  columns: z.record(z.string().max(40), z.string().max(500).nullable()).optional(),
  worksheet: z.string().max(100).optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  /** The IANA time zone of times that state no offset. */
  timeZone: z.string().max(60).optional(),
  /** The source of incidents in a sheet that is not a known data set. */
  sourceName: nameSchema.optional(),
  /** Confirms that the file replaces incidents that it does not resemble, or places that were changed or deleted here. */
  overwrite: z.boolean().optional(),
  /** Makes each imported manager a manager of the teams in their row. */
  assignManagers: z.boolean().optional(),
});
export type ImportOptions = z.infer<typeof importOptionsSchema>;

export const IMPORT_OFFERS = ['overwrite', 'assignManagers'] as const;
export type ImportOffer = (typeof IMPORT_OFFERS)[number];

const columnMappingSchema = z.object({
  /** A workbook's worksheets, starting with the one that was read. */
  worksheets: z.array(z.string()),
  headers: z.array(z.string()),
  fields: z.array(z.object({ name: z.string(), label: z.string(), header: z.string().nullable() })),
});
export type ColumnMapping = z.infer<typeof columnMappingSchema>;

const IMPORT_OUTCOMES = ['created', 'updated', 'unchanged'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

export const importReportSchema = z.object({
  /** Null for a preview, and if no row was accepted. */
  importId: idSchema.nullable(),
  /** What the file was recognized as, such as "UCDP events". */
  format: z.string().nullable(),
  /** The name under which the file's options are remembered. */
  sourceName: z.string().nullable(),
  /** The user's options, completed by those of the source's last import. */
  options: importOptionsSchema,
  /** The options that make a difference to this file. */
  offers: z.array(z.enum(IMPORT_OFFERS)),
  /** Null for a file without columns. */
  mapping: columnMappingSchema.nullable(),
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  rejected: z.array(z.object({ row: z.number(), reason: z.string() })),
  /** Defaults that were applied and parts that were left out, each with its first rows. */
  notes: z.array(z.object({ text: z.string(), rowCount: z.number(), rows: z.array(z.number()) })),
  /** The first accepted rows, as they were understood. */
  samples: z.array(
    z.object({ row: z.number(), outcome: z.enum(IMPORT_OUTCOMES), values: z.record(z.string(), z.string()) }),
  ),
  /** The first updated rows, with the name that each record had. */
  changes: z.array(
    z.object({
      row: z.number(),
      name: z.string(),
      fields: z.array(z.object({ label: z.string(), before: z.string(), after: z.string() })),
    }),
  ),
});
export type ImportReport = z.infer<typeof importReportSchema>;
export type RejectedRow = ImportReport['rejected'][number];
export type ImportNote = ImportReport['notes'][number];

/** "Rows 2, 5 and 12 more." Empty for a note about the whole file. */
export function formatNoteRows({ rows, rowCount }: ImportNote): string {
  if (rowCount === 0) return '';
  const remainder =
    rowCount > rows.length ? ` and ${(rowCount - rows.length).toLocaleString('en')} more` : '';
  return `${rowCount === 1 ? 'Row' : 'Rows'} ${rows.join(', ')}${remainder}.`;
}
