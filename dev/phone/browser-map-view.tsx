import { IsVisibleContext } from '@safety/client/react/contexts';
import type { MapViewProps } from '@safety/core/maps/map-view';
import { useMap } from '@vis.gl/react-maplibre';
import maplibre from 'maplibre-gl';
import { use, useEffect, useState, type ComponentType, type ReactNode } from 'react';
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

/** Calls `onDrawn` whenever the map has drawn everything in view. */
function DrawListener({ onDrawn }: { onDrawn: () => void }): null {
  const { current: map } = useMap();
  useEffect(() => {
    const subscription = map?.on('idle', onDrawn);
    return () => subscription?.unsubscribe();
  }, [map, onDrawn]);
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
    const [isDrawn, setIsDrawn] = useState(false);
    // A handset draws no covered map, whereas maplibre-gl would go on to compile its shaders on the app's thread.
    if (!use(IsVisibleContext) && !isDrawn) return null;
    return (
      <GlMapView {...props} transformRequest={transformRequest}>
        <MapExposure />
        <DrawListener onDrawn={() => setIsDrawn(true)} />
      </GlMapView>
    );
  };
}
