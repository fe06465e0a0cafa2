import type { DuressWarning, Emergency } from './records';
import type { EmergencySource } from './sources';

/** The people with an open cause. A manager whom an emergency has not alerted holds only its source. */
export function collectAlarmedUserIds(
  emergencies: readonly Emergency[],
  duressWarnings: readonly DuressWarning[],
  sources: readonly EmergencySource[],
): Set<string> {
  return new Set([
    ...emergencies.filter(({ closedAt }) => !closedAt).map(({ subjectId }) => subjectId),
    ...duressWarnings.map(({ id }) => id),
    ...sources.filter(({ progress }) => progress?.isOpen).map(({ userId }) => userId),
  ]);
}
