import { COUNTRY_CODES } from '@safety/core/geography/countries';
import { toPoint } from '@safety/core/geography/geometry';
import type { Point, Ring } from '@safety/core/geography/position';
import { MISSING_POSITION } from '@safety/core/incidents/unplaced';
import { unwrapLongitude } from '@safety/core/maps/geojson';
import type { IncidentExtent } from '@safety/core/nearby/proximity';
import { Problem } from '@safety/core/problem';
import { compact, partition, uniq } from 'es-toolkit';
import type { XmlElement } from '../../formats/files/xml';
import { quoteValue } from '../../formats/row-error';
import { createEnclosingRing, findAreaCenter, fitArea, MAX_AREA_VERTICES } from '../area';
import { readChildTexts, selectElements, selectTexts } from './xml-selectors';

const MAX_SOURCE_VERTICES = 100_000;
const MAX_CIRCLES = 1000;
const MAX_RADIUS_KM = 5000;

const COUNTRY_PREFIXED_SCHEME = /^(?:ISO.?3166.?2|EMMA|NUTS)/i;
const MISSING_GEOMETRY_NOTE =
  'The alert has no polygon or circle. It keeps the area of the warning that it updates, or else goes to review, where a manager sets its position.';

type Extent = IncidentExtent & { countryCode?: string };

interface Circle {
  center: Point;
  radiusKm: number;
}

/** Splits at whitespace, except next to a comma. */
function splitValues(text: string): string[] {
  return text.replace(/\s+/g, ' ').replace(/ ?, ?/g, ',').split(' ');
}

/** Senders in the Pacific write longitudes beyond ±180°. */
function parseVertex(pair: string): Ring[number] {
  const [lat = NaN, lng = NaN, ...rest] = compact(pair.split(',')).map(Number);
  if (Math.abs(lat) <= 90 && Math.abs(lng) <= 360 && rest.length === 0) return [lat, unwrapLongitude(lng, 0)];
  throw new Problem(
    'invalid',
    `The area has the point ${quoteValue(pair)}, which is not "latitude,longitude".`,
  );
}

/** Drops repeated vertices, the closing one among them. */
function parsePolygon(pairs: string[]): Ring {
  return pairs.filter((pair, index) => pair !== pairs[(index + 1) % pairs.length]).map(parseVertex);
}

function parseCircle(text: string): Circle {
  const [pair = '', radius] = splitValues(text);
  const radiusKm = Number(radius);
  if (radiusKm >= 0 && radiusKm <= MAX_RADIUS_KM) return { center: toPoint(parseVertex(pair)), radiusKm };
  throw new Problem('invalid', `The area has a circle whose radius is not 0 to ${MAX_RADIUS_KM} km.`);
}

export function hasGeometry(info: XmlElement): boolean {
  return ['polygon', 'circle'].some((shape) => selectTexts(info, 'area', shape).length > 0);
}

/** Counts without parsing, over all of `infos`, since one alert is read without a pause. */
export function assertGeometrySize(infos: XmlElement[]): void {
  const listShapes = (name: string): string[] =>
    infos.flatMap((info) => uniq(selectTexts(info, 'area', name)));
  const vertexCount =
    listShapes('polygon')
      .join(' ')
      .split(',', MAX_SOURCE_VERTICES + 2).length - 1;
  if (vertexCount > MAX_SOURCE_VERTICES || listShapes('circle').length > MAX_CIRCLES)
    throw new Problem(
      'too_large',
      `The area has more than ${MAX_SOURCE_VERTICES} points or ${MAX_CIRCLES} circles.`,
    );
}

/** What tells the area of `info` from any other: its shapes, or else its names and codes. */
export function listAreaKeys(info: XmlElement): string[] {
  const paths = hasGeometry(info) ? [['polygon'], ['circle']] : [['areaDesc'], ['geocode', 'value']];
  return paths.flatMap((path) => selectTexts(info, 'area', ...path)).map((text) => text.replace(/\s+/g, ' '));
}

function readMissingExtent(info: XmlElement): Extent {
  const countryCode = selectElements(info, 'area', 'geocode')
    .map(readChildTexts)
    .filter(({ valueName = '' }) => COUNTRY_PREFIXED_SCHEME.test(valueName))
    .map(({ value = '' }) => value.slice(0, 2).toUpperCase())
    .find((code) => COUNTRY_CODES.includes(code));
  return { ...MISSING_POSITION, area: null, ...(countryCode && { countryCode }) };
}

export function readExtent(info: XmlElement): { extent: Extent; notes: string[] } {
  const pairLists = uniq(selectTexts(info, 'area', 'polygon')).map(splitValues);
  const circles = uniq(selectTexts(info, 'area', 'circle')).map(parseCircle);
  const [polygons, degeneratePolygons] = partition(pairLists.map(parsePolygon), (ring) => ring.length >= 3);
  if (polygons.length + circles.length === 0) {
    if (degeneratePolygons.length > 0 && selectTexts(info, 'area', 'areaDesc').length === 0)
      throw new Problem(
        'invalid',
        'The polygon has fewer than 3 distinct points, so the alert cannot be placed.',
      );
    return { extent: readMissingExtent(info), notes: [MISSING_GEOMETRY_NOTE] };
  }

  const onlyCircle = polygons.length === 0 && circles.length === 1 ? circles[0] : undefined;
  if (onlyCircle?.radiusKm === 0) return { extent: { ...onlyCircle.center, area: null }, notes: [] };

  const fitted = fitArea([
    ...polygons,
    ...circles.map(({ center, radiusKm }) => createEnclosingRing(center, radiusKm)),
  ]);
  if (!fitted)
    throw new Problem('too_large', `The area cannot be simplified to ${MAX_AREA_VERTICES} points.`);
  const { area, toleranceKm } = fitted;
  return {
    extent: { ...(onlyCircle?.center ?? findAreaCenter(area)), area },
    notes: compact([
      degeneratePolygons.length > 0 && 'A polygon with fewer than 3 distinct points was left out.',
      toleranceKm > 0 &&
        `The area was simplified for phones, which moved its edge inward by ${toleranceKm} km at most.`,
    ]),
  };
}
