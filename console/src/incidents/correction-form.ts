import { formatCoordinates } from '@safety/core/formatting';
import { parseCoordinates } from '@safety/core/geography/coordinates';
import { AT_SEA } from '@safety/core/incidents/filters';
import type { Incident } from '@safety/core/incidents/records';
import { reportFields } from '@safety/core/incidents/reports';
import type { Correction } from '@safety/core/incidents/review';
import { addToTimestamp, MINUTE_MS } from '@safety/core/time';
import { z } from 'zod';

const fieldsSchema = z.object({
  title: reportFields.title,
  categoryId: reportFields.categoryId,
  severity: z.string().transform(Number).pipe(reportFields.severity),
  occurredAt: z.iso
    .datetime({ local: true, error: 'Enter a date and a time' })
    .transform((localTime) => new Date(localTime).toISOString())
    .pipe(reportFields.occurredAt),
  parties: reportFields.parties,
  coordinates: z
    .string()
    .transform(parseCoordinates)
    .refine((point) => point !== null, 'Enter latitude, then longitude, such as -1.2864, 36.8172'),
  countryCode: z.string().transform((value) => (value === AT_SEA ? null : value)),
  notes: reportFields.notes,
});

export type CorrectionValues = z.input<typeof fieldsSchema>;

/** Parses the changed fields alone, because the form rounds the time and the coordinates that it shows. */
export const changedValuesSchema = fieldsSchema
  .partial()
  .transform(({ coordinates, ...fields }): Correction => ({ ...fields, ...coordinates }));

/** The value of a `datetime-local` input. */
function formatLocalTime(timestamp: string): string {
  return addToTimestamp(timestamp, -new Date(timestamp).getTimezoneOffset() * MINUTE_MS).slice(0, 16);
}

export function createCorrectionValues(incident: Incident): CorrectionValues {
  return {
    title: incident.title,
    categoryId: incident.categoryId,
    severity: String(incident.severity),
    occurredAt: formatLocalTime(incident.occurredAt),
    parties: incident.parties,
    coordinates: formatCoordinates(incident),
    countryCode: incident.countryCode ?? AT_SEA,
    notes: incident.notes,
  };
}
