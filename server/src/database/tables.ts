import type { RecordOf, RECORDS, RecordType } from '@safety/core/records';

export type TableOf<Type extends RecordType> = (typeof RECORDS)[Type]['table'];

type RecordTables = { [Type in RecordType as TableOf<Type>]: RecordOf<Type> };

/** Kysely's view of the database. A feature adds tables that are not synced by augmenting this interface. */
export interface Tables extends RecordTables {
  batches: { orgId: string; seq: number; mark: string; accessUserIds: string[]; committedAt: string };
  changes: {
    orgId: string;
    recordId: string;
    recordType: RecordType;
    topic: string;
    seq: number;
    removed: boolean;
    expiresAt: string;
  };
}
