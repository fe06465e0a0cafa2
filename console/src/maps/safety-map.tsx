import { useSession } from '@safety/client/react/session-hooks';
import { createIncidentSources } from '@safety/core/maps/incident-sources';
import { resolveMapStyle } from '@safety/core/maps/map-style';
import type { MapProps } from '@safety/core/maps/map-view';
import { createOverlay } from '@safety/core/maps/overlay';
import type { OverlayOptions } from '@safety/core/maps/overlay-source';
import { AttributionControl, NavigationControl } from '@vis.gl/react-maplibre';
import { useMemo, type ReactNode } from 'react';
import { GlMapView } from './gl-map-view';
import { useBasemap } from './use-basemap';

/** The map with the basemap, the overlay, zoom buttons and the attribution. */
export function SafetyMap({ incidents, annotations, ...viewProps }: MapProps): ReactNode {
  const { api, ports } = useSession();
  const { basemap, colorScheme } = useBasemap();
  const hasGlyphs = basemap !== undefined;

  const mapStyle = useMemo(
    () => resolveMapStyle(basemap, api.serverUrl, colorScheme),
    [basemap, api, colorScheme],
  );
  const options = useMemo(
    (): OverlayOptions => ({ colorScheme, language: 'en', hasGlyphs }),
    [colorScheme, hasGlyphs],
  );
  const incidentSources = useMemo(
    () => createIncidentSources(incidents ?? [], options),
    [incidents, options],
  );
  const sources = useMemo(
    () => createOverlay(incidentSources, annotations ?? {}, options),
    [incidentSources, annotations, options],
  );

  return (
    <div style={{ position: 'relative', isolation: 'isolate', height: '100%' }}>
      <GlMapView {...viewProps} mapStyle={mapStyle} sources={sources} onError={ports.reportError}>
        <NavigationControl showCompass={false} />
        <AttributionControl compact={false} />
      </GlMapView>
    </div>
  );
}
