import { formatCoordinates } from '@safety/core/formatting';
import { parseCoordinates } from '@safety/core/geography/coordinates';
import { pointSchema } from '@safety/core/geography/position';
import { AT_SEA } from '@safety/core/incidents/filters';
import type { Incident } from '@safety/core/incidents/records';
import { incidentRefusals } from '@safety/core/incidents/refusals';
import { isFutureTime, reportFields, type ReportInput } from '@safety/core/incidents/reports';
import type { Correction } from '@safety/core/incidents/review';
import { z } from 'zod';
import { formatLocalInput } from '../ui/format';

const fieldsSchema = z.object({
  title: reportFields.title,
  categoryId: z.string().min(1, 'Choose a category').pipe(reportFields.categoryId),
  severity: z.string().min(1, 'Choose a severity').transform(Number).pipe(reportFields.severity),
  occurredAt: z.iso
    .datetime({ local: true, error: 'Enter a date and a time' })
    .transform((localTime) => new Date(localTime).toISOString())
    .pipe(reportFields.occurredAt),
  parties: reportFields.parties,
  impact: z
    .string()
    .transform((value) => value || null)
    .pipe(reportFields.impact),
  injuredCount: z.string().transform(Number).pipe(reportFields.injuredCount),
  coordinates: z
    .string()
    .transform(parseCoordinates)
    .pipe(z.object(pointSchema.shape, 'Enter latitude, then longitude, such as -1.2864, 36.8172')),
  countryCode: z.string().transform((value) => (value === AT_SEA ? null : value)),
  notes: reportFields.notes,
});

export type IncidentValues = z.input<typeof fieldsSchema>;

/** Parses the changed fields alone, because the form rounds the time and the coordinates that it shows. */
export const changedValuesSchema = fieldsSchema
  .partial()
  .transform(({ coordinates, ...fields }): Correction => ({ ...fields, ...coordinates }));

/** The server would store a future time as the present, since a phone's clock may be wrong. */
export function createEntrySchema(getTime: () => number): z.ZodType<ReportInput> {
  return fieldsSchema
    .omit({ countryCode: true })
    .refine(({ occurredAt }) => !isFutureTime(occurredAt, getTime()), {
      path: ['occurredAt'],
      error: incidentRefusals.futureTime.en,
    })
    .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates, hideReporter: false }));
}

export function createEntryValues(now: number): IncidentValues {
  return {
    title: '',
    categoryId: '',
    severity: '',
    occurredAt: formatLocalInput(now),
    parties: [],
    impact: '',
    injuredCount: '0',
    coordinates: '',
    countryCode: '',
    notes: '',
  };
}

export function createCorrectionValues(incident: Incident): IncidentValues {
  return {
    title: incident.title,
    categoryId: incident.categoryId,
    severity: String(incident.severity),
    occurredAt: formatLocalInput(Date.parse(incident.occurredAt)),
    parties: incident.parties,
    impact: incident.impact ?? '',
    injuredCount: String(incident.injuredCount),
    coordinates: formatCoordinates(incident),
    countryCode: incident.countryCode ?? AT_SEA,
    notes: incident.notes,
  };
}
