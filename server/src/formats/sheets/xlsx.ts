import { IMPORT_LIMITS, MEGABYTE } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import { posix } from 'node:path';
import { isDateFormat } from 'numfmt';
import type { Archive } from '../files/archive';
import { findChild, readXmlElements, type XmlElement } from '../files/xml';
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

async function listElements(archive: Archive, path: string, names: string[]): Promise<XmlElement[]> {
  const elements: XmlElement[] = [];
  if (!archive.listPaths().includes(path)) return elements;
  for await (const element of readXmlElements(archive.readText(path, MAX_METADATA_BYTES), {
    names,
    maxLength: MAX_METADATA_BYTES,
  }))
    elements.push(element);
  return elements;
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
  if (!archive.listPaths().includes(PATHS.sharedStrings)) return strings;
  const texts = archive.readText(PATHS.sharedStrings, IMPORT_LIMITS.sharedStringBytes);
  for await (const element of readXmlElements(texts, { names: ['si'] })) strings.push(readString(element));
  return strings;
}

async function readDateStyles(archive: Archive): Promise<boolean[]> {
  const sections = await listElements(archive, PATHS.styles, ['numFmts', 'cellXfs']);
  const listChildren = (name: string): XmlElement[] =>
    sections.find((section) => section.name === name)?.children ?? [];
  const isDateById = new Map(
    listChildren('numFmts').map(({ attributes: { numFmtId, formatCode = '' } }) => [
      Number(numFmtId),
      isDateFormat(formatCode),
    ]),
  );
  return listChildren('cellXfs').map(({ attributes }) => {
    const id = Number(attributes.numFmtId);
    return isDateById.get(id) ?? BUILT_IN_DATE_FORMATS.some(([first, last]) => id >= first && id <= last);
  });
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
): AsyncGenerator<SheetRow> {
  let number = 0;
  for await (const row of readXmlElements(archive.readText(path), { names: ['row'] })) {
    number = Math.max(number + 1, Number.parseInt(row.attributes.r?.slice(0, 9) ?? '') || 0);
    const cells: (string | undefined)[] = [];
    let index = -1;
    for (const cell of row.children) {
      index = cell.attributes.r ? getColumnIndex(cell.attributes.r) : index + 1;
      const text = readCell(cell, workbook);
      if (text !== '') cells[Math.min(index, IMPORT_LIMITS.columns)] = text;
    }
    yield { number, cells: Array.from(cells, (text) => text ?? '') };
  }
}

/** The visible worksheets. Their rows are streamed; only shared strings and styles are held in memory. */
export async function openWorksheets(archive: Archive): Promise<Sheet[]> {
  const elements = await listElements(archive, PATHS.workbook, ['workbookPr', 'sheet']);
  const sheets = elements.filter(
    ({ name, attributes: { state = 'visible' } }) => name === 'sheet' && state === 'visible',
  );
  if (sheets.length === 0)
    throw new Problem(
      'unsupported_media',
      'The file is an archive, but not an xlsx workbook. Unpack it, or save it as xlsx or CSV.',
    );
  if (sheets.length > IMPORT_LIMITS.worksheets)
    throw new Problem('too_large', `The workbook has more than ${IMPORT_LIMITS.worksheets} worksheets.`);

  const relationships = await listElements(archive, PATHS.relationships, ['Relationship']);
  const startsIn1904 = elements.some(
    ({ attributes: { date1904 } }) => date1904 === '1' || date1904 === 'true',
  );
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
