import type { RecordRules } from '@safety/core/record-definition';
import { RECORDS, type RecordOf, type RecordType } from '@safety/core/records';

const RULES: { [Type in RecordType]: RecordRules<RecordOf<Type>> } = RECORDS;

export function isRecordCritical<Type extends RecordType>(
  type: Type,
  record: RecordOf<Type> | undefined,
): boolean {
  return record !== undefined && RULES[type].isCritical?.(record) === true;
}
