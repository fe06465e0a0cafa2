import { getDistanceM } from '@safety/core/geography/geometry';
import { compact, keyBy } from 'es-toolkit';
import { quoteValue } from '../../../formats/row-error';
import { readValidRows } from '../../../formats/sheets/data-rows';
import type { IncidentSheet, Reading, ReadRow } from './readings';
import { getIncidentId } from './row-identity';
import { agreesWithTitle, findByIdPrefix, hasIncidentsFrom, type StoredIncident } from './stored-incidents';

const COMPARED_ROW_COUNT = 200;
const SAME_PLACE_M = 1000;
const SAME_REGION_M = 100_000;

interface RowWithId {
  number: number;
  incidentId: string;
  /** The row under each reading. */
  versions: ReadRow[];
}

type Comparison = RowWithId & { stored: StoredIncident };

/** A correction changes one of time, place and title. Another incident differs in more, or is far away. */
function resemblesStored({ versions, stored }: Comparison): boolean {
  const agreesIn = (field: string, isEqual: (version: ReadRow) => boolean): boolean =>
    stored.source.correctedFields?.includes(field) === true || versions.some(isEqual);
  const agreements = [
    agreesIn('occurredAt', ({ event }) => event.occurredAt === stored.occurredAt),
    agreesIn('lat', ({ event }) => getDistanceM(event, stored) <= SAME_PLACE_M),
    agreesIn('title', ({ text }) => agreesWithTitle(text, stored)),
  ];
  return (
    compact(agreements).length >= 2 &&
    agreesIn('lat', ({ event }) => getDistanceM(event, stored) <= SAME_REGION_M)
  );
}

/** The first rows whose ids the source already has. In a log that runs newest first, they come late. */
async function listComparisons(
  { table, context }: IncidentSheet,
  readings: Reading[],
  sourceName: string,
): Promise<Comparison[]> {
  const comparisons: Comparison[] = [];
  const pendingRows: RowWithId[] = [];
  async function comparePendingRows(): Promise<void> {
    const ids = pendingRows.map(({ incidentId }) => incidentId);
    const storedById = keyBy(await findByIdPrefix(context, ids), ({ id }) => id);
    for (const row of pendingRows.splice(0)) {
      const stored = storedById[row.incidentId];
      if (stored) comparisons.push({ stored, ...row });
    }
  }

  for await (const row of readValidRows(table)) {
    const versions = compact(readings.map((reading) => reading.readRow(row.cells)));
    const identity = versions[0]?.identity;
    if (identity?.key === null)
      pendingRows.push({ number: row.number, incidentId: getIncidentId(identity, sourceName), versions });
    if (pendingRows.length === COMPARED_ROW_COUNT) await comparePendingRows();
    if (comparisons.length >= COMPARED_ROW_COUNT) break;
  }
  await comparePendingRows();
  return comparisons;
}

/**
 * Says how the sheet differs from the source's incidents with the same ids. Null if most of them resemble it.
 * `readings` must agree on the id column.
 */
export async function describeNamesakeConflict(
  sheet: IncidentSheet,
  readings: Reading[],
  sourceName: string,
): Promise<string | null> {
  if (!readings[0]?.idHeader || !(await hasIncidentsFrom(sheet.context, sourceName))) return null;
  const comparisons = await listComparisons(sheet, readings, sourceName);
  const conflicts = comparisons.filter((comparison) => !resemblesStored(comparison));
  const [example] = conflicts;
  if (!example || conflicts.length < comparisons.length / 2) return null;
  const { title, occurredAt } = example.stored;
  return `This file does not look like the ${quoteValue(sourceName)} that was imported before: it has the same ids for other incidents. Row ${example.number} would replace ${quoteValue(title)} of ${occurredAt.slice(0, 10)}.`;
}
