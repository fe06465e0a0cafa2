import type { MapViewProps } from '@safety/core/maps/map-view';
import { useMap } from '@vis.gl/react-maplibre';
import maplibre from 'maplibre-gl';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { GlMapView } from '../../console/src/maps/gl-map-view';
import type { BrowserOfflineMaps } from './stand-ins/offline-maps';

const PROTOCOL = 'stored';

/** Lets browser tests reach the map through the `map` property of its container. */
function MapExposure(): null {
  const { current: map } = useMap();
  useEffect(() => {
    if (map) Object.assign(map.getContainer(), { map: map.getMap() });
  }, [map]);
  return null;
}

/** A map that loads its tiles, glyphs and sprites through `offlineMaps`. */
export function createMapView(offlineMaps: BrowserOfflineMaps): ComponentType<MapViewProps> {
  maplibre.addProtocol(PROTOCOL, async ({ url, type }, { signal }) => {
    const bytes = await offlineMaps.loadResource(url.slice(`${PROTOCOL}://`.length), signal);
    return { data: type === 'json' ? ((await new Response(bytes).json()) as object) : bytes };
  });
  const transformRequest = (url: string): { url: string } => ({
    url: url.startsWith('http') ? `${PROTOCOL}://${url}` : url,
  });

  return function BrowserMapView(props): ReactNode {
    return (
      <GlMapView {...props} transformRequest={transformRequest}>
        <MapExposure />
      </GlMapView>
    );
  };
}
