import { compact, isString, words } from 'es-toolkit';
import { foldText, normalizeName } from '../values/text';

export interface Field {
  label: string;
  /**
   * Headers, best first. In a usual name, letter case, accents, spaces and punctuation do not matter.
   * A pattern is a guess: it is tested on `Column.words`, and counts only if the column's values fit.
   */
  names: (string | RegExp)[];
  /** HXL hashtags, which take precedence over names. `+a` requires an attribute, and `-a` excludes it. */
  tags?: string[];
  /** Whether a filled cell could be a value of this field. By default any can. */
  acceptsValue?: (text: string, column: Column) => boolean;
  /** For a required field, the field that can take its place. */
  alternative?: string;
}

export type Fields<Name extends string = string> = Record<Name, Field>;

export interface Column {
  index: number;
  /** Unique within the sheet. */
  header: string;
  /** The normalized header, and its parts. */
  names: string[];
  /** The header's folded words, as in "event start date" for "EventStart_date". */
  words: string;
  /** The HXL hashtag and its attributes, as in `['#geo', '+lat']`. */
  tagParts: string[];
}

const HXL_TAG = /^#[a-z]\w*(?:\s*\+\w+)*$/i;
const MAX_HEADER_LENGTH = 200;

const splitTag = (tag: string): string[] => tag.toLowerCase().match(/[#+-]\w+/g) ?? [];

export function isHxlRow(cells: string[]): boolean {
  const texts = compact(cells.map((cell) => cell.trim()));
  return texts.length > 0 && texts.every((text) => HXL_TAG.test(text));
}

/** "Name [displayName] Required" is also known as "Name" and as "displayName". */
function listHeaderNames(header: string): string[] {
  return compact([header, header.split(/[[(]/)[0], /\[(\w+)]/.exec(header)?.[1]]).map(normalizeName);
}

export function createColumns(headerCells: string[], tagCells: string[] = []): Column[] {
  const texts = headerCells.map((cell) => cell.trim().slice(0, MAX_HEADER_LENGTH));
  return texts.map((text, index) => ({
    index,
    header: text && texts.indexOf(text) === index ? text : `${text} (column ${index + 1})`.trim(),
    names: listHeaderNames(text),
    words: foldText(words(text.normalize()).join(' ')),
    tagParts: splitTag(tagCells[index] ?? ''),
  }));
}

function matchesTag({ tagParts }: Column, pattern: string): boolean {
  return (
    tagParts.length > 0 &&
    splitTag(pattern).every((part) =>
      part.startsWith('-') ? !tagParts.includes(`+${part.slice(1)}`) : tagParts.includes(part),
    )
  );
}

export type ColumnFinder = (columns: Column[]) => Column | undefined;

/** Goes by tags and usual names alone. */
export function createColumnFinder({ names, tags = [] }: Pick<Field, 'names' | 'tags'>): ColumnFinder {
  const predicates = [
    ...tags.map((tag) => (column: Column) => matchesTag(column, tag)),
    ...names
      .filter(isString)
      .map(normalizeName)
      .flatMap((name) => [
        (column: Column) => column.names[0] === name,
        (column: Column) => column.names.includes(name),
      ]),
  ];
  return (columns) => predicates.map((predicate) => columns.find(predicate)).find(Boolean);
}

export function findColumn(columns: Column[], field: Pick<Field, 'names' | 'tags'>): Column | undefined {
  return createColumnFinder(field)(columns);
}

/** A field whose label is also its first usual header. */
export function createField(label: string, ...otherNames: Field['names']): Field {
  return { label, names: [label, ...otherNames] };
}
