import type { PastImport } from '@safety/core/imports/endpoints';
import type { ImportOptions } from '@safety/core/imports/report';
import type { Generated } from 'kysely';
import type { HeadersByField } from '../formats/sheets/field-mapping';

export interface ImportRow extends Omit<PastImport, 'userName'> {
  orgId: string;
  seq: Generated<number>;
  sourceName: string | null;
  options: ImportOptions;
  headersByField: HeadersByField;
  userId: string | null;
}

declare module '../database/tables' {
  interface Tables {
    imports: ImportRow;
    createdRecords: { orgId: string; importId: string; recordIds: string[] };
    importAliases: { orgId: string; aliasHash: string; recordId: string };
    importedValues: { orgId: string; recordId: string; hashesByField: Record<string, string> };
  }
}
