import { compact } from 'es-toolkit';
import { DAY_MS, toTimestamp } from '../time';
import type { Incident, InvolvedParty, Severity } from './records';

/** The country filter's value for an incident whose `countryCode` is null. */
export const AT_SEA = 'sea';
export const MAX_SEARCH_LENGTH = 100;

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

export function countActiveFilters({ timeRange, text, ...lists }: IncidentFilters): number {
  const activeFlags = [
    timeRange !== DEFAULT_FILTERS.timeRange,
    text.trim() !== '',
    ...Object.values(lists).map((values) => values.length > 0),
  ];
  return compact(activeFlags).length;
}

/** Latin accents and Arabic vowel marks, as a character class that JavaScript and PostgreSQL both accept. */
export const COMBINING_MARKS_PATTERN = '[\\u0300-\\u036f\\u064b-\\u065f]';
const COMBINING_MARKS = new RegExp(COMBINING_MARKS_PATTERN, 'g');

/** Removes letter case and accents, so that "segou" finds "Ségou". */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();
}

export function splitSearchTerms(text: string): string[] {
  return compact(normalizeSearchText(text).split(/\s+/));
}

const searchTexts = new WeakMap<Incident, string>();

function getSearchText(incident: Incident): string {
  let searchText = searchTexts.get(incident);
  if (searchText === undefined) {
    searchText = normalizeSearchText(`${incident.title} ${incident.notes} ${incident.locality?.town ?? ''}`);
    searchTexts.set(incident, searchText);
  }
  return searchText;
}

/** Null for an unsent report, whose country the server has not looked up yet. */
export function getCountryFilterValue({ countryCode, status }: Incident): string | null {
  return status === 'pending_upload' ? null : (countryCode ?? AT_SEA);
}

function isSelected<Value>(selection: Value[], value: Value): boolean {
  return selection.length === 0 || selection.includes(value);
}

export function filterIncidents(
  incidents: readonly Incident[],
  filters: IncidentFilters,
  now: number,
): Incident[] {
  const { countries, timeRange, severities, categoryIds, parties } = filters;
  const since = toTimestamp(now - TIME_RANGE_DURATIONS_MS[timeRange]);
  const searchTerms = splitSearchTerms(filters.text);
  // The widest range matches the cache window, which keeps an older hazard that was in force during it.
  const isInTimeRange = ({ occurredAt, inForceUntil }: Incident): boolean =>
    occurredAt >= since || (timeRange === '30d' && inForceUntil !== null && inForceUntil >= since);

  return incidents.filter(
    (incident) =>
      isSelected<string | null>(countries, getCountryFilterValue(incident)) &&
      isSelected(severities, incident.severity) &&
      isSelected(categoryIds, incident.categoryId) &&
      isInTimeRange(incident) &&
      (parties.length === 0 || incident.parties.some((party) => parties.includes(party))) &&
      searchTerms.every((term) => getSearchText(incident).includes(term)),
  );
}
