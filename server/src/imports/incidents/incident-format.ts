import type { Category } from '@safety/core/incidents/records';
import type { Fields } from '../../formats/sheets/columns';
import type { FieldMapping, RowValues } from '../../formats/sheets/field-mapping';
import type { Sheet } from '../../formats/sheets/sheet';
import { omitPlaceholder } from '../../formats/values/text';
import type { CategoryCatalog } from './category-catalog';
import { EVENT_FIELDS, type EventField } from './fields';
import type { ImportedIncident } from '../../incidents/imported/plan-incident';

export interface IncidentDetails extends Pick<ImportedIncident, 'title' | 'notes' | 'severity' | 'parties'> {
  category: Category;
  url?: string;
  status?: ImportedIncident['status'];
  /** What only our own export states. It overrides what would be derived, such as the id and the source. */
  exportedFields?: Partial<ImportedIncident>;
}

export interface RowContext {
  categories: CategoryCatalog;
  syntax: Sheet['syntax'];
  mapping: Pick<FieldMapping<string>, 'hasField'>;
  /** Receives the defaults that were applied to the row. */
  notes: string[];
}

/** How one family of sheets becomes incidents. */
export interface IncidentFormat<Name extends string = string> {
  name: string;
  /** Null for a sheet that is named after its file. */
  sourceName: string | null;
  /** The headers that together identify the format. */
  signature: string[];
  /** In addition to `EVENT_FIELDS`. */
  fields: Fields<Name>;
  /** With time and position, these make the key of a row that has no id. The default is all of `fields`. */
  identifyingFields?: NoInfer<Name>[];
  readDetails(values: RowValues<Name | EventField>, context: RowContext): IncidentDetails;
}

export function defineIncidentFormat<Name extends string>(format: IncidentFormat<Name>): IncidentFormat {
  return format;
}

export function getFields(format: IncidentFormat): Fields<EventField> {
  return { ...EVENT_FIELDS, ...format.fields };
}

/** A description, then one "Label: value" line for each fact that is known. */
export function composeNotes(description: string, facts: Record<string, string>): string {
  const lines = Object.keys(facts)
    .filter((label) => omitPlaceholder(facts[label] ?? ''))
    .map((label) => `${label}: ${facts[label] ?? ''}`);
  return joinParagraphs(omitPlaceholder(description), lines.join('\n'));
}

/** Either may be empty. */
export const joinParagraphs = (first: string, second: string): string =>
  first && second ? `${first}\n\n${second}` : first || second;

/** "Shooting in Goma", with the first of `places` that is known. */
export function appendPlace(title: string, ...places: string[]): string {
  const place = places.find(omitPlaceholder);
  return place ? `${title} in ${place}` : title;
}
