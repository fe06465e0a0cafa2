import { RECORDS, type AnyRecord, type RecordType } from '@safety/core/records';
import { mapValues, once } from 'es-toolkit';
import { v5 as createUuidV5 } from 'uuid';
import { STORE_VERSION } from './store-migrations';

/** Differs between two versions of the app unless they know the same record types and fields. */
export const getRecordFormat = once((): string => {
  const fieldsByType = mapValues(RECORDS, ({ schema }) => Object.keys(schema.shape));
  return createUuidV5(JSON.stringify([STORE_VERSION, fieldsByType]), createUuidV5.URL);
});

/**
 * Gives a record that another version stored the defaults of the fields that it lacks.
 * Undefined if this version cannot read it.
 */
export function upgradeRecord(type: string, record: unknown): AnyRecord | undefined {
  return type in RECORDS ? RECORDS[type as RecordType].schema.safeParse(record).data : undefined;
}
