import { isString, uniqBy } from 'es-toolkit';
import { cleanCell, normalizeName, omitPlaceholder } from '../values/text';
import { findColumn, type Column, type Field, type Fields } from './columns';

const MAX_SAMPLED_VALUES = 30;

/** Why a column is a field's, strongest first. */
const EVIDENCE = ['nameAndValues', 'values', 'name'] as const;

export interface ColumnMatch {
  /** More than one if they fit equally well and hold different values. */
  columns: Column[];
  evidence: (typeof EVIDENCE)[number];
}

interface SampledColumn {
  column: Column;
  /** Its first filled cells. */
  texts: string[];
}

function sampleColumn({ index }: Column, rows: string[][]): string[] {
  const texts: string[] = [];
  for (const cells of rows) {
    const text = cells[index] && omitPlaceholder(cleanCell(cells[index]));
    if (text && texts.push(text) === MAX_SAMPLED_VALUES) break;
  }
  return texts;
}

function fitsField({ column, texts }: SampledColumn, { acceptsValue }: Field): boolean {
  const acceptedTexts = texts.filter((text) => acceptsValue?.(text, column) ?? true);
  return texts.length > 0 && acceptedTexts.length >= texts.length / 2;
}

function selectByName(samples: SampledColumn[], name: string | RegExp): SampledColumn[] {
  if (!isString(name)) return samples.filter(({ column }) => name.test(column.words));
  const normalizedName = normalizeName(name);
  return [
    ...samples.filter(({ column }) => column.names[0] === normalizedName),
    ...samples.filter(({ column }) => column.names.includes(normalizedName)),
  ];
}

function matchField(samples: SampledColumn[], field: Field): ColumnMatch | undefined {
  const columns = samples.map(({ column }) => column);
  const taggedColumn = findColumn(columns, { names: [], tags: field.tags });
  if (taggedColumn) return { columns: [taggedColumn], evidence: 'nameAndValues' };

  for (const name of field.names) {
    const fitting = selectByName(samples, name).filter((sample) => fitsField(sample, field));
    const candidates = uniqBy(fitting, ({ texts }) => texts.join('\n')).map(({ column }) => column);
    if (candidates.length === 0) continue;
    return isString(name)
      ? { columns: candidates.slice(0, 1), evidence: 'nameAndValues' }
      : { columns: candidates, evidence: 'values' };
  }

  // An empty column may fill up later, and a required one is read so that each row says what is wrong with it.
  const namedColumn = findColumn(columns, field);
  const named = samples.find(({ column }) => column === namedColumn);
  return named && (named.texts.length === 0 || field.alternative)
    ? { columns: [named.column], evidence: 'name' }
    : undefined;
}

/**
 * Finds the columns of `fields` by their headers and by the values in `sampleRows`. Weak evidence counts only
 * while a field's alternative has no column; `filledFieldNames` are the other fields that have one.
 */
export function matchColumns(
  columns: Column[],
  sampleRows: string[][],
  fields: Fields,
  filledFieldNames: string[],
): Map<string, ColumnMatch> {
  const samples = columns.map((column) => ({
    column,
    texts: sampleColumn(column, sampleRows),
  }));
  const candidates = Object.entries(fields).map(([name, field]) => ({
    name,
    alternative: field.alternative ?? '',
    match: matchField(samples, field),
  }));
  const matches = new Map<string, ColumnMatch>();
  for (const evidence of EVIDENCE) {
    for (const { name, alternative, match } of candidates) {
      const hasAlternative = matches.has(alternative) || filledFieldNames.includes(alternative);
      if (match?.evidence === evidence && (evidence === 'nameAndValues' || !hasAlternative))
        matches.set(name, match);
    }
  }
  return matches;
}
