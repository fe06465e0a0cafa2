import { MEGABYTE } from '@safety/core/imports/limits';
import { Problem } from '@safety/core/problem';
import { attempt, range } from 'es-toolkit';
import { hash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { detectSyntax } from '../../formats/files/import-file';
import { countJsonValues } from '../../formats/files/json-size';
import { readXmlElements, type XmlElement } from '../../formats/files/xml';
import type { HazardEntry } from '../hazard';
import { readCapAlert } from './cap';
import { isGdacsItem, readGdacsItem } from './gdacs';
import { readUsgsFeature, usgsCollectionSchema } from './usgs';
import { selectElements, selectTexts } from './xml-selectors';

export const MAX_DOCUMENT_BYTES = 5 * MEGABYTE;
export const MAX_DOCUMENT_ENTRIES = 5000;
/** XML tags or JSON values. They are counted before parsing, which bounds its time and memory. */
const MAX_NODE_COUNT = 300_000;
const XML_BLOCK_BYTES = 64 * 1024;
const SUPPORTED_FORMATS =
  'Use USGS GeoJSON, GDACS RSS, a CAP 1.1 or 1.2 alert, or an RSS or Atom index of CAP alerts.';

interface HazardDocument {
  format: 'USGS earthquakes' | 'GDACS RSS' | 'CAP alert' | 'CAP feed';
  entries: HazardEntry[];
}

function createFormatProblem(description: string): Problem {
  return new Problem('unsupported_media', `This is ${description}. ${SUPPORTED_FORMATS}`);
}

/** A `Problem` from `readEntry` rejects only its own entry. */
async function readEntries<Source>(
  sources: Source[],
  readEntry: (source: Source) => HazardEntry,
): Promise<HazardEntry[]> {
  if (sources.length > MAX_DOCUMENT_ENTRIES)
    throw new Problem('too_large', `There are more than ${MAX_DOCUMENT_ENTRIES} entries.`);
  const entries: HazardEntry[] = [];
  for (const source of sources) {
    try {
      entries.push(readEntry(source));
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      entries.push({ reason: error.message });
    }
    await yieldToEventLoop();
  }
  return entries;
}

function findAlertUrl(item: XmlElement): string | undefined {
  const links = ['link', 'enclosure']
    .flatMap((name) => selectElements(item, name))
    .map(({ attributes }) => attributes);
  const link =
    links.find(({ type = '' }) => /cap\+xml|common-alerting-protocol/i.test(type)) ??
    links.find(({ href, rel = 'alternate' }) => href && rel === 'alternate');
  return link?.href ?? link?.url ?? selectTexts(item, 'link')[0];
}

function readFeedItem(item: XmlElement): HazardEntry {
  const [alert] = [...selectElements(item, 'alert'), ...selectElements(item, 'content', 'alert')];
  if (alert) return readCapAlert(alert);
  if (isGdacsItem(item)) return readGdacsItem(item);
  const url = findAlertUrl(item);
  if (!url) return { reason: 'The entry has neither a CAP alert nor a link to one.' };
  return { link: { url, version: hash('sha256', JSON.stringify(item), 'base64url') } };
}

async function* splitIntoBlocks(bytes: Buffer): AsyncGenerator<Buffer> {
  for (const start of range(0, bytes.length, XML_BLOCK_BYTES)) {
    yield bytes.subarray(start, start + XML_BLOCK_BYTES);
    await yieldToEventLoop();
  }
}

async function readXmlDocument(bytes: Buffer): Promise<HazardDocument> {
  if (bytes.toString('latin1').split('<', MAX_NODE_COUNT + 1).length > MAX_NODE_COUNT)
    throw new Problem('too_large', `The XML has ${MAX_NODE_COUNT} tags or more.`);
  const document: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  for await (const element of readXmlElements(splitIntoBlocks(bytes), {
    names: ['alert', 'rss', 'feed'],
    maxLength: MAX_DOCUMENT_BYTES,
    maxNodeCount: MAX_NODE_COUNT,
  }))
    document.children.push(element);
  if (document.children.length === 0)
    throw createFormatProblem('XML that holds no alert or feed, such as a schema');

  const alerts = selectElements(document, 'alert');
  if (alerts.length > 0) return { format: 'CAP alert', entries: await readEntries(alerts, readCapAlert) };
  const items = [
    ...selectElements(document, 'rss', 'channel', 'item'),
    ...selectElements(document, 'feed', 'entry'),
  ];
  return {
    format: items.some(isGdacsItem) ? 'GDACS RSS' : 'CAP feed',
    entries: await readEntries(items, readFeedItem),
  };
}

async function readJsonDocument(bytes: Buffer): Promise<HazardDocument> {
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (text === null) throw new Problem('invalid', 'The text is not UTF-8.');
  if (countJsonValues(text) > MAX_NODE_COUNT)
    throw new Problem('too_large', `The JSON has more than ${MAX_NODE_COUNT} values.`);
  const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
  if (syntaxError) throw new Problem('invalid', 'The JSON is damaged or cut off.');
  const { data: features } = usgsCollectionSchema.safeParse(json);
  if (!features) throw createFormatProblem('JSON, but not a list of USGS earthquakes');
  return { format: 'USGS earthquakes', entries: await readEntries(features, readUsgsFeature) };
}

/** Recognizes the format by content. Throws a `Problem` if the document as a whole is unusable. */
export async function readHazardDocument(bytes: Buffer): Promise<HazardDocument> {
  const start = bytes.subarray(0, XML_BLOCK_BYTES);
  const startText = start.toString().trim();
  if (/^<(?:!doctype )?html/i.test(startText)) throw createFormatProblem('a web page');
  const syntax = detectSyntax(start);
  if (syntax === 'xml') return readXmlDocument(bytes);
  if (syntax === 'json') return readJsonDocument(bytes);
  throw createFormatProblem(startText === '' ? 'empty' : 'neither XML nor GeoJSON');
}
