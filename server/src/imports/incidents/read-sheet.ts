import { Problem } from '@safety/core/problem';
import { compact } from 'es-toolkit';
import type { ImportEntry } from '../../formats/import-entry';
import { quoteValue } from '../../formats/row-error';
import { findColumn } from '../../formats/sheets/columns';
import { FieldMapping } from '../../formats/sheets/field-mapping';
import type { Table } from '../../formats/sheets/find-table';
import { formatSheetName, listEarlierImports, recallOptions } from '../history/earlier-imports';
import type { ImportContext } from '../importer';
import { assertOptionsApply } from '../options';
import { CategoryCatalog } from './category-catalog';
import { DateSettingsResolver } from './date-settings';
import type { EventField } from './fields';
import { aidWorkerSecurityFormat, insecurityInsightFormat } from './formats/aid-workers';
import { anySheetFormat } from './formats/any-sheet';
import { ownExportFormat } from './formats/own-export';
import { ucdpFormat } from './formats/ucdp';
import { readMatchedEntries } from './match-rows';
import { describeNamesakeConflict } from './identity/namesake';
import { listReadings, type IncidentSheet, type Reading } from './identity/readings';
import { assertNoForgottenZone, recognizeSource } from './identity/recognize-source';
import { hasIncidentsFrom } from './identity/stored-incidents';
import { getFields, type IncidentFormat } from './incident-format';
import { readIncidentRows, type IncidentItem } from './read-incident';

const KNOWN_FORMATS = [ownExportFormat, ucdpFormat, aidWorkerSecurityFormat, insecurityInsightFormat];

const NAMESAKE_ADVICE =
  'If it is another log, give its source another name (--source-name NAME on the command line). If it is the same log, choose to overwrite (--overwrite).';

function detectFormat({ columns }: Table): IncidentFormat {
  const hasColumn = (name: string): boolean => findColumn(columns, { names: [name] }) !== undefined;
  return KNOWN_FORMATS.find(({ signature }) => signature.every(hasColumn)) ?? anySheetFormat;
}

const selectByIdHeader = (readings: Reading[], header: string | undefined): Reading[] =>
  readings.filter(({ idHeader }) => idHeader === header);

/**
 * A sheet's ids count only within its source, since two logs may both start at 1. So rows with ids keep the source
 * under which they were recognized, even if the user names another, unless the sheet is in fact another log.
 */
async function resolveSource(
  sheet: IncidentSheet,
  readings: Reading[],
  fileName: string,
): Promise<{ sourceName: string; recognizedName?: string }> {
  const { table, format, context } = sheet;
  if (format.sourceName) {
    assertOptionsApply(context.options, ['columns', 'worksheet', 'dateOrder', 'timeZone'], format.name);
    return { sourceName: format.sourceName, recognizedName: format.sourceName };
  }
  const chosenName = context.options.sourceName;
  const recognizedName = await recognizeSource(sheet, readings);
  if (!recognizedName) return { sourceName: chosenName ?? formatSheetName(fileName, table.worksheets) };
  if (!chosenName) return { sourceName: recognizedName, recognizedName };
  const idHeader = readings.find((reading) => reading.idHeader)?.idHeader;
  const keepsName =
    idHeader &&
    !(await describeNamesakeConflict(sheet, selectByIdHeader(readings, idHeader), recognizedName));
  return { sourceName: keepsName ? recognizedName : chosenName, recognizedName };
}

function assertRequiredColumns(mapping: FieldMapping<EventField>): void {
  mapping.assertUnambiguous();
  mapping.assertAnyField('the date', 'date', 'year');
  mapping.assertAnyField('the latitude', 'lat', 'position');
  mapping.assertAnyField('the longitude', 'lng', 'position');
}

async function* checkNamesake(
  sheet: IncidentSheet,
  readings: Reading[],
  sourceName: string,
): AsyncGenerator<ImportEntry<never>[]> {
  const { overwrite, sourceName: chosenName = sourceName } = sheet.context.options;
  const note = `These rows were imported before, so their source stays ${quoteValue(sourceName)}.`;
  if (chosenName !== sourceName) yield [{ row: null, note }];
  const conflict = await describeNamesakeConflict(sheet, readings, sourceName);
  if (!conflict) return;
  yield [{ offers: ['overwrite'] }];
  if (!overwrite) throw new Problem('invalid', `${conflict} ${NAMESAKE_ADVICE}`);
}

/** Settles how the sheet is read, reports that, asks about whatever stays open, and only then reads its rows. */
export async function* readIncidentSheet(
  table: Table,
  fileName: string,
  context: ImportContext,
): AsyncGenerator<ImportEntry<IncidentItem>[]> {
  const format = detectFormat(table);
  const sheet = { table, format, context };
  const earlierImports = await listEarlierImports(context, 'incidents');
  const { sourceName, recognizedName } = await resolveSource(
    sheet,
    listReadings(sheet, earlierImports),
    fileName,
  );
  const fields = getFields(format);
  const { options, entries } = recallOptions(context.options, earlierImports, {
    sourceName,
    fields,
    ...table,
  });
  const mapping = new FieldMapping(table, fields, options.columns);
  const origin = format.sourceName ? '' : ` from the source "${sourceName}"`;
  yield [{ format: `${format.name} (${table.sheet.syntax})${origin}`, mapping: mapping.describeMapping() }];
  yield entries;
  assertRequiredColumns(mapping);

  const dates = new DateSettingsResolver(table, mapping, context, options);
  const sourceNames = compact([sourceName, recognizedName]);
  const sourceImports = earlierImports.filter((earlier) => sourceNames.includes(earlier.sourceName ?? ''));
  const readings = listReadings(sheet, sourceImports);
  const idHeader = mapping.getColumn('externalId')?.header;
  if (!recognizedName && !options.timeZone) await assertNoForgottenZone(sheet, readings, earlierImports);
  if (format === anySheetFormat) {
    yield mapping.listNotes();
    yield* checkNamesake(sheet, selectByIdHeader(readings, idHeader), sourceName);
  }

  const categories = await CategoryCatalog.load(context);
  const isKnownSource = recognizedName !== undefined || (await hasIncidentsFrom(context, sourceName));
  const earlierReadings = isKnownSource ? readings : [];
  yield* readMatchedEntries({
    context,
    sourceName,
    storedSourceNames: isKnownSource ? sourceNames : [],
    earlierReadings,
    trustsIds:
      format === ownExportFormat || earlierReadings.every((reading) => reading.idHeader === idHeader),
    readEntries: () => readIncidentRows({ ...sheet, mapping, dates, categories, sourceName }),
  });
}
