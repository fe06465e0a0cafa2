import type { ImportFile } from '../../formats/files/import-file';
import type { ImportEntry } from '../../formats/import-entry';
import { readRowEntries } from '../../formats/sheets/data-rows';
import { readTableEntries, type Table } from '../../formats/sheets/find-table';
import { assertNotZeroPosition, parsePosition } from '../../formats/values/position';
import { recallMapping } from '../history/earlier-imports';
import type { ImportContext } from '../importer';
import { PLACE_FIELDS } from './fields';
import type { PlaceSource } from './read-places';

async function* readRows(
  table: Table,
  fileName: string,
  context: ImportContext,
): AsyncGenerator<ImportEntry<PlaceSource>[]> {
  yield [{ format: `List of places (${table.sheet.syntax})` }];
  const mapping = yield* recallMapping({ kind: 'places', fileName, table, fields: PLACE_FIELDS }, context);
  mapping.assertAnyField('the latitude', 'lat', 'position');
  mapping.assertAnyField('the longitude', 'lng', 'position');
  yield mapping.listNotes();

  function readSource(cells: string[]): PlaceSource {
    const texts = mapping.readValues(cells);
    const { lat, lng } = parsePosition(texts);
    assertNotZeroPosition({ lat, lng });
    return { texts, allTexts: cells, geometry: { type: 'Point', coordinates: [lng, lat] } };
  }
  yield* readRowEntries(table, readSource);
}

/** Reads a CSV or xlsx file with one point in each row. */
export function readSheetSources(
  file: ImportFile,
  context: ImportContext,
): AsyncIterable<ImportEntry<PlaceSource>[]> {
  return readTableEntries(file, Object.values(PLACE_FIELDS), context.options, (table) =>
    readRows(table, file.name, context),
  );
}
