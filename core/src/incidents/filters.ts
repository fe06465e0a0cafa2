import { compact } from 'es-toolkit';
import type { Message } from '../i18n';
import { DAY_MS, toTimestamp } from '../time';
import { incidentMessages } from './messages';
import type { Incident, InvolvedParty, Severity } from './records';
import { buildSearchTerms, type SearchLabels, type SearchTerm } from './search-terms';

/** The country filter's value for an incident whose `countryCode` is null. */
export const AT_SEA = 'sea';

export const TIME_RANGES = ['24h', '7d', '30d'] as const;
export type TimeRange = (typeof TIME_RANGES)[number];
const TIME_RANGE_DURATIONS_MS: Record<TimeRange, number> = {
  '24h': DAY_MS,
  '7d': 7 * DAY_MS,
  '30d': 30 * DAY_MS,
};

/** The filters that the feed and the map share. An empty list does not filter. */
export interface IncidentFilters {
  /** Country codes, and `AT_SEA`. */
  countries: string[];
  timeRange: TimeRange;
  text: string;
  severities: Severity[];
  categoryIds: string[];
  parties: InvolvedParty[];
}

export const DEFAULT_FILTERS: IncidentFilters = {
  countries: [],
  timeRange: '30d',
  text: '',
  severities: [],
  categoryIds: [],
  parties: [],
};

export function hasSearchText({ text }: Pick<IncidentFilters, 'text'>): boolean {
  return text.trim() !== '';
}

export function countActiveFilters({ timeRange, text, ...lists }: IncidentFilters): number {
  const activeFlags = [
    timeRange !== DEFAULT_FILTERS.timeRange,
    hasSearchText({ text }),
    ...Object.values(lists).map((values) => values.length > 0),
  ];
  return compact(activeFlags).length;
}

export function getEmptyFeedMessage(filters: IncidentFilters): Message {
  return countActiveFilters(filters) > 0 ? incidentMessages.noMatches : incidentMessages.noIncidents;
}

function createTermMatcher(term: SearchTerm): (incident: Incident) => boolean {
  const expression = new RegExp(term.pattern, 'i');
  const countryCodes = new Set(term.countryCodes);
  return ({ title, notes, locality, status, countryCode, categoryId, parties }) =>
    expression.test(title) ||
    expression.test(notes) ||
    expression.test(locality?.town ?? '') ||
    (status !== 'pending_upload' && countryCodes.has(countryCode)) ||
    term.categoryIds.includes(categoryId) ||
    parties.some((party) => term.parties.includes(party));
}

/** Null for an unsent report, whose country the server has not looked up yet. */
export function getCountryFilterValue({ countryCode, status }: Incident): string | null {
  return status === 'pending_upload' ? null : (countryCode ?? AT_SEA);
}

function isSelected<Value>(selection: Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}

export function createIncidentMatcher(
  filters: IncidentFilters,
  now: number,
  labels: SearchLabels = { languages: [], categories: [] },
): (incident: Incident) => boolean {
  const { countries, timeRange, severities, categoryIds, parties } = filters;
  const since = toTimestamp(now - TIME_RANGE_DURATIONS_MS[timeRange]);
  const termMatchers = buildSearchTerms(filters.text, labels).map(createTermMatcher);
  // The widest range matches the cache window, which keeps an older hazard that was in force during it.
  const isInTimeRange = ({ occurredAt, inForceUntil }: Incident): boolean =>
    occurredAt >= since || (timeRange === '30d' && inForceUntil !== null && inForceUntil >= since);

  return (incident) =>
    isSelected<string | null>(countries, getCountryFilterValue(incident)) &&
    isSelected(severities, incident.severity) &&
    isSelected(categoryIds, incident.categoryId) &&
    isInTimeRange(incident) &&
    (parties.length === 0 || incident.parties.some((party) => parties.includes(party))) &&
    termMatchers.every((matchesTerm) => matchesTerm(incident));
}
