import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  ViewAnnotation,
  type CameraRef,
  type GeoJSONSourceRef,
  type MapRef,
  type PressEvent,
} from '@maplibre/maplibre-react-native';
import { CAMERA_ANIMATION_MS, MAX_ZOOM, type MapCamera } from '@safety/core/maps/camera';
import { fromLngLat, toLngLat } from '@safety/core/maps/geojson';
import { INCIDENT_SOURCE_ID } from '@safety/core/maps/incident-layers';
import { HANDLE_STYLES, type MapViewProps } from '@safety/core/maps/map-view';
import { MARKER_IMAGES } from '@safety/core/maps/marker-images';
import type { OverlaySource } from '@safety/core/maps/overlay-source';
import { handleMapPress, type MapController } from '@safety/core/maps/selection';
import { mapValues } from 'es-toolkit';
import { memo, useEffect, useEffectEvent, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

const IMAGES = mapValues(MARKER_IMAGES, (source) => ({ source }));
/** Clears the attribution, whichever side that is on. */
const SCALE_BAR_POSITION = { bottom: 18, left: 8 };

interface NativeSourceProps {
  source: OverlaySource;
  ref?: Ref<GeoJSONSourceRef>;
}

// Memoized, because GeoJSONSource serializes its data on every render.
const NativeSource = memo(function NativeSource({ source, ref }: NativeSourceProps): ReactNode {
  return (
    <GeoJSONSource ref={ref} id={source.id} data={source.data} {...source.options}>
      {source.layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

interface SingleStyleMapProps extends MapViewProps {
  /** Where the map starts, if not at `camera`. */
  restoredCamera: MapCamera | undefined;
  onUserMove: (camera: MapCamera) => void;
}

function SingleStyleMap(props: SingleStyleMapProps): ReactNode {
  const { accessibilityLabel, mapStyle, sources, camera, isStatic, handles = [], onHandleMove } = props;
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const incidentSourceRef = useRef<GeoJSONSourceRef>(null);
  const [initialCamera] = useState(camera);
  const [initialViewState] = useState(props.restoredCamera ?? camera);
  const [hasLoadedStyle, setHasLoadedStyle] = useState(false);

  function moveCamera(nextCamera: MapCamera): void {
    cameraRef.current
      ?.setStop({ ...nextCamera, duration: CAMERA_ANIMATION_MS, easing: 'ease' })
      .catch(props.onError);
  }

  // Map mounts its children only after its first layout, so an earlier move waits for the style.
  const followCamera = useEffectEvent(moveCamera);
  useEffect(() => {
    if (hasLoadedStyle && camera !== initialCamera) followCamera(camera);
  }, [hasLoadedStyle, camera, initialCamera]);

  function handlePress({ lngLat, point }: PressEvent): void {
    const map = mapRef.current;
    const incidentSource = incidentSourceRef.current;
    if (!map || !incidentSource) return;
    const controller: MapController = {
      queryFeatures: (box, layers) => map.queryRenderedFeatures(box, { layers }),
      getClusterExpansionZoom: (clusterId) => incidentSource.getClusterExpansionZoom(clusterId),
      getClusterLeaves: (clusterId, limit) => incidentSource.getClusterLeaves(clusterId, limit, 0),
      moveCamera,
    };
    handleMapPress(controller, { lngLat, pixel: point }, props);
  }

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isStatic ? 'none' : 'auto' }]}>
      <Map
        ref={mapRef}
        accessibilityLabel={accessibilityLabel}
        mapStyle={mapStyle}
        // A surface view is neither clipped nor moved with the scroll view around it.
        androidView="texture"
        touchRotate={false}
        touchPitch={false}
        attribution={false}
        logo={false}
        compass={false}
        scaleBar
        scaleBarPosition={SCALE_BAR_POSITION}
        onDidFinishLoadingStyle={() => setHasLoadedStyle(true)}
        onRegionDidChange={({ nativeEvent: { center, zoom, bounds, userInteraction } }) => {
          props.onViewChange?.(bounds);
          if (userInteraction) props.onUserMove({ center, zoom });
        }}
        onPress={({ nativeEvent }) => handlePress(nativeEvent)}
      >
        <Camera ref={cameraRef} initialViewState={initialViewState} maxZoom={MAX_ZOOM} />
        <Images images={IMAGES} />
        {sources.map((source) => (
          <NativeSource
            key={source.id}
            ref={source.id === INCIDENT_SOURCE_ID ? incidentSourceRef : undefined}
            source={source}
          />
        ))}
        {handles.map((handle, index) => (
          <ViewAnnotation
            key={index}
            lngLat={toLngLat(handle)}
            draggable
            onPress={(event) => event.stopPropagation()}
            onDragEnd={({ nativeEvent }) => onHandleMove?.(index, fromLngLat(nativeEvent.lngLat))}
          >
            <View collapsable={false} style={HANDLE_STYLES.target}>
              <View style={HANDLE_STYLES.knob} />
            </View>
          </ViewAnnotation>
        ))}
      </Map>
    </View>
  );
}

/**
 * Mounts a new map for each style, at the position where the user left the last one. After a change of
 * style, Android restores sources in an arbitrary order, which would put fills over pins.
 */
export function NativeMapView(props: MapViewProps): ReactNode {
  const [userMove, setUserMove] = useState<{ from: MapCamera; to: MapCamera }>();
  return (
    <SingleStyleMap
      key={props.mapStyle.name}
      {...props}
      restoredCamera={userMove?.from === props.camera ? userMove.to : undefined}
      onUserMove={(to) => setUserMove({ from: props.camera, to })}
    />
  );
}
