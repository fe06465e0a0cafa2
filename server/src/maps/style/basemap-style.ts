import type { Language } from '@safety/core/i18n';
import type { BasemapStyle } from '@safety/core/maps/endpoints';
import { createBlankStyle, MAP_COPYRIGHT_URL } from '@safety/core/maps/map-style';
import type { ColorScheme } from '@safety/core/palette';
import { WORLD_MAX_ZOOM } from '../basemap-schema';
import type { StreetExtent } from '../street-archive';
import { BASEMAP_COLORS } from './colors';
import { createStreetLayers } from './street-layers';
import { createWorldLayers } from './world-layers';

type TileSource = BasemapStyle['sources'][string];

const ATTRIBUTION_HTML = [
  `<a href="${MAP_COPYRIGHT_URL}" target="_blank">© OpenStreetMap contributors</a>`,
  '<a href="https://www.geonames.org" target="_blank">GeoNames (CC BY 4.0)</a>',
].join(' · ');

function createTileSource(name: string, maxzoom: number): TileSource {
  return { type: 'vector', tiles: [`/map/${name}/{z}/{x}/{y}`], maxzoom, attribution: ATTRIBUTION_HTML };
}

function createStreetSource({ minLon, minLat, maxLon, maxLat, maxZoom }: StreetExtent): TileSource {
  return {
    ...createTileSource('streets', maxZoom),
    minzoom: Math.min(WORLD_MAX_ZOOM + 1, maxZoom),
    bounds: [minLon, minLat, maxLon, maxLat],
  };
}

/** Street tiles are opaque, so they replace the world map wherever the archive has them. */
export function createBasemapStyle(
  colorScheme: ColorScheme,
  language: Language,
  streets?: StreetExtent,
): BasemapStyle {
  const colors = BASEMAP_COLORS[colorScheme];
  const blankStyle = createBlankStyle(colorScheme);
  return {
    ...blankStyle,
    name: `${streets ? 'streets' : 'world'}-${colorScheme}-${language}`,
    glyphs: '/map/glyphs/{fontstack}/{range}',
    sprite: `/map/sprites/${colorScheme}`,
    sources: {
      world: createTileSource('world', WORLD_MAX_ZOOM),
      ...(streets && { streets: createStreetSource(streets) }),
    },
    layers: [
      ...blankStyle.layers,
      ...createWorldLayers(colors, language),
      ...(streets ? createStreetLayers(colors, language) : []),
    ],
  };
}
