import { DATE_ORDERS, type ImportOptions } from '@safety/core/imports/report';
import { attempt, isEqual, mapValues, uniqWith } from 'es-toolkit';
import { findColumn } from '../../../formats/sheets/columns';
import {
  FieldMapping,
  findColumnByHeader,
  type HeadersByField,
  type RowValues,
} from '../../../formats/sheets/field-mapping';
import type { Table } from '../../../formats/sheets/find-table';
import { pickApplicableHeaders, type EarlierImport } from '../../history/earlier-imports';
import type { ImportContext } from '../../importer';
import type { EventField } from '../fields';
import { getFields, type IncidentFormat } from '../incident-format';
import { readEvent, type IncidentEvent } from '../read-event';
import { createRowIdentifier, type RowIdentity } from './row-identity';

const MAX_EARLIER_IMPORTS = 20;

export interface IncidentSheet {
  table: Table;
  format: IncidentFormat;
  context: ImportContext;
}

export interface ReadRow {
  event: IncidentEvent;
  identity: RowIdentity;
  /** The title, or else the description. */
  text: string;
  getIdentityAt(occurredAt: string): RowIdentity;
}

/** One way in which the sheet is, or may once have been, read. */
export interface Reading {
  idHeader: string | undefined;
  /** Undefined for a row that this reading would reject. */
  readRow(cells: string[]): ReadRow | undefined;
}

/** Release 1 chose columns by their usual names alone. Where that found no date or position, the user chose. */
function getRelease1Headers({ table, format }: IncidentSheet, chosenHeaders: HeadersByField): HeadersByField {
  const chosenColumns = Object.values(chosenHeaders).map(
    (header) => header && findColumnByHeader(table.columns, header),
  );
  const freeColumns = table.columns.filter((column) => !chosenColumns.includes(column));
  const { date, lat, lng, position, ...headers } = mapValues(
    getFields(format),
    (field) => findColumn(freeColumns, field)?.header ?? null,
  );
  return {
    ...headers,
    ...((date ?? headers.year) && { date }),
    ...((position ?? (lat && lng)) && { lat, lng, position }),
    ...chosenHeaders,
  };
}

function createReadings({ table, format, context }: IncidentSheet, options: ImportOptions): Reading[] {
  const mapping = new FieldMapping(table, getFields(format), options.columns);
  const identifyRow = createRowIdentifier(table.columns, mapping, format);
  const now = context.engine.clock.getTime();
  return (options.dateOrder ? [options.dateOrder] : DATE_ORDERS).map((dateOrder) => ({
    idHeader: mapping.getColumn('externalId')?.header,
    readRow(cells) {
      const values: RowValues<EventField> & Partial<RowValues<'title' | 'notes'>> = mapping.readValues(cells);
      const settings = { dateOrder, timeZone: options.timeZone ?? 'UTC', now };
      const [, event] = attempt(() => readEvent(values, settings, []));
      if (!event) return undefined;
      return {
        event,
        identity: identifyRow(cells, values, event),
        text: [values.title, values.notes].find(Boolean) ?? '',
        getIdentityAt: (occurredAt) => identifyRow(cells, values, { ...event, occurredAt }),
      };
    },
  }));
}

/**
 * A row's identity depends on the columns, the date order and the time zone. These are the readings under which
 * its incident may be stored: today's, those of `earlierImports`, and release 1's with the options of each.
 */
export function listReadings(sheet: IncidentSheet, earlierImports: EarlierImport[]): Reading[] {
  const pickHeaders = (headers: HeadersByField = {}): HeadersByField =>
    pickApplicableHeaders(headers, getFields(sheet.format), sheet.table.columns);
  const similarImports = uniqWith(
    earlierImports.map(({ options, headersByField }) => ({
      ...options,
      headers: pickHeaders(headersByField),
    })),
    isEqual,
  ).filter(({ headers }) => (headers.date ?? headers.year) && (headers.lat ?? headers.position));
  const { options } = sheet.context;
  const optionSets = [
    { ...options, headers: pickHeaders(options.columns) },
    ...similarImports.slice(0, MAX_EARLIER_IMPORTS),
  ].flatMap(({ dateOrder, timeZone, columns, headers }) => [
    { dateOrder, timeZone, columns: headers },
    { dateOrder, timeZone, columns: getRelease1Headers(sheet, pickHeaders(columns)) },
  ]);
  return uniqWith(optionSets, isEqual).flatMap((optionSet) => createReadings(sheet, optionSet));
}
