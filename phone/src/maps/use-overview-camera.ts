import { toPoint } from '@safety/core/geography/geometry';
import type { Point } from '@safety/core/geography/position';
import { createFittingCamera, type MapCamera } from '@safety/core/maps/camera';
import { useState } from 'react';
import { useSessionState } from '../app/hooks';
import type { Places } from './use-places';

/** About 20 km. */
const MIN_SPAN_DEGREES = 0.2;

/** A camera that fits everything once, when the cache has loaded. After that only the user moves it. */
export function useOverviewCamera(
  incidents: readonly Point[],
  { pois, assemblyPoints, geofences }: Places,
): [MapCamera, (camera: MapCamera) => void] {
  const isCacheComplete = useSessionState((state) => state.isCacheComplete);
  const createOverview = (): MapCamera => {
    const vertices = geofences.flatMap(({ polygon }) => polygon.map(toPoint));
    return createFittingCamera([...incidents, ...pois, ...assemblyPoints, ...vertices], MIN_SPAN_DEGREES);
  };
  const [state, setState] = useState(() => ({ camera: createOverview(), isFinal: isCacheComplete }));
  if (isCacheComplete && !state.isFinal) setState({ camera: createOverview(), isFinal: true });
  return [state.camera, (camera) => setState({ camera, isFinal: true })];
}
