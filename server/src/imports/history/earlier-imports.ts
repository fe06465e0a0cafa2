import { parse as parsePath } from 'node:path';
import type { ImportKind, ImportOptions } from '@safety/core/imports/report';
import { compact, pickBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { ImportEntry } from '../../formats/import-entry';
import { quoteValue } from '../../formats/row-error';
import type { Column, Fields } from '../../formats/sheets/columns';
import { FieldMapping, findColumnByHeader, type HeadersByField } from '../../formats/sheets/field-mapping';
import type { Table } from '../../formats/sheets/find-table';
import { truncateText } from '../../formats/truncate-text';
import { cleanName } from '../../formats/values/text';
import type { ImportContext } from '../importer';
import type { ImportRow } from '../tables';

const MAX_NAME_PART_LENGTH = 120;

export interface EarlierImport extends Pick<ImportRow, 'sourceName' | 'options' | 'headersByField'> {
  isUndone: boolean;
}

/** The default name of a file's source. */
export function formatSheetName(fileName: string, worksheets: string[]): string {
  const names = [parsePath(fileName).name, ...(worksheets.length > 1 ? worksheets.slice(0, 1) : [])];
  return names.map((name) => truncateText(cleanName(name), MAX_NAME_PART_LENGTH)).join(', ');
}

/** Each way in which a source has been imported, newest first. */
export function listEarlierImports(
  { engine, orgId }: ImportContext,
  kind: ImportKind,
): Promise<EarlierImport[]> {
  return engine.database.runInOrgScope(orgId, ({ db }) =>
    db
      .selectFrom('imports')
      .select(['sourceName', 'options', 'headersByField', sql<boolean>`undone_at IS NOT NULL`.as('isUndone')])
      .where((where) => where.and({ orgId, kind }))
      .groupBy(['sourceName', 'options', 'headersByField', 'isUndone'])
      .orderBy(({ fn }) => fn.max('seq'), 'desc')
      .execute(),
  );
}

/** Drops the entries that name a field or a column which this file lacks. */
export function pickApplicableHeaders(
  headers: HeadersByField,
  fields: Fields,
  columns: Column[],
): HeadersByField {
  return pickBy(
    headers,
    (header, name) =>
      name in fields && (header === null || findColumnByHeader(columns, header) !== undefined),
  ) as HeadersByField;
}

/** Fills the options that the user left open from the source's last import. `entries` report the result. */
export function recallOptions(
  chosenOptions: ImportOptions,
  earlierImports: EarlierImport[],
  { sourceName, fields, columns }: { sourceName: string; fields: Fields; columns: Column[] },
): { options: ImportOptions; entries: ImportEntry<never>[] } {
  const earlierOptions =
    earlierImports.find((earlier) => earlier.sourceName === sourceName && !earlier.isUndone)?.options ?? {};
  const earlierHeaders = pickApplicableHeaders(earlierOptions.columns ?? {}, fields, columns);
  const { dateOrder = earlierOptions.dateOrder, timeZone = earlierOptions.timeZone } = chosenOptions;
  const chosenHeaders = chosenOptions.columns ?? {};
  const options = { ...chosenOptions, dateOrder, timeZone, columns: { ...earlierHeaders, ...chosenHeaders } };

  const recalledTexts = compact([
    timeZone && !chosenOptions.timeZone && `the time zone ${timeZone}`,
    dateOrder && !chosenOptions.dateOrder && `the date order ${dateOrder}`,
    ...Object.entries(earlierHeaders).map(
      ([name, header]) =>
        !(name in chosenHeaders) && `${name} from ${header ? quoteValue(header) : 'no column'}`,
    ),
  ]);
  const note = `Kept from the last import of ${quoteValue(sourceName)}: ${recalledTexts.join(', ')}.`;
  return {
    options,
    entries: compact([{ sourceName, options }, recalledTexts.length > 0 && { row: null, note }]),
  };
}

interface NamedTable<Name extends string> {
  kind: ImportKind;
  fileName: string;
  table: Pick<Table, 'columns' | 'sampleRows' | 'worksheets'>;
  fields: Fields<Name>;
}

/** Maps a table whose source is its file's name. It reports the mapping first, so that the user can correct it. */
export async function* recallMapping<Name extends string>(
  { kind, fileName, table, fields }: NamedTable<Name>,
  context: ImportContext,
): AsyncGenerator<ImportEntry<never>[], FieldMapping<Name>> {
  const source = { sourceName: formatSheetName(fileName, table.worksheets), fields, columns: table.columns };
  const { options, entries } = recallOptions(
    context.options,
    await listEarlierImports(context, kind),
    source,
  );
  const mapping = new FieldMapping(table, fields, options.columns);
  yield [{ mapping: mapping.describeMapping() }, ...entries];
  mapping.assertUnambiguous();
  return mapping;
}
