import type { Point } from '@safety/core/geography/position';
import type { Impact, Incident, InvolvedParty, Severity } from '@safety/core/incidents/records';
import { isFutureTime, reportInputSchema, type ReportInput } from '@safety/core/incidents/reports';
import type { Correction } from '@safety/core/incidents/review';
import { isEqual, pick, pickBy } from 'es-toolkit';

/** The state of the form in which a report is written or corrected. */
export interface ReportValues {
  categoryId: string | null;
  severity: Severity | null;
  title: string;
  notes: string;
  parties: InvolvedParty[];
  impact: Impact | null;
  injuredCount: number;
  point: Point | null;
  /** Null unless `point` was typed. While it is unreadable, `point` is null. */
  coordinatesText: string | null;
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
    impact: null,
    injuredCount: 0,
    point: null,
    coordinatesText: null,
    occurredAt,
    hideReporter: false,
  };
}

export function toReportValues(report: Required<ReportInput>): ReportValues {
  return {
    ...pick(report, [
      'categoryId',
      'severity',
      'title',
      'notes',
      'parties',
      'impact',
      'injuredCount',
      'occurredAt',
      'hideReporter',
    ]),
    point: pick(report, ['lat', 'lng']),
    coordinatesText: null,
  };
}

/** Throws unless `listInvalidFields` is empty. */
export function toReportInput(values: ReportValues): ReportInput {
  return reportInputSchema.parse({ ...values, ...values.point });
}

export function listInvalidFields(values: ReportValues, now: number): (keyof ReportValues)[] {
  const issues = reportInputSchema.safeParse({ ...values, ...values.point }).error?.issues ?? [];
  const fields = issues.map(({ path: [field] }) =>
    field === 'lat' || field === 'lng' ? 'point' : (field as keyof ReportValues),
  );
  return isFutureTime(values.occurredAt, now) ? [...fields, 'occurredAt'] : fields;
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
