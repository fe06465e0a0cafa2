import { describeExcessRows, IMPORT_LIMITS, MEGABYTE } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import { posix } from 'node:path';
import { isDateFormat } from 'numfmt';
import type { Archive } from '../files/archive';
import { findChild, readXmlElements, type XmlElement, type XmlSelection } from '../files/xml';
import { formatSerialDate } from '../values/serial-date';
import type { Sheet, SheetRow } from './sheet';

const PATHS = {
  workbook: 'xl/workbook.xml',
  relationships: 'xl/_rels/workbook.xml.rels',
  sharedStrings: 'xl/sharedStrings.xml',
  styles: 'xl/styles.xml',
};
const MAX_METADATA_BYTES = 16 * MEGABYTE;
/** Inclusive ranges of the format ids that ECMA-376 reserves for dates and times. */
const BUILT_IN_DATE_FORMATS = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
] as const;
const DAYS_FROM_1900_TO_1904 = 1462;

interface Workbook {
  sharedStrings: string[];
  /** By style index. */
  isDateStyle: boolean[];
  serialOffset: number;
}

/** A part that the workbook lacks has no elements. */
async function* readPart(
  archive: Archive,
  path: string,
  selection: XmlSelection,
  maxBytes = MAX_METADATA_BYTES,
): AsyncGenerator<XmlElement> {
  if (archive.listPaths().includes(path))
    yield* readXmlElements(archive.readBlocks(path, maxBytes), selection);
}

async function findElement(archive: Archive, path: string, name: string): Promise<XmlElement | undefined> {
  for await (const element of readPart(archive, path, { names: [name] })) return element;
  return undefined;
}

/** Joins the runs of rich text, leaves out phonetic hints, and decodes escapes such as `_x000D_`. */
function readString({ children }: XmlElement): string {
  return children
    .map((child) => (child.name === 'r' ? findChild(child, 't') : child))
    .map((child) => (child?.name === 't' ? child.text : ''))
    .join('')
    .replace(/_x([\dA-F]{4})_/g, (_match, code: string) => String.fromCharCode(Number.parseInt(code, 16)));
}

async function readSharedStrings(archive: Archive): Promise<string[]> {
  const strings: string[] = [];
  const elements = readPart(archive, PATHS.sharedStrings, { names: ['si'] }, IMPORT_LIMITS.sharedStringBytes);
  for await (const element of elements) strings.push(readString(element));
  return strings;
}

async function readDateStyles(archive: Archive): Promise<boolean[]> {
  const isDateById = new Map<number, boolean>();
  const formatIds: number[] = [];
  const selection = { names: ['numFmt', 'xf'], ignoredNames: ['cellStyleXfs', 'dxfs', 'extLst'] };
  for await (const { name, attributes } of readPart(archive, PATHS.styles, selection)) {
    const id = Number(attributes.numFmtId);
    if (name === 'xf') formatIds.push(id);
    else isDateById.set(id, isDateFormat(attributes.formatCode ?? ''));
  }
  return formatIds.map(
    (id) => isDateById.get(id) ?? BUILT_IN_DATE_FORMATS.some(([first, last]) => id >= first && id <= last),
  );
}

/** A formula yields its stored result, and a date yields ISO 8601 without an offset. */
function readCell(cell: XmlElement, { sharedStrings, isDateStyle, serialOffset }: Workbook): string {
  const { t: type = 'n', s: styleIndex = 0 } = cell.attributes;
  const inlineString = findChild(cell, 'is');
  if (inlineString) return readString(inlineString);
  const value = findChild(cell, 'v')?.text ?? '';
  if (value === '') return '';
  if (type === 's') return sharedStrings[Number(value)] ?? '';
  if (type === 'b') return String(value === '1');
  if (type !== 'n') return value;
  return isDateStyle[Number(styleIndex)]
    ? formatSerialDate(Number(value), serialOffset)
    : String(Number(value));
}

/** 0 for "A7", 26 for "AA7". */
function getColumnIndex(reference: string): number {
  const letters = /^[A-Z]{1,3}/.exec(reference)?.[0] ?? 'A';
  return Array.from(letters).reduce((sum, letter) => sum * 26 + Number.parseInt(letter, 36) - 9, 0) - 1;
}

async function* readWorksheetRows(
  archive: Archive,
  path: string,
  workbook: Workbook,
): AsyncGenerator<SheetRow[]> {
  let number = 0;
  for await (const row of readXmlElements(archive.readBlocks(path), { names: ['row'] })) {
    number = Math.max(number + 1, Number.parseInt(row.attributes.r?.slice(0, 9) ?? '') || 0);
    if (number > IMPORT_LIMITS.rows) throw new Problem('too_large', describeExcessRows(IMPORT_LIMITS.rows));
    const cells: (string | undefined)[] = [];
    let index = -1;
    for (const cell of row.children) {
      index = cell.attributes.r ? getColumnIndex(cell.attributes.r) : index + 1;
      const text = readCell(cell, workbook);
      if (text !== '') cells[Math.min(index, IMPORT_LIMITS.columns)] = text;
    }
    yield [{ number, cells: Array.from(cells, (text) => text ?? '') }];
  }
}

/** The visible worksheets. Their rows are streamed; only shared strings and styles are held in memory. */
export async function openWorksheets(archive: Archive): Promise<Sheet[]> {
  const sheets = ((await findElement(archive, PATHS.workbook, 'sheets'))?.children ?? []).filter(
    ({ attributes: { state = 'visible' } }) => state === 'visible',
  );
  if (sheets.length === 0)
    throw new Problem(
      'unsupported_media',
      'The file is an archive, but not an xlsx workbook. Unpack it, or save it as xlsx or CSV.',
    );
  if (sheets.length > IMPORT_LIMITS.worksheets)
    throw new Problem('too_large', `The workbook has more than ${IMPORT_LIMITS.worksheets} worksheets.`);

  const relationships = (await findElement(archive, PATHS.relationships, 'Relationships'))?.children ?? [];
  const properties = await findElement(archive, PATHS.workbook, 'workbookPr');
  const startsIn1904 = ['1', 'true'].includes(properties?.attributes.date1904 ?? '');
  const workbook = {
    sharedStrings: await readSharedStrings(archive),
    isDateStyle: await readDateStyles(archive),
    serialOffset: startsIn1904 ? DAYS_FROM_1900_TO_1904 : 0,
  };
  return sheets.map(({ attributes }) => {
    const relationshipId = Object.entries(attributes).find(([name]) => name.endsWith(':id'))?.[1];
    const target = relationships.find((element) => element.attributes.Id === relationshipId)?.attributes
      .Target;
    const path = posix.resolve('/xl', target ?? '').slice(1);
    return {
      syntax: 'xlsx',
      worksheet: attributes.name,
      readRows: () => readWorksheetRows(archive, path, workbook),
    };
  });
}
