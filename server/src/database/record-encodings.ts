import type { AnyRecord } from '@safety/core/records';

type Scalar = string | number | boolean | null | undefined;

export interface Column {
  field: string;
  sqlType: string;
}

/** A way to pass records to PostgreSQL. */
export interface RecordEncoding {
  /** A query that yields one row per record, with `columns` in order. */
  formatSelect(columns: Column[]): string;
  getValues(columns: Column[], records: AnyRecord[]): string[];
}

/** Below this count, the cost of a parameter per column outweighs the cheaper parsing. */
export const MIN_COLUMNAR_RECORD_COUNT = 64;

/** Values of these types need no quoting in an array literal. */
const UNQUOTED_SQL_TYPES = new Set(['uuid', 'timestamp with time zone', 'boolean']);

const rowEncoding: RecordEncoding = {
  formatSelect(columns) {
    const declarations = columns.map(({ field, sqlType }) => `"${field}" ${sqlType}`);
    return `SELECT * FROM json_to_recordset($1) AS input(${declarations.join(', ')})`;
  },
  getValues: (_columns, records) => [JSON.stringify(records)],
};

function formatElements({ sqlType }: Column, parameter: string): string {
  if (UNQUOTED_SQL_TYPES.has(sqlType)) return `unnest(${parameter}::${sqlType}[])`;
  if (sqlType === 'jsonb' || sqlType.endsWith('[]')) return `jsonb_array_elements(${parameter})`;
  return `json_array_elements_text(${parameter})`;
}

function formatConversion({ field, sqlType }: Column): string {
  if (sqlType === 'jsonb') return `nullif("${field}", 'null')`;
  // Every array column is NOT NULL.
  if (sqlType.endsWith('[]')) return `ARRAY(SELECT jsonb_array_elements_text("${field}"))::${sqlType}`;
  return `"${field}"::${sqlType}`;
}

const columnarEncoding: RecordEncoding = {
  formatSelect(columns) {
    const elements = columns.map(
      (column, index) => `${formatElements(column, `$${index + 1}`)} AS "${column.field}"`,
    );
    return `SELECT ${columns.map(formatConversion).join(', ')} FROM (SELECT ${elements.join(', ')}) AS input`;
  },
  getValues: (columns, records) =>
    columns.map(({ field, sqlType }) => {
      const values = records.map((record: Record<string, unknown>) => record[field]);
      return UNQUOTED_SQL_TYPES.has(sqlType)
        ? formatUnquotedArray(values as Scalar[])
        : JSON.stringify(values);
    }),
};

export const RECORD_ENCODINGS = { rows: rowEncoding, columns: columnarEncoding };

/** Several times faster than the driver's quoting. Only for values that hold no comma, brace or quotation mark. */
export function formatUnquotedArray(values: Scalar[]): string {
  return `{${values.map((value) => value ?? 'NULL').join()}}`;
}
