import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { formatCoordinates } from '@safety/core/formatting';
import { getBoundingCircle } from '@safety/core/geography/geometry';
import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import type { ImportEntry } from '../../formats/import-entry';
import type { Importer } from '../importer';
import { detectFeatureFormat } from './feature-formats';
import { readFeatureSources } from './feature-sources';
import { createPlaceMatcher, getPlaceKey } from './match-places';
import { planPlaces, type MatchedPlace } from './plan-places';
import { readPlaceEntries, type ImportedPlace, type PlaceSource } from './read-places';
import { readSheetSources } from './sheet-sources';

/**
 * Passes on how the file is read, and returns its rows once all are read, because matching needs all of their
 * names. A damaged file thus saves nothing.
 */
async function* collectEntries(
  batches: AsyncIterable<ImportEntry<PlaceSource>[]>,
): AsyncGenerator<ImportEntry<never>[], ImportEntry<ImportedPlace>[]> {
  const entries: ImportEntry<ImportedPlace>[] = [];
  for await (const sources of batches) {
    for (const source of sources) {
      if (!('row' in source)) {
        yield [source];
        continue;
      }
      for (const entry of 'item' in source ? readPlaceEntries(source.row, source.item) : [source]) {
        if (entries.push(entry) > IMPORT_LIMITS.places)
          throw new Problem(
            'too_large',
            `The file has more than ${IMPORT_LIMITS.places.toLocaleString('en')} places. Split it.`,
          );
        await yieldToEventLoop();
      }
    }
  }
  if (entries.some((entry) => 'row' in entry && entry.row !== null)) return entries;
  const notes = new Set(entries.map((entry) => ('note' in entry ? entry.note : '')));
  throw new Problem('invalid', ['The file has no placemarks, waypoints or features.', ...notes].join(' '));
}

export const placeImporter: Importer<MatchedPlace> = {
  optionNames: ['columns', 'worksheet', 'overwrite'],
  chunkSize: 100,
  async *readEntries(file, context) {
    file.assertMaxSize(IMPORT_LIMITS.placesFileBytes);
    const format = await detectFeatureFormat(file);
    const entries = yield* collectEntries(
      format ? readFeatureSources(format, file.name, context) : readSheetSources(file, context),
    );
    const findPlaceId = await createPlaceMatcher(
      entries.flatMap((entry) => ('item' in entry ? [entry.item] : [])),
      context,
    );
    for (const entry of entries)
      yield ['item' in entry ? { ...entry, item: { ...entry.item, id: findPlaceId(entry.item) } } : entry];
  },
  planItems: planPlaces,
  describeItem: ({ type, name, vertices }) => ({
    Name: name,
    Type: type === 'poi' ? 'Point of interest' : `Geofence with ${vertices.length} corners`,
    Position: formatCoordinates(getBoundingCircle(vertices)),
  }),
  getKey: (place) => ({ label: 'name and shape', value: getPlaceKey(place) }),
};
