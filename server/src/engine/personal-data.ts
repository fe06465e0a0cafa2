import { redactRecord, type AnyRecord, type RecordOf, type RecordType } from '@safety/core/records';
import type { Viewer } from '@safety/core/viewer';
import { sql, type RawBuilder } from 'kysely';
import type { Connection } from '../database/connection';
import type { Transaction } from './writes/transaction';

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

export type Download = (connection: Connection, viewer: Viewer) => Promise<unknown[]>;

export interface PersonalDataRules {
  /** Names that follow a rename through an observer, such as `userName`, need no step. */
  erasureSteps: ErasureStep[];
  /** Erases what tables without records hold about the user. */
  eraseRows?: (connection: Connection, orgId: string, userId: string) => Promise<unknown>;
  /** The feature's part of "Download my data", by its key in that file. */
  downloads: Record<string, Download>;
}

export const buildOwnerCondition = (userId: string): RawBuilder<unknown> => sql`user_id = ${userId}`;

export function downloadOwnRecords(type: RecordType, ownerColumn = 'userId'): Download {
  return async (connection, viewer) => {
    const rows = await connection
      .selectVisible(viewer, type)
      .selectAll()
      .where(sql.ref(ownerColumn), '=', viewer.userId)
      .execute();
    return rows.map((row) => redactRecord(viewer, type, row as AnyRecord));
  };
}
