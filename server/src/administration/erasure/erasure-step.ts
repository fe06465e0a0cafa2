import type { RecordOf, RecordType } from '@safety/core/records';
import type { RawBuilder } from 'kysely';
import type { Transaction } from '../../engine/writes/transaction';

export const ERASED_NAME = 'Erased person';
export const ERASED_TEXT = '(erased)';

/** Removes one user's personal data from the records of one type. Running it twice changes nothing more. */
export interface ErasureStep<Type extends RecordType = RecordType> {
  type: Type;
  /** Selects the records. It runs outside the organization's lock, so it may scan the table. */
  buildCondition(userId: string): RawBuilder<unknown>;
  erase(tx: Transaction, records: RecordOf<Type>[], userId: string): Promise<void> | void;
}

export function defineErasureStep<Type extends RecordType>(step: ErasureStep<Type>): ErasureStep {
  return step;
}
