import { parse as parsePath } from 'node:path';
import { attempt } from 'es-toolkit';
import { sql } from 'kysely';
import type { Table } from '../../formats/sheets/find-table';
import type { MappedTable } from '../../formats/sheets/mapped-table';
import { truncateText } from '../../formats/truncate-text';
import { cleanName } from '../../formats/values/text';
import type { ImportContext } from '../importer';
import type { DateSettingsResolver } from './date-settings';
import type { EventField } from './fields';
import { readEvent, type IncidentEvent } from './read-event';

const MAX_COMPARED_ROWS = 50;
const MAX_NAME_PART_LENGTH = 120;

async function findEarlierSourceName(
  table: MappedTable<EventField>,
  dates: DateSettingsResolver,
  { engine, orgId }: ImportContext,
): Promise<string | undefined> {
  const events: (Partial<IncidentEvent> & { externalId: string })[] = [];
  for await (const row of table.readRows()) {
    if (!('values' in row)) continue;
    const dateSettings = await dates.resolveSettings(row.values.date);
    const [, event] = attempt(() => readEvent(row.values, dateSettings, []));
    if (events.push({ ...event, externalId: row.values.externalId }) === MAX_COMPARED_ROWS) break;
  }
  const { rows } = await engine.database.runInOrgScope(orgId, ({ db }) =>
    sql<{ name: string }>`
      SELECT source ->> 'name' AS name
      FROM json_to_recordset(${JSON.stringify(events)}) AS event("occurredAt" timestamptz, lat float8, lng float8, "externalId" text)
      JOIN incidents ON org_id = ${orgId} AND occurred_at = event."occurredAt"
      WHERE incidents.lat = event.lat AND incidents.lng = event.lng AND source ->> 'externalId' = event."externalId"
      GROUP BY name ORDER BY count(*) DESC, name LIMIT 1`.execute(db),
  );
  return rows[0]?.name;
}

export function formatSheetName(fileName: string, { worksheets }: Table): string {
  const names = [parsePath(fileName).name, ...(worksheets.length > 1 ? worksheets.slice(0, 1) : [])];
  return names.map((name) => truncateText(cleanName(name), MAX_NAME_PART_LENGTH)).join(', ');
}

/**
 * A sheet's ids count only within its source, since two logs may both start at 1. The source is `sheetName`,
 * unless its first rows were imported before under another: a renamed file then still updates the same incidents.
 */
export async function resolveSourceName(
  sheetName: string,
  table: MappedTable<EventField>,
  dates: DateSettingsResolver,
  context: ImportContext,
): Promise<string> {
  const earlierName = table.hasField('externalId')
    ? await findEarlierSourceName(table, dates, context)
    : undefined;
  return earlierName ?? context.options.sourceName ?? sheetName;
}
