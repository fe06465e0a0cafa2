import { hash } from 'node:crypto';
import { sortBy } from 'es-toolkit';
import type { Column } from '../../../formats/sheets/columns';
import type { FieldMapping, RowValues } from '../../../formats/sheets/field-mapping';
import { cleanName, omitPlaceholder } from '../../../formats/values/text';
import { getImportedIncidentId } from '../../../incidents/imported/plan-incident';
import { TIME_AND_POSITION_FIELDS, type EventField } from '../fields';
import type { IncidentFormat } from '../incident-format';
import type { IncidentEvent } from '../read-event';

const KEY_LENGTH = 24;
/** The last group of a UUID. */
export const ID_SUFFIX_LENGTH = 12;

export interface RowIdentity {
  /** The row's id. Without one it is `key`, followed by a hash of the row's other cells if it has any. */
  externalId: string;
  /** For a row without an id, a hash of its time, position and main texts. Release 1 stored only this. */
  key: string | null;
}

export type IdentifyRow = (cells: string[], values: RowValues<string>, event: IncidentEvent) => RowIdentity;

export function createRowIdentifier(
  columns: Column[],
  mapping: FieldMapping<EventField>,
  format: IncidentFormat,
): IdentifyRow {
  const textFields = format.identifyingFields ?? Object.keys(format.fields);
  const keyColumns = [...TIME_AND_POSITION_FIELDS, ...textFields].map((name) =>
    mapping.getColumn(name as EventField),
  );
  // Sorted, so that moving a column changes no identity.
  const otherColumns = sortBy(
    columns.filter((column) => !keyColumns.includes(column)),
    [({ names }) => names[0] ?? ''],
  );

  return function identifyRow(cells, values, { occurredAt, lat, lng }) {
    const rowId = omitPlaceholder(values.externalId ?? '');
    if (rowId) return { externalId: rowId, key: null };
    const texts = textFields.map((name) => cleanName(values[name] ?? ''));
    const key = hash('sha256', JSON.stringify([occurredAt, lat, lng, ...texts])).slice(0, KEY_LENGTH);
    const otherCells = otherColumns.map(({ index }) => cells[index]?.trim() ?? '');
    const suffix = otherCells.some(Boolean) ? hash('sha256', otherCells.join('\0')) : '';
    return { externalId: key + suffix.slice(0, ID_SUFFIX_LENGTH), key };
  };
}

/**
 * A row without an id is the same incident in whichever file it appears. The ids of rows with one `key`
 * differ only in their suffix, so one range of the primary key finds them all.
 */
export function getIncidentId({ externalId, key }: RowIdentity, sourceName: string): string {
  if (key === null) return getImportedIncidentId({ name: sourceName, externalId });
  const keyId = getImportedIncidentId({ name: '', externalId: key });
  return externalId === key ? keyId : keyId.slice(0, -ID_SUFFIX_LENGTH) + externalId.slice(KEY_LENGTH);
}

/** Whether an incident that is stored with `externalId` was made from a row with this identity. */
export function isSameRow(identity: RowIdentity, externalId: string): boolean {
  return externalId === identity.externalId || externalId === identity.key;
}
