import { Problem } from '@safety/core/problem';
import { groupBy, partition, pickBy, uniq } from 'es-toolkit';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { convertHtmlToText } from '../../formats/files/html';
import type { XmlElement } from '../../formats/files/xml';
import { truncateText } from '../../formats/truncate-text';
import type { DefaultCategoryKey } from '../../incidents/categories';
import { combineHazards } from '../combine-hazards';
import { buildHazardText, sourceUrlSchema, type Hazard } from '../hazard';
import { assertGeometrySize, hasGeometry, listAreaKeys, readExtent } from './cap-geometry';
import { createCodeSchema, isoTimeSchema, parseFields } from './fields';
import { readChildTexts, selectElements, selectTexts } from './xml-selectors';

const MAX_INFO_BLOCKS = 200;
const MAX_HTML_TAGS = 10_000;
const MAX_NAME_LENGTH = 120;

const CAP_SEVERITIES = { minor: 1, moderate: 2, unknown: 3, severe: 4, extreme: 5 } as const;

const CAP_CATEGORIES = new Map<unknown, DefaultCategoryKey>([
  ['geo', 'naturalHazard'],
  ['met', 'naturalHazard'],
  ['fire', 'naturalHazard'],
  ['health', 'health'],
  ['env', 'health'],
  ['cbrne', 'health'],
  ['transport', 'access'],
  ['rescue', 'accident'],
]);

/** CAP text is plain, but some senders put HTML in it. */
const proseSchema = z.string().transform(convertHtmlToText);

const infoSchema = z.object({
  category: z.string().toLowerCase().optional(),
  event: z.string(),
  severity: createCodeSchema(['minor', 'moderate', 'unknown', 'severe', 'extreme']).default('unknown'),
  headline: z.string().optional(),
  description: proseSchema.optional(),
  instruction: proseSchema.optional(),
  senderName: z.string().optional(),
  web: sourceUrlSchema,
  effective: isoTimeSchema.optional(),
  onset: isoTimeSchema.optional(),
  expires: isoTimeSchema.optional(),
});

interface AlertHeader {
  identifier: string;
  sender: string;
  sent: string;
}

function isAllClearBlock(info: XmlElement): boolean {
  return selectTexts(info, 'responseType').some((type) => type.toLowerCase() === 'allclear');
}

function getLanguage(info: XmlElement): string {
  const [tag = 'en'] = selectTexts(info, 'language');
  return tag.slice(0, 2).toLowerCase();
}

/** The blocks in English, or else in the first language, preferably with geometry. An all-clear counts only if it is total. */
function selectInfoBlocks(alert: XmlElement): XmlElement[] {
  const infos = selectElements(alert, 'info');
  if (infos.length > MAX_INFO_BLOCKS)
    throw new Problem('too_large', `The alert has more than ${MAX_INFO_BLOCKS} info blocks.`);
  const relevantInfos = infos.every(isAllClearBlock) ? infos : infos.filter((info) => !isAllClearBlock(info));
  const infosByLanguage = pickBy(
    groupBy(relevantInfos, getLanguage),
    (group) => group.some(hasGeometry) || !relevantInfos.some(hasGeometry),
  );
  const selected = infosByLanguage.en ?? Object.values(infosByLanguage)[0];
  if (!selected) throw new Problem('invalid', 'The alert has no "info" block, so it describes no hazard.');
  return selected;
}

function assertProseSize(infos: XmlElement[]): void {
  const texts = infos.flatMap((info) => [
    ...selectTexts(info, 'description'),
    ...selectTexts(info, 'instruction'),
  ]);
  if (texts.join().split('<', MAX_HTML_TAGS + 1).length > MAX_HTML_TAGS)
    throw new Problem('too_large', `The alert's text has ${MAX_HTML_TAGS} HTML tags or more.`);
}

function readInfoBlock(element: XmlElement, header: AlertHeader): { hazard: Hazard; notes: string[] } {
  const info = parseFields(infoSchema, readChildTexts(element));
  const { extent, notes } = readExtent(element);
  const headline = info.headline ?? info.event;
  const hasEnded = isAllClearBlock(element);
  const startsAt = info.onset ?? info.effective ?? header.sent;
  const start = DateTime.fromISO(startsAt, { zone: 'UTC', locale: 'en' });
  const areaNames = uniq(selectTexts(element, 'area', 'areaDesc')).join('; ');
  const areaCodes = hasGeometry(element)
    ? ''
    : uniq(selectTexts(element, 'area', 'geocode', 'value')).join(', ');
  if (info.severity === 'unknown')
    notes.push(`The severity is unknown, so it is set to ${CAP_SEVERITIES.unknown}.`);
  const hazard: Hazard = {
    // The instruction precedes the description, because overlong notes lose their end.
    ...buildHazardText(hasEnded ? `All clear: ${headline}` : headline, [
      startsAt > header.sent && `Expected from ${start.toFormat('d LLL yyyy, HH:mm')} UTC.`,
      info.instruction && `Instructions: ${info.instruction}`,
      info.description,
      areaNames && `Area: ${areaNames}`,
      areaCodes && `Area codes: ${areaCodes}`,
    ]),
    ...extent,
    category: CAP_CATEGORIES.get(info.category) ?? 'other',
    severity: CAP_SEVERITIES[info.severity],
    occurredAt: startsAt,
    inForceUntil: hasEnded ? header.sent : (info.expires ?? null),
    source: {
      name: truncateText(info.senderName ?? header.sender, MAX_NAME_LENGTH),
      externalId: header.identifier,
      url: info.web,
    },
  };
  return { hazard, notes };
}

/** `seriesKey` is empty for an alert that neither outlines nor names an area. */
export function readAlertContent(
  alert: XmlElement,
  header: AlertHeader,
): { hazard: Hazard | null; seriesKey: string; notes: string[] } {
  const [placeableInfos, otherInfos] = partition(selectInfoBlocks(alert), hasGeometry);
  const infos = placeableInfos.length > 0 ? placeableInfos : otherInfos;
  assertGeometrySize(infos);
  assertProseSize(infos);
  const parts = infos.map((info) => readInfoBlock(info, header));
  const notes = uniq(parts.flatMap((part) => part.notes));
  if (placeableInfos.length > 0 && otherInfos.length > 0)
    notes.push('A part of the alert that has no geometry was left out.');

  const areaKeys = infos.flatMap(listAreaKeys);
  const events = infos.flatMap((info) => selectTexts(info, 'event')).map((event) => event.toLowerCase());
  return {
    hazard: combineHazards(parts.map(({ hazard }) => hazard)),
    seriesKey:
      areaKeys.length > 0
        ? uniq([...events, ...areaKeys])
            .sort()
            .join('\n')
        : '',
    notes,
  };
}
