import { getCountryName } from '@safety/core/geography/countries';
import { LANGUAGES } from '@safety/core/i18n';
import type { LngLat } from '@safety/core/maps/geojson';
import { clamp, maxBy, orderBy, range } from 'es-toolkit';
import type { Feature } from 'geojson';
import polylabel from 'polylabel';
import { getPolygonAreaM2, type Country, type Town } from '../../geography/preparation/source-data';

/** A country of this area is named from zoom 2, and one of a quarter of the area from the next zoom. */
const ZOOM_2_COUNTRY_AREA_M2 = 140_000e6;
const LABEL_PRECISION_DEGREES = 0.1;
const MAX_OUTLINE_VERTEX_COUNT = 4000;

const TOWN_ZOOMS = range(3, 12);
const ALL_TOWNS_ZOOM = 12;
const TOWNS_PER_TILE_SIDE = 9;
/** A town of this population may show at zoom 3, and one of a quarter of it at the next zoom. */
const ZOOM_3_TOWN_POPULATION = 1_000_000;
/** Stands in for a population that GeoNames does not know. */
const MIN_TOWN_POPULATION = 1000;

function findLabelPosition({ polygons }: Country): number[] {
  const [outline = []] = maxBy(polygons, getPolygonAreaM2) as LngLat[][];
  const stride = Math.ceil(outline.length / MAX_OUTLINE_VERTEX_COUNT);
  return [...polylabel([outline.filter((_vertex, index) => index % stride === 0)], LABEL_PRECISION_DEGREES)];
}

export function createCountryLabels(countries: Country[]): Feature[] {
  return orderBy(countries, ['areaM2'], ['desc']).map((country) => {
    const names = LANGUAGES.map(
      (language) => [`name_${language}`, getCountryName(country.code, language)] as const,
    );
    const minZoom = clamp(Math.ceil(2 + Math.log2(ZOOM_2_COUNTRY_AREA_M2 / country.areaM2) / 2), 0, 6);
    return {
      type: 'Feature',
      properties: { ...Object.fromEntries(names), minZoom },
      geometry: { type: 'Point', coordinates: findLabelPosition(country) },
    };
  });
}

const isCapital = ({ featureCode }: Town): boolean => featureCode === 'PPLC';

function isLargeEnough({ population }: Town, zoom: number): boolean {
  return Math.max(population, MIN_TOWN_POPULATION) >= ZOOM_3_TOWN_POPULATION / 4 ** (zoom - 3);
}

function getGridCell([lng, lat]: LngLat, zoom: number): number {
  const columnCount = 2 ** zoom * TOWNS_PER_TILE_SIDE;
  return Math.floor((lat / 360) * columnCount) * columnCount + Math.floor((lng / 360) * columnCount);
}

/** Shows a town from the zoom at which it is the largest of its grid cell, so remote ones appear early. */
export function createTownLabels(towns: Town[]): Feature[] {
  const occupiedCellsByZoom = TOWN_ZOOMS.map((zoom) => ({ zoom, cells: new Set<number>() }));
  return orderBy(towns, [isCapital, 'population'], ['desc', 'desc']).map((town) => {
    let minZoom = ALL_TOWNS_ZOOM;
    for (const { zoom, cells } of occupiedCellsByZoom) {
      const cell = getGridCell(town.loc.coordinates, zoom);
      if (!cells.has(cell) && isLargeEnough(town, zoom)) minZoom = Math.min(minZoom, zoom);
      cells.add(cell);
    }
    return {
      type: 'Feature',
      properties: {
        name: town.name,
        kind: isCapital(town) ? 'capital' : 'town',
        minZoom,
      },
      geometry: town.loc,
    };
  });
}
