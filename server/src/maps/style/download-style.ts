import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { resolveMapStyle } from '@safety/core/maps/map-style';
import type { StreetExtent } from '../street-archive';
import { createBasemapStyle } from './basemap-style';

/** MapLibre saves what one style with absolute addresses names. Color schemes differ only in their sprites. */
export function createDownloadStyle(serverUrl: string, streets?: StreetExtent): StyleSpecification {
  return {
    ...resolveMapStyle(createBasemapStyle('light', 'en', streets), serverUrl, 'light'),
    sprite: [
      { id: 'default', url: `${serverUrl}/map/sprites/light` },
      { id: 'dark', url: `${serverUrl}/map/sprites/dark` },
    ],
  };
}
