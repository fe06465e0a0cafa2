import { isUndefined, mapKeys, mapValues, omitBy } from 'es-toolkit';
import { prepareStatement } from '../../database/connection';
import type { ReadTransaction, Transaction } from '../../engine/writes/transaction';
import { hashForOrg } from './aliases';

type HashesByField = Record<string, string | undefined>;

const LOAD_HASHES = prepareStatement<{ id: string; hashes: HashesByField }>(`
  SELECT record_id AS id, hashes_by_field AS hashes FROM imported_values WHERE org_id = $1 AND record_id = ANY($2)`);

const MERGE_HASHES = prepareStatement(`
  INSERT INTO imported_values (org_id, record_id, hashes_by_field) SELECT $1, key::uuid, value FROM jsonb_each($2)
  ON CONFLICT (org_id, record_id)
  DO UPDATE SET hashes_by_field = imported_values.hashes_by_field || excluded.hashes_by_field`);

const ADD_MISSING_HASHES = prepareStatement(`
  INSERT INTO imported_values (org_id, record_id, hashes_by_field) SELECT $1, key::uuid, value FROM jsonb_each($2)
  ON CONFLICT (org_id, record_id)
  DO UPDATE SET hashes_by_field = excluded.hashes_by_field || imported_values.hashes_by_field`);

const getOriginalKey = (field: string): string => `original ${field}`;

/** Only a field's first value is kept. It counts as the file's until an import of that field is recorded. */
export async function saveOriginalValues(
  tx: Transaction,
  valuesById: Map<string, Record<string, unknown>>,
): Promise<void> {
  const entries = [...valuesById].filter(([, values]) => Object.keys(values).length > 0);
  if (entries.length === 0) return;
  const hashesById = mapValues(Object.fromEntries(entries), (values) => {
    const hashes = mapValues(values, (value) => hashForOrg(tx.orgId, value));
    return mapKeys(hashes, (_hash, field) => getOriginalKey(field));
  });
  await tx.writeSql((connection) =>
    connection.execute(ADD_MISSING_HASHES, [tx.orgId, JSON.stringify(hashesById)]),
  );
}

/**
 * What files last said about some records. An import applies only the values that have changed in the file,
 * so it never undoes what someone has changed here in the meantime.
 */
export class ImportedValues {
  readonly #newHashesById = new Map<string, HashesByField>();

  private constructor(
    private readonly orgId: string,
    private readonly hashesById: Map<string, HashesByField>,
  ) {}

  static async load(tx: ReadTransaction, recordIds: string[]): Promise<ImportedValues> {
    const rows = await tx.readSql((connection) => connection.execute(LOAD_HASHES, [tx.orgId, recordIds]));
    return new ImportedValues(tx.orgId, new Map(rows.map(({ id, hashes }) => [id, hashes])));
  }

  hasField(recordId: string, field: string): boolean {
    return this.hashesById.get(recordId)?.[field] !== undefined;
  }

  pickChanged<Values extends object>(recordId: string, values: Values): Partial<Values> {
    const hashes = this.hashesById.get(recordId) ?? {};
    const getLastHash = (field: string): string | undefined => hashes[field] ?? hashes[getOriginalKey(field)];
    return omitBy(
      values,
      (value, field) => value === undefined || getLastHash(field) === hashForOrg(this.orgId, value),
    );
  }

  stageValues(recordId: string, values: object): void {
    const hashes = mapValues(omitBy(values, isUndefined), (value) => hashForOrg(this.orgId, value));
    if (Object.keys(hashes).length > 0) this.#newHashesById.set(recordId, hashes);
  }

  async saveChanges(tx: Transaction): Promise<void> {
    if (this.#newHashesById.size === 0) return;
    const json = JSON.stringify(Object.fromEntries(this.#newHashesById));
    await tx.writeSql((connection) => connection.execute(MERGE_HASHES, [this.orgId, json]));
  }
}
