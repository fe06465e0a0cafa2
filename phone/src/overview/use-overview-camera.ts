import type { Places } from '@safety/client/places/hooks';
import { useSessionState } from '@safety/client/react/session-hooks';
import type { Point } from '@safety/core/geography/position';
import { createOverviewCamera, type MapCamera } from '@safety/core/maps/camera';
import { useState } from 'react';
import { useValueWhileFocused } from '../shell/focus-hooks';

/** A camera that fits everything once, when the cache has loaded. After that only the user moves it. */
export function useOverviewCamera(
  incidents: readonly Point[],
  places: Places,
): [MapCamera, (camera: MapCamera) => void] {
  const isCacheComplete = useValueWhileFocused(useSessionState((state) => state.isCacheComplete));
  const createOverview = (): MapCamera => createOverviewCamera(incidents, places);
  const [state, setState] = useState(() => ({ camera: createOverview(), isFinal: isCacheComplete }));
  if (isCacheComplete && !state.isFinal) setState({ camera: createOverview(), isFinal: true });
  return [state.camera, (camera) => setState({ camera, isFinal: true })];
}
