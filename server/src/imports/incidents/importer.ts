import { hash } from 'node:crypto';
import { formatCoordinates } from '@safety/core/formatting';
import type { Category } from '@safety/core/incidents/records';
import { MAX_TITLE_LENGTH } from '@safety/core/incidents/reports';
import { compact, uniqBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { Transaction } from '../../engine/writes/transaction';
import type { ImportEntry } from '../../formats/import-entry';
import { createEntry, RowError } from '../../formats/row-error';
import { findColumn } from '../../formats/sheets/columns';
import { readTableEntries, type Table } from '../../formats/sheets/find-table';
import { MappedTable, type RowValues } from '../../formats/sheets/mapped-table';
import { cleanName, omitPlaceholder } from '../../formats/values/text';
import type { DateSettings } from '../../formats/values/timestamp';
import { fitTitleAndNotes } from '../../incidents/imported/fit-text';
import {
  getImportedIncidentId,
  locateIncident,
  planIncident,
  type ImportedIncident,
  type IncidentLocation,
} from '../../incidents/imported/plan-incident';
import type { ImportContext, Importer } from '../importer';
import { CategoryCatalog } from './category-catalog';
import { DateSettingsResolver } from './date-settings';
import { EVENT_FIELDS, type EventField } from './fields';
import { aidWorkerSecurityFormat, insecurityInsightFormat } from './formats/aid-workers';
import { anySheetFormat } from './formats/any-sheet';
import { ownExportFormat } from './formats/own-export';
import { ucdpFormat } from './formats/ucdp';
import type { IncidentFormat, RowContext } from './incident-format';
import { checkPlausibility, readEvent, type IncidentEvent } from './read-event';
import { formatSheetName, resolveSourceName } from './source-name';

const KNOWN_FORMATS = [ownExportFormat, ucdpFormat, aidWorkerSecurityFormat, insecurityInsightFormat];
const MAX_EXTERNAL_ID_LENGTH = 200;
/** The capacity of a cell in Excel. */
const MAX_IMPORTED_NOTES_LENGTH = 32_767;

interface IncidentItem {
  incident: ImportedIncident;
  location: IncidentLocation;
  category: Category;
  /** What the incident's id was derived from, in the user's words. */
  keyLabel: string;
}

interface SheetContext extends RowContext {
  format: IncidentFormat;
  sourceName: string;
  dateSettings: DateSettings;
}

/** Stands in for the id of a row that has none. */
function hashRow(
  { occurredAt, lat, lng }: IncidentEvent,
  values: RowValues<string>,
  format: IncidentFormat,
): string {
  const texts = (format.identifyingFields ?? Object.keys(format.fields)).map((name) =>
    cleanName(values[name] ?? ''),
  );
  return hash('sha256', JSON.stringify([occurredAt, lat, lng, ...texts])).slice(0, 24);
}

function readIncident(values: RowValues<EventField>, context: SheetContext): IncidentItem {
  const { format, sourceName, dateSettings, notes } = context;
  const event = readEvent(values, dateSettings, notes);
  if (format !== ownExportFormat) checkPlausibility(event, values, notes);
  const { category, url = null, ...details } = format.readDetails(values, context);

  const rowId = omitPlaceholder(values.externalId);
  if (rowId.length > MAX_EXTERNAL_ID_LENGTH)
    throw new RowError(`The id is longer than ${MAX_EXTERNAL_ID_LENGTH} characters.`);
  const externalId = rowId || hashRow(event, values, format);
  const incident: ImportedIncident = {
    // A row without an id is the same incident in whichever file it appears.
    id: getImportedIncidentId({ name: rowId ? sourceName : '', externalId }),
    source: { name: sourceName, externalId, url },
    status: 'verified',
    categoryId: category.id,
    lat: event.lat,
    lng: event.lng,
    occurredAt: event.occurredAt,
    ...details,
    notes: compact([details.notes, event.dateRemark]).join('\n\n'),
  };
  if (incident.title.length > MAX_TITLE_LENGTH) {
    notes.push(
      `A title of more than ${MAX_TITLE_LENGTH} characters is shortened, and kept whole in the notes.`,
    );
    Object.assign(incident, fitTitleAndNotes(incident.title, incident.notes));
  }
  if (incident.notes.length > MAX_IMPORTED_NOTES_LENGTH)
    throw new RowError(
      `The row's text is longer than ${MAX_IMPORTED_NOTES_LENGTH.toLocaleString('en')} characters.`,
    );
  return {
    incident,
    location: locateIncident(incident),
    category,
    keyLabel: rowId ? 'id' : 'date, position and text',
  };
}

function assertRequiredColumns(table: MappedTable<EventField>): void {
  if (!table.hasField('date') && !table.hasField('year'))
    throw table.createMissingColumnProblem('the date', 'date');
  if (table.hasField('position')) return;
  if (!table.hasField('lat')) throw table.createMissingColumnProblem('the latitude', 'lat');
  if (!table.hasField('lng')) throw table.createMissingColumnProblem('the longitude', 'lng');
}

async function* readIncidents(
  rawTable: Table,
  fileName: string,
  context: ImportContext,
): AsyncGenerator<ImportEntry<IncidentItem>> {
  const { syntax } = rawTable.sheet;
  const format =
    KNOWN_FORMATS.find(({ signature }) =>
      signature.every((name) => findColumn(rawTable.columns, { names: [name] })),
    ) ?? anySheetFormat;
  const table = new MappedTable<EventField>(
    rawTable,
    { ...EVENT_FIELDS, ...format.fields },
    context.options.columns,
  );
  yield { format: `${format.name} (${syntax})`, mapping: table.getMapping() };
  assertRequiredColumns(table);
  if (format === anySheetFormat) yield* table.listUnusedColumnNotes();

  const dates = new DateSettingsResolver(table, context);
  const categories = await CategoryCatalog.load(context);
  const sourceName =
    format.sourceName ??
    (await resolveSourceName(formatSheetName(fileName, rawTable), table, dates, context));
  if (!format.sourceName) yield { format: `${format.name} (${syntax}) from the source "${sourceName}"` };
  for await (const row of table.readRows()) {
    if ('reason' in row) {
      yield row;
      continue;
    }
    const dateSettings = await dates.resolveSettings(row.values.date);
    yield createEntry(row.row, (notes) =>
      readIncident(row.values, { format, sourceName, dateSettings, categories, syntax, notes }),
    );
  }
}

async function saveMissingCategories(tx: Transaction, items: IncidentItem[]): Promise<void> {
  const categories = uniqBy(
    items.map(({ category }) => category),
    ({ id }) => id,
  );
  await tx.getMany(
    'category',
    categories.map(({ id }) => id),
  );
  for (const category of categories) {
    if (!(await tx.get('category', category.id))) tx.insert('category', category);
  }
}

export const incidentImporter: Importer<IncidentItem> = {
  readEntries: (file, context) =>
    readTableEntries(
      file,
      Object.values({ ...EVENT_FIELDS, ...anySheetFormat.fields }),
      context.options,
      (table) => readIncidents(table, file.name, context),
    ),
  async planItems(tx, items) {
    await tx.getMany(
      'incident',
      items.map(({ incident }) => incident.id),
    );
    const plans = items.map(({ incident, location }) =>
      planIncident(tx, tx.getLoaded('incident', incident.id), incident, location),
    );
    return {
      outcomes: plans.map(({ outcome }) => outcome),
      async apply(writeTx) {
        await saveMissingCategories(writeTx, items);
        for (const { incident } of plans) if (incident) writeTx.upsert('incident', incident);
      },
    };
  },
  describeItem: ({ incident, category }) => ({
    'Date (UTC)': DateTime.fromISO(incident.occurredAt, { zone: 'utc', locale: 'en' }).toFormat(
      'd MMM y, HH:mm',
    ),
    Title: incident.title,
    Category: category.name,
    Severity: String(incident.severity),
    Position: formatCoordinates(incident),
  }),
  getKey: ({ incident, keyLabel }) => ({ label: keyLabel, value: incident.id }),
};
