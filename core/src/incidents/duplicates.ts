import { sortBy } from 'es-toolkit';
import { getDistanceM } from '../geography/geometry';
import { addToTimestamp, HOUR_MS } from '../time';
import type { Incident } from './records';

const MAX_DUPLICATE_DISTANCE_M = 2000;
export const MAX_DUPLICATE_INTERVAL_MS = 6 * HOUR_MS;

export interface LikelyDuplicate {
  incident: Incident;
  distanceM: number;
}

/** The submitted and verified `candidates` that are close to `report` in place and time, nearest first. */
export function findLikelyDuplicates(report: Incident, candidates: readonly Incident[]): LikelyDuplicate[] {
  const earliest = addToTimestamp(report.occurredAt, -MAX_DUPLICATE_INTERVAL_MS);
  const latest = addToTimestamp(report.occurredAt, MAX_DUPLICATE_INTERVAL_MS);
  const duplicates = candidates
    .filter(({ occurredAt }) => occurredAt >= earliest && occurredAt <= latest)
    .filter(({ id, status }) => id !== report.id && (status === 'submitted' || status === 'verified'))
    .map((incident) => ({ incident, distanceM: getDistanceM(report, incident) }))
    .filter(({ distanceM }) => distanceM <= MAX_DUPLICATE_DISTANCE_M);
  return sortBy(duplicates, ['distanceM']);
}
