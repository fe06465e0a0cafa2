import type { ImportKind, ImportReport } from '@safety/core/imports/report';
import { pick } from 'es-toolkit';
import { formatUnquotedArray, prepareStatement } from '../../database/connection';
import type { Transaction } from '../../engine/writes/transaction';
import type { ImportPlan } from '../../formats/import-plan';

export interface ImportSummary {
  id: string;
  kind: ImportKind;
  fileName: string;
  userId: string | null;
  report: ImportReport;
}

// An import that was undone while it ran can be undone again.
const UPSERT_IMPORT = prepareStatement(`
  INSERT INTO imports (org_id, id, kind, file_name, user_id, source_name, options, headers_by_field, started_at,
    created_count, updated_count, removed_count)
  VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, 0)
  ON CONFLICT (org_id, id) DO UPDATE SET undone_at = NULL,
    created_count = imports.created_count + $10, updated_count = imports.updated_count + $11`);

const INSERT_CREATED_RECORDS = prepareStatement(`
  INSERT INTO created_records (org_id, import_id, record_ids) SELECT $1, $2, $3 WHERE cardinality($3::uuid[]) > 0`);

/** Adds one applied chunk to the import's row, in the chunk's own transaction. */
export async function saveImportChunk(
  tx: Transaction,
  { id, kind, fileName, userId, report }: ImportSummary,
  { outcomes, createdIds }: ImportPlan,
): Promise<void> {
  const options = pick(report.options, ['columns', 'dateOrder', 'timeZone']);
  const headersByField = Object.fromEntries(
    report.mapping?.fields.map(({ name, header }) => [name, header]) ?? [],
  );
  const counts = ['created', 'updated'].map((name) => outcomes.filter((outcome) => outcome === name).length);
  const reading = [report.sourceName, JSON.stringify(options), JSON.stringify(headersByField)];
  await tx.writeSql((connection) =>
    connection.executeAll([
      {
        statement: UPSERT_IMPORT,
        values: [tx.orgId, id, kind, fileName, userId, ...reading, tx.timestamp, ...counts],
      },
      { statement: INSERT_CREATED_RECORDS, values: [tx.orgId, id, formatUnquotedArray(createdIds)] },
    ]),
  );
}
