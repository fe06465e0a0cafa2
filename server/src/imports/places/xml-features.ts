import { IMPORT_LIMITS } from '@safety/core/imports/limits';
import { gpx, kml } from '@tmcw/togeojson';
import { DOMImplementation } from '@xmldom/xmldom';
import { toRawFeature, type RawFeature } from '../../formats/files/geojson';
import { convertHtmlToText } from '../../formats/files/html';
import { findChild, readXmlElements, type XmlElement } from '../../formats/files/xml';
import { quoteValue, RowError } from '../../formats/row-error';

/** Reading a feature may throw a `RowError`. A note stands for something that is not a feature. */
export type FeatureSource = { readFeature: () => RawFeature } | { note: string };

const LINE_FEATURE: RawFeature = { geometry: { type: 'LineString' }, properties: {} };

const OMISSION_NOTES = new Map([
  ['NetworkLink', 'Network links are left out: the files that they point to are not fetched.'],
  ['GroundOverlay', 'Image overlays are left out.'],
]);

const NUMBER = String.raw`[-+]?(?:\d+(?:\.\d*)?|\.\d+)(?:[eE][-+]?\d+)?`;
const COORDINATE_TUPLE = new RegExp(`^${NUMBER},${NUMBER}(?:,${NUMBER})?,?$`);

/** togeojson skips what it cannot read, which would silently move a place. */
function assertReadableTuple(tuple: string): void {
  if (!COORDINATE_TUPLE.test(tuple))
    throw new RowError(
      `The coordinates ${quoteValue(tuple)} are not a longitude and a latitude with decimal points.`,
    );
}

function normalizeCoordinates(text: string): string {
  const tuples = text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').match(/\S+/g) ?? [];
  tuples.forEach(assertReadableTuple);
  return tuples.join(' ');
}

function createDomElement(document: Document, { name, attributes, children, text }: XmlElement): Element {
  const element = document.createElement(name);
  for (const [key, value = ''] of Object.entries(attributes)) element.setAttribute(key, value);
  element.appendChild(document.createTextNode(name === 'coordinates' ? normalizeCoordinates(text) : text));
  // togeojson takes a polygon's first ring for its outline.
  const isHole = (child: XmlElement): boolean => child.name === 'innerBoundaryIs';
  for (const child of children.toSorted((first, second) => Number(isHole(first)) - Number(isHole(second))))
    element.appendChild(createDomElement(document, child));
  return element;
}

/** Gives togeojson one placemark or waypoint at a time, so that no whole file is parsed in one go. */
function convertElement(element: XmlElement): RawFeature {
  if (['trk', 'rte'].includes(element.name) || element.children.some(({ name }) => name.endsWith('Track')))
    return LINE_FEATURE;
  const isWaypoint = element.name === 'wpt';
  const { lon = '', lat = '' } = element.attributes;
  if (isWaypoint) assertReadableTuple(`${lon.trim()},${lat.trim()},0`);

  const document = new DOMImplementation().createDocument(null, '');
  document.appendChild(createDomElement(document, element));
  const feature = toRawFeature((isWaypoint ? gpx(document) : kml(document)).features[0]);
  const description = findChild(element, 'description');
  if (description) feature.properties.description = convertHtmlToText(description.text);
  return feature;
}

/** Streams a KML or GPX document. */
export async function* readXmlFeatures(blocks: AsyncIterable<Buffer>): AsyncGenerator<FeatureSource> {
  const selection = {
    names: ['Placemark', 'wpt', 'trk', 'rte', ...OMISSION_NOTES.keys()],
    ignoredNames: ['trkseg', 'rtept', 'coord', 'when', 'Style', 'extensions'],
    maxLength: IMPORT_LIMITS.placeBytes,
    maxNodeCount: IMPORT_LIMITS.placeXmlNodes,
  };
  for await (const element of readXmlElements(blocks, selection)) {
    const note = OMISSION_NOTES.get(element.name);
    yield note ? { note } : { readFeature: () => convertElement(element) };
  }
}
