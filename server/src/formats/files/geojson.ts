import { describeExcessRows, formatMegabytes, IMPORT_LIMITS } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import { isPlainObject, noop } from 'es-toolkit';
import { pipeline } from 'node:stream';
import { Assembler } from 'stream-json/assembler.js';
import { parser, type Token } from 'stream-json/parser.js';
import type { ImportFile } from './import-file';
import { countJsonValues } from './json-size';

/** A feature as the file has it: nothing in it has been validated. */
export interface RawFeature {
  id?: unknown;
  geometry: Record<string, unknown> | null;
  properties: Record<string, unknown>;
}

const SINGLE_OBJECT_TYPE = /^(?:Feature|GeometryCollection|(?:Multi)?(?:Point|LineString|Polygon))$/;

/** Also accepts a bare geometry. */
export function toRawFeature(value: unknown): RawFeature {
  const object: Record<string, unknown> = isPlainObject(value) ? value : {};
  const geometry = 'coordinates' in object || 'geometries' in object ? object : object.geometry;
  return {
    id: object.id,
    geometry: isPlainObject(geometry) ? geometry : null,
    properties: isPlainObject(object.properties) ? object.properties : {},
  };
}

/** A property's value as a cell's text. */
export function formatProperty(value: unknown): string {
  if (Array.isArray(value)) return value.map(formatProperty).join(', ');
  if (typeof value === 'string') return value;
  return value === null || value === undefined ? '' : JSON.stringify(value);
}

function toJsonProblem(error: unknown, featureCount: number): Problem {
  if (error instanceof Problem) return error;
  return error instanceof RangeError
    ? new Problem('invalid', `The JSON is nested more than ${IMPORT_LIMITS.nestingDepth} levels deep.`)
    : new Problem('invalid', `The file is damaged or incomplete JSON, near feature ${featureCount + 1}.`);
}

/** Streams a feature collection, a list of features, one feature or one geometry. */
export async function* readGeoJsonFeatures(
  file: ImportFile,
  featureLimits: { bytes: number; values: number },
): AsyncGenerator<RawFeature> {
  const tokenizer = parser.asStream({
    streamValues: false,
    jsonStreaming: true,
    maxDepth: IMPORT_LIMITS.nestingDepth,
  });
  const assembler = new Assembler();
  let featureCount = 0;
  let pendingLength = 0;
  let pendingValueCount = 0;

  async function* limitFeatureSize(): AsyncGenerator<string> {
    for await (const text of file.readText()) {
      pendingLength += text.length;
      pendingValueCount += countJsonValues(text);
      if (pendingLength > featureLimits.bytes)
        throw new Problem(
          'too_large',
          `Feature ${featureCount + 1} is larger than ${formatMegabytes(featureLimits.bytes)}.`,
        );
      if (pendingValueCount > featureLimits.values)
        throw new Problem(
          'too_large',
          `Feature ${featureCount + 1} has more than ${featureLimits.values.toLocaleString('en')} values.`,
        );
      if (featureCount > IMPORT_LIMITS.rows)
        throw new Problem('too_large', describeExcessRows(IMPORT_LIMITS.rows));
      yield text;
    }
  }

  /** Removes the features that the latest closing brace completed, so that the document never grows. */
  function takeFeatures(): unknown[] {
    const { current, depth } = assembler;
    if (Array.isArray(current))
      return depth === 1 || (depth === 2 && assembler.path[0] === 'features') ? current.splice(0) : [];
    if (depth > 0 || !isPlainObject(current) || Array.isArray(current.features)) return [];
    if (SINGLE_OBJECT_TYPE.test(formatProperty(current.type))) return [current];
    throw new Problem('invalid', 'The file is JSON but not GeoJSON: it has no features and no geometry.');
  }

  try {
    for await (const token of pipeline(limitFeatureSize, tokenizer, noop) as AsyncIterable<Token>) {
      assembler.consume(token);
      if (token.name !== 'endObject') continue;
      for (const feature of takeFeatures()) {
        featureCount += 1;
        pendingLength = 0;
        pendingValueCount = 0;
        yield toRawFeature(feature);
      }
    }
  } catch (error) {
    throw toJsonProblem(error, featureCount);
  }
}
