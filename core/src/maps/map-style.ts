import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { mapValues } from 'es-toolkit';
import type { Point } from '../geography/position';
import { PALETTES, type ColorScheme } from '../palette';
import { isInsideBounds } from './bounds';
import type { BasemapStyle } from './endpoints';

export const MAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function createBlankStyle(colorScheme: ColorScheme): StyleSpecification {
  return {
    version: 8,
    name: `blank-${colorScheme}`,
    sources: {},
    layers: [
      { id: 'blank', type: 'background', paint: { 'background-color': PALETTES[colorScheme].ground } },
    ],
  };
}

export function hasStreetsAt(basemap: BasemapStyle | undefined, point: Point): boolean {
  const bounds = basemap?.sources.streets?.bounds;
  return bounds !== undefined && isInsideBounds(point, bounds);
}

/**
 * The basemap with absolute addresses, or a blank style until it has loaded. A map is never given the
 * style's address, because it draws no overlay while that request hangs or after it fails.
 */
export function resolveMapStyle(
  basemap: BasemapStyle | undefined,
  serverUrl: string,
  colorScheme: ColorScheme,
): StyleSpecification {
  const blankStyle = createBlankStyle(colorScheme);
  if (!basemap) return blankStyle;
  return {
    ...blankStyle,
    ...basemap,
    glyphs: serverUrl + basemap.glyphs,
    sprite: serverUrl + basemap.sprite,
    sources: mapValues(basemap.sources, (source) => ({
      ...source,
      type: 'vector' as const,
      tiles: source.tiles.map((path) => serverUrl + path),
    })),
  };
}
