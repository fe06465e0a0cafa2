import { createTextSchema } from '@safety/core/fields';
import { latitudeSchema, longitudeSchema } from '@safety/core/geography/position';
import { DAY_MS, toTimestamp } from '@safety/core/time';
import { compact } from 'es-toolkit';
import { z } from 'zod';
import type { XmlElement } from '../../formats/files/xml';
import { getImportedIncidentId } from '../../incidents/imported/plan-incident';
import { buildHazardText, sourceUrlSchema, type HazardEntry } from '../hazard';
import { createCodeSchema, parseFields, rssTimeSchema } from './fields';
import { readChildTexts, selectTexts } from './xml-selectors';

const LEVEL_SEVERITIES = { green: 2, orange: 4, red: 5 } as const;
const EARTHQUAKE_TYPE = 'EQ';

const itemSchema = z.object({
  eventtype: createTextSchema(1, 10).toUpperCase(),
  eventid: createTextSchema(1, 40),
  alertlevel: createCodeSchema(['green', 'orange', 'red']),
  title: z.string(),
  description: z.string().optional(),
  link: sourceUrlSchema,
  point: z
    .string()
    .transform((text) => text.split(/\s+/).map(Number))
    .pipe(z.tuple([latitudeSchema, longitudeSchema])),
  iscurrent: z.stringbool().default(false),
  fromdate: rssTimeSchema,
  todate: rssTimeSchema.optional(),
  pubDate: rssTimeSchema.optional(),
  datemodified: rssTimeSchema.optional(),
});

export function isGdacsItem(item: XmlElement): boolean {
  return item.children.some(({ name }) => name === 'eventtype' || name === 'alertlevel');
}

/** `todate` is the latest observation, not a forecast. A current event lasts through the next UTC day. */
function getEndOfNextDay(timestamp: string): string {
  return toTimestamp((Math.floor(Date.parse(timestamp) / DAY_MS) + 2) * DAY_MS);
}

export function readGdacsItem(element: XmlElement): HazardEntry {
  const geoPoint = ['lat', 'long'].flatMap((name) => selectTexts(element, 'Point', name)).join(' ');
  const item = parseFields(itemSchema, { point: geoPoint || undefined, ...readChildTexts(element) });
  const { eventtype, fromdate, todate = fromdate } = item;
  const [lat, lng] = item.point;
  const source = { name: 'GDACS', externalId: eventtype + item.eventid, url: item.link };
  const revisionTimes = compact([todate, item.pubDate, item.datemodified]).map(Date.parse);
  return {
    message: {
      id: getImportedIncidentId(source),
      referencedIds: [],
      sentAt: toTimestamp(Math.max(...revisionTimes)),
      hazard: {
        ...buildHazardText(item.title, [item.description]),
        category: 'naturalHazard',
        severity: LEVEL_SEVERITIES[item.alertlevel],
        lat,
        lng,
        area: null,
        occurredAt: fromdate,
        inForceUntil: item.iscurrent && eventtype !== EARTHQUAKE_TYPE ? getEndOfNextDay(todate) : null,
        source,
      },
    },
  };
}
