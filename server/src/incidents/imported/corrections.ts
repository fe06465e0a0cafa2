import type { Incident } from '@safety/core/incidents/records';
import { isEqual, pick, union } from 'es-toolkit';

/** The fields of a group are kept together, so that a position is never half corrected. */
const FIELD_GROUPS: (keyof Incident)[][] = [
  ['categoryId'],
  ['severity'],
  ['title'],
  ['notes'],
  ['parties'],
  ['impact', 'injuredCount'],
  ['occurredAt'],
  ['lat', 'lng', 'countryCode'],
];

/** Records on an imported incident which fields a manager's correction changed. */
export function markCorrectedFields(previous: Incident, corrected: Incident): Incident {
  const { source } = corrected;
  const changedFields = FIELD_GROUPS.filter(
    (fields) => !isEqual(pick(previous, fields), pick(corrected, fields)),
  ).flat();
  if (!source || changedFields.length === 0) return corrected;
  return {
    ...corrected,
    source: { ...source, correctedFields: union(source.correctedFields ?? [], changedFields) },
  };
}

export function keepCorrectedFields<Imported extends Partial<Incident>>(
  existing: Incident,
  imported: Imported,
): Imported {
  return { ...imported, ...pick(existing, (existing.source?.correctedFields ?? []) as (keyof Incident)[]) };
}
