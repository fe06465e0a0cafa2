import { nameSchema } from '@safety/core/fields';
import { MAX_POI_NOTE_LENGTH } from '@safety/core/places/commands';
import { POI_TYPES, type PoiType } from '@safety/core/places/records';
import { compact, partition } from 'es-toolkit';
import { formatProperty, type RawFeature } from '../../formats/files/geojson';
import type { ImportEntry } from '../../formats/import-entry';
import { createEntry, quoteValue, RowError } from '../../formats/row-error';
import { truncateText } from '../../formats/truncate-text';
import { cleanCell, cleanName } from '../../formats/values/text';
import type { PlaceOutline } from './match-places';
import { listShapes, readOutline, readVertex, type Shape } from './shapes';

/** A field that the file lacks is undefined, and keeps its current value. */
export interface ImportedPlace extends PlaceOutline {
  note?: string;
  poiType?: PoiType;
}

const MAX_NAME_LENGTH = nameSchema.maxLength ?? Infinity;

/** Patterns of property names, best first. */
const PROPERTY_NAMES = {
  name: [
    /^name$/i,
    /^(?:title|label|nom|nombre)$/i,
    /^name[:_]en$/i,
    /name$/i,
    /^adm3_\w\w$/i,
    /^adm2_\w\w$/i,
    /^adm1_\w\w$/i,
    /^(?:admin|adm0_\w\w|site|place)$/i,
  ],
  note: [/^description$/i, /^(?:desc|notes?|comments?|cmt)$/i],
  type: [/^(?:type|category)$/i],
};

function findProperty({ properties }: RawFeature, patterns: RegExp[]): string {
  const entries = Object.entries(properties);
  const values = patterns.flatMap((pattern) => entries.filter(([key]) => pattern.test(key.trim())));
  return values.map(([, value]) => cleanCell(formatProperty(value))).find(Boolean) ?? '';
}

function readPlace(feature: RawFeature, shape: Shape, nameSuffix: string, notes: string[]): ImportedPlace {
  const fullName = cleanName(findProperty(feature, PROPERTY_NAMES.name));
  const defaultName = shape.type === 'Point' ? 'Unnamed place' : 'Unnamed area';
  const shortName = truncateText(fullName, MAX_NAME_LENGTH - nameSuffix.length);
  if (!fullName) notes.push(`A missing name becomes "${defaultName}".`);
  if (shortName !== fullName) notes.push(`A name of more than ${MAX_NAME_LENGTH} characters is shortened.`);
  const name = (shortName || defaultName) + nameSuffix;
  if (shape.type === 'Polygon')
    return { type: 'geofence', name, vertices: readOutline(shape.coordinates, name, notes) };

  const description = findProperty(feature, PROPERTY_NAMES.note);
  const note = compact([shortName !== fullName && fullName, description !== fullName && description]).join(
    '\n\n',
  );
  if (note.length > MAX_POI_NOTE_LENGTH)
    notes.push(
      `A description of more than ${MAX_POI_NOTE_LENGTH.toLocaleString('en')} characters is shortened.`,
    );
  const typeText = findProperty(feature, PROPERTY_NAMES.type).toLowerCase();
  return {
    type: 'poi',
    name,
    vertices: [readVertex(shape.coordinates)],
    note: truncateText(note, MAX_POI_NOTE_LENGTH) || undefined,
    poiType: POI_TYPES.find((type) => type === typeText),
  };
}

/** One entry for each point and polygon of the feature. The parts of a multi-part feature are numbered. */
export function* readPlaceEntries(
  row: number,
  readFeature: () => RawFeature,
): Generator<ImportEntry<ImportedPlace>> {
  const entry = createEntry(row, () => {
    const feature = readFeature();
    const shapes = listShapes(feature.geometry);
    if (shapes.length === 0)
      throw new RowError(
        `${quoteValue(findProperty(feature, PROPERTY_NAMES.name) || 'Unnamed place')} has no position: it has neither a point nor a complete polygon.`,
      );
    return { feature, shapes };
  });
  if (!('item' in entry)) {
    yield entry;
    return;
  }

  const { feature, shapes } = entry.item;
  const [lines, otherShapes] = partition(shapes, ({ type }) => type === 'LineString');
  if (lines.length > 0)
    yield { row, note: 'Lines, routes and tracks are left out: a place is a point or an area.' };
  for (const parts of partition(otherShapes, ({ type }) => type === 'Point')) {
    for (const [index, shape] of parts.entries())
      yield createEntry(row, (notes) =>
        readPlace(feature, shape, parts.length > 1 ? ` (${index + 1})` : '', notes),
      );
  }
}
