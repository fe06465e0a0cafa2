import type { Point, Ring } from '@safety/core/geography/position';
import { createFittingCamera, createOverviewCamera, type MapCamera } from '@safety/core/maps/camera';
import type { MapViewProps } from '@safety/core/maps/map-view';
import { useMemo, type ReactNode } from 'react';
import { LazySafetyMap } from '../maps/lazy-safety-map';
import { useCamera } from '../maps/use-camera';
import { useOtherPlaces } from './use-other-places';

export const EDITOR_DIALOG_WIDTH = 1040;

/** About 1 km. */
const MIN_SPAN_DEGREES = 0.01;

export const createPlaceCamera = (points: Point[]): MapCamera =>
  createFittingCamera(points, MIN_SPAN_DEGREES);

interface EditorMapProps extends Pick<MapViewProps, 'handles' | 'onPress' | 'onHandleMove'> {
  placeId: string;
  draftRing?: Ring;
  /** The coordinates as last typed. The map moves to `handles` when it changes, but not after a click or drag. */
  typedText: string;
}

export function EditorMap({
  placeId,
  draftRing,
  typedText,
  handles = [],
  ...callbacks
}: EditorMapProps): ReactNode {
  const places = useOtherPlaces(placeId);
  const annotations = useMemo(() => ({ ...places, draftRing }), [places, draftRing]);
  const createCamera = (): MapCamera =>
    handles.length > 0 ? createPlaceCamera(handles) : createOverviewCamera([], places);
  const [camera, setCamera] = useCamera(createCamera, typedText);
  return (
    <LazySafetyMap
      accessibilityLabel="Drawing map"
      height="max(360px, 58dvh)"
      camera={camera}
      annotations={annotations}
      handles={handles}
      onRecenter={() => setCamera(createCamera())}
      {...callbacks}
    />
  );
}
