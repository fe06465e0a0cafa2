import {
  createTextSchema,
  httpUrlSchema,
  idSchema,
  nameSchema,
  timestampInputSchema,
} from '@safety/core/fields';
import { countryCodeSchema, ringSchema } from '@safety/core/geography/position';
import { removeFormulaGuard } from '@safety/core/imports/formula-guard';
import type { IncidentExportColumn } from '@safety/core/imports/incident-export';
import { INCIDENT_STATUSES, INVOLVED_PARTIES, type Category } from '@safety/core/incidents/records';
import { injuriesMatchImpact, reportFields } from '@safety/core/incidents/reports';
import { MAX_REASON_LENGTH, MAX_UPDATE_COUNT, updateInputSchema } from '@safety/core/incidents/review';
import { createValidationProblem } from '@safety/core/problem';
import { attempt, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { countJsonValues } from '../../../formats/files/json-size';
import { quoteValue, RowError } from '../../../formats/row-error';
import { createField } from '../../../formats/sheets/columns';
import { parseSeverity } from '../classification';
import { defineIncidentFormat, type RowContext } from '../incident-format';

const SOURCE_NAME = 'Workforce Safety export';
const MAX_AREA = { rings: 100, vertices: 2000 };

const MAX_JSON_VALUE_COUNT = 20_000;

const jsonSchema = z
  .string()
  .refine((text) => countJsonValues(text) < MAX_JSON_VALUE_COUNT, 'Too many values')
  .transform((text) => attempt(() => JSON.parse(text) as unknown)[1]);

const areaSchema = z
  .array(ringSchema.min(3))
  .min(1)
  .max(MAX_AREA.rings)
  .refine(
    (rings) => rings.flat().length <= MAX_AREA.vertices,
    `An area has at most ${MAX_AREA.vertices} vertices`,
  );

/** An empty cell is undefined. */
const cellSchemas = {
  id: idSchema,
  title: z.string(),
  category: nameSchema,
  categoryDefinition: createTextSchema(1, 500).optional(),
  severity: z.string(),
  parties: z
    .string()
    .transform((text) => text.split(/\W+/))
    .pipe(z.array(z.enum(INVOLVED_PARTIES)).max(INVOLVED_PARTIES.length))
    .default([]),
  countryCode: countryCodeSchema.nullable().default(null),
  notes: z.string().default(''),
  status: z.enum(INCIDENT_STATUSES).exclude(['pending_upload']),
  reason: createTextSchema(1, MAX_REASON_LENGTH).nullable().default(null),
  reportedAt: timestampInputSchema,
  sourceName: createTextSchema(1, 500).default(SOURCE_NAME),
  sourceId: createTextSchema(1, 2000).optional(),
  sourceUrl: httpUrlSchema.nullable().default(null),
  inForceUntil: timestampInputSchema.nullable().default(null),
  updates: jsonSchema
    .pipe(z.array(updateInputSchema.extend({ id: idSchema, at: timestampInputSchema })).max(MAX_UPDATE_COUNT))
    // A file cannot prove who wrote an update.
    .transform((updates) => updates.map((update) => ({ ...update, author: null })))
    .default([]),
  area: jsonSchema.pipe(areaSchema).nullable().default(null),
  impact: reportFields.impact.default(null),
  injuredCount: z.string().transform(Number).pipe(reportFields.injuredCount).default(0),
} satisfies Partial<Record<IncidentExportColumn, z.ZodType>>;

const rowSchema = z.object(cellSchemas).check(injuriesMatchImpact);

function resolveCategory(name: string, definition: string, { categories, notes }: RowContext): Category {
  const existing = categories.findByName(name);
  if (existing) return existing;
  const draft = categories.draftCategory({ name, definition });
  if (!draft)
    throw new RowError(
      `The category ${quoteValue(name)} does not exist here. Ask an admin to add it, or to import this file.`,
    );
  notes.push(`The category ${quoteValue(name)} is added.`);
  return draft;
}

export const ownExportFormat = defineIncidentFormat({
  name: SOURCE_NAME,
  sourceName: SOURCE_NAME,
  signature: ['id', 'occurredAt', 'reportedAt', 'status', 'sourceId'] satisfies IncidentExportColumn[],
  fields: mapValues(cellSchemas, (_schema, column) => createField(column)),
  readDetails(values, context) {
    const cells = mapValues(
      values,
      (text) => (context.syntax === 'GeoJSON' ? text : removeFormulaGuard(text)) || undefined,
    );
    const { data: row, error } = rowSchema.safeParse(cells);
    if (error) throw new RowError(createValidationProblem(error).message);
    const {
      title,
      notes,
      parties,
      category,
      categoryDefinition = category,
      severity,
      sourceName,
      sourceId,
      sourceUrl,
      ...fields
    } = row;
    return {
      title,
      notes,
      parties,
      severity: parseSeverity(severity),
      category: resolveCategory(category, categoryDefinition, context),
      exportedFields: {
        ...fields,
        source: { name: sourceName, externalId: sourceId ?? row.id, url: sourceUrl },
      },
    };
  },
});
