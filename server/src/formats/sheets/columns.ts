import { compact } from 'es-toolkit';
import { normalizeName } from '../values/text';

export interface Field {
  label: string;
  /** Usual headers, best first. Letter case, accents, spaces and punctuation do not matter. */
  names: string[];
  /** HXL hashtags, which take precedence over names. `+a` requires an attribute, and `-a` excludes it. */
  tags?: string[];
}

export type Fields<Name extends string = string> = Record<Name, Field>;

export interface Column {
  index: number;
  /** Unique within the sheet. */
  header: string;
  /** The normalized header, and its parts. */
  names: string[];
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

export function createColumnFinder({ names, tags = [] }: Omit<Field, 'label'>): ColumnFinder {
  const predicates = [
    ...tags.map((tag) => (column: Column) => matchesTag(column, tag)),
    ...names
      .map(normalizeName)
      .flatMap((name) => [
        (column: Column) => column.names[0] === name,
        (column: Column) => column.names.includes(name),
      ]),
  ];
  return (columns) => predicates.map((predicate) => columns.find(predicate)).find(Boolean);
}

export function findColumn(columns: Column[], field: Omit<Field, 'label'>): Column | undefined {
  return createColumnFinder(field)(columns);
}

/** A field whose label is also its first usual header. */
export function createField(label: string, ...otherNames: string[]): Field {
  return { label, names: [label, ...otherNames] };
}
