import { CAMERA_ANIMATION_MS, MAX_ZOOM, type MapCamera } from '@safety/core/maps/camera';
import { fromLngLat } from '@safety/core/maps/geojson';
import { INCIDENT_SOURCE_ID } from '@safety/core/maps/incident-layers';
import { HANDLE_STYLES, type MapViewProps } from '@safety/core/maps/map-view';
import { handleMapPress, SELECTABLE_LAYER_IDS, type MapController } from '@safety/core/maps/selection';
import { Map, Marker, ScaleControl, useMap, type MapProps, type MapRef } from '@vis.gl/react-maplibre';
import maplibre, {
  type GeoJSONSource,
  type MapLibreEvent,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { GlOverlay } from './gl-overlay';

const SCALE_BAR_STYLE = { margin: '0 0 18px 8px', borderWidth: 1, lineHeight: '14px', background: 'white' };

function moveCamera(map: Pick<MapRef, 'easeTo' | 'fitBounds'>, camera: MapCamera): void {
  const duration = CAMERA_ANIMATION_MS;
  if ('center' in camera) map.easeTo({ ...camera, duration });
  else map.fitBounds(camera.bounds, { padding: camera.padding, duration });
}

function toInitialViewState(camera: MapCamera): MapProps['initialViewState'] {
  return 'center' in camera
    ? { longitude: camera.center[0], latitude: camera.center[1], zoom: camera.zoom }
    : { bounds: camera.bounds, fitBoundsOptions: { padding: camera.padding } };
}

function CameraFollower({ camera }: { camera: MapCamera }): null {
  const { current: map } = useMap();
  useEffect(() => {
    if (map) moveCamera(map, camera);
  }, [map, camera]);
  return null;
}

type GlMapViewProps = PropsWithChildren<MapViewProps & Pick<MapProps, 'transformRequest'>>;

/** The maplibre-gl binding. It fills its parent, which must be positioned. */
export function GlMapView({ children, ...props }: GlMapViewProps): ReactNode {
  const { accessibilityLabel, mapStyle, sources, camera, isStatic, handles = [], onHandleMove } = props;
  const [isOverFeature, setIsOverFeature] = useState(false);
  const idleCursor = props.onPress ? 'crosshair' : undefined;

  function handleClick({ target: map, lngLat, point }: MapMouseEvent): void {
    const getIncidentSource = (): GeoJSONSource => map.getSource(INCIDENT_SOURCE_ID) as GeoJSONSource;
    const controller: MapController = {
      queryFeatures: (box, layers) => Promise.resolve(map.queryRenderedFeatures(box, { layers })),
      getClusterExpansionZoom: (clusterId) => getIncidentSource().getClusterExpansionZoom(clusterId),
      getClusterLeaves: (clusterId, limit) => getIncidentSource().getClusterLeaves(clusterId, limit, 0),
      moveCamera: (nextCamera) => moveCamera(map, nextCamera),
    };
    handleMapPress(controller, { lngLat: lngLat.toArray(), pixel: [point.x, point.y] }, props);
  }

  function reportView({ target: map }: MapLibreEvent): void {
    const view = map.getBounds();
    props.onViewChange?.([view.getWest(), view.getSouth(), view.getEast(), view.getNorth()]);
  }

  return (
    <Map
      mapLib={maplibre}
      style={{ position: 'absolute', inset: 0, direction: 'ltr' }}
      locale={{ 'Map.Title': accessibilityLabel }}
      // maplibre-gl declares its types from another version of the style specification.
      mapStyle={mapStyle as StyleSpecification}
      styleDiffing={false}
      initialViewState={toInitialViewState(camera)}
      maxZoom={MAX_ZOOM}
      // A fade would leave the previous zoom's count on a cluster's ring.
      fadeDuration={0}
      maxPitch={0}
      dragRotate={false}
      attributionControl={false}
      interactive={!isStatic}
      interactiveLayerIds={props.onSelect && SELECTABLE_LAYER_IDS}
      cursor={isOverFeature ? 'pointer' : idleCursor}
      onMouseEnter={() => setIsOverFeature(true)}
      onMouseLeave={() => setIsOverFeature(false)}
      transformRequest={props.transformRequest}
      onClick={handleClick}
      onLoad={reportView}
      onMoveEnd={reportView}
      // A failed tile, glyph or sprite request leaves the base blank; the overlay still draws.
      onError={({ error }) => console.warn(error)}
    >
      <CameraFollower camera={camera} />
      <ScaleControl style={SCALE_BAR_STYLE} />
      <GlOverlay sources={sources} />
      {handles.map(({ lat, lng }, index) => (
        <Marker
          key={index}
          latitude={lat}
          longitude={lng}
          draggable
          onClick={({ originalEvent }) => originalEvent.stopPropagation()}
          onDragEnd={({ lngLat }) => onHandleMove?.(index, fromLngLat(lngLat.toArray()))}
        >
          <div style={HANDLE_STYLES.target}>
            <div style={HANDLE_STYLES.knob} />
          </div>
        </Marker>
      ))}
      {children}
    </Map>
  );
}
