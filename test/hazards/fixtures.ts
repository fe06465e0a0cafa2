import { HOUR_MS, MINUTE_MS, toTimestamp } from '@safety/core/time';
import { readHazardDocument } from '@safety/server/hazards/formats/read-document';
import { NAIROBI } from '../emergencies/support';
import { START_TIME } from '../support/scenario';

const SENDER = 'warnings@met.example';
/** Nairobi lies in its south-western corner, 330 km from its centre. */
const KENYA_POLYGON = '-1.5,36.6 -1.5,40.6 3.5,40.6 3.5,36.6 -1.5,36.6';

export const getPastTimestamp = (minutes) => toTimestamp(START_TIME - minutes * MINUTE_MS);

/** An array repeats its element, an object nests, and null omits it. */
function formatElements(fields) {
  return Object.entries(fields)
    .flatMap(([name, values]) => [values ?? []].flat().map((value) => [name, value]))
    .map(([name, value]) => `<${name}>${typeof value === 'object' ? formatElements(value) : value}</${name}>`)
    .join('\n');
}

export function buildCapInfo(fields = {}) {
  return {
    category: 'Met',
    event: 'Flood',
    severity: 'Moderate',
    expires: toTimestamp(START_TIME + 12 * HOUR_MS),
    senderName: 'Example Met Service',
    headline: 'Flood warning',
    area: { areaDesc: 'Central region', polygon: KENYA_POLYGON },
    ...fields,
  };
}

export function formatCapAlert(infoFields = {}, alertFields = {}) {
  const alert = {
    identifier: 'original',
    sender: SENDER,
    sent: getPastTimestamp(60),
    status: 'Actual',
    msgType: 'Alert',
    info: buildCapInfo(infoFields),
    ...alertFields,
  };
  return `<alert xmlns="urn:oasis:names:tc:emergency:cap:1.2">${formatElements(alert)}</alert>`;
}

export function formatReferences(...identifiers) {
  return identifiers.map((identifier) => `${SENDER},${identifier},${getPastTimestamp(60)}`).join(' ');
}

export function formatCapUpdate(infoFields = {}, alertFields = {}) {
  const header = { identifier: 'update', msgType: 'Update', sent: getPastTimestamp(40) };
  return formatCapAlert(infoFields, { ...header, references: formatReferences('original'), ...alertFields });
}

export function formatCapCancellation(alertFields = {}) {
  const header = { identifier: 'cancellation', msgType: 'Cancel', sent: getPastTimestamp(10) };
  return formatCapUpdate({}, { ...header, info: null, ...alertFields });
}

export function formatRss(...items) {
  const namespaces = 'xmlns:gdacs="http://www.gdacs.org" xmlns:georss="http://www.georss.org/georss"';
  return `<rss version="2.0" ${namespaces}>${formatElements({ channel: { item: items } })}</rss>`;
}

export function formatAtom(...entries) {
  return `<feed xmlns="http://www.w3.org/2005/Atom">${formatElements({ entry: entries })}</feed>`;
}

export function buildGdacsItem(fields = {}) {
  return {
    title: 'Orange alert for tropical cyclone EXAMPLE-30',
    'gdacs:eventtype': 'TC',
    'gdacs:eventid': '42',
    'gdacs:alertlevel': 'Orange',
    'gdacs:iscurrent': 'true',
    'gdacs:fromdate': 'Fri, 01 Mar 2030 12:00:00 GMT',
    'gdacs:todate': 'Mon, 04 Mar 2030 06:00:00 GMT',
    'georss:point': '-19.4 59.8',
    ...fields,
  };
}

export function buildEarthquake({
  id = 'us1',
  lat = NAIROBI.lat,
  lng = NAIROBI.lng + 0.02,
  ...properties
} = {}) {
  const time = START_TIME - 5 * MINUTE_MS;
  return {
    type: 'Feature',
    id,
    geometry: { type: 'Point', coordinates: [lng, lat, 10] },
    properties: {
      mag: 5.4,
      title: 'Earthquake near Nairobi',
      time,
      ids: `,${id},`,
      type: 'earthquake',
      ...properties,
    },
  };
}

export function formatUsgs(...features) {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

export async function readEntries(text) {
  return (await readHazardDocument(Buffer.from(text))).entries;
}

export async function readHazard(text) {
  const [entry] = await readEntries(text);
  return entry.message.hazard;
}

export async function listIncidents(actor) {
  return (await actor.get('/incidents?limit=1000')).items;
}
