import type { Point } from '@safety/core/geography/position';
import type { Incident, InvolvedParty, Severity } from '@safety/core/incidents/records';
import { reportInputSchema, type ReportInput } from '@safety/core/incidents/reports';
import type { Correction } from '@safety/core/incidents/review';
import { isEqual, pick, pickBy } from 'es-toolkit';

/** The state of the form in which a report is written or corrected. */
export interface ReportValues {
  categoryId: string | null;
  severity: Severity | null;
  title: string;
  notes: string;
  parties: InvolvedParty[];
  point: Point | null;
  occurredAt: string;
  hideReporter: boolean;
}

export function createEmptyValues(occurredAt: string): ReportValues {
  return {
    categoryId: null,
    severity: null,
    title: '',
    notes: '',
    parties: [],
    point: null,
    occurredAt,
    hideReporter: false,
  };
}

export function toReportValues(report: Required<ReportInput>): ReportValues {
  return {
    ...pick(report, ['categoryId', 'severity', 'title', 'notes', 'parties', 'occurredAt', 'hideReporter']),
    point: pick(report, ['lat', 'lng']),
  };
}

/** Throws unless `listInvalidFields(values)` is empty. */
export function toReportInput(values: ReportValues): ReportInput {
  return reportInputSchema.parse({ ...values, ...values.point });
}

export function listInvalidFields(values: ReportValues): (keyof ReportValues)[] {
  const issues = reportInputSchema.safeParse({ ...values, ...values.point }).error?.issues ?? [];
  return issues.map(({ path: [field] }) =>
    field === 'lat' || field === 'lng' ? 'point' : (field as keyof ReportValues),
  );
}

/** Holds only the changed fields, so that two managers who correct different fields keep both changes. */
export function buildCorrection(
  original: Incident,
  values: ReportValues,
  countryCode: string | null,
): Correction {
  const { lat, lng, hideReporter, ...fields } = toReportInput(values);
  const changedFields = pickBy(
    { ...fields, countryCode },
    (value, field) => !isEqual(value, original[field]),
  );
  return lat === original.lat && lng === original.lng ? changedFields : { ...changedFields, lat, lng };
}
