import { toPoint } from '@safety/core/geography/geometry';
import type { Point, Ring } from '@safety/core/geography/position';
import { unwrapLongitude } from '@safety/core/maps/geojson';
import type { IncidentExtent } from '@safety/core/nearby/proximity';
import { Problem } from '@safety/core/problem';
import { compact, partition, uniq } from 'es-toolkit';
import type { XmlElement } from '../../formats/files/xml';
import { quoteValue } from '../../formats/row-error';
import { createEnclosingRing, findAreaCenter, fitArea, MAX_AREA_VERTICES } from '../area';
import { selectTexts } from './xml-selectors';

const MAX_SOURCE_VERTICES = 100_000;
const MAX_CIRCLES = 1000;
const MAX_RADIUS_KM = 5000;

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

/** `info` must have geometry. */
export function readExtent(info: XmlElement): { extent: IncidentExtent; notes: string[] } {
  const pairLists = uniq(selectTexts(info, 'area', 'polygon')).map(splitValues);
  const circles = uniq(selectTexts(info, 'area', 'circle')).map(parseCircle);
  if (pairLists.flat().length > MAX_SOURCE_VERTICES || circles.length > MAX_CIRCLES)
    throw new Problem(
      'too_large',
      `The area has more than ${MAX_SOURCE_VERTICES} points or ${MAX_CIRCLES} circles.`,
    );

  const [polygons, degeneratePolygons] = partition(pairLists.map(parsePolygon), (ring) => ring.length >= 3);
  if (polygons.length + circles.length === 0)
    throw new Problem(
      'invalid',
      'The polygon has fewer than 3 distinct points, so the alert cannot be placed.',
    );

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
