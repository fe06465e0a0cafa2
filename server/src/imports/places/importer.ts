import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { formatCoordinates } from '@safety/core/formatting';
import { getBoundingCircle } from '@safety/core/geography/geometry';
import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import { GEOFENCE_DEFAULTS } from '@safety/core/places/records';
import { Problem } from '@safety/core/problem';
import type { RecordOf } from '@safety/core/records';
import type { ReadTransaction } from '../../engine/writes/transaction';
import { Archive } from '../../formats/files/archive';
import { readGeoJsonFeatures } from '../../formats/files/geojson';
import type { FileSyntax, ImportFile } from '../../formats/files/import-file';
import type { ImportEntry } from '../../formats/import-entry';
import { compareWithStored } from '../../formats/import-plan';
import { findLocality } from '../../geography/geography';
import type { ImportContext, Importer } from '../importer';
import { createPlaceMatcher, getPlaceKey } from './match-places';
import { readPlaceEntries, type ImportedPlace } from './read-places';
import { readXmlFeatures, type FeatureSource } from './xml-features';

type MatchedPlace = ImportedPlace & { id: string };

interface PlaceFormat {
  name: string;
  readSources: (file: ImportFile) => AsyncIterable<FeatureSource>;
}

async function* readKmzSources(file: ImportFile): AsyncGenerator<FeatureSource> {
  const archive = await Archive.open(file);
  try {
    const paths = archive.listPaths().filter((path) => /\.kml$/i.test(path) && !path.startsWith('__MACOSX/'));
    if (paths.length === 0)
      throw new Problem(
        'unsupported_media',
        'The file is an archive without a KML file. Places come from KML, KMZ, GeoJSON or GPX.',
      );
    archive.assertMaxExpandedSize(paths, IMPORT_LIMITS.placesFileBytes);
    for (const path of paths) yield* readXmlFeatures(archive.readText(path));
  } finally {
    archive.close();
  }
}

async function* readGeoJsonSources(file: ImportFile): AsyncGenerator<FeatureSource> {
  for await (const feature of readGeoJsonFeatures(file, IMPORT_LIMITS.placeBytes))
    yield { readFeature: () => feature };
}

const FORMATS: Partial<Record<FileSyntax, PlaceFormat>> = {
  zip: { name: 'KMZ', readSources: readKmzSources },
  xml: { name: 'KML or GPX', readSources: (file) => readXmlFeatures(file.readText()) },
  json: { name: 'GeoJSON', readSources: readGeoJsonSources },
};

/** Reads the whole file, because matching needs all of its names. A damaged file thus saves nothing. */
async function collectEntries(sources: AsyncIterable<FeatureSource>): Promise<ImportEntry<ImportedPlace>[]> {
  const entries: ImportEntry<ImportedPlace>[] = [];
  let row = 0;
  for await (const source of sources) {
    for (const entry of 'note' in source
      ? [{ row: null, ...source }]
      : readPlaceEntries(++row, source.readFeature)) {
      if (entries.push(entry) > IMPORT_LIMITS.places)
        throw new Problem(
          'too_large',
          `The file has more than ${IMPORT_LIMITS.places.toLocaleString('en')} places. Split it.`,
        );
      await yieldToEventLoop();
    }
  }
  if (row > 0) return entries;
  const notes = new Set(entries.map((entry) => ('note' in entry ? entry.note : '')));
  throw new Problem('invalid', ['The file has no placemarks, waypoints or features.', ...notes].join(' '));
}

interface PlannedPlace {
  type: MatchedPlace['type'];
  record: RecordOf<MatchedPlace['type']>;
}

function planPlace(tx: ReadTransaction, place: MatchedPlace, { orgId, userId }: ImportContext): PlannedPlace {
  const { id, name, vertices } = place;
  if (place.type === 'geofence') {
    const stored = tx.getLoaded('geofence', id);
    return {
      type: 'geofence',
      record: { id, orgId, ...GEOFENCE_DEFAULTS, createdBy: userId, ...stored, name, polygon: vertices },
    };
  }
  const stored = tx.getLoaded('poi', id);
  const { poiType: type = stored?.type ?? 'site', note = stored?.note ?? '' } = place;
  const [lat = 0, lng = 0] = vertices.flat();
  return {
    type: 'poi',
    record: { id, orgId, type, name, note, lat, lng, locality: findLocality({ lat, lng }) },
  };
}

export const placeImporter: Importer<MatchedPlace> = {
  chunkSize: 100,
  async *readEntries(file, context) {
    file.assertMaxSize(IMPORT_LIMITS.placesFileBytes);
    const format = FORMATS[await file.detectSyntax()];
    if (!format) throw new Problem('unsupported_media', 'The file is not KML, KMZ, GeoJSON or GPX in UTF-8.');
    yield { format: format.name };

    const entries = await collectEntries(format.readSources(file));
    const findPlaceId = await createPlaceMatcher(
      entries.flatMap((entry) => ('item' in entry ? [entry.item] : [])),
      context,
    );
    for (const entry of entries)
      yield 'item' in entry ? { ...entry, item: { ...entry.item, id: findPlaceId(entry.item) } } : entry;
  },
  async planItems(tx, places, context) {
    const ids = places.map(({ id }) => id);
    await Promise.all([tx.getMany('poi', ids), tx.getMany('geofence', ids)]);
    const plans = places.map((place) => planPlace(tx, place, context));
    return {
      outcomes: plans.map(({ type, record }) => compareWithStored(tx.getLoaded(type, record.id), record)),
      apply(writeTx) {
        for (const { type, record } of plans) writeTx.upsert(type, record);
      },
    };
  },
  describeItem: ({ type, name, vertices }) => ({
    Name: name,
    Type: type === 'poi' ? 'Point of interest' : `Geofence with ${vertices.length} corners`,
    Position: formatCoordinates(getBoundingCircle(vertices)),
  }),
  getKey: (place) => ({ label: 'name and shape', value: getPlaceKey(place) }),
};
