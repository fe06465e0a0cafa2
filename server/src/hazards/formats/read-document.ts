import { Problem } from '@safety/core/problem';
import { attempt, range } from 'es-toolkit';
import { hash } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { MEGABYTE } from '../../imports/files/import-file';
import type { HazardEntry } from '../hazard';
import { isCapAlert, readCapAlert } from './cap';
import { isGdacsItem, readGdacsItem } from './gdacs';
import { readUsgsFeature, usgsCollectionSchema } from './usgs';
import { parseXml, selectElements, selectTexts, type XmlElement } from './xml';

export const MAX_DOCUMENT_BYTES = 5 * MEGABYTE;
export const MAX_DOCUMENT_ENTRIES = 5000;
const XML_CHUNK_LENGTH = 64 * 1024;
const SUPPORTED_FORMATS =
  'Use USGS GeoJSON, GDACS RSS, a CAP 1.1 or 1.2 alert, or an RSS or Atom index of CAP alerts.';

export interface HazardDocument {
  format: string;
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
  const alert = [...item.children, ...selectElements(item, 'content', 'alert')].find(isCapAlert);
  if (alert) return readCapAlert(alert);
  if (isGdacsItem(item)) return readGdacsItem(item);
  const url = findAlertUrl(item);
  if (!url) return { reason: 'The entry has neither a CAP alert nor a link to one.' };
  return { link: { url, version: hash('sha256', JSON.stringify(item), 'base64url') } };
}

async function* splitIntoChunks(text: string): AsyncGenerator<string> {
  for (const start of range(0, text.length, XML_CHUNK_LENGTH)) {
    yield text.slice(start, start + XML_CHUNK_LENGTH);
    await yieldToEventLoop();
  }
}

async function readXmlDocument(text: string): Promise<HazardDocument> {
  const document = await parseXml(splitIntoChunks(text));
  const [root] = document.children;
  if (root && isCapAlert(root))
    return { format: 'CAP alert', entries: await readEntries([root], readCapAlert) };
  if (root?.name === 'schema')
    throw createFormatProblem('an XML schema, which describes alerts but holds none');
  if (root?.name !== 'rss' && root?.name !== 'feed') throw createFormatProblem('XML of another kind');
  const items = [...selectElements(root, 'channel', 'item'), ...selectElements(root, 'entry')];
  return {
    format: items.some(isGdacsItem) ? 'GDACS RSS' : 'CAP feed',
    entries: await readEntries(items, readFeedItem),
  };
}

async function readJsonDocument(text: string): Promise<HazardDocument> {
  const [syntaxError, json] = attempt((): unknown => JSON.parse(text));
  if (syntaxError) throw new Problem('invalid', 'The JSON is damaged or cut off.');
  const { data: features } = usgsCollectionSchema.safeParse(json);
  if (!features) throw createFormatProblem('JSON, but not a list of USGS earthquakes');
  return { format: 'USGS earthquakes', entries: await readEntries(features, readUsgsFeature) };
}

/** Recognizes the format by content. Throws a `Problem` if the document as a whole is unusable. */
export async function readHazardDocument(bytes: Uint8Array): Promise<HazardDocument> {
  const [, text] = attempt(() => new TextDecoder('utf-8', { fatal: true }).decode(bytes).trim());
  if (text === null) throw new Problem('invalid', 'The text is not UTF-8.');
  if (/^<(?:!doctype )?html/i.test(text)) throw createFormatProblem('a web page');
  if (text.startsWith('<')) return readXmlDocument(text);
  if (text.startsWith('{')) return readJsonDocument(text);
  throw createFormatProblem(text === '' ? 'empty' : 'neither XML nor GeoJSON');
}
