import {
  countActiveFilters,
  DEFAULT_FILTERS,
  filterIncidents,
  getCountryFilterValue,
  hasSearchText,
  type IncidentFilters,
} from '@safety/core/incidents/filters';
import type { Incident } from '@safety/core/incidents/records';
import { compact, difference, intersection, isEqual, orderBy, uniq } from 'es-toolkit';
import type { LocalValue } from '../local-values';

/** The filters of the feed and the map. */
export const INCIDENT_FILTERS: LocalValue<IncidentFilters> = {
  key: 'incidents.filters',
  defaultValue: DEFAULT_FILTERS,
};

function compareNewestFirst(first: Incident, second: Incident): number {
  if (first.occurredAt !== second.occurredAt) return first.occurredAt < second.occurredAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

export type FeedSelector = (
  incidents: readonly Incident[],
  filters: IncidentFilters,
  now: number,
) => Incident[];

/**
 * Creates a selector of the verified incidents that match `filters`, newest first.
 * It keeps the sort order between calls: a filter change sorts nothing, and a sync sorts an almost sorted list.
 * An unchanged result keeps its identity, so the map does not cluster it again.
 */
export function createFeedSelector(): FeedSelector {
  let previousIncidents: readonly Incident[] = [];
  let sorted: Incident[] = [];
  let matches: Incident[] = [];
  return (incidents, filters, now) => {
    if (incidents !== previousIncidents) {
      const verified = incidents.filter(({ status }) => status === 'verified');
      sorted = [...intersection(sorted, verified), ...difference(verified, sorted)].sort(compareNewestFirst);
      previousIncidents = incidents;
    }
    const nextMatches = filterIncidents(sorted, filters, now);
    if (!isEqual(nextMatches, matches)) matches = nextMatches;
    return matches;
  };
}

/** The user's reports in any status, most recently reported first. */
export function selectOwnReports(incidents: readonly Incident[], userId: string): Incident[] {
  const ownReports = incidents.filter(({ reporterId }) => reporterId === userId);
  return orderBy(ownReports, ['reportedAt', 'id'], ['desc']);
}

/** Only a search hides an undecided report, so one that was just submitted shows under any other filter. */
export function filterOwnReports(reports: Incident[], filters: IncidentFilters, now: number): Incident[] {
  if (countActiveFilters(filters) === 0) return reports;
  const matches = filterIncidents(reports, filters, now);
  if (hasSearchText(filters)) return matches;
  const undecided = reports.filter(({ status }) => status === 'pending_upload' || status === 'submitted');
  return intersection(reports, [...undecided, ...matches]);
}

/** The reports that await a manager's decision: most severe first, then longest waiting. */
export function selectReviewQueue(incidents: readonly Incident[]): Incident[] {
  const submitted = incidents.filter(({ status }) => status === 'submitted');
  return orderBy(submitted, ['severity', 'reportedAt', 'id'], ['desc', 'asc']);
}

/** The values of `IncidentFilters.countries` that match at least one of `incidents`. */
export function listCountryOptions(incidents: readonly Incident[]): string[] {
  return compact(uniq(incidents.map(getCountryFilterValue)));
}
