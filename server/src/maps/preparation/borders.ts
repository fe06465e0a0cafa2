import type { LngLat } from '@safety/core/maps/geojson';
import { windowed } from 'es-toolkit';
import { findCountryCode } from '../../geography/geography';
import type { Country } from '../../geography/preparation/source-data';

type Edge = [start: LngLat, end: LngLat];

/** How far to each side of an edge the country is looked up: about 20 m. */
const SIDE_OFFSET_DEGREES = 0.0002;
/** About 10 km. */
const MAX_SECTION_LENGTH_DEGREES = 0.1;

/** Both neighbours' outlines contain a border. It belongs to the one whose code sorts first. */
function isBorderOf(code: string, [[lng1, lat1], [lng2, lat2]]: Edge): boolean {
  const normalAngle = Math.atan2(lat2 - lat1, lng2 - lng1) + Math.PI / 2;
  const sideCodes = [SIDE_OFFSET_DEGREES, -SIDE_OFFSET_DEGREES].map((offset) =>
    findCountryCode({
      lng: (lng1 + lng2) / 2 + offset * Math.cos(normalAngle),
      lat: (lat1 + lat2) / 2 + offset * Math.sin(normalAngle),
    }),
  );
  return sideCodes.includes(code) && sideCodes.some((sideCode) => sideCode !== null && sideCode > code);
}

function* splitIntoSections(ring: LngLat[]): Generator<Edge[]> {
  let section: Edge[] = [];
  let length = 0;
  for (const edge of windowed(ring, 2) as Edge[]) {
    const [start, end] = edge;
    section.push(edge);
    length += Math.hypot(end[0] - start[0], end[1] - start[1]);
    if (length >= MAX_SECTION_LENGTH_DEGREES) {
      yield section;
      section = [];
      length = 0;
    }
  }
  yield section;
}

/** Tests every edge only if the first and last disagree, which saves most of two million look-ups. */
function selectBorderEdges(code: string, section: Edge[]): Edge[] {
  const isBorder = (edge: Edge | undefined): boolean => edge !== undefined && isBorderOf(code, edge);
  const startsOnBorder = isBorder(section[0]);
  if (startsOnBorder !== isBorder(section.at(-1))) return section.filter(isBorder);
  return startsOnBorder ? section : [];
}

function traceRing(code: string, ring: LngLat[]): LngLat[][] {
  const lines: LngLat[][] = [];
  for (const section of splitIntoSections(ring)) {
    for (const [start, end] of selectBorderEdges(code, section)) {
      const line = lines.at(-1);
      if (line?.at(-1) === start) line.push(end);
      else lines.push([start, end]);
    }
  }
  return lines;
}

/** The lines at which `findCountryCode` changes country, so that the map and the look-up agree. */
export function traceBorders(countries: Country[]): LngLat[][] {
  return countries.flatMap(({ code, polygons }) =>
    polygons.flat().flatMap((ring) => traceRing(code, ring as LngLat[])),
  );
}
