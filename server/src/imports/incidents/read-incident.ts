import type { Category } from '@safety/core/incidents/records';
import { MAX_TITLE_LENGTH } from '@safety/core/incidents/reports';
import type { ImportEntry } from '../../formats/import-entry';
import { createEntry, RowError } from '../../formats/row-error';
import { readDataRows } from '../../formats/sheets/data-rows';
import type { FieldMapping, RowValues } from '../../formats/sheets/field-mapping';
import type { SheetRow } from '../../formats/sheets/sheet';
import { fitTitleAndNotes } from '../../incidents/imported/fit-text';
import {
  locateIncident,
  type ImportedIncident,
  type IncidentLocation,
} from '../../incidents/imported/plan-incident';
import type { CategoryCatalog } from './category-catalog';
import type { DateSettingsResolver } from './date-settings';
import type { EventField } from './fields';
import { ownExportFormat } from './formats/own-export';
import type { IncidentSheet } from './identity/readings';
import { RepeatDetector } from './identity/repeat-detector';
import { createRowIdentifier, getIncidentId, type RowIdentity } from './identity/row-identity';
import { joinParagraphs } from './incident-format';
import { checkPlausibility, readEvent } from './read-event';

const MAX_EXTERNAL_ID_LENGTH = 200;
/** The capacity of a cell in Excel. */
const MAX_IMPORTED_NOTES_LENGTH = 32_767;

export interface IncidentItem {
  incident: ImportedIncident;
  location: IncidentLocation;
  category: Category;
  identity: RowIdentity;
  cells: string[];
}

interface MappedSheet extends IncidentSheet {
  mapping: FieldMapping<EventField>;
  dates: DateSettingsResolver;
  categories: CategoryCatalog;
  sourceName: string;
}

function fitTexts(incident: ImportedIncident, notes: string[]): void {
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
}

/** One entry for each row, read without regard to what is stored. */
export async function* readIncidentRows(sheet: MappedSheet): AsyncGenerator<ImportEntry<IncidentItem>[]> {
  const { table, format, mapping, dates, categories, sourceName } = sheet;
  const identifyRow = createRowIdentifier(table.columns, mapping, format);
  const repeats = new RepeatDetector({ allowsRepeatedIds: format !== ownExportFormat });

  function readIncident(row: SheetRow, values: RowValues<EventField>, notes: string[]): IncidentItem {
    const event = readEvent(values, dates.settings, notes);
    if (format !== ownExportFormat) checkPlausibility(event, values, notes);
    const rowContext = { categories, syntax: table.sheet.syntax, mapping, notes };
    const details = format.readDetails(values, rowContext);
    const { category, url = null, status = 'verified' } = details;
    if (values.externalId.length > MAX_EXTERNAL_ID_LENGTH)
      throw new RowError(`The id is longer than ${MAX_EXTERNAL_ID_LENGTH} characters.`);

    const identity = repeats.distinguishRow(row, identifyRow(row.cells, values, event), notes);
    const incident: ImportedIncident = {
      id: getIncidentId(identity, sourceName),
      source: { name: sourceName, externalId: identity.externalId, url },
      status,
      categoryId: category.id,
      severity: details.severity,
      title: details.title,
      notes: joinParagraphs(details.notes, event.dateRemark),
      parties: details.parties,
      lat: event.lat,
      lng: event.lng,
      occurredAt: event.occurredAt,
      ...details.exportedFields,
    };
    fitTexts(incident, notes);
    return { incident, location: locateIncident(incident), category, identity, cells: row.cells };
  }

  for await (const rows of readDataRows(table)) {
    const entries: ImportEntry<IncidentItem>[] = [];
    for (const row of rows) {
      if ('reason' in row) {
        entries.push(row);
        continue;
      }
      const values = mapping.readValues(row.cells);
      if (dates.needsOrder(values.date)) await dates.resolveOrder();
      entries.push(createEntry(row.number, (notes) => readIncident(row, values, notes)));
    }
    yield entries;
  }
}
