import { compact, mapValues, uniq } from 'es-toolkit';
import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import { formatProperty, type RawFeature } from '../../formats/files/geojson';
import type { ImportEntry } from '../../formats/import-entry';
import { catchRowError, createEntry } from '../../formats/row-error';
import { createColumns } from '../../formats/sheets/columns';
import { SAMPLE_ROW_COUNT } from '../../formats/sheets/find-table';
import { cleanCell } from '../../formats/values/text';
import { recallMapping } from '../history/earlier-imports';
import type { ImportContext } from '../importer';
import { assertOptionsApply } from '../options';
import type { FeatureFormat } from './feature-formats';
import { TEXT_FIELDS, type TextField } from './fields';
import type { PlaceSource } from './read-places';

type Properties = RawFeature['properties'];

/** Best first. They are tried on each feature, because the features of one file often differ in their properties. */
const USUAL_PROPERTIES: Record<TextField, RegExp[]> = {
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

const readProperty = (properties: Properties, key: string | undefined): string =>
  key !== undefined && Object.hasOwn(properties, key) ? cleanCell(formatProperty(properties[key])) : '';

function findUsualKey(properties: Properties, field: TextField): string | undefined {
  const keys = Object.keys(properties);
  return USUAL_PROPERTIES[field]
    .flatMap((pattern) => keys.filter((key) => pattern.test(key.trim())))
    .find((key) => readProperty(properties, key));
}

async function sampleProperties({ readFeatures }: FeatureFormat): Promise<Properties[]> {
  const samples: Properties[] = [];
  for await (const source of readFeatures()) {
    const feature = 'note' in source ? source : catchRowError(source.readFeature);
    if ('properties' in feature && samples.push(feature.properties) === SAMPLE_ROW_COUNT) break;
  }
  return samples;
}

/** Reads KML, KMZ, GPX or GeoJSON. The properties of its first features are the columns that the user can map. */
export async function* readFeatureSources(
  format: FeatureFormat,
  fileName: string,
  context: ImportContext,
): AsyncGenerator<ImportEntry<PlaceSource>[]> {
  assertOptionsApply(context.options, ['columns', 'overwrite'], format.name);
  yield [{ format: format.name }];
  const samples = await sampleProperties(format);
  const keys = uniq(samples.flatMap(Object.keys)).slice(0, IMPORT_LIMITS.columns);
  const listCells = (properties: Properties): string[] => keys.map((key) => readProperty(properties, key));
  const table = { columns: createColumns(keys), sampleRows: samples.map(listCells), worksheets: [] };
  const fields = mapValues(TEXT_FIELDS, (field, name) => {
    const usualKeys = uniq(compact(samples.map((properties) => findUsualKey(properties, name))));
    return usualKeys.length > 0 ? { label: field.label, names: usualKeys } : field;
  });
  const mapping = yield* recallMapping({ kind: 'places', fileName, table, fields }, context);

  function readSource({ properties, geometry }: RawFeature): PlaceSource {
    const allTexts = listCells(properties);
    const texts = mapValues(mapping.readValues(allTexts), (text, name) =>
      mapping.isChosen(name) ? text : readProperty(properties, findUsualKey(properties, name)) || text,
    );
    return { texts, allTexts, geometry };
  }
  let row = 0;
  for await (const source of format.readFeatures())
    yield [
      'note' in source
        ? { row: null, ...source }
        : createEntry(++row, () => readSource(source.readFeature())),
    ];
}
