import { RECORD_TYPES, RECORDS, type AnyRecord, type RecordOf, type RecordType } from '@safety/core/records';
import { compact, difference, memoize, snakeCase } from 'es-toolkit';
import {
  formatOpaqueArray,
  prepareStatement,
  type BoundStatement,
  type Connection,
  type PreparedStatement,
} from './connection';

interface RecordStatements {
  load: PreparedStatement<unknown>;
  insert: PreparedStatement<never>;
  update: PreparedStatement<never>;
  remove: PreparedStatement<never>;
}

export interface RecordWrites {
  removedIds: string[];
  updated: AnyRecord[];
  inserted: AnyRecord[];
}

const LIST_COLUMNS = prepareStatement<{ name: string; sqlType: string }>(`
  SELECT relname || '.' || attname AS name, format_type(atttypid, atttypmod) AS "sqlType"
  FROM pg_attribute JOIN pg_class ON pg_class.oid = attrelid
  WHERE relnamespace = current_schema()::regnamespace AND relkind = 'r' AND attnum > 0`);

export function getTableName(type: RecordType): string {
  return snakeCase(RECORDS[type].table);
}

const listColumns = memoize((type: RecordType): { field: string; column: string }[] => {
  const { schema, computedFields = [] } = RECORDS[type];
  return difference(Object.keys(schema.shape), computedFields).map((field) => ({
    field,
    column: snakeCase(field),
  }));
});

/** A select list that yields whole records, for use in a prepared statement. */
export function getSelectList(type: RecordType): string {
  const table = getTableName(type);
  return listColumns(type)
    .map(({ field, column }) => `${table}."${column}" AS "${field}"`)
    .join(', ');
}

/** A large value that is assigned to itself keeps its out-of-line storage, where an equal copy would be written again. */
function formatAssignment(table: string, column: string, sqlType: string): string {
  const [stored, given] = [`${table}.${column}`, `excluded.${column}`];
  return sqlType === 'jsonb'
    ? `${column} = CASE WHEN ${stored} = ${given} THEN ${stored} ELSE ${given} END`
    : `${column} = ${given}`;
}

function buildStatements(type: RecordType, sqlTypes: Map<string, string>): RecordStatements {
  const table = getTableName(type);
  const columns = listColumns(type).map(({ field, column }) => {
    const sqlType = sqlTypes.get(`${table}.${column}`);
    if (!sqlType)
      throw new Error(`Table "${table}" has no column for field "${field}" of record type "${type}"`);
    return { field, quotedName: `"${column}"`, sqlType };
  });
  const columnNames = columns.map(({ quotedName }) => quotedName);
  const declarations = columns.map(({ field, sqlType }) => `"${field}" ${sqlType}`);
  const insert = `INSERT INTO ${table} (${columnNames.join(', ')})
    SELECT * FROM json_to_recordset($1) AS input(${declarations.join(', ')})`;
  const assignments = columns
    .map(({ quotedName, sqlType }) => formatAssignment(table, quotedName, sqlType))
    .join(', ');
  return {
    load: prepareStatement(`
      SELECT record.* FROM unnest(${formatOpaqueArray('$2')}) AS requested(id),
        LATERAL (SELECT ${getSelectList(type)} FROM ${table} WHERE org_id = $1 AND id = requested.id LIMIT 1) AS record`),
    insert: prepareStatement(insert),
    // An upsert has no join to misplan: UPDATE ... FROM turns quadratic on a table without statistics.
    update: prepareStatement(
      `${insert} ON CONFLICT ON CONSTRAINT ${table}_pkey DO UPDATE SET ${assignments}`,
    ),
    remove: prepareStatement(`DELETE FROM ${table} WHERE org_id = $1 AND id = ANY($2)`),
  };
}

/** Set-based reads and writes for every record type, derived from its schema and its table's columns. */
export class RecordStore {
  private constructor(private readonly statements: Record<RecordType, RecordStatements>) {}

  static async create(connection: Connection): Promise<RecordStore> {
    const columns = await connection.execute(LIST_COLUMNS);
    const sqlTypes = new Map(columns.map(({ name, sqlType }) => [name, sqlType]));
    const entries = RECORD_TYPES.map((type) => [type, buildStatements(type, sqlTypes)]);
    return new RecordStore(Object.fromEntries(entries) as Record<RecordType, RecordStatements>);
  }

  async load<Type extends RecordType>(
    connection: Connection,
    orgId: string,
    type: Type,
    ids: string[],
  ): Promise<RecordOf<Type>[]> {
    return (await connection.execute(this.statements[type].load, [orgId, ids])) as RecordOf<Type>[];
  }

  /** Inserts go last, so that a row can take over a unique key that the same batch frees. */
  bindWrites(
    orgId: string,
    type: RecordType,
    { removedIds, updated, inserted }: RecordWrites,
  ): BoundStatement[] {
    const { remove, update, insert } = this.statements[type];
    return compact([
      removedIds.length > 0 && { statement: remove, values: [orgId, removedIds] },
      updated.length > 0 && { statement: update, values: [JSON.stringify(updated)] },
      inserted.length > 0 && { statement: insert, values: [JSON.stringify(inserted)] },
    ]);
  }
}
