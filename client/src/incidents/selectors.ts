import {
  countActiveFilters,
  createIncidentMatcher,
  DEFAULT_FILTERS,
  getCountryFilterValue,
  hasSearchText,
  type IncidentFilters,
} from '@safety/core/incidents/filters';
import type { Incident } from '@safety/core/incidents/records';
import type { SearchLabels } from '@safety/core/incidents/search-terms';
import { compact, uniq } from 'es-toolkit';
import type { LocalValue } from '../local-values';
import { compareStrings, narrowQuery, type RecordQuery } from '../record-query';

/** The filters of the feed and the map. */
export const INCIDENT_FILTERS: LocalValue<IncidentFilters> = {
  key: 'incidents.filters',
  defaultValue: DEFAULT_FILTERS,
};

const VERIFIED_INCIDENTS_QUERY: RecordQuery<'incident'> = {
  type: 'incident',
  isMatch: ({ status }) => status === 'verified',
  compare: (first, second) =>
    compareStrings(second.occurredAt, first.occurredAt) || compareStrings(second.id, first.id),
};

/** The reports that await a manager's decision: most severe first, then longest waiting. */
export const REVIEW_QUEUE_QUERY: RecordQuery<'incident'> = {
  type: 'incident',
  isMatch: ({ status }) => status === 'submitted',
  compare: (first, second) =>
    second.severity - first.severity ||
    compareStrings(first.reportedAt, second.reportedAt) ||
    compareStrings(first.id, second.id),
};

/** The verified incidents that match `filters`, newest first. */
export function createFeedQuery(
  filters: IncidentFilters,
  now: number,
  labels?: SearchLabels,
): RecordQuery<'incident'> {
  return narrowQuery(VERIFIED_INCIDENTS_QUERY, createIncidentMatcher(filters, now, labels));
}

/** The user's reports in any status, most recently reported first. */
export function createOwnReportsQuery(userId: string): RecordQuery<'incident'> {
  return {
    type: 'incident',
    isMatch: ({ reporterId }) => reporterId === userId,
    compare: (first, second) =>
      compareStrings(second.reportedAt, first.reportedAt) || compareStrings(second.id, first.id),
  };
}

/** Only a search hides an undecided report, so one that was just submitted shows under any other filter. */
export function filterOwnReports(
  reports: readonly Incident[],
  filters: IncidentFilters,
  now: number,
  labels?: SearchLabels,
): readonly Incident[] {
  if (countActiveFilters(filters) === 0) return reports;
  const isMatch = createIncidentMatcher(filters, now, labels);
  if (hasSearchText(filters)) return reports.filter(isMatch);
  return reports.filter(
    (report) => report.status === 'pending_upload' || report.status === 'submitted' || isMatch(report),
  );
}

/** The values of `IncidentFilters.countries` that match at least one of `incidents`. */
export function listCountryOptions(incidents: readonly Incident[]): string[] {
  return compact(uniq(incidents.map(getCountryFilterValue)));
}
