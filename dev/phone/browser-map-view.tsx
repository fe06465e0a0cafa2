import type { MapViewProps } from '@safety/core/maps/map-view';
import { useMap } from '@vis.gl/react-maplibre';
import { useEffect, type ReactNode } from 'react';
import { GlMapView } from '../../console/src/maps/gl-map-view';

/** Lets browser tests reach the map through the `map` property of its container. */
function MapExposure(): null {
  const { current: map } = useMap();
  useEffect(() => {
    if (map) Object.assign(map.getContainer(), { map: map.getMap() });
  }, [map]);
  return null;
}

export function BrowserMapView(props: MapViewProps): ReactNode {
  return (
    <GlMapView {...props}>
      <MapExposure />
    </GlMapView>
  );
}
