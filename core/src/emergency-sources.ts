import type { EmergencySource } from './emergencies/sources';
import { RECORD_TYPES, RECORDS, type RecordOf, type RecordType } from './records';

export type EmergencySourceType = {
  [Type in RecordType]: RecordOf<Type> extends Pick<EmergencySource, 'userId' | 'progress'> ? Type : never;
}[RecordType];

/** The record types that can open an emergency. */
export const EMERGENCY_SOURCE_TYPES = RECORD_TYPES.filter(
  (type): type is EmergencySourceType => 'progress' in RECORDS[type].schema.shape,
);
