import { nameSchema } from '@safety/core/fields';
import type { Ring } from '@safety/core/geography/position';
import { MAX_POI_NOTE_LENGTH } from '@safety/core/places/commands';
import { POI_TYPES, type PoiType } from '@safety/core/places/records';
import { compact, partition } from 'es-toolkit';
import type { ImportEntry } from '../../formats/import-entry';
import { catchRowError, createEntry, quoteValue } from '../../formats/row-error';
import type { RowValues } from '../../formats/sheets/field-mapping';
import { truncateText } from '../../formats/truncate-text';
import { cleanName } from '../../formats/values/text';
import type { TextField } from './fields';
import { listShapes, readOutline, readVertex, type Shape } from './shapes';

/** A feature or a sheet's row. Its geometry has not been validated. */
export interface PlaceSource {
  texts: RowValues<TextField>;
  /** Every cell or property. */
  allTexts: string[];
  geometry: unknown;
}

export interface PlaceOutline {
  type: 'poi' | 'geofence';
  name: string;
  /** One vertex for a point of interest. */
  vertices: Ring;
}

/** A field that the file lacks is undefined, and keeps its current value. */
export interface ImportedPlace extends PlaceOutline {
  note?: string;
  poiType?: PoiType;
  /** The names that another column, or none, would have given it. */
  otherNames: string[];
}

const MAX_NAME_LENGTH = nameSchema.maxLength ?? Infinity;
const MAX_OTHER_NAMES = 50;

function readPlace(source: PlaceSource, shape: Shape, nameSuffix: string, notes: string[]): ImportedPlace {
  const { texts, allTexts } = source;
  const fullName = cleanName(texts.name);
  const defaultName = shape.type === 'Point' ? 'Unnamed place' : 'Unnamed area';
  const shortName = truncateText(fullName, MAX_NAME_LENGTH - nameSuffix.length);
  if (!fullName) notes.push(`A missing name becomes "${defaultName}".`);
  if (shortName !== fullName) notes.push(`A name of more than ${MAX_NAME_LENGTH} characters is shortened.`);
  const name = (shortName || defaultName) + nameSuffix;
  const otherNames = [defaultName, ...allTexts.filter((text) => text && text.length <= MAX_NAME_LENGTH)]
    .slice(0, MAX_OTHER_NAMES)
    .map((text) => cleanName(text) + nameSuffix);
  if (shape.type === 'Polygon')
    return { type: 'geofence', name, otherNames, vertices: readOutline(shape.coordinates, name, notes) };

  const note = compact([shortName !== fullName && fullName, texts.note !== fullName && texts.note]).join(
    '\n\n',
  );
  if (note.length > MAX_POI_NOTE_LENGTH)
    notes.push(
      `A description of more than ${MAX_POI_NOTE_LENGTH.toLocaleString('en')} characters is shortened.`,
    );
  return {
    type: 'poi',
    name,
    otherNames,
    vertices: [readVertex(shape.coordinates)],
    note: truncateText(note, MAX_POI_NOTE_LENGTH) || undefined,
    poiType: POI_TYPES.find((type) => type === texts.type.toLowerCase()),
  };
}

/** One entry for each point and polygon of the source. The parts of a multi-part feature are numbered. */
export function* readPlaceEntries(row: number, source: PlaceSource): Generator<ImportEntry<ImportedPlace>> {
  const shapes = catchRowError(() => listShapes(source.geometry));
  if ('reason' in shapes) {
    yield { row, ...shapes };
    return;
  }
  if (shapes.length === 0) {
    const name = quoteValue(source.texts.name || 'Unnamed place');
    yield { row, reason: `${name} has no position: it has neither a point nor a complete polygon.` };
  }

  const [lines, otherShapes] = partition(shapes, ({ type }) => type === 'LineString');
  if (lines.length > 0)
    yield { row, note: 'Lines, routes and tracks are left out: a place is a point or an area.' };
  for (const parts of partition(otherShapes, ({ type }) => type === 'Point')) {
    for (const [index, shape] of parts.entries())
      yield createEntry(row, (notes) =>
        readPlace(source, shape, parts.length > 1 ? ` (${index + 1})` : '', notes),
      );
  }
}
