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
import { hasGeometry, readExtent } from './cap-geometry';
import { createCodeSchema, isoTimeSchema, parseFields } from './fields';
import { readChildTexts, selectElements, selectTexts } from './xml-selectors';

const MAX_INFO_BLOCKS = 200;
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

function isAllClear(info: XmlElement): boolean {
  return selectTexts(info, 'responseType').some((type) => type.toLowerCase() === 'allclear');
}

function getLanguage(info: XmlElement): string {
  const [tag = 'en'] = selectTexts(info, 'language');
  return tag.slice(0, 2).toLowerCase();
}

function formatAreaNames(infos: XmlElement[]): string {
  return uniq(infos.flatMap((info) => selectTexts(info, 'area', 'areaDesc'))).join('; ');
}

/** The blocks in English, or else in the first language that has geometry. An all-clear counts only if it is total. */
function selectInfoBlocks(alert: XmlElement): XmlElement[] {
  const infos = selectElements(alert, 'info');
  if (infos.length > MAX_INFO_BLOCKS)
    throw new Problem('too_large', `The alert has more than ${MAX_INFO_BLOCKS} info blocks.`);
  const relevantInfos = infos.every(isAllClear) ? infos : infos.filter((info) => !isAllClear(info));
  const infosByLanguage = pickBy(groupBy(relevantInfos, getLanguage), (group) => group.some(hasGeometry));
  const selected = infosByLanguage.en ?? Object.values(infosByLanguage)[0];
  if (!selected) {
    const names = truncateText(formatAreaNames(infos), MAX_NAME_LENGTH);
    const detail = names ? ` It only names its area: ${names}` : '';
    throw new Problem(
      'invalid',
      `The alert has no geometry (polygon or circle), so it cannot be placed.${detail}`,
    );
  }
  return selected;
}

function readInfoBlock(element: XmlElement, header: AlertHeader): { hazard: Hazard; notes: string[] } {
  const info = parseFields(infoSchema, readChildTexts(element));
  const { extent, notes } = readExtent(element);
  const headline = info.headline ?? info.event;
  const hasEnded = isAllClear(element);
  const startsAt = info.onset ?? info.effective ?? header.sent;
  const start = DateTime.fromISO(startsAt, { zone: 'UTC', locale: 'en' });
  const areaNames = formatAreaNames([element]);
  if (info.severity === 'unknown')
    notes.push(`The severity is unknown, so it is set to ${CAP_SEVERITIES.unknown}.`);
  const hazard: Hazard = {
    // The instruction precedes the description, because overlong notes lose their end.
    ...buildHazardText(hasEnded ? `All clear: ${headline}` : headline, [
      startsAt > header.sent && `Expected from ${start.toFormat('d LLL yyyy, HH:mm')} UTC.`,
      info.instruction && `Instructions: ${info.instruction}`,
      info.description,
      areaNames && `Area: ${areaNames}`,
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

export function readAlertContent(
  alert: XmlElement,
  header: AlertHeader,
): { hazard: Hazard | null; notes: string[] } {
  const [placeableInfos, otherInfos] = partition(selectInfoBlocks(alert), hasGeometry);
  const parts = placeableInfos.map((info) => readInfoBlock(info, header));
  const notes = uniq(parts.flatMap((part) => part.notes));
  if (otherInfos.length > 0) notes.push('A part of the alert that has no geometry was left out.');
  return { hazard: combineHazards(parts.map(({ hazard }) => hazard)), notes };
}
