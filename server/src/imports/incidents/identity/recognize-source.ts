import { Problem } from '@safety/core/problem';
import { HOUR_MS } from '@safety/core/time';
import { compact, groupBy, maxBy, round } from 'es-toolkit';
import { quoteValue } from '../../../formats/row-error';
import type { EarlierImport } from '../../history/earlier-imports';
import type { IncidentSheet, Reading, ReadRow } from './readings';
import { isSameRow } from './row-identity';
import { agreesWithTitle, findByEvent, type StoredIncident } from './stored-incidents';

const COMPARED_ROW_COUNT = 50;
const MAX_ZONE_OFFSET_MS = 14 * HOUR_MS;

function readFirstRows({ table }: IncidentSheet, readings: Reading[]): ReadRow[] {
  const firstRows = table.sampleRows.slice(0, COMPARED_ROW_COUNT);
  return compact(readings.flatMap((reading) => firstRows.map((cells) => reading.readRow(cells))));
}

const getOffsetMs = ({ event }: ReadRow, stored: StoredIncident): number =>
  Date.parse(event.occurredAt) - Date.parse(stored.occurredAt);

function isAtEvent(row: ReadRow, stored: StoredIncident, toleranceMs = 0): boolean {
  const { lat, lng } = row.event;
  return lat === stored.lat && lng === stored.lng && Math.abs(getOffsetMs(row, stored)) <= toleranceMs;
}

/**
 * The source under which the sheet's first rows were imported before, whatever the file is now called.
 * It takes one equal row, or several that differ only in their other cells.
 */
export async function recognizeSource(
  sheet: IncidentSheet,
  readings: Reading[],
): Promise<string | undefined> {
  const rows = readFirstRows(sheet, readings);
  const isEqualToRow = (stored: StoredIncident): boolean =>
    rows.some((row) => isSameRow(row.identity, stored.source.externalId) && isAtEvent(row, stored));
  const sharesKey = ({ source }: StoredIncident): boolean =>
    rows.some(({ identity: { key } }) => key !== null && source.externalId.startsWith(key));

  const events = rows.map(({ event }) => event);
  const matches = (await findByEvent(sheet.context, events)).filter(
    (stored) => isEqualToRow(stored) || sharesKey(stored),
  );
  const groups = Object.values(groupBy(matches, ({ source }) => JSON.stringify(source.name))).filter(
    (group) => group.length > 1 || group.some(isEqualToRow),
  );
  return maxBy(groups, ({ length }) => length)?.[0]?.source.name;
}

/** Release 1 did not record an import's time zone. Refuses a sheet whose rows it stored some hours apart. */
export async function assertNoForgottenZone(
  sheet: IncidentSheet,
  readings: Reading[],
  earlierImports: EarlierImport[],
): Promise<void> {
  const rows = readFirstRows(sheet, readings);
  const events = rows.map(({ event }) => event);
  for (const stored of await findByEvent(sheet.context, events, MAX_ZONE_OFFSET_MS)) {
    const { name, externalId, correctedFields = [] } = stored.source;
    const hasKnownZone = earlierImports.some(({ sourceName }) => sourceName === name);
    if (hasKnownZone || correctedFields.includes('occurredAt')) continue;
    const shiftedRow = rows.find(
      (row) =>
        isAtEvent(row, stored, MAX_ZONE_OFFSET_MS) &&
        agreesWithTitle(row.text, stored) &&
        isSameRow(row.getIdentityAt(stored.occurredAt), externalId),
    );
    if (!shiftedRow) continue;
    const hours = round(getOffsetMs(shiftedRow, stored) / HOUR_MS, 2);
    throw new Problem(
      'invalid',
      `These rows were imported before from ${quoteValue(name)}, with their times read as UTC${hours < 0 ? '' : '+'}${hours}. Choose the file's time zone (--time-zone ZONE on the command line).`,
    );
  }
}
